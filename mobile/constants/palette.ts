export type Scheme = 'light' | 'dark';

/** Each accent is shaded per scheme until it reads at 4.5:1 on every surface and on its own wash. */
export const ACCENTS = {
  green: { label: 'Green', light: ['#357937', '#E8F5E9'], dark: ['#58B75C', '#1A3D20'] },
  blue: { label: 'Blue', light: ['#0A6DBC', '#E3F2FD'], dark: ['#4BAAF5', '#1A2D4A'] },
  orange: { label: 'Orange', light: ['#9B5C00', '#FFF3E0'], dark: ['#FF9800', '#3D2A10'] },
  purple: { label: 'Purple', light: ['#9C27B0', '#F3E5F5'], dark: ['#D685E4', '#2A1A3D'] },
  red: { label: 'Red', light: ['#D4190C', '#FFEBEE'], dark: ['#F88077', '#3D1919'] },
  teal: { label: 'Teal', light: ['#00786D', '#E0F2F1'], dark: ['#00B8A7', '#1A3333'] },
} as const;

export type AccentName = keyof typeof ACCENTS;

const LIGHT = {
  page: '#F7F8FA',
  surface: '#FFFFFF',
  cardTop: '#FFFFFF',
  cardBottom: '#F4F4F8',
  capsule: '#EBECF0',
  ink: '#1A1A2E',
  quiet: '#656B78',
  onAccent: '#FFFFFF',
  outline: '#E5E7EB',
  fieldOutline: '#848EA1',
  track: '#E5E7EB',
  error: '#D11212',
  errorWash: '#FEE2E2',
  caution: '#C54600',
  cautionWash: '#FFF3E0',
  /** For bars and rings, where the shade for text would read as red. */
  cautionFill: '#D97706',
  unread: '#FF3B30',
  scrim: 'rgba(0, 0, 0, 0.35)',
  protein: '#3B82F6',
  carbs: '#F59E0B',
  fat: '#EF4444',
  work: '#0A6DBC',
  sleep: '#7C4DCC',
  earlyWash: '#FFF0C2',
  dayWash: '#DDF0FF',
  lateWash: '#FFDFD3',
  nightWash: '#D5D9F5',
};

const DARK: typeof LIGHT = {
  ...LIGHT,
  page: '#1C1C1E',
  surface: '#2C2C2E',
  cardTop: '#3A3A3C',
  cardBottom: '#2C2C2E',
  capsule: '#2C2C2E',
  ink: '#F2F2F7',
  quiet: '#ABABB0',
  onAccent: '#1C1C1E',
  outline: '#444447',
  fieldOutline: '#838387',
  track: '#505054',
  error: '#FF7B73',
  errorWash: '#3D1919',
  caution: '#FFB04D',
  cautionWash: '#3D2A10',
  cautionFill: '#E0A04A',
  scrim: 'rgba(0, 0, 0, 0.6)',
  work: '#4BAAF5',
  sleep: '#B9A0F5',
  earlyWash: '#4A3D12',
  dayWash: '#173A52',
  lateWash: '#532B22',
  nightWash: '#2E3166',
};

export type Palette = typeof LIGHT & { scheme: Scheme; accent: string; wash: string };

export const TONES = ['ink', 'quiet', 'accent', 'onAccent', 'error', 'caution', 'work', 'sleep'] as const;
export type Tone = (typeof TONES)[number];

export function paletteFor(scheme: Scheme, accentName: AccentName): Palette {
  const [accent, wash] = ACCENTS[accentName][scheme];
  return { ...(scheme === 'dark' ? DARK : LIGHT), scheme, accent, wash };
}

export const FACE = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  icons: 'ionicons',
} as const;

export interface TextLook {
  size: number;
  face: string;
  /** How far the system's text size may enlarge it. Large styles and tight spots stop early. */
  maxScale: number;
}

export const TEXT_LOOKS = {
  hero: { size: 28, face: FACE.bold, maxScale: 1.3 },
  title: { size: 26, face: FACE.bold, maxScale: 1.3 },
  sheetTitle: { size: 22, face: FACE.semibold, maxScale: 1.3 },
  heading: { size: 18, face: FACE.semibold, maxScale: 1.8 },
  body: { size: 16, face: FACE.regular, maxScale: 2 },
  strong: { size: 16, face: FACE.semibold, maxScale: 2 },
  caption: { size: 13, face: FACE.regular, maxScale: 2 },
  label: { size: 13, face: FACE.semibold, maxScale: 2 },
  eyebrow: { size: 13, face: FACE.semibold, maxScale: 2 },
  tab: { size: 11, face: FACE.semibold, maxScale: 1.1 },
} as const satisfies Record<string, TextLook>;

export type TextVariant = keyof typeof TEXT_LOOKS;

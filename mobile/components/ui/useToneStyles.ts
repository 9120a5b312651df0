import { TONES, type Tone } from '@/constants/palette';
import { themedSheet } from '@/context/AppearanceContext';

/** A text colour for each tone. The web build works out an inline style anew at every render. */
export const useToneStyles = themedSheet(
  (palette) =>
    Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }])) as Record<
      Tone,
      { color: string }
    >,
);

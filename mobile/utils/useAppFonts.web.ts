/** The page declares the fonts, and a browser swaps one in when it arrives, so text never waits. */
export function useAppFonts(): boolean {
  return true;
}

/** What a typed text means, or why it cannot be read. */
export type Reading<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

/** Folds full-width digits and no-break spaces, and trims. */
export function tidy(text: string): string {
  return text.normalize('NFKC').trim();
}

/** Rounds half up. Twelve digits drop binary error first, so that 24.949999… counts as 24.95. */
export function roundHalfUp(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  const rounded = Math.round(Number((value * scale).toPrecision(12)));
  return (decimals < 0 ? rounded * 10 ** -decimals : rounded / scale) + 0;
}

export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

export function meanOf<T>(items: readonly T[], valueOf: (item: T) => number): number | null {
  return items.length === 0 ? null : sumOf(items, valueOf) / items.length;
}

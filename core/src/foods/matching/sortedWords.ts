/** Where a text is, or would be, in a sorted list. */
export function placeOf(sorted: readonly string[], text: string): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle]! < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function startingWith(sorted: readonly string[], prefix: string): string[] {
  return sorted.slice(placeOf(sorted, prefix), placeOf(sorted, `${prefix}\uffff`));
}

/** Whether so many slips turn one word into the other. A slip is a letter lost, added, mistaken or swapped. */
export function isWithinSlips(a: string, b: string, slips: number, i = 0, j = 0): boolean {
  const surplus = a.length - i - (b.length - j);
  if (surplus > slips || -surplus > slips) return false;
  for (; i < a.length && a[i] === b[j]; i++) j++;
  if (i >= a.length || j >= b.length) return true;
  if (slips === 0) return false;
  return (
    isWithinSlips(a, b, slips - 1, i + 1, j + 1) ||
    isWithinSlips(a, b, slips - 1, i + 1, j) ||
    isWithinSlips(a, b, slips - 1, i, j + 1) ||
    (a[i] === b[j + 1] && a[i + 1] === b[j] && isWithinSlips(a, b, slips - 1, i + 2, j + 2))
  );
}

/** Deep equality of JSON values, whatever the order of their fields. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return false;
  if (Array.isArray(a)) {
    return Array.isArray(b) && a.length === b.length && a.every((item, index) => sameValue(item, b[index]));
  }
  const [first, second] = [a, b] as [Record<string, unknown>, Record<string, unknown>];
  const fields = Object.keys(first);
  return (
    fields.length === Object.keys(second).length &&
    fields.every((field) => sameValue(first[field], second[field]))
  );
}

/** `next`, or `previous` where they are equal. Unchanged fields keep their identity, so React skips them. */
function keepUnchanged<T>(previous: T | undefined, next: T): T {
  if (sameValue(previous, next)) return previous as T;
  if (!previous || !next || typeof next !== 'object' || Array.isArray(next)) return next;
  const fields = Object.entries(next).map(([field, value]) => {
    const before = (previous as Record<string, unknown>)[field];
    return [field, sameValue(before, value) ? before : value];
  });
  return Object.fromEntries(fields) as T;
}

/** Reads a view of a changing source, and gives the very same value for as long as it is equal. */
export function stableView<Source, View>(read: () => Source, select: (source: Source) => View): () => View {
  let last: { source: Source; view: View } | undefined;
  return () => {
    const source = read();
    if (!last || last.source !== source) last = { source, view: keepUnchanged(last?.view, select(source)) };
    return last.view;
  };
}

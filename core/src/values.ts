/** Without its `undefined` fields, which would not survive JSON and would override others in a spread. */
export function definedFields<T extends object>(values: T): T {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)) as T;
}

export function pickFields<T extends object>(values: T, fields: readonly string[]): Partial<T> {
  return Object.fromEntries(fields.map((field) => [field, values[field as keyof T]])) as Partial<T>;
}

/** JSON that is the same whatever the order of fields, and whether an empty one is null or absent. */
export function canonicalJson(value: unknown): string {
  return JSON.stringify(value ?? null, (_field, part: unknown) => {
    if (typeof part !== 'object' || part === null || Array.isArray(part)) return part;
    const filled = Object.entries(part).filter(([, each]) => each !== null);
    return Object.fromEntries(filled.sort(([a], [b]) => (a < b ? -1 : 1)));
  });
}

export function chunksOf<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

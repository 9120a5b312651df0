import { checksumOf } from '@driver-health/core/checksum';
import type { Page } from './pages';

/** Android reads at most about 2 MB a value, and a character takes up to three bytes. */
export const MAX_PAGE_CHARS = 600_000;

const CHECKSUM_CHARS = 8;

type Table = [complete: boolean, fields: string[], rows: unknown[][]];

/** It spots damage without a schema library having to load before the first screen. */
function checksum(text: string): string {
  return checksumOf(text).toString(16).padStart(CHECKSUM_CHARS, '0');
}

/** A checksum, then a table that names its fields once, which halves the size. */
export function encodePage({ complete, rows }: Page): string {
  const table: Table = [complete, Object.keys(Object.assign({}, ...rows)), []];
  table[2] = rows.map((row) => table[1].map((field) => (row as Record<string, unknown>)[field]));
  const body = JSON.stringify(table);
  return checksum(body) + body;
}

/** Null where the text is not as it was written. */
export function decodePage(text: string): Page | null {
  const body = text.slice(CHECKSUM_CHARS);
  if (checksum(body) !== text.slice(0, CHECKSUM_CHARS)) return null;
  const [complete, fields, values] = JSON.parse(body) as Table;
  const rows = values.map((cells) => {
    const row: Record<string, unknown> = {};
    fields.forEach((field, index) => (row[field] = cells[index]));
    return row;
  });
  return { complete, rows };
}

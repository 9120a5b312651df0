import { plusDays } from '@driver-health/core/time/dates';
import type { Db } from '../../src/db/tables';
import { insertDiaryRows } from '../../src/demo/seed';
import { rowOf } from '../../src/diary/queries';
import { bodyFor } from './records';

/** Puts records straight into the database, and gives their ids. */
export async function seedRecords(
  db: Db,
  uid: string,
  collection: 'food-logs' | 'foods',
  variants: object[],
) {
  const stored = { uid, editedAt: '2025-03-16T12:00:00Z' };
  const rows = variants.map((fields) =>
    rowOf(collection, bodyFor(collection, { ...stored, ...fields }) as never),
  );
  await insertDiaryRows(db, rows);
  return rows.map(({ id }) => id);
}

/** Twelve a day from 1 January 2000, each day's at the same moment. */
export function seedMeals(db: Db, uid: string, count: number) {
  const meals = Array.from({ length: count }, (_, index) => ({
    kcal: 78,
    eatenAt: `${plusDays('2000-01-01', Math.floor(index / 12))}T12:00:00+01:00`,
  }));
  return seedRecords(db, uid, 'food-logs', meals);
}

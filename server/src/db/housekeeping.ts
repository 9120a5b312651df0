import type { Db } from './tables';

/** Expired rows are never honoured; this only frees their space. */
export async function deleteExpired(db: Db): Promise<void> {
  for (const table of ['sessions', 'reset_codes', 'throttles'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', Date.now()).execute();
  }
}

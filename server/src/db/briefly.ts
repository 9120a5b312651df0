import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 40;

/** For a write that a read sets off. A full disk or a lock must neither fail that read nor hold it up. */
export async function briefly(write: Promise<unknown>): Promise<void> {
  await Promise.race([write.catch(() => {}), pause(PATIENCE_MS)]);
}

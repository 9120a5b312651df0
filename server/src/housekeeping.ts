import { HOUR_MS, MINUTE_MS } from '@driver-health/core/time/instants';
import type { FastifyBaseLogger } from 'fastify';
import { finishDeletions } from './accounts/deletion';
import { endExpiredSessions } from './accounts/sessions';
import type { Engine } from './db/engine';
import type { Db } from './db/tables';

/** Expired rows are never honoured; this only clears them away. */
export async function deleteExpired(db: Db): Promise<void> {
  await endExpiredSessions(db);
  for (const table of ['reset_codes', 'throttles'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', Date.now()).execute();
  }
}

/** Starts the server's background jobs, and gives the function that ends them. */
export function startHousekeeping(engine: Engine, log: FastifyBaseLogger): () => Promise<void> {
  const report = (error: unknown): void => log.error({ err: error }, 'housekeeping failed');
  let lastJob = finishDeletions(engine).catch(report);
  const every = (ms: number, job: () => Promise<void>): NodeJS.Timeout =>
    setInterval(() => (lastJob = lastJob.then(job).catch(report)), ms).unref();

  const timers = [
    every(HOUR_MS, () => deleteExpired(engine.db)),
    every(HOUR_MS, () => finishDeletions(engine)),
    every(MINUTE_MS, engine.scrubWhenQuiet),
  ];
  return async () => {
    timers.forEach(clearInterval);
    await lastJob.then(engine.finishScrub).catch(report);
  };
}

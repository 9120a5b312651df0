import { MINUTE_MS } from '@driver-health/core/time/instants';
import { z } from 'zod';
import { briefly } from './db/briefly';
import { isStorageFailure } from './db/errors';
import type { Db } from './db/tables';
import type { Api } from './http/api';

/** The route is open and every phone asks it, so most requests get the last result. */
const TRIAL_EVERY_MS = 5000;

/** A write that reaches the disk and leaves nothing behind. */
function tryWriting(db: Db): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction.insertInto('milestones').values({ name: 'trial' }).execute();
    await transaction.deleteFrom('milestones').where('name', '=', 'trial').execute();
  });
}

export function addHealthRoute(app: Api): void {
  let [trialPassed, nextTrialAt, failingUntil] = [true, 0, 0];

  async function runTrial(): Promise<void> {
    nextTrialAt = Infinity;
    trialPassed = await tryWriting(app.database.db).then(
      () => true,
      () => false,
    );
    nextTrialAt = Date.now() + TRIAL_EVERY_MS;
  }

  // On a nearly full disk, the small trial can pass while drivers' writes fail.
  app.addHook('onError', async (_request, _reply, error) => {
    if (isStorageFailure(error)) failingUntil = Date.now() + MINUTE_MS;
  });

  const answer = z.object({ status: z.enum(['ok', 'cannot_write']) });
  app.get(
    '/health',
    {
      config: { access: 'open' },
      schema: { summary: 'Check that the server is up and can save', response: { 200: answer, 503: answer } },
    },
    async (_request, reply) => {
      if (Date.now() >= nextTrialAt) await briefly(runTrial());
      const canWrite = trialPassed && Date.now() >= failingUntil;
      return reply.code(canWrite ? 200 : 503).send({ status: canWrite ? 'ok' : 'cannot_write' });
    },
  );
}

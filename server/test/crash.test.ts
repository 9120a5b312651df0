import { plusDays } from '@driver-health/core/time/dates';
import { expect, test } from 'vitest';
import { enter, inParallel } from './support/client';
import { commandForFile } from './support/command';
import { databaseForTest, UNLIMITED } from './support/hooks';
import { bodyFor } from './support/records';

const KILLS = 50;
/** A food log is one statement, and a weight is a transaction. */
const WRITERS = ['food-logs', 'food-logs', 'weights', 'weights'] as const;
const command = await commandForFile();

test(`${KILLS} SIGKILLs during writes lose no acknowledged write`, { timeout: 600_000 }, async () => {
  const env = { ...(await databaseForTest()).env, ...UNLIMITED };
  let server = await command.serve(env);
  const { token } = await enter(server.transport, 'register');
  const acknowledged: string[] = [];
  let sent = 0;

  for (let kill = 0; kill < KILLS; kill++) {
    const killAt = acknowledged.length + 5 + (kill % 17);
    await inParallel(WRITERS.length, async (writer) => {
      const collection = WRITERS[writer]!;
      for (;;) {
        const body = bodyFor(collection, { date: plusDays('2010-01-01', sent++) });
        const answer = await server
          .as(token)
          .post(`/${collection}`, body)
          .catch(() => null);
        if (!answer) return;
        expect(answer.status).toBe(201);
        if (acknowledged.push(body.id) === killAt) await server.stop('SIGKILL');
      }
    });
    server = await command.serve(env);
  }

  const lists = await Promise.all(['/food-logs', '/weights'].map((path) => server.as(token).get(path)));
  const stored = new Set(lists.flatMap(({ body }) => body.map(({ id }) => id)));
  expect(acknowledged.length).toBeGreaterThan(KILLS * 5);
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Transport } from '@/sync/api/exchange';
import { runSchedule } from './simulation/runSchedule';
import { FAULTS, schedules } from './simulation/schedules';
import { startTestServer, transportTo, UNLIMITED } from './support/realServer';

const numRuns = Number(process.env.SIMULATION_RUNS ?? 100);
const seed = Number(process.env.SIMULATION_SEED ?? 1);
const NO_TIMEOUT = 0;

let testServer;
beforeAll(async () => {
  testServer = await startTestServer(UNLIMITED);
  // Every refresh would fetch the starter content, which no schedule touches.
  await testServer.db.deleteFrom('content').execute();
});
afterAll(() => testServer.close());

function promisesHold(server: Transport, count = (_event: string) => undefined) {
  return fc.asyncProperty(schedules, (schedule) =>
    runSchedule(schedule, { db: testServer.db, server, count }),
  );
}

test(
  `no write is lost or doubled in ${numRuns} schedules from seed ${seed}`,
  async () => {
    const counts: Record<string, number> = {};
    const count = (event: string) => void (counts[event] = (counts[event] ?? 0) + 1);
    await fc.assert(promisesHold(transportTo(testServer), count), {
      numRuns,
      seed,
      includeErrorInReport: true,
    });

    if (process.env.SIMULATION_RUNS) console.log(counts);
    const mustHappen = [
      ...FAULTS,
      'saved',
      'killed',
      'killedWhileSaving',
      'storeFull',
      'fix',
      'endedInNotSaved',
    ];
    expect(Object.keys(counts)).toEqual(expect.arrayContaining(mustHappen));
  },
  NO_TIMEOUT,
);

/** The real server with one of its guards against replays taken out. */
const WITHOUT = {
  'repeated ids': (server) => async (request) => {
    const reply = await server(request);
    const isRepeat = request.method === 'POST' && reply.status === 200;
    if (isRepeat) await server({ ...request, body: { ...request.body, id: randomUUID() } });
    return reply;
  },
  'the order of edits': (server) => (request) =>
    server(
      request.method === 'PUT' ? { ...request, body: { ...request.body, editedAt: undefined } } : request,
    ),
  'the memory of deleted ids': (server) => async (request) => {
    const reply = await server(request);
    if (request.method === 'DELETE')
      await testServer.db.deleteFrom('diary').where('record', 'is', null).execute();
    return reply;
  },
};

test.each(Object.keys(WITHOUT))(
  'the simulation fails on a server without %s',
  async (guard) => {
    const weakened = promisesHold(WITHOUT[guard](transportTo(testServer)));
    const { errorInstance } = await fc.check(weakened, { numRuns: 2000, seed: 1, endOnFailure: true });
    expect(errorInstance?.message).toMatch(/^(save|remove|removal) \d+ (is|holds)/);
  },
  NO_TIMEOUT,
);

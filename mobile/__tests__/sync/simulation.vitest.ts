import fc from 'fast-check';
import { sql } from 'kysely';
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
  // The server is never killed here, so it need not wait for the disk.
  if (!testServer.database.env.DATABASE_URL) await sql`pragma synchronous = off`.execute(testServer.db);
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
  `no change is doubled or dropped unannounced in ${numRuns} schedules from seed ${seed}`,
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
      'restore',
      'severalRecords',
      'changed_elsewhere',
      'deleted_elsewhere',
    ];
    expect(Object.keys(counts)).toEqual(expect.arrayContaining(mustHappen));
  },
  NO_TIMEOUT,
);

const rewriting = (rewrite) => (server) => (request) =>
  server(request.body?.writes ? { ...request, body: { writes: request.body.writes.map(rewrite) } } : request);

/** The real server with one of its guards taken out. */
const WITHOUT = {
  'merging by field': rewriting((write) => ({
    ...write,
    record: write.record && { ...write.record, edits: {} },
  })),
  'the question before an unseen edit is deleted': rewriting((write) => ({ ...write, seen: undefined })),
  'the question over a profile field': rewriting((write) => ({ ...write, edits: undefined })),
  'taking a lost profile back': rewriting((write) =>
    write.profile ? { kind: 'profile', change: {} } : write,
  ),
  'the memory of deleted ids': (server) => async (request) => {
    await testServer.db.deleteFrom('diary').where('record', 'is', null).execute();
    return server(request);
  },
};

test.each(Object.keys(WITHOUT))(
  'the simulation fails on a server without %s',
  async (guard) => {
    const weakened = promisesHold(WITHOUT[guard](transportTo(testServer)));
    const { errorInstance } = await fc.check(weakened, { numRuns: 2000, seed: 1, endOnFailure: true });
    expect(errorInstance?.message).toMatch(/^(change|removal) \d+ (is|holds)/);
  },
  NO_TIMEOUT,
);

const restore = { type: 'restore', forgetsSignIns: false };
const resolve = (on, choice = 'fix') => ({ type: 'resolve', on, pick: 0, choice, date: '2025-02-28' });
const weigh = { act: 'create', collection: 'weights', date: '2025-02-28', pick: 0 };
const weighEarlier = { ...weigh, date: '2024-12-31' };
const correctEarlier = { ...weighEarlier, act: 'edit' };
const weighOnBoth = { type: 'collide', on: 0, parts: [weigh, weigh] };

const RARE_SCHEDULES = {
  'a change that a restored server took outlasts a second restore': [
    { type: 'changeProfile', on: 0, pick: 7 },
    resolve(0),
    resolve(1),
    { type: 'changeProfile', on: 1, pick: 0 },
    restore,
    { type: 'carry', on: 1, hops: 1 },
    restore,
    { type: 'change', on: 0, parts: [weigh] },
  ],
  'a profile that is given back and sent again overwrites no unseen change': [
    { type: 'changeProfile', on: 1, pick: 0 },
    { type: 'carry', on: 1, hops: 1 },
    restore,
    { type: 'changeProfile', on: 0, pick: 0 },
    { type: 'carry', on: 0, hops: 1 },
    resolve(1),
    { type: 'refresh', on: 0 },
  ],
  'of two weights cached for one date, only the one that the driver was asked about is replaced': [
    weighOnBoth,
    resolve(0),
    resolve(1, 'sendAgain'),
    weighOnBoth,
    { type: 'wait', on: 0, seconds: 1 },
    resolve(1),
  ],
  'a weight that was moved onto another while its kg clashed leaves no second one on that date': [
    { type: 'change', on: 1, parts: [weigh] },
    { ...weighOnBoth, parts: [weighEarlier, weighEarlier] },
    { type: 'wait', on: 0, seconds: 1 },
    { type: 'carry', on: 1, hops: 4 },
    { ...weighOnBoth, parts: [correctEarlier, correctEarlier] },
    { type: 'carry', on: 0, hops: 1 },
    { type: 'change', on: 1, parts: [{ ...weigh, act: 'edit' }] },
    resolve(1),
    { type: 'change', on: 1, parts: [weigh] },
    { type: 'change', on: 0, parts: [weighEarlier] },
  ],
};

test.each(Object.entries(RARE_SCHEDULES))('%s', async (_, steps) => {
  const setting = { db: testServer.db, server: transportTo(testServer), count: () => undefined };
  await expect(runSchedule({ skewMinutes: 0, hasRestores: true, steps }, setting)).resolves.toBeUndefined();
});

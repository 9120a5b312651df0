import { afterAll, onTestFinished, vi } from 'vitest';
import { freshDatabase, type TestDatabase } from './database';
import { startTestServer } from './testServer';

/** Rate limits have tests of their own. */
export const UNLIMITED = { REQUESTS_PER_MINUTE: '1000000' };

export async function serverForFile(env: Record<string, string> = {}) {
  const server = await startTestServer({ ...UNLIMITED, ...env });
  afterAll(() => server.close());
  return server;
}

export async function serverForTest(...args: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...args);
  onTestFinished(() => server.close());
  return server;
}

export async function databaseForTest(create: () => TestDatabase | Promise<TestDatabase> = freshDatabase) {
  const database = await create();
  onTestFinished(database.drop);
  return database;
}

/** Stops the clock at a moment until the test ends. Timers keep running. */
export function setClock(moment: string | number) {
  vi.setSystemTime(new Date(moment));
  onTestFinished(() => void vi.useRealTimers());
}

import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openStream } from '@/sync/api/transport';

vi.mock('@/sync/api/serverAddress', () => ({ serverAddress: () => '' }));

let attempts: SilentRequest[];

/** Hears nothing until the test answers it. */
class SilentRequest {
  static LOADING = 3;
  static DONE = 4;
  open() {}
  setRequestHeader() {}
  abort() {}
  send() {
    attempts.push(this);
  }
  answer(readyState: number) {
    Object.assign(this, { status: 200, readyState }).onreadystatechange();
  }
}

beforeEach(() => {
  attempts = [];
  vi.useFakeTimers();
  vi.stubGlobal('XMLHttpRequest', SilentRequest);
});
afterEach(() => void vi.useRealTimers().unstubAllGlobals());

test.each([
  ['never opens', [], [[0]]],
  ['is open and quiet', [SilentRequest.LOADING], []],
  ['was ended by the server and never opens again', [SilentRequest.LOADING, SilentRequest.DONE], [[0]]],
])('a stream that %s reports the right breaks', async (_, answers, breaks) => {
  const onBreak = vi.fn();
  openStream('token', { onOpen: () => undefined, onBreak });
  await vi.advanceTimersByTimeAsync(1);
  for (const readyState of answers) attempts[0].answer(readyState);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(onBreak.mock.calls).toEqual(breaks);
});

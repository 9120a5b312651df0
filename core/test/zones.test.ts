import { afterEach, expect, test, vi } from 'vitest';
import { instantAt, localInstant } from '../src/time/instants';
import { followZone } from '../src/time/zones';

const MOMENT = Date.parse('2027-02-08T23:30:15.250Z');

afterEach(() => {
  followZone(null);
  vi.unstubAllEnvs();
});

test.each([
  ['Asia/Kathmandu', '2027-02-09T05:15:15+05:45'],
  ['America/St_Johns', '2027-02-08T20:00:15-03:30'],
  ['Europe/Berlin', '2027-02-09T00:30:15+01:00'],
  ['Europe/London', '2027-02-08T23:30:15Z'],
])('once the device is in %s, the present is %s', (zone, instant) => {
  followZone(zone);
  expect(localInstant(MOMENT)).toBe(instant);
});

test('a followed zone reads skipped and repeated times as the engine does', () => {
  const typed = () =>
    ['2027-03-28', '2027-10-31'].flatMap((date) =>
      ['01:30', '02:30', '03:30'].map((clock) => instantAt(date, clock)),
    );
  vi.stubEnv('TZ', 'Europe/Berlin');
  const expected = typed();
  vi.stubEnv('TZ', 'Asia/Bangkok');
  followZone('Europe/Berlin');
  expect(typed()).toEqual(expected);
});

test("an unknown zone leaves the engine's in force", () => {
  const before = localInstant(MOMENT);
  followZone('Nowhere/Depot');
  expect(localInstant(MOMENT)).toBe(before);
});

import { afterEach, describe, expect, test, vi } from 'vitest';
import { draftOf } from '../src/shifts/blockDraft';
import { spanMinutes } from '../src/shifts/blocks';
import { clockChangeMinutes } from '../src/shifts/blockTimes';
import { napEnding } from '../src/shifts/sleepHabit';
import { at, sleep, times, work } from './blockSamples';

const opening = (blocks = [], day = null) => ({ blocks, day, now: at('02-15 12:00') });
const span = (start, end) => ({ start: at(start), end: at(end) });
const edited = (stored, text, input?) =>
  draftOf(stored[0].kind, opening(), stored, { texts: times(text), ...input }).spans;

afterEach(() => vi.unstubAllEnvs());

describe('an edit', () => {
  test.each([
    ['19:42-00:30', sleep('02-13', '19:42-23:19'), span('02-13 19:42', '02-14 00:30')],
    ['19:42-23:19', sleep('02-14', '19:42-00:30'), span('02-13 19:42', '02-13 23:19')],
    ['00:05-06:00', work('02-08', '23:45-06:00'), span('02-09 00:05', '02-09 06:00')],
    ['23:45-06:00', work('02-09', '00:05-06:00'), span('02-08 23:45', '02-09 06:00')],
    ['00:05-06:20', work('02-08', '23:45-06:00'), span('02-09 00:05', '02-09 06:20')],
  ])('over midnight to %s keeps the entry where it was', (text, stored, expected) => {
    expect(edited(stored, text)).toEqual([expected]);
  });

  test('to another duty altogether keeps the day', () => {
    expect(edited(work('02-08', '04:08-09:39'), '22:00-06:00')).toEqual([span('02-08 22:00', '02-09 06:00')]);
  });

  test('of the date moves the whole entry', () => {
    expect(edited(work('02-08', '22:00-06:00'), '22:00-06:00', { day: '2027-02-09' })).toEqual([
      span('02-09 22:00', '02-10 06:00'),
    ]);
  });

  test('from another zone stays in the zone of the entry', () => {
    vi.stubEnv('TZ', 'Asia/Bangkok');
    const inBerlin = { kind: 'sleep', start: '2027-02-08T23:00:00+01:00', end: '2027-02-09T07:00:00+01:00' };
    const [result] = edited([inBerlin], '23:00-07:30');
    expect([spanMinutes(result) / 60, clockChangeMinutes(result)]).toEqual([8.5, 0]);
  });
});

test.each([
  ['02:50:00+01:00', 30, '02:20:00+01:00'],
  ['02:10:00+01:00', 30, '02:40:00+02:00'],
  ['02:10:00+01:00', 60, '02:10:00+02:00'],
])('in the repeated hour, a nap until %s of %i minutes began at %s', (end, minutes, start) => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const now = `2027-10-31T${end}`;
  const { spans } = draftOf('sleep', { ...opening(), now }, [], { nap: napEnding(now, minutes) });
  expect(spans).toEqual([{ start: `2027-10-31T${start}`, end: now }]);
});

test.each([
  ['16:12-25:10', span('02-10 16:12', '02-11 01:10')],
  ['24:34-30:00', span('02-11 00:34', '02-11 06:00')],
])("a duty card's %s runs into the next date", (text, expected) => {
  expect(draftOf('work', opening([], '2027-02-10'), [], { texts: times(text) }).spans).toEqual([expected]);
});

describe('a known duty name', () => {
  const blocks = [
    ...work('02-01', '05:44-10:51 12:30-15:30'),
    ...work('02-02', '05:44-10:51 12:30-15:30'),
    ...work('02-05', '05:44-10:51 12:30-15:50'),
    ...work('02-06', '06:37-15:15'),
  ].map((block) => ({ ...block, name: 'PZ1/21' }));
  const draftOn = (day, input) => draftOf('work', opening(blocks, `2027-${day}`), [], input);

  test.each([
    ['02-17', '05:44-10:51 12:30-15:30'],
    ['02-20', '06:37-15:15'],
  ])('on %s fills in its usual times for such a day, %s', (day, text) => {
    expect(draftOn(day, { name: ' pz1-21' })).toMatchObject({ name: 'PZ1/21', parts: times(text) });
  });

  test('leaves typed times alone', () => {
    expect(draftOn('02-17', { name: 'PZ1/21', texts: times('07:00-15:00') }).parts).toEqual(
      times('07:00-15:00'),
    );
  });

  test('comes with the usual duty, but does not stick to other times', () => {
    expect(draftOn('02-17', {}).name).toBe('PZ1/21');
    expect(draftOn('02-17', { texts: times('07:00-15:00') }).name).toBe('');
  });
});

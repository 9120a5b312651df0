import { expect, test } from 'vitest';
import { dutiesAround, lastSleep } from '../src/shifts/lastBlocks';
import { at, sleep, work } from './blockSamples';

test('the last shift is the latest duty that has begun, with all its parts', () => {
  const split = work('02-09', '06:00-09:30 14:00-18:00');
  const blocks = [...work('02-10', '06:00-14:00'), ...split, ...work('02-08', '14:00-23:00')];
  expect(dutiesAround(blocks, at('02-09 07:00')).last.parts).toEqual(split);
  expect(dutiesAround(blocks, at('02-08 13:59'))).toMatchObject({
    last: undefined,
    next: { start: at('02-08 14:00') },
  });
});

test('a sleep that has not begun is not the last one', () => {
  expect(lastSleep(sleep('02-09', '23:00-07:00'), at('02-08 22:00'))).toBeNull();
});

test("a nap does not hide that day's main sleep", () => {
  const [main, nap] = [...sleep('02-09', '23:00-07:00'), ...sleep('02-09', '14:00-14:30')];
  const blocks = [nap, main, ...sleep('02-08', '22:00-08:00')];
  expect(lastSleep(blocks, at('02-09 15:00'))).toEqual({ main, naps: [nap] });
});

test('a nap in a night shift does not hide the day sleep before it', () => {
  const [main, nap] = [...sleep('02-08', '08:00-15:00'), ...sleep('02-09', '02:00-02:20')];
  expect(lastSleep([main, nap], at('02-09 03:00'))).toEqual({ main, naps: [nap] });
});

test('a nap days after the last full sleep stands alone', () => {
  const [old, nap] = [...sleep('02-05', '23:00-07:00'), ...sleep('02-09', '14:00-14:30')];
  expect(lastSleep([old, nap], at('02-09 15:00'))).toEqual({ main: nap, naps: [] });
});

import { expect, test } from 'vitest';
import { readRosterClock, splitTimes } from '../src/input/clock';

test.each([
  ['24:34', '00:34', true],
  ['2510', '01:10', true],
  ['24:00', '00:00', true],
  ['25:10:00', '01:10', true],
  ['05:29:00', '05:29', false],
  ['2:17:00 PM', '14:17', false],
])('%j on a duty card is %s', (text, clock, nextDay) => {
  expect(readRosterClock(text)).toEqual({ value: { clock, nextDay } });
});

test.each(['36:00', '24:60', '05:29:60', ''])('%j is no time on a duty card', (text) => {
  expect(readRosterClock(text)).toEqual({ error: expect.any(String) });
});

test.each(['0529-1417', ' 0529 – 1417', '0529 to 1417'])('%j holds two times', (text) => {
  expect(splitTimes(text)).toEqual({ start: '0529', end: '1417' });
});

import { describe, expect, test } from 'vitest';
import { at, meal, sleep, work } from './blockSamples';
import { february, lunches, rhythm, THREE_DAYS, withBlocks } from './rhythmSamples';

const eachDay = (text) => THREE_DAYS.map((day) => sleep(day, text));

describe('days with data', () => {
  test('two dates are too few, however much they hold', () => {
    const timeBlocks = [...sleep('02-17', '23:00-07:00'), ...work('02-18', '22:00-06:00')];
    expect(rhythm({ timeBlocks, foodLogs: lunches.slice(0, 2) })).toBeNull();
  });

  test('food, activity and work each count', () => {
    const activities = [{ doneAt: at('02-10 10:00'), minutes: 30 }];
    expect(
      rhythm({ activities, foodLogs: [lunches[0]], timeBlocks: work('02-08', '06:00-14:00') }),
    ).not.toBeNull();
  });

  test('dates before the period and planned shifts after it do not count', () => {
    const timeBlocks = [...work('02-07', '22:00-06:00'), ...work('02-22', '06:00-14:00')];
    expect(rhythm({ timeBlocks, foodLogs: lunches.slice(0, 2) })).toBeNull();
  });
});

describe('average sleep', () => {
  test('three 7-hour nights give 7.0 hours and no warning', () => {
    expect(withBlocks(eachDay('23:00-06:00')).sleep).toEqual({ hours: 7, days: 3, low: false });
  });

  test('a daily nap adds to its day', () => {
    expect(withBlocks(eachDay('23:00-06:00'), eachDay('14:00-14:30')).sleep.hours).toBe(7.5);
  });

  test.each([
    ['00:00-06:00', 6, false],
    ['00:01-06:00', 5.9, true],
    ['01:00-06:00', 5, true],
  ])('%s each day shows %f hours, warning: %s', (text, hours, low) => {
    expect(withBlocks(eachDay(text)).sleep).toMatchObject({ hours, low });
  });

  test('sleep belongs to its wake date', () => {
    const { sleep: average } = withBlocks(sleep('02-08', '23:00-07:00'), sleep('02-22', '23:00-03:00'));
    expect(average).toEqual({ hours: 8, days: 1, low: false });
  });

  test.each([
    ['a lone nap', sleep('02-20', '14:00-14:20')],
    ["a nap in tonight's break", sleep('02-21', '01:00-03:00')],
  ])('%s is left out, and that is said', (_, nap) => {
    expect(withBlocks(eachDay('23:00-06:30'), nap)).toMatchObject({
      sleep: { hours: 7.5, days: 3, low: false },
      napDays: 1,
    });
  });

  test('a real night of 2 hours counts', () => {
    expect(withBlocks(eachDay('23:00-06:00'), sleep('02-20', '02:00-04:00')).sleep).toEqual({
      hours: 5.8,
      days: 4,
      low: true,
    });
  });

  test('no sleep is not zero hours', () => {
    expect(withBlocks().sleep).toBeNull();
  });
});

describe('sleep after a night shift', () => {
  test.each([
    ['15:00-23:59', 0],
    ['15:00-00:00', 1],
    ['22:00-06:00', 1],
    ['22:20-07:03', 1],
    ['04:08-09:39', 0],
  ])('%s makes %i night shifts', (text, shifts) => {
    expect(withBlocks(work('02-10', text)).afterNights.shifts).toBe(shifts);
  });

  test('gives the latest gap and the mean', () => {
    const { afterNights } = withBlocks(
      work('02-10', '22:00-06:00'),
      sleep('02-11', '07:00-14:00'),
      work('02-11', '22:00-06:00'),
      sleep('02-12', '02:00-02:20'),
      sleep('02-12', '09:00-15:00'),
    );
    expect(afterNights).toEqual({ shifts: 2, withSleep: 2, latest: 180, mean: 120, awaited: false });
  });

  test.each([
    ['after the next shift', [work('02-11', '14:00-20:00'), sleep('02-12', '22:00-06:00')]],
    ['more than 24 hours later', [sleep('02-12', '06:01-12:00')]],
  ])('a sleep %s is no sleep logged', (_, later) => {
    const { afterNights } = withBlocks(work('02-10', '22:00-06:00'), later);
    expect(afterNights).toEqual({ shifts: 1, withSleep: 0, latest: null, mean: null, awaited: false });
  });

  test('five minutes after sign-off, the sleep is awaited and not missing', () => {
    const { afterNights } = rhythm(
      { foodLogs: lunches, timeBlocks: work('02-20', '22:00-06:00') },
      at('02-21 06:05'),
    );
    expect(afterNights).toMatchObject({ shifts: 0, awaited: true });
  });

  test("tonight's shift is not missing its sleep yet", () => {
    expect(withBlocks(work('02-21', '22:00-06:00')).afterNights.shifts).toBe(0);
  });
});

describe('night eating', () => {
  const edges = [
    meal('02-17 21:59', 600),
    meal('02-17 22:00', 300),
    meal('02-18 04:59', 200),
    meal('02-19 05:00', 900),
  ];

  test('runs from 22:00 to just before 05:00, and 25 % gives no warning', () => {
    expect(rhythm({ foodLogs: edges }).nightEating).toEqual({
      percent: 25,
      nightKcal: 500,
      kcal: 2000,
      high: false,
    });
  });

  test('one more kcal at night warns, with a figure above the limit', () => {
    const { nightEating } = rhythm({ foodLogs: [...edges, meal('02-19 23:00', 1)] });
    expect(nightEating).toMatchObject({ percent: 25.1, high: true });
  });

  test('a meal kept on its night shift still counts as night eating', () => {
    const { nightEating } = rhythm({
      nightShiftAsOneDay: true,
      timeBlocks: work('02-10', '22:00-06:00'),
      foodLogs: [...lunches, meal('02-11 02:00', 500)],
    });
    expect(nightEating.nightKcal).toBe(500);
  });

  test('no food gives no figure, and water alone gives 0 %', () => {
    const timeBlocks = eachDay('23:00-06:00').flat();
    expect(rhythm({ timeBlocks }).nightEating).toBeNull();
    expect(rhythm({ timeBlocks, foodLogs: [meal('02-17 23:00', 0)] }).nightEating.percent).toBe(0);
  });
});

test.each([
  ['06:00-16:00', 0],
  ['06:00-16:01', 1],
  ['06:00-12:00 12:00-17:00', 1],
  ['06:00-12:00 12:30-16:30', 0],
  ['06:00-12:00 12:30-17:30', 1],
])('%s makes %i long shifts', (text, count) => {
  expect(withBlocks(work('02-10', text)).longShifts.count).toBe(count);
});

describe('short rest', () => {
  const gap = (start, end) => ({ start: at(start), end: at(end) });

  test('a break in a split duty does not hide the short rest before it', () => {
    expect(
      withBlocks(work('02-08', '14:00-23:00'), work('02-09', '06:00-09:30 14:00-18:00')).shortGaps,
    ).toEqual({
      splitBreak: gap('02-09 09:30', '02-09 14:00'),
      rest: gap('02-08 23:00', '02-09 06:00'),
    });
  });

  test('a gap of 3 hours or more at night is always a rest', () => {
    expect(withBlocks(work('02-08', '18:00-23:00'), work('02-09', '05:00-09:00')).shortGaps).toEqual({
      splitBreak: null,
      rest: gap('02-08 23:00', '02-09 05:00'),
    });
  });

  test.each([
    ['20:00-00:30 01:30-05:00', 'splitBreak'],
    ['06:00-10:00 17:00-21:00', 'splitBreak'],
    ['06:00-10:00 17:00-21:01', 'rest'],
  ])('the gap in %s is a %s', (text, name) => {
    const { shortGaps } = withBlocks(work('02-10', text));
    expect(Object.keys(shortGaps).filter((key) => shortGaps[key])).toEqual([name]);
  });

  test('11 hours is enough, and touching blocks have no gap', () => {
    const { shortGaps } = withBlocks(work('02-08', '14:00-18:00 18:00-22:00'), work('02-09', '09:00-17:00'));
    expect(shortGaps).toEqual({ rest: null, splitBreak: null });
  });

  test('looks back over the edge of the week and of the period', () => {
    const { shortGaps } = withBlocks(work('02-07', '14:00-22:00'), work('02-08', '08:59-17:00'));
    expect(shortGaps.rest).toEqual(gap('02-07 22:00', '02-08 08:59'));
  });
});

test('active minutes are averaged over the work days and the days off that have data', () => {
  const { activity } = rhythm({
    foodLogs: lunches,
    timeBlocks: [...work('02-17', '06:00-14:00'), ...work('02-18', '06:00-14:00')],
    activities: [
      { doneAt: at('02-17 16:00'), minutes: 20 },
      { doneAt: at('02-19 10:00'), minutes: 45 },
    ],
  });
  expect(activity).toEqual({
    workDays: { days: 2, meanMinutes: 10 },
    daysOff: { days: 1, meanMinutes: 45 },
    weeklyMinutes: 152,
  });
});

test('ten split duties are ten duties', () => {
  const duties = february(10, 10).map((day) => work(day, '06:00-09:30 14:00-18:00'));
  expect(withBlocks(duties).longShifts).toEqual({ count: 0, duties: 10 });
});

test.each([
  ['00:20', 0],
  ['20:59', 0],
  ['21:00', 1],
])('at %s, a duty of 10:00–21:00 after a late one makes %i long shifts and short rests', (clock, count) => {
  const timeBlocks = [...work('02-20', '16:00-23:50'), ...work('02-21', '10:00-21:00')];
  const { longShifts, shortGaps } = rhythm({ foodLogs: lunches, timeBlocks }, at(`02-21 ${clock}`));
  expect([longShifts.count, Number(shortGaps.rest !== null)]).toEqual([count, count]);
});

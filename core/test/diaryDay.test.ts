import { describe, expect, test } from 'vitest';
import { entriesOn, totalKcal } from '../src/rules/dayTotals';
import { dateForClock, diaryDayOf } from '../src/rules/diaryDay';
import { monthsIn, plusDays, rangeOfMonth, weekOf } from '../src/time/dates';
import { clockOf, dateOf, editedInstant, instantAt } from '../src/time/instants';

const BY_CALENDAR = { nightShiftAsOneDay: false, timeBlocks: [] };

test('plain dates know no clock change', () => {
  expect(['2027-03-27', '2027-10-30', '2028-02-28'].map((date) => plusDays(date, 2))).toEqual([
    '2027-03-29',
    '2027-11-01',
    '2028-03-01',
  ]);
  expect(weekOf('2027-03-21')).toEqual({ from: '2027-03-15', to: '2027-03-21' });
  expect(rangeOfMonth('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(monthsIn({ from: '2026-12-31', to: '2027-02-01' })).toEqual(['2026-12', '2027-01', '2027-02']);
});

test('a time keeps its wall clock and date in any zone, also through an edit', () => {
  const snack = '2027-03-16T00:30:00+01:00';
  expect([dateOf(snack), clockOf(snack), diaryDayOf(snack, BY_CALENDAR)]).toEqual([
    '2027-03-16',
    '00:30',
    '2027-03-16',
  ]);
  expect(editedInstant(snack, '2027-03-16', '00:30')).toBe(snack);
  expect(editedInstant(snack, '2027-03-16', '01:00')).toBe(instantAt('2027-03-16', '01:00'));
});

test('with today on view, a time more than 12 hours ahead means yesterday', () => {
  const typedAt = (now, clock, viewed = '2027-03-16') =>
    dateForClock(clock, viewed, instantAt('2027-03-16', now), BY_CALENDAR);
  expect(typedAt('00:20', '23:30')).toBe('2027-03-15');
  expect(typedAt('09:00', '12:30')).toBe('2027-03-16');
  expect([typedAt('09:00', '21:00'), typedAt('09:00', '21:01')]).toEqual(['2027-03-16', '2027-03-15']);
  expect(typedAt('00:20', '23:30', '2027-03-10')).toBe('2027-03-10');
});

describe('a night shift from Monday 22:00 to 06:00', () => {
  const [monday, tuesday] = ['2027-03-15', '2027-03-16'];
  const shift = { kind: 'work', start: instantAt(monday, '22:00'), end: instantAt(tuesday, '06:00') };
  const oneDay = { nightShiftAsOneDay: true, timeBlocks: [shift] };
  const foodLogs = [
    { kcal: 600, eatenAt: instantAt(monday, '23:00') },
    { kcal: 300, eatenAt: instantAt(tuesday, '02:00') },
  ];
  const intakes = (rules) =>
    [monday, tuesday].map((day) => totalKcal(entriesOn(day, { foodLogs, activities: [] }, rules).foodLogs));

  test('is split at midnight by default', () => {
    expect(intakes({ ...oneDay, nightShiftAsOneDay: false })).toEqual([600, 300]);
  });

  test('counts to Monday with the setting, until it ends', () => {
    expect(intakes(oneDay)).toEqual([900, 0]);
    expect(['05:59', '06:00'].map((clock) => diaryDayOf(instantAt(tuesday, clock), oneDay))).toEqual([
      monday,
      tuesday,
    ]);
  });

  test('a sleep across midnight moves nothing', () => {
    expect(intakes({ ...oneDay, timeBlocks: [{ ...shift, kind: 'sleep' }] })).toEqual([600, 300]);
  });

  test('a typed time lands within the day on view', () => {
    const typed = (clock, date, now) => dateForClock(clock, monday, instantAt(date, now), oneDay);
    expect(['01:30', '23:30', '12:30'].map((clock) => typed(clock, tuesday, '02:00'))).toEqual([
      tuesday,
      monday,
      monday,
    ]);
    expect(typed('02:00', '2027-03-20', '12:00')).toBe(tuesday);
    expect(typed('05:30', monday, '05:30')).toBe(monday);
  });
});

import { describe, expect, test } from 'vitest';
import { entriesOn, totalKcal } from '../src/rules/dayTotals';
import { diaryDayOf } from '../src/rules/diaryDay';
import { entryInstant } from '../src/rules/entryTime';
import { monthsIn, plusDays, rangeOfMonth, weekOf } from '../src/time/dates';
import { clockOf, dateOf, editedInstant } from '../src/time/instants';
import { at, meal, sleep, work } from './blockSamples';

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
  expect(editedInstant(snack, '2027-03-16', '01:00')).toBe('2027-03-16T01:00:00+01:00');
});

const oneDay = (...blocks) => ({ nightShiftAsOneDay: true, timeBlocks: blocks.flat() });
const daysOf = (rules, ...times) => times.map((time) => diaryDayOf(at(time), rules).slice(5));

describe('a night kept on one day', () => {
  const night = work('02-08', '22:00-01:30 02:15-06:00');
  const foodLogs = [
    meal('02-08 23:00', 600),
    meal('02-09 01:45', 300),
    meal('02-09 06:20', 200),
    meal('02-09 14:00', 500),
  ];
  const intakes = (rules) =>
    ['2027-02-08', '2027-02-09'].map((day) =>
      totalKcal(entriesOn(day, { foodLogs, activities: [] }, rules).foodLogs),
    );

  test('takes in its break and the time until bed, but only with the setting', () => {
    const rules = oneDay(night, sleep('02-09', '07:00-13:30'));
    expect(intakes(rules)).toEqual([1100, 500]);
    expect(intakes({ ...rules, nightShiftAsOneDay: false })).toEqual([600, 1000]);
  });

  test.each([
    ['2 h after sign-off with no sleep logged', [], '07:59', '08:00'],
    ['2 h after sign-off with only a nap', sleep('02-09', '09:00-11:00'), '07:59', '08:00'],
    ['at a bedtime 6 h after sign-off', sleep('02-09', '12:00-18:00'), '11:59', '12:00'],
    ['2 h after sign-off when bed comes later still', sleep('02-09', '12:01-18:00'), '07:59', '08:00'],
    ['at a prompt bedtime', sleep('02-09', '06:30-13:00'), '06:29', '06:30'],
  ])('ends %s', (_, slept, last, first) => {
    expect(daysOf(oneDay(night, slept), `02-09 ${last}`, `02-09 ${first}`)).toEqual(['02-08', '02-09']);
  });

  test('holds when midnight falls in the break', () => {
    expect(daysOf(oneDay(work('02-08', '19:00-23:45 00:30-04:00')), '02-09 00:10')).toEqual(['02-08']);
  });

  test('a night off lasts until bedtime', () => {
    const rules = oneDay(sleep('02-14', '07:00-13:30'));
    expect(daysOf(rules, '02-14 01:30', '02-14 14:00')).toEqual(['02-13', '02-14']);
  });

  test.each([
    ['after a sleep', [sleep('02-09', '20:00-03:00'), sleep('02-09', '11:00-14:30')]],
    ['before an early duty', [work('02-09', '04:08-09:39'), sleep('02-09', '10:30-14:00')]],
    ['with bed only at noon', [sleep('02-09', '12:00-18:00')]],
  ])('breakfast at 03:30 %s is on its own date', (_, blocks) => {
    expect(daysOf(oneDay(...blocks), '02-09 03:30')).toEqual(['02-09']);
  });
});

describe('a typed time', () => {
  const nights = oneDay(work('02-08', '22:00-06:00'), work('02-09', '22:00-06:00'));
  const meant = (typed, now, rules = nights) =>
    entryInstant({ viewedDay: diaryDayOf(at(now), rules), ...typed }, at(now), rules);

  test.each([
    ['23:30', '02-09 00:20', '02-08 23:30'],
    ['12:30', '02-09 09:00', '02-09 12:30'],
    ['21:00', '02-09 09:00', '02-09 21:00'],
    ['21:01', '02-09 09:00', '02-08 21:01'],
  ])('means yesterday when over 12 hours ahead: %s at %s is %s', (clock, now, expected) => {
    expect(meant({ clock }, now, BY_CALENDAR)).toBe(at(expected));
  });

  test('stays on a past or a picked day', () => {
    const typed = (days) => meant({ clock: '23:30', ...days }, '02-09 00:20', BY_CALENDAR);
    expect(typed({ viewedDay: '2027-02-03' })).toBe(at('02-03 23:30'));
    expect(typed({ pickedDay: '2027-02-09' })).toBe(at('02-09 23:30'));
  });

  test.each([
    ['01:30', '02-09 02:00', '02-09 01:30'],
    ['23:30', '02-09 02:00', '02-08 23:30'],
    ['12:30', '02-09 02:00', '02-08 12:30'],
    ['00:10', '02-08 23:50', '02-09 00:10'],
    ['05:30', '02-09 19:00', '02-09 05:30'],
  ])('in a run of nights, %s at %s is %s', (clock, now, expected) => {
    expect(meant({ clock }, now)).toBe(at(expected));
  });

  test('counts to the diary day that was picked', () => {
    expect(meant({ clock: '02:00', pickedDay: '2027-02-09' }, '02-10 02:00')).toBe(at('02-10 02:00'));
    expect(meant({ clock: '02:00', pickedDay: '2027-02-08' }, '02-10 02:00')).toBe(at('02-09 02:00'));
  });

  test.each([
    ['02-09 05:30', '05:15', '02-09 05:15'],
    ['02-09 02:00', '06:05', '02-09 06:05'],
    ['02-09 02:00', '09:00', '02-09 09:00'],
    ['02-09 00:10', '23:50', '02-08 23:50'],
    ['02-08 23:50', '00:10', '02-09 00:10'],
    ['02-09 14:00', '05:15', '02-09 05:15'],
  ])('%s corrected to %s is %s', (original, clock, expected) => {
    expect(meant({ clock, original: at(original) }, '02-09 19:00')).toBe(at(expected));
  });
});

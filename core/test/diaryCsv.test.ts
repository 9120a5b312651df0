import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { COLLECTIONS } from '../src/collections';
import { diaryCsv } from '../src/export/diaryCsv';
import { BLANK_PROFILE } from '../src/rules/profile';

const profile = {
  ...BLANK_PROFILE,
  email: 'driver@example.org',
  heightCm: 180,
  history: [{ from: '2027-03-01', activityLevel: 'medium', kcalTargetOverride: 2000 }],
};
const EMPTY = {
  complete: true,
  profile,
  ...Object.fromEntries(COLLECTIONS.map((collection) => [collection, []])),
};
const nightShift = { kind: 'work', start: '2027-03-15T22:00:00+01:00', end: '2027-03-16T06:00:00+01:00' };
const apple = {
  foodName: 'Apple',
  meal: 'snack',
  grams: 270,
  kcal: 140,
  kcalPer100g: 52,
  proteinG: 0.3,
  fatG: null,
  carbsG: 14,
  eatenAt: '2027-03-16T02:00:00+01:00',
};

const exported = (diary) => diaryCsv({ ...EMPTY, ...diary }, '2027-04-01');
const rowsOf = (diary) => Papa.parse(exported(diary).text, { header: true, skipEmptyLines: true }).data;
const filled = (row) => Object.fromEntries(Object.entries(row).filter(([, value]) => value !== ''));
const recordsOf = (diary, record) => rowsOf(diary).filter((row) => row.record === record);

test('starts with a byte order mark and holds the profile with its past targets', () => {
  expect(exported({}).name).toBe('driver-health-2027-04-01.csv');
  expect([...Buffer.from(exported({}).text).subarray(0, 4)]).toEqual([0xef, 0xbb, 0xbf, 'r'.charCodeAt(0)]);
  expect(rowsOf({}).map(filled)).toEqual(
    expect.arrayContaining([
      { record: 'profile', name: 'height_cm', value: '180' },
      { record: 'target setting', diary_day: '2027-03-01', name: 'own_target_kcal', value: '2000' },
    ]),
  );
});

test('lists every kind of record by day and time, with the offset it was logged in', () => {
  const rows = rowsOf({
    foods: [{ name: 'Stew', kcalPer100g: 0, portions: [{ name: 'bowl', grams: 300 }] }],
    weights: [{ date: '2027-03-16', kg: 80.5 }],
    'food-logs': [apple],
    activities: [{ type: 'Cycling', met: 6.8, minutes: 30, kcal: 272, doneAt: '2027-03-14T23:30:00-08:00' }],
    'time-blocks': [
      { kind: 'sleep', start: '2027-03-27T19:30:00+01:00', end: '2027-03-28T06:00:00+02:00' },
      nightShift,
    ],
  });
  expect(rows.slice(-6).map(filled)).toEqual([
    { record: 'custom food', name: 'Stew', value: 'bowl: 300 g', kcal_per_100g: '0' },
    {
      record: 'activity',
      diary_day: '2027-03-14',
      time: '2027-03-14T23:30:00-08:00',
      name: 'Cycling',
      kcal_burned: '272',
      minutes: '30',
      met: '6.8',
    },
    {
      record: 'shift',
      diary_day: '2027-03-15',
      time: nightShift.start,
      end_time: nightShift.end,
      minutes: '480',
    },
    { record: 'weight', diary_day: '2027-03-16', kg: '80.5' },
    {
      record: 'food',
      diary_day: '2027-03-16',
      time: apple.eatenAt,
      name: 'Apple',
      meal: 'snack',
      grams: '270',
      kcal_eaten: '140',
      kcal_per_100g: '52',
      protein_per_100g: '0.3',
      carbs_per_100g: '14',
    },
    {
      record: 'sleep',
      diary_day: '2027-03-28',
      time: '2027-03-27T19:30:00+01:00',
      end_time: '2027-03-28T06:00:00+02:00',
      minutes: '570',
    },
  ]);
});

test('keeps a night shift on one day when the driver has chosen so, and the time as logged', () => {
  const diary = {
    profile: { ...profile, nightShiftAsOneDay: true },
    'food-logs': [apple],
    'time-blocks': [nightShift],
  };
  expect(recordsOf(diary, 'food')).toMatchObject([{ diary_day: '2027-03-15', time: apple.eatenAt }]);
});

test.each(['Käse, "reif"; 30 %', 'two\nlines', '🍎 蘋果'])('gives back the name %j unchanged', (foodName) => {
  expect(recordsOf({ 'food-logs': [{ ...apple, foodName }] }, 'food')).toMatchObject([
    { name: foodName, grams: '270' },
  ]);
});

test.each(['=1+1', '+49', '-2+3', '@SUM(A1)', '\t=1', ' =1', '=1\n+1'])(
  'keeps %j from being a formula',
  (foodName) => {
    expect(recordsOf({ 'food-logs': [{ ...apple, foodName }] }, 'food')[0].name).toBe(`'${foodName}`);
  },
);

test('says in its name and its first row that it is partial', () => {
  expect(exported({ complete: false }).name).toBe('driver-health-2027-04-01-partial.csv');
  expect(rowsOf({ complete: false })[0]).toMatchObject({ record: 'note', name: 'partial' });
  expect(recordsOf({}, 'note')).toEqual([]);
});

test('holds saved meals, pins, food words, rotas and day marks, none of which counts as eaten', () => {
  const rows = rowsOf({
    meals: [{ id: 'crumble', name: 'Crumble', parts: [apple], servings: 4, cookedGrams: null }],
    pins: [{ helping: null, mealId: 'crumble' }],
    'food-words': [{ words: 'my usual', helping: apple }],
    rotas: [
      {
        from: '2027-03-01',
        until: '2027-03-28',
        days: [{ name: 'E1', parts: [{ start: '05:00', end: '13:00' }] }, { parts: [] }],
      },
    ],
    'day-marks': [{ date: '2027-03-16', counts: false }],
  }).slice(-7);
  expect(rows.map(({ record, name, value }) => [record, name, value])).toEqual([
    ['saved meal', 'Crumble', '4 servings'],
    ['saved meal part', apple.foodName, 'Crumble'],
    ['pin', 'Crumble', ''],
    ['food word', apple.foodName, 'my usual'],
    ['rota', 'E1', '2027-03-01 to 2027-03-28, day 1 of 2: 05:00-13:00'],
    ['rota', '', '2027-03-01 to 2027-03-28, day 2 of 2: off'],
    ['day mark', '', 'left out'],
  ]);
  expect(rows.map((row) => row.kcal_eaten).join('')).toBe('');
});

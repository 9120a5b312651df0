import { describe, expect, test } from 'vitest';
import { weightDissent } from '../src/rules/energyAgainstWeight';
import { assessEnergy, energyDays } from '../src/rules/energyPeriod';
import { energySources } from '../src/rules/energySources';
import { targetOn } from '../src/rules/target';
import { periodEnding } from '../src/time/dates';
import { at, diaryOf, meal, work } from './blockSamples';
import { driver, weighed, withGoal } from './weightSamples';

const TODAY = '2027-02-21';
const WEEK = periodEnding(TODAY, 7);
const EARLIER = ['02-16', '02-18', '02-20'];

const eating = (kcal, days = EARLIER) => days.map((day) => meal(`${day} 12:00`, kcal));
const week = (parts, targetFor = () => 2600) =>
  energyDays(WEEK, diaryOf({ dayMarks: [], ...parts }), targetFor, TODAY);
const assess = (parts, targetFor) => assessEnergy(week(parts, targetFor));

test.each([
  [2339, 'deficit'],
  [2340, 'balanced'],
  [2600, 'balanced'],
  [2860, 'balanced'],
  [2861, 'surplus'],
])('three days of %i kcal in a week are %s', (kcal, verdict) => {
  expect(assess({ foodLogs: eating(kcal) })).toMatchObject({ verdict, days: 3, intake: kcal, soFar: false });
});

test('expenditure counts, but only on days with food', () => {
  const activities = [...EARLIER, '02-17'].map((day) => ({ doneAt: at(`${day} 17:00`), kcal: 272 }));
  expect(assess({ foodLogs: eating(3000), activities })).toMatchObject({
    verdict: 'balanced',
    expenditure: 272,
  });
});

test('two days are too few', () => {
  expect(assess({ foodLogs: eating(2600, ['02-20', '02-21']) })).toBeNull();
});

test('the unfinished today is left out once three earlier days exist', () => {
  const foodLogs = [...eating(2600), meal('02-21 07:00', 300)];
  expect(assess({ foodLogs })).toMatchObject({ verdict: 'balanced', days: 3, soFar: false });
  expect(assess({ foodLogs: foodLogs.slice(1) })).toMatchObject({ verdict: 'deficit', days: 3, soFar: true });
});

test('an override set today does not rewrite the days before it', () => {
  const profile = {
    heightCm: 180,
    birthDate: '1987-01-01',
    gender: 'male',
    history: [
      { from: '2027-01-01', activityLevel: 'medium', kcalTargetOverride: null },
      { from: TODAY, activityLevel: 'medium', kcalTargetOverride: 2000 },
    ],
  };
  const foodLogs = eating(2600, ['02-15', '02-16', '02-17', '02-18', '02-19', '02-20', '02-21']);
  const targetFor = (date) => targetOn(profile, [{ date: '2027-01-01', kg: 80 }], date);
  expect(assess({ foodLogs }, targetFor)).toMatchObject({ verdict: 'balanced', target: 2600, days: 6 });
});

test('without a target there is no verdict', () => {
  expect(assess({ foodLogs: eating(2600) }, () => null)).toBeNull();
});

test.each([
  [false, [600, 300, null]],
  [true, [900, null, null]],
])('with a night shift kept on one day: %s, the bars are %j', (nightShiftAsOneDay, intakes) => {
  const diary = diaryOf({
    nightShiftAsOneDay,
    timeBlocks: work('02-15', '22:00-06:00'),
    foodLogs: [meal('02-15 23:00', 600), meal('02-16 02:00', 300)],
  });
  expect(
    week(diary)
      .slice(0, 3)
      .map((day) => day.intake),
  ).toEqual(intakes);
});

test('the verdict fits the figure shown: a mean of 2339.67 is 2340, and balanced', () => {
  const foodLogs = [...eating(2340, ['02-16', '02-17']), ...eating(2339, ['02-18'])];
  expect(assess({ foodLogs })).toMatchObject({ intake: 2340, verdict: 'balanced' });
});

describe('half a diary is not half a diet', () => {
  const foodLogs = [...eating(3100, ['02-15', '02-16', '02-17', '02-18']), ...eating(20, ['02-19', '02-20'])];
  const mark = (day, counts, time = '09:00') => ({
    date: `2027-${day}`,
    counts,
    editedAt: at(`02-21 ${time}`),
  });

  test('two days of tea do not turn a surplus into a deficit', () => {
    expect(assess({ foodLogs })).toMatchObject({ verdict: 'surplus', days: 4, soFar: false });
  });

  test('one lone breakfast does not balance a week at 15 % over', () => {
    const over = eating(2990, ['02-15', '02-16', '02-17', '02-18', '02-19']);
    expect(assess({ foodLogs: [...over, meal('02-20 07:00', 340)] }).verdict).toBe('surplus');
  });

  test.each([
    [1299, 'incomplete'],
    [1300, 'counted'],
  ])('a day of %i kcal is %s', (kcal, standing) => {
    expect(week({ foodLogs: eating(kcal, ['02-15']) })[0].standing).toBe(standing);
  });

  test('the driver can count a light day and leave out a full one, and the later word holds', () => {
    expect(assess({ foodLogs, dayMarks: [mark('02-19', true)] })).toMatchObject({ intake: 2484, days: 5 });
    expect(assess({ foodLogs, dayMarks: [mark('02-15', false)] }).days).toBe(3);
    expect(assess({ foodLogs, dayMarks: [mark('02-19', false, '10:00'), mark('02-19', true)] }).days).toBe(4);
  });

  test("today's breakfast does not stand in for a day that was left out", () => {
    const today = (kcal) => assess({ foodLogs: [...foodLogs.slice(2), meal('02-21 07:00', kcal)] });
    expect(today(300)).toBeNull();
    expect(today(3000)).toMatchObject({ verdict: 'surplus', soFar: true });
  });
});

test.each([
  ['a gain', 'balanced', driver(), [80, 80.3, 80.6, 80.9], true],
  ['a gain', 'deficit', driver(), [80, 80.3, 80.6, 80.9], true],
  ['a gain', 'surplus', driver(), [80, 80.3, 80.6, 80.9], false],
  ['a loss', 'surplus', driver(), [80, 79.7, 79.4, 79.1], true],
  ['a gain of just 0.25 kg a week', 'balanced', driver(), [80, 80.25, 80.5, 80.75], false],
  ['the loss that a goal asks for', 'balanced', withGoal(70, 0.5), [80, 79.5, 79, 78.5], false],
  [
    'the loss of a low own target',
    'balanced',
    driver({ kcalTargetOverride: 2000 }),
    [80, 79.5, 79, 78.5],
    false,
  ],
  ['no loss under a goal', 'balanced', withGoal(70, 0.5), [80, 80, 80, 80], true],
])('three weeks of %s are held against a verdict of %s', (_, verdict, profile, kgs, contradicts) => {
  const weighings = weighed(kgs, 7);
  expect(weightDissent(verdict, profile, weighings, weighings.at(-1).date) !== null).toBe(contradicts);
});

test('under three weeks of weights contradict nothing', () => {
  const weighings = weighed([80, 81, 82, 83, 84], 5);
  expect(weightDissent('balanced', driver(), weighings, weighings.at(-1).date)).toBeNull();
});

test('the five foods with the most kcal are added up by name, whatever its case', () => {
  const logs = Object.entries({
    Latte: 150,
    latte: 250,
    Pie: 300,
    Roll: 120,
    Jam: 20,
    Egg: 80,
    Fig: 80,
    Water: 0,
  });
  const sources = energySources(logs.map(([foodName, kcal]) => ({ foodName, kcal })));
  expect(sources.map(({ name }) => name)).toEqual(['Latte', 'Pie', 'Roll', 'Egg', 'Fig']);
  expect(sources[0]).toEqual({ name: 'Latte', kcal: 400, times: 2, percent: 40 });
});

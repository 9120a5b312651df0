import { expect, test } from 'vitest';
import { assessEnergy, energyDays } from '../src/rules/energyPeriod';
import { targetOn } from '../src/rules/target';
import { periodEnding } from '../src/time/dates';
import { at, diaryOf, meal, work } from './blockSamples';

const TODAY = '2027-02-21';
const WEEK = periodEnding(TODAY, 7);
const EARLIER = ['02-16', '02-18', '02-20'];

const eating = (kcal, days = EARLIER) => days.map((day) => meal(`${day} 12:00`, kcal));
const assess = (parts, targetFor = () => 2600) =>
  assessEnergy(energyDays(WEEK, diaryOf(parts), targetFor), TODAY);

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
    energyDays(WEEK, diary, () => 2600)
      .slice(0, 3)
      .map((day) => day.intake),
  ).toEqual(intakes);
});

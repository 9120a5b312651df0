import { describe, expect, test } from 'vitest';
import { weightProgressOn } from '../src/rules/weightProgress';
import { weightRateOn } from '../src/rules/weightRate';
import { day, driver, weighed, withGoal } from './weightSamples';

const steadily = (kg, kgPerWeek, days) =>
  weighed(Array.from({ length: days + 1 }, (_, index) => kg + (kgPerWeek * index) / 7));

describe('the weekly rate', () => {
  test('is right from its first day', () => {
    expect(weightRateOn(steadily(104, -0.5, 14), day(14))).toMatchObject({ kgPerWeek: -0.5, from: day(0) });
  });

  test.each([
    ['under two weeks', steadily(104, -0.5, 13), 13],
    ['three weighings', weighed([104, 103, 102], 10), 20],
    ['weighings that ended a month ago', steadily(104, -0.5, 20), 50],
  ])('is not given for %s', (_, weighings, days) => {
    expect(weightRateOn(weighings, day(days))).toBeNull();
  });

  test('serves a driver who weighs in every other week', () => {
    expect(weightRateOn(weighed([104, 103, 102, 101], 14), day(50)).kgPerWeek).toBe(-0.5);
  });

  test('forgets what came before the last four weeks', () => {
    expect(weightRateOn(weighed([110, 107, 104, 104, 104, 104, 104], 7), day(42)).kgPerWeek).toBe(0);
  });
});

describe('a goal', () => {
  const goalAfter = (profile, weighings) => weightProgressOn(profile, weighings, weighings.at(-1).date).goal;

  test.each([
    [94, -0.5, 'onTrack', true],
    [94, -0.2, 'slower', true],
    [94, -1.2, 'faster', true],
    [94, -0.05, 'steady', false],
    [94, 0.3, 'away', false],
    [110, 0.5, 'onTrack', true],
    [110, -0.5, 'away', false],
    [103, -0.75, 'reached', false],
  ])('from 104 to %i kg at %f a week is %s; a date is given: %s', (kg, rate, standing, dated) => {
    const goal = goalAfter(withGoal(kg, 0.5), steadily(104, rate, 28));
    expect([goal.standing, goal.expectedOn !== null]).toEqual([standing, dated]);
  });

  test('is expected on about the day that it is then reached', () => {
    const weighings = steadily(104, -0.5, 200);
    expect(goalAfter(withGoal(94, 0.5), weighings.slice(0, 57)).expectedOn).toBe(day(150));
    expect(goalAfter(withGoal(94, 0.5), weighings).reachedOn).toBe(day(149));
  });

  test('is not blamed for the weeks before it', () => {
    const before = weighed([102, 102.5, 103, 103.5], 7, -28);
    expect(goalAfter(withGoal(94, 0.5), [...before, ...steadily(104, -0.5, 3)]).standing).toBe('untold');
    expect(goalAfter(withGoal(94, 0.5), [...before, ...steadily(104, -0.5, 14)]).standing).toBe('onTrack');
  });

  test('at the lowest target is on track at the pace which that allows', () => {
    const small = withGoal(50, 0.75, { gender: 'female', heightCm: 150, activityLevel: 'low' });
    expect(goalAfter(small, steadily(58, -0.25, 28)).standing).toBe('onTrack');
  });
});

test.each([
  [driver(), 104, -1],
  [driver(), 75, 0],
  [driver(), 55, 1],
  [withGoal(110, 0.25), 104, 1],
])('a change is welcome towards the goal, or else towards a normal BMI (%#)', (profile, kg, welcome) => {
  expect(weightProgressOn(profile, weighed([kg]), day(0)).welcome).toBe(welcome);
});

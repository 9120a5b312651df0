import { describe, expect, test } from 'vitest';
import { BLANK_PROFILE, withProfileChange } from '../src/rules/profile';
import { targetOn, targetWorkingOn, weighingsNeededFrom } from '../src/rules/target';
import { goalOn, goalProblem } from '../src/rules/weightGoal';
import { profileSchema } from '../src/schemas/profile';
import { day, driver, MAN, weighed, withGoal } from './weightSamples';

const AT_80 = weighed([80]);

describe('the target under a goal', () => {
  test.each([
    [70, 0.25, 2320],
    [70, 0.5, 2050],
    [70, 0.75, 1770],
    [85, 0.25, 2870],
    [85, 0.5, 3150],
    [80, 0.5, 2600],
    [80.2, 0.75, 2600],
  ])('from 80 kg to %f at %f a week is %i', (kg, pace, target) => {
    expect(targetOn(withGoal(kg, pace), AT_80, day(0))).toBe(target);
  });

  test('stops at 1200, and a loss never raises it', () => {
    const small = { gender: 'female', heightCm: 150, activityLevel: 'low' };
    const working = (more) =>
      targetWorkingOn(withGoal(45, 0.75, { ...small, ...more }), weighed([48]), day(0));
    expect(working()).toMatchObject({ upkeep: 1370, calculated: 1200, floored: true });
    expect(working({ birthDate: '1952-01-01' })).toMatchObject({ upkeep: 1150, calculated: 1150 });
  });

  test('gives way to an own target', () => {
    expect(targetOn(withGoal(70, 0.5, { kcalTargetOverride: 2400 }), AT_80, day(0))).toBe(2400);
  });

  test('holds from the day that the goal is set until the day that it is removed', () => {
    const set = withProfileChange(driver(), { weightGoal: { kg: 70, kgPerWeek: 0.5 } }, day(5));
    const removed = withProfileChange(set, { weightGoal: null }, day(9));
    expect([4, 5, 8, 9].map((n) => targetOn(removed, AT_80, day(n)))).toEqual([2600, 2050, 2050, 2600]);
    expect([set.weightGoal, removed.weightGoal]).toEqual([{ kg: 70, kgPerWeek: 0.5 }, null]);
  });
});

describe('reaching a goal', () => {
  const profile = withGoal(78, 0.5);
  const weekly = weighed([80, 79, 77.9, 77.5, 78.6, 79.5], 7);

  test('takes the trend, not one light morning', () => {
    expect(goalOn(profile, weekly, day(14)).reachedOn).toBeNull();
    expect([20, 21].map((n) => targetOn(profile, weekly, day(n)))).toEqual([2010, 2560]);
  });

  test('lasts through a rebound, a change of level and the same goal sent again', () => {
    const later = withProfileChange(
      profile,
      { activityLevel: 'low', weightGoal: { ...profile.weightGoal } },
      day(35),
    );
    expect(targetWorkingOn(later, weekly, day(36))).toMatchObject({
      goalKcal: 0,
      goal: { reachedOn: day(21) },
    });
  });

  test('ends with a new pace, which is a new goal', () => {
    const again = withProfileChange(profile, { weightGoal: { kg: 78, kgPerWeek: 0.25 } }, day(35));
    expect(goalOn(again, weekly, day(36))).toMatchObject({ startKg: 79.5, direction: -1, reachedOn: null });
  });

  test('does not turn a gain that overshoots into a loss', () => {
    expect(targetWorkingOn(withGoal(82, 0.5), weighed([80, 82, 84], 14), day(30)).goalKcal).toBe(0);
  });

  test('is not done by a trend that lags behind a recent gain', () => {
    const weighings = weighed([76, 76, 76, 76, 80], 1, -4);
    expect(goalOn(profile, weighings, day(0)).reachedOn).toBeNull();
  });

  test('needs no weighings from long before the goal', () => {
    const years = [...weighed(Array(3650).fill(80), 1, -3650), ...weekly];
    const needed = years.filter(({ date }) => date >= weighingsNeededFrom(profile.history, day(40)));
    expect(needed).toHaveLength(90);
    expect(targetWorkingOn(profile, needed, day(40))).toEqual(targetWorkingOn(profile, years, day(40)));
  });
});

describe('a goal is refused', () => {
  test('below a BMI of 18.5', () => {
    expect(goalProblem(59.8, { heightCm: 180 })).toBeNull();
    expect(goalProblem(59.7, { heightCm: 180 })).toMatch(/lowest goal is 59.8 kg/);
  });

  test('for a loss under the age of 18', () => {
    expect(goalProblem(75, { kg: 80, age: 17 })).toMatch(/Under 18/);
    expect([goalProblem(85, { kg: 80, age: 17 }), goalProblem(75, { kg: 80, age: 18 })]).toEqual([
      null,
      null,
    ]);
  });

  test('also when a corrected height rules it out later', () => {
    const taller = withProfileChange(withGoal(60, 0.5), { heightCm: 190 }, day(3));
    expect(targetWorkingOn(taller, AT_80, day(3))).toMatchObject({ goal: null, goalKcal: 0 });
  });
});

test('a profile stored before there were goals is read whole, and takes one', () => {
  const { weightGoal, ...blank } = BLANK_PROFILE;
  const stored = {
    ...blank,
    ...MAN,
    uid: 'a',
    email: 'a@example.org',
    role: 'driver',
    dailyKcalTarget: 2600,
    createdAt: '2027-01-01T00:00:00Z',
    history: [{ from: day(0), activityLevel: 'medium', kcalTargetOverride: null }],
  };
  expect(profileSchema.parse(stored)).toStrictEqual(stored);
  const changed = withProfileChange(stored, { weightGoal: { kg: 70, kgPerWeek: 0.5 } }, day(2));
  expect([1, 2].map((n) => targetOn(changed, AT_80, day(n)))).toEqual([2600, 2050]);
});

test.each([
  { kcalTargetOverride: 2000 },
  { activityLevel: 'low' },
  { weightGoal: { kg: 70, kgPerWeek: 0.5 } },
])('%j on the day of registration leaves the days before it alone', (change) => {
  const changed = withProfileChange(driver(), change, day(0));
  expect([-9, -1].map((n) => targetOn(changed, AT_80, day(n)))).toEqual([2600, 2600]);
  expect(targetOn(changed, AT_80, day(0))).toBeLessThan(2600);
  expect(withProfileChange(changed, change, day(0))).toEqual(changed);
});

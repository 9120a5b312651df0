import { describe, expect, test } from 'vitest';
import { ageOn, birthDateProblem, bmiCategory, bodyMassIndex, weighingOn } from '../src/rules/body';
import { BLANK_PROFILE, isProfileComplete, withProfileChange } from '../src/rules/profile';
import { calculatedTarget, targetOn } from '../src/rules/target';

const man = { gender: 'male', age: 40, heightCm: 180, kg: 80 };

test.each([
  [180, 80, 24.7, 'normal'],
  [180, 80.8, 24.9, 'normal'],
  [180, 80.84, 24.9, 'normal'],
  [180, 80.9, 25, 'over'],
  [180, 59.8, 18.5, 'normal'],
  [180, 59.7, 18.4, 'under'],
  [180, 97.1, 30, 'obese'],
  [200, 99.8, 25, 'over'],
])('%i cm and %f kg give a BMI of %f, %s', (heightCm, kg, bmi, category) => {
  expect(bodyMassIndex(kg, heightCm)).toBe(bmi);
  expect(bmiCategory(bmi)).toBe(category);
});

test.each([
  [{}, 'medium', 2600],
  [{ age: 35 }, 'medium', 2630],
  [{ age: 36 }, 'medium', 2630],
  [{ gender: 'diverse' }, 'medium', 2470],
  [{ gender: 'female' }, 'medium', 2350],
  [{ kg: 78 }, 'medium', 2570],
  [{}, 'low', 2250],
  [{ age: 25, heightCm: 195, kg: 140 }, 'high', 4250],
])('the target with %j at level %s is %i', (change, level, target) => {
  expect(calculatedTarget({ ...man, ...change }, level)).toBe(target);
});

test('age counts completed years, and is limited to 16–75', () => {
  expect([ageOn('1987-03-16', '2027-03-15'), ageOn('1987-03-16', '2027-03-16')]).toEqual([39, 40]);
  expect([ageOn('1988-02-29', '2027-02-28'), ageOn('1988-02-29', '2027-03-01')]).toEqual([38, 39]);
  expect(['2011-03-16', '1951-03-17'].map((born) => birthDateProblem(born, '2027-03-16'))).toEqual([
    null,
    null,
  ]);
  expect(birthDateProblem('2011-03-17', '2027-03-16')).toBe('Age must be between 16 and 75 years.');
  expect(birthDateProblem('1951-03-16', '2027-03-16')).toBe('Age must be between 16 and 75 years.');
});

describe('the past is never rewritten', () => {
  const onboarding = {
    heightCm: 180,
    birthDate: '1987-01-01',
    gender: 'male',
    occupationGroup: 'bus',
    activityLevel: 'medium',
  };
  const profile = withProfileChange(BLANK_PROFILE, onboarding, '2027-03-01');
  const weighings = [
    { date: '2027-03-01', kg: 80 },
    { date: '2027-03-20', kg: 78 },
  ];
  const targets = (changed, ...days) => days.map((day) => targetOn(changed, weighings, `2027-${day}`));

  test('onboarding completes the profile', () => {
    expect([isProfileComplete(BLANK_PROFILE), isProfileComplete(profile)]).toEqual([false, true]);
    expect(profile.history).toEqual([
      { from: '2027-03-01', activityLevel: 'medium', kcalTargetOverride: null },
    ]);
  });

  test('a day uses the weight in force, and days before the first use the first', () => {
    expect(targets(profile, '02-01', '03-19', '03-20')).toEqual([2600, 2600, 2570]);
    expect(weighingOn([], '2027-03-01')).toBeUndefined();
    expect(targetOn(profile, [], '2027-03-01')).toBeNull();
  });

  test('an override counts from its day, survives a new weight, and can be cleared', () => {
    const own = withProfileChange(profile, { kcalTargetOverride: 2000 }, '2027-03-10');
    expect(targets(own, '03-09', '03-10', '03-21')).toEqual([2600, 2000, 2000]);
    const cleared = withProfileChange(
      own,
      { kcalTargetOverride: null, changedOn: '2027-03-25' },
      '2027-03-26',
    );
    expect(targets(cleared, '03-24', '03-25')).toEqual([2000, 2570]);
    expect(cleared.kcalTargetOverride).toBeNull();
  });

  test('a corrected gender applies to all days, and a birthday only from its day', () => {
    expect(targets(withProfileChange(profile, { gender: 'female' }, '2027-03-10'), '03-02')).toEqual([2350]);
    const younger = withProfileChange(profile, { birthDate: '1990-03-05' }, '2027-03-10');
    expect(targets(younger, '03-04', '03-05')).toEqual([2630, 2620]);
  });

  test('there is one row per date of change, and a replay adds none', () => {
    const change = { activityLevel: 'low', kcalTargetOverride: 2000, changedOn: '2027-03-10' };
    const once = withProfileChange(profile, change, '2027-03-10');
    expect(once.history).toHaveLength(2);
    expect(withProfileChange(once, change, '2027-03-12')).toEqual(once);
  });

  test('a change that arrives late holds until the next change of the same setting', () => {
    const changes = [
      { activityLevel: 'high', changedOn: '2027-03-12' },
      { kcalTargetOverride: 2200, changedOn: '2027-03-15' },
      { kcalTargetOverride: 2000, changedOn: '2027-03-10' },
    ];
    const late = changes.reduce((state, change) => withProfileChange(state, change, '2027-03-16'), profile);
    expect(targets(late, '03-09', '03-10', '03-13', '03-15')).toEqual([2600, 2000, 2000, 2200]);
    expect(late).toMatchObject({ activityLevel: 'high', kcalTargetOverride: 2200 });
  });
});

import { describe, expect, test } from 'vitest';
import {
  steppedKg,
  weighingChecks,
  weighingDateProblem,
  weightCourse,
  withTrend,
} from '../src/rules/weightTrend';
import { periodEnding } from '../src/time/dates';

const weighed = (day, kg) => ({ id: day, date: `2027-${day}`, kg });
const trendOf = (...weighings) => withTrend(weighings).map((point) => point.trendKg);

describe('the trend', () => {
  test('gives a week-old weighing half the pull of a new one', () => {
    expect(trendOf(weighed('02-01', 80), weighed('02-08', 83))).toEqual([80, 82]);
  });

  test('damps one odd morning', () => {
    const steady = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((day) => weighed(`02-0${day}`, 80));
    expect(trendOf(...steady, weighed('02-10', 82)).at(-1)).toBe(80.3);
  });

  test('starts afresh after months without a weighing', () => {
    expect(trendOf(weighed('02-01', 90), weighed('08-01', 80))).toEqual([90, 80]);
  });
});

describe('a period', () => {
  const weighings = [weighed('01-29', 85), weighed('01-30', 80.6), weighed('02-28', 80.1)];

  test('gives first, latest and the change, free of binary error', () => {
    const course = weightCourse(weighings, periodEnding('2027-02-28', 30));
    expect([course.first.kg, course.latest.kg, course.changeKg]).toEqual([80.6, 80.1, -0.5]);
    expect(course.first.trendKg).toBeGreaterThan(82);
  });

  test('without weighings has no course', () => {
    expect(weightCourse(weighings, periodEnding('2027-06-01', 30))).toBeNull();
  });
});

describe('checks before saving', () => {
  const stored = [weighed('02-01', 59.4), weighed('02-10', 70)];
  const check = (id, day, kg) => weighingChecks({ ...weighed(day, kg), id }, stored);

  test('a jump is over 5 kg from the weight in force on that date', () => {
    expect(check('new', '02-05', 64.4).jumpsFrom).toBeUndefined();
    expect(check('new', '02-05', 64.5).jumpsFrom).toBe(stored[0]);
    expect(check('new', '02-11', 64.5).jumpsFrom).toBe(stored[1]);
  });

  test('a replacement is compared with an earlier day, not with the weight that it replaces', () => {
    expect(check('new', '02-10', 98).jumpsFrom).toBe(stored[0]);
    expect(check('new', '02-10', 60).jumpsFrom).toBeUndefined();
  });

  test('an edit that keeps its weight is not asked about again', () => {
    expect(check('02-10', '02-09', 70).jumpsFrom).toBeUndefined();
  });

  test('a taken date is replaced, also by an edit that moves onto it', () => {
    expect(check('new', '02-10', 70).replaces).toBe(stored[1]);
    expect(check('02-01', '02-10', 70).replaces).toBe(stored[1]);
    expect(check('02-10', '02-10', 71).replaces).toBeUndefined();
  });

  test('a future date is refused', () => {
    expect(weighingDateProblem('2027-02-11', '2027-02-10')).toMatch(/future/);
    expect(weighingDateProblem('2027-02-10', '2027-02-10')).toBeNull();
  });
});

test.each([
  [80.1, 1, 80.2],
  [80, -1, 79.9],
  [300, 1, 300],
  [30, -1, 30],
])('%f kg stepped by %i is %f', (kg, steps, expected) => {
  expect(steppedKg(kg, steps)).toBe(expected);
});

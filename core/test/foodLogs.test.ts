import { describe, expect, test } from 'vitest';
import { energyBalance, nutrientGrams, totalKcal } from '../src/rules/dayTotals';
import {
  gramsOfPortions,
  helpingAgain,
  helpingOf,
  kcalOnlyHelping,
  portionFitting,
  portionsInGrams,
} from '../src/rules/foodLogs';
import { activityKcal, foodKcal } from '../src/rules/kcal';
import { earlierMeals, latestOfEachFood, likelyMeal, likelyMealClock } from '../src/rules/mealHabits';

const [medium, small] = [
  { name: 'medium', grams: 180 },
  { name: 'small', grams: 150 },
];
const food = (id, kcalPer100g = 100) => ({
  id,
  name: id,
  kcalPer100g,
  proteinG: 10,
  fatG: null,
  carbsG: 20,
  portions: [],
});
const STEW = '7b0c6f0e-3f0e-4d53-9a55-0d6c1f6f4a11';

test('an entry is a whole number, and totals add up the entries as shown', () => {
  expect(totalKcal([1, 2, 3].map(() => ({ kcal: foodKcal(47, 150) })))).toBe(213);
  expect(foodKcal(64.1, 500)).toBe(321);
  expect(activityKcal(6.8, 80, 30)).toBe(272);
  expect(energyBalance({ foodLogs: [{ kcal: 2400 }], activities: [{ kcal: 272 }] }, 2600)).toBe(-472);
});

test('a portion factor applies once, however often the entry is logged again', () => {
  const helping = helpingOf(food('apple', 52), gramsOfPortions(1.5, medium));
  expect(helping).toMatchObject({ grams: 270, kcal: 140 });
  expect(helpingAgain(helpingAgain(helping, []), [])).toEqual(helping);
  expect(portionsInGrams(270, medium)).toBe(1.5);
});

test('an amount is told in the portion that fits it', () => {
  expect([150, 360, 270, 200].map((grams) => portionFitting(grams, [medium, small]))).toEqual([
    small,
    medium,
    medium,
    undefined,
  ]);
  expect(portionsInGrams(23, { name: 'spoon', grams: 15 })).toBe(1.5);
});

test('logging a custom food again uses its figures of today', () => {
  expect(helpingAgain(helpingOf(food(STEW, 100), 300), [food(STEW, 120)]).kcal).toBe(360);
});

test('nutrients add up where they are known', () => {
  const day = [helpingOf(food('a'), 250), kcalOnlyHelping('Canteen', 600)];
  expect(['proteinG', 'fatG', 'carbsG'].map((nutrient) => nutrientGrams(day, nutrient))).toEqual([25, 0, 50]);
});

describe('habits', () => {
  const today = '2027-03-16';
  const log = (id, day, clock, meal, grams = 100) => ({
    ...helpingOf(food(id), grams),
    meal,
    eatenAt: `2027-03-${day}T${clock}:00+01:00`,
  });
  const logs = [
    log('oats', 14, '05:00', 'breakfast', 50),
    log('tea', 14, '05:10', 'breakfast'),
    log('soup', 15, '01:45', 'lunch'),
    log(STEW, 15, '02:00', 'lunch'),
    log('tea', 15, '05:00', 'breakfast'),
    log('oats', 15, '05:00', 'breakfast', 60),
    log('nuts', 15, '10:00', 'snack'),
    log('pear', 15, '16:00', 'snack'),
  ];
  const ids = (some) => some.map(({ foodId }) => foodId);

  test('the meal slot follows the driver’s own hours, and otherwise the common ones', () => {
    expect(
      ['02:30', '07:00', '12:30', '19:00', '23:00'].map((clock) => likelyMeal(clock, logs, today)),
    ).toEqual(['lunch', 'breakfast', 'lunch', 'dinner', 'snack']);
    expect([likelyMealClock('lunch', logs), likelyMealClock('dinner', logs)]).toEqual(['02:00', '19:00']);
  });

  test('recents remember the last amount, and lead with the foods of this meal', () => {
    const recents = latestOfEachFood(logs, [food(STEW)], 'lunch', today);
    expect(ids(recents).slice(0, 2)).toEqual([STEW, 'soup']);
    expect(recents.find(({ foodId }) => foodId === 'oats').grams).toBe(60);
    expect(recents).toHaveLength(6);
  });

  test('a deleted custom food is no longer offered', () => {
    expect(ids(latestOfEachFood(logs, [], 'lunch', today))).not.toContain(STEW);
  });

  test('earlier meals are offered once each, and snacks hours apart are no meal', () => {
    expect(earlierMeals(logs, 'lunch', today).map(({ date, logs: eaten }) => [date, ids(eaten)])).toEqual([
      ['2027-03-15', ['soup', STEW]],
      ['2027-03-15', ['tea', 'oats']],
    ]);
  });
});

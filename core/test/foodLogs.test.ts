import { expect, test } from 'vitest';
import { energyBalance, nutrientGrams, totalKcal } from '../src/rules/dayTotals';
import {
  foodInHelping,
  gramsOfPortions,
  helpingAgain,
  helpingOf,
  kcalOnlyHelping,
  portionFitting,
  portionsInGrams,
  stillOnOffer,
} from '../src/rules/foodLogs';
import { activityKcal, foodKcal } from '../src/rules/kcal';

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

test('half a teaspoon keeps its tenths of a gram', () => {
  expect(gramsOfPortions(0.5, { name: 'teaspoon', grams: 5 })).toBe(2.5);
});

test('a log keeps all the portions of a reference food, and of another the one that was used', () => {
  const kept = (id) => foodInHelping(helpingOf({ ...food(id), portions: [medium, small] }, 300)).portions;
  expect([kept('sr_09003'), kept('f_apple')]).toEqual([[medium, small], [small]]);
});

test('a deleted custom food is no longer offered, and is again once Undo has brought it back', () => {
  const stew = { ...food(STEW), name: 'Stew' };
  const logs = [helpingOf(stew, 300), helpingOf(food('f_tea'), 250)];
  const restored = { ...stew, id: STEW.replace('7b', '8c') };
  const offered = (mine) => stillOnOffer(logs, mine).map(({ foodId }) => foodId);
  expect([offered([]), offered([restored])]).toEqual([['f_tea'], [restored.id, 'f_tea']]);
});

import { expect, test } from 'vitest';
import { COMMON_FOODS } from '../src/meals/commonFoods';
import { dishAsFood, dishProblem } from '../src/meals/dishes';
import { readIngredients } from '../src/meals/ingredients';
import { findMeals, mealCalled } from '../src/meals/mealSearch';
import { helpingOf, kcalOnlyHelping } from '../src/rules/foodLogs';

const part = (kcalPer100g, grams) =>
  helpingOf({ id: 'f', name: 'f', kcalPer100g, proteinG: 10, fatG: 5, carbsG: null, portions: [] }, grams);
const stew = (fields) => ({
  id: 'stew',
  name: 'Stew',
  parts: [part(250, 500), part(70, 500)],
  servings: null,
  cookedGrams: null,
  ...fields,
});

test.each([null, 1000, 700, 2345])(
  'a quarter of a 1600 kcal stew cooked to %s g is 400 kcal',
  (cookedGrams) => {
    const food = dishAsFood(stew({ servings: 4, cookedGrams }));
    expect(helpingOf(food, food.portions[0].grams).kcal).toBe(400);
  },
);

test('a dish is as dense as its cooked weight makes it, and claims no nutrient that a part lacks', () => {
  expect(dishAsFood(stew({ cookedGrams: 800 }))).toMatchObject({
    kcalPer100g: 200,
    proteinG: 12.5,
    carbsG: null,
  });
});

test.each([
  [{}, /servings, the cooked weight/],
  [{ cookedGrams: 100 }, /too low/],
  [{ servings: 1, cookedGrams: 3000 }, /would weigh 3000 g/],
  [{ servings: 4, parts: [kcalOnlyHelping('Sauce', 300)] }, /has no weight/],
])('a dish that could not be logged is explained: %o', (fields, message) => {
  expect(dishProblem(stew(fields))).toMatch(message);
});

test('a saved meal is found by the beginnings of its words, in any case and order', () => {
  const meals = ['Depot lunch', 'Café breakfast', 'Late lunch'].map((name) => stew({ name }));
  const found = (text) => findMeals(text, meals).map(({ name }) => name);
  expect([found('LUN dep'), found('cafe'), found('soup')]).toEqual([['Depot lunch'], ['Café breakfast'], []]);
  expect([mealCalled('depot lunch', meals), mealCalled('depot', meals)]).toEqual([meals[0], undefined]);
});

test('the food table holds all eight foods of day one', () => {
  expect(COMMON_FOODS).toHaveLength(8);
});

test('a weighed ingredient is taken as uncooked, unless it says otherwise', () => {
  const rows = readIngredients('300g pasta, 500 g mince, 200 g cooked rice, 100 g cheese', {
    own: [],
    recent: [],
  });
  expect(rows.map(({ choice }) => choice.helping.foodName)).toEqual([
    'Pasta, dry',
    'Beef mince, raw',
    'Rice, white, cooked',
    'Cheese, Cheddar',
  ]);
});

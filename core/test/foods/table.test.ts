import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { generatedModules } from '../../scripts/foods/generate';
import { readSr28 } from '../../scripts/foods/sr28';
import { EVERYDAY_FOODS, everydayFood } from '../../src/foods/everyday';
import { REFERENCE_FOODS } from '../../src/foods/reference';
import { isWithin, LIMITS, MAX_PORTIONS } from '../../src/limits';
import { WRITE_SCHEMAS } from '../../src/schemas/diary';

const ALL_FOODS = [...EVERYDAY_FOODS, ...REFERENCE_FOODS];
const sr28 = readSr28();
const namesOf = (foods) => foods.map(({ name }) => name);

test('the committed tables are what the script makes', () => {
  const stale = generatedModules().filter(({ file, text }) => readFileSync(file, 'utf8') !== text);
  expect(stale.map(({ file }) => file.pathname)).toEqual([]);
});

describe('everyday foods', () => {
  test('the apple has the figures of SR28 and a medium portion', () => {
    expect(everydayFood('f_apple')).toEqual({
      id: 'f_apple',
      source: 'provider',
      providerId: '09003',
      name: 'Apple, raw',
      kcalPer100g: 52,
      proteinG: 0.3,
      fatG: 0.2,
      carbsG: 13.8,
      estimate: false,
      portions: [
        { name: 'medium', grams: 180 },
        { name: 'small', grams: 150 },
        { name: 'large', grams: 220 },
        { name: 'slice', grams: 20 },
      ],
    });
    expect(everydayFood('f_unknown')).toBeUndefined();
  });

  test('there are over a thousand, each with its own name and a usual portion', () => {
    expect(new Set(namesOf(EVERYDAY_FOODS)).size).toBe(EVERYDAY_FOODS.length);
    expect(EVERYDAY_FOODS.length).toBeGreaterThan(1000);
    expect(namesOf(EVERYDAY_FOODS.filter(({ portions }) => portions.length === 0))).toEqual([]);
  });

  test('only a food that SR28 itself holds goes without the estimate mark', () => {
    const exact = EVERYDAY_FOODS.filter(({ estimate }) => !estimate);
    const differing = exact.filter(
      (food) => food.kcalPer100g !== Math.min(900, sr28.get(food.providerId).figures.kcalPer100g),
    );
    expect(namesOf(differing)).toEqual([]);
    expect(everydayFood('f_cheese-sandwich')).toMatchObject({ estimate: true, providerId: null });
    expect(everydayFood('f_quark')).toMatchObject({ estimate: true, providerId: '01014' });
  });

  test.each([
    ['chicken-korma', 127],
    ['yorkshire', 200],
    ['latte', 27],
  ])('the recipe for %s is near the British reference figure', (key, kcal) => {
    expect(Math.abs(everydayFood(`f_${key}`).kcalPer100g / kcal - 1)).toBeLessThan(0.15);
  });

  test('no usual portion is more than a large meal', () => {
    const huge = EVERYDAY_FOODS.filter(
      ({ kcalPer100g, portions }) => kcalPer100g * portions[0].grams > 110_000,
    );
    expect(namesOf(huge)).toEqual([]);
  });
});

describe('reference foods', () => {
  test('they hold the rest of SR28, and no baby food', () => {
    const served = new Set(ALL_FOODS.filter(({ estimate }) => !estimate).map(({ providerId }) => providerId));
    const left = [...sr28.values()].filter(({ number }) => !served.has(number));
    expect(left.filter(({ group }) => group !== '0300')).toEqual([]);
    expect(namesOf(REFERENCE_FOODS).filter((name) => /babyfood|infant formula/i.test(name))).toEqual([]);
  });

  test('household measures become portions that a count can multiply', () => {
    const portionsOf = (id) => REFERENCE_FOODS.find((food) => food.id === id).portions;
    expect(portionsOf('sr_15024')).toEqual([
      { name: 'serving (3 oz)', grams: 85 },
      { name: 'fillet', grams: 198 },
    ]);
    expect(portionsOf('sr_14440')[0]).toEqual({ name: 'cup', grams: 237 });
  });
});

describe('every food', () => {
  test('has an id of its own', () => {
    expect(new Set(ALL_FOODS.map(({ id }) => id)).size).toBe(ALL_FOODS.length);
  });

  test('has portions within the limits', () => {
    const unfit = ALL_FOODS.filter(
      ({ portions }) =>
        portions.length > MAX_PORTIONS ||
        portions.some(
          ({ name, grams }) => !isWithin(grams, LIMITS.grams) || !isWithin(name.length, LIMITS.name),
        ),
    );
    expect(namesOf(unfit)).toEqual([]);
  });

  test('can be logged', () => {
    const refused = ALL_FOODS.filter(
      (food) =>
        !WRITE_SCHEMAS['food-logs'].safeParse({
          ...food,
          id: '3f2b8c1e-7a4d-4e6f-9b21-5c8d0e7f1a23',
          foodId: food.id,
          foodName: food.name,
          grams: food.portions[0]?.grams ?? 100,
          meal: 'lunch',
          eatenAt: '2027-03-15T12:00:00+01:00',
        }).success,
    );
    expect(namesOf(refused)).toEqual([]);
  });
});

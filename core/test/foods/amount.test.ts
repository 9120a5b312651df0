import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EVERYDAY_FOODS, everydayFood } from '../../src/foods/everyday';
import { choiceFor } from '../../src/foods/finder';

function amountOf(text, food) {
  const { portion, count, helping } = choiceFor(text, food);
  return { portion, count, grams: helping.grams };
}

test.each([
  ['apple', 'apple', 'medium', 1, 180],
  ['large apple', 'apple', 'large', 1, 220],
  ['2 apples', 'apple', 'medium', 2, 360],
  ['half a banana', 'banana', 'medium', 0.5, 59],
  ['large mug tea', 'tea', 'large mug', 1, 350],
  ['big cup of tea', 'tea', 'cup', 1.5, 270],
  ['tea with 2 sugars', 'tea-sugar', 'mug', 1, 250],
  ['tea two sugars', 'tea-sugar', 'mug', 1, 250],
  ['2 slices toast', 'toast', 'slice', 2, 64],
  ['two thick slices of toast', 'toast', 'thick slice', 2, 86],
  ['toast x2', 'toast', 'slice', 2, 64],
  ['2x toast', 'toast', 'slice', 2, 64],
  ['1 1/2 cups rice', 'rice', 'cup', 1.5, 240],
  ['tbsp olive oil', 'olive-oil', 'tablespoon', 1, 14],
  ['tin of beans', 'beans', 'can', 1, 410],
  ['half pint of lager', 'beer', 'half pint', 1, 284],
  ['pint of orange juice', 'oj', 'pint', 1, 568],
  ['grapes', 'grapes', 'handful', 1, 80],
  ['10 grapes', 'grapes', 'grape', 10, 50],
  ['carrot sticks', 'carrot', 'medium', 2, 120],
  ['5 carrot sticks', 'carrot', 'stick', 5, 40],
  ['chicken leg', 'chicken-drumstick', 'leg', 1, 170],
  ['oatmeal cookie', 'oat-biscuit', 'biscuit', 1, 15],
  ['30 almonds', 'almonds', 'almond', 30, 36],
  ['3 weetabix', 'weetabix', 'biscuit', 3, 57],
  ['6 chicken nuggets', 'nuggets', 'nugget', 6, 96],
  ['8 mussels', 'mussels', 'mussel', 8, 56],
  ['two and a half slices toast', 'toast', 'slice', 2.5, 80],
  ['a pint and a half of lager', 'beer', 'pint', 1.5, 852],
  ['half roast chicken small', 'roast-chicken', 'half chicken', 1, 300],
  ['3 egg omelette', 'omelette', 'egg', 3, 180],
  ['half a dozen eggs', 'egg', 'egg', 6, 300],
  ['half a teaspoon of oil', 'oil', 'teaspoon', 0.5, 2.5],
  ['half an avocado', 'avocado', 'half', 1, 70],
  ['2 avocados', 'avocado', 'whole', 2, 280],
  ['½ pizza', 'pizza', 'half pizza', 1, 200],
  ['cheese pizza', 'pizza', 'half pizza', 1, 200],
  ['margherita pizza', 'pizza', 'half pizza', 1, 200],
  ['4 cheese pizza', 'pizza-four-cheese', 'half pizza', 1, 200],
  ['2% milk', 'semi-milk', 'glass', 1, 250],
  ['7 up', 'lemonade', 'can', 1, 330],
  ['3 in 1 coffee', 'coffee-milk-sugar', 'mug', 1, 250],
  ['0 apples', 'apple', 'medium', 1, 180],
  ['5000g apple', 'apple', 'medium', 1, 180],
])('"%s" of %s is the portion %s × %d', (query, key, name, count, grams) => {
  expect(amountOf(query, everydayFood(`f_${key}`))).toMatchObject({ portion: { name }, count, grams });
});

test.each([
  ['150g rice', 'rice', 150],
  ['rice 150 grams', 'rice', 150],
  ['rice 200', 'rice', 200],
  ['1,5 l water', 'water', 1500],
  ['1,200 ml water', 'water', 1200],
  ['2 x 330ml cola', 'cola', 660],
  ['half a litre of milk', 'milk', 500],
  ['a hundred and fifty grams of rice', 'rice', 150],
  ['2 eggs (120 g)', 'egg', 120],
  ['8oz steak', 'steak', 227],
])('"%s" of %s is a weight of %d g', (query, key, grams) => {
  expect(amountOf(query, everydayFood(`f_${key}`))).toEqual({ portion: null, count: 1, grams });
});

test('a food without portions is 100 g', () => {
  const food = { ...everydayFood('f_apple'), portions: [] };
  expect(amountOf('apple', food)).toEqual({ portion: null, count: 1, grams: 100 });
});

test('a search by name alone gives the usual portion', () => {
  const unusual = EVERYDAY_FOODS.filter((food) => amountOf(food.name, food).portion !== food.portions[0]);
  expect(unusual.map(({ name }) => name)).toEqual([]);
});

test('whatever is typed, the amount can be logged', () => {
  const word = fc.oneof(
    fc.constantFrom('half', 'x', 'g', 'kg', 'slice', '1/0', '0/0', '½'),
    fc.nat().map(String),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(word), fc.constantFrom(...EVERYDAY_FOODS), (words, food) => {
      const { grams } = amountOf(words.join(' '), food);
      expect(grams).toBeGreaterThanOrEqual(1);
      expect(grams).toBeLessThanOrEqual(2000);
    }),
  );
});

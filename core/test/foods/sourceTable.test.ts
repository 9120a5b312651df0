import { expect, test } from 'vitest';
import { everydayFoodsFrom } from '../../scripts/foods/everydayFoods';
import { parseSourceTable } from '../../scripts/foods/sourceTable';
import { readSr28 } from '../../scripts/foods/sr28';

const sr28 = readSr28();
const build = (...lines) => everydayFoodsFrom(parseSourceTable(lines.join('\n')), sr28);

// SR28 gives white bread (18069) 266 kcal and butter (01001) 717.
test('a recipe adds up its ingredients, named by key or by number', () => {
  const [, buttered] = build(
    'bread | Bread | | 18069 | slice 36',
    'buttered | Bread and butter | | bread 80 + 01001 20 | serving all',
  );
  expect(buttered).toMatchObject({
    kcalPer100g: 356,
    estimate: true,
    portions: [{ name: 'serving', grams: 100 }],
  });
});

test('weight lost in cooking concentrates the figures', () => {
  const [toast] = build('toast | Toast | | 18069 100 = 50 | slice all');
  expect(toast).toMatchObject({ kcalPer100g: 532, portions: [{ name: 'slice', grams: 50 }] });
});

test("a food's own portion replaces that of a set", () => {
  const [bread] = build('@slices = thin 20, thick 50', 'bread | *Bread | loaf | 18069 | thick 45, @slices');
  expect(bread).toMatchObject({ name: 'Bread', standing: 'common', synonyms: ['loaf'] });
  expect(bread.portions).toEqual([
    { name: 'thick', grams: 45 },
    { name: 'thin', grams: 20 },
  ]);
});

test.each([
  ['bread | Bread | | 99999 | slice 36', '"99999" is neither a key nor an SR28 number'],
  ['bread | Bread | | flower 50 | slice 36', '"flower" is neither a key nor an SR28 number'],
  ['bread | Bread | 18069 | slice 36', 'needs five fields'],
  ['bread | Bread | | 18069 | slice', '"slice" needs a name and a weight'],
  ['bread | Bread | | 18069 | slice 36\nbread | Loaf | | 18069 | slice 36', '"bread" is used twice'],
])('a faulty line stops the build: %s', (line, message) => {
  expect(() => build(line)).toThrow(message);
});

import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { misreadLines } from '../../scripts/foods/labelledLines';
import { unitOf } from '../../src/foods/drinks';
import { EVERYDAY_FOODS, everydayFood } from '../../src/foods/everyday';
import { correctionOf, findChoices, readLine } from '../../src/foods/finder';
import { helpingOf, kcalOnlyHelping } from '../../src/rules/foodLogs';

const EMPTY = { own: [], recent: [] };
const rowsOf = (line, pantry?) => readLine(line, { ...EMPTY, ...pantry });
const read = (line, pantry?) =>
  rowsOf(line, pantry)
    .map(({ status, text, choice }) =>
      status === 'sure'
        ? `${choice.helping.foodName} ${choice.helping.grams ?? choice.helping.kcal}`
        : `${status}: ${text}`,
    )
    .join('; ');

test.each([
  ['ham sandwich, crisps and a can of coke', 'Ham sandwich 132; Crisps 30; Cola 330'],
  ['ham sandwich crisps can of coke', 'Ham sandwich 132; Crisps 30; Cola 330'],
  ['2 toast with butter, tea and a banana', 'Toast with butter 80; Tea, black 250; Banana 118'],
  ['fish and chips and cheese and onion crisps', 'Fish and chips 430; Crisps, flavoured 30'],
  ['banana and bread', 'Banana 118; Bread, white 36'],
  ['crisps apple', 'Crisps 30; Apple, raw 180'],
  ['chicken and rice pudding', 'Chicken breast, cooked 140; Rice pudding 170'],
  ['chicken 200g rice 150g', 'Chicken breast, cooked 200; Rice, white, cooked 150'],
  ['Muffin, blueberry', 'Muffin, blueberry 110'],
  ['coke (500 ml)\ncider, 2 pints', 'Cola 500; Cider 1136'],
  ['tea with 2 sugars', 'Tea, black 250; Sugar 8'],
  ['2 teas with milk and 3 sugars', 'Tea with milk 500; Sugar 24'],
  ['raw chicken breast 200g', 'Chicken breast, raw 200'],
  ['heineken zero', 'Beer, alcohol-free 330'],
  ['a pint', 'Beer 568'],
  ['4 pints of beer', 'Beer 1704; Beer 568'],
  ['6 pack beer', 'Beer 1760; Beer 880'],
  ['spice bag', 'Spice bag 478'],
  ['beef broth', 'Broth 250'],
  ['cauliflower broccoli', 'Cauliflower 80; Broccoli 80'],
  ['chickenlettucehummus', 'Chicken breast, cooked 140; Lettuce 30; Hummus 50'],
  ['canteen pie 600 kcal', 'canteen pie 600'],
])('%j is %s', (line, rows) => {
  expect(read(line)).toBe(rows);
});

test('the model-labelled lines come out wholly right', () => {
  const labelled = readFileSync(new URL('./lines.tsv', import.meta.url), 'utf8')
    .trim()
    .split('\n');
  expect(misreadLines(labelled)).toEqual([]);
});

describe('what is not understood says so', () => {
  test.each([
    ['apple and a qzxjw', 'Apple, raw 180; unmatched: a qzxjw'],
    ['beer, chinese', 'Beer 568; unmatched: chinese'],
    ['beef carpaccio', 'guess: beef carpaccio'],
    ['vegan cheese', 'guess: vegan cheese'],
    ['packet of digestives', 'guess: packet of digestives'],
    ['meal deal', 'guess: meal deal'],
    ['5000g apple', 'amount: 5000g apple'],
    ['100 litres of water', 'amount: 100 litres of water'],
  ])('%j is %s', (line, rows) => {
    expect(read(line)).toBe(rows);
  });

  test.each([
    ['kiwee', 'Kiwi', true],
    ['sushi nori roll tuna', 'Sushi', false],
    ['tapas', 'Tapas, mixed', false],
    ['a pint', 'Beer', false],
    ['banan', 'Banana', false],
    ['chicken cur', 'Chicken curry', false],
    ['cauliflower broccoli', 'Cauliflower', true],
    ['raw duck', 'Duck, roast', true],
  ])('a search for %j gives %s; a guess: %s', (text, name, isGuess) => {
    expect(findChoices(text, EMPTY)[0]).toMatchObject({ food: { name }, isGuess });
  });

  test('every word is in some row, and every amount can be logged', () => {
    const word = fc.oneof(
      fc.constantFrom(...EVERYDAY_FOODS.flatMap(({ name }) => name.split(' '))),
      fc.constantFrom(
        'a',
        'and',
        'with',
        'of',
        'no',
        ',',
        '(',
        'half',
        '2',
        '1/0',
        'kg',
        'kcal',
        'pints',
        'for',
        'large',
      ),
      fc.stringMatching(/^[a-z]{5,9}$/),
      fc.constantFrom('constructor', '__proto__', '🍕', 'борщ'),
    );
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const rows = rowsOf(words.join(' '));
        const shown = rows.map(({ text }) => text).join();
        expect(
          words.filter((typed) => /^\p{L}{5,}$/u.test(typed) && !shown.replaceAll(',', '').includes(typed)),
        ).toEqual([]);
        expect(
          rows.filter(
            ({ choice }) => choice?.food && !(choice.helping.grams >= 1 && choice.helping.grams <= 2000),
          ),
        ).toEqual([]);
      }),
      { numRuns: 2000, seed: 1 },
    );
  });
});

describe("the driver's own foods and amounts", () => {
  const stew = {
    ...everydayFood('f_beef-stew'),
    id: '3f2b8c1e-7a4d-4e6f-9b21-5c8d0e7f1a23',
    name: "Mum's beef stew",
    source: 'custom',
    portions: [{ name: 'serving', grams: 250 }],
  };
  const corrected = (line, helping) => ({ words: [correctionOf(rowsOf(line)[0], helping)] });
  const helping = (key, grams) => helpingOf(everydayFood(`f_${key}`), grams);

  test.each(["2 servings of mum's beef stew", 'two bowls beef stew', 'stew x2'])(
    '%j is their dish',
    (line) => {
      expect(read(line, { own: [stew] })).toBe("Mum's beef stew 500");
    },
  );

  test('a typed amount wins over the usual one', () => {
    const usualGrams = new Map([
      ['f_beer', 1704],
      ['f_egg', 150],
      ['f_cola', 500],
    ]);
    expect(read('1 pint beer, 1 egg, 330 ml cola', { usualGrams })).toBe(
      'Beer 568; Egg, boiled 50; Cola 330',
    );
    expect(read('eggs and a cola', { usualGrams })).toBe('Egg, boiled 150; Cola 500');
  });

  test('"milk" is the kind that they drink', () => {
    expect(read('milk', { recent: [everydayFood('f_skimmed-milk')] })).toBe('Milk, skimmed 250');
  });

  test('a correction holds for those words in any line, count and measure', () => {
    const pantry = corrected('2 cans of coke', helping('diet-cola', 880));
    expect(read('crisps and a Can of Coke', pantry)).toBe('Crisps 30; Cola, diet 440');
    expect(read('bottle of coke, 200 ml coke', pantry)).toBe('Cola, diet 500; Cola, diet 200');
  });

  test('a changed count does not change the size of one', () => {
    expect(read('2 eggs', corrected('2 eggs', helping('fried-egg', 150)))).toBe('Egg, fried 100');
    expect(read('1 egg', corrected('egg', helping('egg', 150)))).toBe('Egg, boiled 50');
  });

  test('a bowl is as large as they made it', () => {
    expect(read('a bowl of cornflakes', corrected('bowl of cornflakes', helping('cornflakes', 80)))).toBe(
      'Cornflakes 80',
    );
  });

  test('unknown words can be taught', () => {
    expect(
      read('tea and 2 depot specials', corrected('depot special', kcalOnlyHelping('Special', 700))),
    ).toBe('Tea, black 250; Special 1400');
  });

  test('a correction to a custom food ends with that food', () => {
    const pantry = corrected('lobby', helpingOf(stew, 300));
    expect(read('lobby', { ...pantry, own: [stew] })).toBe("Mum's beef stew 300");
    expect(read('lobby', pantry)).not.toContain('stew');
  });
});

test('drinks are measured in millilitres', () => {
  expect(['f_beer', 'f_semi-milk', 'f_apple', null].map(unitOf)).toEqual(['ml', 'ml', 'g', 'g']);
});

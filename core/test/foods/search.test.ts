import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { EVERYDAY_FOODS, everydayFood } from '../../src/foods/everyday';
import { REFERENCE_FOODS } from '../../src/foods/reference';
import { createFoodSearch } from '../../src/foods/search';

const onPhone = createFoodSearch(EVERYDAY_FOODS);
const onServer = createFoodSearch([...EVERYDAY_FOODS, ...REFERENCE_FOODS]);
const found = (query, mine?) => onPhone(query, mine).map(({ name }) => name);

const CASES = {
  'the plain food first': {
    apple: 'Apple, raw',
    egg: 'Egg, boiled',
    chicken: 'Chicken breast, cooked',
    rice: 'Rice, white, cooked',
    tea: 'Tea, black',
    ham: 'Ham',
    pea: 'Peas',
  },
  'case, accents and marks': {
    '  APPLE ': 'Apple, raw',
    'creme brulee': 'Crème brûlée',
    Weißbier: 'Wheat beer',
    'shepherd’s pie': 'Cottage pie',
    'fish & chips': 'Fish and chips',
  },
  plurals: {
    tomatoes: 'Tomato',
    strawberry: 'Strawberries',
    cookies: 'Cookie, chocolate chip',
    peaches: 'Peach',
  },
  'word order': {
    'soup tomato': 'Tomato soup',
    'chocolate milk': 'Chocolate milk',
    'milk chocolate': 'Chocolate, milk',
  },
  'an unfinished word': {
    app: 'Apple, raw',
    banan: 'Banana',
    cor: 'Cornbread',
    lag: 'Beer',
    mi: 'Milk, semi-skimmed',
    chikc: 'Chicken breast, cooked',
    'chicken cur': 'Chicken curry',
    'sweet pot': 'Sweet potato',
  },
  typos: {
    aple: 'Apple, raw',
    appel: 'Apple, raw',
    bannana: 'Banana',
    'pierogi ruskie': 'Pierogi',
    brocolli: 'Broccoli',
    'chesse sandwhich': 'Cheese sandwich',
  },
  'joined and split words': {
    icecream: 'Ice cream, vanilla',
    peanutbutter: 'Peanut butter',
    'water melon': 'Watermelon',
    'cup cake': 'Cupcake',
  },
  'amounts and filler': {
    'large mug tea': 'Tea, black',
    '2 slices of toast with butter': 'Toast with butter',
    '150g rice': 'Rice, white, cooked',
    'some leftover homemade lasagne': 'Lasagne',
  },
  negation: {
    'coffee no sugar': 'Coffee, black',
    'tea without milk': 'Tea, black',
    'red bull': 'Energy drink',
    'sugarfree red bull': 'Energy drink, sugar-free',
  },
  'synonyms and brands': {
    zucchini: 'Courgette',
    'skim milk': 'Milk, skimmed',
    'bacon butty': 'Bacon sandwich',
    'coke zero': 'Cola, diet',
    Brötchen: 'Bread roll',
  },
  'the dish before its flavour': { 'gooseberry cheesecake': 'Cheesecake', 'mash and gravy': 'Mashed potato' },
};

describe.each(Object.entries(CASES))('%s', (_, cases) => {
  test.each(Object.entries(cases))('"%s" gives %s', (query, name) => {
    expect(found(query)[0]).toBe(name);
  });
});

test('each thing in a list gets a place at the top', () => {
  expect(found('quiche and salad').slice(0, 2)).toEqual(['Quiche', 'Salad, mixed, no dressing']);
  expect(found('celery peanut butter').slice(0, 2)).toEqual(['Peanut butter', 'Celery']);
});

test('a word in passing in a synonym does not list the food', () => {
  expect(found('walnuts')).not.toContain('Carrot cake');
  expect(found('walnut cake')[0]).toBe('Carrot cake');
});

test('every everyday food is in the top three for its own name', () => {
  const lost = EVERYDAY_FOODS.filter(({ name }) => !found(name).slice(0, 3).includes(name));
  expect(lost.map(({ name }) => name)).toEqual([]);
});

test('a swap, a lost letter or a doubled one in the name of a common food leaves it in the top three', () => {
  const lost = EVERYDAY_FOODS.filter(({ standing }) => standing === 'common').flatMap(({ name }) => {
    const word = /[a-z]{6,}/i.exec(name)?.[0];
    if (!word) return [];
    const [start, a, b, end] = [word.slice(0, 2), word[2], word[3], word.slice(4)];
    const slips = [start + b + a + end, start + a + end, start + a + a + b + end];
    return slips.map((slip) => name.replace(word, slip)).filter((q) => !found(q).slice(0, 3).includes(name));
  });
  expect(lost).toEqual([]);
});

test('every synonym lists its food', () => {
  const lost = EVERYDAY_FOODS.flatMap(({ name, synonyms }) =>
    synonyms.filter((s) => !found(s).includes(name)),
  );
  expect(lost).toEqual([]);
});

test('results are plain foods', () => {
  expect(onServer('apple')[0]).toStrictEqual(everydayFood('f_apple'));
});

test.each(['', '   ', '!?', 'qzxjw', '🍎', 'constructor', '__proto__'])('"%s" finds nothing', (query) => {
  expect(found(query)).toEqual([]);
});

describe("the driver's foods", () => {
  const own = (name) => ({ ...everydayFood('f_apple'), id: name, name, source: 'custom', providerId: null });
  const mine = {
    own: [own('Canteen apple crumble'), own('Beef hotpot'), own('Борщ')],
    recent: ['f_apple-juice', 'f_diet-cola', 'f_muffin-blueberry'].map(everydayFood),
  };

  test('come first, and are not repeated', () => {
    const names = found('apple', mine);
    expect(names.slice(0, 3)).toEqual(['Apple juice', 'Canteen apple crumble', 'Apple, raw']);
    expect(new Set(names).size).toBe(names.length);
  });

  test.each([
    ['coke', 'Cola, diet'],
    ['hotpto', 'Beef hotpot'],
    ['canteen', 'Canteen apple crumble'],
    ['борщ', 'Борщ'],
  ])('are found by "%s"', (query, name) => {
    expect(found(query, mine)[0]).toBe(name);
  });

  test.each([
    ['beer', 'Beer'],
    ['apple pie', 'Apple pie'],
    ['banana', 'Banana'],
  ])('do not push in front of "%s"', (query, name) => {
    expect(found(query, mine)[0]).toBe(name);
  });

  test("never show in the next caller's results", () => {
    expect(found('hotpot', mine)).toContain('Beef hotpot');
    expect(found('hotpot', { own: [own('Lamb hotpot')], recent: [] })).not.toContain('Beef hotpot');
    expect(found('hotpot')).not.toContain('Lamb hotpot');
  });
});

describe('the server', () => {
  test('finds what only SR28 has', () => {
    expect(found('ostrich')).toEqual([]);
    expect(onServer('ostrich')[0].name).toMatch(/^Ostrich/);
    expect(onServer('beef tongue').some(({ name }) => /^Beef.*tongue/.test(name))).toBe(true);
  });

  test("begins with the phone's rows, for any query, and gives at most 30 different foods", () => {
    const word = fc.constantFrom(...EVERYDAY_FOODS.flatMap(({ name }) => name.split(' ')));
    const query = fc.array(fc.oneof(word, fc.string({ unit: 'binary' })), { maxLength: 4 });
    fc.assert(
      fc.property(query, (words) => {
        const local = onPhone(words.join(' '));
        const served = onServer(words.join(' '));
        expect(served.slice(0, local.length)).toEqual(local);
        expect(new Set(served.map(({ id }) => id)).size).toBe(served.length);
        expect(served.length).toBeLessThanOrEqual(30);
      }),
    );
  });
});

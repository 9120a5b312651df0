import { describe, expect, test } from 'vitest';
import { readClock } from '../src/input/clock';
import { readDate } from '../src/input/date';
import { readCount, readDecimal, readGrams, readWhole } from '../src/input/numbers';
import { ownFoodText, readOwnFood, withBasis } from '../src/input/ownFood';
import { readName } from '../src/input/text';
import { LIMITS } from '../src/limits';

describe('numbers', () => {
  test.each([
    ['1/3', 1 / 3],
    ['1 1/2', 1.5],
    ['½', 0.5],
    ['1½', 1.5],
    [' 2 ¼ ', 2.25],
    ['1,5', 1.5],
  ])('%j portions are %d', (text, value) => {
    expect(readCount(text, LIMITS.portions)).toEqual({ value });
  });

  test.each(['1/0', '0/0', '1/2/3', '/2'])('%j portions are refused', (text) => {
    expect(readCount(text, LIMITS.portions).error).toBeDefined();
  });

  test('grams keep their tenths, and may be typed as millilitres', () => {
    expect(['2,5', '2.5 g', '330ml', '1.200'].map((text) => readGrams(text).value)).toEqual([
      2.5, 2.5, 330, 1200,
    ]);
  });

  test.each(['80,5', '80.5', ' 80.5 ', '80,50', '80.5kg', '80,5 KG', '８０.５', '\u00a080,5'])(
    '%j is 80.5 kg',
    (text) => {
      expect(readDecimal(text, LIMITS.kg)).toEqual({ value: 80.5 });
    },
  );

  test.each(['8,0,5', '80kg5', '80 5', '8e1', '0x50', 'eighty', '80 lb', '80 g'])('%j is refused', (text) => {
    expect(readDecimal(text, LIMITS.kg)).toEqual({ error: 'Use digits, with at most one comma or point.' });
  });

  test.each(['29.9', '300,1', '-80'])('%j is out of range', (text) => {
    expect(readDecimal(text, LIMITS.kg).error).toBe('Weight must be between 30 and 300 kg.');
  });

  test('an empty field names its range', () => {
    expect(readDecimal(' ', LIMITS.kg).error).toBe('Enter a number from 30 to 300.');
  });

  test.each(['1200', '1,200', '1.200', '1 200', '1200 kcal', '1200,0'])('%j is 1200 kcal', (text) => {
    expect(readWhole(text, LIMITS.typedKcal)).toEqual({ value: 1200 });
  });

  test('a whole-number field rounds half up, and takes its own unit', () => {
    expect(readWhole('80,5', LIMITS.grams)).toEqual({ value: 81 });
    expect(readWhole('150g', LIMITS.grams)).toEqual({ value: 150 });
    expect(readWhole('30 min', LIMITS.minutes)).toEqual({ value: 30 });
    expect(readWhole('1,200', LIMITS.minutes).error).toBe('Duration must be between 1 and 600 minutes.');
  });
});

describe('times of day', () => {
  test.each(['0447', '447', '4:47', '4.47', '4,47', '04:47', ' 4 47 ', '4h47', '4:47 AM'])(
    '%j is 04:47',
    (text) => {
      expect(readClock(text)).toEqual({ value: '04:47' });
    },
  );

  test.each([
    ['16', '16:00'],
    ['6', '06:00'],
    ['16.', '16:00'],
    ['1630', '16:30'],
    ['4:47pm', '16:47'],
    ['4 pm', '16:00'],
    ['12 am', '00:00'],
    ['12:30 p.m.', '12:30'],
    ['2400', '00:00'],
    ['0', '00:00'],
  ])('%j is %s', (text, clock) => {
    expect(readClock(text)).toEqual({ value: clock });
  });

  test.each(['', '4.5', '25:00', '4:60', '24:01', '47', '12345', '13 pm', 'noon'])(
    '%j is refused',
    (text) => {
      expect(readClock(text)).toEqual({ error: expect.any(String) });
    },
  );
});

describe('dates', () => {
  test.each([
    '1986-03-24',
    '24.03.1986',
    '24.3.1986',
    '24,3,1986',
    '24031986',
    '19860324',
    '24/03/1986',
    '3/24/1986',
    ' 24 march 1986',
    '24th Mar 1986',
    'March 24, 1986',
  ])('%j is 24 March 1986', (text) => {
    expect(readDate(text)).toEqual({ value: '1986-03-24' });
  });

  test('points put the day first, while slashes could mean either', () => {
    expect(readDate('1.5.1986')).toEqual({ value: '1986-05-01' });
    expect(readDate('05/05/1986')).toEqual({ value: '1986-05-05' });
    expect(readDate('01/05/1986').error).toMatch(/either way round/);
  });

  test.each(['', '30.02.1986', '24.03.86', '1986', '1051986'])('%j is refused', (text) => {
    expect(readDate(text).error).toMatch(/real date with its full year/);
  });
});

describe('names', () => {
  test('spaces are tidied, and the length is limited', () => {
    expect(readName('  Depot \n stew ')).toEqual({ value: 'Depot stew' });
    expect(readName('x'.repeat(120)).value).toHaveLength(120);
    expect(readName('x'.repeat(121)).error).toMatch(/120 characters/);
    expect(readName(' ').error).toBe('Enter a name.');
    expect(readName('a\0b').error).toMatch(/cannot be stored/);
  });
});

describe('a custom food', () => {
  const blank = {
    name: 'Stew',
    kcal: '',
    portionName: '',
    portionGrams: '',
    proteinG: '',
    fatG: '',
    carbsG: '',
  };

  test('figures per portion become figures per 100 g', () => {
    const food = readOwnFood({
      ...blank,
      basis: 'portion',
      kcal: '650',
      portionGrams: '350',
      proteinG: '24,5',
    });
    expect([food.kcalPer100g, food.proteinG, food.fatG]).toEqual([
      { value: 185.71 },
      { value: 7 },
      { value: null },
    ]);
  });

  const meal = {
    name: 'Lasagne',
    kcalPer100g: 140,
    proteinG: 8,
    fatG: 6,
    carbsG: 13,
    portions: [{ name: 'tray', grams: 400 }],
  };

  test('a food reopens as it was typed', () => {
    expect(ownFoodText({ ...meal, typedPerPortion: true })).toMatchObject({
      basis: 'portion',
      kcal: '560',
      proteinG: '32',
      fatG: '24',
      carbsG: '52',
    });
    expect(ownFoodText(meal)).toMatchObject({ basis: '100g', kcal: '140', proteinG: '8' });
  });

  test("correcting a bar's weight keeps its kcal", () => {
    const typed = ownFoodText({ name: 'Bar', kcalPer100g: 452.38, portions: [{ name: 'bar', grams: 42 }] });
    expect(typed.kcal).toBe('190');
    expect(readOwnFood({ ...typed, portionGrams: '45' }).kcalPer100g).toEqual({ value: 422.22 });
  });

  test('another basis converts the saved figures, and leaves one that was just typed', () => {
    const typed = withBasis({ ...ownFoodText(meal), kcal: '580' }, 'portion', meal);
    expect(typed).toMatchObject({ kcal: '580', proteinG: '32', fatG: '24', carbsG: '52' });
  });

  test('the nutrients cannot weigh more than the food', () => {
    const typed = { ...blank, basis: '100g', kcal: '500', proteinG: '90', fatG: '90', carbsG: '90' };
    expect(readOwnFood(typed).nutrientTotal.error).toMatch(/more than 100 g/);
    expect(readOwnFood({ ...typed, basis: 'portion', portionGrams: '400' }).nutrientTotal).toEqual({
      value: 67.5,
    });
  });

  test('a portion needs a weight that makes sense', () => {
    expect(readOwnFood({ ...blank, basis: 'portion', kcal: '650' }).portionGrams.error).toBeDefined();
    expect(
      readOwnFood({ ...blank, basis: 'portion', kcal: '650', portionGrams: '35' }).kcalPer100g.error,
    ).toMatch(/1857 kcal per 100 g/);
  });

  test('1,200 kcal per 100 g is refused, not read as 1.2', () => {
    expect(readOwnFood({ ...blank, basis: '100g', kcal: '1,200' }).kcalPer100g.error).toMatch(/0 and 900/);
    expect(readOwnFood({ ...blank, basis: '100g', kcal: '0' }).kcalPer100g).toEqual({ value: 0 });
  });
});

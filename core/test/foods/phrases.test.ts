import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { EVERYDAY_FOODS } from '../../src/foods/everyday';
import { createFoodSearch } from '../../src/foods/search';

// Model-written diary phrases, each with a model-labelled pattern for the name of a right food.
const PHRASES = readFileSync(new URL('./phrases.tsv', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => line.split('\t'));

test('a right food is in the top three for every phrase but those for supplements', () => {
  const search = createFoodSearch(EVERYDAY_FOODS);
  const missed = PHRASES.filter(([phrase, pattern]) => {
    const topThree = search(phrase).slice(0, 3);
    return !topThree.some(({ name }) => new RegExp(pattern, 'i').test(name));
  });
  expect(missed.map(([phrase]) => phrase)).toEqual(['vitamins', 'multivitamin']);
});

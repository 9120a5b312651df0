import { readFileSync } from 'node:fs';
import { EVERYDAY_FOODS } from '../src/foods/everyday';
import { REFERENCE_FOODS } from '../src/foods/reference';
import { createFoodSearch } from '../src/foods/search';
import { LIMITS } from '../src/limits';

const JUNK = 'chikcenz sandwhichs tomatoies potatoies xqzjkwvbnm '.repeat(3).slice(0, LIMITS.foodQuery.max);

const keystrokes = readFileSync(new URL('../test/foods/phrases.tsv', import.meta.url), 'utf8')
  .split('\n')
  .map((line) => line.replace(/\t.*/, ''))
  .flatMap((phrase) => [...phrase].map((_, i) => phrase.slice(0, i + 1)).slice(LIMITS.foodQuery.min - 1));

function millisecondsOf(work: () => unknown): number {
  const start = performance.now();
  work();
  return performance.now() - start;
}

for (const table of [EVERYDAY_FOODS, [...EVERYDAY_FOODS, ...REFERENCE_FOODS]]) {
  const search = createFoodSearch(table);
  const index = millisecondsOf(search.warm);
  const times = keystrokes.map((query) => millisecondsOf(() => search(query))).sort((a, b) => a - b);
  const percentile = (share: number): string | undefined =>
    times[Math.floor(times.length * share)]?.toFixed(2);
  console.log(
    `${table.length} foods: index ${index.toFixed(0)} ms; ${times.length} keystrokes, median ${percentile(0.5)} ms, ` +
      `99th percentile ${percentile(0.99)} ms; junk ${millisecondsOf(() => search(JUNK)).toFixed(1)} ms`,
  );
}

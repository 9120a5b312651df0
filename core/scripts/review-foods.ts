import { foodKcal } from '../src/rules/kcal';
import { everydayFoodsFrom } from './foods/everydayFoods';
import { readSourceTable } from './foods/sourceTable';
import { readSr28 } from './foods/sr28';

// Prints each food beside the SR28 description behind it, since a wrong number fails in no other way.
const sr28 = readSr28();
for (const food of everydayFoodsFrom(readSourceTable(), sr28)) {
  const origin = sr28.get(food.providerId ?? '')?.description ?? 'recipe';
  const usual = food.portions
    .slice(0, 1)
    .map(({ name, grams }) => `${name} ${foodKcal(food.kcalPer100g, grams)}`);
  console.log([food.name, `${food.estimate ? '~' : ''}${origin}`, food.kcalPer100g, ...usual].join(' | '));
}

import { roundHalfUp } from '../numbers';
import type { FoodLog } from '../records';
import { totalKcal } from './dayTotals';

const LISTED_FOODS = 5;

export interface EnergySource {
  name: string;
  kcal: number;
  times: number;
  percent: number;
}

/** The foods that brought the most kcal. They go by name, since an entry typed as kcal has nothing else. */
export function energySources(logs: readonly FoodLog[]): EnergySource[] {
  const byName = new Map<string, Omit<EnergySource, 'percent'>>();
  for (const { foodName, kcal } of logs) {
    const key = foodName.toLowerCase();
    const food = byName.get(key) ?? { name: foodName, kcal: 0, times: 0 };
    byName.set(key, { ...food, kcal: food.kcal + kcal, times: food.times + 1 });
  }
  const total = totalKcal(logs);
  return [...byName.values()]
    .filter(({ kcal }) => kcal > 0)
    .sort((a, b) => b.kcal - a.kcal)
    .slice(0, LISTED_FOODS)
    .map((food) => ({ ...food, percent: roundHalfUp((food.kcal * 100) / total) }));
}

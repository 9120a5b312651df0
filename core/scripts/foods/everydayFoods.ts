import type { SearchableFood } from '../../src/foods/rows';
import { sumOf } from '../../src/numbers';
import type { Origin, SourceFood } from './sourceTable';
import { shownFigures, type Figures, type Sr28 } from './sr28';

/** Gives each line of the source table its figures: SR28's own, or those of its ingredients added up. */
export function everydayFoodsFrom(table: readonly SourceFood[], sr28: Sr28): SearchableFood[] {
  const origins = new Map<string, Origin>();
  for (const { key, origin } of table) {
    if (origins.has(key)) throw new Error(`The key "${key}" is used twice.`);
    origins.set(key, origin);
  }

  function figuresOf(food: string): Figures {
    const origin = origins.get(food);
    if (!origin) {
      const figures = sr28.get(food)?.figures;
      if (!figures) throw new Error(`"${food}" is neither a key nor an SR28 number.`);
      return figures;
    }
    if (origin.kind === 'sr28') return figuresOf(origin.number);
    const per100g = (figure: keyof Figures): number =>
      sumOf(origin.ingredients, (part) => figuresOf(part.food)[figure] * part.grams) / origin.cookedGrams;
    return {
      kcalPer100g: per100g('kcalPer100g'),
      proteinG: per100g('proteinG'),
      fatG: per100g('fatG'),
      carbsG: per100g('carbsG'),
    };
  }

  return table.map(({ key, name, isCommon, group, synonyms, origin, portions }) => ({
    id: `f_${key}`,
    source: 'provider',
    providerId: origin.kind === 'sr28' ? origin.number : null,
    name,
    ...shownFigures(figuresOf(key)),
    portions,
    estimate: origin.kind === 'recipe' || origin.isStandIn,
    synonyms,
    group,
    standing: isCommon ? 'common' : 'everyday',
  }));
}

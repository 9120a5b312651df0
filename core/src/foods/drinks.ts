import { DRINK_IDS } from './generated/drinkIds';

const DRINKS = new Set(DRINK_IDS.split(' '));

/** The unit in which a food's amount is shown. A millilitre is stored as a gram. */
export function unitOf(foodId: string | null): 'g' | 'ml' {
  return foodId !== null && DRINKS.has(foodId) ? 'ml' : 'g';
}

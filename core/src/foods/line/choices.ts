import { isWithin, LIMITS, limitMessage } from '../../limits';
import { roundHalfUp } from '../../numbers';
import type { Food } from '../../records';
import { helpingOf, kcalOnlyHelping } from '../../rules/foodLogs';
import { unitOf } from '../drinks';
import { amountOf, type Amount } from './amounts';
import type { FoodChoice } from './types';

/** An amount past the limits gives way to the usual one, and the choice says so. */
export function foodChoice(food: Food, amount: Amount, isGuess: boolean): FoodChoice {
  const fits = isWithin(amount.grams, LIMITS.grams);
  const { portion, count, grams } = fits ? amount : amountOf({ isPlural: false, terms: [] }, food);
  // Half of a pint is the portion "half pint".
  const part = count < 1 ? food.portions.find((other) => other.grams === grams) : undefined;
  return {
    food,
    helping: helpingOf(food, roundHalfUp(grams, grams < 100 ? 1 : 0)),
    portion: part ?? portion,
    count: part ? 1 : count,
    isGuess: isGuess || amount.isGuess,
    amountProblem: fits ? null : limitMessage({ ...LIMITS.grams, unit: unitOf(food.id) }),
  };
}

export function kcalChoice(name: string, kcal: number): FoodChoice {
  const { min, max } = LIMITS.typedKcal;
  return {
    food: null,
    helping: kcalOnlyHelping(name.slice(0, LIMITS.name.max), Math.min(max, roundHalfUp(kcal) || min)),
    portion: null,
    count: 1,
    isGuess: false,
    amountProblem: isWithin(kcal, LIMITS.typedKcal) ? null : limitMessage(LIMITS.typedKcal),
  };
}

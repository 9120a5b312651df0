import type { FoodWord, NamedMeal, Pin } from '../meals/records';
import type { OwnFood } from '../records';
import type { Helping } from '../rules/foodLogs';
import type { Row } from './columns';

export function per100g(food: Helping | OwnFood): Pick<Row, Extract<keyof Row, `${string}_per_100g`>> {
  return {
    kcal_per_100g: food.kcalPer100g,
    protein_per_100g: food.proteinG,
    fat_per_100g: food.fatG,
    carbs_per_100g: food.carbsG,
  };
}

export function ownFoodRow(food: OwnFood): Row {
  const portions = food.portions.map(({ name, grams }) => `${name}: ${grams} g`).join(', ');
  return { record: 'custom food', name: food.name, value: portions, ...per100g(food) };
}

/** Nothing was eaten, so it has no kcal that a sum of the column would count. */
function keptHelping(helping: Helping): Row {
  const { foodName, grams, kcal } = helping;
  return { name: grams === null ? `${foodName} (${kcal} kcal)` : foodName, grams, ...per100g(helping) };
}

export function mealRows({ name, parts, servings, cookedGrams }: NamedMeal): Row[] {
  return [
    { record: 'saved meal', name, value: servings && `${servings} servings`, grams: cookedGrams },
    ...parts.map((part) => ({ record: 'saved meal part', ...keptHelping(part), value: name })),
  ];
}

export function pinRow({ helping, mealId }: Pin, meals: readonly NamedMeal[]): Row {
  return {
    record: 'pin',
    ...(helping ? keptHelping(helping) : { name: meals.find(({ id }) => id === mealId)?.name }),
  };
}

export function foodWordRow({ words, helping }: FoodWord): Row {
  return { record: 'food word', ...keptHelping(helping), value: words };
}

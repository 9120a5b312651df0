// The tables and the search index load together, after the screen that needs them. Use `useSearchTables`.
export { everydayFood } from '@driver-health/core/foods/everyday';
export { choiceFor, correctionOf, findChoices, readLine, warmFoods } from '@driver-health/core/foods/finder';
export { COMMON_FOODS } from '@driver-health/core/meals/commonFoods';
export { findMeals, mealCalled } from '@driver-health/core/meals/mealSearch';
export { readIngredients } from '@driver-health/core/meals/ingredients';

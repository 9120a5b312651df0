import { EVERYDAY_FOODS } from '@driver-health/core/foods/everyday';
import { createFoodSearch } from '@driver-health/core/foods/search';

// The tables and the search index load together, after the screen that needs them. Use `useSearchTables`.
export * from '@driver-health/core/activities/catalog';
export { everydayFood } from '@driver-health/core/foods/everyday';
export { suggestedAmount } from '@driver-health/core/foods/search';
export const findFoods = createFoodSearch(EVERYDAY_FOODS);

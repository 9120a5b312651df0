export const APPLE = { foodId: 'f_apple', foodName: 'Apple, raw', kcalPer100g: 52, grams: 180 };

/** Logs through the API, at a winter time in Berlin such as `2025-03-11T08:00`. */
export const logFood = (driver, time, fields) =>
  driver.api.add('/food-logs', { ...APPLE, meal: 'snack', eatenAt: `${time}:00+01:00`, ...fields });

export const kcalOnly = (foodName, kcal) => ({
  foodId: null,
  kcalPer100g: null,
  grams: null,
  foodName,
  kcal,
});

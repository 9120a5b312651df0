import { z } from 'zod';
import { MEAL_SLOTS } from '../choices';
import { LIMITS, limitMessage, MAX_PORTIONS } from '../limits';
import { foodKcal } from '../rules/kcal';
import {
  identity,
  instant,
  name,
  numberWithin,
  oneOf,
  orNull,
  recordId,
  textWithin,
  wholeWithin,
} from './fields';

const nutrient = orNull(numberWithin(LIMITS.nutrientPer100g));
const nutrients = { proteinG: nutrient, fatG: nutrient, carbsG: nutrient };
const typedKcal = wholeWithin(LIMITS.typedKcal);
const portions = z
  .array(z.object({ name, grams: numberWithin(LIMITS.grams) }), 'Portions must be a list.')
  .max(MAX_PORTIONS, `A food can have at most ${MAX_PORTIONS} portions.`);

const helpingFields = z.object({
  foodId: orNull(textWithin({ ...LIMITS.name, label: 'The food id' })),
  foodName: name,
  kcalPer100g: orNull(numberWithin(LIMITS.kcalPer100g)),
  grams: orNull(numberWithin(LIMITS.grams)),
  kcal: z.unknown().optional().meta({ description: 'Read only in a kcal-only entry; otherwise derived.' }),
  ...nutrients,
  portions: portions.nullish(),
});

function withKcal<T extends z.infer<typeof helpingFields>>(
  log: T,
  context: z.RefinementCtx,
): T & { kcal: number } {
  const refuse = (field: string, message: string): never => {
    context.addIssue({ code: 'custom', path: [field], message });
    return z.NEVER;
  };
  if (log.kcalPer100g !== null && log.grams !== null)
    return { ...log, kcal: foodKcal(log.kcalPer100g, log.grams) };
  if (log.kcalPer100g !== null) return refuse('grams', limitMessage(LIMITS.grams));
  if (log.grams !== null) return refuse('kcalPer100g', limitMessage(LIMITS.kcalPer100g));
  const kcal = typedKcal.safeParse(log.kcal);
  return kcal.success ? { ...log, kcal: kcal.data } : refuse('kcal', kcal.error.issues[0]!.message);
}

const helping = helpingFields.transform(withKcal);

export const foodLog = helpingFields
  .extend({ ...identity, meal: oneOf('The meal', MEAL_SLOTS), eatenAt: instant })
  .transform(withKcal);

export const ownFood = z
  .object({
    ...identity,
    name,
    kcalPer100g: numberWithin(LIMITS.kcalPer100g),
    ...nutrients,
    portions: portions.default([]),
    typedPerPortion: z.boolean().optional(),
  })
  .transform((food) => ({ ...food, source: 'custom' as const, providerId: null }));

export const namedMeal = z.object({
  ...identity,
  name,
  parts: z
    .array(helping, 'The foods must be a list.')
    .min(LIMITS.mealParts.min, limitMessage(LIMITS.mealParts))
    .max(LIMITS.mealParts.max, limitMessage(LIMITS.mealParts)),
  servings: orNull(numberWithin(LIMITS.servings)),
  cookedGrams: orNull(numberWithin(LIMITS.cookedGrams)),
});

export const pin = z
  .object({ ...identity, helping: orNull(helping), mealId: orNull(recordId) })
  .refine((pinned) => (pinned.helping === null) !== (pinned.mealId === null), {
    path: ['mealId'],
    error: 'A pin names either a food or a meal.',
  });

export const foodWord = z.object({
  ...identity,
  words: textWithin({ ...LIMITS.name, label: 'The words' }),
  helping,
});

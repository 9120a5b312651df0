import { z } from 'zod';
import { BLOCK_KINDS, MEAL_SLOTS } from '../choices';
import type { Collection, Consents, RecordOf } from '../collections';
import { isWithin, LIMITS, limitMessage, MAX_PORTIONS } from '../limits';
import { spanProblem } from '../shifts/blocks';
import { foodKcal } from '../rules/kcal';
import type { Instant } from '../time/instants';
import { instant, numberWithin, oneOf, orNull, plainDate, recordId, textWithin, wholeWithin } from './fields';

/** The body of a POST or PUT once checked, with its derived fields filled in. */
export type WriteOf<C extends Collection> = Omit<RecordOf[C], 'id' | 'editedAt'> &
  Consents & { id?: string; editedAt?: Instant };

// A PUT may leave the id to its path; a POST needs one, which the route checks.
const identity = { id: recordId.optional(), editedAt: instant.optional() };
const name = textWithin(LIMITS.name);
const nutrient = orNull(numberWithin(LIMITS.nutrientPer100g));
const nutrients = { proteinG: nutrient, fatG: nutrient, carbsG: nutrient };
const consent = z.boolean('A confirmation must be true or false.').optional();
const typedKcal = wholeWithin(LIMITS.typedKcal);

const weighing = z.object({ ...identity, date: plainDate, kg: numberWithin(LIMITS.kg), replace: consent });

const foodLog = z
  .object({
    ...identity,
    foodId: orNull(textWithin({ ...LIMITS.name, label: 'The food id' })),
    foodName: name,
    kcalPer100g: orNull(numberWithin(LIMITS.kcalPer100g)),
    grams: orNull(numberWithin(LIMITS.grams)),
    kcal: z.unknown().optional().meta({ description: 'Read only in a kcal-only entry; otherwise derived.' }),
    ...nutrients,
    meal: oneOf('The meal', MEAL_SLOTS),
    eatenAt: instant,
  })
  .transform((log, context) => {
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
  });

const activity = z
  .object({
    ...identity,
    type: name,
    met: orNull(numberWithin(LIMITS.met)),
    minutes: wholeWithin(LIMITS.minutes),
    kcal: wholeWithin(LIMITS.computedKcal),
    doneAt: instant,
  })
  .refine(({ met, kcal }) => met !== null || isWithin(kcal, LIMITS.typedKcal), {
    path: ['kcal'],
    error: limitMessage(LIMITS.typedKcal),
  });

const timeBlock = z
  .object({
    ...identity,
    kind: oneOf('The kind', BLOCK_KINDS),
    start: instant,
    end: instant,
    confirmOverlap: consent,
  })
  .superRefine((block, context) => {
    const message = spanProblem(block);
    if (message) context.addIssue({ code: 'custom', path: ['end'], message });
  });

const ownFood = z
  .object({
    ...identity,
    name,
    kcalPer100g: numberWithin(LIMITS.kcalPer100g),
    ...nutrients,
    portions: z
      .array(z.object({ name, grams: numberWithin(LIMITS.grams) }), 'Portions must be a list.')
      .max(MAX_PORTIONS, `A food can have at most ${MAX_PORTIONS} portions.`)
      .default([]),
  })
  .transform((food) => ({ ...food, source: 'custom' as const, providerId: null }));

/** Checks a write. A stored record passes its own schema unchanged, so the phone checks answers with it too. */
export const WRITE_SCHEMAS: { [C in Collection]: z.ZodType<WriteOf<C>> } = {
  weights: weighing,
  'food-logs': foodLog,
  activities: activity,
  'time-blocks': timeBlock,
  foods: ownFood,
};

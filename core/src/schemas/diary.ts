import { z } from 'zod';
import { BLOCK_KINDS } from '../choices';
import type { Collection, Consents, RecordOf } from '../collections';
import { isWithin, LIMITS, limitMessage } from '../limits';
import { spanProblem } from '../shifts/blocks';
import type { Instant } from '../time/instants';
import {
  identity,
  instant,
  name,
  numberWithin,
  oneOf,
  orNull,
  plainDate,
  recordId,
  wholeWithin,
} from './fields';
import { foodLog, foodWord, namedMeal, ownFood, pin } from './food';
import { rota } from './rota';

/** The body of a POST or PUT once checked, with its derived fields filled in. */
export type WriteOf<C extends Collection> = Omit<RecordOf[C], 'id' | 'editedAt'> &
  Consents & { id?: string; editedAt?: Instant };

const consent = z.boolean('A confirmation must be true or false.').optional();

const weighing = z.object({ ...identity, date: plainDate, kg: numberWithin(LIMITS.kg), replace: consent });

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
    name: name.nullish(),
    rotaId: recordId.nullish(),
    confirmOverlap: consent,
  })
  .superRefine((block, context) => {
    const message = spanProblem(block);
    if (message) context.addIssue({ code: 'custom', path: ['end'], message });
  });

const dayMark = z.object({
  ...identity,
  date: plainDate,
  counts: z.boolean('counts must be true or false.'),
});

/** Checks a write. A stored record passes its own schema unchanged, so a merged one is checked with it too. */
export const WRITE_SCHEMAS: { [C in Collection]: z.ZodType<WriteOf<C>> } = {
  weights: weighing,
  'food-logs': foodLog,
  activities: activity,
  'time-blocks': timeBlock,
  foods: ownFood,
  meals: namedMeal,
  pins: pin,
  'food-words': foodWord,
  rotas: rota,
  'day-marks': dayMark,
};

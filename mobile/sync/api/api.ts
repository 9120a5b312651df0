import type { Collection, RecordOf } from '@driver-health/core/collections';
import type { ContentMark, Food, Profile } from '@driver-health/core/records';
import { markSchema } from '@driver-health/core/schemas/content';
import { storedSchema } from '@driver-health/core/schemas/stored';
import { profileSchema } from '@driver-health/core/schemas/profile';
import type { DateRange } from '@driver-health/core/time/dates';
import { z } from 'zod';
import { accountCalls, type AccountCalls } from './accountCalls';
import { createCaller } from './caller';
import { contentCalls, type ContentCalls } from './contentCalls';
import type { Transport } from './exchange';
import { syncCalls, type SyncCalls } from './syncCalls';

/** Each call resolves with a checked answer, or rejects with an `ApiFailure`. */
export interface Api extends AccountCalls, ContentCalls, SyncCalls {
  profile(): Promise<Profile>;
  list<C extends Collection>(collection: C, range?: DateRange): Promise<RecordOf[C][]>;
  searchFoods(query: string): Promise<Food[]>;
  marks(): Promise<ContentMark[]>;
}

/** Years of diary in one answer need longer than a save does. */
const LIST_TIMEOUT_MS = 60_000;
/** The foods on the phone are already on screen, so a slow search is not waited for. */
const SEARCH_TIMEOUT_MS = 4000;

const nutrient = z.number().nullable();
const foodSchema: z.ZodType<Food> = z.object({
  id: z.string(),
  source: z.enum(['provider', 'custom']),
  providerId: z.string().nullable(),
  name: z.string(),
  kcalPer100g: z.number(),
  proteinG: nutrient,
  fatG: nutrient,
  carbsG: nutrient,
  portions: z.array(z.object({ name: z.string(), grams: z.number() })),
  estimate: z.boolean().optional(),
});

export function createApi(transport: Transport, token?: string): Api {
  const caller = createCaller(transport, token);
  const { call, list } = caller;

  return {
    ...accountCalls(caller),
    ...contentCalls(caller),
    ...syncCalls(caller),

    profile: () => call({ method: 'GET', path: '/profile' }, profileSchema),
    list: <C extends Collection>(collection: C, range?: DateRange) =>
      list(`/${collection}`, storedSchema(collection) as z.ZodType as z.ZodType<RecordOf[C]>, {
        query: { ...range },
        timeoutMs: LIST_TIMEOUT_MS,
      }),
    searchFoods: (q) => list('/foods', foodSchema, { query: { q }, timeoutMs: SEARCH_TIMEOUT_MS }),

    marks: () => list('/content-progress', markSchema),
  };
}

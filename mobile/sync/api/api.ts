import type { Collection, Consents, RecordOf } from '@driver-health/core/collections';
import { listTag } from '@driver-health/core/listTag';
import type { ContentMark, Food, Profile } from '@driver-health/core/records';
import { markSchema, type MarkChange } from '@driver-health/core/schemas/content';
import { WRITE_SCHEMAS } from '@driver-health/core/schemas/diary';
import { profileSchema, type ProfileChange } from '@driver-health/core/schemas/profile';
import type { DateRange } from '@driver-health/core/time/dates';
import { z } from 'zod';
import { accountCalls, type AccountCalls } from './accountCalls';
import { createCaller } from './caller';
import { contentCalls, type ContentCalls } from './contentCalls';
import type { Transport } from './exchange';
import { isRefusal } from './failure';

/** Each call resolves with a checked answer, or rejects with an `ApiFailure`. */
export interface Api extends AccountCalls, ContentCalls {
  profile(): Promise<Profile>;
  changeProfile(change: ProfileChange): Promise<Profile>;
  /** `held` is the list as this device has it, and is given back if the server's is the same. */
  list<C extends Collection>(collection: C, range?: DateRange, held?: RecordOf[C][]): Promise<RecordOf[C][]>;
  create<C extends Collection>(collection: C, record: RecordOf[C] & Consents): Promise<RecordOf[C]>;
  update<C extends Collection>(collection: C, record: RecordOf[C] & Consents): Promise<RecordOf[C]>;
  remove(collection: Collection, id: string): Promise<void>;
  searchFoods(query: string): Promise<Food[]>;
  marks(): Promise<ContentMark[]>;
  mark(change: MarkChange): Promise<ContentMark>;
}

/** Years of diary in one answer need longer than a save does. */
const WHOLE_LIST_TIMEOUT_MS = 60_000;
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

function storedSchema<C extends Collection>(collection: C): z.ZodType<RecordOf[C]> {
  const stored = WRITE_SCHEMAS[collection].refine(({ id, editedAt }) => Boolean(id && editedAt));
  return stored as z.ZodType as z.ZodType<RecordOf[C]>;
}

/** The record that a 409 names is kept on the device like any other, so it is read like any other. */
function readingConflict(collection: Collection): (error: unknown) => never {
  return (error) => {
    if (isRefusal(error, 409))
      error.detail.conflict = storedSchema(collection).safeParse(error.detail.conflict).data;
    throw error;
  };
}

export function createApi(transport: Transport, token?: string): Api {
  const caller = createCaller(transport, token);
  const { call, post, put, list } = caller;

  return {
    ...accountCalls(caller),
    ...contentCalls(caller),

    profile: () => call({ method: 'GET', path: '/profile' }, profileSchema),
    changeProfile: (change) => put('/profile', change, profileSchema),

    list: async (collection, range, held = []) =>
      (await list(`/${collection}`, storedSchema(collection), {
        ...(range ? { query: { ...range } } : { timeoutMs: WHOLE_LIST_TIMEOUT_MS }),
        ifNoneMatch: held.length > 0 ? listTag(held) : undefined,
      })) ?? held,
    create: (collection, record) =>
      post(`/${collection}`, record, storedSchema(collection)).catch(readingConflict(collection)),
    update: (collection, record) =>
      put(`/${collection}/${record.id}`, record, storedSchema(collection)).catch(readingConflict(collection)),
    remove: (collection, id) => call({ method: 'DELETE', path: `/${collection}/${id}` }),
    searchFoods: (q) => list('/foods', foodSchema, { query: { q }, timeoutMs: SEARCH_TIMEOUT_MS }),

    marks: () => list('/content-progress', markSchema),
    mark: (change) => put('/content-progress', change, markSchema),
  };
}

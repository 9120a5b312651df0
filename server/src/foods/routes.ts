import { EVERYDAY_FOODS } from '@driver-health/core/foods/everyday';
import { REFERENCE_FOODS } from '@driver-health/core/foods/reference';
import { createFoodSearch } from '@driver-health/core/foods/search';
import { LIMITS } from '@driver-health/core/limits';
import type { Food } from '@driver-health/core/records';
import { textWithin } from '@driver-health/core/schemas/fields';
import { LruMap } from 'toad-cache';
import { z } from 'zod';
import { sendRecords, unchanged } from '../diary/lists';
import { latestRecords } from '../diary/queries';
import { rangeQuery, recordSchema } from '../diary/schemas';
import type { Api } from '../http/api';
import { jsonArray, sendJson } from '../http/json';

/** The search indexes them for each request, so a huge list would hold other drivers up. */
const OWN_FOODS_SEARCHED = 2000;
const QUERIES_KEPT = 5000;
const searchFoods = createFoodSearch([...EVERYDAY_FOODS, ...REFERENCE_FOODS], new LruMap(QUERIES_KEPT));

const tableJson = new Map<string, string>();

/** The table never changes, so each of its foods is written out once. */
function jsonOf(food: Food): string {
  if (food.source === 'custom') return JSON.stringify(food);
  if (!tableJson.has(food.id)) tableJson.set(food.id, JSON.stringify(food));
  return tableJson.get(food.id)!;
}

const ownFood = recordSchema('foods');
const tableFood = ownFood.omit({ uid: true, ownerUid: true, editedAt: true }).extend({
  id: z.string(),
  source: z.literal('provider'),
  providerId: z.string().nullable(),
  estimate: z.boolean().optional(),
});
const foodList: z.ZodType = z.array(z.union([ownFood, tableFood]));

export function addFoodRoutes(app: Api): void {
  app.addHook('onListen', async () => searchFoods.warm());

  app.get(
    '/foods',
    {
      config: { access: 'driver' },
      schema: {
        summary: 'List the custom foods or, with `q`, search them and the food table',
        querystring: rangeQuery.safeExtend({ q: textWithin(LIMITS.foodQuery).optional() }),
        response: { 200: foodList, 304: unchanged },
      },
    },
    async ({ session, query: { q } }, reply) => {
      const scope = { uid: session.uid, collection: 'foods' } as const;
      if (q === undefined) return sendRecords(reply, scope);
      const own = await latestRecords(app.database.db, scope, OWN_FOODS_SEARCHED);
      const found = searchFoods(q, own.length > 0 ? { own, recent: [] } : undefined);
      return sendJson(reply, jsonArray(found.map(jsonOf)));
    },
  );
}

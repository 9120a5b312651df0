import { EVERYDAY_FOODS } from '@driver-health/core/foods/everyday';
import { REFERENCE_FOODS } from '@driver-health/core/foods/reference';
import { createFoodSearch } from '@driver-health/core/foods/search';
import { LIMITS } from '@driver-health/core/limits';
import { textWithin } from '@driver-health/core/schemas/fields';
import { z } from 'zod';
import { sendList, unchanged } from '../diary/lists';
import { listRecords, readRecords } from '../diary/queries';
import { rangeQuery, recordSchema } from '../diary/schemas';
import type { Api } from '../http/api';

const searchFoods = createFoodSearch([...EVERYDAY_FOODS, ...REFERENCE_FOODS]);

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
      const shelf = { uid: session.uid, collection: 'foods' } as const;
      if (q === undefined) return sendList(reply, await listRecords(app.database.db, shelf));
      const own = await readRecords(app.database.db, shelf);
      return searchFoods(q, own.length > 0 ? { own, recent: [] } : undefined);
    },
  );
}

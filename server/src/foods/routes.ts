import { EVERYDAY_FOODS } from '@driver-health/core/foods/everyday';
import { REFERENCE_FOODS } from '@driver-health/core/foods/reference';
import { createFoodSearch } from '@driver-health/core/foods/search';
import { LIMITS } from '@driver-health/core/limits';
import { textWithin } from '@driver-health/core/schemas/fields';
import { z } from 'zod';
import { readRecords } from '../diary/queries';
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
        response: { 200: foodList },
      },
    },
    async ({ session, query: { q } }) => {
      const own = await readRecords(app.database.db, { uid: session.uid, collection: 'foods' });
      return q === undefined ? own : searchFoods(q, own.length > 0 ? { own, recent: [] } : undefined);
    },
  );
}

import type { Collection } from '@driver-health/core/collections';
import { WRITE_SCHEMAS } from '@driver-health/core/schemas/diary';
import { instant, plainDate, recordId } from '@driver-health/core/schemas/fields';
import { z } from 'zod';

export const rangeQuery = z
  .object({ from: plainDate.optional(), to: plainDate.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The range ends before it starts.',
  });

const ANSWER_FIELDS: { [C in Collection]?: z.ZodRawShape } = {
  weights: { createdAt: instant },
  'food-logs': { kcal: z.int() },
  foods: { source: z.literal('custom'), providerId: z.null(), ownerUid: recordId },
};

/** A stored record: the fields of its write, without the consents, and what the server adds. */
export function recordSchema(collection: Collection): z.ZodObject {
  const write = WRITE_SCHEMAS[collection];
  const { shape } = (write instanceof z.ZodPipe ? write.in : write) as z.ZodObject;
  const { replace: _replace, confirmOverlap: _confirmOverlap, ...fields } = shape;
  return z.object({
    ...fields,
    id: recordId,
    uid: recordId,
    editedAt: instant,
    ...ANSWER_FIELDS[collection],
  });
}

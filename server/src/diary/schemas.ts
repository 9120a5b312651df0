import type { Collection } from '@driver-health/core/collections';
import { instant, plainDate, recordId } from '@driver-health/core/schemas/fields';
import { storedSchema } from '@driver-health/core/schemas/stored';
import { z } from 'zod';
import { invalid } from '../http/apiError';

export const rangeQuery = z
  .object({ from: plainDate.optional(), to: plainDate.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The range ends before it starts.',
  });

const STAMPS: { [C in Collection]?: z.ZodRawShape } = {
  weights: { createdAt: instant },
  foods: { ownerUid: recordId },
};

/** A stored record, with what only the server keeps. */
export function recordSchema(collection: Collection): z.ZodObject {
  return storedSchema(collection).extend({ uid: recordId, ...STAMPS[collection] });
}

/** Checks a part of a body, and refuses it as a route would a whole one. */
export function checked<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { message, path } = result.error.issues[0]!;
  throw invalid(message, path.join('.') || undefined);
}

import { z } from 'zod';
import { COLLECTIONS } from '../collections';
import { EDITS_KEPT } from '../sync/edits';
import { PARTS_PER_CHECK, WRITES_PER_BATCH } from '../sync/protocol';
import { markChangeSchema } from './content';
import { apiErrorSchema } from './errors';
import { instant, oneOf, recordId } from './fields';
import { profileChangeSchema, profileSchema } from './profile';

const MOST_FIELDS = 40;

export const edits = z
  .record(
    z.string().refine((field) => /^\w{1,40}$/.test(field) && !(field in {})),
    z.array(z.uint32()).min(1).max(EDITS_KEPT),
  )
  .refine((logs) => Object.keys(logs).length <= MOST_FIELDS, 'The edits name too many fields.')
  .nullish();

const collection = oneOf('The collection', COLLECTIONS);
const version = z.object({ id: recordId, editedAt: instant, edits });

/** A record's own fields are checked by its collection's schema, once it is known not to be deleted. */
export const batchWriteSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('save'),
    collection,
    record: version.loose(),
    confirmOverlap: z.boolean().optional(),
    replaces: version.optional(),
  }),
  z.object({ kind: z.literal('remove'), collection, id: recordId, seen: z.object({ edits }).optional() }),
  z.object({ kind: z.literal('profile'), change: profileChangeSchema, edits }),
  z.object({ kind: z.literal('whole-profile'), profile: profileSchema.and(z.object({ edits })) }),
  z.object({ kind: z.literal('mark'), change: markChangeSchema }),
]);

export type CheckedWrite<Kind = string> = Extract<z.infer<typeof batchWriteSchema>, { kind: Kind }>;

const sender = {
  version: z.int('The version must be a whole number.').optional(),
  sentAt: instant.optional().meta({ description: 'The time on the device’s clock.' }),
};
const clockAheadMs = z.number().meta({ description: 'How far `sentAt` is ahead; 0 within ten minutes.' });

export const batchSchema = z.object({
  ...sender,
  // Each is checked on its own, so that one bad write spoils no other.
  writes: z
    .array(z.unknown(), 'The writes must be a list.')
    .max(WRITES_PER_BATCH, `A batch holds at most ${WRITES_PER_BATCH} writes.`),
});

export const batchAnswerSchema = z.object({
  clockAheadMs,
  results: z.array(
    z.object({
      stored: z.unknown().optional(),
      replaced: z.boolean().optional(),
      refusal: apiErrorSchema.shape.error.optional(),
    }),
  ),
});

const listName = z.enum([...COLLECTIONS, 'profile', 'marks']);
const part = z.string().regex(/^(all|(19|20|21)\d\d-(0[1-9]|1[0-2])(\.\.)?)$/);
const sums = z
  .record(part, z.number(), 'A part is all, YYYY-MM or YYYY-MM.., with a number for its sum.')
  .refine(
    (each) => Object.keys(each).length <= PARTS_PER_CHECK,
    `Name at most ${PARTS_PER_CHECK} parts of a list.`,
  );

export const checkSchema = z.object({
  ...sender,
  held: z.partialRecord(listName, sums, 'held must give sums by list and part.'),
});

export const checkAnswerSchema = z.object({
  clockAheadMs,
  changed: z.partialRecord(listName, z.array(part)),
});

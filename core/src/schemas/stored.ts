import { z } from 'zod';
import { COLLECTIONS, type Collection } from '../collections';
import { WRITE_SCHEMAS } from './diary';
import { instant, recordId } from './fields';
import { edits } from './sync';

const DERIVED_FIELDS: { [C in Collection]?: z.ZodRawShape } = {
  'food-logs': { kcal: z.int() },
  foods: { source: z.literal('custom'), providerId: z.null() },
};

function build(collection: Collection): z.ZodObject {
  const write = WRITE_SCHEMAS[collection];
  const { shape } = (write instanceof z.ZodPipe ? write.in : write) as z.ZodObject;
  const { replace: _replace, confirmOverlap: _confirmOverlap, ...fields } = shape;
  return z.object({ ...fields, id: recordId, editedAt: instant, edits, ...DERIVED_FIELDS[collection] });
}

const SCHEMAS = new Map(COLLECTIONS.map((collection) => [collection, build(collection)]));

/** A stored record: the fields of its write without the consents, and those derived from them. */
export function storedSchema(collection: Collection): z.ZodObject {
  return SCHEMAS.get(collection)!;
}

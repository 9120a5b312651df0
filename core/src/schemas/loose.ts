import { z } from 'zod';

const derived = new WeakMap<z.core.$ZodType, z.ZodType>();

function withoutLimits(schema: z.core.$ZodType): z.ZodType {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  switch (def.type) {
    case 'object':
      return z.object(
        Object.fromEntries(Object.entries(def.shape).map(([field, part]) => [field, looseField(part)])),
      );
    case 'array':
      return z.array(loosely(def.element));
    case 'record':
      return z.record(z.string(), loosely(def.valueType));
    case 'nullable':
      return loosely(def.innerType).nullable();
    case 'optional':
      return loosely(def.innerType).optional();
    case 'default':
      return loosely(def.innerType).default(def.defaultValue);
    case 'pipe':
      return loosely(def.in);
    case 'string':
    case 'enum':
      return z.string();
    case 'number':
      return z.number();
    case 'literal':
      return z.union([z.string(), z.number(), z.boolean()]);
    default:
      return schema as z.ZodType;
  }
}

/** What a field of each kind reads as when a server of another version leaves it out. */
const WHEN_MISSING: Record<string, unknown> = { nullable: null, boolean: false, array: [] };

function looseField(schema: z.core.$ZodType): z.ZodType {
  const { type } = schema._zod.def;
  return type in WHEN_MISSING ? loosely(schema).default(WHEN_MISSING[type]) : loosely(schema);
}

/** The schema for reading an answer: the same shape, with defaults and no limits. Those are the server's affair. */
export function loosely<T>(schema: z.core.$ZodType<T>): z.ZodType<T> {
  if (!derived.has(schema)) derived.set(schema, withoutLimits(schema));
  return derived.get(schema) as z.ZodType<T>;
}

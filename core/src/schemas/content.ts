import { z } from 'zod';
import { CONTENT_STATUSES, CONTENT_TYPES } from '../choices';
import type { ContentTags } from '../content/copies';
import { LIMITS } from '../limits';
import type { Content, ContentMark } from '../records';
import { instant, oneOf, orNull, recordId, textWithin, wholeWithin } from './fields';

export const contentType = oneOf('The type', CONTENT_TYPES);

/** A path on our own server. `//host` and `/\host` would leave it. */
export const OWN_PATH = /^\/(?![/\\])[\w\-./]{1,200}$/;

export const contentWriteSchema = z.object({
  id: recordId.optional(),
  type: contentType,
  title: textWithin({ ...LIMITS.name, label: 'The title' }),
  body: textWithin(LIMITS.contentBody),
  category: textWithin({ ...LIMITS.name, min: 0, label: 'The category' }).default(''),
  status: oneOf('The status', CONTENT_STATUSES),
  imageUrl: orNull(
    z.string().regex(OWN_PATH, 'An image must be a path on this server, like /images/neck.svg.'),
  ),
  durationSec: orNull(wholeWithin(LIMITS.durationSec)),
});

export type ContentWrite = z.infer<typeof contentWriteSchema>;

/** `updatedAt` is the version that was edited. Without it, the edit replaces whatever is there. */
export const contentEditSchema = contentWriteSchema.extend({ updatedAt: instant.optional() });

export const contentSchema = contentWriteSchema.extend({
  id: recordId,
  publishedAt: instant.nullable(),
  updatedAt: instant,
}) satisfies z.ZodType<Content>;

export const outlineSchema = contentSchema.omit({ body: true });

export const contentTagsSchema: z.ZodType<ContentTags> = z.object(
  Object.fromEntries(CONTENT_TYPES.map((type) => [type, z.string()])),
);

/** An absent mark stays as it is; null clears it. */
export const markChangeSchema = z.object({
  contentId: recordId,
  readAt: instant.nullable().optional(),
  completedAt: instant.nullable().optional(),
});

export type MarkChange = z.infer<typeof markChangeSchema>;

export const markSchema: z.ZodType<ContentMark> = markChangeSchema.required();

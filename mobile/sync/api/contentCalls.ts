import type { ContentType } from '@driver-health/core/choices';
import type { ContentTags } from '@driver-health/core/content/copies';
import type { Content } from '@driver-health/core/records';
import {
  contentSchema,
  contentTagsSchema,
  contentWriteSchema,
  outlineSchema,
  type ContentWrite,
} from '@driver-health/core/schemas/content';
import type { Instant } from '@driver-health/core/time/instants';
import type { Caller } from './caller';
import { checked, readAnswer } from './exchange';
import { isRefusal, needsNewerServer } from './failure';

/** `updatedAt` is the version that was edited. Without it, the item is new. */
export type ContentEdit = ContentWrite & { id: string; updatedAt?: Instant };

export interface ContentCalls {
  contentTags(): Promise<ContentTags>;
  /** The items of a list, or those changed after a time, each with an empty text. */
  contentOutline(type: ContentType, since?: Instant): Promise<Content[]>;
  /** The first few of these items, whole. It is empty only if all are gone. */
  contentTexts(ids: readonly string[]): Promise<Content[]>;
  /** Gives what the server holds afterwards: this edit, another version that was in its way, or nothing. */
  saveContent(edit: ContentEdit): Promise<Content | null>;
  deleteContent(id: string): Promise<void>;
}

/** Enough for the longest text on the slowest link. */
const timeoutMs = 60_000;

export function contentCalls({ call, list }: Caller): ContentCalls {
  return {
    contentTags: () =>
      call({ method: 'GET', path: '/content/tags' }, contentTagsSchema).catch(needsNewerServer),
    async contentOutline(type, since) {
      const items = await list('/content/outline', outlineSchema, { query: { type, since }, timeoutMs });
      return items.map((item) => ({ ...item, body: '' }));
    },
    contentTexts: (ids) => list('/content/texts', contentSchema, { query: { ids: ids.join() }, timeoutMs }),
    async saveContent({ updatedAt, ...write }) {
      const body = { ...checked(contentWriteSchema, write), updatedAt };
      if (!updatedAt) return call({ method: 'POST', path: '/content', body, timeoutMs }, contentSchema);
      try {
        return await call({ method: 'PUT', path: `/content/${write.id}`, body, timeoutMs }, contentSchema);
      } catch (error) {
        if (isRefusal(error, 409)) return readAnswer(contentSchema, error.detail.conflict);
        if (isRefusal(error, 404)) return null;
        throw error;
      }
    },
    deleteContent: (id) => call({ method: 'DELETE', path: `/content/${id}` }),
  };
}

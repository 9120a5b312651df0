import type { ContentType } from '@driver-health/core/choices';
import type { Content } from '@driver-health/core/records';
import { contentSchema, contentWriteSchema, type ContentWrite } from '@driver-health/core/schemas/content';
import type { Caller } from './caller';
import { checked } from './exchange';

export interface ContentCalls {
  content(type: ContentType): Promise<Content[]>;
  saveContent(write: ContentWrite & { id: string }, isNew: boolean): Promise<Content>;
  deleteContent(id: string): Promise<void>;
}

export function contentCalls({ call, post, put, list }: Caller): ContentCalls {
  return {
    content: (type) => list('/content', contentSchema, { query: { type } }),
    async saveContent(write, isNew) {
      const body = checked(contentWriteSchema, write);
      if (isNew) {
        const item = await post('/content', body, contentSchema);
        // After a lost reply the server already has the item, perhaps with an earlier text.
        if (Object.entries(body).every(([field, value]) => item[field as keyof Content] === value))
          return item;
      }
      return put(`/content/${write.id}`, body, contentSchema);
    },
    deleteContent: (id) => call({ method: 'DELETE', path: `/content/${id}` }),
  };
}

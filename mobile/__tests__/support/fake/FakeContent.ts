import { randomUUID } from 'node:crypto';
import type { Content } from '@driver-health/core/records';
import { contentWriteSchema } from '@driver-health/core/schemas/content';
import type { ApiRequest } from '@/sync/api/exchange';
import type { StreamListener } from '@/sync/platform';
import type { FakeAccount } from './FakeAccount';
import { NOT_FOUND, refusal, reply, valid } from './replies';

/** The fake server's content routes. */
export class FakeContent {
  readonly content = new Map<string, Content>();
  protected readonly streams = new Set<StreamListener>();

  /** Creates or edits an item as an editor would. Publishing a newsletter sends its event, once. */
  saveContent(body: object) {
    const { id = randomUUID(), ...write } = valid(contentWriteSchema, body);
    const updatedAt = new Date().toISOString();
    const firstPublished = this.content.get(id)?.publishedAt ?? null;
    const isFirst = firstPublished === null && write.status === 'published';
    const item = { ...write, id, updatedAt, publishedAt: isFirst ? updatedAt : firstPublished };
    this.content.set(id, item);
    if (isFirst && item.type === 'newsletter') {
      this.streams.forEach((stream) => stream.onNewsletter({ id, title: item.title }));
    }
    return item;
  }

  protected answerContent({ method, path, query, body }: ApiRequest, { role }: FakeAccount) {
    const [, name, id] = path.split('/');
    if (name !== 'content') return undefined;
    if (method === 'GET') {
      const items = [...this.content.values()].filter(
        ({ type, status }) => type === query?.type && (role === 'editor' || status === 'published'),
      );
      return reply(200, query?.type === 'newsletter' ? items.reverse() : items);
    }
    if (role !== 'editor') return refusal(403, 'forbidden', 'Only editors can change content.');
    if (method === 'POST') {
      const known = this.content.get(body.id);
      return known ? reply(200, known) : reply(201, this.saveContent(body));
    }
    if (method === 'PUT')
      return this.content.has(id) ? reply(200, this.saveContent({ ...body, id })) : NOT_FOUND;
    this.content.delete(id);
    return reply(204);
  }
}

import { randomUUID } from 'node:crypto';
import type { Role } from '@driver-health/core/choices';
import { contentTags } from '@driver-health/core/content/copies';
import { inListOrder, isPublished } from '@driver-health/core/content/lists';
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
  private readonly roles = new WeakMap<StreamListener, Role>();

  /** Creates or edits an item as an editor would. Publishing a newsletter sends its event, once. */
  saveContent(body: object) {
    const { id = randomUUID(), ...write } = valid(contentWriteSchema, body);
    const versions = [...this.content.values()].map((item) => Date.parse(item.updatedAt) + 1);
    const updatedAt = new Date(Math.max(Date.now(), ...versions)).toISOString();
    const firstPublished = this.content.get(id)?.publishedAt ?? null;
    const isFirst = firstPublished === null && isPublished(write);
    const item = { ...write, id, updatedAt, publishedAt: isFirst ? updatedAt : firstPublished };
    this.content.set(id, item);
    this.tellTags();
    if (isFirst && item.type === 'newsletter') {
      for (const stream of this.streams.keys()) stream.onNewsletter({ id, title: item.title });
    }
    return item;
  }

  deleteContent(id: string) {
    this.content.delete(id);
    this.tellTags();
  }

  protected greet(stream: StreamListener, { role }: FakeAccount) {
    this.roles.set(stream, role);
    stream.onOpen();
    this.tellTags([stream]);
  }

  protected answerContent({ method, path, query = {}, body }: ApiRequest, { role }: FakeAccount) {
    const [, name, id] = path.split('/');
    if (name !== 'content') return undefined;
    if (method === 'GET') return reply(200, READS[id](this.visibleTo(role), query));
    if (role !== 'editor') return refusal(403, 'forbidden', 'Only editors can change content.');
    if (method === 'DELETE') return reply(204, this.deleteContent(id));
    const known = this.content.get(id ?? body.id);
    if (method === 'POST') return known ? reply(200, known) : reply(201, this.saveContent(body));
    if (!known) return NOT_FOUND;
    if (body.updatedAt === known.updatedAt) return reply(200, this.saveContent({ ...body, id }));
    return refusal(409, 'changed_meanwhile', 'This item was changed after you opened it.', {
      conflict: known,
    });
  }

  private tellTags(streams: Iterable<StreamListener> = this.streams) {
    for (const stream of streams) stream.onContent(contentTags(this.visibleTo(this.roles.get(stream))));
  }

  private visibleTo(role: Role) {
    return inListOrder([...this.content.values()].filter((item) => role === 'editor' || isPublished(item)));
  }
}

const READS = {
  tags: contentTags,
  outline: (items: Content[], { type, since = '' }) =>
    items
      .filter((item) => item.type === type && item.updatedAt > since)
      .map((item) => ({ ...item, body: undefined })),
  texts(items: Content[], { ids }) {
    const asked = ids.split(',').flatMap((id) => items.filter((item) => item.id === id));
    let chars = 0;
    return asked.filter(({ body }) => (chars += body.length) - body.length < 50_000);
  },
};

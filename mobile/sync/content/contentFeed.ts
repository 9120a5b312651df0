import { CONTENT_TYPES, type ContentType } from '@driver-health/core/choices';
import type { Content } from '@driver-health/core/records';
import type { ContentWrite } from '@driver-health/core/schemas/content';
import { epochOf } from '@driver-health/core/time/instants';
import { Backoff } from '../backoff';
import { isRefusal } from '../api/failure';
import { SerialQueue } from '../serialQueue';
import type { Connection } from '../connection';
import type { LocalCopy } from '../localCopy';
import { afterReplacing } from '../pageUpdates';

const WAITS = { firstMs: 5000, longestMs: 300_000 };

/** Newsletters are newest first, so a full cache keeps the latest. Other types stay in the server's order. */
function inOrder(type: ContentType, items: readonly Content[]): readonly Content[] {
  const time = ({ publishedAt, updatedAt }: Content): number => epochOf(publishedAt ?? updatedAt);
  return type === 'newsletter' ? [...items].sort((a, b) => time(b) - time(a)) : items;
}

/** The company's content: cached for everyone, and written by editors straight to the server. */
export class ContentFeed {
  /** Its own queue, so that a long newsletter never holds up a diary write. */
  private readonly queue = new SerialQueue();
  private readonly backoff: Backoff;

  constructor(
    private readonly copy: LocalCopy,
    private readonly connection: Connection,
  ) {
    this.backoff = new Backoff(connection, WAITS, () => void this.refresh());
  }

  /** Never rejects: the cached lists stay. */
  async refresh(types: readonly ContentType[] = CONTENT_TYPES): Promise<void> {
    if (this.backoff.isHeld) return;
    try {
      await this.queue.run(async () => {
        const lists = await this.connection.call((api) =>
          Promise.all(types.map((type) => api.content(type))),
        );
        await this.copy.revisePages((pageSets) =>
          types.flatMap((type, index) =>
            afterReplacing(pageSets, 'content', inOrder(type, lists[index]!), type),
          ),
        );
      });
      if (types === CONTENT_TYPES) this.backoff.reset();
    } catch (error) {
      this.copy.dispatch({ type: 'fetchMissed', parts: types });
      this.backoff.failed(error);
    }
  }

  save(write: ContentWrite & { id: string }, isNew: boolean): Promise<void> {
    return this.queue.run(async () => {
      const item = await this.connection.call((api) => api.saveContent(write, isNew));
      await this.replace(item.id, item);
    });
  }

  remove(id: string): Promise<void> {
    return this.queue.run(async () => {
      await this.connection
        .call((api) => api.deleteContent(id))
        .catch((error: unknown) => {
          if (!isRefusal(error, 404)) throw error;
        });
      await this.replace(id);
    });
  }

  private replace(id: string, item?: Content): Promise<void> {
    return this.copy.revisePages((pageSets) =>
      CONTENT_TYPES.flatMap((type) => {
        const page = pageSets.content?.[type];
        if (!page && item?.type !== type) return [];
        const items = [...(page?.rows ?? [])];
        const index = items.findIndex((other) => other.id === id);
        items.splice(index < 0 ? items.length : index, 1, ...(item?.type === type ? [item] : []));
        return afterReplacing(pageSets, 'content', inOrder(type, items), type);
      }),
    );
  }
}

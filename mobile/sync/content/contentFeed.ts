import { CONTENT_TYPES, type ContentType } from '@driver-health/core/choices';
import { contentTag, hasText, wantedTexts, type ContentTags } from '@driver-health/core/content/copies';
import { inListOrder } from '@driver-health/core/content/lists';
import type { Content } from '@driver-health/core/records';
import type { ContentEdit } from '../api/contentCalls';
import { Backoff } from '../backoff';
import type { Connection } from '../connection';
import type { LocalCopy } from '../localCopy';
import { afterReplacing } from '../pageUpdates';
import { sameValue } from '../sameValue';
import { SerialQueue } from '../serialQueue';

const WAITS = { firstMs: 5000, longestMs: 300_000 };
const EDITS_REMEMBERED = 10;

type Items = readonly Content[];

/** Unless the edit was saved, someone else has changed or deleted the item since it was opened. */
export type SaveOutcome = { kind: 'saved' | 'changed'; item: Content } | { kind: 'deleted' };

/** A list after some items have arrived, perhaps as another type, and others have gone. */
function revised(type: ContentType, items: Items, arrived: Items, gone: readonly string[] = []): Items {
  const stale = new Set([...gone, ...arrived.map(({ id }) => id)]);
  return inListOrder([
    ...items.filter(({ id }) => !stale.has(id)),
    ...arrived.filter((item) => item.type === type),
  ]);
}

function isResultOf(edit: ContentEdit, item: Content): boolean {
  return sameValue(item, { ...item, ...edit, updatedAt: item.updatedAt });
}

/** The company's content: cached for everyone, and written by editors straight to the server. */
export class ContentFeed {
  /** Its own queue, so that a long newsletter never holds up a diary write. */
  private readonly queue = new SerialQueue();
  private readonly backoff: Backoff;
  /** The latest edits from here. The server may have one without the form having heard so. */
  private sent: ContentEdit[] = [];

  constructor(
    private readonly copy: LocalCopy,
    private readonly connection: Connection,
  ) {
    this.backoff = new Backoff(connection, WAITS, () => void this.refresh());
  }

  /** Fetches what differs from the server's tags, which it asks for unless they were announced. Never rejects. */
  refresh(announced?: ContentTags): Promise<void> {
    return this.queue.run(async () => {
      if (this.backoff.isHeld) return;
      const failures: unknown[] = [];
      const miss = (parts: readonly ContentType[], error: unknown): void => {
        failures.push(error);
        this.copy.dispatch({ type: 'fetchMissed', parts });
      };
      try {
        const tags = announced ?? (await this.connection.call((api) => api.contentTags()));
        // One list at a time, so that on a slow link the tips come first and the archive last.
        for (const type of CONTENT_TYPES)
          await this.update(type, tags[type]).catch((error) => miss([type], error));
      } catch (error) {
        miss(CONTENT_TYPES, error);
      }
      if (failures.length > 0) this.backoff.failed(failures.at(-1));
      else this.backoff.reset();
    });
  }

  /** Resolves once the fetches that have been asked for are over. */
  settled(): Promise<void> {
    return this.queue.run(async () => undefined);
  }

  /** Fetches a text that the device does not keep. It stays in memory until the app is closed. */
  fetchText(type: ContentType, id: string): Promise<void> {
    return this.queue.run(async () => {
      const items = await this.held(type);
      if (items) await this.store(type, await this.withTexts(type, items, [id]));
    });
  }

  save(edit: ContentEdit): Promise<SaveOutcome> {
    return this.queue.run(async () => {
      let item = await this.send(edit);
      const met = item;
      // The editor's own earlier try is no colleague's change to ask about.
      if (met && !isResultOf(edit, met) && this.sent.some((earlier) => isResultOf(earlier, met)))
        item = await this.send({ ...edit, updatedAt: met.updatedAt });
      await this.replace(edit.id, item);
      return item ? { kind: isResultOf(edit, item) ? 'saved' : 'changed', item } : { kind: 'deleted' };
    });
  }

  remove(id: string): Promise<void> {
    return this.queue.run(async () => {
      await this.connection.call((api) => api.deleteContent(id));
      await this.replace(id, null);
    });
  }

  private send(edit: ContentEdit): Promise<Content | null> {
    this.sent = [...this.sent, edit].slice(-EDITS_REMEMBERED);
    return this.connection.call((api) => api.saveContent(edit));
  }

  private async update(type: ContentType, tag: string | undefined): Promise<void> {
    const held = await this.held(type);
    let items = held ?? [];
    if (contentTag(items) !== tag) items = await this.outline(type, items, tag);
    for (let ids = wantedTexts(items); ids.length > 0; ids = wantedTexts(items)) {
      items = await this.withTexts(type, items, ids);
      await this.store(type, items);
    }
    if (items !== held) await this.store(type, items);
  }

  /** The server's list, with the held texts that are still current. */
  private async outline(type: ContentType, held: Items, tag: string | undefined): Promise<Items> {
    if (held.length > 0) {
      const latest = held
        .map(({ updatedAt }) => updatedAt)
        .sort()
        .at(-1);
      const items = revised(
        type,
        held,
        await this.connection.call((api) => api.contentOutline(type, latest)),
      );
      if (contentTag(items) === tag) return items;
    }
    // Only the whole list shows what was withdrawn, deleted, or set back by a restore.
    const byId = new Map(held.map((item) => [item.id, item]));
    return (await this.connection.call((api) => api.contentOutline(type))).map((item) => {
      const known = byId.get(item.id);
      return known?.updatedAt === item.updatedAt ? known : item;
    });
  }

  private async withTexts(type: ContentType, items: Items, ids: readonly string[]): Promise<Items> {
    const arrived = (await this.connection.call((api) => api.contentTexts(ids))).filter(hasText);
    return revised(type, items, arrived, arrived.length === 0 ? ids : []);
  }

  private async replace(id: string, item: Content | null): Promise<void> {
    for (const type of CONTENT_TYPES) {
      const items = await this.held(type);
      if (items || item?.type === type)
        await this.store(type, revised(type, items ?? [], item ? [item] : [], [id]));
    }
  }

  private async held(type: ContentType): Promise<Items | undefined> {
    await this.copy.readRest();
    return this.copy.state.get().pageSets.content?.[type]?.rows;
  }

  private store(type: ContentType, items: Items): Promise<void> {
    return this.copy.revisePages((pageSets) => afterReplacing(pageSets, 'content', items, type));
  }
}

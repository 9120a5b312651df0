import type { Collection } from '@driver-health/core/collections';
import type { WholeDiary } from '@driver-health/core/export/diaryRows';
import type { Food } from '@driver-health/core/records';
import type { MarkChange } from '@driver-health/core/schemas/content';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import type { OutboxItem, Write } from '../storage/writes';
import { ContentFeed } from './content/contentFeed';
import { Fetcher } from './fetcher';
import { Connection, reachNetwork } from './connection';
import type { LocalCopy } from './localCopy';
import { NewsletterStream } from './content/newsletterStream';
import { definedFields, recordWrite, type RecordInput } from './newWrites';
import { Sender } from './sender';
import { undoOf, type Step } from './steps';
import type { DiaryState } from './state';
import { todayIn, type Cancel, type Platform } from './platform';
import { findRecord } from './views/recordViews';
import { wholeDiary } from './wholeDiary';

export type Undo = () => Promise<void>;

/** What screens can do. A write resolves once it is on the device, and rejects if it could not be put there. */
export interface DiaryActions {
  /** Makes one change of several records, and gives the way to undo it. */
  apply(steps: readonly Step[]): Promise<Undo>;
  /** Creates or edits, by id. */
  save<C extends Collection>(collection: C, record: RecordInput<C>): Promise<void>;
  remove(collection: Collection, id: string): Promise<void>;
  changeProfile(change: ProfileChange): Promise<void>;
  mark(change: MarkChange): Promise<void>;
  /** Keeps changes from the screens until the hold is ended, so that several writes show as one update. */
  holdUpdates(): Cancel;
  /** Sends what waits and fetches what is new. It never rejects. */
  refresh(): Promise<void>;
  wholeDiary(): Promise<WholeDiary>;
  /** Searches the server's larger food table. It rejects without a connection. */
  searchFoods(query: string): Promise<Food[]>;
  /** Drops a write from "Not saved". */
  discard(item: OutboxItem): Promise<void>;
  /** Queues a write from "Not saved" again as it is. */
  sendAgain(item: OutboxItem): Promise<void>;
  setStuckAside(): Promise<void>;
}

/** One signed-in user's diary: the local copy, and the parts that keep it in step with the server. */
export class Diary {
  readonly connection: Connection;
  readonly sender: Sender;
  readonly fetcher: Fetcher;
  readonly content: ContentFeed;
  readonly stream: NewsletterStream;

  constructor(
    private readonly platform: Platform,
    readonly copy: LocalCopy,
    token: string,
    onUnauthorized: () => void,
  ) {
    this.connection = new Connection(platform, copy, token, onUnauthorized);
    this.sender = new Sender(copy, this.connection);
    this.fetcher = new Fetcher(platform, copy, this.connection);
    this.content = new ContentFeed(copy, this.connection);
    this.stream = new NewsletterStream(platform, this.connection, this.content);
  }

  readonly actions: DiaryActions = {
    apply: async (steps) => {
      const back: Step[] = [];
      for (const step of steps) {
        back.unshift(...undoOf(this.copy.state.get(), step, this.platform.newId));
        await ('save' in step
          ? this.actions.save(step.collection, step.save)
          : this.actions.remove(step.collection, step.remove));
      }
      return async () => void (await this.actions.apply(back));
    },
    save: (collection, record) =>
      this.queue((state) => recordWrite(state, this.platform, collection, record)),
    remove: (collection, id) =>
      this.queue((state) => ({ kind: 'remove', collection, id, record: findRecord(state, collection, id) })),
    changeProfile: (change) =>
      this.queue(() => ({
        kind: 'profile',
        change: { changedOn: todayIn(this.platform), ...definedFields(change) },
      })),
    mark: (change) => this.queue(() => ({ kind: 'mark', change: definedFields(change) })),
    holdUpdates: () => this.copy.state.hold(),
    refresh: async () => {
      await Promise.all([this.sender.send(), this.fetcher.refresh(), this.content.refresh()]);
    },
    wholeDiary: () => wholeDiary(this.copy, this.connection, todayIn(this.platform)),
    searchFoods: async (query) =>
      (await reachNetwork(this.platform)).api(this.connection.token).searchFoods(query),
    discard: (item) => this.copy.finish(item),
    sendAgain: ({ write }) => this.queue(() => write),
    setStuckAside: () => this.sender.setStuckAside(),
  };

  /** After the first screen, on return to the foreground, and when the connection is back. */
  wake(): void {
    if (this.connection.isClosed) return;
    void this.copy.readRest().catch(() => undefined);
    void this.actions.refresh();
    void this.stream.open();
  }

  close(): Promise<void> {
    this.connection.close();
    this.stream.close();
    return this.copy.close();
  }

  private async queue(makeWrite: (state: DiaryState) => Write): Promise<void> {
    this.sender.noteQueued(await this.copy.enqueue(makeWrite));
  }
}

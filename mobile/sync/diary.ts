import type { Collection } from '@driver-health/core/collections';
import type { DiaryRecord, Food } from '@driver-health/core/records';
import type { MarkChange } from '@driver-health/core/schemas/content';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import { definedFields } from '@driver-health/core/values';
import type { OutboxItem, Write } from '../storage/writes';
import { ContentFeed } from './content/contentFeed';
import { Fetcher } from './fetcher';
import { Connection, reachNetwork } from './connection';
import type { LocalCopy } from './localCopy';
import { NewsletterStream } from './content/newsletterStream';
import { ChangePlan } from './changePlan';
import { profileWrite, type RecordInput } from './newWrites';
import { Sender } from './sender';
import { removing, saving, type Step } from './steps';
import type { DiaryState } from './state';
import { todayIn, type Cancel, type Platform } from './platform';
import { wholeDiary, type CollectedDiary } from './wholeDiary';

/** Further steps can be taken `alongside`, in the same change. */
export type Undo = (alongside?: readonly Step[]) => Promise<void>;

/** What screens can do. A write resolves once it is on the device, and rejects if it could not be put there. */
export interface DiaryActions {
  /** Stores one change of several records, all or nothing, and gives the way to undo it. */
  apply(steps: readonly Step[]): Promise<Undo>;
  /** Creates or edits, by id. */
  save<C extends Collection>(collection: C, record: RecordInput<C>): Promise<void>;
  remove(collection: Collection, id: string): Promise<void>;
  changeProfile(change: ProfileChange): Promise<void>;
  mark(change: MarkChange): Promise<void>;
  /** Until it is cancelled, saves of these records count as edits of these versions, whatever arrives meanwhile. */
  noteInForm(records: readonly DiaryRecord[]): Cancel;
  /** Keeps changes from the screens until the hold is ended, so that several writes show as one update. */
  holdUpdates(): Cancel;
  /** Sends what waits and fetches what is new. It never rejects. */
  refresh(): Promise<void>;
  wholeDiary(): Promise<CollectedDiary>;
  /** Searches the server's larger food table. It rejects without a connection. */
  searchFoods(query: string): Promise<Food[]>;
  /** Drops writes from "Not saved". */
  discard(...items: OutboxItem[]): Promise<void>;
  /** Puts writes back under "Not saved". */
  relist(...items: OutboxItem[]): Promise<void>;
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
  private readonly inForms = new Map<string, DiaryRecord>();

  constructor(
    private readonly platform: Platform,
    readonly copy: LocalCopy,
    token: string,
    onUnauthorized: (code: string) => void,
  ) {
    this.connection = new Connection(platform, copy, token, onUnauthorized);
    this.sender = new Sender(copy, this.connection, () => void this.fetcher.refreshAll());
    this.fetcher = new Fetcher(platform, copy, this.connection);
    this.content = new ContentFeed(copy, this.connection);
    this.stream = new NewsletterStream(platform, this.connection, this.content);
  }

  readonly actions: DiaryActions = {
    apply: (steps) => this.apply(steps),
    save: async (collection, record) => void (await this.apply(saving(collection, [record]))),
    remove: async (collection, id) => void (await this.apply(removing(collection, [{ id }]))),
    changeProfile: (change) => this.queue((state) => [profileWrite(state, this.platform, change)]),
    mark: (change) => this.queue(() => [{ kind: 'mark', change: definedFields(change) }]),
    noteInForm: (records) => {
      records.forEach((record) => this.inForms.set(record.id, record));
      return () => records.forEach(({ id }) => this.inForms.delete(id));
    },
    holdUpdates: () => this.copy.state.hold(),
    refresh: async () => {
      await Promise.all([this.sender.send(), this.fetcher.refresh(), this.content.refresh()]);
    },
    wholeDiary: () => wholeDiary(this.copy, this.connection, todayIn(this.platform)),
    searchFoods: async (query) =>
      (await reachNetwork(this.platform)).api(this.connection.token).searchFoods(query),
    discard: (...items) => this.copy.settle(new Map(items.map(({ key }) => [key, undefined]))),
    relist: async (...items) => void (await this.copy.enqueue(() => items)),
    sendAgain: ({ write }) => this.queue(() => [write]),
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

  private async apply(steps: readonly Step[]): Promise<Undo> {
    let plan!: ChangePlan;
    await this.queue((state) => (plan = new ChangePlan(state, this.platform, this.inForms, steps)).writes);
    for (const { record } of plan.writes) {
      if (record && this.inForms.has(record.id)) this.inForms.set(record.id, record);
    }
    return async (alongside = []) => void (await this.apply([...plan.undoSteps, ...alongside]));
  }

  private async queue(makeWrites: (state: DiaryState) => readonly Write[]): Promise<void> {
    const last = (await this.copy.enqueue((state) => makeWrites(state).map((write) => ({ write })))).at(-1);
    if (last) this.sender.noteQueued(last);
  }
}

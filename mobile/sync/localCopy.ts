import type { ApiErrorDetail } from '@driver-health/core/schemas/errors';
import { monthOf, plusMonths, type Month } from '@driver-health/core/time/dates';
import type { Account } from '../storage/account';
import { encodeEntry, nextOutboxKey, readOutbox } from '../storage/outboxStore';
import {
  isMonthly,
  pageAddress,
  pageName,
  type PageAddress,
  type PageChange,
  type Shelves,
} from '../storage/pages';
import { PageStore } from '../storage/pageStore';
import { supersedes, type OutboxEntry, type Write } from '../storage/writes';
import { deviceFull } from './failure';
import { Lane } from './lane';
import { Observable } from './observable';
import { emptyState, nextState, type DiaryEvent, type DiaryState } from './state';
import { todayIn, type Surroundings } from './surroundings';

/** What Today shows: the months around now, and the latest weights however old they are. */
function neededAtStart(addresses: readonly PageAddress[], thisMonth: Month): PageAddress[] {
  const years = addresses.flatMap(({ shelf, part }) => (shelf === 'weights' ? [part] : [])).sort();
  return addresses.filter(({ shelf, part }) => {
    if (isMonthly(shelf)) return part >= plusMonths(thisMonth, -1) && part <= plusMonths(thisMonth, 1);
    if (shelf === 'weights') return years.slice(-2).includes(part);
    return shelf !== 'content' || part === 'tip';
  });
}

/** One user's pages and outbox, in memory and on the device. Every change to either goes through here. */
export class LocalCopy {
  /** Storage is changed by one task at a time, so the keys' order is the order of the driver's actions. */
  private readonly lane = new Lane();
  private closed = false;

  private constructor(
    private readonly around: Surroundings,
    private readonly pages: PageStore,
    readonly state: Observable<DiaryState>,
  ) {}

  static async open(around: Surroundings, account: Account): Promise<LocalCopy> {
    const thisMonth = (): Month => monthOf(todayIn(around));
    const keys = await around.store.getAllKeys();
    const pages = new PageStore(around.store, account.uid, keys, thisMonth);
    const outbox = await readOutbox(around.store, account.uid, keys);
    const unread = pages.addresses().map(pageName);
    const copy = new LocalCopy(
      around,
      pages,
      new Observable({ ...emptyState(account), outbox, unread } as DiaryState),
    );
    await copy.read(neededAtStart(pages.addresses(), thisMonth()));
    return copy;
  }

  dispatch(event: DiaryEvent): void {
    this.state.set(nextState(this.state.get(), event));
  }

  /** Reads the pages that the start left out. */
  readRest(): Promise<void> {
    return this.exclusively(() => this.read(this.state.get().unread.map(pageAddress)));
  }

  /** Changes are worked out against every page, so a record never lingers in one that was not read. */
  async revisePages(revise: (shelves: Shelves) => PageChange[]): Promise<void> {
    await this.readRest();
    await this.exclusively(async () => {
      const changes = revise(this.state.get().shelves);
      for (const change of changes) await this.pages.write(change);
      this.dispatch({ type: 'pagesChanged', changes });
    });
  }

  dropOldMonths(): Promise<void> {
    return this.exclusively(() => this.pages.dropOldMonths());
  }

  /** Resolves once the write is on the device. It is made inside the lane, from the state of that moment. */
  enqueue(makeWrite: (state: DiaryState) => Write): Promise<OutboxEntry> {
    return this.exclusively(async () => {
      const state = this.state.get();
      const key = nextOutboxKey(state.account.uid, state.outbox.at(-1), this.around.newId());
      const entry = { key, write: makeWrite(state) };
      if (!(await this.pages.setMakingRoom(key, encodeEntry(entry)).catch(() => false))) throw deviceFull();
      this.dispatch({ type: 'queued', entry });
      return entry;
    });
  }

  /** If the refusal cannot be stored, the write is simply sent and refused again after a restart. */
  refuse(waiting: OutboxEntry, refusal: ApiErrorDetail): Promise<void> {
    return this.exclusively(async () => {
      const entry = { ...waiting, refusal };
      await this.pages.setMakingRoom(entry.key, encodeEntry(entry));
      this.dispatch({ type: 'refused', entry });
    });
  }

  /** Removes a write, after the refused ones that it stood in for, so that none of them resurfaces. */
  finish({ key, write }: OutboxEntry): Promise<void> {
    return this.exclusively(async () => {
      const { outbox } = this.state.get();
      const earlier = outbox.filter((entry) => entry.key < key && supersedes(write, entry.write));
      const keys = [...earlier.map((entry) => entry.key), key];
      for (const each of keys) await this.around.store.removeItem(each);
      this.dispatch({ type: 'finished', keys });
    });
  }

  /** Once this resolves, nothing more is written, so a wipe that follows is final. */
  close(): Promise<void> {
    return this.lane.run(async () => void (this.closed = true));
  }

  private exclusively<T>(task: () => Promise<T>): Promise<T> {
    return this.lane.run(() =>
      this.closed ? Promise.reject(new Error('Sign in again to save that.')) : task(),
    );
  }

  private async read(addresses: readonly PageAddress[]): Promise<void> {
    if (addresses.length === 0) return;
    const pages = await Promise.all(addresses.map((address) => this.pages.read(address)));
    const found = addresses.flatMap((address, index) =>
      pages[index] ? [{ ...address, page: pages[index] }] : [],
    );
    const lost = addresses.filter((_, index) => !pages[index]);
    this.dispatch({ type: 'pagesRead', found, lost, monthsLost: lost.some(({ shelf }) => isMonthly(shelf)) });
  }
}

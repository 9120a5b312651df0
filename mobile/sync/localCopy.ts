import type { ApiErrorDetail } from '@driver-health/core/schemas/errors';
import { monthOf, plusMonths, type Month } from '@driver-health/core/time/dates';
import type { Account } from '../storage/account';
import { encodeItem, nextOutboxKey, readOutbox } from '../storage/outboxStore';
import {
  isMonthly,
  pageAddress,
  pageName,
  type PageAddress,
  type PageChange,
  type PageSets,
} from '../storage/pages';
import { PageStore } from '../storage/pageStore';
import { supersedes, type OutboxItem, type Write } from '../storage/writes';
import { deviceFull } from './api/failure';
import { SerialQueue } from './serialQueue';
import { Observable } from './observable';
import { emptyState, nextState, type DiaryEvent, type DiaryState } from './state';
import { todayIn, type Platform } from './platform';

/** What Today shows: the months around now, and the latest weights however old they are. */
function neededAtStart(addresses: readonly PageAddress[], thisMonth: Month): PageAddress[] {
  const years = addresses.flatMap(({ pageSet, part }) => (pageSet === 'weights' ? [part] : [])).sort();
  return addresses.filter(({ pageSet, part }) => {
    if (isMonthly(pageSet)) return part >= plusMonths(thisMonth, -1) && part <= plusMonths(thisMonth, 1);
    if (pageSet === 'weights') return years.slice(-2).includes(part);
    return pageSet !== 'content' || part === 'tip';
  });
}

/** One user's pages and outbox, in memory and on the device. Every change to either goes through here. */
export class LocalCopy {
  /** Storage is changed by one task at a time, so the keys' order is the order of the driver's actions. */
  private readonly queue = new SerialQueue();
  private closed = false;

  private constructor(
    private readonly platform: Platform,
    private readonly pages: PageStore,
    readonly state: Observable<DiaryState>,
  ) {}

  static async open(platform: Platform, account: Account): Promise<LocalCopy> {
    const thisMonth = (): Month => monthOf(todayIn(platform));
    const keys = await platform.store.getAllKeys();
    const pages = new PageStore(platform.store, account.uid, keys, thisMonth);
    const outbox = await readOutbox(platform.store, account.uid, keys);
    const unread = pages.addresses().map(pageName);
    const copy = new LocalCopy(
      platform,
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
  async revisePages(revise: (pageSets: PageSets) => PageChange[]): Promise<void> {
    await this.readRest();
    await this.exclusively(async () => {
      const changes = revise(this.state.get().pageSets);
      for (const change of changes) await this.pages.write(change);
      this.dispatch({ type: 'pagesChanged', changes });
    });
  }

  dropOldMonths(): Promise<void> {
    return this.exclusively(() => this.pages.dropOldMonths());
  }

  /** Resolves once the write is on the device. It is made inside the queue, from the state of that moment. */
  enqueue(makeWrite: (state: DiaryState) => Write): Promise<OutboxItem> {
    return this.exclusively(async () => {
      const state = this.state.get();
      const key = nextOutboxKey(state.account.uid, state.outbox.at(-1), this.platform.newId());
      const item = { key, write: makeWrite(state) };
      if (!(await this.pages.setMakingRoom(key, encodeItem(item)).catch(() => false))) throw deviceFull();
      this.dispatch({ type: 'queued', item });
      return item;
    });
  }

  /** If the refusal cannot be stored, the write is simply sent and refused again after a restart. */
  refuse(waiting: OutboxItem, refusal: ApiErrorDetail): Promise<void> {
    return this.exclusively(async () => {
      const item = { ...waiting, refusal };
      await this.pages.setMakingRoom(item.key, encodeItem(item));
      this.dispatch({ type: 'refused', item });
    });
  }

  /** Removes a write, after the refused ones that it stood in for, so that none of them resurfaces. */
  finish({ key, write }: OutboxItem): Promise<void> {
    return this.exclusively(async () => {
      const { outbox } = this.state.get();
      const earlier = outbox.filter((item) => item.key < key && supersedes(write, item.write));
      const keys = [...earlier.map((item) => item.key), key];
      for (const each of keys) await this.platform.store.removeItem(each);
      this.dispatch({ type: 'finished', keys });
    });
  }

  /** Once this resolves, nothing more is written, so a wipe that follows is final. */
  close(): Promise<void> {
    return this.queue.run(async () => void (this.closed = true));
  }

  private exclusively<T>(task: () => Promise<T>): Promise<T> {
    return this.queue.run(() =>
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
    this.dispatch({
      type: 'pagesRead',
      found,
      lost,
      monthsLost: lost.some(({ pageSet }) => isMonthly(pageSet)),
    });
  }
}

import type { ApiErrorDetail } from '@driver-health/core/schemas/errors';
import { monthOf, plusMonths, type Month } from '@driver-health/core/time/dates';
import { accountFrom, type Account } from '../storage/account';
import { ACCOUNT_KEY } from '../storage/keys';
import { OutboxStore } from '../storage/outboxStore';
import {
  isMonthly,
  pageAddress,
  pageName,
  WHOLE,
  type PageAddress,
  type PageChange,
  type PageSets,
} from '../storage/pages';
import { PageStore } from '../storage/pageStore';
import { supersededItems, type NewItem, type OutboxItem } from '../storage/writes';
import { deviceFull } from './api/failure';
import { SerialQueue } from './serialQueue';
import { Observable } from './observable';
import { sameValue } from './sameValue';
import { emptyState, nextState, type DiaryEvent, type DiaryState } from './state';
import { todayIn, type Platform } from './platform';

/** What Today shows: the months around now, and the latest weights however old they are. */
function neededAtStart(addresses: readonly PageAddress[], thisMonth: Month): PageAddress[] {
  const years = addresses
    .flatMap(({ pageSet, part }) => (pageSet === 'weights' && part !== WHOLE ? [part] : []))
    .sort();
  return addresses.filter(({ pageSet, part }) => {
    if (isMonthly(pageSet)) return part >= plusMonths(thisMonth, -1) && part <= plusMonths(thisMonth, 1);
    if (pageSet === 'weights') return [WHOLE, ...years.slice(-2)].includes(part);
    if (pageSet === 'deletions') return false;
    return pageSet !== 'content' || part === 'tip';
  });
}

/** One user's pages and outbox, in memory and on the device. Every change to either goes through here. */
export class LocalCopy {
  /** Storage is changed by one task at a time, so the keys' order is the order of the driver's actions. */
  private readonly queue = new SerialQueue();
  private closed = false;

  private readonly pages: PageStore;
  private readonly outbox: OutboxStore;
  readonly state: Observable<DiaryState>;

  private constructor(
    private readonly platform: Platform,
    account: Account,
    keys: readonly string[],
  ) {
    this.pages = new PageStore(platform.store, account.uid, keys, () => this.thisMonth());
    this.outbox = new OutboxStore(platform.store, account.uid, (key, value) =>
      this.pages.setMakingRoom(key, value),
    );
    this.state = new Observable<DiaryState>({
      ...emptyState(account),
      unread: this.pages.addresses().map(pageName),
    });
  }

  static async open(platform: Platform, account: Account): Promise<LocalCopy> {
    const keys = await platform.store.getAllKeys();
    const copy = new LocalCopy(platform, account, keys);
    const [outbox] = await Promise.all([
      copy.outbox.read(keys),
      copy.read(neededAtStart(copy.pages.addresses(), copy.thisMonth())),
    ]);
    copy.dispatch({ type: 'noted', facts: { outbox } });
    return copy;
  }

  /** The month by which pages age. A clock that is known to be fast ages none. */
  thisMonth(): Month {
    return monthOf(todayIn(this.platform, Math.max(0, this.state.get().clockAheadMs)));
  }

  dispatch(event: DiaryEvent): void {
    this.state.set(nextState(this.state.get(), event));
  }

  /** Reads the pages that the start left out: those of some months, or all. */
  readRest(months?: readonly Month[]): Promise<void> {
    return this.exclusively(() => {
      const unread = this.state.get().unread.map(pageAddress);
      return this.read(unread.filter(({ part }) => months?.includes(part) ?? true));
    });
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

  /** Resolves once all the items are on the device; else none is. They are made from the state of that moment. */
  enqueue(makeItems: (state: DiaryState) => readonly NewItem[]): Promise<OutboxItem[]> {
    return this.exclusively(async () => {
      const state = this.state.get();
      const added = await this.outbox.add(makeItems(state), state.outbox.at(-1), this.platform.newId());
      if (!added) throw deviceFull();
      if (added.length > 0) this.dispatch({ type: 'noted', facts: { outbox: [...state.outbox, ...added] } });
      return added;
    });
  }

  /**
   * Ends items, by key: with a refusal they move to "Not saved", and without one they are removed, after the refused
   * ones that they stood in for, so that none of those resurfaces.
   */
  settle(endings: ReadonlyMap<string, ApiErrorDetail | undefined>): Promise<void> {
    return this.exclusively(async () => {
      const marked = this.state.get().outbox.map((item) => {
        const refusal = endings.get(item.key);
        return refusal ? { ...item, refusal } : item;
      });
      const isDone = ({ key }: OutboxItem): boolean => endings.has(key) && !endings.get(key);
      const superseded = supersededItems(marked, isDone);
      const outbox = marked.filter((item) => !isDone(item) && !superseded.has(item));
      await this.outbox.rewrite(
        marked.filter((item) => endings.has(item.key) || superseded.has(item)),
        outbox,
      );
      this.dispatch({ type: 'noted', facts: { outbox } });
    });
  }

  /** Keeps the stored address and role right. */
  noteAccount(news: Partial<Account>): Promise<void> {
    return this.exclusively(async () => {
      const before = this.state.get().account;
      const account = accountFrom({ ...before, ...news });
      if (sameValue(account, before)) return;
      await this.pages.setMakingRoom(ACCOUNT_KEY, JSON.stringify(account));
      this.dispatch({ type: 'noted', facts: { account } });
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

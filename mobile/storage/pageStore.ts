import type { Month } from '@driver-health/core/time/dates';
import { pagePrefix } from './keys';
import type { KeyValueStore } from './keyValueStore';
import {
  BEGAN_HERE,
  isMonthly,
  pageAddress,
  pageName,
  type Page,
  type PageAddress,
  type PageChange,
} from './pages';
import { decodePage, encodePage, MAX_PAGE_CHARS } from './pageText';
import { isKept, keptPart, worthOf } from './retention';

/** One user's cache pages on the device. Any of them can be fetched again, so any may be given up. */
export class PageStore {
  private readonly prefix: string;
  private readonly names: Set<string>;

  constructor(
    private readonly store: KeyValueStore,
    uid: string,
    allKeys: readonly string[],
    private readonly thisMonth: () => Month,
  ) {
    this.prefix = pagePrefix(uid);
    const own = allKeys.filter((key) => key.startsWith(this.prefix));
    this.names = new Set(own.map((key) => key.slice(this.prefix.length)));
  }

  addresses(): PageAddress[] {
    return [...this.names].map(pageAddress);
  }

  /** Null for a page that is damaged, or was evicted since it was listed. */
  async read(address: PageAddress): Promise<Page | null> {
    const text = await this.store.getItem(this.keyOf(address)).catch(() => null);
    const page = text === null ? null : decodePage(text);
    // If it cannot be removed either, it is found damaged again next time.
    if (!page) await this.giveUp(address).catch(() => undefined);
    return page;
  }

  /** A page that cannot be stored is removed, so the device never holds one that lacks a synced write. */
  async write({ page, ...address }: PageChange): Promise<void> {
    const text = encodePage(keptPart(address, page));
    if (isKept(address, this.thisMonth()) && text.length <= MAX_PAGE_CHARS) {
      const worth = worthOf(address, this.thisMonth());
      if (await this.setMakingRoom(this.keyOf(address), text, worth)) {
        this.names.add(pageName(address));
        return;
      }
    }
    // An old profile is better than none: the app can start on it.
    const isLoss = page.rows.length > 0 || this.names.has(pageName(address));
    if (isLoss && address.pageSet !== 'profile') await this.giveUp(address);
  }

  /** Stores a value, evicting pages worth less until it fits. False if it never does. */
  async setMakingRoom(key: string, value: string, worth = Infinity): Promise<boolean> {
    for (;;) {
      try {
        await this.store.setItem(key, value);
        return true;
      } catch {
        const cheapest = this.cheapestBelow(worth);
        if (!cheapest) return false;
        await this.giveUp(cheapest);
      }
    }
  }

  async dropOldMonths(): Promise<void> {
    for (const address of this.addresses()) {
      if (!isKept(address, this.thisMonth())) await this.giveUp(address);
    }
  }

  private cheapestBelow(limit: number): PageAddress | undefined {
    return this.addresses()
      .map((address) => ({ address, worth: worthOf(address, this.thisMonth()) }))
      .filter(({ worth }) => worth < limit)
      .sort((a, b) => a.worth - b.worth)[0]?.address;
  }

  private async giveUp(address: PageAddress): Promise<void> {
    // From here on, a month without a page may be a lost one.
    if (isMonthly(address.pageSet) && this.names.has(pageName(BEGAN_HERE))) await this.giveUp(BEGAN_HERE);
    await this.store.removeItem(this.keyOf(address));
    this.names.delete(pageName(address));
  }

  private keyOf(address: PageAddress): string {
    return this.prefix + pageName(address);
  }
}

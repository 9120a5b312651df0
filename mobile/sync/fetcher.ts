import type { Collection } from '@driver-health/core/collections';
import {
  monthOf,
  monthsIn,
  plusMonths,
  rangeOfMonth,
  type DateRange,
  type Month,
} from '@driver-health/core/time/dates';
import { HELD_WHOLE, MONTHLY, type PageChange, type PageSets } from '../storage/pages';
import { keptMonths } from '../storage/retention';
import type { Api } from './api/api';
import { Backoff } from './backoff';
import { sortedMarks } from './views/contentViews';
import type { Connection } from './connection';
import type { LocalCopy } from './localCopy';
import { standingOf } from './views/profileViews';
import { monthStatus, storedRecords } from './views/recordViews';
import { afterList, afterReplacing } from './pageUpdates';
import { todayIn, type Cancel, type Platform } from './platform';

const WAITS = { firstMs: 5000, longestMs: 300_000 };

type Revise = (pageSets: PageSets) => PageChange[];

/** Keeps the pages up to date with the server. */
export class Fetcher {
  private readonly backoff: Backoff;
  private readonly onView = new Set<{ months: Month[] }>();
  /** Months fetched since the last refresh began. */
  private readonly fresh = new Set<Month>();
  private started = false;
  private queued: Promise<void> | null = null;

  constructor(
    private readonly platform: Platform,
    private readonly copy: LocalCopy,
    private readonly connection: Connection,
  ) {
    this.backoff = new Backoff(connection, WAITS, () => void this.refresh());
  }

  /** Fetches the profile, weights, custom foods, marks, and the months around now and on view. Never rejects. */
  refresh(): Promise<void> {
    this.started = true;
    if (this.backoff.isHeld) return this.queued ?? Promise.resolve();
    // A refresh that is under way may already have missed a change, so only one yet to begin is shared.
    this.queued ??= this.connection.queue
      .run(async () => {
        this.queued = null;
        await this.fetchAll();
        this.backoff.reset();
      })
      .then(() => void this.fillKeptMonths())
      .catch((error: unknown) => this.noteFailure(error));
    return this.queued;
  }

  /** Keeps a range's months loaded and fresh until it is cancelled. */
  watch(range: DateRange): Cancel {
    const view = { months: monthsIn(range) };
    this.onView.add(view);
    const isMissing = view.months.some((month) => monthStatus(this.copy.state.get(), month) !== 'ready');
    if (isMissing) void this.copy.readRest().catch(() => undefined);
    if (this.backoff.isHeld) this.copy.dispatch({ type: 'fetchMissed', parts: view.months });
    else if (this.started) void this.fetchInTurn(view.months);
    return () => void this.onView.delete(view);
  }

  private get hasDiary(): boolean {
    return standingOf(this.copy.state.get()).role === 'driver';
  }

  private monthsOnView(): Month[] {
    return [...this.onView].flatMap(({ months }) => months);
  }

  private async fetchAll(): Promise<void> {
    this.fresh.clear();
    // The profile goes first: its role says whether there is a diary.
    const profile = await this.connection.call((api) => api.profile());
    await this.copy.revisePages((pageSets) => afterReplacing(pageSets, 'profile', [profile]));
    await this.fetchAndStore((api) => [
      api
        .marks()
        .then((marks) => (pageSets: PageSets) => afterReplacing(pageSets, 'marks', sortedMarks(marks))),
      ...(this.hasDiary ? HELD_WHOLE.map((collection) => this.listed(api, collection)) : []),
    ]);
    const thisMonth = monthOf(todayIn(this.platform));
    await this.fetchMonths([
      plusMonths(thisMonth, -1),
      thisMonth,
      plusMonths(thisMonth, 1),
      ...this.monthsOnView(),
    ]);
    await this.copy.dropOldMonths();
  }

  /** Neighbouring months share a request. */
  private async fetchMonths(months: readonly Month[]): Promise<void> {
    const due = this.hasDiary ? [...new Set(months)].filter((month) => !this.fresh.has(month)).sort() : [];
    for (const first of due.filter((month) => !due.includes(plusMonths(month, -1)))) {
      let last = first;
      while (due.includes(plusMonths(last, 1))) last = plusMonths(last, 1);
      const range = { from: rangeOfMonth(first).from, to: rangeOfMonth(last).to };
      await this.fetchAndStore((api) => MONTHLY.map((collection) => this.listed(api, collection, range)));
      monthsIn(range).forEach((month) => this.fresh.add(month));
    }
  }

  private async listed(api: Api, collection: Collection, range?: DateRange): Promise<Revise> {
    const records = await api.list(
      collection,
      range,
      storedRecords(this.copy.state.get(), collection, range),
    );
    return (pageSets) => afterList(pageSets, collection, records, range);
  }

  private async fetchAndStore(requests: (api: Api) => Promise<Revise>[]): Promise<void> {
    const revisions = await this.connection.call((api) => Promise.all(requests(api)));
    await this.copy.revisePages((pageSets) => revisions.flatMap((revise) => revise(pageSets)));
  }

  private async fetchInTurn(months: readonly Month[]): Promise<boolean> {
    try {
      await this.connection.queue.run(() => this.fetchMonths(months));
      return true;
    } catch (error) {
      this.noteFailure(error);
      return false;
    }
  }

  /** Brings a new phone the history, a month at a time so that writes can pass in between. */
  private async fillKeptMonths(): Promise<void> {
    for (const month of keptMonths(monthOf(todayIn(this.platform)))) {
      if (monthStatus(this.copy.state.get(), month) !== 'ready' && !(await this.fetchInTurn([month]))) return;
    }
  }

  private noteFailure(error: unknown): void {
    this.copy.dispatch({ type: 'fetchMissed', parts: this.monthsOnView() });
    this.backoff.failed(error);
  }
}

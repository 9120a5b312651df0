import { ALL, onwardFrom, PARTS_PER_CHECK } from '@driver-health/core/sync/protocol';
import { monthOf, monthsIn, plusMonths, type DateRange, type Month } from '@driver-health/core/time/dates';
import { HOUR_MS } from '@driver-health/core/time/instants';
import { chunksOf } from '@driver-health/core/values';
import { HELD_WHOLE, MONTHLY } from '../storage/pages';
import { keptMonths } from '../storage/retention';
import { Backoff } from './backoff';
import type { Connection } from './connection';
import type { LocalCopy } from './localCopy';
import { todayIn, type Cancel, type Platform } from './platform';
import { Reconciler, type Parts } from './reconcile';
import { standingOf } from './views/profileViews';
import { monthStatus } from './views/recordViews';

const WAITS = { firstMs: 5000, longestMs: 300_000 };
/** Months that are neither around now nor on view seldom change. */
const RECHECK_AFTER_MS = 24 * HOUR_MS;
/** A new phone gets its history in pieces, so that writes can pass in between. */
const MONTHS_PER_TURN = 4;

const partsFor = (names: readonly string[], parts: readonly string[]): Parts =>
  Object.fromEntries(names.map((name) => [name, parts]));

/** Decides which lists are compared with the server's, and when. */
export class Fetcher {
  private readonly backoff: Backoff;
  private readonly reconciler: Reconciler;
  private readonly onView = new Set<{ months: Month[] }>();
  /** Months compared since the last refresh began. */
  private readonly fresh = new Set<Month>();
  /** When each month was last compared, since the app started. */
  private readonly checkedAt = new Map<Month, number>();
  private started = false;
  private queued: Promise<void> | null = null;

  constructor(
    private readonly platform: Platform,
    private readonly copy: LocalCopy,
    private readonly connection: Connection,
  ) {
    this.backoff = new Backoff(connection, WAITS, () => void this.refresh());
    this.reconciler = new Reconciler(
      copy,
      connection,
      () => todayIn(platform),
      () => this.checkedAt.clear(),
    );
  }

  /** Compares the profile, the marks, the collections held whole, and the months from the last one on. Never rejects. */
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
      .then(() => void this.fetchInTurns(this.dueMonths()))
      .catch((error: unknown) => this.noteFailure(error));
    return this.queued;
  }

  /** A refresh of every month on the device. */
  refreshAll(): Promise<void> {
    this.checkedAt.clear();
    return this.refresh();
  }

  /** Keeps a range's months loaded and fresh until it is cancelled. */
  watch(range: DateRange): Cancel {
    const view = { months: monthsIn(range) };
    this.onView.add(view);
    if (!view.months.every(this.isReady)) void this.copy.readRest(view.months).catch(() => undefined);
    if (this.backoff.isHeld) this.copy.dispatch({ type: 'fetchMissed', parts: view.months });
    else if (this.started) void this.fetchInTurns(view.months, PARTS_PER_CHECK);
    return () => void this.onView.delete(view);
  }

  private get hasDiary(): boolean {
    return standingOf(this.copy.state.get()).role === 'driver';
  }

  private get thisMonth(): Month {
    return monthOf(todayIn(this.platform));
  }

  private readonly isReady = (month: Month): boolean => monthStatus(this.copy.state.get(), month) === 'ready';

  private monthsOnView(): Month[] {
    return [...this.onView].flatMap(({ months }) => months);
  }

  /** Of the months that the device keeps, a roster's among them, those not compared lately. */
  private dueMonths(): Month[] {
    const rostered = Object.keys(this.copy.state.get().pageSets['time-blocks'] ?? {});
    const { thisMonth } = this;
    return [
      ...keptMonths(thisMonth),
      ...rostered.filter((month) => month > thisMonth && !this.isReady(month)),
    ].filter((month) => Math.abs(this.platform.now() - (this.checkedAt.get(month) ?? 0)) > RECHECK_AFTER_MS);
  }

  private async fetchAll(): Promise<void> {
    this.fresh.clear();
    await this.copy.readRest();
    const account = partsFor(['profile', 'marks'], [ALL]);
    // The profile's role says whether there is a diary.
    if (!this.hasDiary) await this.reconciler.reconcile(account);
    if (!this.hasDiary) return;

    const around = [-1, 0, 1].map((offset) => plusMonths(this.thisMonth, offset));
    const later = plusMonths(this.thisMonth, 2);
    const wanted = [
      ...new Set([...around, ...this.monthsOnView(), ...this.dueMonths().filter(this.isReady)]),
    ];
    const named = wanted.filter((month) => month < later || !this.isReady(month));
    const [first, ...rest] = chunksOf(named, PARTS_PER_CHECK - 1);
    await this.reconciler.reconcile({
      ...account,
      ...partsFor(HELD_WHOLE, [ALL]),
      ...partsFor(MONTHLY, [...first!, onwardFrom(later)]),
    });
    this.noteChecked(first!);
    for (const months of rest) await this.fetchMonths(months);
    await this.copy.dropOldMonths();
  }

  private async fetchMonths(months: readonly Month[]): Promise<void> {
    const stale = this.hasDiary ? months.filter((month) => !this.fresh.has(month)) : [];
    if (stale.length === 0) return;
    await this.reconciler.reconcile(partsFor(MONTHLY, stale));
    this.noteChecked(stale);
  }

  private async fetchInTurns(months: readonly Month[], monthsPerTurn = MONTHS_PER_TURN): Promise<void> {
    try {
      for (const turn of chunksOf(months, monthsPerTurn))
        await this.connection.queue.run(() => this.fetchMonths(turn));
    } catch (error) {
      this.noteFailure(error);
    }
  }

  private noteChecked(months: readonly Month[]): void {
    for (const month of months) {
      this.fresh.add(month);
      this.checkedAt.set(month, this.platform.now());
    }
  }

  private noteFailure(error: unknown): void {
    this.copy.dispatch({ type: 'fetchMissed', parts: [...HELD_WHOLE, ...this.monthsOnView()] });
    this.backoff.failed(error);
  }
}

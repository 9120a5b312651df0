import { WRITES_PER_BATCH } from '@driver-health/core/sync/protocol';
import type { OutboxItem } from '../storage/writes';
import { Backoff } from './backoff';
import { batchLength, deliver } from './deliver';
import { ApiFailure } from './api/failure';
import type { Connection } from './connection';
import type { LocalCopy } from './localCopy';
import { Signal } from './observable';
import { afterSending, deletionPages } from './outcomePages';
import { nextToSend, refusedItems, stuckItem } from './views/outboxViews';

const WAITS = { firstMs: 2000, longestMs: 60_000 };
/** Lets the screen show the save before the network code runs. */
const SEND_AFTER_MS = 100;
/** In a tunnel a request hangs rather than fails, so the driver is told before its timeout. */
const SLOW_AFTER_MS = 2500;
const SERVER_ERRORS_UNTIL_STUCK = 5;

export const SET_ASIDE = { code: 'server_error', message: 'The server failed each time this was sent.' };

/** Replays the outbox in order, a batch at a time. */
export class Sender {
  /** A write that the driver just made has to wait. */
  readonly delayed = new Signal();
  /** A write moved to "Not saved", for this reason. */
  readonly refused = new Signal<string>();

  private readonly backoff: Backoff;
  private readonly untold = new Set<string>();
  private serverErrors = { key: '', count: 0 };
  private batchLimit = WRITES_PER_BATCH;
  private sending: Promise<void> | null = null;

  constructor(
    private readonly copy: LocalCopy,
    private readonly connection: Connection,
    /** An answer showed that the server has lost something. */
    private readonly onLoss: () => void,
  ) {
    this.backoff = new Backoff(connection, WAITS, () => void this.send());
  }

  /** Takes the last item of a change that was just made. */
  noteQueued({ key, write }: OutboxItem): void {
    if (write.kind !== 'mark') {
      this.untold.add(key);
      this.connection.after(SLOW_AFTER_MS, () => this.untold.has(key) && this.tellDelay());
    }
    this.connection.after(SEND_AFTER_MS, () => void this.send());
  }

  /** Resolves when the outbox is empty or has to wait. It never rejects. */
  send(): Promise<void> {
    if (this.backoff.isHeld) this.tellDelay();
    else if (nextToSend(this.copy.state.get())) this.sending ??= this.sendAll();
    return this.sending ?? Promise.resolve();
  }

  /** Moves the write that the server keeps failing on to "Not saved", so that later ones go on. */
  async setStuckAside(): Promise<void> {
    await this.connection.queue.run(async () => {
      const item = stuckItem(this.copy.state.get());
      if (!item) return;
      await this.copy.settle(new Map([[item.key, item.write.kind === 'mark' ? undefined : SET_ASIDE]]));
      this.backoff.reset();
    });
    void this.send();
  }

  private async sendAll(): Promise<void> {
    try {
      do await this.connection.queue.run(() => this.sendNext());
      while (nextToSend(this.copy.state.get()));
      this.backoff.reset();
    } catch (error) {
      this.backoff.failed(error);
      this.tellDelay();
    } finally {
      this.sending = null;
    }
  }

  private nextBatch(): OutboxItem[] {
    const next = this.copy.state
      .get()
      .outbox.filter(({ refusal }) => !refusal)
      .slice(0, this.batchLimit);
    return next.slice(0, batchLength(next.map(({ write }) => write)));
  }

  private async sendNext(): Promise<void> {
    const { copy } = this;
    const items = this.nextBatch();
    if (items.length === 0) return;
    const outcomes = await deliver(
      this.connection,
      items.map(({ write }) => write),
    ).catch((error: unknown) => {
      if (error instanceof ApiFailure && (error.status >= 500 || error.kind === 'refused'))
        this.countServerError(items[0]!.key);
      throw error;
    });
    this.batchLimit = Math.min(this.batchLimit * 2, WRITES_PER_BATCH);
    items.forEach(({ key }) => this.untold.delete(key));
    const endings = new Map(items.map(({ key }, index) => [key, outcomes[index]!.refusal]));
    const release = copy.state.hold();
    try {
      // Pages first: a kill in between then replays the writes, which is harmless.
      await copy.revisePages((pageSets) => [
        ...deletionPages(pageSets, outcomes, copy.thisMonth()),
        ...afterSending(pageSets, outcomes, this.onLoss),
      ]);
      await copy.settle(endings);
    } finally {
      release();
    }
    const listed = refusedItems(copy.state.get()).find(({ key }) => endings.has(key));
    if (listed) this.refused.emit(listed.refusal.message);
  }

  /** Any write of a batch may be the cause, so they go singly until the server takes them again. */
  private countServerError(key: string): void {
    const count = this.serverErrors.key === key ? this.serverErrors.count + 1 : 1;
    this.serverErrors = { key, count };
    this.batchLimit = 1;
    if (count >= SERVER_ERRORS_UNTIL_STUCK) this.copy.dispatch({ type: 'noted', facts: { stuckKey: key } });
  }

  private tellDelay(): void {
    if (this.untold.size === 0) return;
    this.untold.clear();
    this.delayed.emit();
  }
}

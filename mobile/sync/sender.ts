import type { OutboxItem } from '../storage/writes';
import { Backoff } from './backoff';
import { deliver } from './deliver';
import { ApiFailure } from './api/failure';
import type { Connection } from './connection';
import type { LocalCopy } from './localCopy';
import { Signal } from './observable';
import { nextToSend, refusedItems, stuckItem } from './views/outboxViews';

const WAITS = { firstMs: 2000, longestMs: 60_000 };
/** Lets the screen show the save before the network code runs. */
const SEND_AFTER_MS = 100;
/** In a tunnel a request hangs rather than fails, so the driver is told before its timeout. */
const SLOW_AFTER_MS = 2500;
const SERVER_ERRORS_UNTIL_STUCK = 5;

export const SET_ASIDE = { code: 'server_error', message: 'The server failed each time this was sent.' };

/** Replays the outbox in order, one write at a time. */
export class Sender {
  /** A write that the driver just made has to wait. */
  readonly delayed = new Signal();
  /** A write moved to "Not saved", for this reason. */
  readonly refused = new Signal<string>();

  private readonly backoff: Backoff;
  private readonly untold = new Set<string>();
  private serverErrors = { key: '', count: 0 };
  private sending: Promise<void> | null = null;

  constructor(
    private readonly copy: LocalCopy,
    private readonly connection: Connection,
  ) {
    this.backoff = new Backoff(connection, WAITS, () => void this.send());
  }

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
      await (item.write.kind === 'mark' ? this.copy.finish(item) : this.copy.refuse(item, SET_ASIDE));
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

  private async sendNext(): Promise<void> {
    const item = nextToSend(this.copy.state.get());
    if (!item) return;
    const { revise, refusal } = await this.connection
      .call((api) => deliver(api, item.write))
      .catch((error: unknown) => {
        if (error instanceof ApiFailure && error.status >= 500) this.countServerError(item.key);
        throw error;
      });
    this.untold.delete(item.key);
    // Pages first: a kill in between then replays the write, which is harmless.
    await this.copy.revisePages(revise);
    if (!refusal) return this.copy.finish(item);
    await this.copy.refuse(item, refusal);
    const isListed = refusedItems(this.copy.state.get()).some(({ key }) => key === item.key);
    if (isListed) this.refused.emit(refusal.message);
  }

  private countServerError(key: string): void {
    const count = this.serverErrors.key === key ? this.serverErrors.count + 1 : 1;
    this.serverErrors = { key, count };
    if (count >= SERVER_ERRORS_UNTIL_STUCK) this.copy.dispatch({ type: 'stuck', key });
  }

  private tellDelay(): void {
    if (this.untold.size === 0) return;
    this.untold.clear();
    this.delayed.emit();
  }
}

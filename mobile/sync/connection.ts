import { localInstant, type Instant } from '@driver-health/core/time/instants';
import type { Api } from './api/api';
import { ApiFailure, unreachable } from './api/failure';
import { SerialQueue } from './serialQueue';
import type { LocalCopy } from './localCopy';
import type { Cancel, Network, Platform } from './platform';

export function reachNetwork(platform: Platform): Promise<Network> {
  return platform.loadNetwork().catch(() => {
    throw unreachable();
  });
}

/** One sign-in's line to the server. Once it is closed, it makes no call and fires no timer. */
export class Connection {
  /** Writes and fetches take turns here, so an older list never overwrites a newer write. */
  readonly queue = new SerialQueue();
  private readonly timers = new Set<Cancel>();
  private closed = false;

  constructor(
    private readonly platform: Platform,
    private readonly copy: LocalCopy,
    readonly token: string,
    private readonly onUnauthorized: (code: string) => void,
  ) {}

  get isClosed(): boolean {
    return this.closed;
  }

  async call<T>(request: (api: Api) => Promise<T>): Promise<T> {
    try {
      const network = await reachNetwork(this.platform);
      if (this.closed) throw unreachable();
      const answer = await request(network.api(this.token));
      this.copy.dispatch({ type: 'noted', facts: { reachable: true } });
      return answer;
    } catch (error) {
      if (error instanceof ApiFailure && !this.closed) {
        const mismatch = error.kind === 'mismatch' && { mismatch: error.message };
        this.copy.dispatch({
          type: 'noted',
          facts: { reachable: error.kind !== 'unreachable', ...mismatch },
        });
        if (error.kind === 'unauthorized') this.onUnauthorized(error.detail.code);
      }
      throw error;
    }
  }

  /** A call that tells the server this device's time, and learns how wrong it is. */
  async callWithClock<T extends { clockAheadMs: number }>(
    request: (api: Api, sentAt: Instant) => Promise<T>,
  ): Promise<T> {
    const answer = await this.call((api) => request(api, localInstant(this.platform.now())));
    this.copy.dispatch({ type: 'noted', facts: { clockAheadMs: answer.clockAheadMs, mismatch: null } });
    return answer;
  }

  readonly random = (): number => this.platform.random();

  readonly after = (ms: number, run: () => void): Cancel => {
    if (this.closed) return () => undefined;
    const cancel = (): void => {
      this.timers.delete(cancel);
      stop();
    };
    const stop = this.platform.after(ms, () => {
      this.timers.delete(cancel);
      run();
    });
    this.timers.add(cancel);
    return cancel;
  };

  close(): void {
    this.closed = true;
    this.timers.forEach((cancel) => cancel());
  }
}

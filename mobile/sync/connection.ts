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
    private readonly onUnauthorized: () => void,
  ) {}

  get isClosed(): boolean {
    return this.closed;
  }

  async call<T>(request: (api: Api) => Promise<T>): Promise<T> {
    try {
      const network = await reachNetwork(this.platform);
      if (this.closed) throw unreachable();
      const answer = await request(network.api(this.token));
      this.copy.dispatch({ type: 'called', reachable: true });
      return answer;
    } catch (error) {
      if (error instanceof ApiFailure && !this.closed) {
        this.copy.dispatch({ type: 'called', reachable: error.kind !== 'unreachable' });
        if (error.kind === 'unauthorized') this.onUnauthorized();
      }
      throw error;
    }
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

import { ApiFailure } from './api/failure';
import type { Cancel, Platform } from './platform';

/** Tries again after ever longer waits, jittered so that a depot's phones do not return all at once. */
export class Backoff {
  private failures = 0;
  private cancel: Cancel | null = null;
  private held = false;

  constructor(
    private readonly timing: Pick<Platform, 'after' | 'random'>,
    private readonly waits: { firstMs: number; longestMs: number },
    private readonly retry: () => void,
  ) {}

  /** True while the server's `Retry-After` runs: nothing may try sooner. */
  get isHeld(): boolean {
    return this.held;
  }

  failed(error?: unknown): void {
    const askedMs = error instanceof ApiFailure ? error.retryAfterMs : 0;
    const ownMs = Math.min(this.waits.firstMs * 2 ** this.failures++, this.waits.longestMs);
    const jitter = this.timing.random() / 2;
    this.cancel?.();
    this.held = askedMs > 0;
    this.cancel = this.timing.after(this.held ? askedMs * (1 + jitter / 2) : ownMs * (1 - jitter), () => {
      this.held = false;
      this.retry();
    });
  }

  reset(): void {
    this.cancel?.();
    this.failures = 0;
    this.held = false;
  }
}

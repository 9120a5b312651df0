import { changeTokens, readTokens } from '../storage/tokens';
import { ApiFailure } from './api/failure';
import { Backoff } from './backoff';
import { reachNetwork } from './connection';
import type { Platform } from './platform';
import type { SerialQueue } from './serialQueue';

const WAITS = { firstMs: 5000, longestMs: 300_000 };

/** Tells the server of sign-ins that ended on this device, as soon as it can be reached. */
export class Revoker {
  private readonly backoff: Backoff;

  constructor(
    private readonly platform: Platform,
    /** The queue in which the stored tokens change. */
    private readonly queue: SerialQueue,
  ) {
    this.backoff = new Backoff(platform, WAITS, () => void this.revoke());
  }

  /** Never rejects. */
  async revoke(): Promise<void> {
    try {
      for (const token of (await readTokens(this.platform.tokens)).toRevoke ?? [])
        await this.revokeOne(token);
      this.backoff.reset();
    } catch (error) {
      this.backoff.failed(error);
    }
  }

  stop(): void {
    this.backoff.reset();
  }

  private async revokeOne(token: string): Promise<void> {
    const api = (await reachNetwork(this.platform)).api(token);
    await api.signOut().catch((error: unknown) => {
      const isDeadAlready = error instanceof ApiFailure && error.kind === 'unauthorized';
      if (!isDeadAlready) throw error;
    });
    await this.queue.run(() =>
      changeTokens(this.platform.tokens, (tokens) => ({
        ...tokens,
        toRevoke: tokens.toRevoke?.filter((other) => other !== token),
      })),
    );
  }
}

/** Time is read from the clock and never counted in ticks, which stop while the screen is locked. */
export interface Countdown {
  /** Time run before the latest start. */
  bankedMs: number;
  /** Epoch milliseconds, or null while it stands still. */
  startedAt: number | null;
}

export const UNSTARTED: Countdown = { bankedMs: 0, startedAt: null };

export function elapsedMs({ bankedMs, startedAt }: Countdown, now: number): number {
  return bankedMs + (startedAt === null ? 0 : Math.max(0, now - startedAt));
}

export function resumed(countdown: Countdown, now: number): Countdown {
  return { bankedMs: elapsedMs(countdown, now), startedAt: now };
}

export function paused(countdown: Countdown, now: number): Countdown {
  return { bankedMs: elapsedMs(countdown, now), startedAt: null };
}

/** `m:ss`. */
export function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const BREATH_SECONDS = { in: 4, out: 6 } as const;

export interface Breath {
  direction: keyof typeof BREATH_SECONDS;
  /** From 0, breathed out, to 1, breathed in. */
  fullness: number;
  msToTurn: number;
}

export function breathAt(elapsed: number): Breath {
  const [inMs, outMs] = [BREATH_SECONDS.in * 1000, BREATH_SECONDS.out * 1000];
  const inCycle = elapsed % (inMs + outMs);
  if (inCycle < inMs) return { direction: 'in', fullness: inCycle / inMs, msToTurn: inMs - inCycle };
  const msToTurn = inMs + outMs - inCycle;
  return { direction: 'out', fullness: msToTurn / outMs, msToTurn };
}

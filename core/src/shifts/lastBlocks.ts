import type { TimeBlock } from '../records';
import { dateOf, DAY_MINUTES, epochOf, minutesFromTo, type Instant } from '../time/instants';
import type { Span } from './blocks';
import { blocksOfKind, dutiesOf, isNap, longestOf } from './duties';

export function hasBegun({ start }: Span, now: Instant): boolean {
  return epochOf(start) <= epochOf(now);
}

/** The parts of the latest duty that has begun, also those still to come. Empty if there is none. */
export function lastShift(blocks: readonly TimeBlock[], now: Instant): TimeBlock[] {
  return dutiesOf(blocks).findLast((duty) => hasBegun(duty, now))?.parts ?? [];
}

/** The latest sleep that has begun. A nap is listed beside the main sleep, and does not hide it. */
export function lastSleep(
  blocks: readonly TimeBlock[],
  now: Instant,
): { main: TimeBlock; naps: TimeBlock[] } | null {
  const begun = blocksOfKind(blocks, 'sleep').filter((sleep) => hasBegun(sleep, now));
  const latest = begun.at(-1);
  if (!latest) return null;

  const sameDay = begun.filter((sleep) => dateOf(sleep.end) === dateOf(latest.end));
  // A nap in a night shift comes a date after the day sleep that it adds to.
  const lastFull = begun.findLast(
    (sleep) => !isNap(sleep) && minutesFromTo(sleep.end, latest.start) < DAY_MINUTES,
  );
  const sleeps = lastFull && !sameDay.includes(lastFull) ? begun.slice(begun.indexOf(lastFull)) : sameDay;
  const main = longestOf(sleeps)!;
  return { main, naps: sleeps.filter((sleep) => sleep !== main) };
}

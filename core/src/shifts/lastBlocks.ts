import type { TimeBlock } from '../records';
import { dateOf, DAY_MINUTES, epochOf, minutesFromTo, type Instant } from '../time/instants';
import type { Span } from './blocks';
import { blocksOfKind, dutiesOf, isNap, longestOf, type Duty } from './duties';

export function hasBegun({ start }: Span, now: Instant): boolean {
  return epochOf(start) <= epochOf(now);
}

/** The latest duty that has begun, with any parts still to come, and the one after it. */
export function dutiesAround(blocks: readonly TimeBlock[], now: Instant): { last?: Duty; next?: Duty } {
  const duties = dutiesOf(blocks);
  const last = duties.findLastIndex((duty) => hasBegun(duty, now));
  return { last: duties[last], next: duties[last + 1] };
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

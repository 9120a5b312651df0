import type { BlockKind } from '../choices';
import type { TimeBlock } from '../records';
import { dateOf } from '../time/instants';
import { dayForTimes, isTaken, type DatedTimes, type Occasion } from './blockDay';
import { clocksOf, partsProblem, spansOn, type ClockSpan } from './blockTimes';
import { blocksOfKind, dayOfSpan, dutiesOf, extentOf, isNap } from './duties';

export const PATTERN_LOOKBACK_DAYS = 28;
export const MAX_DUTY_PARTS = 3;

/** Whether blocks can be shown, and repeated, as the parts of one entry. */
function fitsOneEntry(parts: readonly TimeBlock[]): boolean {
  return parts.length <= MAX_DUTY_PARTS && partsProblem(parts) === null;
}

/** Blocks as a driver thinks of them, oldest first: the parts of a duty together, each sleep alone. */
export function entriesOfKind(blocks: readonly TimeBlock[], kind: BlockKind): TimeBlock[][] {
  if (kind === 'sleep') return blocksOfKind(blocks, kind).map((sleep) => [sleep]);
  return dutiesOf(blocks).flatMap(({ parts }) =>
    fitsOneEntry(parts) ? [parts] : parts.map((part) => [part]),
  );
}

export function patternKey(parts: readonly ClockSpan[]): string {
  return parts.map(({ start, end }) => `${start}-${end}`).join(' ');
}

/** The driver's distinct times: the latest up to the day in question first, then those planned after it. */
export function recentPatterns(kind: BlockKind, { blocks, now, day }: Occasion): ClockSpan[][] {
  const entries = entriesOfKind(blocks, kind).filter((parts) => kind === 'work' || !parts.every(isNap));
  const isPast = (parts: TimeBlock[]): boolean => dayOfSpan(kind, extentOf(parts)) <= (day ?? dateOf(now));
  const patterns = [...entries.filter(isPast).reverse(), ...entries.filter((parts) => !isPast(parts))].map(
    (parts) => parts.map(clocksOf),
  );
  return [...new Map(patterns.map((parts) => [patternKey(parts), parts])).values()];
}

/** The latest duty again, as rosters come in runs. Null when there is none, or its day has a duty already. */
export function usualDuty(occasion: Occasion): DatedTimes | null {
  const [parts] = recentPatterns('work', occasion);
  if (!parts) return null;
  const day = dayForTimes('work', parts, occasion);
  return isTaken('work', extentOf(spansOn('work', day, parts)), occasion.blocks) ? null : { day, parts };
}

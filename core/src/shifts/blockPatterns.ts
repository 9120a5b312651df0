import type { BlockKind } from '../choices';
import { LIMITS } from '../limits';
import type { TimeBlock } from '../records';
import type { PlainDate } from '../time/dates';
import { dateOf } from '../time/instants';
import { dayForTimes, isTaken, type DatedTimes, type Occasion } from './blockDay';
import { clocksOf, partsProblem, spansOn, type ClockSpan } from './blockTimes';
import { blocksOfKind, dayOfSpan, dutiesOf, extentOf, isNap } from './duties';

/** Times that a driver has had, and what the roster called them, if anything. */
export interface Pattern {
  name: string;
  parts: ClockSpan[];
}

/** Whether blocks can be shown, and repeated, as the parts of one entry. */
function fitsOneEntry(parts: readonly TimeBlock[]): boolean {
  return parts.length <= LIMITS.dutyParts.max && partsProblem(parts) === null;
}

/** Blocks as a driver thinks of them, oldest first: the parts of a duty together, each sleep alone. */
export function entriesOfKind(blocks: readonly TimeBlock[], kind: BlockKind): TimeBlock[][] {
  if (kind === 'sleep') return blocksOfKind(blocks, kind).map((sleep) => [sleep]);
  return dutiesOf(blocks).flatMap(({ parts }) =>
    fitsOneEntry(parts) ? [parts] : parts.map((part) => [part]),
  );
}

export function entriesOnDay(blocks: readonly TimeBlock[], kind: BlockKind, day: PlainDate): TimeBlock[][] {
  return entriesOfKind(blocks, kind).filter((parts) => dayOfSpan(kind, extentOf(parts)) === day);
}

export function patternOf(parts: readonly TimeBlock[]): Pattern {
  return { name: parts[0]?.name ?? '', parts: parts.map(clocksOf) };
}

export function patternKey(parts: readonly ClockSpan[]): string {
  return parts.map(({ start, end }) => `${start}-${end}`).join(' ');
}

/** The driver's distinct times: the latest up to the day in question first, then those planned after it. */
export function recentPatterns(kind: BlockKind, { blocks, now, day }: Occasion): Pattern[] {
  const entries = entriesOfKind(blocks, kind).filter((parts) => kind === 'work' || !parts.every(isNap));
  const isPast = (parts: TimeBlock[]): boolean => dayOfSpan(kind, extentOf(parts)) <= (day ?? dateOf(now));
  const patterns = [...entries.filter(isPast).reverse(), ...entries.filter((parts) => !isPast(parts))].map(
    patternOf,
  );
  const keys = patterns.map(({ parts }) => patternKey(parts));
  return patterns.filter((_, index) => keys.indexOf(keys[index]!) === index);
}

/** The latest duty again, as rosters come in runs. Null when there is none, or its day has a duty already. */
export function usualDuty(occasion: Occasion): DatedTimes | null {
  const parts = recentPatterns('work', occasion)[0]?.parts;
  if (!parts) return null;
  const day = dayForTimes('work', parts, occasion);
  const isBusy =
    entriesOnDay(occasion.blocks, 'work', day).length > 0 ||
    isTaken('work', extentOf(spansOn('work', day, parts)), occasion.blocks);
  return isBusy ? null : { day, parts };
}

import type { BlockKind } from '../choices';
import { sumOf } from '../numbers';
import type { TimeBlock } from '../records';
import { isInRange, type DateRange, type PlainDate } from '../time/dates';
import { clockOf, dateOf, DAY_MINUTES, minuteOfDay } from '../time/instants';
import { spanMinutes, type Span } from './blocks';

export function totalMinutes(spans: readonly Span[]): number {
  return sumOf(spans, spanMinutes);
}

/** A block counts whole in the range of its start. */
export function minutesStartingIn(range: DateRange, kind: BlockKind, blocks: readonly TimeBlock[]): number {
  return totalMinutes(blocks.filter((block) => block.kind === kind && isInRange(dateOf(block.start), range)));
}

/** A stretch of a day's 24-hour strip, from 0 at its first midnight to 1 at the next. */
export interface StripSegment {
  from: number;
  to: number;
}

export function shareOfDay(instant: string): number {
  return minuteOfDay(clockOf(instant)) / DAY_MINUTES;
}

/** The piece of a span that lies on a date, by the wall clock, or null if none does. */
export function segmentOn(date: PlainDate, { start, end }: Span): StripSegment | null {
  if (date < dateOf(start) || date > dateOf(end)) return null;
  const from = date === dateOf(start) ? shareOfDay(start) : 0;
  const to = date === dateOf(end) ? shareOfDay(end) : 1;
  return to > from ? { from, to } : null;
}

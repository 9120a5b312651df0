import type { BlockKind } from '../choices';
import { sumOf } from '../numbers';
import type { TimeBlock } from '../records';
import { isInRange, type DateRange, type PlainDate } from '../time/dates';
import { DAY_MINUTES, minuteOn, type Instant } from '../time/instants';
import { entriesOfKind } from './blockPatterns';
import { spanMinutes, type Span } from './blocks';
import { dayOfSpan, extentOf } from './duties';

export function totalMinutes(spans: readonly Span[]): number {
  return sumOf(spans, spanMinutes);
}

/** Adds up what is listed: a duty with all its parts on the date of its sign-on, a sleep on that of waking. */
export function minutesListedIn(range: DateRange, kind: BlockKind, blocks: readonly TimeBlock[]): number {
  const isListed = (parts: readonly Span[]): boolean => isInRange(dayOfSpan(kind, extentOf(parts)), range);
  return totalMinutes(entriesOfKind(blocks, kind).filter(isListed).flat());
}

/** A stretch of a day's 24-hour strip, from 0 at its start to 1 at its end. */
export interface StripSegment {
  from: number;
  to: number;
}

/** Where a time lies on the strip that begins at an hour of `date`; outside 0 to 1 if it is not on it. */
export function placeOn(date: PlainDate, instant: Instant, fromHour = 0): number {
  return (minuteOn(date, instant) - fromHour * 60) / DAY_MINUTES;
}

/** The piece of a span that lies on a strip, by the wall clock, or null if none does. */
export function segmentOn(date: PlainDate, { start, end }: Span, fromHour = 0): StripSegment | null {
  const from = Math.max(0, placeOn(date, start, fromHour));
  const to = Math.min(1, placeOn(date, end, fromHour));
  return to > from ? { from, to } : null;
}

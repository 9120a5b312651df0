import type { BlockKind } from '../choices';
import { MAX_BLOCK_HOURS } from '../limits';
import { plusDays, type PlainDate } from '../time/dates';
import {
  clockAtMinute,
  clockOf,
  editedInstant,
  epochOf,
  minuteOfDay,
  wallMinute,
  type Clock,
} from '../time/instants';
import { spanMinutes, spanProblem, type Span } from './blocks';
import { totalMinutes } from './blockWeek';
import { dayOfSpan, extentOf } from './duties';

/** A start and an end as a roster gives them, without a date. */
export interface ClockSpan {
  start: Clock;
  end: Clock;
}

export function clocksOf({ start, end }: Span): ClockSpan {
  return { start: clockOf(start), end: clockOf(end) };
}

/**
 * Puts times on the calendar: a duty starts on `day`, a sleep ends on it. An end at or before its start
 * is on the next date. Times stay in the zone in which `originals` were logged.
 */
export function spansOn(
  kind: BlockKind,
  day: PlainDate,
  parts: readonly ClockSpan[],
  originals: readonly (Span | undefined)[] = [],
): Span[] {
  let date = day;
  return parts.map(({ start, end }, index) => {
    const before = parts[index - 1];
    if (before && start < before.start) date = plusDays(date, 1);
    const nights = end <= start ? 1 : 0;
    const startDate = kind === 'work' ? date : plusDays(date, -nights);
    const original = originals[index] ?? originals.at(-1);
    // A block logged across zones need not follow the next-date rule, so an untouched one is kept whole.
    const untouched =
      original &&
      clockOf(original.start) === start &&
      clockOf(original.end) === end &&
      dayOfSpan(kind, original) === date;
    if (untouched) return extentOf([original]);
    return {
      start: editedInstant(original?.start, startDate, start),
      end: editedInstant(original?.end, plusDays(startDate, nights), end),
    };
  });
}

export interface PartProblem {
  part: number;
  field: keyof ClockSpan;
  message: string;
}

/** The first thing wrong with the parts of one entry. */
export function partsProblem(spans: readonly Span[]): PartProblem | null {
  for (const [part, span] of spans.entries()) {
    const before = spans[part - 1];
    if (before && epochOf(span.start) < epochOf(before.end)) {
      return { part, field: 'start', message: `This part cannot start before ${clockOf(before.end)}.` };
    }
    const message = spanProblem(span);
    if (message) return { part, field: 'end', message };
    if (spanMinutes(extentOf(spans.slice(0, part + 1))) > MAX_BLOCK_HOURS * 60) {
      return { part, field: 'end', message: `All parts must lie within ${MAX_BLOCK_HOURS} hours.` };
    }
  }
  return null;
}

const USUAL_MOST_HOURS = 14;

/** Allowed, but more likely a slip, such as a start and an end the wrong way round. */
export function isOddlyLong(parts: readonly Span[]): boolean {
  return totalMinutes(parts) > USUAL_MOST_HOURS * 60;
}

/** Minutes that a clock change adds to a span (positive) or takes from it (negative). */
export function clockChangeMinutes(span: Span): number {
  return Math.round(spanMinutes(span) - (wallMinute(span.end) - wallMinute(span.start)));
}

/** Moves a time to the next multiple of `step` minutes, or with a negative step to the one before. */
export function steppedClock(clock: Clock, step: number): Clock {
  return clockAtMinute((Math.floor(minuteOfDay(clock) / step) + 1) * step);
}

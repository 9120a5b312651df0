import type { BlockKind } from '../choices';
import type { FoodLog, TimeBlock } from '../records';
import { plusDays, type PlainDate } from '../time/dates';
import { dateOf, epochOf, HOUR_MS, type Instant } from '../time/instants';
import { spansOverlap, type Span } from './blocks';
import { spansOn, type ClockSpan } from './blockTimes';
import { dayOfSpan, extentOf } from './duties';

/** What is known when a driver sets out to log a shift or a sleep. */
export interface Occasion {
  blocks: readonly TimeBlock[];
  now: Instant;
  /** The day that the driver asked for, or null to go by the present moment. */
  day: PlainDate | null;
  /** Meals around that day, at which the driver was awake. */
  meals?: readonly Pick<FoodLog, 'eatenAt'>[];
}

/** Times and the day that they belong to, as `spansOn` takes them. */
export interface DatedTimes {
  day: PlainDate;
  parts: ClockSpan[];
}

const JUST_ENDED_MS = 3 * HOUR_MS;
const CORRECTION_MS = 3 * HOUR_MS;

export function isTaken(kind: BlockKind, span: Span, blocks: readonly TimeBlock[]): boolean {
  return blocks.some((block) => block.kind === kind && spansOverlap(block, span));
}

export function isHalfOver({ start, end }: Span, now: Instant): boolean {
  return epochOf(now) >= (epochOf(start) + epochOf(end)) / 2;
}

/**
 * The day that undated times most likely mean. A duty is today's, unless yesterday's would be running or
 * just over. A sleep is the latest that is mostly over, or the coming one if that is logged already. Times
 * that merely adjust those `offered` stay on their day.
 */
export function dayForTimes(
  kind: BlockKind,
  parts: readonly ClockSpan[],
  { blocks, now, day }: Occasion,
  offered: DatedTimes | null = null,
): PlainDate {
  if (day !== null) return day;
  const on = (date: PlainDate): Span => extentOf(spansOn(kind, date, parts));
  if (offered && spansOverlap(on(offered.day), extentOf(spansOn(kind, offered.day, offered.parts)))) {
    return offered.day;
  }

  const today = dateOf(now);
  const earlier = kind === 'sleep' && isHalfOver(on(today), now) ? today : plusDays(today, -1);
  const later = plusDays(earlier, 1);
  const sinceEarlier = epochOf(now) - epochOf(on(earlier).end);
  const laterIsNearer = epochOf(on(later).start) - epochOf(now) <= sinceEarlier;

  if (kind === 'sleep') return laterIsNearer && isTaken(kind, on(earlier), blocks) ? later : earlier;
  return laterIsNearer || sinceEarlier > JUST_ENDED_MS ? later : earlier;
}

/**
 * The day of an entry whose times were changed. When one end steps over midnight the day follows it, so
 * that the other end stays where it was. Altogether different times stay on the day.
 */
export function dayOfCorrection(
  kind: BlockKind,
  parts: readonly ClockSpan[],
  originals: readonly Span[],
): PlainDate {
  const before = extentOf(originals);
  const day = dayOfSpan(kind, before);
  const keepsPlace = (date: PlainDate): boolean => {
    const after = extentOf(spansOn(kind, date, parts, originals));
    const moves = (['start', 'end'] as const).map((edge) =>
      Math.abs(epochOf(after[edge]) - epochOf(before[edge])),
    );
    return moves.includes(0) || Math.max(...moves) <= CORRECTION_MS;
  };
  return [day, plusDays(day, -1), plusDays(day, 1)].find(keepsPlace) ?? day;
}

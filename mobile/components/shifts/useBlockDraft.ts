import type { BlockKind } from '@driver-health/core/choices';
import { readClock } from '@driver-health/core/input/clock';
import type { TimeBlock } from '@driver-health/core/records';
import { dayForTimes, type Occasion } from '@driver-health/core/shifts/blockDay';
import { recentPatterns, usualDuty } from '@driver-health/core/shifts/blockPatterns';
import type { Span } from '@driver-health/core/shifts/blocks';
import {
  clocksOf,
  partsProblem,
  spansOn,
  type ClockSpan,
  type PartProblem,
} from '@driver-health/core/shifts/blockTimes';
import { dayOfSpan, extentOf } from '@driver-health/core/shifts/duties';
import { usualSleep } from '@driver-health/core/shifts/sleepHabit';
import type { PlainDate } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import { useState } from 'react';

/** A start and an end as they were typed. */
export type TypedSpan = Record<keyof ClockSpan, string>;

export const BLANK_PART: TypedSpan = { start: '', end: '' };

export interface BlockDraft {
  day: PlainDate;
  texts: readonly TypedSpan[];
  /** Null while a time cannot be read. */
  parts: ClockSpan[] | null;
  spans: Span[] | null;
  problem: PartProblem | null;
  patterns: ClockSpan[][];
  /** Whether the times are the driver's own, and no longer those that the form opened with. */
  typed: boolean;
  setTexts(texts: readonly TypedSpan[]): void;
  setDay(day: PlainDate): void;
}

function readParts(texts: readonly TypedSpan[]): ClockSpan[] | null {
  const parts = texts.map(({ start, end }) => ({ start: readClock(start).value, end: readClock(end).value }));
  return parts.every((part): part is ClockSpan => part.start !== undefined && part.end !== undefined)
    ? parts
    : null;
}

/** The form's times and day. Each follows the driver's habit and the present moment until it is set by hand. */
export function useBlockDraft(kind: BlockKind, opening: Occasion, stored: readonly TimeBlock[]): BlockDraft {
  const isEdit = stored.length > 0;
  const [typedTexts, setTexts] = useState<readonly TypedSpan[] | null>(null);
  const [chosenDay, setDay] = useState(isEdit ? dayOfSpan(kind, extentOf(stored)) : opening.day);

  const occasion = { ...opening, day: chosenDay };
  const patterns = recentPatterns(kind, occasion);
  const offered = isEdit ? null : (kind === 'work' ? usualDuty : usualSleep)(occasion);
  const texts = typedTexts ?? (isEdit ? stored.map(clocksOf) : (offered?.parts ?? [BLANK_PART]));
  const parts = readParts(texts);

  // While the times are incomplete, the usual ones stand in for them, so the date holds still.
  const likelyParts = parts ?? offered?.parts ?? patterns[0];
  const day = likelyParts
    ? dayForTimes(kind, likelyParts, occasion, offered)
    : (chosenDay ?? dateOf(opening.now));
  const spans = parts && spansOn(kind, day, parts, stored);
  const problem = spans && partsProblem(spans);
  return {
    day,
    texts,
    parts,
    spans,
    problem,
    patterns,
    typed: typedTexts !== null,
    setTexts,
    setDay,
  };
}

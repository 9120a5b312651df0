import type { BlockKind } from '../choices';
import { readRosterClock } from '../input/clock';
import type { TimeBlock } from '../records';
import { plusDays, type PlainDate } from '../time/dates';
import { dateOf } from '../time/instants';
import { dayForTimes, dayOfCorrection, type Occasion } from './blockDay';
import { patternOf, recentPatterns, usualDuty, type Pattern } from './blockPatterns';
import type { Span } from './blocks';
import { clocksOf, partsProblem, spansOn, type ClockSpan, type PartProblem } from './blockTimes';
import { dayOfSpan, extentOf } from './duties';
import { namedDuty } from './dutyNames';
import { usualSleep } from './sleepHabit';

/** A start and an end as they were typed. */
export type TypedSpan = Record<keyof ClockSpan, string>;

export const BLANK_PART: TypedSpan = { start: '', end: '' };

/** What the driver has set in the form. The rest follows their habit and the present moment. */
export interface BlockInput {
  day?: PlainDate;
  texts?: readonly TypedSpan[];
  name?: string;
  /** Chosen from the recent ones. */
  pattern?: Pattern;
  /** A nap that has just ended, as moments, since its clock times may be ambiguous. */
  nap?: Span;
}

export interface BlockDraft {
  /** The date as a roster gives it: a duty from `24:34` starts on the next. */
  day: PlainDate;
  texts: readonly TypedSpan[];
  /** A known name has its known spelling. */
  name: string;
  /** Null while a time cannot be read. */
  parts: ClockSpan[] | null;
  spans: Span[] | null;
  problem: PartProblem | null;
  patterns: Pattern[];
}

function readParts(texts: readonly TypedSpan[]): ClockSpan[] | null {
  const parts = texts.map(({ start, end }) => ({
    start: readRosterClock(start).value?.clock,
    end: readRosterClock(end).value?.clock,
  }));
  return parts.every((part): part is ClockSpan => part.start !== undefined && part.end !== undefined)
    ? parts
    : null;
}

/** What the form shows and would save. `stored` holds the parts of the entry being edited. */
export function draftOf(
  kind: BlockKind,
  opening: Occasion,
  stored: readonly TimeBlock[],
  input: BlockInput,
): BlockDraft {
  const originals = input.nap ? [input.nap] : stored;
  const isCorrection = originals.length > 0;
  const askedDay = input.day ?? (isCorrection ? dayOfSpan(kind, extentOf(originals)) : opening.day);
  const occasion = { ...opening, day: askedDay };
  const plainDay = askedDay ?? dateOf(opening.now);

  const patterns = recentPatterns(kind, occasion);
  const offered = isCorrection ? null : (kind === 'work' ? usualDuty : usualSleep)(occasion);
  const named = input.name ? namedDuty(input.name, plainDay, opening.blocks) : undefined;
  const opened = isCorrection ? originals.map(clocksOf) : (offered?.parts ?? [BLANK_PART]);
  const texts = input.texts ?? (named ?? input.pattern)?.parts ?? opened;
  const parts = readParts(texts);
  // Other times make another duty, so the usual one's name does not stick to them.
  const openedName = offered && !input.texts ? patterns[0]?.name : patternOf(stored).name;
  const name = named?.name ?? input.name ?? input.pattern?.name ?? openedName ?? '';

  const followsOriginal = isCorrection && input.day === undefined;
  const startsNextDay =
    kind === 'work' && !followsOriginal && readRosterClock(texts[0]!.start).value?.nextDay;
  // While the times are incomplete, the usual ones stand in for them, so the date holds still.
  const likelyParts = parts ?? offered?.parts;
  let day = plainDay;
  if (followsOriginal && parts) day = dayOfCorrection(kind, parts, originals);
  else if (likelyParts && !startsNextDay) day = dayForTimes(kind, likelyParts, occasion, offered);

  const spans = parts && spansOn(kind, startsNextDay ? plusDays(day, 1) : day, parts, originals);
  return { day, texts, name, parts, spans, problem: spans && partsProblem(spans), patterns };
}

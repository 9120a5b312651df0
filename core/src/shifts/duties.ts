import type { BlockKind } from '../choices';
import type { TimeBlock } from '../records';
import type { PlainDate } from '../time/dates';
import { clockOf, dateOf, epochOf, minutesFromTo } from '../time/instants';
import { spanMinutes, type Span } from './blocks';

export const SPLIT_DUTY_HOURS = 15;
export const NAP_BELOW_HOURS = 3;
const NIGHT_REST_HOURS = 3;
const NIGHT_REST_UNTIL = '05:00';

/** A day's work from sign-on to sign-off. It has several parts when it is split. */
export interface Duty extends Span {
  parts: TimeBlock[];
}

export function inTimeOrder<T extends Span>(spans: readonly T[]): T[] {
  return [...spans].sort((a, b) => epochOf(a.start) - epochOf(b.start));
}

export function blocksOfKind(blocks: readonly TimeBlock[], kind: BlockKind): TimeBlock[] {
  return inTimeOrder(blocks.filter((block) => block.kind === kind));
}

/** Work belongs to the date of its start, sleep to the date of waking. */
export function dayOfSpan(kind: BlockKind, span: Span): PlainDate {
  return dateOf(kind === 'work' ? span.start : span.end);
}

export function isNap(sleep: Span): boolean {
  return spanMinutes(sleep) < NAP_BELOW_HOURS * 60;
}

export function longestOf<T extends Span>(spans: readonly T[]): T | undefined {
  return [...spans].sort((a, b) => spanMinutes(a) - spanMinutes(b)).at(-1);
}

/** From the start of the first span to the end of the last. Takes at least one. */
export function extentOf(spans: readonly Span[]): Span {
  return { start: spans[0]!.start, end: spans.at(-1)!.end };
}

export function gapBetween(before: Span, after: Span): Span {
  return { start: before.end, end: after.start };
}

/** Whether the gap between two shifts is a break in one duty, and not a rest between two. */
export function isBreakInDuty(before: Span, after: Span): boolean {
  const gap = gapBetween(before, after);
  const touchesNight = clockOf(gap.start) <= NIGHT_REST_UNTIL || dateOf(gap.end) > dateOf(gap.start);
  if (touchesNight && spanMinutes(gap) >= NIGHT_REST_HOURS * 60) return false;
  return minutesFromTo(before.start, after.end) <= SPLIT_DUTY_HOURS * 60;
}

function joined(stretches: readonly Duty[], belongs: (before: Span, after: Span) => boolean): Duty[] {
  const groups: Duty[][] = [];
  stretches.forEach((stretch, index) => {
    const before = stretches[index - 1];
    if (before && belongs(before, stretch)) groups.at(-1)!.push(stretch);
    else groups.push([stretch]);
  });
  return groups.map((group) => ({ ...extentOf(group), parts: group.flatMap(({ parts }) => parts) }));
}

/** Unbroken stretches of work, oldest first: blocks that touch count as one. */
function shiftsOf(blocks: readonly TimeBlock[]): Duty[] {
  return joined(
    blocksOfKind(blocks, 'work').map((block) => ({ ...extentOf([block]), parts: [block] })),
    (before, after) => epochOf(after.start) <= epochOf(before.end),
  );
}

/** Oldest first. */
export function dutiesOf(blocks: readonly TimeBlock[]): Duty[] {
  return joined(shiftsOf(blocks), isBreakInDuty);
}

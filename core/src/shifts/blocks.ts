import { format } from 'date-fns/format';
import type { BlockKind } from '../choices';
import { MAX_BLOCK_HOURS } from '../limits';
import type { TimeBlock } from '../records';
import { clockOf, dateOf, epochOf, localMoment, minutesFromTo, type Instant } from '../time/instants';

export interface Span {
  start: Instant;
  end: Instant;
}

export const BLOCK_NOUNS: Record<BlockKind, string> = { work: 'shift', sleep: 'sleep' };

/** Elapsed time, so a clock change lengthens or shortens it. */
export function spanMinutes({ start, end }: Span): number {
  return minutesFromTo(start, end);
}

export function crossesMidnight({ start, end }: Span): boolean {
  return dateOf(end) > dateOf(start) && clockOf(end) !== '00:00';
}

export function spanProblem(span: Span): string | null {
  const minutes = spanMinutes(span);
  if (minutes <= 0) return 'The end must be after the start.';
  return minutes > MAX_BLOCK_HOURS * 60 ? `An entry can last at most ${MAX_BLOCK_HOURS} hours.` : null;
}

/** Spans that only touch do not overlap. */
export function spansOverlap(a: Span, b: Span): boolean {
  return epochOf(a.start) < epochOf(b.end) && epochOf(b.start) < epochOf(a.end);
}

export interface BlockConflict {
  code: 'overlap_same_kind' | 'overlap_needs_confirmation';
  message: string;
  conflict: TimeBlock;
}

/** What stands in a block's way. An overlap of the same kind comes first, as no confirmation lifts it. */
export function blockConflict(
  block: Span & { id?: string; kind: BlockKind; confirmOverlap?: boolean },
  others: readonly TimeBlock[],
): BlockConflict | null {
  const overlapping = others.filter((other) => other.id !== block.id && spansOverlap(block, other));
  const sameKind = overlapping.find((other) => other.kind === block.kind);
  const conflict = sameKind ?? (block.confirmOverlap ? undefined : overlapping[0]);
  if (!conflict) return null;

  const day = format(localMoment(dateOf(conflict.start)), 'EEE d MMM');
  const times = `${clockOf(conflict.start)}–${clockOf(conflict.end)}`;
  return {
    code: sameKind ? 'overlap_same_kind' : 'overlap_needs_confirmation',
    message: `This overlaps your ${BLOCK_NOUNS[conflict.kind]} on ${day}, ${times}.`,
    conflict,
  };
}

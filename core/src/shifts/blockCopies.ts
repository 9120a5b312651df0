import type { BlockKind } from '../choices';
import type { TimeBlock } from '../records';
import type { PlainDate } from '../time/dates';
import { isTaken } from './blockDay';
import { entriesOnDay } from './blockPatterns';
import { spansOverlap, type Span } from './blocks';
import { partsProblem, spansOn, type ClockSpan } from './blockTimes';

export interface Copy {
  spans: Span[];
  /** The work that its day has already. */
  rivals: TimeBlock[];
}

/** The same wall-clock times on another day. Null where they last too long, or overlap what they cannot replace. */
export function copyOn(
  kind: BlockKind,
  day: PlainDate,
  parts: readonly ClockSpan[],
  blocks: readonly TimeBlock[],
): Copy | null {
  const spans = spansOn(kind, day, parts);
  const rivals = kind === 'work' ? entriesOnDay(blocks, kind, day).flat() : [];
  const fixed = blocks.filter((block) => !rivals.includes(block));
  return partsProblem(spans) || spans.some((span) => isTaken(kind, span, fixed)) ? null : { spans, rivals };
}

type Placed = Span & { id: string };

/**
 * An order in which changed blocks can be stored one by one, with none landing on the old place of one
 * that has yet to move. The server checks each write alone, and would refuse that overlap.
 */
export function inSafeOrder<T extends Placed>(changed: readonly T[], stored: readonly Placed[]): T[] {
  const waiting = [...changed];
  return changed.map(() => {
    const hasRoom = (block: T): boolean =>
      !stored.some(
        (old) => old.id !== block.id && waiting.some(({ id }) => id === old.id) && spansOverlap(old, block),
      );
    return waiting.splice(Math.max(0, waiting.findIndex(hasRoom)), 1)[0]!;
  });
}

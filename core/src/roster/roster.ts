import type { Findings, Skipped } from '../import/outcome';
import type { TimeBlock } from '../records';
import type { Span } from '../shifts/blocks';
import type { PlainDate } from '../time/dates';
import { epochOf, type Instant } from '../time/instants';

/** A duty that is not stored yet. */
export interface RosterDuty {
  name: string | null;
  parts: Span[];
}

/** A line or an event that is no duty, with what it still says about its dates. */
export interface RosterSkip extends Skipped {
  date?: PlainDate;
  lastDate?: PlainDate;
  /** It says that there is no work. */
  free?: boolean;
  /** The start of the duty that it calls off. */
  cancels?: Instant;
}

/** What was read from a file or from pasted lines. */
export interface Roster extends Findings {
  duties: RosterDuty[];
  skipped: RosterSkip[];
  /** Whether it lists every duty of its period, so that a date it leaves out is free. */
  whole: boolean;
}

/** Equal for the same moments, in whatever zone they were written. */
export function timesKey(parts: readonly Span[]): string {
  return parts.map(({ start, end }) => `${epochOf(start)}-${epochOf(end)}`).join(' ');
}

/** The added blocks get their ids when they are saved. */
export interface BlockEdits {
  added: TimeBlock[];
  removed: TimeBlock[];
}

export function blocksOf(duties: readonly RosterDuty[]): TimeBlock[] {
  return duties.flatMap(({ name, parts }) =>
    parts.map(({ start, end }): TimeBlock => ({ id: '', editedAt: '', kind: 'work', start, end, name })),
  );
}

import type { TimeBlock } from '../records';
import { blocksOfKind, dutiesOf, type Duty } from '../shifts/duties';
import { strainsOf, type Strain } from '../shifts/strain';
import { daysFromTo, plusDays, type DateRange, type PlainDate } from '../time/dates';
import { dateOf, epochOf, type Instant } from '../time/instants';
import { groupedBy } from './grouping';
import { blocksOf, timesKey, type BlockEdits, type Roster, type RosterDuty, type RosterSkip } from './roster';
import { SpanIndex } from './spanIndex';
import { saysOff } from './titles';

/** What an import would do about one duty. */
export interface DutyChange {
  key: string;
  status: 'new' | 'same' | 'changed' | 'removed';
  /** The roster's duty or, if it is removed, the stored one. */
  duty: Duty;
  /** The stored duties that it takes away. */
  replaced: Duty[];
  overlapsSleep: boolean;
  /** Whether it starts ticked. */
  proposed: boolean;
}

/** A longer silence is a part that the roster does not cover, rather than days off. */
const LONGEST_COVERED_GAP = 7;

const dateOfDuty = ({ parts }: Pick<RosterDuty, 'parts'>): PlainDate => dateOf(parts[0]!.start);

/** The stored blocks that a roster must be compared with, and a day more for the rests at its ends. */
export function rangeToCompare({ duties, skipped }: Roster): DateRange {
  const freed = skipped.filter(({ free, cancels }) => free || cancels);
  const dates = [
    ...duties.map(dateOfDuty),
    ...freed.flatMap(({ date, lastDate }) => [date!, lastDate ?? date!]),
  ].sort();
  return { from: plusDays(dates[0]!, -1), to: plusDays(dates.at(-1)!, 1) };
}

/** Of two that overlap, the one listed first stays. */
function withoutOverlaps(duties: readonly RosterDuty[]): { kept: RosterDuty[]; overlapping: RosterSkip[] } {
  const taken = new SpanIndex();
  const [kept, overlapping]: [RosterDuty[], RosterSkip[]] = [[], []];
  for (const duty of duties) {
    if (taken.meetsAny(duty.parts)) {
      overlapping.push({ text: duty.name ?? '', date: dateOfDuty(duty), reason: 'Overlaps another duty' });
    } else {
      taken.add(duty.parts);
      kept.push(duty);
    }
  }
  return { kept, overlapping };
}

/** What becomes of the stored duties that the roster has no duty for. Most are none of its business. */
function removals(
  roster: Roster,
  listed: readonly Duty[],
  left: readonly Duty[],
  now: Instant,
): DutyChange[] {
  const free = [
    ...roster.skipped.filter((skip) => skip.free),
    ...roster.duties
      .filter(({ name }) => saysOff(name ?? ''))
      .map((duty): Partial<RosterSkip> => ({ date: dateOfDuty(duty) })),
  ];
  const named = [
    ...listed.map(dateOfDuty),
    ...free.flatMap(({ date, lastDate }) => [date!, lastDate ?? date!]),
  ].sort();

  return left.flatMap((duty) => {
    const day = dateOf(duty.start);
    const concerns = ({ date, lastDate = date }: Partial<RosterSkip>): boolean =>
      date !== undefined && date <= day && day <= lastDate!;
    const calledOff =
      free.some(concerns) ||
      roster.skipped.some(({ cancels }) => cancels && epochOf(cancels) === epochOf(duty.start));
    const next = named.findIndex((date) => date > day);
    const isAhead = epochOf(duty.start) > epochOf(now);
    if (!calledOff && !(isAhead && next > 0)) return [];
    // A line that could not be read may well have held this duty.
    const isSure =
      calledOff ||
      (roster.whole &&
        daysFromTo(named[next - 1]!, named[next]!) <= LONGEST_COVERED_GAP + 1 &&
        !roster.skipped.some(concerns));
    return {
      key: `-${duty.start}`,
      status: 'removed',
      duty,
      replaced: [duty],
      overlapsSleep: false,
      proposed: isAhead && isSure,
    };
  });
}

/** Compares the duties that the driver wants from a roster with the diary. Changes are oldest first. */
export function planImport(
  roster: Roster,
  wanted: readonly RosterDuty[],
  blocks: readonly TimeBlock[],
  now: Instant,
): { changes: DutyChange[]; skipped: RosterSkip[] } {
  const { kept, overlapping } = withoutOverlaps(wanted);
  const [listed, stored] = [dutiesOf(blocksOf(kept)), dutiesOf(blocks)];
  const [storedOn, storedAt] = [groupedBy(stored, dateOfDuty), new SpanIndex(stored)];
  const sleeps = new SpanIndex(blocksOfKind(blocks, 'sleep'));
  const storedAs = new Map(stored.map((duty) => [timesKey(duty.parts), duty]));
  const twins = listed.map(({ parts }) => storedAs.get(timesKey(parts)));
  const confirmed = new Set(twins);

  const changes = listed.map((duty, index): DutyChange => {
    const [twin, { name }] = [twins[index], duty.parts[0]!];
    const change = { key: duty.start, duty, overlapsSleep: !twin && sleeps.meetsAny(duty.parts) };
    if (twin && (!name || name === twin.parts[0]!.name))
      return { ...change, status: 'same', replaced: [], proposed: false };
    const rivals = new Set([...(storedOn.get(dateOf(duty.start)) ?? []), ...storedAt.overlapping(duty)]);
    const replaced = [...rivals].filter((rival) => rival === twin || !confirmed.has(rival));
    const rewritesPast = replaced.some(({ start }) => epochOf(start) <= epochOf(now));
    return {
      ...change,
      status: replaced.length > 0 ? 'changed' : 'new',
      replaced,
      proposed: !rewritesPast && !change.overlapsSleep,
    };
  });

  const replaced = new Set(changes.flatMap((change) => change.replaced));
  const left = stored.filter((duty) => !confirmed.has(duty) && !replaced.has(duty));
  return {
    changes: [...changes, ...removals(roster, listed, left, now)].sort(
      (a, b) => epochOf(a.duty.start) - epochOf(b.duty.start),
    ),
    skipped: [...roster.skipped, ...overlapping],
  };
}

const addedBy = (changes: readonly DutyChange[]): Duty[] =>
  changes.filter(({ status }) => status === 'new' || status === 'changed').map(({ duty }) => duty);

export function editsFor(accepted: readonly DutyChange[]): BlockEdits {
  return {
    added: addedBy(accepted).flatMap(({ parts }) => parts),
    removed: [...new Set(accepted.flatMap(({ replaced }) => replaced))].flatMap(({ parts }) => parts),
  };
}

/** The strain of each duty once the edits are made, by its start. */
export function strainsAfter(
  { added, removed }: BlockEdits,
  blocks: readonly TimeBlock[],
): Map<Instant, Strain> {
  const gone = new Set(removed);
  const duties = dutiesOf([...blocks.filter((block) => !gone.has(block)), ...added]);
  return new Map(strainsOf(duties).map((strain, index) => [duties[index]!.start, strain]));
}

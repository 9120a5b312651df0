import type { TimeBlock } from '../records';
import { patternKey } from '../shifts/blockPatterns';
import type { Span } from '../shifts/blocks';
import { partsProblem, spansOn } from '../shifts/blockTimes';
import { blocksOfKind, dutiesOf } from '../shifts/duties';
import { datesIn, daysFromTo, isInRange, plusDays, type DateRange, type PlainDate } from '../time/dates';
import { clockOf, dateOf, epochOf, type Instant } from '../time/instants';
import type { Rota, RotaDay } from './records';
import { blocksOf, type BlockEdits, type RosterDuty } from './roster';
import { SpanIndex } from './spanIndex';

export type Cycle = Pick<Rota, 'from' | 'until' | 'days'>;

export const DAY_OFF: RotaDay = { name: null, parts: [] };
export const MAX_DAYS_AHEAD = 365;

export function dutyKey({ name, parts }: RotaDay): string {
  return `${patternKey(parts)} ${name}`;
}

export function distinctDuties(days: readonly RotaDay[]): RotaDay[] {
  const duties = days.filter(({ parts }) => parts.length > 0);
  return [...new Map(duties.map((duty) => [dutyKey(duty), duty])).values()];
}

/** The nearest date on which a cycle can start: within a year of today. */
export function possibleStart(date: PlainDate, today: PlainDate): PlainDate {
  return plusDays(today, Math.max(-MAX_DAYS_AHEAD, Math.min(daysFromTo(today, date), MAX_DAYS_AHEAD)));
}

/** The cycle as it runs on from so many days later, or earlier. */
export function rotated(days: readonly RotaDay[], by: number): RotaDay[] {
  const first = by % days.length;
  return [...days.slice(first), ...days.slice(0, first)];
}

/** The last date to fill in, so many days after the start or today, and within a year of today. */
export function lastFilledDate(from: PlainDate, daysAhead: number, today: PlainDate): PlainDate {
  return plusDays(today, Math.min(Math.max(0, daysFromTo(today, from)) + daysAhead - 1, MAX_DAYS_AHEAD));
}

export function cycleProblem(cycle: Cycle): string | null {
  const { from, days } = cycle;
  const partsOf = (day: number): Span[] => cycleDutyOn(cycle, plusDays(from, day)).parts;
  const clash = days.findIndex((_, day) => new SpanIndex(partsOf(day)).meetsAny(partsOf(day + 1))) + 1;
  if (clash > 0) return `The duty of day ${clash} runs into that of day ${(clash % days.length) + 1}.`;
  return days.some(({ parts }) => parts.length > 0) ? null : 'Give at least one day a duty.';
}

function cycleDutyOn({ from, days }: Cycle, date: PlainDate): RosterDuty {
  const { name, parts } = days.at(daysFromTo(from, date) % days.length)!;
  return { name, parts: spansOn('work', date, parts) };
}

const lastDateOf = (from: PlainDate, cycles: readonly Cycle[]): PlainDate =>
  [from, ...cycles.map(({ until }) => until)].sort().at(-1)!;

/** The stored blocks that a change must know. */
export function rangeToChange(next: Cycle, rotas: readonly Rota[]): DateRange {
  const { from } = next;
  return { from: plusDays(from, -1), to: plusDays(lastDateOf(from, [next, ...rotas]), 1) };
}

export interface RotaChange extends BlockEdits {
  /** The rotas that now end sooner, and those that no longer begin. */
  shortened: Rota[];
  dropped: Rota[];
  /** How many duties the new cycle has, how many the old one loses, and how many days stay as the driver left them. */
  counts: { filled: number; cleared: number; kept: number };
}

const wallKey = ({ start, end }: Span): string => `${dateOf(start)} ${clockOf(start)} ${clockOf(end)}`;
const namedKey = (block: TimeBlock): string => `${wallKey(block)} ${block.name ?? ''}`;

/** The duties ahead that stand as their rota filled them in, and the dates that the driver changed or worked. */
function stateOfRotas(
  rotas: readonly Rota[],
  dates: readonly PlainDate[],
  work: readonly TimeBlock[],
  now: Instant,
): { untouched: TimeBlock[][]; settled: Set<PlainDate> } {
  const filledIn = new Map(work.filter(({ rotaId }) => rotaId).map((block) => [wallKey(block), block]));
  const [untouched, settled] = [[] as TimeBlock[][], new Set<PlainDate>()];
  for (const date of dates) {
    const rota = rotas.find(({ from, until }) => isInRange(date, { from, to: until }));
    if (!rota) continue;
    const parts = cycleDutyOn(rota, date).parts.map((part) => filledIn.get(wallKey(part)));
    const isAhead = (part?: TimeBlock): part is TimeBlock =>
      part !== undefined && epochOf(part.start) > epochOf(now);
    if (!parts.every(isAhead) || date < dateOf(now)) settled.add(date);
    else if (parts.length > 0) untouched.push(parts);
  }
  return { untouched, settled };
}

/**
 * Ends every rota before a date, and goes on from there with `next`, if any. Swaps, sick days, duties from
 * elsewhere and those that have begun all stay as they are.
 */
export function changeRota(
  rotas: readonly Rota[],
  from: PlainDate,
  next: Cycle | null,
  blocks: readonly TimeBlock[],
  now: Instant,
): RotaChange {
  const ending = rotas.filter(({ until }) => until >= from);
  const work = blocksOfKind(blocks, 'work');
  const { untouched, settled } = stateOfRotas(
    ending,
    datesIn({ from, to: lastDateOf(from, ending) }),
    work,
    now,
  );
  const freed = new Set(untouched.flat());
  const staying = work.filter((block) => !freed.has(block));
  const taken = new SpanIndex<Span>(staying);
  for (const duty of dutiesOf(staying)) settled.add(dateOf(duty.start));

  const duties: RosterDuty[] = [];
  let kept = 0;
  for (const date of next ? datesIn({ from, to: next.until }) : []) {
    const duty = cycleDutyOn(next!, date);
    if (settled.has(date) || taken.meetsAny(duty.parts) || partsProblem(duty.parts)) kept++;
    else if (duty.parts.length > 0) {
      duties.push(duty);
      taken.add(duty.parts);
    }
  }

  // A block that both cycles share need not be written again.
  const wanted = blocksOf(duties);
  const [before, after] = [new Set([...freed].map(namedKey)), new Set(wanted.map(namedKey))];
  return {
    added: wanted.filter((block) => !before.has(namedKey(block))),
    removed: [...freed].filter((block) => !after.has(namedKey(block))),
    shortened: ending
      .filter((rota) => rota.from < from)
      .map((rota) => ({ ...rota, until: plusDays(from, -1) })),
    dropped: ending.filter((rota) => rota.from >= from),
    counts: { filled: duties.length, cleared: untouched.length, kept },
  };
}

import type { TimeBlock } from '../records';
import { crossesMidnight } from '../shifts/blocks';
import { blocksOfKind, dutiesOf, isNap } from '../shifts/duties';
import { plusDays, type DateRange, type PlainDate } from '../time/dates';
import { clockOf, dateOf, epochOf, HOUR_MS, type Instant } from '../time/instants';

/** What decides where a diary day ends. */
export interface DayRules {
  nightShiftAsOneDay: boolean;
  /** Those that touch `blockRangeFor` the days in question. Each array is indexed once, so keep passing the same. */
  timeBlocks: readonly TimeBlock[];
}

const BED_WITHIN_MS = 6 * HOUR_MS;
const WIND_DOWN_MS = 2 * HOUR_MS;
const LATEST_BEDTIME = '12:00';

/** The dates whose shifts and sleeps decide what counts to these diary days. */
export function blockRangeFor({ from, to }: DateRange): DateRange {
  return { from: plusDays(from, -1), to: plusDays(to, 2) };
}

/** The moment on `date` until which the day before runs on; -Infinity if it ended at midnight. */
function turnoverOn(date: PlainDate, nearby: readonly TimeBlock[]): number {
  const duties = dutiesOf(nearby);
  const sleeps = blocksOfKind(nearby, 'sleep').filter((sleep) => !isNap(sleep) && dateOf(sleep.end) >= date);
  const moments: number[] = [];

  const night = duties.find((duty) => dateOf(duty.start) < date && crossesMidnight(duty));
  if (night) {
    const signOff = epochOf(night.end);
    const bed = sleeps.find(
      ({ start, end }) => epochOf(end) > signOff && epochOf(start) <= signOff + BED_WITHIN_MS,
    );
    moments.push(signOff, bed ? epochOf(bed.start) : signOff + WIND_DOWN_MS);
  }

  const bedtime = sleeps[0]?.start;
  if (bedtime && dateOf(bedtime) === date && clockOf(bedtime) < LATEST_BEDTIME) {
    const workedFirst = duties.some(
      ({ start }) => dateOf(start) === date && epochOf(start) < epochOf(bedtime),
    );
    if (!workedFirst) moments.push(epochOf(bedtime));
  }
  return Math.max(...moments);
}

type Turnovers = (date: PlainDate) => number;

/** Works out each date once, from its neighbours alone, so an entry costs the same in a diary of any length. */
function turnoversOf(blocks: readonly TimeBlock[]): Turnovers {
  const startingOn = new Map<PlainDate, TimeBlock[]>();
  for (const block of blocks) {
    startingOn.set(dateOf(block.start), [...(startingOn.get(dateOf(block.start)) ?? []), block]);
  }
  const known: Record<PlainDate, number> = {};
  const near = (date: PlainDate): TimeBlock[] =>
    [-1, 0, 1].flatMap((days) => startingOn.get(plusDays(date, days)) ?? []);
  return (date) => (known[date] ??= turnoverOn(date, near(date)));
}

const turnovers = new WeakMap<readonly TimeBlock[], Turnovers>();

/** The diary day that a meal, an activity or the present moment belongs to. */
export function diaryDayOf(instant: Instant, { nightShiftAsOneDay, timeBlocks }: DayRules): PlainDate {
  const date = dateOf(instant);
  if (!nightShiftAsOneDay) return date;
  if (!turnovers.has(timeBlocks)) turnovers.set(timeBlocks, turnoversOf(timeBlocks));
  return epochOf(instant) < turnovers.get(timeBlocks)!(date) ? plusDays(date, -1) : date;
}

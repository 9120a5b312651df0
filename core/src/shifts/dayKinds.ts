import type { TimeBlock } from '../records';
import type { PlainDate } from '../time/dates';
import { clockOf, dateOf } from '../time/instants';
import { spanMinutes, type Span } from './blocks';
import { dutiesOf, type Duty } from './duties';

export const DAY_KINDS = ['early', 'day', 'late', 'night', 'off'] as const;
export type DayKind = (typeof DAY_KINDS)[number];

export const DAY_KIND_NAMES: Record<DayKind, string> = {
  early: 'Early',
  day: 'Day',
  late: 'Late',
  night: 'Night',
  off: 'Off',
};

const DEAD_OF_NIGHT = '03:00';
const MORNING = '06:00';
const EVENING = '21:00';
const LATE_PAST_MIDNIGHT = { startsBefore: '20:00', endsBy: '02:00' };

/** It ends from 00:00 to 06:00, or is under way from 03:00 until after 06:00. */
export function isNightDuty({ start, end }: Span): boolean {
  return clockOf(end) <= MORNING || dateOf(start) < dateOf(end) || clockOf(start) <= DEAD_OF_NIGHT;
}

/** Set among the nights, the ordinary sleep after a 15:25–00:34 would hide their short ones. */
function isLatePastMidnight({ start, end }: Span): boolean {
  const { startsBefore, endsBy } = LATE_PAST_MIDNIGHT;
  return dateOf(start) < dateOf(end) && clockOf(start) < startsBefore && clockOf(end) <= endsBy;
}

/** The kind of a whole duty, from sign-on to sign-off. No duty is a day off. */
export function kindOfDuty(duty: Span | undefined): DayKind {
  if (!duty) return 'off';
  if (isLatePastMidnight(duty)) return 'late';
  if (isNightDuty(duty)) return 'night';
  if (clockOf(duty.start) < MORNING) return 'early';
  return clockOf(duty.end) > EVENING ? 'late' : 'day';
}

/** The duty that starts on each date; of two, the longer. */
export function dutiesByDate(blocks: readonly TimeBlock[]): Map<PlainDate, Duty> {
  const byDate = new Map<PlainDate, Duty>();
  for (const duty of dutiesOf(blocks)) {
    const other = byDate.get(dateOf(duty.start));
    if (!other || spanMinutes(duty) > spanMinutes(other)) byDate.set(dateOf(duty.start), duty);
  }
  return byDate;
}

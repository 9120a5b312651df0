import type { TimeBlock } from '../records';
import { dayNumber, type PlainDate } from '../time/dates';
import { dateOf, DAY_MINUTES, minuteOn, wallMinute } from '../time/instants';
import { spanMinutes } from './blocks';
import { blocksOfKind, dutiesOf, isNap } from './duties';

// Times here are minutes from the midnight that opens the day of waking; negative on the evening before.

/** The end of the duty before a day's sleep and the start of the one after, where there are any. */
export interface WorkAround {
  signOff?: number;
  signOn?: number;
}

/** A date's main sleep, by night or by day. */
export interface Night extends WorkAround {
  bed: number;
  wake: number;
}

export interface SleepHistory {
  /** By date of waking, oldest first. */
  nights: Map<PlainDate, Night>;
  workAround(day: PlainDate): WorkAround;
}

/** How far off habits, the last shift and the next duty are looked for. */
export const HABIT_DAYS = 28;
/** A duty that starts before 03:00 comes before that day's sleep; a later one comes after it. */
export const EARLIEST_MORNING_DUTY = 3 * 60;
/** From waking to sign-on, and from sign-off to bed, until the driver's own is known. */
export const TRAVEL_MINUTES = 60;
const SIMILAR_MINUTES = 120;
const ALARM_WITHIN_MINUTES = 150;
const LATE_SIGN_OFF = -60;

export function isSimilar(a: number | undefined, b: number | undefined): boolean {
  return a === undefined || b === undefined ? a === b : Math.abs(a - b) <= SIMILAR_MINUTES;
}

/** A sign-off from 23:00 on moves the sleep after it. */
export function followsLateWork({ signOff = -Infinity }: WorkAround): boolean {
  return signOff >= LATE_SIGN_OFF;
}

export function minutesUpBeforeWork({ wake, signOn = Infinity }: Night): number {
  return signOn - wake;
}

export function endedByAlarm(night: Night): boolean {
  return minutesUpBeforeWork(night) <= ALARM_WITHIN_MINUTES;
}

export function sleepHistoryOf(blocks: readonly TimeBlock[]): SleepHistory {
  const duties = dutiesOf(blocks).map(({ start, end }) => ({ on: wallMinute(start), off: wallMinute(end) }));

  function workAround(day: PlainDate): WorkAround {
    const midnight = dayNumber(day) * DAY_MINUTES;
    const edge = midnight + EARLIEST_MORNING_DUTY;
    const before = duties.findLast(({ on }) => on < edge && on >= edge - DAY_MINUTES);
    const after = duties.find(({ on }) => on >= edge && on < edge + DAY_MINUTES);
    return { signOff: before && before.off - midnight, signOn: after && after.on - midnight };
  }

  const nights = new Map<PlainDate, Night>();
  for (const sleep of blocksOfKind(blocks, 'sleep')) {
    const day = dateOf(sleep.end);
    const other = nights.get(day);
    if (isNap(sleep) || (other && other.wake - other.bed > spanMinutes(sleep))) continue;
    nights.set(day, { bed: minuteOn(day, sleep.start), wake: minuteOn(day, sleep.end), ...workAround(day) });
  }
  return { nights, workAround };
}

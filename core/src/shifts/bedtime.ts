import type { TimeBlock } from '../records';
import { clockOf, dateOf, DAY_MINUTES, minutesFromTo, plusMinutes, type Instant } from '../time/instants';
import type { Span } from './blocks';
import { blocksOfKind, isNap } from './duties';
import { hasBegun } from './lastBlocks';
import {
  EARLIEST_MORNING_DUTY,
  endedByAlarm,
  followsLateWork,
  isSimilar,
  minutesUpBeforeWork,
  sleepHistoryOf,
  TRAVEL_MINUTES,
  type Night,
} from './nights';
import { likelySleep } from './sleepHabit';

export const FULL_SLEEP_MINUTES = 8 * 60;
const HABIT_MORNINGS = 5;
const DAYTIME = { from: '07:00', to: '16:00' };
const SMALL_HOURS = { from: '02:00', to: DAYTIME.from };
const CLOSE_MINUTES = 120;

export interface BedtimeHint {
  /** The bedtime that gives a full sleep. Null where it has passed at work, or at no cost. */
  bedtime: Instant | null;
  /** A full sleep, or as much of one as still fits in. */
  minutesLeft: number;
  /** Any ordinary bedtime will do, and naming the latest would read as advice to stay up. */
  isAmple?: true;
}

/** The usual time from waking to sign-on after these nights. */
function usualMinutesUp(nights: readonly Night[]): number | undefined {
  const known = nights
    .map(minutesUpBeforeWork)
    .filter((minutes) => minutes >= 0 && minutes < DAY_MINUTES)
    .slice(-HABIT_MORNINGS)
    .sort((a, b) => a - b);
  return known[Math.floor((known.length - 1) / 2)];
}

/** When to be in bed before the next duty. Null when that is over a day away, or the sleep is over. */
export function bedtimeBefore(duty: Span, blocks: readonly TimeBlock[], now: Instant): BedtimeHint | null {
  if (minutesFromTo(now, duty.start) >= DAY_MINUTES) return null;
  const history = sleepHistoryOf(blocks);
  const nights = [...history.nights.values()];
  const work = history.workAround(dateOf(plusMinutes(duty.start, -EARLIEST_MORNING_DUTY)));
  const alike = nights.filter(
    (night) => isSimilar(night.signOn, work.signOn) && followsLateWork(night) === followsLateWork(work),
  );
  const toGetReady =
    usualMinutesUp(alike.filter(endedByAlarm)) ??
    usualMinutesUp(nights.filter(endedByAlarm)) ??
    TRAVEL_MINUTES;
  // Whoever is usually up for hours before such a duty can sleep on, until the alarm.
  const alarm = plusMinutes(duty.start, -toGetReady);
  const waking = plusMinutes(duty.start, -(usualMinutesUp(alike) ?? toGetReady));
  const bedtime = plusMinutes(waking, -FULL_SLEEP_MINUTES);

  const begun = blocks.filter((block) => hasBegun(block, now));
  const sleep = likelySleep(blocks, now) ?? blocksOfKind(begun, 'sleep').findLast((block) => !isNap(block));
  const hasSlept = sleep && (dateOf(sleep.end) === dateOf(waking) || minutesFromTo(bedtime, sleep.end) > 0);
  // Nobody spends the day in bed before a first night.
  const isDaytime = clockOf(bedtime) > DAYTIME.from && clockOf(bedtime) < DAYTIME.to;
  if (hasSlept || (isDaytime && !followsLateWork(work)) || isNap({ start: now, end: alarm })) return null;

  const isInSmallHours = clockOf(bedtime) >= SMALL_HOURS.from && clockOf(bedtime) <= SMALL_HOURS.to;
  const isPastUsualHours = isInSmallHours || followsLateWork(work);
  if (isPastUsualHours && alike.length === 0 && minutesFromTo(now, bedtime) > CLOSE_MINUTES) {
    return { bedtime, minutesLeft: FULL_SLEEP_MINUTES, isAmple: true };
  }

  const minutesLeft = Math.min(FULL_SLEEP_MINUTES, minutesFromTo(now, alarm));
  const wasAtWork = begun.some(({ kind, end }) => kind === 'work' && minutesFromTo(bedtime, end) > 0);
  const passedAtNoCost = minutesFromTo(bedtime, now) > 0 && minutesLeft === FULL_SLEEP_MINUTES;
  return { bedtime: wasAtWork || passedAtNoCost ? null : bedtime, minutesLeft };
}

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
  type WorkAround,
} from './nights';
import { likelySleep } from './sleepHabit';

export const FULL_SLEEP_MINUTES = 8 * 60;
const HABIT_MORNINGS = 5;
const DAYTIME = { from: '07:00', to: '16:00' };

export interface BedtimeHint {
  /** The bedtime that gives a full sleep. Null where the driver was still at work then. */
  bedtime: Instant | null;
  /** A full sleep until bedtime, and less from then on. */
  minutesLeft: number;
}

/** The driver's usual time from waking to sign-on: before duties like this one, or else on any morning with an alarm. */
function usualMinutesUp(work: WorkAround, nights: readonly Night[]): number {
  const alike = nights.filter(
    (night) => isSimilar(night.signOn, work.signOn) && followsLateWork(night) === followsLateWork(work),
  );
  const known = (alike.length > 0 ? alike : nights.filter(endedByAlarm))
    .map(minutesUpBeforeWork)
    .filter((minutes) => minutes >= 0 && minutes < DAY_MINUTES)
    .slice(-HABIT_MORNINGS)
    .sort((a, b) => a - b);
  return known[Math.floor((known.length - 1) / 2)] ?? TRAVEL_MINUTES;
}

/** When to be in bed before the next duty. Null when that is over a day away, or the sleep is over. */
export function bedtimeBefore(duty: Span, blocks: readonly TimeBlock[], now: Instant): BedtimeHint | null {
  const { nights, workAround } = sleepHistoryOf(blocks);
  const work = workAround(dateOf(plusMinutes(duty.start, -EARLIEST_MORNING_DUTY)));
  const alarm = plusMinutes(duty.start, -usualMinutesUp(work, [...nights.values()]));
  const bedtime = plusMinutes(alarm, -FULL_SLEEP_MINUTES);

  const begun = blocks.filter((block) => hasBegun(block, now));
  const sleep = likelySleep(blocks, now) ?? blocksOfKind(begun, 'sleep').findLast((block) => !isNap(block));
  const hasSlept = sleep && (dateOf(sleep.end) === dateOf(alarm) || minutesFromTo(bedtime, sleep.end) > 0);
  // Nobody spends the day in bed before a first night.
  const isIdle = !followsLateWork(work) && clockOf(bedtime) > DAYTIME.from && clockOf(bedtime) < DAYTIME.to;
  const isInReach = minutesFromTo(now, bedtime) < DAY_MINUTES && !isNap({ start: now, end: alarm });
  if (hasSlept || isIdle || !isInReach) return null;

  const wasAtWork = begun.some(({ kind, end }) => kind === 'work' && minutesFromTo(bedtime, end) > 0);
  return {
    bedtime: wasAtWork ? null : bedtime,
    minutesLeft: Math.min(FULL_SLEEP_MINUTES, minutesFromTo(now, alarm)),
  };
}

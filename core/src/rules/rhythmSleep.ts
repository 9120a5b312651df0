import { meanOf, roundHalfUp } from '../numbers';
import type { TimeBlock } from '../records';
import { totalMinutes } from '../shifts/blockWeek';
import { isNightDuty } from '../shifts/dayKinds';
import { dutiesOf, isNap } from '../shifts/duties';
import { isInRange } from '../time/dates';
import { dateOf, epochOf, minutesFromTo, type Instant } from '../time/instants';
import { isOver, RHYTHM, rhythmPeriod, sleepsUntil } from './rhythmDays';

export interface MeanSleep {
  hours: number;
  days: number;
  low: boolean;
}

export interface SleepAfterNights {
  /** The nights that a sleep has followed, or no longer can. */
  shifts: number;
  withSleep: number;
  /** Minutes from sign-off to sleep; null where none followed. */
  latest: number | null;
  mean: number | null;
  /** Whether a night is over whose sleep may still come. */
  awaited: boolean;
}

/** Takes each day's minutes. */
export function meanSleep(minutes: readonly number[]): MeanSleep | null {
  if (minutes.length === 0) return null;
  const exact = meanOf(minutes, Number)! / 60;
  const low = exact < RHYTHM.lowSleepHours;
  // A warning never stands beside a figure that was rounded onto the limit.
  const hours = roundHalfUp(low ? Math.min(exact, RHYTHM.lowSleepHours - 0.1) : exact, 1);
  return { hours, days: minutes.length, low };
}

/** The minutes of some sleeps of one date, or null if its main sleep is missing or still to come. */
export function minutesSlept(sleeps: readonly TimeBlock[], now: Instant): number | null {
  const minutes = totalMinutes(sleeps);
  const awaited = sleeps.every((sleep) => isNap(sleep) && dateOf(sleep.end) === dateOf(now));
  return awaited || minutes < RHYTHM.onlyNapsBelowMinutes ? null : minutes;
}

export function sleepAfterNights(blocks: readonly TimeBlock[], now: Instant): SleepAfterNights {
  const period = rhythmPeriod(now);
  const sleeps = sleepsUntil(blocks, now);
  const nights = dutiesOf(blocks).flatMap((duty, index, duties) => {
    if (!isNightDuty(duty) || !isOver(duty, now) || !isInRange(dateOf(duty.start), period)) return [];
    const next = duties[index + 1];
    const isInTime = (moment: Instant): boolean =>
      minutesFromTo(duty.end, moment) <= RHYTHM.sleepAfterNightHours * 60 &&
      (!next || epochOf(moment) < epochOf(next.start));
    const sleep = sleeps.find(({ start, end }) => epochOf(end) > epochOf(duty.end) && isInTime(start));
    const gap = sleep ? Math.max(0, minutesFromTo(duty.end, sleep.start)) : null;
    return [{ gap, awaited: !sleep && isInTime(now) }];
  });
  const gaps = nights.filter(({ awaited }) => !awaited).map(({ gap }) => gap);
  const known = gaps.filter((gap) => gap !== null);
  return {
    shifts: gaps.length,
    withSleep: known.length,
    latest: gaps.at(-1) ?? null,
    mean: meanOf(known, Number),
    awaited: gaps.length < nights.length,
  };
}

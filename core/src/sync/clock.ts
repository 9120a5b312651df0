import { daysFromTo, plusDays, type PlainDate } from '../time/dates';
import { dateOf, epochOf, MINUTE_MS, type Instant } from '../time/instants';

const TOLERANCE_MS = 10 * MINUTE_MS;
/** A sign-in lasts no longer without a call, so a change that claims to be older has a wrong date. */
const LONGEST_WAIT_DAYS = 90;

export interface DeviceClock {
  /** Negative if it is behind, and 0 if it is near enough. */
  aheadMs: number;
  /** The true date where the device is. */
  today: PlainDate;
  /** The date that the device shows. */
  shows: PlainDate;
}

export function deviceClock(sentAt: Instant, nowMs: number): DeviceClock {
  const differenceMs = epochOf(sentAt) - nowMs;
  const aheadMs =
    Math.abs(differenceMs) < TOLERANCE_MS ? 0 : Math.round(differenceMs / MINUTE_MS) * MINUTE_MS;
  const wallMs = epochOf(`${sentAt.slice(0, 16)}Z`);
  return { aheadMs, today: dateOf(new Date(wallMs - aheadMs).toISOString()), shows: dateOf(sentAt) };
}

/** The date from which a change counts, whatever the clock showed when it was made. */
export function trueDate(changedOn: PlainDate, { today, shows }: DeviceClock): PlainDate {
  const daysWaited = daysFromTo(changedOn, shows);
  return daysWaited < 0 || daysWaited > LONGEST_WAIT_DAYS ? today : plusDays(today, -daysWaited);
}

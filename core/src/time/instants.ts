import { dayNumber, type PlainDate } from './dates';
import { deviceZone, wallText } from './zones';

/** ISO 8601 with the UTC offset at which it was logged, so it keeps its wall-clock time for good. */
export type Instant = string;
/** A wall-clock time, `HH:mm`. It sorts as text. */
export type Clock = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MINUTES = 24 * 60;

export function epochOf(instant: Instant): number {
  return Date.parse(instant);
}

export function dateOf(instant: Instant): PlainDate {
  return instant.slice(0, 10);
}

export function clockOf(instant: Instant): Clock {
  return instant.slice(11, 16);
}

export function minuteOfDay(clock: Clock): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));
}

/** The time of day so many minutes after a midnight, or before it. */
export function clockAtMinute(minute: number): Clock {
  const inDay = ((minute % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
  return [Math.floor(inDay / 60), inDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function minutesFromTo(start: Instant, end: Instant): number {
  return (epochOf(end) - epochOf(start)) / MINUTE_MS;
}

/** Minutes since 1970 by the wall clock alone, as if no clock ever changed. */
export function wallMinute(instant: Instant): number {
  return epochOf(`${instant.slice(0, 16)}:00Z`) / MINUTE_MS;
}

/** Wall-clock minutes from the midnight that opens a date; negative before it. */
export function minuteOn(date: PlainDate, instant: Instant): number {
  return wallMinute(instant) - dayNumber(date) * DAY_MINUTES;
}

/** A moment as this device's time zone shows it. */
export function localInstant(moment: Date | number): Instant {
  const offset = Math.round(deviceZone().offsetAt(Number(moment)) / MINUTE_MS);
  const suffix = offset === 0 ? 'Z' : (offset < 0 ? '-' : '+') + clockAtMinute(Math.abs(offset));
  return wallText(Number(moment) + offset * MINUTE_MS) + suffix;
}

/** So much elapsed time later, in this device's zone. */
export function plusMinutes(instant: Instant, minutes: number): Instant {
  return localInstant(epochOf(instant) + minutes * MINUTE_MS);
}

/** A `Date` that formats as this date and time. For the moment itself, use `instantAt`. */
export function localMoment(date: PlainDate, clock: Clock = '12:00'): Date {
  return new Date(`${date}T${clock}:00`);
}

export function instantAt(date: PlainDate, clock: Clock): Instant {
  return localInstant(deviceZone().momentOf(epochOf(`${date}T${clock}:00Z`)));
}

/** Whether this device's clock showed the same time at that moment. */
function isLocal(instant: Instant): boolean {
  return localInstant(epochOf(instant)).startsWith(instant.slice(0, 16));
}

/**
 * Another wall-clock time in the zone of `original`. A time logged elsewhere keeps its offset, and so does
 * one in the hour that the clocks repeat.
 */
export function editedInstant(original: Instant | undefined, date: PlainDate, clock: Clock): Instant {
  if (original === undefined) return instantAt(date, clock);
  if (dateOf(original) === date && clockOf(original) === clock) return original;
  const sameOffset = original.replace(/^.{10}T[\d:.]+/, `${date}T${clock}:00`);
  return isLocal(original) && !isLocal(sameOffset) ? instantAt(date, clock) : sameOffset;
}

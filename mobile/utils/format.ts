import { roundHalfUp } from '@driver-health/core/numbers';
import type { Span } from '@driver-health/core/shifts/blocks';
import { daysFromTo, type PlainDate } from '@driver-health/core/time/dates';
import { clockOf, localMoment } from '@driver-health/core/time/instants';
import { format } from 'date-fns/format';

/** A date in a date-fns pattern; by default `Wed 6 Jan`. */
export function dateText(date: PlainDate, pattern = 'EEE d MMM'): string {
  return format(localMoment(date), pattern);
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function nearDayName(date: PlainDate, today: PlainDate): string | undefined {
  return NEAR_DAYS[daysFromTo(today, date)];
}

/** `Today`, `Yesterday`, `Mon 4 Jan`, or with the year when it lies far off. */
export function dayText(date: PlainDate, today: PlainDate): string {
  const farOff = Math.abs(daysFromTo(today, date)) > 180;
  return nearDayName(date, today) ?? dateText(date, farOff ? 'EEE d MMM yyyy' : undefined);
}

/** `45 min`, `8 h`, `7 h 30 min`. */
export function durationText(minutes: number): string {
  const whole = roundHalfUp(minutes);
  const [hours, rest] = [Math.floor(whole / 60), whole % 60];
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}

export function spanText({ start, end }: Span): string {
  return `${clockOf(start)}–${clockOf(end)}`;
}

export function oneDecimal(value: number): string {
  return roundHalfUp(value, 1).toFixed(1);
}

export function kgText(kg: number): string {
  return `${oneDecimal(kg)} kg`;
}

export function kcalText(kcal: number): string {
  return `${roundHalfUp(kcal)} kcal`;
}

/** `1 day`, `3 days`. */
export function countText(count: number, noun: string, plural = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : plural}`;
}

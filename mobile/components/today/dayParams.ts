import type { PlainDate } from '@driver-health/core/time/dates';

/** A form opened from today gets no date, so that it follows the clock past midnight. */
export function dayParams(day: PlainDate, today: PlainDate): { date?: PlainDate } {
  return day === today ? {} : { date: day };
}

/** A calendar date, `YYYY-MM-DD`. It belongs to no time zone, and sorts as text. */
export type PlainDate = string;
/** `YYYY-MM`. */
export type Month = string;

export interface DateRange {
  from: PlainDate;
  to: PlainDate;
}

export const DAY_MS = 86_400_000;

/** Days since 1 January 1970. UTC serves only as a calendar without clock changes. */
export function dayNumber(date: PlainDate): number {
  return Date.parse(date) / DAY_MS;
}

export function dateFromDayNumber(day: number): PlainDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function plusDays(date: PlainDate, days: number): PlainDate {
  return dateFromDayNumber(dayNumber(date) + days);
}

export function daysFromTo(from: PlainDate, to: PlainDate): number {
  return dayNumber(to) - dayNumber(from);
}

export function datesIn({ from, to }: DateRange): PlainDate[] {
  return Array.from({ length: daysFromTo(from, to) + 1 }, (_, index) => plusDays(from, index));
}

export function isInRange(date: PlainDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** The `days` dates that end with `last`. */
export function periodEnding(last: PlainDate, days: number): DateRange {
  return { from: plusDays(last, 1 - days), to: last };
}

export function daysAround(date: PlainDate, days: number): DateRange {
  return { from: plusDays(date, -days), to: plusDays(date, days) };
}

/** The week, Monday to Sunday, that holds the date. */
export function weekOf(date: PlainDate): DateRange {
  const from = plusDays(date, -((new Date(date).getUTCDay() + 6) % 7));
  return { from, to: plusDays(from, 6) };
}

/** In order, each once. */
export function weeksHolding(dates: readonly PlainDate[]): DateRange[] {
  return [...new Set(dates.map((date) => weekOf(date).from))].sort().map(weekOf);
}

export function monthOf(date: PlainDate): Month {
  return date.slice(0, 7);
}

export function plusMonths(month: Month, months: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

export function rangeOfMonth(month: Month): DateRange {
  return { from: `${month}-01`, to: plusDays(`${plusMonths(month, 1)}-01`, -1) };
}

export function monthsIn({ from, to }: DateRange): Month[] {
  const months: Month[] = [];
  for (let month = monthOf(from); month <= monthOf(to); month = plusMonths(month, 1)) months.push(month);
  return months;
}

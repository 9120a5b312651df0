import type { Reading } from '../input/reading';
import { dateFromDayNumber, dayNumber, type PlainDate } from '../time/dates';
import { ask, type DateOrder } from './outcome';
import type { WrittenDate } from './writtenDates';

interface DateSetting {
  today: PlainDate;
  dateOrder: DateOrder | undefined;
  /** Dates without a year lie behind us, and not just near today. */
  past?: boolean;
}

type Column = readonly (WrittenDate | undefined)[];
/** Day numbers, with NaN where there is none. */
type Days = number[];

const DAY_MS = 86_400_000;
const NEAR_YEARS = [0, 1, -1, 2, -2];

const weekdayOf = (day: number): number => (day + 4) % 7;
const isDay = (day: number): boolean => day >= 0;

function dayOf(year: number, month: number, day: number): number {
  const moment = new Date(Date.UTC(year, month - 1, day));
  return moment.getUTCMonth() === month - 1 ? moment.getTime() / DAY_MS : NaN;
}

/** A date without a year lies nearest to the one before it, and a weekday alone is the next such day. */
function daysOf(column: Column, order: DateOrder, firstYear: number): Days {
  let before = NaN;
  function place({ year, month, day, swappable, weekday }: WrittenDate): number {
    if (month === undefined || day === undefined) return before + ((weekday! - weekdayOf(before) + 7) % 7);
    const inYear = (chosen: number): number =>
      swappable && order === 'monthFirst' ? dayOf(chosen, day, month) : dayOf(chosen, month, day);
    if (year !== undefined || !isDay(before)) return inYear(year ?? firstYear);
    const yearBefore = new Date(before * DAY_MS).getUTCFullYear();
    return (
      NEAR_YEARS.map((step) => inYear(yearBefore + step)).find((near) => Math.abs(near - before) <= 183) ??
      NaN
    );
  }
  return column.map((written) => {
    const day = written ? place(written) : NaN;
    if (isDay(day)) before = day;
    return day;
  });
}

function fits(written: WrittenDate | undefined, day: number): boolean {
  return isDay(day) && (written?.weekday ?? weekdayOf(day)) === weekdayOf(day);
}

/** Starts in the year that suits the most weekdays and, among equals, lies nearest to today. */
function likeliestDays(column: Column, order: DateOrder, { today, past }: DateSetting): Days {
  const [thisYear, now] = [Number(today.slice(0, 4)), dayNumber(today)];
  if (column.find((written) => written?.day)?.year) return daysOf(column, order, thisYear);
  const tries = NEAR_YEARS.map((step) => {
    const days = daysOf(column, order, thisYear + step);
    const fitting = days.filter((day, row) => fits(column[row], day) && !(past && day > now));
    return { days, count: fitting.length, distance: Math.abs((fitting[fitting.length >> 1] ?? now) - now) };
  });
  return tries.sort((a, b) => b.count - a.count || a.distance - b.distance)[0]!.days;
}

/** The order is settled when some date fits it alone, and none fits only the other. */
function settledDays(column: Column, setting: DateSetting): Days {
  if (setting.dateOrder || !column.some((written) => written?.swappable)) {
    return likeliestDays(column, setting.dateOrder ?? 'dayFirst', setting);
  }
  const dayFirst = likeliestDays(column, 'dayFirst', setting);
  const monthFirst = likeliestDays(column, 'monthFirst', setting);
  const fitsAlone = (days: Days, others: Days): boolean =>
    column.some((written, row) => fits(written, days[row]!) && !fits(written, others[row]!));
  const forDayFirst = fitsAlone(dayFirst, monthFirst);
  if (forDayFirst !== fitsAlone(monthFirst, dayFirst)) return forDayFirst ? dayFirst : monthFirst;

  const open = dayFirst.findIndex(
    (day, row) => isDay(day) && isDay(monthFirst[row]!) && day !== monthFirst[row],
  );
  if (open < 0) return dayFirst.map((day, row) => (isDay(day) ? day : monthFirst[row]!));
  return ask({
    about: 'dateOrder',
    example: column[open]!.text,
    readings: {
      dayFirst: dateFromDayNumber(dayFirst[open]!),
      monthFirst: dateFromDayNumber(monthFirst[open]!),
    },
  });
}

/** Reads a file's dates together, since one of them can settle the order or the year of all. */
export function settleDates(column: Column, setting: DateSetting): Reading<PlainDate>[] {
  return settledDays(column, setting).map((day, row) => {
    const written = column[row];
    if (!isDay(day)) return { error: written?.day === undefined ? 'No date' : 'No such date' };
    const doubtful = written!.year === undefined && !fits(written, day);
    return doubtful ? { error: 'The weekday does not fit the date' } : { value: dateFromDayNumber(day) };
  });
}

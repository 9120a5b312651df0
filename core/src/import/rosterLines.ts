import type { PlainDate } from '../time/dates';
import type { TableRow } from './table';
import { inLocalTime, takeDate, weekdayNamed, type TitleMonth, type WrittenDate } from './writtenDates';
import { takeLoneTimes, takeRanges, type WrittenRange } from './writtenTimes';

/** What one row of a roster says, before its date is settled. */
export interface WrittenDuty {
  date?: WrittenDate;
  endDate?: WrittenDate;
  /** It has no date of its own, and belongs to the one above. */
  continues: boolean;
  /** Null where there are times, but not which of them start and end the duty. */
  ranges: WrittenRange[] | null;
  title: string;
}

const TIME_LABELS =
  /\b(?:(?:sign|book)[- ]?o(?:n|ff)|start|finish|ende?|beginn?|from|to|von|bis|van|tot|(?:meal )?break|pau[sz]e)\b:?/gi;
/** `15-19 Mar` or `15.-19.03.` */
const SPAN_OF_DAYS = /^\D*\d{1,2}\.? ?[-–] ?\d{1,2}(\.\d|\.? ?[a-z]{3})/i;

function paired(times: readonly string[]): WrittenRange[] | null {
  if (times.length % 2 === 1) return null;
  return times.flatMap((start, index) => (index % 2 === 0 ? [{ start, end: times[index + 1]! }] : []));
}

function titleOf(rest: string): string {
  const words = rest
    .replace(/\bon\W+off\b/i, '')
    .replace(TIME_LABELS, ' ')
    .split(/[\s,;|()]+/);
  return words.filter((word) => /[\p{L}\d]/u.test(word) && weekdayNamed(word) === undefined).join(' ');
}

/** Reads a row by what it holds, in any order: a date, times, and the rest as its name. */
export function dutyInLine(row: TableRow, month?: TitleMonth): WrittenDuty {
  const { date, rest: undated } = takeDate(inLocalTime(row.text), month);
  const second = takeDate(undated);
  const endDate = second.date?.year === undefined ? undefined : second.date;
  const text = endDate ? second.rest.replace(/ +/g, ' ') : undated;

  const ranged = takeRanges(text);
  const lone = ranged.ranges.length === 0 ? takeLoneTimes(text) : undefined;
  const { rest } = lone ?? ranged;
  // Further columns of times could as well be a break's length or the paid hours.
  const unclear = lone && lone.times.length > 2 && row.cells.length > lone.times.length;
  const hasMoreDates =
    date && (SPAN_OF_DAYS.test(row.text) || /\d.*[a-z]|[a-z].*\d/i.test(takeDate(rest).date?.text ?? ''));
  return {
    date,
    endDate,
    continues: !date && !/^\W*\d/.test(rest),
    ranges: unclear || hasMoreDates ? null : lone ? paired(lone.times) : ranged.ranges,
    title: titleOf(rest),
  };
}

/** In `15 Mar 21 05:44-13:00`, 21 is a duty's number unless the other lines bear it out as a year. */
export function withDutyNumbers<Line extends WrittenDuty>(lines: Line[], today: PlainDate): Line[] {
  const thisYear = Number(today.slice(0, 4));
  const years = lines.flatMap(({ date, ranges }) =>
    date?.day && ranges?.length ? (date.year ?? thisYear) : [],
  );
  if (years.every((year, index) => Math.abs(year - (years[index - 1] ?? year)) <= 1)) return lines;
  return lines.map((line) =>
    line.date?.looseYear
      ? { ...line, date: { ...line.date, year: undefined }, title: `${line.date.looseYear} ${line.title}` }
      : line,
  );
}

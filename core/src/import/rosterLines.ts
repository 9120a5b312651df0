import { cellAt, squeezed, type TableRow } from './table';
import {
  holdsDate,
  inLocalTime,
  takeDate,
  weekdayNamed,
  type TitleMonth,
  type WrittenDate,
} from './writtenDates';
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
const FEWEST_DAYS_ACROSS = 5;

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
  return {
    date,
    endDate,
    continues: !date && !/^\W*\d/.test(rest),
    ranges: unclear ? null : lone ? paired(lone.times) : ranged.ranges,
    title: titleOf(rest),
  };
}

/** A table with its days side by side, as one row for each day. Null for any other table. */
export function daysAcross(rows: readonly TableRow[]): TableRow[] | null {
  const isDay = (cell: string): boolean => {
    const { date, rest } = takeDate(cell);
    return date !== undefined && rest === '' && !/^\d+\.\d+$/.test(cell);
  };
  const heads = rows.filter(
    ({ cells }) =>
      cells.length >= FEWEST_DAYS_ACROSS &&
      isDay(cells[3]!) &&
      cells.filter(isDay).length >= FEWEST_DAYS_ACROSS,
  );
  if (heads.length === 0) return null;

  const lineOf = ({ line }: TableRow, ...texts: string[]): TableRow => {
    const text = squeezed(texts.join(' '));
    return { line, text, cells: [text] };
  };
  const days = heads.flatMap((head, index) => {
    const below = rows.filter(({ line }) => line > head.line && line < (heads[index + 1]?.line ?? Infinity));
    const columns = head.cells.flatMap((cell, column) => (isDay(cell) ? [column] : []));
    const daysOf = (week: readonly TableRow[]): TableRow[] =>
      columns.map((column) => lineOf(week[0] ?? head, ...[head, ...week].map((row) => cellAt(row, column))));
    // Under dates, all rows tell of those days. Under weekdays, each row is a week that names its first date.
    if (holdsDate(cellAt(head, columns[0]))) return daysOf(below);
    return below.flatMap((week) => {
      const first = week.cells.find((cell, column) => !columns.includes(column) && holdsDate(cell));
      return first ? [lineOf(week, first), ...daysOf([week])] : [week];
    });
  });
  return [...rows.slice(0, rows.indexOf(heads[0]!)), ...days];
}

// Layouts that put several days in one row, rewritten with a row for each day.
import { saysOff } from '../roster/titles';
import { cellAt, squeezed, type TableRow } from './table';
import { holdsDate, takeDate } from './writtenDates';
import { takeRanges } from './writtenTimes';

const FEWEST_DAYS_ACROSS = 5;

function lineOf({ line }: TableRow, ...texts: string[]): TableRow {
  const text = squeezed(texts.join(' '));
  return { line, text, cells: [text] };
}

/** A message such as `Mon 15 Mar 0544-1530, Tue off`. */
export function daysInSentence(row: TableRow): TableRow[] {
  const clauses = row.text.split(/[,;] | and | und /);
  if (clauses.length === 1) return [row];
  const openings = clauses.flatMap((clause, index) => {
    const { date, rest } = takeDate(clause);
    return date && (saysOff(rest) || takeRanges(rest).ranges.length > 0) ? [index] : [];
  });
  if (openings.length < 2) return [row];
  return openings.map((opening, day) => lineOf(row, ...clauses.slice(opening, openings[day + 1])));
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

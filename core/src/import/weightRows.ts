import type { Answers, WeightUnit } from './outcome';
import {
  askForColumns,
  cellAt,
  filledCells,
  findHeader,
  headerAbove,
  rowsOf,
  SAMPLE_ROWS,
  type TableRow,
} from './table';
import {
  measuresWeight,
  weightColumnsUnder,
  weightsInColumns,
  withCompanions,
  type WeightColumns,
} from './weightColumns';
import { unitNamedIn, weightsIn, type WrittenWeight } from './weightUnits';
import { holdsDate, inLocalTime, spelledOut, takeDate, type WrittenDate } from './writtenDates';
import { minutesOf } from './writtenTimes';

/** What one row says, before its date and unit are settled. */
export interface WrittenWeighing {
  row: TableRow;
  date?: WrittenDate;
  /** The time of day. Without one, it comes after every other. */
  minute: number;
  weight?: WrittenWeight;
  problem?: string;
}

interface WrittenWeighings {
  entries: WrittenWeighing[];
  /** The unit that the file gives for its bare figures. */
  statedUnit?: WeightUnit;
  hasColumns: boolean;
}

const TIME = /\b(\d{1,2}(?::\d\d(?::\d\d(?:\.\d+)?)?|\.\d\d\.\d\d)(?: ?[ap]\.?m\b)?)(?: ?[+-]\d\d:?\d\d\b)?/i;
const IN_UTC = /\d ?(Z|UTC|\+00:?00)\b/;

const passedOver = (row: TableRow, problem: string): WrittenWeighing => ({ row, minute: Infinity, problem });

/** A weighing keeps the date of the place where it was made. UTC names no place, so it becomes local time. */
function takeMoment(text: string): Pick<WrittenWeighing, 'date' | 'minute'> & { rest: string } {
  const { date, rest } = takeDate(IN_UTC.test(text) ? inLocalTime(text) : text);
  const time = TIME.exec(rest)?.[1];
  return { date, minute: (time ? minutesOf(time) : undefined) ?? Infinity, rest: rest.replace(TIME, ' ') };
}

function weighing(
  row: TableRow,
  moment: Pick<WrittenWeighing, 'date' | 'minute'>,
  [weight, rival]: WrittenWeight[],
): WrittenWeighing {
  return rival && moment.date
    ? passedOver(row, 'Not clear which figure is the weight')
    : { row, ...moment, weight };
}

function weighingInLine(row: TableRow): WrittenWeighing {
  const { rest, ...moment } = takeMoment(row.text.replace(/^\d+(\.\d+)?(?=[ ,;])/, spelledOut));
  return weighing(row, moment, weightsIn(` ${rest}`));
}

function weighingsInColumns(
  rows: readonly TableRow[],
  header: TableRow | undefined,
  columns: WeightColumns,
): WrittenWeighing[] {
  let inTable = header === undefined;
  let dateAbove: WrittenDate | undefined;
  return rows.flatMap((row) => {
    const dateCell = cellAt(row, columns.date);
    // Fitbit puts further tables below, each with headings of its own.
    if (
      header &&
      row.line >= header.line &&
      dateCell === cellAt(header, columns.date) &&
      !/\d\d/.test(cellAt(row, columns.weight))
    ) {
      inTable = row.text === header.text;
      return [];
    }
    if (!inTable || !measuresWeight(row, columns)) return passedOver(row, 'Not a weight');

    const { date, minute } = takeMoment(`${spelledOut(dateCell)} ${cellAt(row, columns.time)}`.trim());
    // Garmin gives each date a short row of its own, above that day's times.
    if (
      date &&
      filledCells(row) === 1 &&
      header &&
      /^(time|zeit|tijd)$/i.test(cellAt(header, columns.date))
    ) {
      dateAbove = date;
      return [];
    }
    return weighing(
      row,
      { date: date ?? (minute < Infinity ? dateAbove : undefined), minute },
      weightsInColumns(mended(row, header), columns),
    );
  });
}

/** In `26.10.2026,91,2` under two headings, the last comma is a decimal one. */
function mended(row: TableRow, header: TableRow | undefined): TableRow {
  const isSplit =
    row.cells.length - 1 === header?.cells.length && /, ?\d+,\d{1,2}( ?[a-z]+)?$/i.test(row.text);
  return isSplit ? { ...row, cells: [...row.cells.slice(0, -2), row.cells.slice(-2).join(',')] } : row;
}

/** From the weight's heading, a row of units beneath it, or a line such as `#Units:kg`. */
function unitAbove(preamble: readonly TableRow[], column: number): WeightUnit | undefined {
  const cells = preamble.map((row) => cellAt(row, column)).reverse();
  const notes = preamble
    .map(({ text }) => text)
    .filter((text) => /^\W*(units?|einheit|weights?|gewicht)\W+(in )?\w+\W*$/i.test(text));
  return [...cells, ...notes].map(unitNamedIn).find(Boolean);
}

export function weighingsInRows(text: string, answers: Answers): WrittenWeighings {
  const rows = rowsOf(text);
  const known = findHeader(rows, weightColumnsUnder);
  const dated = rows
    .filter(({ line }) => line > (known?.header.line ?? 0))
    .slice(0, SAMPLE_ROWS)
    .filter((row) => row.cells.some(holdsDate));
  const body = dated.filter((row) => filledCells(row) >= 2);
  const hasColumns = body.length > 0;
  const header = known?.header ?? (body[0] && headerAbove(rows, body[0]));
  const columns =
    typeof answers.columns === 'object'
      ? { ...known?.columns, ...withCompanions(header, answers.columns) }
      : known?.columns;

  const entries = columns ? weighingsInColumns(rows, header, columns) : rows.map(weighingInLine);
  // Under headings that name no weight, even a lone figure may be a pulse.
  const unclear =
    !columns && (header !== undefined || entries.filter(({ problem }) => problem).length * 2 > dated.length);
  if (hasColumns && (unclear || answers.columns === 'ask'))
    askForColumns(header, body, { needed: ['date', 'weight'], optional: [] });

  const preamble = rows.filter(
    ({ line }) => line <= (header?.line ?? 0) + 1 && line < (dated[0]?.line ?? Infinity),
  );
  return { entries, statedUnit: unitAbove(preamble, columns?.weight ?? 0), hasColumns };
}

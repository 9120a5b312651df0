import { clockAtMinute, DAY_MINUTES } from '../time/instants';
import type { ChosenColumns } from './outcome';
import type { WrittenDuty } from './rosterLines';
import { cellAt, columnsHeaded, SAMPLE_ROWS, type TableRow } from './table';
import {
  holdsDate,
  inLocalTime,
  spelledOut,
  takeDate,
  weekdayNamed,
  type TitleMonth,
  type WrittenDate,
} from './writtenDates';
import { minutesOf, takeRanges, type WrittenRange } from './writtenTimes';

export interface RosterColumns {
  date?: number;
  endDate?: number;
  name?: number;
  allDay?: number;
  /** Start and end are one column where its cells read `06:00-14:00`. */
  ranges: { start?: number; end?: number; isBreak?: boolean }[];
}

const START = /start|begin|anfang|antritt|aanvang|d.but|report|\b(sign ?on|on|in|from|von|ab|van)\b/;
const END =
  /finish|ende\b|\beind|einde?\b|schluss|\b(sign ?off|end(time|zeit|date)?|off|out|to|until|stop|bis|tot|fin)\b/;
const BREAK = /break|pau[sz]e|meal|lunch|unterbrechung/;
const TIMES = /time|hours|zeit|tijd|horaire/;
const DATE = /dat(e|um)|\b(day|tag|dag|jour)\b/;
/** Headings that only sound like a duty's date, start or end. */
const OTHER = /week|woche|period|remind|location|place|\b(km|ort)\b/;
/** The same duty twice, of which the driver must choose. */
const VERSION = /plan|sched|actual|\b(ist|soll)\b/;
export const DURATION = /dura|dauer|duur|length|hours|stunden|\b(hrs|uren)\b/;
const ALL_DAY = /all day|ganzt|hele dag/;
/** The likeliest first. */
const NAMES = [
  /duty|dienst|diagram|\bturn\b/,
  /shift|schicht|subject|betreff|onderwerp|tit(le|el)|summary|service|umlauf|\b(run|job|code)\b/,
  /name|naam|route|lini?e|lijn/,
];

/** A cell's time, and its date if it has one too. */
function momentIn(cell: string): { date?: WrittenDate; time: string } {
  if (/^\d\d?:[\d:]+$/.test(cell)) return { time: cell };
  const { date, rest } = takeDate(inLocalTime(spelledOut(cell)));
  return date?.year === undefined
    ? { time: /\d/.test(cell) ? cell : '' }
    : { date, time: rest.replace(/^\W+/, '') };
}

const NUMBER = /^\d{1,4}([.,]\d+)?$/;
const DAY_FRACTION = /^[01][.,]\d{3,}$/;

/** Undoes what a spreadsheet does to times that it takes for numbers: 06:00 becomes 0.25, and 0005 becomes 5. */
export function withClockTimes(rows: readonly TableRow[], { ranges }: RosterColumns): readonly TableRow[] {
  const timed = ranges.flatMap(({ start, end }) => [start, end]);
  const has = (spelling: RegExp): boolean =>
    rows.some((row) => timed.some((column) => spelling.test(cellAt(row, column))));
  const inFractions = has(DAY_FRACTION);
  if (!inFractions && !has(/^\d{3,4}(\.0)?$/)) return rows;

  function asClock(cell: string, column: number): string {
    if (!timed.includes(column) || !NUMBER.test(cell)) return cell;
    const number = Number(cell.replace(',', '.'));
    return inFractions
      ? clockAtMinute(Math.round(number * DAY_MINUTES))
      : cell.replace(/\.0$/, '').padStart(4, '0');
  }
  return rows.map((row) => ({ ...row, cells: row.cells.map(asClock) }));
}

/** Headings propose, and the cells beneath decide: "Start location" holds no times. */
export function rosterColumnsUnder(header: TableRow, body: readonly TableRow[]): RosterColumns | undefined {
  const sample = body.slice(0, SAMPLE_ROWS);
  const holding = (test: (cell: string) => boolean) => (column: number) =>
    sample.some((row) => test(cellAt(row, column)));
  const holdsTimes = holding(
    (cell) => cell !== '0' && (NUMBER.test(cell) || minutesOf(momentIn(cell).time) !== undefined),
  );
  const breaks = columnsHeaded(header, BREAK);
  const endHeaded = columnsHeaded(header, END, OTHER);
  const ends = endHeaded.filter(holdsTimes);
  const starts = columnsHeaded(header, START, OTHER)
    .filter((column) => !endHeaded.includes(column))
    .filter(holdsTimes);
  const whole = [...columnsHeaded(header, TIMES, BREAK), ...breaks].filter(
    holding((cell) => cell !== '' && minutesOf(cell) === undefined && takeRanges(cell).ranges.length > 0),
  );

  const [work, rests] = [false, true].map((isBreak) => {
    const [from, to, both] = [starts, ends, whole].map((columns) =>
      columns.filter((column) => breaks.includes(column) === isBreak),
    ) as [number[], number[], number[]];
    if (from.length !== to.length) return undefined;
    return (from.length > 0 ? from : both).map((start, index) => ({
      start,
      end: to[index] ?? start,
      isBreak,
    }));
  });
  if (!work?.length || (work.length > 1 && columnsHeaded(header, VERSION).length > 0)) return undefined;

  const timed = [...starts, ...ends, ...whole];
  const dateHeaded = columnsHeaded(header, DATE, OTHER).filter((column) => !endHeaded.includes(column));
  const untimed = [...header.cells.keys()].filter((column) => !timed.includes(column));
  const date =
    dateHeaded.find(holding(holdsDate)) ??
    starts.find(holding((cell) => momentIn(cell).date !== undefined)) ??
    untimed.find(holding(holdsDate)) ??
    dateHeaded.find(holding((cell) => /\d/.test(cell)));
  const endDate = endHeaded.filter((column) => untimed.includes(column)).find(holding(holdsDate));
  const name = NAMES.flatMap((words) => columnsHeaded(header, words, /dauer|length|hours|zeit|time/)).find(
    (column) => untimed.includes(column) && column !== date && column !== endDate,
  );
  return {
    date,
    endDate,
    name,
    allDay: columnsHeaded(header, ALL_DAY)[0],
    ranges: [...work, ...(rests ?? [])],
  };
}

export function chosenRosterColumns({
  date,
  name,
  start,
  end,
  breakStart,
  breakEnd,
}: ChosenColumns): RosterColumns {
  return {
    date,
    name,
    ranges: [
      { start, end },
      { start: breakStart, end: breakEnd, isBreak: true },
    ],
  };
}

export function dutyInColumns(row: TableRow, columns: RosterColumns, month?: TitleMonth): WrittenDuty {
  const dateAt = (column?: number): WrittenDate | undefined =>
    column === undefined ? undefined : takeDate(inLocalTime(spelledOut(cellAt(row, column))), month).date;
  const ranges = columns.ranges.flatMap(({ start, end, isBreak }): WrittenRange[] => {
    if (start === end) return takeRanges(cellAt(row, start)).ranges.map((range) => ({ ...range, isBreak }));
    const range = { start: momentIn(cellAt(row, start)).time, end: momentIn(cellAt(row, end)).time, isBreak };
    return range.start || range.end ? [range] : [];
  });
  const date = dateAt(columns.date);
  if (date && (date.swappable || !date.year)) {
    const others = row.cells.filter((_, column) => column !== columns.name);
    date.weekday ??= others.map(weekdayNamed).find((weekday) => weekday !== undefined);
  }
  return {
    date,
    endDate: dateAt(columns.endDate) ?? momentIn(cellAt(row, columns.ranges[0]!.end)).date,
    continues: cellAt(row, columns.date) === '',
    ranges: /^(true|yes|wahr|ja|ein|waar)$/i.test(cellAt(row, columns.allDay)) ? [] : ranges,
    title: cellAt(row, columns.name),
  };
}

import Papa from 'papaparse';
import { ask, overLimit, refuse, type ColumnsQuestion, type Skipped } from './outcome';
import { holdsDate } from './writtenDates';

export interface TableRow {
  line: number;
  /** The whole row, without its quotes. */
  text: string;
  cells: string[];
}

const MAX_TITLE_ROWS = 40;
/** What a column holds is judged by so many rows. */
export const SAMPLE_ROWS = 200;
/** No date, time or name is longer. It keeps every pattern quick on any input. */
const MAX_CELL_LENGTH = 400;
const MAX_COLUMNS = 400;
const MAX_LINES = 100_000;
/** Commas count for less, as they also stand in numbers and titles. */
const SEPARATOR_WEIGHTS = { '\t': 1, ';': 1, '|': 0.7, ',': 0.6 };

/** Papa's own guess is misled by titles above the table and by decimal commas. */
function separatorOf(text: string): string {
  const lines = text.split('\n', SAMPLE_ROWS).map((line) => line.replace(/"[^"]*"/g, ''));
  const scores = Object.entries(SEPARATOR_WEIGHTS).map(([separator, weight]) => ({
    separator,
    score: weight * lines.filter((line) => line.includes(separator)).length,
  }));
  return scores.sort((a, b) => b.score - a.score)[0]!.separator;
}

export const squeezed = (text: string): string => text.replace(/\s+/g, ' ').trim().slice(0, MAX_CELL_LENGTH);

/** The rows that hold anything. Free lines are rows too, mostly of one cell. */
export function rowsOf(text: string): TableRow[] {
  if (text.split('\n', MAX_LINES + 1).length > MAX_LINES) refuse(overLimit('100,000 lines'));
  const delimiter = separatorOf(text);
  const parse = (csv: string): Papa.ParseResult<string[]> =>
    Papa.parse(csv.replace(/([,;]) "/g, '$1"').trimEnd(), { delimiter, newline: '\n' });
  const withoutStrays = (line: string): string =>
    line.includes('"') && parse(line).errors.length > 0 ? line.replaceAll('"', '') : line;
  const parsed = parse(text);
  // A stray quotation mark would swallow the lines after it.
  const { data } = parsed.errors.length > 0 ? parse(text.replace(/.+/g, withoutStrays)) : parsed;
  const rows: TableRow[] = [];
  let line = 1;
  for (const cells of data) {
    const whole = cells.join(delimiter);
    if (/[^\s,;|`:-]/.test(whole) && !/^(sep=|```)/.test(whole)) {
      rows.push({ line, text: squeezed(whole), cells: cells.slice(0, MAX_COLUMNS).map(squeezed) });
    }
    line += whole.split('\n').length;
  }
  return rows;
}

export function cellAt(row: TableRow | undefined, column: number | undefined): string {
  return row?.cells[column ?? -1] ?? '';
}

export function filledCells({ cells }: TableRow): number {
  return cells.filter(Boolean).length;
}

/** `Sign_On`, `signOn` and `SIGN-ON:` all read `sign on`. */
export function headingWords(cell: string): string {
  return cell
    .replace(/([a-z])([A-Z])|([a-zA-Z])(\d)/g, '$1$3 $2$4')
    .toLowerCase()
    .replace(/[^a-z\d%\u00c0-\uffff]+/g, ' ')
    .trim();
}

export function columnsHeaded(header: TableRow | undefined, wanted: RegExp, unwanted?: RegExp): number[] {
  return (header?.cells ?? []).flatMap((cell, column) => {
    const words = headingWords(cell);
    return wanted.test(words) && !unwanted?.test(words) ? [column] : [];
  });
}

/** The fullest of the rows that a reader takes for headings, since a title can use the same words. */
export function findHeader<C>(
  rows: readonly TableRow[],
  columnsUnder: (header: TableRow, body: readonly TableRow[]) => C | undefined,
): { header: TableRow; columns: C } | undefined {
  const recognised = rows.slice(0, MAX_TITLE_ROWS).flatMap((header, index) => {
    // A lone first cell is a title, whereas headings may lack that of their dates.
    const isTitle = filledCells(header) < 2 && header.cells[0] !== '';
    const columns =
      isTitle || holdsDate(header.text) ? undefined : columnsUnder(header, rows.slice(index + 1));
    return columns ? [{ header, columns }] : [];
  });
  return recognised.sort((a, b) => filledCells(b.header) - filledCells(a.header))[0];
}

/** The row above the first entry, if it looks like headings. */
export function headerAbove(rows: readonly TableRow[], firstEntry: TableRow): TableRow | undefined {
  const above = rows[rows.indexOf(firstEntry) - 1];
  return above &&
    !/\d\d/.test(above.text) &&
    !holdsDate(above.text) &&
    filledCells(above) >= Math.max(2, filledCells(firstEntry) - 1)
    ? above
    : undefined;
}

export function askForColumns(
  header: TableRow | undefined,
  entries: readonly TableRow[],
  roles: Pick<ColumnsQuestion, 'needed' | 'optional'>,
): never {
  const fullestFirst = entries.slice(0, SAMPLE_ROWS).sort((a, b) => filledCells(b) - filledCells(a));
  const columns = fullestFirst[0]!.cells.map((_, index) => ({
    index,
    heading: cellAt(header, index) || `Column ${index + 1}`,
    example: fullestFirst.map((row) => cellAt(row, index)).find(Boolean) ?? '',
  }));
  ask({ about: 'columns', columns: columns.filter(({ example }) => example !== ''), ...roles });
}

export function skippedRow({ line, text }: TableRow, reason: string): Skipped {
  return { line, text: text.replace(/[,;|]+$/, ''), reason };
}

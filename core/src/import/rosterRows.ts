import type { Roster, RosterSkip } from '../roster/roster';
import { saysOff } from '../roster/titles';
import type { PlainDate } from '../time/dates';
import { dateOf } from '../time/instants';
import { daysAcross, daysInSentence } from './dayRows';
import { dutyName } from './dutyName';
import { MAX_IMPORTED, refuse, TOO_MANY_DUTIES, type Answers } from './outcome';
import {
  chosenRosterColumns,
  DURATION,
  dutyInColumns,
  rosterColumnsUnder,
  withClockTimes,
  type RosterColumns,
} from './rosterColumns';
import { dutyInLine, withDutyNumbers, type WrittenDuty } from './rosterLines';
import { settleDates } from './settleDates';
import {
  askForColumns,
  columnsHeaded,
  filledCells,
  findHeader,
  headerAbove,
  rowsOf,
  skippedRow,
  type TableRow,
} from './table';
import { titleMonthIn, type TitleMonth } from './writtenDates';
import { partsOn } from './writtenTimes';

type Entry = WrittenDuty & { row: TableRow };

/** Fewer lines than this, without headings, are news of single days rather than a whole roster. */
const FEWEST_FOR_WHOLE = 5;
/** From this share of unclear rows, the driver is asked for the columns. */
const UNCLEAR_SHARE = 0.25;

const hasTimes = (entry: Entry | undefined): boolean => entry !== undefined && entry.ranges?.length !== 0;

function entriesOf(rows: readonly TableRow[], header?: TableRow, columns?: RosterColumns): Entry[] {
  let month: TitleMonth | undefined;
  let count = 0;
  return (columns ? withClockTimes(rows, columns) : rows.flatMap(daysInSentence))
    .filter(({ text }) => text !== header?.text)
    .map((row) => {
      const isTitle = header !== undefined && row.line < header.line;
      const duty: WrittenDuty = isTitle
        ? { continues: false, ranges: [], title: '' }
        : columns
          ? dutyInColumns(row, columns, month)
          : dutyInLine(row, month);
      if (!duty.date) month = titleMonthIn(row.text) ?? month;
      else if (duty.ranges?.length && ++count > MAX_IMPORTED) refuse(TOO_MANY_DUTIES);
      return { ...duty, row };
    });
}

function sortOut(
  entries: readonly Entry[],
  today: PlainDate,
  { dateOrder }: Answers,
): Pick<Roster, 'duties' | 'skipped'> {
  const dates = settleDates(
    entries.flatMap(({ date, endDate }) => [date, endDate]),
    { today, dateOrder },
  );
  const duties: Roster['duties'] = [];
  const skipped: RosterSkip[] = [];
  let above: PlainDate | undefined;

  entries.forEach((entry, index) => {
    const { row, ranges, title, continues } = entry;
    const [own, endDate] = [dates[2 * index]!, dates[2 * index + 1]!.value];
    if (!continues && (entry.date || hasTimes(entry))) above = own.value;
    const date = continues && (hasTimes(entry) || saysOff(title)) ? above : own.value;
    const skip = (reason: string, free = false): void =>
      void skipped.push({ ...skippedRow(row, reason), date, free });
    if (!date) return skip(own.error!);
    if (!ranges) return skip('Not clear which date, start and end are meant');

    const { value: parts, error } = partsOn(date, ranges);
    if (!parts) return skip(error);
    if (parts.length === 0) {
      if (saysOff(row.text)) return skip('A day off', true);
      const next = entries[index + 1];
      const headsNext = title === '' && next !== undefined && next.date?.day === undefined;
      return headsNext ? undefined : skip('No times', title === '' && row.cells.length > 2);
    }
    if (endDate && endDate > dateOf(parts.at(-1)!.end)) return skip('Longer than 24 hours');
    duties.push({ name: dutyName(title), parts });
  });
  return { duties, skipped };
}

/** A roster from a table or from free lines. */
export function rosterInRows(text: string, today: PlainDate, answers: Answers): Roster {
  const table = rowsOf(text);
  const rows = daysAcross(table) ?? table;
  const known = findHeader(rows, rosterColumnsUnder);
  const body = rows.filter(
    (row) => row.line > (known?.header.line ?? 0) && /\d\d/.test(row.text) && filledCells(row) >= 3,
  );
  const hasColumns = body.length > 0;
  const header = known?.header ?? (body[0] && headerAbove(rows, body[0]));
  const chosen = typeof answers.columns === 'object' ? chosenRosterColumns(answers.columns) : undefined;

  const entries = entriesOf(rows, header, chosen ?? known?.columns);
  const timed = entries.filter((entry) => entry.date && hasTimes(entry));
  // Two times under such headings may be a start and a length.
  const namesLength = !known && columnsHeaded(header, DURATION).length > 0;
  const unclear = namesLength || timed.filter(({ ranges }) => !ranges).length >= timed.length * UNCLEAR_SHARE;
  if (hasColumns && !chosen && (unclear || answers.columns === 'ask')) {
    askForColumns(header, body, {
      needed: ['date', 'start', 'end'],
      optional: ['breakStart', 'breakEnd', 'name'],
    });
  }
  return {
    ...sortOut(chosen || known ? entries : withDutyNumbers(entries, today), today, answers),
    hasColumns,
    whole: header !== undefined || timed.length >= FEWEST_FOR_WHOLE,
  };
}

import type { ChosenColumns } from './outcome';
import { cellAt, columnsHeaded, headingWords, SAMPLE_ROWS, type TableRow } from './table';
import { STONE_POUNDS, unitNamedIn, weightsIn, type WrittenWeight } from './weightUnits';
import { holdsDate } from './writtenDates';

export interface WeightColumns extends Pick<ChosenColumns, 'date' | 'weight'> {
  time?: number;
  unit?: number;
  /** Says what each row measures, in a table of many things. */
  metric?: number;
  /** The pounds that go with a column of stones. */
  pounds?: number;
}

const WEIGHT =
  /weight|gewicht|poids|\b(peso|vikt|waga|weigh in|body mass)\b|^(mass ?)?(kgs?|lbs?|pounds|st|stones?)?$/;
const OTHER_WEIGHT =
  /^$|fat|fett|vet|lean|mus[ck]|spier|bone|knochen|wa[st]+er|trend|goal|target|ziel|doel|ideal|optimal|standard|control|change|diff|los[st]|index|%|\b(min|max|units?|date|time|id)\b/;
const VALUE = /^(value|amount|quantity|qty|(mess)?wert|waarde|measurement)\b/;
const METRIC = /\b(metric|record|type?|measure(ment)?|name|art)\b/;
const DATE = /dat(e|um)|\b(day|tag|dag)\b/;
const TIME = /time|zeit|tijd|heure/;
const OTHER_TIME = /creat|updat|birth|geburt|offset|zone|\bend\b/;

function namesWeight(cell: string): boolean {
  const words = headingWords(cell);
  return WEIGHT.test(words) && !OTHER_WEIGHT.test(words);
}

/** Of several columns, the same weight in other units or a plain "Weight" settle it. Two people's do not. */
function weightColumn(header: TableRow): number | undefined {
  const named = columnsHeaded(header, WEIGHT, OTHER_WEIGHT);
  if (named.length <= 1) return named[0];
  const inUnit = (unit: string): number[] =>
    named.filter((column) => unitNamedIn(cellAt(header, column)) === unit);
  const plain = columnsHeaded(header, /^(weight|gewicht)( kg| lbs?)?$/);
  return [plain, inUnit('kg'), inUnit('st')].find((columns) => columns.length === 1)?.[0];
}

/** The columns that tell more about a chosen date and weight. */
export function withCompanions(header: TableRow | undefined, { date, weight }: ChosenColumns): WeightColumns {
  const inStones = unitNamedIn(cellAt(header, weight)) === 'st';
  return {
    date,
    weight,
    time: columnsHeaded(header, TIME, OTHER_TIME).find((column) => column !== date),
    unit: columnsHeaded(header, /^(weight )?(units?|einheit|eenheid)$/)[0],
    pounds: inStones ? columnsHeaded(header, /^(weight )?(lbs?|pounds)$/)[0] : undefined,
  };
}

export function weightColumnsUnder(header: TableRow, body: readonly TableRow[]): WeightColumns | undefined {
  const metric = columnsHeaded(header, METRIC).find((column) =>
    body.some((row) => namesWeight(cellAt(row, column))),
  );
  const values =
    metric === undefined ? [] : columnsHeaded(header, VALUE).filter((column) => column !== metric);
  const weight = weightColumn(header) ?? values[0];
  if (weight === undefined) return undefined;

  const weighed = body.filter((row) => /\d/.test(cellAt(row, weight))).slice(0, SAMPLE_ROWS);
  const sample = [...weighed, ...body.slice(0, SAMPLE_ROWS)];
  const date = [
    ...[DATE, TIME].flatMap((words) => columnsHeaded(header, words, OTHER_TIME)),
    ...header.cells.keys(),
  ].find((column) => column !== weight && sample.some((row) => holdsDate(cellAt(row, column))));
  return date === undefined ? undefined : { ...withCompanions(header, { date, weight }), metric };
}

export function measuresWeight(row: TableRow, { metric }: WeightColumns): boolean {
  return metric === undefined || namesWeight(cellAt(row, metric));
}

export function weightsInColumns(row: TableRow, columns: WeightColumns): WrittenWeight[] {
  const pounds = weightsIn(cellAt(row, columns.pounds))[0]?.amount ?? 0;
  return weightsIn(cellAt(row, columns.weight)).map(({ amount, unit, ...written }) => ({
    ...written,
    amount: amount + (pounds < STONE_POUNDS ? pounds / STONE_POUNDS : 0),
    unit: unit ?? unitNamedIn(cellAt(row, columns.unit)),
  }));
}

import { isWithin, LIMITS } from '../limits';
import type { Weighing } from '../records';
import type { PlainDate } from '../time/dates';
import {
  MAX_IMPORTED,
  outcomeOf,
  overLimit,
  refuse,
  refuseAsEmpty,
  type Answers,
  type Findings,
  type Outcome,
  type Skipped,
  type WeightUnit,
} from './outcome';
import { settleDates } from './settleDates';
import { skippedRow } from './table';
import { plainText, type ImportSource } from './text';
import { weighingsInRows, type WrittenWeighing } from './weightRows';
import { inKg, settleStones, settleUnit, stonesWithPounds, type WrittenWeight } from './weightUnits';

export type DatedWeight = Pick<Weighing, 'date' | 'kg'>;

export interface WeightList extends Findings {
  /** One for each date, oldest first. */
  weights: DatedWeight[];
}

/** Settles what a file's figures mean, and gives what turns each into kg. */
function converterFor(
  figures: readonly WrittenWeight[],
  statedUnit: WeightUnit | undefined,
  answers: Answers,
): (weight: WrittenWeight) => number {
  const usualUnit = statedUnit ?? answers.unit ?? settleUnit(figures);
  const isInStones = ({ unit = usualUnit }: WrittenWeight): boolean => unit === 'st';
  const hasPounds = (answers.afterStones ?? settleStones(figures.filter(isInStones))) === 'pounds';
  return (weight) =>
    inKg(
      hasPounds && isInStones(weight) ? stonesWithPounds(weight) : weight.amount,
      weight.unit ?? usualUnit,
    );
}

function weightList(text: string, today: PlainDate, answers: Answers): WeightList {
  const { entries, statedUnit, hasColumns } = weighingsInRows(text, answers);
  const dates = settleDates(
    entries.map(({ date }) => date),
    { today, dateOrder: answers.dateOrder, past: true },
  );
  const figures = entries.flatMap(({ date, weight }) => (date && weight) ?? []);
  const kgOf = converterFor(figures, statedUnit, answers);

  const skipped: Skipped[] = [];
  const earliest = new Map<PlainDate, WrittenWeighing & { kg: number }>();
  entries.forEach((entry, index) => {
    const skip = (reason: string, { row } = entry): void => void skipped.push(skippedRow(row, reason));
    const { value: date, error } = dates[index]!;
    if (entry.problem) return skip(entry.problem);
    if (date === undefined) return skip(error);
    if (!entry.weight) return skip('No weight');
    if (date > today) return skip('In the future');
    const kg = kgOf(entry.weight);
    if (!isWithin(kg, LIMITS.kg)) return skip(`Not between ${LIMITS.kg.min} and ${LIMITS.kg.max} kg`);

    const rival = earliest.get(date);
    const isEarlier = !rival || entry.minute < rival.minute;
    if (isEarlier) earliest.set(date, { ...entry, kg });
    if (rival) skip('The first weighing of this day counts', isEarlier ? rival : entry);
  });

  if (earliest.size === 0) refuseAsEmpty('weights', skipped);
  if (earliest.size > MAX_IMPORTED) refuse(overLimit('5,000 weights'));
  return {
    weights: [...earliest.keys()].sort().map((date) => ({ date, kg: earliest.get(date)!.kg })),
    skipped: skipped.sort((a, b) => a.line! - b.line!),
    hasColumns,
  };
}

/** Reads another app's export, our own, or free lines. */
export function readWeights(
  source: ImportSource,
  today: PlainDate,
  answers: Answers = {},
): Outcome<WeightList> {
  return outcomeOf(() => weightList(plainText(source), today, answers));
}

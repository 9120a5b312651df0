import type { LineRow } from '@driver-health/core/foods/line/types';
import type { NamedMeal } from '@driver-health/core/meals/records';
import type { Food } from '@driver-health/core/records';
import { helpingAgain, type Helping } from '@driver-health/core/rules/foodLogs';
import { newId } from '@/storage/newId';
import { saving, type Step } from '@/sync/steps';
import type { FoodLookup } from './suggestions';

const LONGEST_LINE = 500;

/** One row of a typed line or of a meal, as the driver has left it. */
export interface Part {
  id: string;
  /** Null where the words matched nothing. */
  helping: Helping | null;
  /** An `open` part waits for the driver's word, and is neither saved nor thrown away without it. */
  state: 'ticked' | 'unticked' | 'open' | 'dropped';
  /** The words that it was read from. */
  row?: LineRow;
  /** Whether the driver has said what those words mean. */
  corrected?: boolean;
}

export function lineProblem(line: string): string | undefined {
  return line.length > LONGEST_LINE ? `A line can have at most ${LONGEST_LINE} characters.` : undefined;
}

export function partsOfMeal(helpings: readonly Helping[], mine: readonly Food[], id = ''): Part[] {
  return helpings.map((helping, index) => ({
    id: `${id}/${index}`,
    helping: helpingAgain(helping, mine),
    state: 'ticked',
  }));
}

export function partOfRow(row: LineRow, id = row.text): Part {
  return { id, row, helping: row.choice?.helping ?? null, state: row.status === 'sure' ? 'ticked' : 'open' };
}

/** A part keeps its id while the rest of the line is edited. The name of a saved meal stands for its foods. */
export function partsOfLine(
  line: string,
  { tables, pantry }: FoodLookup,
  meals: readonly NamedMeal[],
): Part[] {
  return tables.readLine(line, pantry).flatMap((row, index, rows): Part[] => {
    const id = `${row.text}/${rows.slice(0, index).filter(({ text }) => text === row.text).length}`;
    const meal = rows.length > 1 ? tables.mealCalled(row.text, meals) : undefined;
    if (meal) return partsOfMeal(meal.parts, pantry.own, id);
    return [partOfRow(row, id)];
  });
}

export function withChanged(parts: readonly Part[], changed: Part): Part[] {
  return parts.map((part) => (part.id === changed.id ? changed : part));
}

export function settledAs(part: Part, helping: Helping): Part {
  return { ...part, helping, state: 'ticked', corrected: true };
}

export function tickedIn(parts: readonly Part[]): Helping[] {
  return parts.flatMap(({ state, helping }) => (state === 'ticked' && helping ? helping : []));
}

export function openIn(parts: readonly Part[]): Part[] {
  return parts.filter(({ state }) => state === 'open');
}

/** The steps that remember what the driver has corrected. */
export function learntFrom(parts: readonly Part[], lookup: FoodLookup | null): Step[] {
  const corrections = parts.flatMap(({ state, corrected, row, helping }) =>
    state === 'ticked' && corrected && row && helping
      ? (lookup?.tables.correctionOf(row, helping) ?? [])
      : [],
  );
  const latest = [...new Map(corrections.map((correction) => [correction.words, correction])).values()];
  const idOf = (words: string): string =>
    lookup?.pantry.words.findLast((word) => word.words === words)?.id ?? newId();
  return saving(
    'food-words',
    latest.map((correction) => ({ ...correction, id: idOf(correction.words) })),
  );
}

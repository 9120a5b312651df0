import type { PlainDate } from '../time/dates';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORTED = 5000;

export const overLimit = (limit: string): string =>
  `This holds over ${limit}. Export a shorter period, and try again.`;
export const TOO_LARGE = overLimit('5 MB');
export const TOO_MANY_DUTIES = overLimit('5,000 duties');

export type DateOrder = 'dayFirst' | 'monthFirst';
export type WeightUnit = 'kg' | 'lb' | 'st' | 'g';
/** What follows the point in `14.11 st`. */
export type AfterStones = 'pounds' | 'decimals';
export type ColumnRole = 'date' | 'start' | 'end' | 'breakStart' | 'breakEnd' | 'name' | 'weight';
export type ChosenColumns = Partial<Record<ColumnRole, number>>;

/** What the driver said where the text left it open. */
export interface Answers {
  dateOrder?: DateOrder;
  unit?: WeightUnit;
  afterStones?: AfterStones;
  /** `ask` sets the recognised columns aside. */
  columns?: ChosenColumns | 'ask';
}

export interface ColumnsQuestion {
  about: 'columns';
  columns: { index: number; heading: string; example: string }[];
  needed: ColumnRole[];
  optional: ColumnRole[];
}

export type ImportQuestion =
  | { about: 'dateOrder'; example: string; readings: Record<DateOrder, PlainDate> }
  | { about: 'unit'; example: number; units: WeightUnit[] }
  | { about: 'stones'; example: number; pounds: number }
  | ColumnsQuestion;

export interface Skipped {
  /** A calendar's events have none. */
  line?: number;
  text: string;
  reason: string;
}

export interface Findings {
  skipped: Skipped[];
  /** Whether the driver could point out other columns. */
  hasColumns: boolean;
}

/** Exactly one of the three is set. */
export interface Outcome<T> {
  found?: T;
  question?: ImportQuestion;
  error?: string;
}

/** Ends a reading from any depth. */
export class Interruption extends Error {
  outcome: Outcome<never>;
  constructor(outcome: Outcome<never>) {
    super(outcome.error);
    this.outcome = outcome;
  }
}

export function refuse(error: string): never {
  throw new Interruption({ error });
}

export function ask(question: ImportQuestion): never {
  throw new Interruption({ question });
}

/** Refuses a text that gave nothing, with a line of its most common trouble. */
export function refuseAsEmpty(noun: string, skipped: readonly Skipped[]): never {
  const byReason = new Map<string, { first: Skipped; count: number }>();
  for (const skip of skipped) {
    const { first = skip, count = 0 } = byReason.get(skip.reason) ?? {};
    byReason.set(skip.reason, { first, count: count + 1 });
  }
  const typical = [...byReason.values()].sort((a, b) => a.count - b.count).at(-1)?.first;
  const cause = typical ? `“${typical.text.slice(0, 60)}”: ${typical.reason}.` : 'It has no entries.';
  refuse(`No ${noun} were found. ${cause}`);
}

export function outcomeOf<T>(read: () => T): Outcome<T> {
  try {
    return { found: read() };
  } catch (error) {
    if (error instanceof Interruption) return error.outcome;
    throw error;
  }
}

import { daysFromTo, type PlainDate } from '../time/dates';
import { dateOf, epochOf, type Instant } from '../time/instants';

const HALF_LIFE_DAYS = 7;

interface Habit<T> {
  /** Entries with the same key are the same thing, logged again. */
  keyOf(entry: T): string;
  timeOf(entry: T): Instant;
  /** How much one use counts; 1 unless given. */
  weightOf?(entry: T): number;
}

/** The latest entry of each thing, those logged most often and most lately first. Takes entries oldest first. */
export function favourites<T>(
  entries: readonly T[],
  today: PlainDate,
  { keyOf, timeOf, weightOf }: Habit<T>,
): T[] {
  const things = new Map<string, { latest: T; score: number }>();
  for (const entry of entries) {
    const age = Math.abs(daysFromTo(dateOf(timeOf(entry)), today));
    const score =
      (things.get(keyOf(entry))?.score ?? 0) + (weightOf?.(entry) ?? 1) * 0.5 ** (age / HALF_LIFE_DAYS);
    things.set(keyOf(entry), { latest: entry, score });
  }
  return [...things.values()]
    .sort((a, b) => b.score - a.score || epochOf(timeOf(b.latest)) - epochOf(timeOf(a.latest)))
    .map(({ latest }) => latest);
}

import { minutesFromTo } from '../time/instants';
import type { Span } from './blocks';
import { totalMinutes } from './blockWeek';

export const LONG_DUTY_HOURS = 10;
export const SHORT_REST_HOURS = 11;

/** What makes a duty hard on health. Each figure is null where there is nothing to mark. */
export interface Strain {
  /** Minutes since the duty before, if under 11 hours. */
  shortRest: number | null;
  /** Minutes of work, breaks left out, if over 10 hours. */
  longWork: number | null;
}

/** The strain of each duty, in the same order. Give them oldest first, with the one before those on view. */
export function strainsOf(duties: readonly (Span & { parts: readonly Span[] })[]): Strain[] {
  return duties.map(({ start, parts }, index) => {
    const before = duties[index - 1];
    const rest = before ? Math.max(0, minutesFromTo(before.end, start)) : Infinity;
    const work = totalMinutes(parts);
    return {
      shortRest: rest < SHORT_REST_HOURS * 60 ? rest : null,
      longWork: work > LONG_DUTY_HOURS * 60 ? work : null,
    };
  });
}

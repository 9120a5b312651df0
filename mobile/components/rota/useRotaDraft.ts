import { readWhole } from '@driver-health/core/input/numbers';
import { LIMITS } from '@driver-health/core/limits';
import type { Rota, RotaDay } from '@driver-health/core/roster/records';
import {
  DAY_OFF,
  distinctDuties,
  dutyKey,
  lastFilledDate,
  MAX_DAYS_AHEAD,
  rotated,
  type Cycle,
} from '@driver-health/core/roster/rota';
import { daysFromTo, plusDays, type PlainDate } from '@driver-health/core/time/dates';
import { useForm } from '@/components/ui/useForm';

export const PERIODS = [
  { value: 28, label: '4 weeks' },
  { value: 91, label: '3 months' },
  { value: 182, label: '6 months' },
  { value: MAX_DAYS_AHEAD, label: '1 year' },
];

export interface RotaDraft {
  cycle: Cycle;
  /** The duties to choose from, whether a day has them yet or not. */
  duties: RotaDay[];
  length: { value: string; error: string | undefined; onChangeText(text: string): void };
  period: number;
  changed: boolean;
  setFrom(date: PlainDate): void;
  setPeriod(days: number): void;
  setDay(index: number, day: RotaDay): void;
  /** Adds a duty, or changes `old` on every day that has it. */
  putDuty(duty: RotaDay, old?: RotaDay): void;
}

/** A new cycle, or the running one as it would go on from a date. */
export function useRotaDraft(
  running: Rota | undefined,
  date: PlainDate | undefined,
  today: PlainDate,
): RotaDraft {
  const { draft, changed, set } = useForm(() => {
    const from = running ? [plusDays(today, 1), running.from, date ?? today].sort().at(-1)! : (date ?? today);
    const days = running ? rotated(running.days, daysFromTo(running.from, from)) : [];
    const period = running && PERIODS.find(({ value }) => value > daysFromTo(from, running.until));
    const length = days.length || 7;
    return {
      from,
      days,
      length,
      lengthText: String(length),
      duties: distinctDuties(days),
      period: period?.value ?? MAX_DAYS_AHEAD,
    };
  });
  // The days beyond the length are kept, so that retyping it loses none.
  const days = Array.from({ length: draft.length }, (_, index) => draft.days[index] ?? DAY_OFF);

  return {
    cycle: { from: draft.from, until: lastFilledDate(draft.from, draft.period, today), days },
    duties: draft.duties,
    length: {
      value: draft.lengthText,
      error: readWhole(draft.lengthText, LIMITS.rotaDays).error,
      onChangeText: (lengthText) =>
        set({ lengthText, length: readWhole(lengthText, LIMITS.rotaDays).value ?? draft.length }),
    },
    period: draft.period,
    changed,
    // A running cycle keeps its place in the calendar; a new one moves with its first day.
    setFrom: (from) =>
      set({ from, days: running ? rotated(days, daysFromTo(draft.from, from)) : draft.days }),
    setPeriod: (period) => set({ period }),
    setDay: (index, day) => set({ days: days.map((other, position) => (position === index ? day : other)) }),
    putDuty(duty, old = duty) {
      const swapped = (list: RotaDay[]): RotaDay[] =>
        list.map((day) => (dutyKey(day) === dutyKey(old) ? duty : day));
      set({ days: swapped(draft.days), duties: distinctDuties([...swapped(draft.duties), duty]) });
    },
  };
}

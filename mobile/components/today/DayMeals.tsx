import type { DayEntries } from '@driver-health/core/rules/dayTotals';
import type { PlainDate } from '@driver-health/core/time/dates';
import type { Instant } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { useRoutine } from '@/components/food/useRoutine';
import { UsualFoods } from '@/components/food/UsualFoods';
import { EntryCards } from './EntryCards';

interface DayMealsProps {
  entries: DayEntries;
  day: PlainDate;
  today: PlainDate;
  now: Instant;
}

/** What to log next, and what has been logged. Both need the driver's habits. */
export function DayMeals({ entries, day, today, now }: DayMealsProps): ReactNode {
  const routine = useRoutine(today);
  return (
    <>
      {day === today && <UsualFoods now={now} routine={routine} />}
      <EntryCards entries={entries} routine={routine} day={day} today={today} />
    </>
  );
}

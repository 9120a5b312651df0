import type { MealSlot } from '@driver-health/core/choices';
import { likelyMeal, mealInstant, type Routine } from '@driver-health/core/meals/routine';
import type { Food } from '@driver-health/core/records';
import { clockOf } from '@driver-health/core/time/instants';
import { useState, type ReactNode } from 'react';
import { useDateParam } from '@/components/entries/useDateParam';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { useEntryTime } from '@/components/entries/useEntryTime';
import { useToaster } from '@/context/ToasterContext';
import type { AddHelpings } from './FoodList';
import { FoodPicker } from './FoodPicker';
import { newLogs } from './newLogs';
import { useFoodHabits } from './useFoodHabits';
import { useLot } from './useLot';
import { useMealParam } from './useLoggedMeal';
import { useMyFoods, useRoutine } from './useRoutine';
import { useSteadyHandler } from '@/utils/useSteadyHandler';

/** Holds the meal, the time and what has been added, which carry through the list and all of its steps. */
export function AddFood(): ReactNode {
  const { now, today } = useDiaryToday();
  const [openedAt] = useState(now);
  const { showFailure } = useToaster();
  const mine = useMyFoods();
  // The habits stand still once something is added, so that no row moves under the thumb.
  const latest = useRoutine(today);
  const [held, setHeld] = useState<{ routine: Routine; mine: readonly Food[] }>();
  const routine = held?.mine === mine ? held.routine : latest;

  const [chosenMeal, setMeal] = useState(useMealParam());
  const mealAtFirst = chosenMeal ?? likelyMeal(openedAt, routine);
  const time = useEntryTime({
    day: useDateParam(),
    usualClock(day) {
      const usual = mealInstant(mealAtFirst, day, openedAt, routine);
      return usual === openedAt ? null : clockOf(usual);
    },
  });
  const at = time.instant.value;
  // Until a meal is chosen, it follows a typed time.
  const isTyped = time.choice.clockText !== undefined;
  const meal = !chosenMeal && isTyped && at ? likelyMeal(at, routine) : mealAtFirst;

  const habits = useFoodHabits(routine, at === undefined || at === now ? openedAt : at, meal);
  const lot = useLot(now, time.elsewhere);

  const add: AddHelpings = async (helpings, { ownMeal, ...how } = {}) => {
    if (at === undefined) {
      showFailure(time.instant.error);
      return false;
    }
    const slot = chosenMeal ?? ownMeal ?? meal;
    const eatenAt = slot === meal || isTyped ? at : mealInstant(slot, time.day, now, routine);
    if (!how.close) setHeld({ routine, mine });
    return lot.add(newLogs(helpings, { meal: slot, eatenAt }, mine), how);
  };

  const onAdd = useSteadyHandler(add);

  function beginStep(ownMeal?: MealSlot): () => void {
    setMeal(chosenMeal ?? ownMeal);
    return () => {
      setMeal(chosenMeal);
      time.restore(time.choice);
    };
  }

  return (
    <FoodPicker
      {...habits}
      routine={routine}
      when={{ meal, setMeal, time }}
      lot={lot}
      onAdd={onAdd}
      beginStep={beginStep}
    />
  );
}

import type { Helping } from '@driver-health/core/rules/foodLogs';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { MealAndTime, type MealWhen } from './MealAndTime';
import type { MealSuggestion } from './MealRow';
import { usePartEditor } from './PartEditor';
import { AddPartsBar, PartRows } from './PartRows';
import { partsOfMeal, tickedIn, withChanged } from './parts';
import { PinButton } from './PinButton';
import type { FoodLookup } from './suggestions';
import { useMyFoods } from './useRoutine';

interface LogMealProps {
  meal: MealSuggestion;
  when: MealWhen;
  lookup: FoodLookup | null;
  onAdd(helpings: Helping[]): Promise<unknown>;
  onBack(): void;
}

/** A saved or earlier meal, to be logged with changes that hold for this once. */
export function LogMeal({ meal, when, lookup, onAdd, onBack }: LogMealProps): ReactNode {
  const mine = useMyFoods();
  const [parts, setParts] = useState(() => partsOfMeal(meal.parts, mine));
  const { editor, ...handlers } = usePartEditor(lookup, (part) => setParts(withChanged(parts, part)));
  return (
    editor ?? (
      <Sheet
        flush
        title={meal.name}
        action={meal.id !== undefined && <PinButton helping={null} mealId={meal.id} />}
        onBack={onBack}
        footer={<AddPartsBar parts={parts} onAdd={() => onAdd(tickedIn(parts))} />}
      >
        <PartRows parts={parts} {...handlers} />
        <MealAndTime when={when} />
      </Sheet>
    )
  );
}

import type { MealSlot } from '@driver-health/core/choices';
import { totalKcal } from '@driver-health/core/rules/dayTotals';
import { helpingAgain, type Helping } from '@driver-health/core/rules/foodLogs';
import type { Food } from '@driver-health/core/records';
import type { ReactNode } from 'react';
import { AddNowButton } from '@/components/entries/PickList';
import { Row } from '@/components/ui/Row';
import { kcalText } from '@/utils/format';
import { EditButton } from './SuggestionRow';
import { namesText } from './words';

/** Several foods that are logged together: a saved meal, which has an id, or an earlier one, which has a slot. */
export interface MealSuggestion {
  name: string;
  parts: readonly Helping[];
  id?: string;
  slot?: MealSlot;
}

export interface MealHandlers {
  onOpenMeal(meal: MealSuggestion): void;
  onAddMeal(meal: MealSuggestion): Promise<unknown>;
}

interface MealRowProps extends MealHandlers {
  meal: MealSuggestion;
  mine: readonly Food[];
  divided: boolean;
}

export function MealRow({ meal, mine, divided, onOpenMeal, onAddMeal }: MealRowProps): ReactNode {
  const { id, name } = meal;
  const parts = meal.parts.map((part) => helpingAgain(part, mine));
  return (
    <Row
      divided={divided}
      title={name}
      detail={`${namesText(parts)} · ${kcalText(totalKcal(parts))}`}
      onPress={() => onOpenMeal(meal)}
      trailing={
        <>
          {id !== undefined && <EditButton id={id} name={name} />}
          <AddNowButton label={`${id ? 'Add' : 'Repeat'} ${name}`} onPress={() => onAddMeal(meal)} />
        </>
      }
    />
  );
}

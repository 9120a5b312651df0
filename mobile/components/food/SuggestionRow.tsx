import type { Helping } from '@driver-health/core/rules/foodLogs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AddNowButton } from '@/components/entries/PickList';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useRecords } from '@/context/DiaryContext';
import type { HelpingStart } from './HelpingStep';
import type { FoodSuggestion } from './suggestions';
import { amountText, helpingText } from './words';

export interface SuggestionHandlers {
  onOpen(start: HelpingStart): void;
  /** Left out where a row can only be chosen. */
  onAdd?(helping: Helping): Promise<unknown>;
}

interface SuggestionRowProps extends SuggestionHandlers {
  suggestion: FoodSuggestion;
  divided: boolean;
  /** How often it has been added since the list opened. */
  added?: number;
}

export function SuggestionRow({ suggestion, divided, added, onOpen, onAdd }: SuggestionRowProps): ReactNode {
  const { food, helping, amountProblem } = suggestion;
  return (
    <Row
      divided={divided}
      title={helping.foodName}
      detail={amountProblem ?? helpingText(helping, food?.estimate)}
      icon={amountProblem ? 'warning-outline' : undefined}
      iconTone="caution"
      value={added ? `${added} added` : undefined}
      valueTone="accent"
      onPress={() => onOpen(suggestion)}
      trailing={
        onAdd &&
        !amountProblem && (
          <>
            {food?.source === 'custom' && <EditButton id={food.id} name={food.name} />}
            <AddNowButton
              label={`Add ${helping.foodName}, ${amountText(helping)}`}
              onPress={() => onAdd(helping)}
            />
          </>
        )
      }
    />
  );
}

/** Opens a custom food, a dish or a saved meal. */
export function EditButton({ id, name }: { id: string; name: string }): ReactNode {
  const pathname = useRecords('meals').some((meal) => meal.id === id) ? '/saved-meal' : '/own-food';
  return (
    <IconButton
      icon="pencil"
      tone="quiet"
      size={20}
      label={`Edit ${name}`}
      onPress={() => router.navigate({ pathname, params: { id } })}
    />
  );
}

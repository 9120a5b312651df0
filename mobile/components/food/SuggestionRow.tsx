import type { ReactNode } from 'react';
import { AddNowButton } from '@/components/entries/PickList';
import { Row } from '@/components/ui/Row';
import { kcalText } from '@/utils/format';
import type { FoodSuggestion } from './suggestions';
import { amountText } from './words';

export interface SuggestionHandlers {
  onOpen(suggestion: FoodSuggestion): void;
  onAdd(suggestions: readonly FoodSuggestion[]): Promise<unknown>;
}

interface SuggestionRowProps extends SuggestionHandlers {
  suggestion: FoodSuggestion;
  divided: boolean;
  /** A further control, before the add button. */
  children?: ReactNode;
}

export function SuggestionRow({
  suggestion,
  divided,
  onOpen,
  onAdd,
  children,
}: SuggestionRowProps): ReactNode {
  const { food, helping } = suggestion;
  const amount = amountText(helping);
  return (
    <Row
      divided={divided}
      title={helping.foodName}
      detail={`${amount} · ${food?.estimate ? 'about ' : ''}${kcalText(helping.kcal)}`}
      onPress={() => onOpen(suggestion)}
      trailing={
        <>
          {children}
          <AddNowButton label={`Add ${helping.foodName}, ${amount}`} onPress={() => onAdd([suggestion])} />
        </>
      }
    />
  );
}

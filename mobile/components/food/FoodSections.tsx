import type { OwnFood } from '@driver-health/core/records';
import { totalKcal } from '@driver-health/core/rules/dayTotals';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AddNowButton, ListHeading } from '@/components/entries/PickList';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyNote } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { kcalText } from '@/utils/format';
import { SuggestionRow, type SuggestionHandlers } from './SuggestionRow';
import { usualSuggestion, type FoodSuggestion } from './suggestions';

export interface MealSuggestion {
  title: string;
  suggestions: FoodSuggestion[];
}

interface FoodSectionsProps extends SuggestionHandlers {
  recents: readonly FoodSuggestion[];
  meals: readonly MealSuggestion[];
  ownFoods: readonly OwnFood[];
}

/** What Add Food shows before a search: recents, earlier meals and the driver's own foods. */
export function FoodSections({ recents, meals, ownFoods, onOpen, onAdd }: FoodSectionsProps): ReactNode {
  const router = useRouter();
  if (recents.length + ownFoods.length === 0) {
    return (
      <EmptyNote
        icon="restaurant-outline"
        title="Search for what you ate"
        text="Try “apple” or “2 slices toast”. What you log will wait here, one tap away."
      />
    );
  }
  const byName = [...ownFoods].sort((a, b) => a.name.localeCompare(b.name));
  return (
    <>
      <Section title="Recent" items={recents} shown={6}>
        {(suggestion, index) => (
          <SuggestionRow
            key={index}
            suggestion={suggestion}
            divided={index > 0}
            onOpen={onOpen}
            onAdd={onAdd}
          />
        )}
      </Section>
      <Section title="Earlier meals" items={meals} shown={2}>
        {({ title, suggestions }, index) => (
          <Row
            key={index}
            divided={index > 0}
            title={`${title} · ${kcalText(totalKcal(suggestions.map(({ helping }) => helping)))}`}
            detail={suggestions.map(({ helping }) => helping.foodName).join(' + ')}
            trailing={<AddNowButton label={`Repeat ${title}`} onPress={() => onAdd(suggestions)} />}
          />
        )}
      </Section>
      <Section title="Custom foods" items={byName} shown={4}>
        {(food, index) => (
          <SuggestionRow
            key={food.id}
            suggestion={usualSuggestion(food)}
            divided={index > 0}
            onOpen={onOpen}
            onAdd={onAdd}
          >
            <IconButton
              icon="pencil"
              tone="quiet"
              size={20}
              label={`Edit ${food.name}`}
              onPress={() => router.navigate({ pathname: '/own-food', params: { id: food.id } })}
            />
          </SuggestionRow>
        )}
      </Section>
    </>
  );
}

const MORE_ROWS = 20;

interface SectionProps<T> {
  title: string;
  items: readonly T[];
  shown: number;
  children(item: T, index: number): ReactNode;
}

function Section<T>({ title, items, shown, children }: SectionProps<T>): ReactNode {
  const [limit, setLimit] = useState(shown);
  if (items.length === 0) return null;
  return (
    <>
      <ListHeading>{title}</ListHeading>
      {items.slice(0, limit).map(children)}
      {items.length > limit && (
        <Button
          kind="link"
          label="Show more"
          spoken={`Show more: ${title}`}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingEntry } from '@/components/entries/MissingEntry';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { useFirstSeen } from '@/components/entries/useFirstSeen';
import { useOwnFoods, useRefusedRecord } from '@/context/DiaryContext';
import { OwnFoodForm } from './OwnFoodForm';

export function EditOwnFood(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { commitDrafts, deleteEntry } = useEntryActions();
  const stored = useOwnFoods().find((candidate) => candidate.id === id);
  const food = useFirstSeen(useRefusedRecord('foods', id) ?? stored);
  if (!food) return <MissingEntry title="Edit custom food" status="ready" />;
  return (
    <OwnFoodForm
      subject={food}
      onSave={(draft) => commitDrafts('foods', [draft], { text: `Saved ${draft.name}`, previous: [food] })}
      onDelete={() => deleteEntry('foods', food, { text: `Deleted ${food.name}` })}
    />
  );
}

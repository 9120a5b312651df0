import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingEntry } from '@/components/entries/MissingEntry';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { useFirstSeen } from '@/components/entries/useFirstSeen';
import { useOwnFoods, useRefusedRecord } from '@/context/DiaryContext';
import { removing, saving } from '@/sync/steps';
import { OwnFoodForm } from './OwnFoodForm';

export function EditOwnFood(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { commit } = useEntryActions();
  const stored = useOwnFoods().find((candidate) => candidate.id === id);
  const food = useFirstSeen(useRefusedRecord('foods', id) ?? stored);
  if (!food) return <MissingEntry title="Edit custom food" status="ready" />;
  return (
    <OwnFoodForm
      subject={food}
      onSave={(draft) => commit(saving('foods', [draft]), { text: `Saved ${draft.name}` })}
      onDelete={() => commit(removing('foods', [food]), { text: `Deleted ${food.name}` })}
    />
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { MissingEntry } from '@/components/entries/MissingEntry';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { useFirstSeen } from '@/components/entries/useFirstSeen';
import { useRecords, useRefusedRecord } from '@/context/DiaryContext';
import { MealForm } from './MealForm';
import { partsOfMeal } from './parts';
import { useFoodHabits } from './useFoodHabits';
import { useLoggedMeal, useMealParam } from './useLoggedMeal';
import { useMyFoods, useRoutine } from './useRoutine';

/** The saved meal with the route's `id`; or a new one, empty or made of a meal in the diary. */
export function EditSavedMeal(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { now, today } = useDiaryToday();
  const [openedAt] = useState(now);
  const { lookup } = useFoodHabits(useRoutine(today), openedAt);
  const mine = useMyFoods();
  const stored = useRecords('meals').find((meal) => meal.id === id);
  const saved = useFirstSeen(useRefusedRecord('meals', id) ?? stored);
  const { logs, status } = useLoggedMeal();
  const isBlank = useMealParam() === undefined && id === undefined;
  if (!saved && !logs && !isBlank) return <MissingEntry title="Edit meal" status={status} />;
  return <MealForm saved={saved} foods={partsOfMeal(saved?.parts ?? logs ?? [], mine)} lookup={lookup} />;
}

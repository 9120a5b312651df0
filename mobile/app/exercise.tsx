import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ExerciseRun } from '@/components/coach/ExerciseRun';

export default function ExerciseRoute(): ReactNode {
  return <ExerciseRun id={useLocalSearchParams<{ id?: string }>().id} />;
}

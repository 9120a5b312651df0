import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDateParam } from '@/components/entries/useDateParam';
import { WeightSheet } from '@/components/weight/WeightSheet';

export default function AddWeightRoute(): ReactNode {
  return <WeightSheet id={useLocalSearchParams<{ id?: string }>().id} date={useDateParam()} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BreathingRun } from '@/components/coach/BreathingRun';

export default function BreatheRoute(): ReactNode {
  return <BreathingRun id={useLocalSearchParams<{ id?: string }>().id} />;
}

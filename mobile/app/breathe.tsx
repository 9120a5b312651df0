import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { lazyModule, useLazyModule } from '@/utils/lazyModule';

/** Its animation library is larger than the rest of the app. */
const BREATHING = lazyModule(() => import('@/components/coach/BreathingRun'));

export default function BreatheRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const breathing = useLazyModule(BREATHING);
  return breathing && <breathing.BreathingRun id={id} />;
}

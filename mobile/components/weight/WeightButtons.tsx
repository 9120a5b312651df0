import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';

export function WeightButtons(): ReactNode {
  const router = useRouter();
  return (
    <Inline align="stretch">
      <Button flex={1} kind="partner" label="Import weights" onPress={() => router.push('/import-weights')} />
      <Button flex={1} label="Add weight" onPress={() => router.push('/add-weight')} />
    </Inline>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDateParam } from '@/components/entries/useDateParam';
import { BlockSheet } from '@/components/shifts/BlockSheet';

export default function AddBlockRoute(): ReactNode {
  const { kind, id, exact } = useLocalSearchParams<{ kind?: string; id?: string; exact?: string }>();
  const date = useDateParam();
  return (
    <BlockSheet
      key={id}
      kind={kind === 'sleep' ? 'sleep' : 'work'}
      id={id}
      date={date}
      exact={exact !== undefined}
    />
  );
}

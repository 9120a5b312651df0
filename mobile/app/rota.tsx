import type { ReactNode } from 'react';
import { useDateParam } from '@/components/entries/useDateParam';
import { RotaSheet } from '@/components/rota/RotaSheet';

export default function RotaRoute(): ReactNode {
  return <RotaSheet date={useDateParam()} />;
}

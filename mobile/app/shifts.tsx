import type { ReactNode } from 'react';
import { useDateParam } from '@/components/entries/useDateParam';
import { ShiftsSheet } from '@/components/shifts/ShiftsSheet';

export default function ShiftsRoute(): ReactNode {
  return <ShiftsSheet date={useDateParam()} />;
}

import type { ReactNode } from 'react';
import { useDateParam } from '@/components/entries/useDateParam';
import { WeekSheet } from '@/components/shifts/WeekSheet';

export default function ShiftsRoute(): ReactNode {
  return <WeekSheet date={useDateParam()} />;
}

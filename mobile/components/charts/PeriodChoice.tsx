import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Layout';

interface PeriodChoiceProps {
  /** In days. */
  periods: readonly number[];
  value: number;
  onChange(days: number): void;
}

export function PeriodChoice({ periods, value, onChange }: PeriodChoiceProps): ReactNode {
  return (
    <Inline wrap role="radiogroup" aria-label="Period">
      {periods.map((days) => (
        <Chip key={days} label={`${days} days`} selected={days === value} onPress={() => onChange(days)} />
      ))}
    </Inline>
  );
}

import { MIN_ANALYSIS_DAYS } from '@driver-health/core/rules/energyPeriod';
import type { ReactNode } from 'react';
import { EmptyNote } from '@/components/ui/Notice';

/** `text` says what counts as a logged day. */
export function TooFewDays({ text }: { text: string }): ReactNode {
  return (
    <EmptyNote
      icon="stats-chart-outline"
      title={`Log at least ${MIN_ANALYSIS_DAYS} days to see analysis`}
      text={text}
    />
  );
}

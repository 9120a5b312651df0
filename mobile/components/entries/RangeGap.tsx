import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyNote, Spinner } from '@/components/ui/Notice';
import { useDiaryActions } from '@/context/DiaryContext';

/** Stands in for days that are not in memory, which must never read as empty days. */
export function RangeGap({ status }: { status: 'loading' | 'absent' }): ReactNode {
  const { refresh } = useDiaryActions();
  if (status === 'loading') return <Spinner />;
  return (
    <Card>
      <EmptyNote
        icon="cloud-offline-outline"
        title="Not on this device"
        text="These days load when you have signal. You can still add entries."
      >
        <Button kind="link" label="Try again" onPress={refresh} />
      </EmptyNote>
    </Card>
  );
}

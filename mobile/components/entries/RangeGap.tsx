import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyNote, Spinner } from '@/components/ui/Notice';
import { useDiaryActions } from '@/context/DiaryContext';
import type { LoadStatus } from '@/sync/views/recordViews';

const DAYS_TEXT = 'These days load when you have signal. You can still add entries.';

/** Stands in for days, or content, not in memory, which must never read as empty. */
export function RangeGap({
  status,
  text = DAYS_TEXT,
}: {
  status: Exclude<LoadStatus, 'ready'>;
  text?: string;
}): ReactNode {
  const { refresh } = useDiaryActions();
  if (status === 'loading') return <Spinner />;
  return (
    <Card>
      <EmptyNote icon="cloud-offline-outline" title="Not on this device" text={text}>
        <Button kind="link" label="Try again" onPress={refresh} />
      </EmptyNote>
    </Card>
  );
}

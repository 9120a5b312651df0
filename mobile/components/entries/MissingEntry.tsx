import type { ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { EmptyNote } from '@/components/ui/Notice';
import type { LoadStatus } from '@/sync/views/recordViews';
import { RangeGap } from './RangeGap';

/** An edit screen whose entry is not there, or not there yet. */
export function MissingEntry({ title, status }: { title: string; status: LoadStatus }): ReactNode {
  return (
    <Sheet title={title}>
      {status === 'ready' ? (
        <EmptyNote
          icon="trash-outline"
          title="This entry is gone"
          text="It may have been deleted on another device."
        />
      ) : (
        <RangeGap status={status} />
      )}
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { RangeGap } from '@/components/entries/RangeGap';
import { Sheet } from '@/components/navigation/Sheet';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { EmptyNote } from '@/components/ui/Notice';
import type { ContentList } from './usePublished';

interface ContentGapProps {
  status: ContentList['status'];
  /** What it says when the list is known to be empty. */
  icon: IconName;
  title: string;
  text: string;
}

/** Stands where there is nothing to show, and tells an empty list from one that was never fetched. */
export function ContentGap({ status, ...empty }: ContentGapProps): ReactNode {
  if (status !== 'ready')
    return <RangeGap status={status} text="Connect once, and it stays here to read offline." />;
  return (
    <Card>
      <EmptyNote {...empty} />
    </Card>
  );
}

/** For a link to an item that is not, or no longer, there. */
export function MissingItem({ title, status }: Pick<ContentGapProps, 'title' | 'status'>): ReactNode {
  return (
    <Sheet title={title}>
      <ContentGap
        status={status}
        icon="document-outline"
        title="This is no longer available"
        text="The health team has taken it down. Go back to see what there is."
      />
    </Sheet>
  );
}

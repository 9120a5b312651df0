import { hasText } from '@driver-health/core/content/copies';
import { isUnread } from '@driver-health/core/content/lists';
import type { Content } from '@driver-health/core/records';
import { useEffect, type ReactNode } from 'react';
import { StressActions } from '@/components/coach/StressActions';
import { Sheet } from '@/components/navigation/Sheet';
import { useContentMarks } from '@/context/ContentContext';
import { Article } from './Article';
import { MissingItem } from './ContentGap';
import { captionOf, publishedText } from './contentText';
import { TYPE_WORDS } from './typeWords';
import { useMarking } from './useMarking';
import { usePublished } from './usePublished';

/** Shows a newsletter issue, a welfare offer, a stress unit or a tip. */
export function Reader({ id }: { id: string | undefined }): ReactNode {
  const lists = [
    usePublished('newsletter'),
    usePublished('welfare'),
    usePublished('stress'),
    usePublished('tip'),
  ];
  const item = lists.flatMap((list) => list.items).find((candidate) => candidate.id === id);
  if (item) return <OpenItem key={item.id} item={item} />;
  return (
    <MissingItem title="Article" status={lists.find((list) => list.status !== 'ready')?.status ?? 'ready'} />
  );
}

function OpenItem({ item }: { item: Content }): ReactNode {
  const isIssue = item.type === 'newsletter';
  const marks = useContentMarks();
  const setMark = useMarking(item.id);
  const newlyRead = isIssue && hasText(item) && isUnread(item, marks);
  useEffect(() => {
    if (newlyRead) void setMark('readAt', true);
  }, [newlyRead, setMark]);

  return (
    <Sheet
      title={TYPE_WORDS[item.type].heading}
      footer={item.type === 'stress' ? <StressActions unit={item} /> : undefined}
    >
      <Article item={item} caption={captionOf(isIssue && publishedText(item), item.category)} />
    </Sheet>
  );
}

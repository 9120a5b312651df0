import type { ContentType } from '@driver-health/core/choices';
import type { Content } from '@driver-health/core/records';
import { useState, type ReactNode } from 'react';
import { MissingItem } from '@/components/content/ContentGap';
import { TYPE_WORDS } from '@/components/content/typeWords';
import { useContentList } from '@/context/ContentContext';
import { ContentForm } from './ContentForm';

/** Opens the form on a new item, or on the one with this id. */
export function ContentEditor({ type, id }: { type: ContentType; id: string | undefined }): ReactNode {
  const { status, items } = useContentList(type);
  // Once open, the form keeps its text, even if a colleague changes or deletes the item meanwhile.
  const [opened, setOpened] = useState<Content>();
  const listed = items.find((item) => item.id === id);
  if (listed && !opened) setOpened(listed);

  if (id !== undefined && !opened)
    return <MissingItem title={`Edit ${TYPE_WORDS[type].one}`} status={status} />;
  return <ContentForm type={type} item={opened} />;
}

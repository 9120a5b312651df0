import type { ContentType } from '@driver-health/core/choices';
import { hasText } from '@driver-health/core/content/copies';
import { startEditing, type Editing } from '@driver-health/core/content/editing';
import { useState, type ReactNode } from 'react';
import { MissingItem } from '@/components/content/ContentGap';
import { ItemText } from '@/components/content/ItemText';
import { TYPE_WORDS } from '@/components/content/typeWords';
import { Sheet } from '@/components/navigation/Sheet';
import { useContentList } from '@/context/ContentContext';
import { newId } from '@/storage/newId';
import { ContentForm } from './ContentForm';
import { useKeptTexts } from './useKeptTexts';

/** Opens the form on a new item, or on the one with this id: as it was last typed here, or else as it is saved. */
export function ContentEditor({ type, id }: { type: ContentType; id: string | undefined }): ReactNode {
  const { status, items } = useContentList(type);
  const kept = useKeptTexts();
  // Once open, the form keeps its text, even if a colleague changes or deletes the item meanwhile.
  const [opened, setOpened] = useState<Editing | null>(() =>
    id === undefined ? startEditing(newId(), type) : null,
  );
  const listed = items.find((item) => item.id === (opened?.id ?? id));
  if (opened) return <ContentForm start={opened} listed={listed} />;

  const title = `Edit ${TYPE_WORDS[type].one}`;
  if (!kept) return <MissingItem title={title} status="loading" />;
  const unsent = kept.find((editing) => editing.id === id);
  if (unsent) setOpened(unsent);
  else if (listed && hasText(listed)) setOpened(startEditing(listed.id, type, listed));
  if (!listed) return <MissingItem title={title} status={status} />;
  return (
    <Sheet title={title}>
      <ItemText item={listed} />
    </Sheet>
  );
}

import type { ContentType } from '@driver-health/core/choices';
import type { Content } from '@driver-health/core/records';
import type { ContentWrite } from '@driver-health/core/schemas/content';
import { useState } from 'react';
import { TYPE_WORDS } from '@/components/content/typeWords';
import { useSheetExit } from '@/components/navigation/useSheetExit';
import { useContentActions } from '@/context/ContentContext';
import { useDialog } from '@/context/DialogContext';
import { useToaster } from '@/context/ToasterContext';
import { newId } from '@/storage/newId';

interface ContentWrites {
  busy: boolean;
  /** Why the last attempt failed. The form stays as it was. */
  failure: string | null;
  save(fields: Omit<ContentWrite, 'id' | 'type'>): Promise<void>;
  remove(): Promise<void>;
}

export function useContentWrites(type: ContentType, item: Content | undefined): ContentWrites {
  const { saveContent, deleteContent } = useContentActions();
  const { confirm } = useDialog();
  const { show } = useToaster();
  const { finish } = useSheetExit();
  // One id for all attempts, so that a retry after a lost answer makes no second item.
  const [id] = useState(() => item?.id ?? newId());
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  function attempt(write: Promise<unknown>, done: string): Promise<void> {
    setBusy(true);
    setFailure(null);
    return write.then(
      () => {
        show({ text: done });
        finish();
      },
      (error: Error) => {
        setFailure(error.message);
        setBusy(false);
      },
    );
  }

  const mayPublishIssue = (): Promise<boolean> =>
    confirm({
      title: 'Publish this issue?',
      message: item?.publishedAt
        ? 'Drivers can read it again. They are not notified a second time.'
        : 'Every driver sees it as unread, and may be notified. A notification cannot be taken back.',
      confirmLabel: 'Publish issue',
    });

  return {
    busy,
    failure,
    async save(fields) {
      const publishing = fields.status === 'published' && item?.status !== 'published';
      if (publishing && type === 'newsletter' && !(await mayPublishIssue())) return;
      await attempt(saveContent({ id, type, ...fields }, !item), publishing ? 'Published' : 'Saved');
    },
    async remove() {
      const agreed = await confirm({
        title: `Delete this ${TYPE_WORDS[type].one}?`,
        message: 'It is removed for everyone, and cannot be brought back.',
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (agreed) await attempt(deleteContent(id), 'Deleted');
    },
  };
}

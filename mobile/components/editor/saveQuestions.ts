import { unfilledLines, type ContentField, type Merge } from '@driver-health/core/content/editing';
import type { useDialog } from '@/context/DialogContext';

type Question = Parameters<ReturnType<typeof useDialog>['confirm']>[0];

const cancelLabel = 'Keep editing';

const FIELD_WORDS: Record<ContentField, string> = {
  title: 'title',
  category: 'category',
  body: 'text',
  duration: 'duration',
  imageUrl: 'picture',
  status: 'publish state',
};

const inWords = (fields: ContentField[]): string =>
  fields
    .map((field) => FIELD_WORDS[field])
    .join(', ')
    .replace(/, ([^,]*)$/, ' and $1');

export function changedQuestion({ editing, theirChanges, clashes }: Merge): Question {
  const edited = theirChanges.filter((field) => field !== 'status');
  const sentences = [
    edited.length > 0 && `They changed the ${inWords(edited)}.`,
    theirChanges.includes('status') &&
      (editing.opened.status === 'draft' ? 'They withdrew it.' : 'They published it.'),
    clashes.length > 0
      ? `Saving replaces their ${inWords(clashes)} with yours.`
      : 'Saving keeps that, and adds your changes.',
    'Their version is at the foot of the form.',
  ];
  return {
    title: 'A colleague has saved this meanwhile',
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: clashes.length > 0 ? 'Replace with mine' : 'Keep both changes',
    destructive: clashes.length > 0,
    cancelLabel,
  };
}

export const DELETED_QUESTION: Question = {
  title: 'A colleague has deleted this',
  message: 'Your text is still here, and can be saved as a new item.',
  confirmLabel: 'Save as new',
  cancelLabel,
};

export function unfilledQuestion(body: string): Question | null {
  const lines = unfilledLines(body);
  if (lines.length === 0) return null;
  return {
    title: 'Some lines are not filled in',
    message: `Drivers would read ${lines.map((line) => `“${line}”`).join(', ')}. Fill them in or delete them.`,
    confirmLabel: 'Publish anyway',
    destructive: true,
    cancelLabel,
  };
}

export function issueQuestion(wasPublished: boolean): Question {
  return {
    title: 'Publish this issue?',
    message: wasPublished
      ? 'Drivers can read it again. They are not notified a second time.'
      : 'Every driver sees it as unread, and may be notified. A notification cannot be taken back.',
    confirmLabel: 'Publish issue',
  };
}

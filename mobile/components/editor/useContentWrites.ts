import {
  changedFields,
  isPublishing,
  mergeWith,
  startEditing,
  type Editing,
} from '@driver-health/core/content/editing';
import { readContent } from '@driver-health/core/content/form';
import type { Content } from '@driver-health/core/records';
import { useEffect, useRef, useState } from 'react';
import { TYPE_WORDS } from '@/components/content/typeWords';
import { useSheetExit } from '@/components/navigation/useSheetExit';
import { useContentActions } from '@/context/ContentContext';
import { useDialog } from '@/context/DialogContext';
import { useToaster } from '@/context/ToasterContext';
import { changedQuestion, DELETED_QUESTION, issueQuestion, unfilledQuestion } from './saveQuestions';
import type { EditingForm } from './useEditing';

interface ContentWrites {
  busy: boolean;
  /** Why the last attempt failed. The form stays as it was. */
  failure: string | null;
  save(): Promise<void>;
  remove(): Promise<void>;
}

/** A write that has been sent cannot be called back, so it runs to its end even if the form is left. */
export function useContentWrites(work: EditingForm, listed: Content | undefined): ContentWrites {
  const { saveContent, deleteContent } = useContentActions();
  const { confirm } = useDialog();
  const { show } = useToaster();
  const { finish } = useSheetExit();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const { id, type } = work.editing;
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  async function attempt(write: () => Promise<void>): Promise<void> {
    setBusy(true);
    setFailure(null);
    await write().catch(({ message }: Error) => {
      if (isOpen.current) setFailure(message);
      else show({ tone: 'error', text: `Not saved. ${message}` });
    });
    setBusy(false);
  }

  async function close(text: string): Promise<void> {
    await work.forget();
    show({ text });
    if (isOpen.current) finish();
  }

  async function mayShowDrivers(editing: Editing): Promise<boolean> {
    const unfilled = editing.typed.status === 'published' && unfilledQuestion(editing.typed.body);
    if (unfilled && !(await confirm(unfilled))) return false;
    if (type !== 'newsletter' || !isPublishing(editing)) return true;
    return confirm(issueQuestion(Boolean(editing.version && listed?.publishedAt)));
  }

  async function send(editing: Editing): Promise<void> {
    const { typed, version } = editing;
    const values = work.form.submit(readContent(type, typed));
    if (!values || !(await mayShowDrivers(editing))) return;
    const outcome = await saveContent({ id, type, ...values, status: typed.status, updatedAt: version });

    if (outcome.kind === 'saved') {
      const done = isPublishing(editing) ? 'Published' : 'Saved';
      if (changedFields(typed, work.latest()).length === 0) return close(done);
      work.moveTo({ ...editing, version: outcome.item.updatedAt, opened: typed }, typed);
      return show({
        tone: 'info',
        text: `${done} without what you typed meanwhile. Save again to add that.`,
      });
    }
    if (!isOpen.current) throw new Error('A colleague was quicker. Your text is kept in Editor.');

    const merge = outcome.kind === 'changed' ? mergeWith(outcome.item, editing) : null;
    const isSameAsOpened = merge?.theirChanges.length === 0;
    if (!isSameAsOpened && !(await confirm(merge ? changedQuestion(merge) : DELETED_QUESTION))) return;
    const next = merge?.editing ?? { ...startEditing(id, type), typed };
    work.moveTo(next, typed);
    await send(next);
  }

  return {
    busy,
    failure,
    save: () => attempt(() => send(work.editing)),
    async remove() {
      const agreed = await confirm({
        title: `Delete this ${TYPE_WORDS[type].one}?`,
        message: 'It is removed for everyone, and cannot be brought back.',
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (agreed) await attempt(() => deleteContent(id).then(() => close('Deleted')));
    },
  };
}

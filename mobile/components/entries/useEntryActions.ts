import type { Collection, Consents, RecordOf } from '@driver-health/core/collections';
import { useSheetExit } from '@/components/navigation/useSheetExit';
import { useDiaryActions } from '@/context/DiaryContext';
import { useToaster } from '@/context/ToasterContext';
import { newId } from '@/storage/newId';
import type { RecordInput } from '@/sync/newWrites';
import { confirmByTouch } from '@/utils/haptics';

interface Outcome {
  /** What the toast says. */
  text: string;
  /** Keeps the screen open. Tabs must set it. */
  stay?: boolean;
}

interface EntryActions {
  /** `previous` holds what the save edits or replaces, which Undo brings back. Resolves false on failure. */
  commitDrafts<C extends Collection>(
    collection: C,
    drafts: readonly RecordInput<C>[],
    outcome: Outcome & { previous?: readonly RecordOf[C][] },
  ): Promise<boolean>;
  deleteEntry<C extends Collection>(collection: C, record: RecordOf[C], outcome: Outcome): Promise<boolean>;
}

/** What was agreed to when a record was first saved holds when it comes back. */
const RESTORED: Partial<Record<Collection, Consents>> = { 'time-blocks': { confirmOverlap: true } };

/** Saving and deleting as every diary form does it: into the outbox, a toast with Undo, then back. */
export function useEntryActions(): EntryActions {
  const { save, remove, holdUpdates } = useDiaryActions();
  const { show, showFailure } = useToaster();
  const { finish, isFinished } = useSheetExit();

  function undoInOnePass(undo: () => Promise<void>): Promise<void> {
    const release = holdUpdates();
    return undo().finally(release).catch(showFailure);
  }

  async function perform(
    write: () => Promise<void>,
    undo: () => Promise<void>,
    outcome: Outcome,
  ): Promise<boolean> {
    // The second tap of a double tap can land while the sheet slides away.
    if (isFinished()) return false;
    // The entry, the toast and the closing are drawn in one pass, and the sheet never shows its own write.
    const release = holdUpdates();
    return write().then(
      () => {
        release();
        confirmByTouch();
        show({ text: outcome.text, action: { label: 'Undo', onPress: () => undoInOnePass(undo) } });
        if (!outcome.stay) finish();
        return true;
      },
      (error: unknown) => {
        release();
        showFailure(error);
        return false;
      },
    );
  }

  function restore<C extends Collection>(collection: C, record: RecordOf[C], id: string): Promise<void> {
    const consents: Consents = RESTORED[collection] ?? {};
    const draft: Omit<RecordOf[C], 'editedAt'> = { ...record, id };
    return save(collection, { ...draft, ...consents });
  }

  return {
    commitDrafts(collection, drafts, { previous = [], ...outcome }) {
      const edited = previous.filter((record) => drafts.some((draft) => draft.id === record.id));
      const write = async (): Promise<void> => {
        for (const draft of drafts) await save(collection, draft);
      };
      const undo = async (): Promise<void> => {
        for (const { id } of drafts)
          if (!edited.some((record) => record.id === id)) await remove(collection, id);
        for (const record of edited) await restore(collection, record, record.id);
        // A deleted id stays deleted, so a replaced record comes back under a new one.
        for (const record of previous)
          if (!edited.includes(record)) await restore(collection, record, newId());
      };
      return perform(write, undo, outcome);
    },
    deleteEntry: (collection, record, outcome) =>
      perform(
        () => remove(collection, record.id),
        () => restore(collection, record, newId()),
        outcome,
      ),
  };
}

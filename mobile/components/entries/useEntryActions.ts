import { useSheetExit } from '@/components/navigation/useSheetExit';
import { useDiaryActions } from '@/context/DiaryContext';
import { useToaster } from '@/context/ToasterContext';
import type { Step } from '@/sync/steps';
import { confirmByTouch } from '@/utils/haptics';

interface Outcome {
  /** What the toast says. Without it there is none. */
  text?: string;
  /** Further steps that the toast's Undo takes. */
  alsoUndo?: readonly Step[];
  /** Keeps the screen open. Tabs must set it. */
  stay?: boolean;
}

interface EntryActions {
  /** Resolves false on failure, which it has shown. */
  commit(steps: readonly Step[], outcome: Outcome): Promise<boolean>;
}

/** Saving and deleting as every diary form does it: into the outbox, a toast with Undo, then back. */
export function useEntryActions(): EntryActions {
  const { apply, holdUpdates } = useDiaryActions();
  const { show, showFailure } = useToaster();
  const { finish, isFinished } = useSheetExit();

  async function commit(steps: readonly Step[], outcome: Outcome): Promise<boolean> {
    // The second tap of a double tap can land while the sheet slides away.
    if (isFinished()) return false;
    // The entry, the toast and the closing are drawn in one pass, and the sheet never shows its own write.
    const release = holdUpdates();
    return apply(steps).then(
      (undo) => {
        release();
        confirmByTouch();
        const onPress = (): Promise<void> => undo(outcome.alsoUndo).catch(showFailure);
        if (outcome.text) show({ text: outcome.text, action: { label: 'Undo', onPress } });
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

  return { commit };
}

import type { TimeBlock } from '@driver-health/core/records';
import type { BlockEdits } from '@driver-health/core/roster/roster';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { useNightShiftOffer } from '@/components/shifts/useNightShiftOffer';
import { useToaster } from '@/context/ToasterContext';
import { newId } from '@/storage/newId';
import { removing, saving, type Step } from '@/sync/steps';

type SaveDuties = (edits: BlockEdits, text: string, along?: readonly Step[]) => Promise<void>;

/** Saves many duties as one change with one Undo. `stored` holds the blocks of their period. */
export function useDutySaving(stored: readonly TimeBlock[]): SaveDuties {
  const { commit } = useEntryActions();
  const { showFailure } = useToaster();
  const offerNightSetting = useNightShiftOffer();

  return async ({ added, removed }, text, along = []) => {
    // A logged sleep must not hold back part of a roster at the server.
    const blocks = added.map(({ editedAt, ...block }) => ({ ...block, id: newId(), confirmOverlap: true }));
    const steps = [...along, ...removing('time-blocks', removed), ...saving('time-blocks', blocks)];
    if (await commit(steps, { text })) await offerNightSetting(added, stored).catch(showFailure);
  };
}

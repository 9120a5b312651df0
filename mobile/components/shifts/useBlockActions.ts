import type { BlockKind } from '@driver-health/core/choices';
import type { TimeBlock } from '@driver-health/core/records';
import { inSafeOrder } from '@driver-health/core/shifts/blockCopies';
import { blockConflict, type Span } from '@driver-health/core/shifts/blocks';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { useDialog } from '@/context/DialogContext';
import { useToaster } from '@/context/ToasterContext';
import { newId } from '@/storage/newId';
import type { RecordInput } from '@/sync/newWrites';
import { removing, saving } from '@/sync/steps';
import { entryName } from './blockLooks';
import { useNightShiftOffer } from './useNightShiftOffer';

interface BlockActions {
  /** Asks about an overlap of sleep and work first. An overlap of the same kind is the form's to refuse. */
  save(blocks: readonly (Span & { id: string })[], copies: readonly Span[], text: string): Promise<void>;
  remove(): Promise<void>;
}

/** Saving and deleting a whole entry. `stored` holds its parts when it is edited, `others` the blocks around it. */
export function useBlockActions(
  kind: BlockKind,
  stored: readonly TimeBlock[],
  others: readonly TimeBlock[],
): BlockActions {
  const { commit } = useEntryActions();
  const { confirm } = useDialog();
  const { showFailure } = useToaster();
  const offerNightSetting = useNightShiftOffer();

  async function replaceStored(drafts: RecordInput<'time-blocks'>[], text: string): Promise<boolean> {
    const dropped = stored.filter(({ id }) => !drafts.some((draft) => draft.id === id));
    return commit(
      [...removing('time-blocks', dropped), ...saving('time-blocks', inSafeOrder(drafts, stored))],
      {
        text,
      },
    );
  }

  async function save(
    blocks: Parameters<BlockActions['save']>[0],
    copies: readonly Span[],
    text: string,
  ): Promise<void> {
    const drafts = [...blocks, ...copies.map((span) => ({ ...span, id: newId() }))].map((block) => ({
      ...block,
      kind,
    }));
    const overlaps = drafts.map((draft) => blockConflict(draft, others));
    const overlap = overlaps.find(Boolean);
    const question = {
      title: kind === 'sleep' ? 'Sleep during a shift?' : 'A shift during sleep?',
      message: `${overlap?.message} That is fine for a nap on a break.`,
      confirmLabel: 'Save anyway',
    };
    if (overlap && !(await confirm(question))) return;

    const agreed = drafts.map((draft, index) =>
      overlaps[index] ? { ...draft, confirmOverlap: true } : draft,
    );
    if ((await replaceStored(agreed, text)) && kind === 'work')
      await offerNightSetting(drafts, [...others, ...stored]);
  }

  return {
    save: (...entry) => save(...entry).catch(showFailure),
    remove: () => replaceStored([], `${entryName(kind, stored)} deleted`).then(() => undefined, showFailure),
  };
}

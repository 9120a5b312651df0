import type { BlockKind } from '@driver-health/core/choices';
import type { TimeBlock } from '@driver-health/core/records';
import { inSafeOrder, type Copy } from '@driver-health/core/shifts/blockCopies';
import { blockConflict, type Span } from '@driver-health/core/shifts/blocks';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { useToaster } from '@/context/ToasterContext';
import { newId } from '@/storage/newId';
import { removing, saving } from '@/sync/steps';
import { entryName } from './blockLooks';
import { useBlockQuestions } from './useBlockQuestions';
import { useNightShiftOffer } from './useNightShiftOffer';

interface NewEntry {
  blocks: readonly (Span & { id: string })[];
  name: string | null;
  copies: readonly Copy[];
}

interface BlockActions {
  /** Asks first about whatever looks like a slip. An overlap of the same kind is the form's to refuse. */
  save(entry: NewEntry, text: string): Promise<void>;
  remove(): Promise<boolean>;
}

/** Saving and deleting a whole entry. `stored` holds its parts when it is edited, `others` the blocks around it. */
export function useBlockActions(
  kind: BlockKind,
  stored: readonly TimeBlock[],
  others: readonly TimeBlock[],
): BlockActions {
  const { commit } = useEntryActions();
  const { showFailure } = useToaster();
  const ask = useBlockQuestions(kind);
  const offerNightSetting = useNightShiftOffer();

  async function save({ blocks, name, copies }: NewEntry, text: string): Promise<void> {
    if (!(await ask.aboutLength(blocks, stored))) return;
    const replaced = await ask.whatToReplace(copies);
    if (!replaced) return;

    // A duty changed by hand leaves its rota, so that it survives a change of that.
    const shared = kind === 'work' ? { kind, name, rotaId: null } : { kind };
    const copied = copies.flatMap(({ spans }) => spans.map((span) => ({ ...span, id: newId() })));
    const drafts = [...blocks, ...copied].map((block) => ({ ...block, ...shared }));
    const staying = others.filter((other) => !replaced.includes(other));
    const overlaps = drafts.map((draft) => blockConflict(draft, staying));
    const overlap = overlaps.find(Boolean);
    if (overlap && !(await ask.aboutOverlap(overlap))) return;

    const agreed = drafts.map((draft, index) =>
      overlaps[index] ? { ...draft, confirmOverlap: true } : draft,
    );
    const dropped = stored.filter(({ id }) => !blocks.some((block) => block.id === id));
    const steps = [
      ...removing('time-blocks', [...dropped, ...replaced]),
      ...saving('time-blocks', inSafeOrder(agreed, stored)),
    ];
    if ((await commit(steps, { text })) && kind === 'work')
      await offerNightSetting(drafts, [...others, ...stored]);
  }

  return {
    save: (entry, text) => save(entry, text).catch(showFailure),
    remove: () => commit(removing('time-blocks', stored), { text: `${entryName(kind, stored)} deleted` }),
  };
}

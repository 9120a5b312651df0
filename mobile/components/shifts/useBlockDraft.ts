import type { BlockKind } from '@driver-health/core/choices';
import type { TimeBlock } from '@driver-health/core/records';
import type { Occasion } from '@driver-health/core/shifts/blockDay';
import { draftOf, type BlockDraft, type BlockInput } from '@driver-health/core/shifts/blockDraft';
import { HABIT_DAYS } from '@driver-health/core/shifts/nights';
import { daysAround } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import { useState } from 'react';
import { useTimeBlocks } from '@/context/DiaryContext';

/** A duty may not come round for months, so a typed name is looked for further off. */
const NAME_REACH_DAYS = 183;

interface DraftState extends BlockDraft {
  input: BlockInput;
  change(fields: BlockInput): void;
}

export function useBlockDraft(
  kind: BlockKind,
  opening: Omit<Occasion, 'blocks'>,
  stored: readonly TimeBlock[],
): DraftState {
  const [input, setInput] = useState<BlockInput>({});
  const reach = input.name === undefined ? HABIT_DAYS : NAME_REACH_DAYS;
  const blocks = useTimeBlocks(daysAround(opening.day ?? dateOf(opening.now), reach));
  return {
    ...draftOf(kind, { ...opening, blocks }, stored, input),
    input,
    change: (fields) => setInput((before) => ({ ...before, ...fields })),
  };
}

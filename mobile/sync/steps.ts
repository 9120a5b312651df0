import type { Collection } from '@driver-health/core/collections';
import type { DiaryRecord } from '@driver-health/core/records';
import type { RecordInput } from './newWrites';

interface StepBase {
  collection: Collection;
  /** The version that the step was made from, if that need not be the one on show. */
  from?: DiaryRecord;
}

export type SaveStep = StepBase & { save: RecordInput<Collection>; isNew?: true };
export type RemoveStep = StepBase & { remove: string };

/** One record's part in a change: it is created or edited by its id, or deleted. */
export type Step = SaveStep | RemoveStep;

export function saving<C extends Collection>(collection: C, records: readonly RecordInput<C>[]): Step[] {
  return records.map((save) => ({ collection, save }) as unknown as Step);
}

/** For records whose ids were made just now, which need not be looked for among a year's entries. */
export function creating<C extends Collection>(collection: C, records: readonly RecordInput<C>[]): Step[] {
  return saving(collection, records).map((step) => ({ ...step, isNew: true }));
}

export function removing(collection: Collection, records: readonly { id: string }[]): Step[] {
  return records.map(({ id }) => ({ collection, remove: id }));
}

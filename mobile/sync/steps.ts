import type { Collection, Consents, RecordOf } from '@driver-health/core/collections';
import type { RecordInput } from './newWrites';
import { displaces } from './pageUpdates';
import type { DiaryState } from './state';
import { allRecords, findRecord } from './views/recordViews';

/** One record's part in a change: it is created or edited by its id, or deleted. */
export type Step<C extends Collection = Collection> =
  { collection: C; save: RecordInput<C> } | { collection: C; remove: string };

export function saving<C extends Collection>(collection: C, records: readonly RecordInput<C>[]): Step[] {
  return records.map((save) => ({ collection, save }) as unknown as Step);
}

export function removing(collection: Collection, records: readonly { id: string }[]): Step[] {
  return records.map(({ id }) => ({ collection, remove: id }));
}

/** What was agreed to when a record was first saved holds when it comes back. */
const RESTORED: Partial<Record<Collection, Consents>> = { 'time-blocks': { confirmOverlap: true } };

/** The steps that take one back. A deleted id stays deleted, so its record returns under a new one. */
export function undoOf(state: DiaryState, step: Step, newId: () => string): Step[] {
  const { collection } = step;
  const restoring = (record: RecordOf[Collection] | undefined, id = newId()): Step[] =>
    record ? saving(collection, [{ ...record, ...RESTORED[collection], id }]) : [];
  if ('remove' in step) return restoring(findRecord(state, collection, step.remove));
  const { save } = step;
  const before = findRecord(state, collection, save.id);
  const replaced = save.replace
    ? allRecords(state, collection).find(
        (other) => other.id !== save.id && displaces(collection, save as RecordOf[Collection], other),
      )
    : undefined;
  return [...(before ? restoring(before, before.id) : removing(collection, [save])), ...restoring(replaced)];
}

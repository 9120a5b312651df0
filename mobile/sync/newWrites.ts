import type { Collection, Consents, RecordOf } from '@driver-health/core/collections';
import { epochOf } from '@driver-health/core/time/instants';
import { isAbout, type RecordWrite } from '../storage/writes';
import { DELETED_ELSEWHERE } from './deliver';
import { refusedItemFor } from './views/outboxViews';
import { displaces } from './pageUpdates';
import type { DiaryState } from './state';
import type { Platform } from './platform';
import { allRecords, findRecord } from './views/recordViews';

export type RecordInput<C extends Collection> = Omit<RecordOf[C], 'editedAt'> & Consents;

/** Turns what a form saved into a write. */
export function recordWrite<C extends Collection>(
  state: DiaryState,
  platform: Pick<Platform, 'now' | 'newId'>,
  collection: C,
  { replace, confirmOverlap, ...fields }: RecordInput<C>,
): RecordWrite<C> {
  const { id } = fields as unknown as RecordOf[C];
  const versions = [
    findRecord(state, collection, id),
    ...state.outbox.map(({ write }) => (isAbout(write, collection, id) ? write.record : undefined)),
  ].filter((version) => version !== undefined);

  // Later than every version it follows, even if this device's clock is behind.
  const editedMs = Math.max(platform.now(), ...versions.map(({ editedAt }) => epochOf(editedAt) + 1));
  // A deleted id stays deleted, so an entry that the driver wants back is a new one.
  const wasDeleted = refusedItemFor(state, collection, id)?.refusal.code === DELETED_ELSEWHERE.code;
  const record = {
    ...fields,
    id: wasDeleted ? platform.newId() : id,
    editedAt: new Date(editedMs).toISOString(),
  } as unknown as RecordOf[C];

  const replaced = replace
    ? allRecords(state, collection).find((other) => other.id !== id && displaces(collection, record, other))
    : undefined;
  return {
    kind: 'save',
    collection,
    record,
    isEdit: versions.length > 0 && !wasDeleted,
    confirmOverlap,
    replaces: replaced && { id: replaced.id, editedAt: replaced.editedAt },
    ...(wasDeleted && { formerId: id }),
  };
}

/** A save from a form without its `undefined` fields, which would not survive storage. */
export function definedFields<T extends object>(change: T): T {
  return Object.fromEntries(Object.entries(change).filter(([, value]) => value !== undefined)) as T;
}

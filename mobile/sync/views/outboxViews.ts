import type { Collection, RecordOf } from '@driver-health/core/collections';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import { isAbout, supersedes, type OutboxItem } from '../../storage/writes';
import type { DiaryState } from '../state';

export type RefusedItem = Required<OutboxItem>;

export interface SyncSummary {
  /** Diary and profile writes that wait to be sent. Read marks are not worth a driver's attention. */
  waiting: number;
  notSaved: number;
  reachable: boolean;
  isStuck: boolean;
}

export interface OutboxView {
  waiting: readonly OutboxItem[];
  refused: readonly RefusedItem[];
  /** The write at the head of the queue, if the server keeps failing on it. */
  stuck: OutboxItem | undefined;
}

export function nextToSend({ outbox }: DiaryState): OutboxItem | undefined {
  return outbox.find(({ refusal }) => !refusal);
}

export function waitingEntries({ outbox }: DiaryState): OutboxItem[] {
  return outbox.filter(({ write, refusal }) => !refusal && write.kind !== 'mark');
}

/** The "Not saved" list. A refused write leaves it once a later one takes its place. */
export function refusedItems({ outbox }: DiaryState): RefusedItem[] {
  return outbox.filter(
    (item, index): item is RefusedItem =>
      item.refusal !== undefined &&
      !outbox.slice(index + 1).some(({ write }) => supersedes(write, item.write)),
  );
}

export function stuckItem(state: DiaryState): OutboxItem | undefined {
  const next = nextToSend(state);
  return next?.key === state.stuckKey ? next : undefined;
}

export function refusedItemFor(
  state: DiaryState,
  collection: Collection,
  id: string,
): RefusedItem | undefined {
  return refusedItems(state).find(({ write }) => isAbout(write, collection, id));
}

export function refusedRecord<C extends Collection>(
  state: DiaryState,
  collection: C,
  id: string,
): RecordOf[C] | undefined {
  const write = refusedItemFor(state, collection, id)?.write;
  return write?.kind === 'save' ? (write.record as RecordOf[C]) : undefined;
}

export function refusedProfileChange(state: DiaryState): ProfileChange {
  return refusedItems(state).reduce<ProfileChange>(
    (earlier, { write }) => (write.kind === 'profile' ? { ...earlier, ...write.change } : earlier),
    {},
  );
}

export function outboxView(state: DiaryState): OutboxView {
  return { waiting: waitingEntries(state), refused: refusedItems(state), stuck: stuckItem(state) };
}

export function syncSummary(state: DiaryState): SyncSummary {
  return {
    waiting: waitingEntries(state).length,
    notSaved: refusedItems(state).length,
    reachable: state.reachable,
    isStuck: stuckItem(state) !== undefined,
  };
}

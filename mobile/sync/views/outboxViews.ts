import type { Collection, RecordOf } from '@driver-health/core/collections';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import { isAboutRecord, subjectOf, supersededItems, type OutboxItem } from '../../storage/writes';
import type { DiaryState } from '../state';
import { Overlay } from './overlay';
import { storedRecords } from './recordViews';

export type RefusedItem = Required<OutboxItem>;

export interface SyncSummary {
  /** Diary and profile writes that wait to be sent. Read marks are not worth a driver's attention. */
  waiting: number;
  notSaved: number;
  reachable: boolean;
  isStuck: boolean;
  mismatch: string | null;
  clockAheadMs: number;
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

const refusedByOutbox = new WeakMap<DiaryState['outbox'], RefusedItem[]>();

/** The "Not saved" list. A refused write leaves it once a later one takes its place. */
export function refusedItems({ outbox }: DiaryState): RefusedItem[] {
  if (!refusedByOutbox.has(outbox)) {
    const refused = outbox.filter((item): item is RefusedItem => item.refusal !== undefined);
    const superseded = supersededItems(refused.length > 0 ? outbox : []);
    refusedByOutbox.set(
      outbox,
      refused.filter((item) => !superseded.has(item)),
    );
  }
  return refusedByOutbox.get(outbox)!;
}

export function stuckItem(state: DiaryState): OutboxItem | undefined {
  const next = nextToSend(state);
  return next?.key === state.stuckKey ? next : undefined;
}

export function refusedRecord<C extends Collection>(
  state: DiaryState,
  collection: C,
  id: string,
): RecordOf[C] | undefined {
  return refusedItems(state)
    .flatMap(({ write }) => (write.kind === 'save' && write.collection === collection ? [write.record] : []))
    .find((record) => record.id === id) as RecordOf[C] | undefined;
}

/** The record on show that a refused write lost to: its other version, or the weight that has its date. */
export function rivalRecord(state: DiaryState, { write, refusal }: RefusedItem): object | undefined {
  if (!isAboutRecord(write)) return undefined;
  const shown = new Overlay(write.collection, storedRecords(state, write.collection), state.outbox);
  return refusal.code === 'date_taken' ? shown.rivalOf(write.record!) : shown.get(subjectOf(write));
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
    mismatch: state.mismatch,
    clockAheadMs: state.clockAheadMs,
    isStuck: stuckItem(state) !== undefined,
  };
}

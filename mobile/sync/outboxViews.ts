import type { Collection, RecordOf } from '@driver-health/core/collections';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import { isAbout, supersedes, type OutboxEntry } from '../storage/writes';
import type { DiaryState } from './state';

export type RefusedEntry = Required<OutboxEntry>;

export interface SyncSummary {
  /** Diary and profile writes that wait to be sent. Read marks are not worth a driver's attention. */
  waiting: number;
  notSaved: number;
  reachable: boolean;
  isStuck: boolean;
}

export interface OutboxView {
  waiting: readonly OutboxEntry[];
  refused: readonly RefusedEntry[];
  /** The write at the head of the queue, if the server keeps failing on it. */
  stuck: OutboxEntry | undefined;
}

export function nextToSend({ outbox }: DiaryState): OutboxEntry | undefined {
  return outbox.find(({ refusal }) => !refusal);
}

export function waitingEntries({ outbox }: DiaryState): OutboxEntry[] {
  return outbox.filter(({ write, refusal }) => !refusal && write.kind !== 'mark');
}

/** The "Not saved" list. A refused write leaves it once a later one takes its place. */
export function refusedEntries({ outbox }: DiaryState): RefusedEntry[] {
  return outbox.filter(
    (entry, index): entry is RefusedEntry =>
      entry.refusal !== undefined &&
      !outbox.slice(index + 1).some(({ write }) => supersedes(write, entry.write)),
  );
}

export function stuckEntry(state: DiaryState): OutboxEntry | undefined {
  const next = nextToSend(state);
  return next?.key === state.stuckKey ? next : undefined;
}

export function refusedEntryFor(
  state: DiaryState,
  collection: Collection,
  id: string,
): RefusedEntry | undefined {
  return refusedEntries(state).find(({ write }) => isAbout(write, collection, id));
}

export function refusedRecord<C extends Collection>(
  state: DiaryState,
  collection: C,
  id: string,
): RecordOf[C] | undefined {
  const write = refusedEntryFor(state, collection, id)?.write;
  return write?.kind === 'save' ? (write.record as RecordOf[C]) : undefined;
}

export function refusedProfileChange(state: DiaryState): ProfileChange {
  return refusedEntries(state).reduce<ProfileChange>(
    (earlier, { write }) => (write.kind === 'profile' ? { ...earlier, ...write.change } : earlier),
    {},
  );
}

export function outboxView(state: DiaryState): OutboxView {
  return { waiting: waitingEntries(state), refused: refusedEntries(state), stuck: stuckEntry(state) };
}

export function syncSummary(state: DiaryState): SyncSummary {
  return {
    waiting: waitingEntries(state).length,
    notSaved: refusedEntries(state).length,
    reachable: state.reachable,
    isStuck: stuckEntry(state) !== undefined,
  };
}

import { COLLECTIONS, type Collection, type RecordOf } from '@driver-health/core/collections';
import type { AllRecords, WholeDiary } from '@driver-health/core/export/diaryRows';
import type { PlainDate } from '@driver-health/core/time/dates';
import type { Connection } from './connection';
import type { LocalCopy } from './localCopy';
import { refusedItems, refusedProfileChange } from './views/outboxViews';
import { profileOf } from './views/profileViews';
import { recordsIn, withOutbox } from './views/recordViews';

export interface CollectedDiary extends WholeDiary {
  /** Why it is not complete. */
  failure?: Error;
}

const byCollection = (records: (collection: Collection, index: number) => readonly object[]): AllRecords =>
  Object.fromEntries(COLLECTIONS.map((name, index) => [name, records(name, index)])) as AllRecords;

/**
 * Every record of every year, with the waiting writes laid over them. Nothing of it is cached. It stays out of the
 * connection's queue, so an export that hangs holds up no write.
 */
export async function wholeDiary(
  copy: LocalCopy,
  connection: Connection,
  today: PlainDate,
): Promise<CollectedDiary> {
  const waitedAtStart = copy.state.get().outbox;
  const lists = await Promise.allSettled(COLLECTIONS.map((name) => connection.call((api) => api.list(name))));
  await copy.readRest();
  const state = copy.state.get();
  // A write that was sent meanwhile may have arrived after its list left.
  const stillThere = new Set(state.outbox.map(({ key }) => key));
  const outbox = [...waitedAtStart.filter(({ key }) => !stillThere.has(key)), ...state.outbox];
  const failure = lists.find((list) => list.status === 'rejected')?.reason as Error | undefined;
  return {
    ...byCollection((name, index) => {
      const list = lists[index]!;
      return list.status === 'fulfilled' ? withOutbox(name, list.value, outbox) : recordsIn(state, name);
    }),
    complete: !failure,
    failure,
    profile: profileOf(state, today),
    notSaved: {
      profile: refusedProfileChange(state),
      ...byCollection((name): RecordOf[Collection][] =>
        refusedItems(state).flatMap(({ write }) =>
          write.kind === 'save' && write.collection === name ? [write.record] : [],
        ),
      ),
    },
  };
}

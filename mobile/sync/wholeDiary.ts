import { COLLECTIONS, type Collection, type RecordOf } from '@driver-health/core/collections';
import type { AllRecords, WholeDiary } from '@driver-health/core/export/diaryRows';
import type { PlainDate } from '@driver-health/core/time/dates';
import type { Connection } from './connection';
import type { LocalCopy } from './localCopy';
import { profileOf } from './views/profileViews';
import { allRecords, withOutbox } from './views/recordViews';

/** Every record of every year, with the waiting writes laid over them. Nothing of it is cached. */
export function wholeDiary(copy: LocalCopy, connection: Connection, today: PlainDate): Promise<WholeDiary> {
  return connection.queue.run(async () => {
    const lists = await connection
      .call((api) => Promise.all(COLLECTIONS.map((name) => api.list(name))))
      .catch(() => null);
    await copy.readRest();
    const state = copy.state.get();
    const records = <C extends Collection>(collection: C): readonly RecordOf[C][] =>
      lists
        ? withOutbox(state, collection, lists[COLLECTIONS.indexOf(collection)] as RecordOf[C][])
        : allRecords(state, collection);
    return {
      complete: lists !== null,
      profile: profileOf(state, today),
      ...(Object.fromEntries(COLLECTIONS.map((name) => [name, records(name)])) as AllRecords),
    };
  });
}

import { touchesRange, type Collection, type RecordOf } from '@driver-health/core/collections';
import type { Edits, Profile } from '@driver-health/core/records';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import { isAhead } from '@driver-health/core/sync/edits';
import type { PlainDate } from '@driver-health/core/time/dates';
import { pickFields } from '@driver-health/core/values';
import { supersededItems, type NewItem, type RecordWrite, type Removal, type Write } from '../storage/writes';
import type { Connection } from './connection';
import { deliver, type Outcome } from './deliver';
import type { LocalCopy } from './localCopy';
import type { FetchedList } from './outcomePages';
import { deletionsOf } from './pageUpdates';
import type { DiaryState } from './state';
import { waitingEntries } from './views/outboxViews';
import { storedRecords } from './views/recordViews';

export function offerOf<C extends Collection>(collection: C, record: RecordOf[C]): RecordWrite {
  return { kind: 'save', collection, record, isEdit: false, confirmOverlap: true, givenBack: true };
}

/**
 * What this device knows and the lists lack. A missing record may be lost, moved or deleted; the server remembers
 * deleted ids, so offering it again tells which. Deletions go first, since they make room.
 */
export function missingFrom<C extends Collection>(
  state: DiaryState,
  collection: C,
  lists: readonly FetchedList<C>[],
): Write[] {
  const listed = new Map(
    lists.flatMap(({ records }) => records.map((record) => [record.id, record] as const)),
  );
  const removals = [...deletionsOf(state.pageSets).values()].flatMap(({ id, edits }): Removal[] => {
    const record = listed.get(id);
    return record ? [{ kind: 'remove', collection, id, record: { ...record, edits }, givenBack: true }] : [];
  });
  const missing = storedRecords(state, collection).filter((held) => {
    const stored = listed.get(held.id);
    return stored
      ? isAhead(held, stored)
      : lists.some(({ range = {} }) => touchesRange(collection, held, range));
  });
  return [...removals, ...missing.map((record) => offerOf(collection, record))];
}

/** A refusal is no news where the driver has since changed or deleted the record, and that write still waits. */
function toBeListed(state: DiaryState, outcomes: readonly Outcome[]): NewItem[] {
  const refused = outcomes.flatMap(({ write, refusal }) => (refusal ? [{ write, refusal }] : []));
  const superseded = supersededItems<NewItem>([...refused, ...waitingEntries(state)]);
  return refused.filter((item) => !superseded.has(item));
}

/** Sends what the server may have lost. Whatever it refuses is put under "Not saved". */
export async function giveBack(
  copy: LocalCopy,
  connection: Connection,
  writes: readonly Write[],
): Promise<Outcome[]> {
  const outcomes = await deliver(connection, writes);
  // What stood in one record's way may have been moved by a later one.
  const blocked = outcomes.filter(({ refusal }) => refusal?.conflict);
  const mayPassNow = blocked.length > 0 && blocked.length < outcomes.length;
  const settled = mayPassNow ? outcomes.filter(({ refusal }) => !refusal?.conflict) : outcomes;
  await copy.enqueue((state) => toBeListed(state, settled));
  if (!mayPassNow) return settled;
  return [
    ...settled,
    ...(await giveBack(
      copy,
      connection,
      blocked.map(({ write }) => write),
    )),
  ];
}

/** Gives the server's profile if it took this one. What it did not take is put under "Not saved". */
export async function giveProfileBack(
  copy: LocalCopy,
  connection: Connection,
  profile: Profile,
  today: PlainDate,
): Promise<Profile | undefined> {
  const { results } = await connection.callWithClock((api, sentAt) =>
    api.write([{ kind: 'whole-profile', profile }], sentAt),
  );
  const { stored, refusal } = results[0]!;
  if (refusal) {
    const fields = refusal.fields ?? Object.keys(profile.edits ?? {});
    const change = { ...(pickFields(profile, fields) as ProfileChange), changedOn: today };
    const edits = pickFields(profile.edits ?? {}, fields) as Edits;
    await copy.enqueue(() => [{ write: { kind: 'profile', change, edits, givenBack: true }, refusal }]);
  }
  return stored as Profile | undefined;
}

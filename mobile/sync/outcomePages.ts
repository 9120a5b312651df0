import { COLLECTIONS, type Collection, type RecordOf } from '@driver-health/core/collections';
import type { ContentMark, DiaryRecord, Profile } from '@driver-health/core/records';
import { isProfileComplete } from '@driver-health/core/rules/profile';
import { isAhead, newsIn } from '@driver-health/core/sync/edits';
import type { DateRange, Month } from '@driver-health/core/time/dates';
import { WHOLE, type Deletion, type PageChange, type PageSets } from '../storage/pages';
import { isAboutRecord, subjectOf } from '../storage/writes';
import type { Outcome } from './deliver';
import { afterDeletions, afterNews, afterReplacing, deletionsOf } from './pageUpdates';
import { withMark } from './views/contentViews';
import { Overlay } from './views/overlay';
import { storedProfile, withProfileWrites } from './views/profileViews';
import { storedRecords } from './views/recordViews';

export interface FetchedList<C extends Collection> {
  /** Without it, the list is the whole collection. */
  range?: DateRange;
  records: RecordOf[C][];
}

/** Whether the server has lost some of the profile that this device holds. */
export function isProfileAhead(held: Profile | undefined, stored: Profile): held is Profile {
  if (!held) return false;
  return newsIn(held, stored).length > 0 || (isProfileComplete(held) && !isProfileComplete(stored));
}

/** What outcomes say of a collection's records, by id: the server's version, or null for one that leaves the pages. */
function newsOf<C extends Collection>(
  pageSets: PageSets,
  collection: C,
  outcomes: readonly Outcome[],
): Map<string, RecordOf[C] | null> {
  const news = new Map<string, RecordOf[C] | null>();
  const deleted = deletionsOf(pageSets);
  for (const { write, stored, refusal, replaced } of outcomes) {
    if (!isAboutRecord(write) || write.collection !== collection) continue;
    // The record in the way is news to this device, and the form that fixes the write has to know it.
    const inTheWay = refusal?.conflict as RecordOf[C] | undefined;
    if (write.kind === 'save' && write.replaces && (replaced || inTheWay || (stored && !refusal)))
      news.set(write.replaces.id, null);
    if (inTheWay && !deleted.has(inTheWay.id)) news.set(inTheWay.id, inTheWay);
    if (stored !== undefined) news.set(subjectOf(write), stored as RecordOf[C] | null);
  }
  return news;
}

/** Notes the deletions that the server confirmed, and forgets those that it refused. */
export function deletionPages(pageSets: PageSets, outcomes: readonly Outcome[], month: Month): PageChange[] {
  const news = new Map<string, Deletion | null>();
  for (const { write, stored, replaced } of outcomes) {
    if (!isAboutRecord(write)) continue;
    const note = (id: string, seen?: DiaryRecord): unknown =>
      news.set(id, { collection: write.collection, id, edits: seen?.edits ?? null });
    if (stored === null) note(subjectOf(write), write.record);
    else if (write.kind === 'remove') news.set(write.id, null);
    if (replaced && write.kind === 'save') note(write.replaces!.id, write.replaces);
  }
  return afterDeletions(pageSets, news, month);
}

/** The pages after lists came, and the server was given back what they lacked. */
export function afterLists<C extends Collection>(
  pageSets: PageSets,
  collection: C,
  lists: readonly FetchedList<C>[],
  outcomes: readonly Outcome[],
): PageChange[] {
  const listed = lists.flatMap(({ records }) => records.map((record) => [record.id, record] as const));
  const news = new Map<string, RecordOf[C] | null>([...listed, ...newsOf(pageSets, collection, outcomes)]);
  return afterNews(
    pageSets,
    collection,
    news,
    lists.map(({ range }) => range ?? {}),
  );
}

/**
 * The pages after the driver's writes. An answer that lacks a change held here is a sign of loss. The device then
 * keeps its own version, with those writes, until it has given that back.
 */
export function afterSending(
  pageSets: PageSets,
  outcomes: readonly Outcome[],
  onLoss: () => void,
): PageChange[] {
  const answers = <T>(kind: string): T[] =>
    outcomes.flatMap(({ write, stored }) => (write.kind === kind && stored ? [stored as T] : []));
  const changes = COLLECTIONS.flatMap((collection) => {
    const news = newsOf(pageSets, collection, outcomes);
    if (news.size === 0) return [];
    for (const held of storedRecords({ pageSets }, collection)) {
      const answered = news.get(held.id);
      if (!answered || !isAhead(held, answered)) continue;
      onLoss();
      news.set(
        held.id,
        new Overlay(collection, [held], outcomes).records.find(({ id }) => id === held.id) ?? held,
      );
    }
    return afterNews(pageSets, collection, news);
  });

  const profile = answers<Profile>('profile').at(-1);
  const held = storedProfile({ pageSets });
  if (profile && isProfileAhead(held, profile)) {
    onLoss();
    changes.push(...afterReplacing(pageSets, 'profile', [withProfileWrites(outcomes, held)]));
  } else if (profile) changes.push(...afterReplacing(pageSets, 'profile', [profile]));

  const marks = answers<ContentMark>('mark');
  if (marks.length === 0) return changes;
  const heldMarks = [...(pageSets.marks?.[WHOLE]?.rows ?? [])];
  return [...changes, ...afterReplacing(pageSets, 'marks', marks.reduce(withMark, heldMarks))];
}

import type { Collection } from '@driver-health/core/collections';
import { listSum } from '@driver-health/core/listTag';
import type { ContentMark } from '@driver-health/core/records';
import { marksSum, profileSum, rangeOfPart, type ListName } from '@driver-health/core/sync/protocol';
import { plusDays, type DateRange, type PlainDate } from '@driver-health/core/time/dates';
import { WHOLE } from '../storage/pages';
import type { Connection } from './connection';
import { deliver } from './deliver';
import { giveBack, giveProfileBack, missingFrom } from './giveBack';
import type { LocalCopy } from './localCopy';
import { afterLists, deletionPages, isProfileAhead } from './outcomePages';
import { afterConfirming, afterReplacing } from './pageUpdates';
import type { DiaryState } from './state';
import { sortedMarks } from './views/contentViews';
import { storedProfile } from './views/profileViews';
import { storedRecords } from './views/recordViews';

export type Parts = Partial<Record<ListName, readonly string[]>>;

const MONTH = /^\d{4}-\d\d$/;

const heldMarks = ({ pageSets }: DiaryState): readonly ContentMark[] => pageSets.marks?.[WHOLE]?.rows ?? [];

function sumOfPart(state: DiaryState, name: ListName, part: string): number {
  if (name === 'marks') return marksSum(heldMarks(state));
  if (name !== 'profile') return listSum(storedRecords(state, name, rangeOfPart(part)));
  const profile = storedProfile(state);
  return profile ? profileSum(profile) : 0;
}

/** Neighbouring months share a request. */
function rangesOf(parts: readonly string[]): (DateRange | undefined)[] {
  const ranges: (DateRange | undefined)[] = [];
  for (const range of [...parts].sort().map(rangeOfPart)) {
    const last = ranges.at(-1);
    if (range && last && range.from === plusDays(last.to, 1)) last.to = range.to;
    else ranges.push(range);
  }
  return ranges;
}

/** Brings lists into step with the server, in both directions. Its tasks run in the connection's queue. */
export class Reconciler {
  constructor(
    private readonly copy: LocalCopy,
    private readonly connection: Connection,
    private readonly today: () => PlainDate,
    /** The server had lost something, so it may have lost more. */
    private readonly onLoss: () => void,
  ) {}

  /** One request finds the parts that differ. Each list is then fetched and stored on its own, so none spoils another. */
  async reconcile(parts: Parts): Promise<void> {
    await this.copy.readRest();
    const state = this.copy.state.get();
    const names = Object.keys(parts) as ListName[];
    const held = Object.fromEntries(
      names.map((name) => [
        name,
        Object.fromEntries(parts[name]!.map((part) => [part, sumOfPart(state, name, part)])),
      ]),
    );
    const { changed } = await this.connection.callWithClock((api, sentAt) => api.check(held, sentAt));
    const updates = names.map((name) => this.update(name, parts[name]!, changed[name] ?? []));
    await Promise.allSettled(updates);
    await Promise.all(updates);
  }

  private async update(name: ListName, asked: readonly string[], changed: readonly string[]): Promise<void> {
    if (name === 'profile' || name === 'marks') {
      if (changed.length > 0) await (name === 'profile' ? this.updateProfile() : this.updateMarks());
      return;
    }
    if (changed.length > 0) await this.updateRecords(name, changed);
    const months = asked.filter((part) => MONTH.test(part));
    await this.copy.revisePages((pageSets) => afterConfirming(pageSets, name, months));
  }

  private async updateRecords(collection: Collection, parts: readonly string[]): Promise<void> {
    const { copy, connection } = this;
    const lists = await connection.call((api) =>
      Promise.all(
        rangesOf(parts).map(async (range) => ({ range, records: await api.list(collection, range) })),
      ),
    );
    const outcomes = await giveBack(copy, connection, missingFrom(copy.state.get(), collection, lists));
    if (outcomes.some(({ write, stored }) => write.kind === 'remove' || stored !== null)) this.onLoss();
    await copy.revisePages((pageSets) => [
      ...deletionPages(pageSets, outcomes, copy.thisMonth()),
      ...afterLists(pageSets, collection, lists, outcomes),
    ]);
  }

  private async updateProfile(): Promise<void> {
    const { copy, connection } = this;
    let profile = await connection.call((api) => api.profile());
    const held = storedProfile(copy.state.get());
    if (isProfileAhead(held, profile)) {
      this.onLoss();
      profile = (await giveProfileBack(copy, connection, held, this.today())) ?? profile;
    }
    await copy.revisePages((pageSets) => afterReplacing(pageSets, 'profile', [profile]));
    await copy.noteAccount(profile);
  }

  private async updateMarks(): Promise<void> {
    const { copy, connection } = this;
    const marks = await connection.call((api) => api.marks());
    const known = new Set(marks.map(({ contentId }) => contentId));
    const missing = heldMarks(copy.state.get()).filter(({ contentId }) => !known.has(contentId));
    const outcomes = await deliver(
      connection,
      missing.map((change) => ({ kind: 'mark', change })),
    );
    const taken = outcomes.flatMap(({ stored }) => (stored ? [stored as ContentMark] : []));
    await copy.revisePages((pageSets) =>
      afterReplacing(pageSets, 'marks', sortedMarks([...marks, ...taken])),
    );
  }
}

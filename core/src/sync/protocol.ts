import { checksumOf } from '../checksum';
import type { Collection } from '../collections';
import { sumOf } from '../numbers';
import type { ContentMark, DiaryRecord, Profile } from '../records';
import { BLANK_PROFILE } from '../rules/profile';
import type { MarkChange } from '../schemas/content';
import type { ApiErrorDetail } from '../schemas/errors';
import type { ProfileChange } from '../schemas/profile';
import { rangeOfMonth, type DateRange, type Month } from '../time/dates';
import { canonicalJson, pickFields } from '../values';
import type { Version } from './edits';

/** Raise it when the app begins to send a field or collection that earlier servers would drop. */
export const SYNC_VERSION = 1;
/** A batch is one transaction, during which other drivers wait. */
export const WRITES_PER_BATCH = 100;
export const PARTS_PER_CHECK = 60;

export type BatchWrite =
  | {
      kind: 'save';
      collection: Collection;
      record: DiaryRecord;
      confirmOverlap?: boolean;
      replaces?: DiaryRecord;
    }
  /** With the version that the device saw, it is refused if the record was changed since. */
  | { kind: 'remove'; collection: Collection; id: string; seen?: Version }
  | ({ kind: 'profile'; change: ProfileChange } & Version)
  | { kind: 'whole-profile'; profile: Profile }
  | { kind: 'mark'; change: MarkChange };

export interface WriteResult<T = unknown> {
  /** What the server holds now. Null if the id is deleted, and absent if the write could not be taken at all. */
  stored?: T | null;
  /** Whether the record named in `replaces` is deleted now. */
  replaced?: boolean;
  refusal?: ApiErrorDetail;
}

export type ListName = Collection | 'profile' | 'marks';
/** The sums of what a device holds, by list and part. */
export type HeldSums = Partial<Record<ListName, Record<string, number>>>;
export type ChangedParts = Partial<Record<ListName, string[]>>;

/** A part of a list is all of it, a month, or everything from a month on. */
export const ALL = 'all';
export const onwardFrom = (month: Month): string => `${month}..`;

export function rangeOfPart(part: string): DateRange | undefined {
  if (part === ALL) return undefined;
  const month = rangeOfMonth(part.slice(0, 7));
  return part.endsWith('..') ? { from: month.from, to: '2199-12-31' } : month;
}

export function profileSum(profile: Omit<Profile, 'uid' | 'dailyKcalTarget' | 'createdAt'>): number {
  const fields = [...Object.keys(BLANK_PROFILE), 'email', 'role', 'edits'];
  return checksumOf(canonicalJson(pickFields(profile, fields)));
}

export function marksSum(marks: readonly ContentMark[]): number {
  return sumOf(marks, ({ contentId, readAt, completedAt }) =>
    checksumOf(`${contentId}${readAt}${completedAt}`),
  );
}

import { checksumOf } from '@driver-health/core/checksum';
import type { Collection, Consents, RecordOf } from '@driver-health/core/collections';
import type { DiaryRecord } from '@driver-health/core/records';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import { differingFields, editsOfChange, withEdit } from '@driver-health/core/sync/edits';
import { epochOf } from '@driver-health/core/time/instants';
import { definedFields } from '@driver-health/core/values';
import type { ProfileWrite } from '../storage/writes';
import { todayIn, type Platform } from './platform';
import type { DiaryState } from './state';
import { profileOf } from './views/profileViews';

export type RecordInput<C extends Collection> = Omit<RecordOf[C], 'editedAt'> & Consents;

type Stamping = Pick<Platform, 'now' | 'newId'>;

export function newRecord<R extends DiaryRecord>({ edits: _edits, ...fields }: R, { now }: Stamping): R {
  return { ...fields, editedAt: new Date(now()).toISOString() } as R;
}

/** The version that follows `base`, with a note of the fields that it changes. */
export function editedRecord<R extends DiaryRecord>(base: R, fields: R, { now, newId }: Stamping): R {
  const record = { ...base, ...fields };
  const unique = newId();
  // List sums tell versions apart by this time, so two edits of one version differ in it even on a slow clock.
  const editedMs = Math.max(now(), epochOf(base.editedAt) + 1 + (checksumOf(unique) % 1000));
  return {
    ...record,
    editedAt: new Date(editedMs).toISOString(),
    edits: withEdit(base, differingFields(base, record), unique),
  };
}

export function profileWrite(state: DiaryState, platform: Stamping, change: ProfileChange): ProfileWrite {
  const today = todayIn(platform);
  return {
    kind: 'profile',
    change: { changedOn: today, ...definedFields(change) },
    edits: editsOfChange(profileOf(state, today), change, platform.newId()),
  };
}

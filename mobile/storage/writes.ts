import type { Collection, RecordOf } from '@driver-health/core/collections';
import type { DiaryRecord } from '@driver-health/core/records';
import type { MarkChange } from '@driver-health/core/schemas/content';
import type { ApiErrorDetail } from '@driver-health/core/schemas/errors';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import type { PlainDate } from '@driver-health/core/time/dates';

export interface RecordWrite<C extends Collection = Collection> {
  kind: 'save';
  collection: C;
  record: RecordOf[C];
  /** Whether the device held an earlier version of the record. */
  isEdit: boolean;
  confirmOverlap?: boolean;
  /** The weighing that the driver agreed to replace. The consent covers no other. */
  replaces?: DiaryRecord;
  /** The id that the record had before it was deleted elsewhere and saved again. */
  formerId?: string;
}

export interface Removal<C extends Collection = Collection> {
  kind: 'remove';
  collection: C;
  id: string;
  /** The record as last seen, which says what the write is about. */
  record?: RecordOf[C];
}

export type Write =
  | RecordWrite
  | Removal
  | { kind: 'profile'; change: ProfileChange & { changedOn: PlainDate } }
  | { kind: 'mark'; change: MarkChange }
  /** Stands for a stored value that can no longer be read. It is never written or sent. */
  | { kind: 'damaged' };

/** A write in the outbox. With a refusal it is no longer sent, and is listed under "Not saved". */
export interface OutboxItem {
  key: string;
  write: Write;
  refusal?: ApiErrorDetail;
}

export function isAbout(write: Write, collection: Collection, id: string): write is RecordWrite | Removal {
  if (write.kind === 'save') return write.collection === collection && write.record.id === id;
  return write.kind === 'remove' && write.collection === collection && write.id === id;
}

/** Whether a later write leaves nothing of an earlier one to be sent or fixed. */
export function supersedes(later: Write, earlier: Write): boolean {
  if (later.kind === 'save') return isAbout(earlier, later.collection, later.formerId ?? later.record.id);
  if (later.kind === 'remove') return isAbout(earlier, later.collection, later.id);
  if (later.kind !== 'profile' || earlier.kind !== 'profile') return false;
  return Object.keys(earlier.change).every((field) => field in later.change);
}

import type { Collection, RecordOf } from '@driver-health/core/collections';
import type { DiaryRecord } from '@driver-health/core/records';
import type { MarkChange } from '@driver-health/core/schemas/content';
import type { ApiErrorDetail } from '@driver-health/core/schemas/errors';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import type { Version } from '@driver-health/core/sync/edits';
import type { PlainDate } from '@driver-health/core/time/dates';

interface Origin {
  /** Not a new act of the driver's, but what this device holds and the server lacks. */
  givenBack?: boolean;
}

export interface RecordWrite<C extends Collection = Collection> extends Origin {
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

export interface Removal<C extends Collection = Collection> extends Origin {
  kind: 'remove';
  collection: C;
  id: string;
  /** The record as last seen, which says what the write is about. */
  record?: RecordOf[C];
}

export interface ProfileWrite extends Origin, Version {
  kind: 'profile';
  change: ProfileChange & { changedOn: PlainDate };
}

export type Write =
  | RecordWrite
  | Removal
  | ProfileWrite
  | { kind: 'mark'; change: MarkChange }
  /** Stands for a stored value that can no longer be read. It is never written or sent. */
  | { kind: 'damaged' };

/** With a refusal, a write is no longer sent, and is listed under "Not saved". */
export interface NewItem {
  write: Write;
  refusal?: ApiErrorDetail;
}

export interface OutboxItem extends NewItem {
  key: string;
}

export function isAboutRecord(write: Write): write is RecordWrite | Removal {
  return write.kind === 'save' || write.kind === 'remove';
}

/** The id of the record that a write is about. */
export function subjectOf(write: RecordWrite | Removal): string {
  return write.kind === 'save' ? write.record.id : write.id;
}

/** The records or profile fields that an item has a word on. */
function mattersOf({ write, refusal }: NewItem): string[] {
  if (write.kind !== 'profile') return isAboutRecord(write) ? [subjectOf(write)] : [];
  return refusal?.fields ?? Object.keys(write.change).filter((field) => field !== 'changedOn');
}

/** The refused items whose place a later item takes, counting only the later items that pass the test. */
export function supersededItems<Item extends NewItem>(
  outbox: readonly Item[],
  counts: (later: Item) => boolean = () => true,
): Set<Item> {
  const superseded = new Set<Item>();
  const [decided, givenBack] = [new Set<string | undefined>(), new Set<string | undefined>()];
  for (const item of [...outbox].reverse()) {
    const { write, refusal } = item;
    const peers = 'givenBack' in write ? givenBack : decided;
    const open = refusal ? mattersOf(item) : [];
    if (open.length > 0 && open.every((matter) => decided.has(matter) || peers.has(matter)))
      superseded.add(item);
    if (!counts(item) && !superseded.has(item)) continue;
    const alsoEnded = write.kind === 'save' ? [write.formerId, write.replaces?.id] : [];
    for (const matter of [...mattersOf({ write }), ...alsoEnded]) peers.add(matter);
  }
  return superseded;
}

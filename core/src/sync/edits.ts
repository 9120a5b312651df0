import { checksumOf } from '../checksum';
import type { DiaryRecord, Edits } from '../records';
import type { ProfileChange } from '../schemas/profile';
import { epochOf } from '../time/instants';
import { canonicalJson, definedFields, pickFields } from '../values';

/** A record or a profile. Its edits say what it knows of, so no clock has to order two versions. */
export interface Version {
  edits?: Edits | null;
}

/** A device that is further behind on one field gets a question, never a loss. */
export const EDITS_KEPT = 30;

const BOOKKEEPING = ['id', 'editedAt', 'edits'];

export function differingFields(a: object, b: object, among = Object.keys({ ...a, ...b })): string[] {
  const [first, second] = [a, b] as Record<string, unknown>[];
  return among.filter(
    (field) =>
      !BOOKKEEPING.includes(field) &&
      first![field] !== second![field] &&
      canonicalJson(first![field]) !== canonicalJson(second![field]),
  );
}

/** A version's edits after one more. `unique` is any text that no other edit of it has. */
export function withEdit({ edits }: Version, fields: readonly string[], unique: string): Edits {
  const logs = fields.map((field) => [
    field,
    [...(edits?.[field] ?? []), checksumOf(unique)].slice(-EDITS_KEPT),
  ]);
  return { ...edits, ...Object.fromEntries(logs) };
}

/** The edits that travel with a profile change: those of the fields that it names. */
export function editsOfChange(profile: Version, change: ProfileChange, unique: string): Edits {
  const fields = Object.keys(definedFields(change)).filter((field) => field !== 'changedOn');
  return pickFields(withEdit(profile, fields, unique), fields) as Edits;
}

/** The fields whose latest edit in `version` is unknown to `other`. */
export function newsIn(version: Version, other: Version): string[] {
  return Object.entries(version.edits ?? {})
    .filter(([field, ids]) => !other.edits?.[field]?.includes(ids.at(-1)!))
    .map(([field]) => field);
}

/** The first release noted no edits. Between two of its versions only the time can tell. */
export function isUnnotedEdit(record: DiaryRecord, other: DiaryRecord): boolean {
  return !record.edits && epochOf(record.editedAt) > epochOf(other.editedAt);
}

/** Whether a record holds a change that another version of it lacks. */
export function isAhead(record: DiaryRecord, other: DiaryRecord): boolean {
  return newsIn(record, other).length > 0 || isUnnotedEdit(record, other);
}

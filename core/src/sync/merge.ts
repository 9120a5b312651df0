import { checksumOf } from '../checksum';
import { linkedFields, type Collection, type RecordOf } from '../collections';
import type { DiaryRecord, Edits } from '../records';
import { WRITE_SCHEMAS } from '../schemas/diary';
import type { ApiErrorDetail } from '../schemas/errors';
import { epochOf } from '../time/instants';
import { canonicalJson, pickFields } from '../values';
import { differingFields, EDITS_KEPT, isUnnotedEdit, newsIn, withEdit, type Version } from './edits';
import { CHANGED_ELSEWHERE } from './refusals';

interface FieldMerge {
  /** Only `mine` changed these. */
  taken: string[];
  /** Both changed these, to different values. They stay as stored. */
  clashing: string[];
  edits: Edits;
}

export interface Merged<T> {
  merged: T;
  refusal?: ApiErrorDetail;
}

export function clashOver(fields: string[]): ApiErrorDetail | undefined {
  return fields.length > 0 ? { ...CHANGED_ELSEWHERE, fields } : undefined;
}

/** Where one of the `linked` fields clashes, they all do. */
export function mergeFields(mine: Version, stored: Version, linked: readonly string[] = []): FieldMerge {
  const myNews = newsIn(mine, stored);
  const contested = newsIn(stored, mine).filter((field) => myNews.includes(field));
  const direct = differingFields(mine, stored, contested);
  const dragged = direct.some((field) => linked.includes(field)) ? [...linked] : [];
  const clashing = [...new Set([...direct, ...differingFields(mine, stored, dragged)])];
  const settled = myNews.filter((field) => !clashing.includes(field));

  const logs = settled.map((field) => {
    const theirs = contested.includes(field) ? stored.edits![field]! : [];
    const own = mine.edits![field]!.filter((id) => !theirs.includes(id));
    return [field, [...own, ...theirs].slice(-EDITS_KEPT)];
  });
  return {
    taken: settled.filter((field) => !contested.includes(field)),
    clashing,
    edits: { ...stored.edits, ...Object.fromEntries(logs) },
  };
}

/** An edit that the first release queued follows one of its own kind, and is a question beside any other. */
function editsOfUnnoted(sent: DiaryRecord, stored: DiaryRecord, fields: readonly string[]): Edits {
  const followsUnnoted = Object.values(stored.edits ?? {})
    .flat()
    .includes(checksumOf(stored.editedAt));
  return withEdit(followsUnnoted ? stored : {}, fields, sent.editedAt);
}

/** The stored record with what a device's version adds to it. It is the very same object if that is nothing. */
export function mergeRecords<C extends Collection, R extends RecordOf[C]>(
  collection: C,
  sent: RecordOf[C],
  stored: R,
): Merged<R> {
  const differing = differingFields(sent, stored, Object.keys(sent));
  const mine = isUnnotedEdit(sent, stored)
    ? { ...sent, edits: editsOfUnnoted(sent, stored, differing) }
    : sent;
  const { taken, clashing, edits } = mergeFields(mine, stored, linkedFields(collection));
  const refusal = clashOver(clashing);
  if (canonicalJson(edits) === canonicalJson(stored.edits ?? {})) return { merged: stored, refusal };

  // Two good changes can make a bad record, such as a shift that ends before it starts.
  const { data } = WRITE_SCHEMAS[collection].safeParse({ ...stored, ...pickFields(mine, taken) });
  if (!data) return { merged: stored, refusal: clashOver(differing) };

  const [mineMs, storedMs] = [epochOf(mine.editedAt), epochOf(stored.editedAt)];
  const isJustMine = mineMs > storedMs && newsIn(stored, mine).length === 0;
  const editedAt = isJustMine ? mine.editedAt : new Date(Math.max(mineMs, storedMs) + 1).toISOString();
  return { merged: { ...stored, ...data, id: stored.id, editedAt, edits }, refusal };
}

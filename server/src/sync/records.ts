import type { Collection, RecordOf } from '@driver-health/core/collections';
import { WRITE_SCHEMAS } from '@driver-health/core/schemas/diary';
import type { CheckedWrite } from '@driver-health/core/schemas/sync';
import { isAhead, newsIn } from '@driver-health/core/sync/edits';
import { clashOver, mergeRecords, type Merged } from '@driver-health/core/sync/merge';
import type { WriteResult } from '@driver-health/core/sync/protocol';
import type { Db } from '../db/tables';
import type { Stored } from '../diary/collectionRules';
import { deleteRecord, findRecord, insertRow, rowOf, updateRow, type Scope } from '../diary/queries';
import { checked } from '../diary/schemas';
import { makeRoom, recordFrom } from '../diary/writes';

/** Throws if the account has no room for a record, or without one, for a deleted id. */
type Admit = (record?: object) => void;

async function readRecord(db: Db, scope: Scope, id: string): Promise<Stored<Collection> | null | undefined> {
  const json = await findRecord(db, scope, id);
  return typeof json === 'string' ? JSON.parse(json) : json;
}

/** A new record, an edit, a replay, and a record that the server had lost are all taken alike. */
export async function takeSave(
  db: Db,
  scope: Scope,
  write: CheckedWrite<'save'>,
  admit: Admit,
): Promise<WriteResult> {
  const { collection, record, confirmOverlap, replaces } = write;
  const known = await readRecord(db, scope, record.id);
  if (known === null) return { stored: null };

  const fields = checked<object>(WRITE_SCHEMAS[collection], record);
  const sent = { ...fields, edits: record.edits ?? undefined } as RecordOf[Collection];
  const { merged, refusal }: Merged<Stored<Collection>> = known
    ? mergeRecords(collection, sent, known)
    : { merged: recordFrom(scope, sent) };
  if (merged !== known) {
    admit(merged);
    // The driver's consent covers only the weight that they saw.
    await makeRoom(db, scope, merged, ([other]) => ({
      confirmOverlap,
      replace: replaces && other?.id === replaces.id && !isAhead(other, replaces),
    }));
    // The spec's POST and DELETE take no lock, so one of them may have come in between.
    if (!(await (known ? updateRow : insertRow)(db, rowOf(collection, merged))))
      return takeSave(db, scope, write, admit);
  }
  return {
    stored: merged,
    refusal,
    replaced: replaces && (await findRecord(db, scope, replaces.id)) === null,
  };
}

export async function takeRemoval(
  db: Db,
  scope: Scope,
  { id, seen }: CheckedWrite<'remove'>,
  admit: Admit,
): Promise<WriteResult> {
  const known = await readRecord(db, scope, id);
  const refusal = known && seen && clashOver(newsIn(known, seen));
  if (refusal) return { stored: known, refusal };
  if (known === undefined) admit();
  if (known !== null) await deleteRecord(db, scope, id);
  return { stored: null };
}

import { datesTouched, type Collection, type Consents } from '@driver-health/core/collections';
import type { WriteOf } from '@driver-health/core/schemas/diary';
import { differingFields, withEdit } from '@driver-health/core/sync/edits';
import { plusDays } from '@driver-health/core/time/dates';
import { epochOf } from '@driver-health/core/time/instants';
import { withUserLocked } from '../accounts/users';
import type { Db } from '../db/tables';
import { ApiError, notFound } from '../http/apiError';
import { COLLECTION_RULES, type Stored } from './collectionRules';
import { deleteRecord, findRecord, insertRow, readRecords, rowOf, updateRow, type Scope } from './queries';

export type Write<C extends Collection> = WriteOf<C> & { id: string };

export interface Outcome {
  created: boolean;
  /** The stored record. */
  json: string;
}

const GONE = 'This entry has been deleted.';

/** The record that a write makes. Without an `editedAt` of its own, it gets one later than the stored one. */
export function recordFrom<C extends Collection>(
  { uid, collection }: Scope<C>,
  { replace: _replace, confirmOverlap: _confirmOverlap, ...fields }: Write<C>,
  stored?: Stored<C>,
): Stored<C> {
  const editedAt =
    fields.editedAt ??
    new Date(Math.max(Date.now(), stored ? epochOf(stored.editedAt) + 1 : 0)).toISOString();
  const base = stored ?? COLLECTION_RULES[collection].stamps?.(uid);
  const edits = stored && {
    edits: withEdit(stored, differingFields(fields, stored, Object.keys(fields)), editedAt),
  };
  return { ...base, ...fields, ...edits, editedAt, uid } as unknown as Stored<C>;
}

/** Refuses a record that clashes with another, or deletes the one that it was allowed to replace. */
export async function makeRoom<C extends Collection>(
  db: Db,
  scope: Scope<C>,
  record: Stored<C>,
  consentsAbout: (others: Stored<C>[]) => Consents,
): Promise<void> {
  const { neighbours } = COLLECTION_RULES[scope.collection];
  const dates = datesTouched(scope.collection, record);
  if (!neighbours || !dates) return;

  const range = {
    from: plusDays(dates.from, -neighbours.withinDays),
    to: plusDays(dates.to, neighbours.withinDays),
  };
  const others = (await readRecords(db, scope, range)).filter(({ id }) => id !== record.id);
  const clash = neighbours.clash(record, consentsAbout(others), others);
  if (!clash) return;
  if ('refusal' in clash) throw new ApiError(409, clash.refusal);
  await deleteRecord(db, scope, clash.replaces);
}

function repeated(json: string | null | undefined): Outcome {
  if (!json) throw new ApiError(410, { code: 'deleted', message: GONE });
  return { created: false, json };
}

export function createRecord<C extends Collection>(
  db: Db,
  scope: Scope<C>,
  write: Write<C>,
): Promise<Outcome> {
  const record = recordFrom(scope, write);
  const row = rowOf(scope.collection, record);
  const insert = async (into: Db): Promise<Outcome> =>
    (await insertRow(into, row))
      ? { created: true, json: row.record }
      : repeated(await findRecord(into, scope, row.id));

  if (!COLLECTION_RULES[scope.collection].neighbours) return insert(db);
  return withUserLocked(db, scope.uid, async (transaction) => {
    const known = await findRecord(transaction, scope, row.id);
    if (known !== undefined) return repeated(known);
    await makeRoom(transaction, scope, record, () => write);
    return insert(transaction);
  });
}

/** Gives the stored record as JSON text. A replayed edit changes nothing, so it never undoes a newer one. */
export function editRecord<C extends Collection>(db: Db, scope: Scope<C>, write: Write<C>): Promise<string> {
  return withUserLocked(db, scope.uid, async (transaction) => {
    const json = await findRecord(transaction, scope, write.id);
    if (!json) throw notFound(GONE);
    const stored: Stored<C> = JSON.parse(json);
    if (write.editedAt && epochOf(write.editedAt) <= epochOf(stored.editedAt)) return json;

    const record = recordFrom(scope, write, stored);
    await makeRoom(transaction, scope, record, () => write);
    const row = rowOf(scope.collection, record);
    if (!(await updateRow(transaction, row))) throw notFound(GONE);
    return row.record;
  });
}

import { randomUUID } from 'node:crypto';
import type { Role } from '@driver-health/core/choices';
import { orderOf, touchesRange, type Collection } from '@driver-health/core/collections';
import type { ContentMark } from '@driver-health/core/records';
import { blockConflict } from '@driver-health/core/shifts/blocks';
import { BLANK_PROFILE } from '@driver-health/core/rules/profile';
import { targetOn } from '@driver-health/core/rules/target';
import { WRITE_SCHEMAS } from '@driver-health/core/schemas/diary';
import { profileChangeSchema } from '@driver-health/core/schemas/profile';
import { editsOfChange, isAhead, newsIn } from '@driver-health/core/sync/edits';
import { clashOver, mergeRecords } from '@driver-health/core/sync/merge';
import { mergeProfileChange, mergeProfiles } from '@driver-health/core/sync/profileMerge';
import { dateOf, localInstant } from '@driver-health/core/time/instants';
import { editedRecord } from '@/sync/newWrites';
import { Refused, valid } from './replies';

export const today = () => dateOf(localInstant(Date.now()));

/** One user's data on the fake server. */
export class FakeAccount {
  readonly uid = randomUUID();
  readonly marks = new Map<string, ContentMark>();
  private fields = { ...BLANK_PROFILE, createdAt: new Date().toISOString() };
  /** A deleted id stays, with null for its record. */
  private readonly collections = new Map<Collection, Map<string, object | null>>();

  constructor(
    public email: string,
    public password: string,
    public role: Role,
  ) {}

  get profile() {
    const { uid, email, role, fields } = this;
    return {
      ...fields,
      uid,
      email,
      role,
      dailyKcalTarget: targetOn(fields, this.records('weights'), today()),
    };
  }

  /** Changes the profile as another device would. */
  changeProfile(change: object) {
    return this.take({ kind: 'profile', change: valid(profileChangeSchema, change) }).stored;
  }

  /** What the server holds, oldest first. */
  records(collection: Collection, range = {}) {
    return [...this.byId(collection).values()]
      .filter((record) => record && touchesRange(collection, record, range))
      .sort((a, b) => orderOf(collection, a) - orderOf(collection, b) || 0);
  }

  /** Stores a record as another device would, and gives it back. */
  add(collection: Collection, record: object) {
    const stamped = { id: randomUUID(), editedAt: new Date().toISOString(), ...record };
    return this.store(collection, valid(WRITE_SCHEMAS[collection], stamped));
  }

  /** Edits a record as another device would. */
  update(collection: Collection, id: string, fields: object) {
    const platform = { now: Date.now, newId: randomUUID };
    const record = editedRecord(this.byId(collection).get(id), { ...fields, id }, platform);
    return this.take({ kind: 'save', collection, record, confirmOverlap: true }).stored;
  }

  /** Stores years of valid records at once, without the checks against each other. */
  load(collection: Collection, records: { id: string }[]) {
    const editedAt = new Date().toISOString();
    for (const record of records) this.byId(collection).set(record.id, { ...record, editedAt });
  }

  /** One write of a batch, by the rules in core. */
  take(write) {
    if (write.kind === 'profile' || write.kind === 'whole-profile') return this.takeProfile(write);
    if (this.role === 'editor') throw new Refused(403, 'forbidden', 'An editor account has no diary.');
    const { collection, record, seen, replaces, confirmOverlap } = write;
    const records = this.byId(collection);
    const known = records.get(write.id ?? record.id);
    if (write.kind === 'remove') {
      const refusal = known && seen ? clashOver(newsIn(known, seen)) : undefined;
      if (!refusal) this.remove(collection, write.id);
      return { stored: records.get(write.id), refusal };
    }
    if (known === null) return { stored: null };
    const sent = { ...valid(WRITE_SCHEMAS[collection], record), edits: record.edits ?? undefined };
    const { merged, refusal } = known ? mergeRecords(collection, sent, known) : { merged: sent };
    const other = records.get(replaces?.id);
    const replace = other && other.date === merged.date && !isAhead(other, replaces);
    if (merged !== known) this.store(collection, { ...merged, replace, confirmOverlap });
    return { stored: merged, refusal, replaced: replaces && records.get(replaces.id) === null };
  }

  remove(collection: Collection, id: string) {
    this.byId(collection).set(id, null);
  }

  private takeProfile({
    profile,
    change,
    edits = change && editsOfChange(this.fields, change, randomUUID()),
  }) {
    const { merged, refusal } = profile
      ? mergeProfiles(profile, this.fields, today())
      : mergeProfileChange(this.fields, { change, edits }, today());
    this.fields = { ...this.fields, ...merged };
    return { stored: this.profile, refusal };
  }

  private byId(collection: Collection) {
    if (!this.collections.has(collection)) this.collections.set(collection, new Map());
    return this.collections.get(collection);
  }

  private store(collection: Collection, { replace, confirmOverlap, ...fields }) {
    const records = this.byId(collection);
    if (collection === 'weights') {
      const conflict = [...records.values()].find(
        (other) => other?.date === fields.date && other.id !== fields.id,
      );
      if (conflict && !replace) {
        const message = `There is already a weight for this date: ${conflict.kg} kg.`;
        throw new Refused(409, 'date_taken', message, { field: 'date', conflict });
      }
      if (conflict) this.remove(collection, conflict.id);
    }
    if (collection === 'time-blocks') {
      const others = this.records(collection, {});
      const clash = blockConflict({ ...fields, confirmOverlap }, others);
      if (clash) throw new Refused(409, clash.code, clash.message, clash);
    }
    records.set(fields.id, fields);
    return fields;
  }
}

import { randomUUID } from 'node:crypto';
import type { Role } from '@driver-health/core/choices';
import { touchesRange, type Collection } from '@driver-health/core/collections';
import type { ContentMark } from '@driver-health/core/records';
import { blockConflict } from '@driver-health/core/shifts/blocks';
import { BLANK_PROFILE, withProfileChange } from '@driver-health/core/rules/profile';
import { targetOn } from '@driver-health/core/rules/target';
import { WRITE_SCHEMAS } from '@driver-health/core/schemas/diary';
import { profileChangeSchema } from '@driver-health/core/schemas/profile';
import { dateOf, epochOf, localInstant } from '@driver-health/core/time/instants';
import { Refused, reply, valid } from './replies';

export const today = () => dateOf(localInstant(Date.now()));

const startOf = (record) =>
  Date.parse(record.date ?? record.eatenAt ?? record.doneAt ?? record.start ?? record.editedAt);

/** One user's data on the fake server. */
export class FakeAccount {
  readonly uid = randomUUID();
  readonly marks = new Map<string, ContentMark>();
  private fields = { ...BLANK_PROFILE, createdAt: new Date().toISOString() };
  /** A deleted id stays, with null for its record. */
  private readonly collections = new Map<Collection, Map<string, object | null>>();

  constructor(
    readonly email: string,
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

  changeProfile(change: object) {
    this.fields = withProfileChange(this.fields, valid(profileChangeSchema, change), today());
    return this.profile;
  }

  /** What the server holds, oldest first. */
  records(collection: Collection, range = {}) {
    return [...this.byId(collection).values()]
      .filter((record) => record && touchesRange(collection, record, range))
      .sort((a, b) => startOf(a) - startOf(b));
  }

  /** Stores a record as another device would, and gives it back. */
  add(collection: Collection, record: object) {
    return this.create(collection, { id: randomUUID(), ...record }).body;
  }

  /** Stores years of valid records at once, without the checks against each other. */
  load(collection: Collection, records: { id: string }[]) {
    const editedAt = new Date().toISOString();
    for (const record of records) this.byId(collection).set(record.id, { ...record, editedAt });
  }

  create(collection: Collection, body: unknown) {
    const write = valid(WRITE_SCHEMAS[collection], body);
    if (!write.id) throw new Refused(400, 'invalid', 'A new entry needs an id.', { field: 'id' });
    const known = this.byId(collection).get(write.id);
    if (known === null) throw new Refused(410, 'deleted', 'This entry has been deleted.');
    return known ? reply(200, known) : reply(201, this.store(collection, write));
  }

  update(collection: Collection, id: string, body: unknown) {
    const write = { ...valid(WRITE_SCHEMAS[collection], body), id };
    const known = this.byId(collection).get(id);
    if (!known) throw new Refused(404, 'not_found', 'This entry has been deleted.');
    const isOutdated = write.editedAt && epochOf(write.editedAt) <= epochOf(known.editedAt);
    return reply(200, isOutdated ? known : this.store(collection, write));
  }

  remove(collection: Collection, id: string) {
    this.byId(collection).set(id, null);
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
    const before = records.get(fields.id);
    const editedMs = Math.max(Date.now(), before ? epochOf(before.editedAt) + 1 : 0);
    const record = { ...fields, editedAt: fields.editedAt ?? new Date(editedMs).toISOString() };
    records.set(record.id, record);
    return record;
  }
}

import { COLLECTIONS } from '@driver-health/core/collections';
import { plusDays } from '@driver-health/core/time/dates';
import { expect } from 'vitest';
import { activity, block, meal, ownFood, weighing } from '../support/entries';
import { drain, type Phone } from '../support/Phone';
import { SERIAL_FIELDS, type Ledger } from './Ledger';

const NEW_RECORDS = {
  weights: (date) => weighing(0, date),
  'food-logs': (date) => meal('', date),
  activities: (date) => activity('', date),
  'time-blocks': (date, kind) => block(kind, `${date}T22:00`, `${plusDays(date, 1)}T06:00`),
  foods: () => ownFood(),
};

/** Each device changes a field of its own, since the API orders profile changes only by arrival. */
const PROFILE_FIELDS = [
  (serial) => ({ heightCm: 120 + serial / 2 }),
  (serial) => ({ kcalTargetOverride: 2000 + serial }),
];

/** The driver at one device, who acts on what it shows and notes in the ledger what it confirmed. */
export class Driver {
  /** The last profile change that this device confirmed and the driver did not discard. */
  profileChange = {};

  constructor(
    private readonly device: number,
    private readonly phone: Phone,
    private readonly ledger: Ledger,
    private readonly count: (event: string) => void,
  ) {}

  create({ collection, date, pick }, serial: number) {
    const record = NEW_RECORDS[collection](date, pick % 2 ? 'work' : 'sleep');
    return this.save(collection, { ...record, id: this.phone.newId() }, serial);
  }

  async edit({ pick, date }, serial: number) {
    const shown = this.pickShown(pick);
    if (shown) await this.saveAgain(shown.collection, shown.record, date, serial);
  }

  async remove({ pick }, serial: number) {
    const shown = this.pickShown(pick);
    if (!shown) return;
    const { collection, record } = shown;
    if (!(await this.attempt(this.phone.actions.remove(collection, record.id)))) return;
    const ancestors = this.ledger.ancestorsOf(collection, record);
    this.ledger.actions.push({
      serial,
      device: this.device,
      kind: 'remove',
      collection,
      id: record.id,
      ancestors,
    });
  }

  async changeProfile(_step, serial: number) {
    const change = PROFILE_FIELDS[this.device](serial);
    if (await this.attempt(this.phone.actions.changeProfile(change))) this.profileChange = change;
  }

  /** Deals with a stuck write, or one under "Not saved". */
  async resolve({ pick, choice, date }, serial: number) {
    const { stuck, refused } = this.phone.outbox;
    const entry = refused[pick % refused.length];
    if (stuck) {
      this.count('setAside');
      void this.phone.actions.setStuckAside();
    } else if (entry && choice === 'discard') {
      this.count('discard');
      if (entry.write.kind === 'profile') this.profileChange = {};
      else this.ledger.actionFor(this.device, entry.write).discarded = true;
      void this.phone.actions.discard(entry);
    } else if (entry?.write.kind === 'save' && choice === 'fix') {
      this.count('fix');
      await this.saveAgain(entry.write.collection, entry.write.record, date, serial);
    } else if (entry) {
      this.count('sendAgain');
      await this.attempt(this.phone.actions.sendAgain(entry));
    }
  }

  /** A record that this device deleted may not show again, unless the deletion was set aside. */
  checkNothingReturned() {
    const setAside = this.phone.state.outbox.flatMap(({ write, refusal }) => (refusal ? [write.id] : []));
    const mine = this.ledger.actions.filter(({ device }) => device === this.device);
    for (const action of mine) {
      const isLast = mine.findLast(({ id }) => id === action.id) === action;
      if (action.kind !== 'remove' || !isLast || action.discarded || setAside.includes(action.id)) continue;
      const shownIds = this.phone.records(action.collection).map(({ id }) => id);
      expect(shownIds, `removal ${action.serial} holds`).not.toContain(action.id);
    }
  }

  private pickShown(pick: number) {
    const shown = COLLECTIONS.flatMap((collection) =>
      this.phone.records(collection).map((record) => ({ collection, record })),
    );
    return shown[pick % shown.length];
  }

  private saveAgain(collection, base, date, serial: number) {
    return this.save(collection, { ...NEW_RECORDS[collection](date, base.kind), id: base.id }, serial, base);
  }

  private async save(collection, fields, serial: number, base?: object) {
    const record = { ...fields, ...SERIAL_FIELDS[collection].write(serial, fields) };
    const inTheWay =
      collection === 'weights' &&
      this.phone.records(collection).find(({ id, date }) => date === record.date && id !== record.id);
    const consents = { replace: Boolean(inTheWay), confirmOverlap: serial % 2 === 0 };
    if (!(await this.attempt(this.phone.actions.save(collection, { ...record, ...consents })))) return;

    const shown = this.phone
      .records(collection)
      .find((each) => SERIAL_FIELDS[collection].read(each) === serial);
    expect(shown, `save ${serial} shows at once`).toBeDefined();
    this.ledger.actions.push({
      serial,
      device: this.device,
      kind: 'save',
      collection,
      id: shown.id,
      formerId: record.id,
      editedAt: shown.editedAt,
      ancestors: this.ledger.ancestorsOf(collection, base),
      replaces: inTheWay ? inTheWay.id : undefined,
    });
  }

  /** Whether the screen would have said "saved". A killed app never answers. */
  private async attempt(write: Promise<void>) {
    let outcome = 'killedWhileSaving';
    write.then(
      () => (outcome = 'saved'),
      () => (outcome = 'storeFull'),
    );
    await drain();
    this.count(outcome);
    return outcome === 'saved';
  }
}

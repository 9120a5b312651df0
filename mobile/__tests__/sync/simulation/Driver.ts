import { COLLECTIONS } from '@driver-health/core/collections';
import { expect } from 'vitest';
import { profileOf } from '@/sync/views/profileViews';
import { activity, meal, ownFood } from '../support/entries';
import { drain, TODAY, type Phone } from '../support/Phone';
import { ASPECTS, serialsIn } from './aspects';
import type { Ledger } from './Ledger';

const BLANKS = { 'food-logs': meal(), activities: activity(), foods: ownFood() };

/** The driver at one device, who acts on what it shows and notes in the ledger what it confirmed. */
export class Driver {
  constructor(
    private readonly device: number,
    private readonly phone: Phone,
    private readonly ledger: Ledger,
    private readonly count: (event: string) => void,
  ) {}

  /** One change of one or more records. */
  change({ parts }) {
    const shown = COLLECTIONS.flatMap((collection) =>
      this.phone.records(collection).map((record) => ({ collection, record })),
    );
    const plans = parts.flatMap(({ act, collection, pick, date }) => {
      if (act === 'create') {
        const kind = collection === 'time-blocks' && { kind: pick % 2 ? 'work' : 'sleep' };
        return [this.planSave(collection, { ...BLANKS[collection], ...kind, id: this.phone.newId() }, date)];
      }
      const [target] = shown.splice(pick % shown.length, 1);
      if (!target) return [];
      if (act === 'remove') return [this.planRemoval(target.collection, target.record)];
      const aspects = ASPECTS[target.collection];
      return [this.planSave(target.collection, target.record, date, [aspects.at(act === 'edit' ? 0 : -1)])];
    });
    // Which weight another replaces is judged by the screen, so a change holds one at most.
    const weights = plans.filter(({ step }) => step.collection === 'weights');
    return this.carryOut(plans.filter((plan) => !weights.slice(1).includes(plan)));
  }

  async changeProfile({ pick }) {
    const [aspect, serial] = [ASPECTS.profile[pick % 2], this.ledger.nextSerial()];
    const overwrites = serialsIn(profileOf(this.phone.state, TODAY), [aspect]);
    if (await this.attempt(this.phone.actions.changeProfile(aspect.write(serial))))
      this.ledger.acts.push({
        serial,
        device: this.device,
        kind: 'change',
        collection: 'profile',
        id: 'profile',
        overwrites,
      });
  }

  /** Deals with a stuck write, or one under "Not saved". */
  async resolve({ pick, choice, date }) {
    const { stuck, refused } = this.phone.outbox;
    const item = refused[pick % refused.length];
    if (stuck) {
      this.count('setAside');
      void this.phone.actions.setStuckAside();
    } else if (item && choice === 'discard') {
      this.count('discard');
      void this.phone.actions.discard(item);
    } else if (item?.write.kind === 'save' && choice === 'fix') {
      this.count('fix');
      const { collection, record } = item.write;
      const onShow = this.phone.records(collection).find(({ id }) => id === record.id);
      await this.carryOut([this.planSave(collection, onShow ?? record, date, ASPECTS[collection])]);
    } else if (item) {
      this.count('sendAgain');
      await this.attempt(this.phone.actions.sendAgain(item));
    }
  }

  /** Reads "Not saved". A record that this device deleted may show again only if the driver was told. */
  look() {
    const { refused } = this.phone.outbox;
    this.ledger.noteListed(refused);
    refused.forEach(({ refusal }) => this.count(refusal.code));
    for (const act of this.ledger.acts) {
      if (act.kind !== 'removal' || act.device !== this.device || this.ledger.wasAnnounced(act)) continue;
      expect(
        this.phone.records(act.collection).map(({ id }) => id),
        `removal ${act.serial} holds`,
      ).not.toContain(act.id);
    }
  }

  /** Without `edited` aspects, the record is new. */
  private planSave(collection, base, date, edited?) {
    const record = { ...base };
    const acts = (edited ?? ASPECTS[collection]).map((aspect) => {
      const serial = this.ledger.nextSerial();
      Object.assign(record, aspect.write(serial, date));
      return { serial, kind: 'change', overwrites: edited ? serialsIn(base, [aspect]) : [] };
    });
    const inTheWay = this.phone
      .records('weights')
      .find((other) => other.date === record.date && other.id !== record.id);
    acts[0].overwrites.push(...serialsIn(inTheWay, ASPECTS.weights));
    const save = { ...record, replace: Boolean(inTheWay), confirmOverlap: acts[0].serial % 3 === 0 };
    return { step: { collection, save }, acts };
  }

  private planRemoval(collection, record) {
    const act = {
      serial: this.ledger.nextSerial(),
      kind: 'removal',
      overwrites: serialsIn(record, ASPECTS[collection]),
    };
    return { step: { collection, remove: record.id }, acts: [act] };
  }

  private async carryOut(plans) {
    if (plans.length === 0 || !(await this.attempt(this.phone.actions.apply(plans.map(({ step }) => step)))))
      return;
    if (plans.length > 1) this.count('severalRecords');
    for (const { step, acts } of plans) {
      const { collection } = step;
      const shown = this.phone
        .records(collection)
        .find((each) => serialsIn(each, ASPECTS[collection]).includes(acts[0].serial));
      const id = step.remove ?? shown?.id;
      expect(id, `change ${acts[0].serial} shows at once`).toBeDefined();
      this.ledger.acts.push(...acts.map((act) => ({ ...act, device: this.device, collection, id })));
    }
  }

  /** Whether the screen would have said "saved". A killed app never answers. */
  private async attempt(write: Promise<unknown>) {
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

import { canonicalJson } from '@driver-health/core/values';
import { expect } from 'vitest';
import type { Transport } from '@/sync/api/exchange';
import { diaryRange } from '@/sync/views/recordViews';
import { Phone } from '../support/Phone';
import { Driver } from './Driver';
import type { Ledger } from './Ledger';
import { WHOLE_RANGE } from './schedules';
import { Wire } from './Wire';

const CREDENTIALS = { email: 'driver@example.org', password: 'not checked here' };

export const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));
/** A page reads an absent field as null. */
export const plain = (value) => JSON.parse(canonicalJson(value));

export class Device {
  readonly wire: Wire;
  readonly phone: Phone;
  readonly driver: Driver;

  constructor(
    index: number,
    transport: Transport,
    ledger: Ledger,
    private readonly count,
  ) {
    this.wire = new Wire(transport, count);
    this.phone = new Phone(this.wire);
    let ids = 0;
    this.phone.newId = () => `0000000${index}-0000-4000-8000-${String(++ids).padStart(12, '0')}`;
    this.driver = new Driver(index, this.phone, ledger, count);
  }

  /** Starts the app and signs in, as far as needed. False if a fault got in the way. */
  async open(how = 'signIn') {
    if (this.phone.status === 'dead') {
      this.count('killed');
      await this.phone.start();
    }
    if (this.phone.status === 'signedOut') {
      this.phone.session.actions[how](CREDENTIALS).catch(() => undefined);
      await this.wire.carry();
    }
    return this.phone.status === 'signedIn';
  }

  async wait(seconds: number) {
    for (let left = seconds; left > 0; left -= 10) {
      await this.phone.pass(Math.min(left, 10) * 1000);
      await this.wire.carry();
    }
  }

  async take(step) {
    const { phone, wire } = this;
    switch (step.type) {
      case 'fault':
        return wire.addFault(step);
      case 'setOnline':
        return void (wire.online = step.online);
      case 'lateArrival':
        return wire.deliverLate();
      case 'killAtWrite':
        return void (phone.writesUntilKill = step.writes);
      case 'restart':
        return phone.kill();
      case 'fillStore':
        return void (phone.store.capacity = phone.store.bytesUsed + step.spareBytes);
      case 'carry':
        return wire.carry(step.hops);
      case 'wait':
        return this.wait(step.seconds);
    }
    if (step.type === 'resolve') await this.wait(50);
    if (!(await this.open())) return;
    this.driver.look();
    if (step.type === 'view') return void phone.diary.fetcher.watch(WHOLE_RANGE);
    if (step.type !== 'refresh') return this.driver[step.type](step);
    void phone.actions.refresh();
    await wire.carry();
  }

  /** Ends all faults and lets the outbox drain. */
  async recover() {
    this.wire.heal();
    this.phone.writesUntilKill = Infinity;
    this.phone.store.capacity = Infinity;
    // A sign-in that was ended on the server shows only at the next call.
    for (let round = 0; round < 2; round++) {
      await this.wire.carry();
      expect(await this.open()).toBe(true);
      this.phone.diary.fetcher.watch(WHOLE_RANGE);
      await this.wait(70);
    }
    await this.wire.deliverLate();
  }

  /** A ready range's pages hold what the server holds. A refusal that a full store could not note waits again. */
  expectRange(stored, statuses: string[]) {
    const { status, foodLogs, activities, timeBlocks } = diaryRange(
      { ...this.phone.state, outbox: [] },
      WHOLE_RANGE,
    );
    expect(statuses).toContain(status);
    if (status !== 'ready') return;
    expect(plain([foodLogs, activities, timeBlocks].map(byId))).toEqual([
      stored['food-logs'],
      stored.activities,
      stored['time-blocks'],
    ]);
  }
}

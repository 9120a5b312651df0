import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '@driver-health/core/collections';
import { expect } from 'vitest';
import { createApi } from '@/sync/api/api';
import type { Transport } from '@/sync/api/exchange';
import { profileOf } from '@/sync/views/profileViews';
import { startSession } from '../../../../server/src/accounts/sessions';
import { createUser } from '../../../../server/src/accounts/users';
import { Phone, TODAY } from '../support/Phone';
import { Driver } from './Driver';
import { Ledger } from './Ledger';
import { WHOLE_RANGE } from './schedules';
import { Wire } from './Wire';

const CREDENTIALS = { email: 'driver@example.org', password: 'not checked here' };
const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

/** A new account on the real server. Only the password check is left out, as hashing would take most of the time. */
async function newAccount(db, server: Transport) {
  const { uid } = await createUser(db, {
    email: `${randomUUID()}@example.org`,
    password_hash: null,
    role: 'driver',
  });
  const transport: Transport = async (request) => {
    if (!['/auth/login', '/auth/register'].includes(request.path)) return server(request);
    const token = await startSession(db, uid);
    return {
      status: 200,
      body: { token, profile: (await server({ method: 'GET', path: '/profile', token })).body },
    };
  };
  return { transport, api: createApi(server, await startSession(db, uid)) };
}

class Device {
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

  async take(step, serial: number) {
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
    if (step.type === 'view') return void phone.diary.fetcher.watch(WHOLE_RANGE);
    if (step.type !== 'refresh') return this.driver[step.type](step, serial);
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

  /** What a ready range shows has to be what the server holds. */
  expectRange(stored, statuses: string[]) {
    const { status, foodLogs, activities, timeBlocks } = this.phone.range(WHOLE_RANGE.from, WHOLE_RANGE.to);
    expect(statuses).toContain(status);
    if (status !== 'ready') return;
    expect([foodLogs, activities, timeBlocks].map(byId)).toEqual([
      stored['food-logs'],
      stored.activities,
      stored['time-blocks'],
    ]);
  }
}

/** Plays one schedule on two devices of one driver, then heals everything and checks the promises. */
export async function runSchedule({ skewMinutes, steps }, { db, server, count }) {
  const { transport, api } = await newAccount(db, server);
  const ledger = new Ledger();
  const devices = [0, 1].map((index) => new Device(index, transport, ledger, count));
  devices[1].phone.now += skewMinutes * 60_000;
  for (const [index, device] of devices.entries()) {
    await device.phone.start();
    await device.open(index === 0 ? 'register' : 'signIn');
  }

  // In a collision both devices log the same date, neither knowing of the other.
  const played = steps.flatMap((step) =>
    step.type === 'collide' ? [step.on, 1 - step.on].map((on) => ({ ...step, type: 'create', on })) : [step],
  );
  for (const [index, step] of played.entries()) {
    await devices[step.on].take(step, index + 1);
    for (const { phone, driver } of devices) {
      await phone.pass(150);
      if (phone.status === 'signedIn') driver.checkNothingReturned();
    }
  }

  for (const device of devices) await device.recover();
  const stored = {};
  for (const collection of COLLECTIONS) stored[collection] = byId(await api.list(collection));
  const profile = await api.profile();

  const notSaved = devices.map(({ phone }) => phone.outbox.refused.map(({ write }) => write));
  notSaved.flat().forEach(() => count('endedInNotSaved'));
  ledger.check(stored, notSaved);

  for (const [index, device] of devices.entries()) {
    const { phone, wire, driver } = device;
    await device.take({ type: 'refresh' }, 0);
    expect(phone.outbox.waiting).toEqual([]);
    for (const collection of COLLECTIONS) expect(byId(phone.records(collection))).toEqual(stored[collection]);
    device.expectRange(stored, ['ready']);
    expect({ ...profileOf(phone.state, TODAY), dailyKcalTarget: 0 }).toEqual({
      ...profile,
      dailyKcalTarget: 0,
    });
    if (!notSaved[index].some(({ kind }) => kind === 'profile'))
      expect(profile).toMatchObject(driver.profileChange);

    // What reached the storage is true as well: a month is right, or known to be missing.
    wire.online = false;
    await phone.start();
    phone.diary.fetcher.watch(WHOLE_RANGE);
    await device.wait(1);
    device.expectRange(stored, ['ready', 'absent']);
  }
}

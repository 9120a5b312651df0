import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '@driver-health/core/collections';
import { expect } from 'vitest';
import { createApi } from '@/sync/api/api';
import type { Transport } from '@/sync/api/exchange';
import { profileOf } from '@/sync/views/profileViews';
import { startSession } from '../../../../server/src/accounts/sessions';
import { createUser } from '../../../../server/src/accounts/users';
import { TODAY } from '../support/Phone';
import { backUpAccount } from '../support/realServer';
import { ASPECTS } from './aspects';
import { byId, Device, plain } from './Device';
import { Ledger } from './Ledger';
import { WHOLE_RANGE } from './schedules';

const TRACED = COLLECTIONS.filter((collection) => collection in ASPECTS);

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
  return { uid, transport };
}

function stepsToPlay({ steps, hasRestores }) {
  const isLeftOut = ({ type, fault }) =>
    hasRestores ? type === 'fillStore' || fault === 'signedOut' : type === 'restore';
  return steps
    .filter((step) => !isLeftOut(step))
    .flatMap((step) =>
      step.type === 'collide'
        ? step.parts.map((part, index) => ({ type: 'change', parts: [part], on: (step.on + index) % 2 }))
        : [step],
    );
}

/** Plays one schedule on two devices of one driver, then heals everything and checks the promises. */
export async function runSchedule(schedule, { db, server, count }) {
  const { uid, transport } = await newAccount(db, server);
  const ledger = new Ledger();
  const devices = [0, 1].map((index) => new Device(index, transport, ledger, count));
  devices[1].phone.now += schedule.skewMinutes * 60_000;
  for (const [index, device] of devices.entries()) {
    await device.phone.start();
    await device.open(index === 0 ? 'register' : 'signIn');
  }

  let restore = await backUpAccount(db, uid);
  for (const step of stepsToPlay(schedule)) {
    if (step.type === 'backUp') restore = await backUpAccount(db, uid);
    else if (step.type !== 'restore') await devices[step.on].take(step);
    else {
      count('restore');
      ledger.noteRestore();
      await restore(step);
    }
    for (const { phone, driver } of devices) {
      await phone.pass(150);
      if (phone.status === 'signedIn') driver.look();
    }
  }

  for (const device of devices) await device.recover();
  // The first round may meet a forgotten sign-in, and the third fetches what the second gave back.
  for (const device of [...devices, ...devices, ...devices]) await device.take({ type: 'refresh' });
  for (const { driver } of devices) driver.look();

  const api = createApi(server, await startSession(db, uid));
  const stored = {};
  for (const collection of TRACED) stored[collection] = plain(byId(await api.list(collection)));
  const profile = await api.profile();
  ledger.check({ ...stored, profile: [{ ...profile, id: 'profile' }] });

  for (const device of devices) {
    const { phone, wire } = device;
    expect(phone.outbox.waiting).toEqual([]);
    for (const collection of TRACED)
      expect(plain(byId(phone.records(collection)))).toEqual(stored[collection]);
    expect(plain({ ...profileOf(phone.state, TODAY), dailyKcalTarget: 0 })).toEqual(
      plain({ ...profile, dailyKcalTarget: 0 }),
    );

    // What reached the storage is true as well: a month is right, or known to be missing.
    wire.online = false;
    await phone.start();
    phone.diary.fetcher.watch(WHOLE_RANGE);
    await device.wait(1);
    device.expectRange(stored, ['ready', 'absent']);
  }
}

import { afterAll, beforeAll, vi } from 'vitest';
import { newEmail, PASSWORD } from '../../../../server/test/support/client';
import { PROFILE } from '../../../../server/test/support/records';
import { Phone, TODAY } from './Phone';
import { transportTo } from './realServer';

export const DAY_MS = 86_400_000;

/** Gives the server the date that the phones start at, for the whole file. */
export function shareThePhonesClock() {
  beforeAll(() => void vi.setSystemTime(new Date(`${TODAY}T12:00:00`)));
  afterAll(() => void vi.useRealTimers());
}

/** Sends and fetches on each phone in turn. Nothing else does, since a phone's timers stand still. */
export async function sync(...phones: Phone[]) {
  for (const { actions, diary } of phones) {
    await actions.refresh();
    for (let turn = 0; turn < 12; turn++) await diary.connection?.queue.run(async () => undefined);
  }
}

export async function enter(phone: Phone, how: 'register' | 'signIn', credentials) {
  await phone.start();
  await phone.session.actions[how](credentials);
  await sync(phone);
  return phone;
}

/** A new driver on the real server, signed in on two phones that both hold the `records`. */
export async function driverWithTwoPhones(server, records: Record<string, object[]> = {}) {
  const credentials = { email: newEmail(), password: PASSWORD };
  const line = { transport: transportTo(server) };
  const a = await enter(new Phone(line), 'register', credentials);
  await a.actions.changeProfile({ ...PROFILE, changedOn: '2025-02-01' });
  for (const [collection, list] of Object.entries(records))
    for (const record of list) await a.actions.save(collection, record);
  await sync(a);
  const b = await enter(new Phone(line), 'signIn', credentials);
  const stored = async (name: string) =>
    (await (await server.signIn(credentials.email)).get(`/${name}`)).body;
  return { a, b, credentials, uid: a.state.account.uid, stored };
}

/** Edits a collection's first record as the phone shows it. */
export const edit = (phone: Phone, collection, fields: object) =>
  phone.actions.save(collection, { ...phone.records(collection)[0], ...fields });

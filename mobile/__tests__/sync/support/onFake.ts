import { FakeApi } from '../../support/fakeApi';
import { Phone, TODAY } from './Phone';

/** A phone on which the account has signed in and finished its first sync. */
export async function signedInPhone(api: FakeApi, { email, password }, phone = new Phone(api)) {
  await phone.start();
  await phone.session.actions.signIn({ email, password });
  await phone.pass();
  return phone;
}

export async function driverWithPhone() {
  const api = new FakeApi();
  const driver = api.addDriver({ weighedOn: '2025-03-01', birthDate: '1985-01-01' });
  return { api, driver, phone: await signedInPhone(api, driver) };
}

/** Collects what a signal emits. */
export function heard(signal) {
  const values = [];
  signal.subscribe((value) => values.push(value));
  return values;
}

export const names = (foodLogs) => foodLogs.map(({ foodName }) => foodName);
export const mealsOn = (phone: Phone, date = TODAY) => names(phone.range(date).foodLogs);
export const calls = (api: FakeApi, start: string) =>
  api.requests.filter(({ method, path }) => `${method} ${path}`.startsWith(start));
export const sentWrites = (api: FakeApi) =>
  calls(api, 'POST /sync/writes').flatMap(({ body }) => body.writes);

import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { findEarlierDiary } from '@/sync/earlierDiary';
import { standingOf } from '@/sync/views/profileViews';
import { runBackup } from '../../../server/src/commands/backup';
import { runRestore } from '../../../server/src/commands/restore';
import { readSettings } from '../../../server/src/settings';
import { newEmail, PASSWORD } from '../../../server/test/support/client';
import { databaseForTest, serverForFile } from '../../../server/test/support/hooks';
import { PROFILE } from '../../../server/test/support/records';
import { meal, weighing } from './support/entries';
import { names } from './support/onFake';
import { driverWithTwoPhones, edit, enter, shareThePhonesClock, sync } from './support/onServer';
import { drain } from './support/Phone';
import { backUpAccount, sqliteDatabase, startTestServer } from './support/realServer';

shareThePhonesClock();
const server = await serverForFile();

async function backedUp(records?) {
  const setting = await driverWithTwoPhones(server, records);
  return { ...setting, restore: await backUpAccount(server.db, setting.uid) };
}

async function logMeals(phone, count: number, name = 'New') {
  for (let index = 0; index < count; index++) await phone.actions.save('food-logs', meal(name));
}

test('after the restore command, a phone gives back new entries, edits, deletions, marks and the profile', async () => {
  vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const database = await databaseForTest(sqliteDatabase);
  const running = await startTestServer({}, database);
  onTestFinished(() => running.close());
  const older = [meal('Edited', '2024-09-01'), meal('Deleted', '2024-10-01')];
  const { a, b, stored } = await driverWithTwoPhones(running, { 'food-logs': older });
  const file = join(database.env.DATA_DIR, 'backup');
  await runBackup(readSettings(database.env), file);

  await logMeals(a, 20);
  await a.actions.save('weights', weighing(79));
  await edit(a, 'food-logs', { meal: 'lunch' });
  await a.actions.remove('food-logs', older[1].id);
  await a.actions.changeProfile({ kcalTargetOverride: 2100, changedOn: '2025-03-05' });
  await a.actions.mark({
    contentId: (await stored('content?type=tip'))[0].id,
    readAt: '2025-03-12T10:00:00Z',
  });
  await sync(a);
  const profile = await stored('profile');
  await running.close();
  await runRestore(readSettings(database.env), file);
  Object.assign(running, await startTestServer({}, database));

  await sync(a, b);
  for (const logs of [await stored('food-logs'), a.records('food-logs')]) {
    expect(names(logs)).toEqual(['Edited', ...Array(20).fill('New')]);
    expect(logs[0].meal).toBe('lunch');
  }
  expect([await stored('weights'), b.records('weights')]).toMatchObject([[{ kg: 79 }], [{ kg: 79 }]]);
  expect(await stored('profile')).toEqual(profile);
  expect(await stored('content-progress')).toHaveLength(1);
  expect(a.state.outbox).toEqual([]);
});

test('a phone that only fetched the changes gives them back too, after signing in again', async () => {
  const { a, b, restore, stored, credentials } = await backedUp({ weights: [weighing(80)] });
  await a.actions.save('weights', { ...weighing(79), replace: true });
  await sync(a, b);
  await restore({ forgetsSignIns: true });

  await sync(b);
  await b.start();
  expect(b.session.state.get()).toEqual({
    status: 'signedOut',
    ending: 'unknown',
    endedFor: credentials.email,
  });
  await enter(b, 'signIn', credentials);
  expect(await stored('weights')).toMatchObject([{ kg: 79 }]);
  expect(b.state.outbox).toEqual([]);
});

test('what is given back merges with changes made since the restore, and asks where they clash', async () => {
  const { a, b, restore, stored } = await backedUp({ 'food-logs': [meal()] });
  await edit(a, 'food-logs', { foodName: 'Pear', meal: 'lunch' });
  await a.actions.changeProfile({ heightCm: 170, activityLevel: 'high' });
  await sync(a);
  await restore();
  await edit(b, 'food-logs', { meal: 'dinner' });
  await b.actions.changeProfile({ heightCm: 190, kcalTargetOverride: 2000 });
  await sync(b, a);
  expect(await stored('food-logs')).toMatchObject([{ foodName: 'Pear', meal: 'dinner' }]);
  expect(await stored('profile')).toMatchObject({
    heightCm: 190,
    activityLevel: 'high',
    kcalTargetOverride: 2000,
  });
  expect(a.outbox.refused.flatMap(({ refusal }) => refusal.fields).sort()).toEqual(['heightCm', 'meal']);
});

test('a write that reaches the restored server first costs none of the lost changes', async () => {
  const { a, restore, stored } = await backedUp({ 'food-logs': [meal()] });
  await edit(a, 'food-logs', { foodName: 'Pear' });
  await a.actions.changeProfile({ heightCm: 170 });
  await sync(a);
  await restore();
  await edit(a, 'food-logs', { meal: 'lunch' });
  await a.actions.changeProfile({ newsletterPush: true });
  await sync(a);
  expect(await stored('food-logs')).toMatchObject([{ foodName: 'Pear', meal: 'lunch' }]);
  expect(await stored('profile')).toMatchObject({ heightCm: 170, newsletterPush: true });
});

describe('after the server has lost the account', () => {
  async function lostAccount(meals = 3) {
    const setting = await driverWithTwoPhones(server, { weights: [weighing(80)] });
    await logMeals(setting.a, meals);
    await sync(setting.a);
    await logMeals(setting.a, 5, 'Waiting');
    await server.db.deleteFrom('users').where('uid', '=', setting.uid).execute();
    await sync(setting.a);
    await drain();
    return setting;
  }
  const earlierDiaryOn = (phone) => findEarlierDiary(phone.platform, phone.diary);

  test('registering again offers the copy, and uploads it with the waiting writes and the profile', async () => {
    const { a, credentials, stored, uid } = await lostAccount(300);
    await enter(a, 'register', credentials);
    const earlier = await earlierDiaryOn(a);
    expect(earlier.entries).toBe(306);

    await earlier.upload();
    expect([(await stored('food-logs')).length, a.records('food-logs').length]).toEqual([305, 305]);
    expect(await stored('profile')).toMatchObject({ ...PROFILE, history: [{ from: '2025-02-01' }] });
    expect([standingOf(a.state).needsOnboarding, a.store.keys(uid)]).toEqual([false, []]);
  });

  test('the next driver neither sees the copy nor wipes it', async () => {
    const { a, credentials } = await lostAccount();
    await enter(a, 'register', { email: newEmail(), password: PASSWORD });
    expect([await earlierDiaryOn(a), a.records('food-logs')]).toEqual([null, []]);
    await a.session.actions.signOut();
    await enter(a, 'register', credentials);
    expect((await earlierDiaryOn(a)).entries).toBe(9);
  });

  test('the address alone does not open the copy, but the same profile does', async () => {
    const { a, credentials } = await lostAccount();
    await enter(a, 'register', { ...credentials, password: 'another password' });
    expect(await earlierDiaryOn(a)).toBeNull();
    await a.actions.changeProfile({ ...PROFILE, birthDate: '1970-01-01' });
    await sync(a);
    expect(await earlierDiaryOn(a)).toBeNull();
    await a.actions.changeProfile(PROFILE);
    await sync(a);
    expect((await earlierDiaryOn(a)).entries).toBe(9);
  });
});

import { checksumOf } from '@driver-health/core/checksum';
import { COLLECTIONS } from '@driver-health/core/collections';
import type { Profile } from '@driver-health/core/records';
import { differingFields } from '@driver-health/core/sync/edits';
import { earlierAccounts, wipeUser } from '../storage/account';
import type { Diary } from './diary';
import { giveBack, giveProfileBack, offerOf } from './giveBack';
import { LocalCopy } from './localCopy';
import { todayIn, type Platform } from './platform';
import { storedProfile } from './views/profileViews';
import { storedRecords } from './views/recordViews';

/** What this device keeps of an account that the server has lost, and whose address was registered anew. */
export interface EarlierDiary {
  entries: number;
  upload(): Promise<void>;
  erase(): Promise<void>;
}

/** Twelve bits: enough to turn a colleague away, and too few to give the password away. */
export function passwordCheckOf(password: string): number {
  return checksumOf(password) % 4093;
}

function isSamePerson(a: Profile | undefined, b: Profile | undefined): boolean {
  return Boolean(
    a?.birthDate && b && differingFields(a, b, ['birthDate', 'heightCm', 'gender']).length === 0,
  );
}

export async function findEarlierDiary(platform: Platform, diary: Diary): Promise<EarlierDiary | null> {
  const { copy, connection } = diary;
  const { account } = copy.state.get();
  const earlier = (await earlierAccounts(platform.store)).find(
    ({ email, uid }) => email === account.email && uid !== account.uid,
  );
  if (earlier?.role !== 'driver' || account.role !== 'driver') return null;

  const kept = await LocalCopy.open(platform, earlier);
  await kept.readRest();
  const state = kept.state.get();
  const profile = storedProfile(state);
  // Anyone can register an address, so that alone does not show that the copy is theirs.
  const hasSamePassword =
    earlier.passwordCheck !== undefined && earlier.passwordCheck === account.passwordCheck;
  if (!hasSamePassword && !isSamePerson(profile, storedProfile(copy.state.get()))) return null;

  const offers = COLLECTIONS.flatMap((name) =>
    storedRecords(state, name).map((record) => offerOf(name, record)),
  );
  const erase = (): Promise<void> => wipeUser(platform.store, earlier.uid);
  return {
    entries: offers.length + state.outbox.length,
    erase,
    async upload() {
      await connection.queue.run(async () => {
        await giveBack(copy, connection, offers);
        if (profile) await giveProfileBack(copy, connection, profile, todayIn(platform));
        await copy.enqueue(() => state.outbox);
      });
      await erase();
      await Promise.all([diary.sender.send(), diary.fetcher.refreshAll()]);
    },
  };
}

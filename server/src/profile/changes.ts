import { randomUUID } from 'node:crypto';
import type { Profile } from '@driver-health/core/records';
import { ageOn, birthDateProblem } from '@driver-health/core/rules/body';
import { withProfileChange } from '@driver-health/core/rules/profile';
import { goalProblem, isSameGoal } from '@driver-health/core/rules/weightGoal';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import type { CheckedWrite } from '@driver-health/core/schemas/sync';
import { trueDate, type DeviceClock } from '@driver-health/core/sync/clock';
import { editsOfChange } from '@driver-health/core/sync/edits';
import { mergeProfileChange, mergeProfiles, type StoredProfile } from '@driver-health/core/sync/profileMerge';
import type { WriteResult } from '@driver-health/core/sync/protocol';
import type { PlainDate } from '@driver-health/core/time/dates';
import { updateUser, withUserLocked } from '../accounts/users';
import type { Db, UserRow } from '../db/tables';
import { weighingInForce } from '../diary/queries';
import { invalid } from '../http/apiError';
import { driversToday, nearbyDates, profileOf, storedProfile } from './profiles';

function checkAge(birthDate: PlainDate): void {
  const problems = Object.values(nearbyDates()).map((date) => birthDateProblem(birthDate, date));
  if (problems.every((problem) => problem !== null)) throw invalid(problems[0]!, 'birthDate');
}

/** Only what changes is judged, so that turning 76 or losing weight locks nobody out. */
async function checkChange(db: Db, user: UserRow, after: StoredProfile, date: PlainDate): Promise<void> {
  const before = storedProfile(user);
  const { birthDate, heightCm, weightGoal } = after;
  if (birthDate && birthDate !== before.birthDate) checkAge(birthDate);
  if (!weightGoal || isSameGoal(weightGoal, before.weightGoal)) return;
  const problem = goalProblem(weightGoal.kg, {
    kg: (await weighingInForce(db, user.uid, date))?.kg,
    heightCm: heightCm ?? undefined,
    age: birthDate ? ageOn(birthDate, date) : undefined,
  });
  if (problem) throw invalid(problem, 'weightGoal');
}

async function store(db: Db, user: UserRow, changed: StoredProfile): Promise<Profile> {
  const profile = JSON.stringify(changed);
  await updateUser(db, user.uid, { profile });
  return profileOf(db, { ...user, profile });
}

/** A date after tomorrow comes from a wrong clock, and its row would outrank every later change. */
function dateOfChange({ changedOn }: ProfileChange, today: PlainDate, clock?: DeviceClock): PlainDate {
  if (changedOn && clock) return trueDate(changedOn, clock);
  return changedOn && changedOn <= nearbyDates().tomorrow ? changedOn : today;
}

/** A change that knows of no edits, and so always applies. */
export function changeProfile(db: Db, uid: string, change: ProfileChange): Promise<Profile> {
  return withUserLocked(db, uid, async (transaction, user) => {
    const stored = storedProfile(user);
    const changedOn = dateOfChange(change, driversToday(stored));
    const changed = withProfileChange(stored, { ...change, changedOn }, changedOn);
    await checkChange(transaction, user, changed, changedOn);
    const edits = { ...stored.edits, ...editsOfChange(stored, change, randomUUID()) };
    return store(transaction, user, { ...changed, edits });
  });
}

/** A device's change. Like the next, it runs in a transaction that has locked the user. */
export async function takeProfileChange(
  db: Db,
  user: UserRow,
  write: CheckedWrite<'profile'>,
  clock?: DeviceClock,
): Promise<WriteResult> {
  const stored = storedProfile(user);
  const today = clock?.today ?? driversToday(stored);
  const change = { ...write.change, changedOn: dateOfChange(write.change, today, clock) };
  const edits = write.edits ?? editsOfChange(stored, change, randomUUID());
  const { merged, refusal } = mergeProfileChange(stored, { change, edits }, today);
  await checkChange(db, user, merged, change.changedOn);
  return { stored: await store(db, user, merged), refusal };
}

export async function takeProfileBack(db: Db, user: UserRow, held: Profile): Promise<WriteResult> {
  const { merged, refusal } = mergeProfiles(held, storedProfile(user), driversToday(held));
  return { stored: await store(db, user, merged), refusal };
}

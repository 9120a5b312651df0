import type { Profile, Weighing } from '@driver-health/core/records';
import { birthDateProblem } from '@driver-health/core/rules/body';
import { withProfileChange, type BLANK_PROFILE } from '@driver-health/core/rules/profile';
import { targetOn } from '@driver-health/core/rules/target';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import { plusDays, type PlainDate } from '@driver-health/core/time/dates';
import { dateOf, localInstant } from '@driver-health/core/time/instants';
import { updateUser, withUserLocked } from '../accounts/users';
import type { Db, UserRow } from '../db/tables';
import { weighingInForce } from '../diary/queries';
import { invalid } from '../http/apiError';

type StoredProfile = typeof BLANK_PROFILE;

/** The phone's zone is unknown, so its date may be any of these three. */
function nearbyDates(): { yesterday: PlainDate; today: PlainDate; tomorrow: PlainDate } {
  const today = dateOf(localInstant(Date.now()));
  return { yesterday: plusDays(today, -1), today, tomorrow: plusDays(today, 1) };
}

/** The server's date, or the next one if the driver's own entries show that it has begun for them. */
function driversToday({ history }: StoredProfile, weighing?: Weighing): PlainDate {
  const { today, tomorrow } = nearbyDates();
  return weighing?.date === tomorrow || history.at(-1)?.from === tomorrow ? tomorrow : today;
}

export async function profileOf(
  db: Db,
  { uid, email, role, profile, created_at }: UserRow,
): Promise<Profile> {
  const stored: StoredProfile = JSON.parse(profile);
  const weighing = await weighingInForce(db, uid, nearbyDates().tomorrow);
  const dailyKcalTarget = targetOn(stored, weighing ? [weighing] : [], driversToday(stored, weighing));
  return { uid, email, role, ...stored, dailyKcalTarget, createdAt: new Date(created_at).toISOString() };
}

function checkAge(birthDate: PlainDate): void {
  const problems = Object.values(nearbyDates()).map((date) => birthDateProblem(birthDate, date));
  if (problems.every((problem) => problem !== null)) throw invalid(problems[0]!, 'birthDate');
}

export function changeProfile(db: Db, uid: string, change: ProfileChange): Promise<Profile> {
  return withUserLocked(db, uid, async (transaction, user) => {
    const stored: StoredProfile = JSON.parse(user.profile);
    if (change.birthDate && change.birthDate !== stored.birthDate) checkAge(change.birthDate);

    // A date further ahead comes from a wrong clock, and its row would outrank every later change.
    const changedOn =
      change.changedOn && change.changedOn <= nearbyDates().tomorrow ? change.changedOn : undefined;
    const profile = JSON.stringify(withProfileChange(stored, { ...change, changedOn }, driversToday(stored)));
    await updateUser(transaction, uid, { profile });
    return profileOf(transaction, { ...user, profile });
  });
}

import type { Profile, Weighing } from '@driver-health/core/records';
import { BLANK_PROFILE } from '@driver-health/core/rules/profile';
import { targetOn, weighingsNeededFrom } from '@driver-health/core/rules/target';
import type { StoredProfile } from '@driver-health/core/sync/profileMerge';
import { plusDays, type PlainDate } from '@driver-health/core/time/dates';
import { dateOf, localInstant } from '@driver-health/core/time/instants';
import type { Db, UserRow } from '../db/tables';
import { readRecords, weighingInForce } from '../diary/queries';

/** A field that is newer than the row has its default. */
export function storedProfile({ profile }: UserRow): StoredProfile {
  return { ...BLANK_PROFILE, edits: {}, ...JSON.parse(profile) };
}

/** The phone's zone is unknown, so its date may be any of these three. */
export function nearbyDates(): { yesterday: PlainDate; today: PlainDate; tomorrow: PlainDate } {
  const today = dateOf(localInstant(Date.now()));
  return { yesterday: plusDays(today, -1), today, tomorrow: plusDays(today, 1) };
}

/** The server's date, or the next one if the driver's own entries show that it has begun for them. */
export function driversToday({ history }: StoredProfile, weighing?: Weighing): PlainDate {
  const { today, tomorrow } = nearbyDates();
  return weighing?.date === tomorrow || history.at(-1)?.from === tomorrow ? tomorrow : today;
}

/** The weighings that today's target rests on, oldest first. Without a goal, that is one. */
async function weighingsForTarget(db: Db, uid: string, { history }: StoredProfile): Promise<Weighing[]> {
  const { tomorrow } = nearbyDates();
  const from = weighingsNeededFrom(history, tomorrow);
  const first = await weighingInForce(db, uid, from);
  if (!first) return [];
  if (from === tomorrow || first.date >= tomorrow) return [first];
  return readRecords(db, { uid, collection: 'weights' }, { from: first.date, to: tomorrow });
}

export async function profileOf(db: Db, user: UserRow): Promise<Profile> {
  const { uid, email, role, created_at } = user;
  const stored = storedProfile(user);
  const weighings = await weighingsForTarget(db, uid, stored);
  const dailyKcalTarget = targetOn(stored, weighings, driversToday(stored, weighings.at(-1)));
  return { uid, email, role, ...stored, dailyKcalTarget, createdAt: new Date(created_at).toISOString() };
}

import { BLANK_PROFILE, isProfileComplete, withProfileChange } from '../rules/profile';
import type { ProfileChange } from '../schemas/profile';
import type { PlainDate } from '../time/dates';
import { definedFields, pickFields } from '../values';
import { differingFields, type Version } from './edits';
import { clashOver, mergeFields, type Merged } from './merge';

/** The part of a profile that is the driver's to change. */
export type StoredProfile = typeof BLANK_PROFILE & Version;

const FIELDS = Object.keys(BLANK_PROFILE).filter((field) => field !== 'history');

/** The driver's last word holds from now on. If its date would put it before an earlier word, that date is wrong. */
function withLatestChange(stored: StoredProfile, change: ProfileChange, today: PlainDate): StoredProfile {
  const { changedOn, ...fields } = change;
  const asDated = withProfileChange(stored, fields, changedOn ?? today);
  if (differingFields(fields, asDated, Object.keys(fields)).length === 0) return asDated;
  const dates = [today, ...stored.history.map(({ from }) => from).filter((from) => from > today)];
  return dates.reduce((profile, date) => withProfileChange(profile, fields, date), stored);
}

/** The stored profile after those fields of a device's change that no other device has changed meanwhile. */
export function mergeProfileChange(
  stored: StoredProfile,
  { change, edits }: Version & { change: ProfileChange },
  today: PlainDate,
): Merged<StoredProfile> {
  const merge = mergeFields({ ...change, edits }, stored);
  const taken = pickFields(change, [...merge.taken, 'changedOn']);
  return {
    merged: { ...withLatestChange(stored, definedFields(taken), today), edits: merge.edits },
    refusal: clashOver(merge.clashing),
  };
}

/** A device's profile with its history, and on top of it what the server has been told since it lost that. */
export function mergeProfiles(
  held: StoredProfile,
  stored: StoredProfile,
  today: PlainDate,
): Merged<StoredProfile> {
  const { taken, clashing, edits } = mergeFields(held, stored);
  const newer = differingFields(held, stored, FIELDS).filter(
    (field) => !taken.includes(field) && (stored.edits?.[field] || isProfileComplete(stored)),
  );
  const own = { ...BLANK_PROFILE, ...definedFields(pickFields(held, Object.keys(BLANK_PROFILE))) };
  const change = { ...pickFields(stored, newer), changedOn: stored.history.at(-1)?.from } as ProfileChange;
  return { merged: { ...withLatestChange(own, change, today), edits }, refusal: clashOver(clashing) };
}

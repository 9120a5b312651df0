import type { ProfileFields, TargetSettings } from '../records';
import type { ProfileChange } from '../schemas/profile';
import type { PlainDate } from '../time/dates';
import { settingsOn } from './target';

export const BLANK_PROFILE: ProfileFields & { history: TargetSettings[] } = {
  heightCm: null,
  birthDate: null,
  gender: null,
  occupationGroup: null,
  activityLevel: null,
  kcalTargetOverride: null,
  tipReminder: null,
  newsletterPush: false,
  nightShiftAsOneDay: false,
  history: [],
};

export function isProfileComplete(profile: ProfileFields): boolean {
  const { heightCm, birthDate, gender, occupationGroup, activityLevel } = profile;
  return [heightCm, birthDate, gender, occupationGroup, activityLevel].every((value) => value !== null);
}

/** Sets a value from a date until its next change, so a write that arrives late spares newer ones. */
function withSetting<K extends 'activityLevel' | 'kcalTargetOverride'>(
  history: TargetSettings[],
  key: K,
  value: TargetSettings[K] | undefined,
  from: PlainDate,
): TargetSettings[] {
  const inForce = settingsOn(history, from) ?? { from, activityLevel: null, kcalTargetOverride: null };
  if (value === undefined || inForce[key] === value) return history;

  const later = history.filter((row) => row.from > from);
  const nextChange = later.find((row) => row[key] !== inForce[key]);
  return [
    // The first activity level ever given also stands for the days before it.
    ...history
      .filter((row) => row.from < from)
      .map((row) => (key === 'activityLevel' && row[key] === null ? { ...row, [key]: value } : row)),
    { ...inForce, from, [key]: value },
    ...later.map((row) => (nextChange && row.from >= nextChange.from ? row : { ...row, [key]: value })),
  ];
}

/** The profile after a change. The server and the phone's outbox both apply changes with it. */
export function withProfileChange<P extends ProfileFields & { history: TargetSettings[] }>(
  profile: P,
  { changedOn, activityLevel, kcalTargetOverride, ...fields }: ProfileChange,
  today: PlainDate,
): P {
  const from = changedOn ?? today;
  const withLevel = withSetting(profile.history, 'activityLevel', activityLevel, from);
  const history = withSetting(withLevel, 'kcalTargetOverride', kcalTargetOverride, from);
  const latest = history.at(-1);
  return {
    ...profile,
    ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)),
    activityLevel: latest?.activityLevel ?? null,
    kcalTargetOverride: latest?.kcalTargetOverride ?? null,
    history,
  };
}

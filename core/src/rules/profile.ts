import type { ProfileFields, TargetSettings } from '../records';
import type { ProfileChange } from '../schemas/profile';
import { plusDays, type PlainDate } from '../time/dates';
import { definedFields } from '../values';
import { settingsOn } from './target';
import { isSameGoal } from './weightGoal';

export const BLANK_PROFILE: ProfileFields & { history: TargetSettings[] } = {
  heightCm: null,
  birthDate: null,
  gender: null,
  occupationGroup: null,
  activityLevel: null,
  kcalTargetOverride: null,
  weightGoal: null,
  tipReminder: null,
  newsletterPush: false,
  nightShiftAsOneDay: false,
  history: [],
};

export function isProfileComplete(profile: ProfileFields): boolean {
  const { heightCm, birthDate, gender, occupationGroup, activityLevel } = profile;
  return [heightCm, birthDate, gender, occupationGroup, activityLevel].every((value) => value !== null);
}

type Setting = Exclude<keyof TargetSettings, 'from'>;

function agreeOn(key: Setting, a: TargetSettings, b: TargetSettings): boolean {
  return key === 'weightGoal' ? isSameGoal(a[key], b[key]) : a[key] === b[key];
}

/** Sets a value from a date until its next change, so a write that arrives late spares newer ones. */
function withSetting<K extends Setting>(
  history: TargetSettings[],
  key: K,
  value: TargetSettings[K],
  from: PlainDate,
): TargetSettings[] {
  const inForce = settingsOn(history, from) ?? { from, activityLevel: null, kcalTargetOverride: null };
  const changed = { ...inForce, from, [key]: value };
  if (agreeOn(key, inForce, changed)) return history;

  const later = history.filter((row) => row.from > from);
  const nextChange = later.find((row) => !agreeOn(key, row, inForce));
  return [
    // The first activity level ever given also stands for the days before it.
    ...history
      .filter((row) => row.from < from)
      .map((row) => (key === 'activityLevel' && row[key] === null ? { ...row, [key]: value } : row)),
    changed,
    ...later.map((row) => (nextChange && row.from >= nextChange.from ? row : { ...row, [key]: value })),
  ];
}

/** The first row also stands for the days before it. When a change takes its place, they get one of their own. */
function withPastKept(before: TargetSettings[], after: TargetSettings[], from: PlainDate): TargetSettings[] {
  const eve = plusDays(from, -1);
  const past = settingsOn(before, eve);
  return past && past.from > eve && after !== before ? [{ ...past, from: eve }, ...after] : after;
}

/** The profile after a change. The server and the phone's outbox both apply changes with it. */
export function withProfileChange<P extends ProfileFields & { history: TargetSettings[] }>(
  profile: P,
  { changedOn, activityLevel, kcalTargetOverride, weightGoal, ...fields }: ProfileChange,
  today: PlainDate,
): P {
  const from = changedOn ?? today;
  let { history } = profile;
  if (activityLevel !== undefined) history = withSetting(history, 'activityLevel', activityLevel, from);
  if (kcalTargetOverride !== undefined) {
    history = withSetting(history, 'kcalTargetOverride', kcalTargetOverride, from);
  }
  if (weightGoal !== undefined) history = withSetting(history, 'weightGoal', weightGoal ?? undefined, from);
  if (isProfileComplete(profile)) history = withPastKept(profile.history, history, from);
  const latest = history.at(-1);
  return {
    ...profile,
    ...definedFields(fields),
    activityLevel: latest?.activityLevel ?? null,
    kcalTargetOverride: latest?.kcalTargetOverride ?? null,
    weightGoal: latest?.weightGoal ?? null,
    history,
  };
}

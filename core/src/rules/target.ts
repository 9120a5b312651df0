import type { EverydayLevel } from '../choices';
import { roundHalfUp } from '../numbers';
import type { Profile, TargetSettings, Weighing } from '../records';
import type { PlainDate } from '../time/dates';
import { ageOn, restingKcal, weighingOn, type Body } from './body';

export const LEVEL_FACTORS: Record<EverydayLevel, number> = { low: 1.3, medium: 1.5, high: 1.7 };

export function calculatedTarget(body: Body, level: EverydayLevel): number {
  return roundHalfUp(restingKcal(body) * LEVEL_FACTORS[level], -1);
}

/** The settings in force on a date; days before the first row use the first. */
export function settingsOn(history: readonly TargetSettings[], date: PlainDate): TargetSettings | undefined {
  return history.findLast((row) => row.from <= date) ?? history[0];
}

/** A day's target from what was in force on that day, or null while something is missing. */
export function targetOn(
  { heightCm, birthDate, gender, history }: Pick<Profile, 'heightCm' | 'birthDate' | 'gender' | 'history'>,
  weighings: readonly Pick<Weighing, 'date' | 'kg'>[],
  date: PlainDate,
): number | null {
  const settings = settingsOn(history, date);
  if (settings?.kcalTargetOverride) return settings.kcalTargetOverride;
  const kg = weighingOn(weighings, date)?.kg;
  if (!settings?.activityLevel || !kg || !heightCm || !birthDate || !gender) return null;
  return calculatedTarget({ kg, heightCm, gender, age: ageOn(birthDate, date) }, settings.activityLevel);
}

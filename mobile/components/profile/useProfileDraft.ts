import type { EverydayLevel, Gender, OccupationGroup } from '@driver-health/core/choices';
import { readDateOfBirth } from '@driver-health/core/input/date';
import { readDecimal, readOptional, readWhole } from '@driver-health/core/input/numbers';
import type { Reading } from '@driver-health/core/input/reading';
import { LIMITS } from '@driver-health/core/limits';
import type { Profile, PacedGoal } from '@driver-health/core/records';
import { ageOn, birthDateProblem, type Body } from '@driver-health/core/rules/body';
import { withProfileChange } from '@driver-health/core/rules/profile';
import { targetWorkingOn, type TargetWorking } from '@driver-health/core/rules/target';
import { goalProblem, isSameGoal } from '@driver-health/core/rules/weightGoal';
import type { DatedKg } from '@driver-health/core/rules/weightTrend';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import type { PlainDate } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import { useForm, type Form } from '@/components/ui/useForm';
import { useProfile, useWeighings } from '@/context/DiaryContext';
import { dateText } from '@/utils/format';
import { useNow } from '@/utils/useNow';

interface Typed extends Record<string, unknown> {
  height: string;
  weight: string;
  birthDate: string;
  gender: Gender | null;
  occupationGroup: OccupationGroup | null;
  activityLevel: EverydayLevel | null;
  goal: string;
  pace: number;
  override: string;
}

export interface ProfileValues {
  heightCm: number;
  kg: number;
  birthDate: PlainDate;
  gender: Gender;
  occupationGroup: OccupationGroup;
  activityLevel: EverydayLevel;
  weightGoal: PacedGoal | null;
  kcalTargetOverride: number | null;
}

type Readings = { [K in keyof ProfileValues]: Reading<ProfileValues[K]> };

export interface ProfileDraft {
  form: Form<Typed>;
  readings: Readings;
  /** Today's target if the form were saved; null until it can be worked out. */
  target: TargetWorking | null;
  /** Whether a value has changed that also applies to past days. */
  corrected: boolean;
  today: PlainDate;
}

const USUAL_PACE = 0.5;

export const typedDate = (date: PlainDate): string => dateText(date, 'dd.MM.yyyy');

function chosen<T>(value: T | null): Reading<T> {
  return value === null ? { error: 'Choose one.' } : { value };
}

function readBirthDate(text: string, stored: PlainDate | null, today: PlainDate): Reading<PlainDate> {
  const date = readDateOfBirth(text, today);
  const problem = date.value !== undefined && date.value !== stored && birthDateProblem(date.value, today);
  return problem ? { error: problem } : date;
}

function readGoal({ goal, pace }: Typed, stored: Profile, body: Partial<Body>): Reading<PacedGoal | null> {
  return readOptional<PacedGoal>(goal, (text) => {
    const kg = readDecimal(text, LIMITS.kg);
    if (kg.error !== undefined) return kg;
    const value = { kg: kg.value, kgPerWeek: pace };
    // A standing goal keeps its direction, whatever the weight is now.
    const problem = goalProblem(
      kg.value,
      isSameGoal(value, stored.weightGoal) ? { heightCm: body.heightCm } : body,
    );
    return problem ? { error: problem } : { value };
  });
}

function targetIfSaved(
  { kg: { value: kg }, ...fields }: Readings,
  profile: Profile,
  weighings: readonly DatedKg[],
  today: PlainDate,
): TargetWorking | null {
  if (!kg || fields.heightCm.error || fields.birthDate.error) return null;
  const change = Object.fromEntries(Object.entries(fields).map(([name, { value }]) => [name, value ?? null]));
  const weighed =
    kg === weighings.at(-1)?.kg
      ? weighings
      : [...weighings.filter(({ date }) => date < today), { date: today, kg }];
  return targetWorkingOn(withProfileChange(profile, change, today), weighed, today);
}

/** What is typed in the profile form, and what it means. `toFix` are values that the server refused. */
export function useProfileDraft(toFix: ProfileChange | undefined): ProfileDraft {
  const profile = useProfile();
  const weighings = useWeighings();
  const today = dateOf(useNow());
  const start = { ...profile, ...toFix };
  const form = useForm<Typed>({
    height: String(start.heightCm ?? ''),
    weight: String(weighings.at(-1)?.kg ?? ''),
    birthDate: start.birthDate ? typedDate(start.birthDate) : '',
    gender: start.gender,
    occupationGroup: start.occupationGroup,
    activityLevel: start.activityLevel,
    goal: String(start.weightGoal?.kg ?? ''),
    pace: start.weightGoal?.kgPerWeek ?? USUAL_PACE,
    override: String(start.kcalTargetOverride ?? ''),
  });

  const { draft } = form;
  const heightCm = readDecimal(draft.height, LIMITS.heightCm);
  const kg = readDecimal(draft.weight, LIMITS.kg);
  const birthDate = readBirthDate(draft.birthDate, profile.birthDate, today);
  const age = birthDate.value === undefined ? undefined : ageOn(birthDate.value, today);
  const readings = {
    heightCm,
    kg,
    birthDate,
    gender: chosen(draft.gender),
    occupationGroup: chosen(draft.occupationGroup),
    activityLevel: chosen(draft.activityLevel),
    weightGoal: readGoal(draft, profile, { kg: kg.value, heightCm: heightCm.value, age }),
    kcalTargetOverride: readOptional(draft.override, (text) => readWhole(text, LIMITS.kcalTargetOverride)),
  };
  const corrected = (['heightCm', 'birthDate', 'gender'] as const).some(
    (name) => profile[name] !== null && profile[name] !== readings[name].value,
  );
  return { form, readings, corrected, today, target: targetIfSaved(readings, profile, weighings, today) };
}

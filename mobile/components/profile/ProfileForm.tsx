import type { EverydayLevel, Gender, OccupationGroup } from '@driver-health/core/choices';
import { readDate } from '@driver-health/core/input/date';
import { readDecimal, readOptional, readWhole } from '@driver-health/core/input/numbers';
import type { Reading } from '@driver-health/core/input/reading';
import { LIMITS } from '@driver-health/core/limits';
import { ageOn, birthDateProblem } from '@driver-health/core/rules/body';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import type { PlainDate } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { PickerButton } from '@/components/ui/PickerButton';
import { Segmented } from '@/components/ui/Segmented';
import { Txt } from '@/components/ui/Txt';
import { useForm } from '@/components/ui/useForm';
import { useProfile, useWeighings } from '@/context/DiaryContext';
import { dateText } from '@/utils/format';
import { useNow } from '@/utils/useNow';
import { LevelChoice } from './LevelChoice';
import { ProfileFigures, TargetArithmetic } from './TargetPreview';
import { useProfileSave } from './useProfileSave';

interface ProfileDraft extends Record<string, unknown> {
  height: string;
  weight: string;
  birthDate: string;
  gender: Gender | null;
  occupationGroup: OccupationGroup | null;
  activityLevel: EverydayLevel | null;
  override: string;
}

interface ProfileFormProps {
  /** Values that the server refused, which the form opens with. */
  toFix?: ProfileChange;
  onSaved?(): void;
  /** Puts the fields and the footer on a screen. */
  children(parts: { fields: ReactNode; footer: ReactNode; unsaved: boolean }): ReactNode;
}

const GENDER_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'diverse', label: 'Diverse' },
] as const;

const GROUP_OPTIONS = [
  { value: 'bus', label: 'Bus' },
  { value: 'tram', label: 'Tram' },
  { value: 'rail', label: 'Rail' },
  { value: 'dispatch', label: 'Dispatch' },
  { value: 'other', label: 'Other' },
] as const;

const typedDate = (date: PlainDate): string => dateText(date, 'dd.MM.yyyy');

function chosen<T>(value: T | null): Reading<T> {
  return value === null ? { error: 'Choose one.' } : { value };
}

function readBirthDate(text: string, stored: PlainDate | null, today: PlainDate): Reading<PlainDate> {
  const date = readDate(text);
  const problem = date.value !== undefined && date.value !== stored && birthDateProblem(date.value, today);
  return problem ? { error: problem } : date;
}

/** The one profile form, for onboarding and for Settings. */
export function ProfileForm({ toFix, onSaved, children }: ProfileFormProps): ReactNode {
  const profile = useProfile();
  const latestKg = useWeighings().at(-1)?.kg;
  const today = dateOf(useNow());
  const start = { ...profile, ...toFix };
  const form = useForm<ProfileDraft>({
    height: String(start.heightCm ?? ''),
    weight: String(latestKg ?? ''),
    birthDate: start.birthDate ? typedDate(start.birthDate) : '',
    gender: start.gender,
    occupationGroup: start.occupationGroup,
    activityLevel: start.activityLevel,
    override: String(start.kcalTargetOverride ?? ''),
  });
  const saveProfile = useProfileSave(today);

  const { draft } = form;
  const readings = {
    heightCm: readDecimal(draft.height, LIMITS.heightCm),
    kg: readDecimal(draft.weight, LIMITS.kg),
    birthDate: readBirthDate(draft.birthDate, profile.birthDate, today),
    gender: chosen(draft.gender),
    occupationGroup: chosen(draft.occupationGroup),
    activityLevel: chosen(draft.activityLevel),
    kcalTargetOverride: readOptional(draft.override, (text) => readWhole(text, LIMITS.kcalTargetOverride)),
  };
  const birthDate = readings.birthDate.value;
  const preview = {
    kg: readings.kg.value,
    heightCm: readings.heightCm.value,
    age: birthDate === undefined ? undefined : ageOn(birthDate, today),
    gender: draft.gender,
    level: draft.activityLevel,
    override: readings.kcalTargetOverride.value,
  };
  const errorOf = (reading: Reading<unknown>): string | undefined => (form.tried ? reading.error : undefined);
  const incomplete = form.tried && Object.values(readings).some(({ error }) => error !== undefined);

  async function save(): Promise<void> {
    const values = form.submit(readings);
    if (values && (await saveProfile(values))) onSaved?.();
  }

  const fields = (
    <>
      <Inline align="flex-start">
        <Field numeric flex={1} label="Height" unit="cm" {...form.field('height', readings.heightCm)} />
        <Field numeric flex={1} label="Weight" unit="kg" {...form.field('weight', readings.kg)} />
      </Inline>
      <Field
        numeric
        label="Birth date"
        placeholder="dd.mm.yyyy"
        hint={birthDate && `${dateText(birthDate, 'd MMMM yyyy')}, age ${preview.age}`}
        {...form.field('birthDate', readings.birthDate)}
        trailing={
          <PickerButton
            mode="date"
            label="Pick in a calendar"
            value={birthDate ?? '1980-01-01'}
            max={today}
            onChange={(date) => form.set({ birthDate: typedDate(date) })}
            style={{ alignItems: 'center' }}
          >
            <Icon name="calendar-outline" size={22} tone="accent" />
          </PickerButton>
        }
      />
      <Segmented
        captioned
        label="Gender"
        options={GENDER_OPTIONS}
        value={draft.gender}
        onChange={(gender) => form.set({ gender })}
        error={errorOf(readings.gender)}
      />
      <Segmented
        captioned
        label="Occupational group"
        options={GROUP_OPTIONS}
        value={draft.occupationGroup}
        onChange={(occupationGroup) => form.set({ occupationGroup })}
        error={errorOf(readings.occupationGroup)}
      />
      <LevelChoice
        value={draft.activityLevel}
        onChange={(activityLevel) => form.set({ activityLevel })}
        error={errorOf(readings.activityLevel)}
      />
      <TargetArithmetic {...preview} />
      <Field
        numeric
        label="Your own target (optional)"
        unit="kcal"
        hint="It counts from today. Past days keep their target."
        {...form.field('override', readings.kcalTargetOverride)}
      />
      {draft.override !== '' && (
        <Button kind="tinted" label="Use calculated" onPress={() => form.set({ override: '' })} />
      )}
    </>
  );
  const footer = (
    <>
      {incomplete && (
        <Txt variant="label" tone="error" centered>
          Check the fields marked in red.
        </Txt>
      )}
      <Inline>
        <ProfileFigures {...preview} />
        <Button flex={1} label="Save" onPress={save} />
      </Inline>
    </>
  );
  return children({ fields, footer, unsaved: form.changed });
}

import type { Reading } from '@driver-health/core/input/reading';
import { ageOn } from '@driver-health/core/rules/body';
import type { ReactNode } from 'react';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { PickerButton } from '@/components/ui/PickerButton';
import { Segmented } from '@/components/ui/Segmented';
import { dateText } from '@/utils/format';
import { LevelChoice } from './LevelChoice';
import { typedDate, type ProfileDraft } from './useProfileDraft';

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

export function BodyFields({ form, readings, corrected, today }: ProfileDraft): ReactNode {
  const { draft } = form;
  const birthDate = readings.birthDate.value;
  const errorOf = (reading: Reading<unknown>): string | undefined => (form.tried ? reading.error : undefined);
  return (
    <>
      <Inline align="flex-start">
        <Field numeric flex={1} label="Height" unit="cm" {...form.field('height', readings.heightCm)} />
        <Field numeric flex={1} label="Weight" unit="kg" {...form.field('weight', readings.kg)} />
      </Inline>
      <Field
        numeric
        label="Birth date"
        placeholder="dd.mm.yyyy"
        hint={birthDate && `${dateText(birthDate, 'd MMMM yyyy')}, age ${ageOn(birthDate, today)}`}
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
        hint={
          corrected
            ? 'A corrected height, birth date or gender also changes the target of past days.'
            : undefined
        }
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
    </>
  );
}

import type { ProfileFields } from '@driver-health/core/records';
import { isSameGoal } from '@driver-health/core/rules/weightGoal';
import type { PlainDate } from '@driver-health/core/time/dates';
import { useState } from 'react';
import { useWeightQuestion } from '@/components/weight/useWeightQuestion';
import { useDiaryActions, useProfile, useWeighings } from '@/context/DiaryContext';
import { useToaster } from '@/context/ToasterContext';
import { newId } from '@/storage/newId';
import type { ProfileValues } from './useProfileDraft';

/** Saves only what the driver changed in the form, so that changes made on another phone stand. */
export function useProfileSave(today: PlainDate): (values: ProfileValues) => Promise<boolean> {
  const [opened] = useState(useProfile());
  const [openedKg] = useState(useWeighings().at(-1)?.kg);
  const [weighingId] = useState(newId);
  const { save, changeProfile } = useDiaryActions();
  const { showFailure } = useToaster();
  const askAboutWeight = useWeightQuestion();

  async function write({ kg, ...fields }: ProfileValues): Promise<boolean> {
    // The weight goes first: a complete profile ends onboarding, and Today needs both.
    if (kg !== openedKg) {
      const weighing = await askAboutWeight({ id: weighingId, date: today, kg });
      if (!weighing) return false;
      await save('weights', weighing);
    }
    const changed = Object.entries(fields).filter(([name, value]) =>
      name === 'weightGoal'
        ? !isSameGoal(fields.weightGoal, opened.weightGoal)
        : value !== opened[name as keyof ProfileFields],
    );
    if (changed.length > 0) await changeProfile(Object.fromEntries(changed));
    return true;
  }

  return (values) =>
    write(values).catch((error: unknown) => {
      showFailure(error);
      return false;
    });
}

import type { ProfileChange } from '@driver-health/core/schemas/profile';
import { useDiaryActions } from '@/context/DiaryContext';
import { useToaster } from '@/context/ToasterContext';

/** A setting has no Save button, so a change that could not be stored is shown at once. */
export function useSettingChange(): (change: ProfileChange) => Promise<void> {
  const { changeProfile } = useDiaryActions();
  const { showFailure } = useToaster();
  return (change) => changeProfile(change).catch(showFailure);
}

import type { TimeBlock } from '@driver-health/core/records';
import { crossesMidnight, type Span } from '@driver-health/core/shifts/blocks';
import { blocksOfKind } from '@driver-health/core/shifts/duties';
import { useDiaryActions, useProfile } from '@/context/DiaryContext';
import { useDialog } from '@/context/DialogContext';
import { readSetting, writeSetting } from '@/storage/settings';

/** Offers "Keep a night shift on one day" when a driver's shift first crosses midnight, and never again. */
export function useNightShiftOffer(): (
  saved: readonly Span[],
  earlier: readonly TimeBlock[],
) => Promise<void> {
  const { uid, nightShiftAsOneDay } = useProfile();
  const { changeProfile } = useDiaryActions();
  const { confirm } = useDialog();

  return async (saved, earlier) => {
    // The mark stays on this device; on another, the earlier night shifts tell that it was offered.
    const isFirst = saved.some(crossesMidnight) && !blocksOfKind(earlier, 'work').some(crossesMidnight);
    const mark = `nightShiftOffered.${uid}`;
    if (nightShiftAsOneDay || !isFirst || (await readSetting(mark))) return;
    await writeSetting(mark, 'yes');
    const accepted = await confirm({
      title: 'Keep a night shift on one day?',
      message:
        'Your day then ends at bedtime, so meals after midnight count to the day your shift began. You can change this in Settings.',
      confirmLabel: 'Keep on one day',
      cancelLabel: 'No, by the calendar',
    });
    if (accepted) await changeProfile({ nightShiftAsOneDay: true });
  };
}

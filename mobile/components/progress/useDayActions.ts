import { looksIncomplete, type EnergyDay } from '@driver-health/core/rules/energyPeriod';
import type { PlainDate } from '@driver-health/core/time/dates';
import { useRouter } from 'expo-router';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { useRecords } from '@/context/DiaryContext';
import { newId } from '@/storage/newId';
import { removing, saving } from '@/sync/steps';
import { dateText } from '@/utils/format';

export interface DayActions {
  open(day: EnergyDay): void;
  setCounts(day: EnergyDay, counts: boolean): Promise<boolean>;
}

export function useDayActions(today: PlainDate): DayActions {
  const router = useRouter();
  const marks = useRecords('day-marks');
  const { commit } = useEntryActions();
  return {
    open: ({ date }) => router.navigate({ pathname: '/', params: { date } }),
    setCounts(day, counts) {
      const { date } = day;
      const earlier = marks.filter((mark) => mark.date === date);
      // Taking today back in does not say that it is complete.
      const needsMark = !counts || (date < today && looksIncomplete(day));
      return commit(
        [
          ...removing('day-marks', earlier),
          ...saving('day-marks', needsMark ? [{ id: newId(), date, counts }] : []),
        ],
        { text: `${dateText(date)} ${counts ? 'counts' : 'is left out'}`, stay: true },
      );
    },
  };
}

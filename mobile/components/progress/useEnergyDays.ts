import type { DayEntries } from '@driver-health/core/rules/dayTotals';
import { blockRangeFor, type DayRules } from '@driver-health/core/rules/diaryDay';
import { energyDays, type EnergyDay } from '@driver-health/core/rules/energyPeriod';
import { targetOn } from '@driver-health/core/rules/target';
import type { DateRange, PlainDate } from '@driver-health/core/time/dates';
import { useDiaryRange, useProfile, useRecords, useWeighings } from '@/context/DiaryContext';
import type { LoadStatus } from '@/sync/views/recordViews';

/** A period's days, with the diary in and around it. */
export function useEnergyDays(
  period: DateRange,
  today: PlainDate,
): { status: LoadStatus; diary: DayEntries & DayRules; days: EnergyDay[] } {
  const profile = useProfile();
  const weighings = useWeighings();
  const dayMarks = useRecords('day-marks');
  const { status, ...records } = useDiaryRange(blockRangeFor(period));
  const diary = { ...records, dayMarks, nightShiftAsOneDay: profile.nightShiftAsOneDay };
  return {
    status,
    diary,
    days: energyDays(period, diary, (date) => targetOn(profile, weighings, date), today),
  };
}

import { touchesRange } from '@driver-health/core/collections';
import { entriesOn } from '@driver-health/core/rules/dayTotals';
import { blockRangeFor } from '@driver-health/core/rules/diaryDay';
import { targetOn } from '@driver-health/core/rules/target';
import { plusDays } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { DailyTipCard } from '@/components/coach/DailyTipCard';
import { RangeGap } from '@/components/entries/RangeGap';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { useSearchTablesAhead } from '@/components/entries/useSearchTables';
import { TabPage } from '@/components/navigation/TabPage';
import { DutyCard } from '@/components/shifts/DutyCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { WeightRow } from '@/components/weight/WeightRow';
import { useDiaryRange, useProfile, useTimeBlocks, useWeighings } from '@/context/DiaryContext';
import { dateText } from '@/utils/format';
import { useAfterFirstFrame } from '@/utils/useAfterFirstFrame';
import { DayMeals } from './DayMeals';
import { DaySteps } from './DaySteps';
import { EnergyCard } from './EnergyCard';
import { LogButtons } from './LogButtons';
import { useViewedDay } from './useViewedDay';

export function Today(): ReactNode {
  const { now, today } = useDiaryToday();
  const [day, view] = useViewedDay(today);
  const isToday = day === today;
  const drawsAll = useAfterFirstFrame();
  useSearchTablesAhead();

  const profile = useProfile();
  const target = targetOn(profile, useWeighings(), day);
  const dayRange = { from: day, to: day };
  const { status } = useDiaryRange(dayRange);
  // An entry of a night shift can lie on the date after its diary day.
  const nearby = useDiaryRange({ from: day, to: plusDays(day, 1) });
  const timeBlocks = useTimeBlocks(blockRangeFor(dayRange));
  const entries = entriesOn(day, nearby, { nightShiftAsOneDay: profile.nightShiftAsOneDay, timeBlocks });
  const hasOthers =
    entries.activities.length > 0 || timeBlocks.some((block) => touchesRange('time-blocks', block, dayRange));
  const date = dateText(day, day.slice(0, 4) === today.slice(0, 4) ? undefined : 'EEE d MMM yyyy');

  return (
    <TabPage
      title={isToday ? 'Today' : 'Diary'}
      subtitle={isToday && today !== dateOf(now) ? `${date}, until bedtime` : date}
      action={<DaySteps day={day} today={today} onChange={view} />}
    >
      {!isToday && (
        <Button kind="tinted" icon="today-outline" label="Back to today" onPress={() => view(today)} />
      )}
      {status === 'ready' ? (
        <>
          <EnergyCard
            entries={entries}
            target={target}
            emptyText={`${hasOthers ? 'No food' : 'Nothing'} logged${isToday ? ' today' : ''}`}
          />
          <DutyCard day={day} today={today} now={now} />
        </>
      ) : (
        <RangeGap status={status} />
      )}
      <LogButtons day={day} today={today} />
      {drawsAll && <DayMeals entries={entries} day={day} today={today} now={now} />}
      {drawsAll && status === 'ready' && (
        <Card flush>
          <WeightRow day={day} today={today} />
        </Card>
      )}
      {drawsAll && isToday && <DailyTipCard date={dateOf(now)} />}
    </TabPage>
  );
}

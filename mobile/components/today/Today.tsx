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
import { useDay } from '@/context/DiaryContext';
import { dateText } from '@/utils/format';
import { useAfterFirstFrame } from '@/utils/afterFrame';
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

  const { status, target, foodLogs, activities, hasBlocks } = useDay(day);
  const entries = { foodLogs, activities };
  const hasOthers = activities.length > 0 || hasBlocks;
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

import type { FoodLog, TimeBlock } from '@driver-health/core/records';
import { dutiesAround } from '@driver-health/core/shifts/lastBlocks';
import { HABIT_DAYS } from '@driver-health/core/shifts/nights';
import { likelySleep } from '@driver-health/core/shifts/sleepHabit';
import { diaryDayOf } from '@driver-health/core/rules/diaryDay';
import { daysAround, plusDays, type PlainDate } from '@driver-health/core/time/dates';
import { clockAtMinute, dateOf, instantAt, type Instant } from '@driver-health/core/time/instants';
import { type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { useDiaryRange, useProfile, useTimeBlocks } from '@/context/DiaryContext';
import { useAfterFrame } from '@/utils/afterFrame';
import { SlimStrip } from './DayStrips';
import { DutyOutlook } from './DutyOutlook';
import { LastBlocks } from './LastBlocks';
import { SleepOffer } from './SleepOffer';

interface DutyCardProps {
  day: PlainDate;
  today: PlainDate;
  now: Instant;
}

/** Work and sleep on Today: what comes next, what was last, and the day hour by hour. */
export function DutyCard({ day, today, now }: DutyCardProps): ReactNode {
  const { nightShiftAsOneDay } = useProfile();
  const blocks = useTimeBlocks(daysAround(day, HABIT_DAYS));
  const { status, foodLogs } = useDiaryRange({
    from: plusDays(day, -1),
    to: day === today ? dateOf(now) : plusDays(day, 1),
  });
  const isToday = day === today;
  const asOf = isToday ? now : instantAt(day, '23:59');
  const { last, next } = dutiesAround(blocks, asOf);

  // The strip of a day that runs past midnight starts later, so that the night is on it.
  const isOverBy = (hour: number): boolean =>
    diaryDayOf(instantAt(plusDays(day, 1), clockAtMinute(hour * 60)), {
      nightShiftAsOneDay,
      timeBlocks: blocks,
    }) > day;
  const fromHour = [0, 6].find(isOverBy) ?? 12;

  return (
    <Card flush>
      {isToday && <DutyOutlook last={last} next={next} blocks={blocks} now={now} />}
      <LastBlocks duty={last} blocks={blocks} asOf={asOf} day={day} today={today} />
      {blocks.length > 0 && (
        <SlimStrip date={day} fromHour={fromHour} blocks={blocks} meals={foodLogs} now={now} />
      )}
      {isToday && status === 'ready' && <LikelySleep blocks={blocks} meals={foodLogs} now={now} />}
    </Card>
  );
}

/** A meal seldom changes it, so no tap waits for that. */
function LikelySleep(props: {
  blocks: readonly TimeBlock[];
  meals: readonly FoodLog[];
  now: Instant;
}): ReactNode {
  const meals = useAfterFrame(props.meals);
  const sleep = likelySleep(props.blocks, props.now, meals);
  return sleep && <SleepOffer sleep={sleep} />;
}

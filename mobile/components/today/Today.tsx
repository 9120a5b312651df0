import { touchesRange } from '@driver-health/core/collections';
import { entriesOn } from '@driver-health/core/rules/dayTotals';
import { targetOn } from '@driver-health/core/rules/target';
import { plusDays, type PlainDate } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import { useState, type ReactNode } from 'react';
import { DailyTipCard } from '@/components/coach/DailyTipCard';
import { RangeGap } from '@/components/entries/RangeGap';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { useSearchTablesAhead } from '@/components/entries/useSearchTables';
import { TabPage } from '@/components/navigation/TabPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateStrip } from '@/components/ui/DateStrip';
import { Banner, EmptyNote } from '@/components/ui/Notice';
import { useDiaryRange, useProfile, useTimeBlocks, useWeighings } from '@/context/DiaryContext';
import { DayFacts } from './DayFacts';
import { EnergyCard } from './EnergyCard';
import { EntryCards } from './EntryCards';
import { DOCK_HEIGHT, QuickAddDock } from './QuickAddDock';

/** How far back the last shift and the last sleep are looked for. */
const LOOK_BACK_DAYS = 28;

export function Today(): ReactNode {
  const { now, today } = useDiaryToday();
  useSearchTablesAhead();
  // A day picked yesterday is forgotten, so that a new day's entries never land on it.
  const [picked, setPicked] = useState<{ day: PlainDate; on: PlainDate } | null>(null);
  const day = picked?.on === today ? picked.day : today;
  const isToday = day === today;

  const profile = useProfile();
  const target = targetOn(profile, useWeighings(), day);
  const dayRange = { from: day, to: day };
  const { status } = useDiaryRange(dayRange);
  // An entry of a night shift can lie on the date after its diary day.
  const nearby = useDiaryRange({ from: day, to: plusDays(day, 1) });
  const timeBlocks = useTimeBlocks({ from: plusDays(day, -LOOK_BACK_DAYS), to: plusDays(day, 1) });
  const entries = entriesOn(day, nearby, { nightShiftAsOneDay: profile.nightShiftAsOneDay, timeBlocks });
  const hasEntries = entries.foodLogs.length + entries.activities.length > 0;
  const hasBlocks = timeBlocks.some((block) => touchesRange('time-blocks', block, dayRange));

  return (
    <TabPage
      title={isToday ? 'Today' : 'Diary'}
      action={
        !isToday && (
          <Button
            kind="link"
            icon="today-outline"
            label="Today"
            spoken="Back to today"
            onPress={() => setPicked(null)}
          />
        )
      }
      dock={{ view: <QuickAddDock day={day} today={today} />, height: DOCK_HEIGHT }}
    >
      <DateStrip
        value={day}
        today={today}
        max={today}
        onChange={(next) => setPicked({ day: next, on: today })}
      />
      {isToday && today !== dateOf(now) && (
        <Banner icon="moon-outline" text="This day runs on until your night shift ends." />
      )}
      {status === 'ready' ? <EnergyCard entries={entries} target={target} /> : <RangeGap status={status} />}
      {status === 'ready' && !hasEntries && !hasBlocks && (
        <Card>
          <EmptyNote
            icon="restaurant-outline"
            title={isToday ? 'Nothing logged today' : 'Nothing logged on this day'}
            text="Add something with the buttons below."
          />
        </Card>
      )}
      {status === 'ready' && <DayFacts day={day} today={today} now={now} timeBlocks={timeBlocks} />}
      {(hasEntries || hasBlocks) && <EntryCards entries={entries} day={day} today={today} />}
      {isToday && <DailyTipCard date={dateOf(now)} />}
    </TabPage>
  );
}

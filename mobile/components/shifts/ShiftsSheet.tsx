import { BLOCK_KINDS, type BlockKind } from '@driver-health/core/choices';
import { BLOCK_NOUNS } from '@driver-health/core/shifts/blocks';
import {
  isInRange,
  monthOf,
  plusDays,
  rangeOfMonth,
  weekOf,
  type PlainDate,
} from '@driver-health/core/time/dates';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RangeGap } from '@/components/entries/RangeGap';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { Sheet } from '@/components/navigation/Sheet';
import { Button, IconButton } from '@/components/ui/Button';
import { DateStrip } from '@/components/ui/DateStrip';
import { Column, Inline } from '@/components/ui/Layout';
import { Segmented } from '@/components/ui/Segmented';
import { useDiaryRange } from '@/context/DiaryContext';
import { dateText } from '@/utils/format';
import { BLOCK_LOOKS } from './blockLooks';
import { MonthGrid } from './MonthGrid';
import { RosterLinks } from './RosterLinks';
import { WeekList } from './WeekList';
import { WeekOverview } from './WeekOverview';

const VIEWS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

/** The shifts and sleeps of a week, or the duties of a month. */
export function ShiftsSheet({ date }: { date?: PlainDate }): ReactNode {
  const router = useRouter();
  const { now, today } = useDiaryToday();
  const [view, setView] = useState<'week' | 'month'>('week');
  const viewed = date ?? today;
  const range = view === 'week' ? weekOf(viewed) : rangeOfMonth(monthOf(viewed));
  const isCurrent = isInRange(today, range);
  // A day more on each side keeps a split duty whole, and shows the rest before the first.
  const { status, timeBlocks, foodLogs } = useDiaryRange({
    from: plusDays(range.from, -1),
    to: plusDays(range.to, 1),
  });

  const show = (day: PlainDate): void => router.setParams({ date: day });
  const add = (kind: BlockKind): void =>
    router.push({ pathname: '/add-block', params: isCurrent ? { kind } : { kind, date: range.from } });
  const footer = (
    <Inline align="stretch">
      {BLOCK_KINDS.map((kind) => (
        <Button
          key={kind}
          flex={1}
          icon={BLOCK_LOOKS[kind].icon}
          label={`Add ${BLOCK_NOUNS[kind]}`}
          onPress={() => add(kind)}
        />
      ))}
    </Inline>
  );

  return (
    <Sheet
      title="Shift & Sleep"
      action={
        !isCurrent && (
          <IconButton icon="today-outline" label={`Go to this ${view}`} onPress={() => show(today)} />
        )
      }
      footer={footer}
    >
      <Column>
        <Segmented label="Period" options={VIEWS} value={view} onChange={(chosen) => setView(chosen)} />
        {view === 'week' ? (
          <DateStrip
            value={viewed}
            today={today}
            onChange={show}
            paging={{
              days: 7,
              noun: view,
              text: `${dateText(range.from, 'd MMM')} – ${dateText(range.to, 'd MMM yyyy')}`,
            }}
          />
        ) : (
          // From the middle of a month, 30 days lead into the next.
          <DateStrip
            value={plusDays(range.from, 14)}
            today={today}
            onChange={(day) => show(monthOf(day) === monthOf(today) ? today : day)}
            paging={{ days: 30, noun: view, text: dateText(viewed, 'MMMM yyyy') }}
          />
        )}
        {status !== 'ready' ? (
          <RangeGap status={status} />
        ) : view === 'week' ? (
          <WeekOverview week={range} timeBlocks={timeBlocks} foodLogs={foodLogs} now={now} />
        ) : (
          <MonthGrid month={range} timeBlocks={timeBlocks} today={today} />
        )}
      </Column>
      <RosterLinks onOpen={router.push} />
      {view === 'week' && (
        <WeekList week={range} timeBlocks={timeBlocks} today={today} complete={status === 'ready'} />
      )}
    </Sheet>
  );
}

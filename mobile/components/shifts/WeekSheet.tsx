import { BLOCK_KINDS, type BlockKind } from '@driver-health/core/choices';
import { BLOCK_NOUNS } from '@driver-health/core/shifts/blocks';
import { isInRange, plusDays, weekOf, type PlainDate } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { RangeGap } from '@/components/entries/RangeGap';
import { Sheet } from '@/components/navigation/Sheet';
import { Button, IconButton } from '@/components/ui/Button';
import { DateStrip } from '@/components/ui/DateStrip';
import { Column, Inline } from '@/components/ui/Layout';
import { useDiaryRange } from '@/context/DiaryContext';
import { dateText } from '@/utils/format';
import { useNow } from '@/utils/useNow';
import { BLOCK_LOOKS } from './blockLooks';
import { WeekList } from './WeekList';
import { WeekOverview } from './WeekOverview';

export function WeekSheet({ date }: { date?: PlainDate }): ReactNode {
  const router = useRouter();
  const now = useNow();
  const today = dateOf(now);
  const viewed = date ?? today;
  const week = weekOf(viewed);
  const isThisWeek = isInRange(today, week);
  // A day more on each side keeps a split duty whole across the week's edges.
  const { status, timeBlocks, foodLogs } = useDiaryRange({
    from: plusDays(week.from, -1),
    to: plusDays(week.to, 1),
  });

  const show = (day: PlainDate): void => router.setParams({ date: day });
  const add = (kind: BlockKind): void =>
    router.push({ pathname: '/add-block', params: isThisWeek ? { kind } : { kind, date: week.from } });
  const weekText = `${dateText(week.from, 'd MMM')} – ${dateText(week.to, 'd MMM yyyy')}`;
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
        !isThisWeek && <IconButton icon="today-outline" label="Go to this week" onPress={() => show(today)} />
      }
      footer={footer}
    >
      <Column>
        <DateStrip
          value={viewed}
          today={today}
          onChange={show}
          paging={{ days: 7, noun: 'week', text: weekText }}
        />
        {status === 'ready' ? (
          <WeekOverview week={week} timeBlocks={timeBlocks} foodLogs={foodLogs} now={now} />
        ) : (
          <RangeGap status={status} />
        )}
      </Column>
      <WeekList week={week} timeBlocks={timeBlocks} today={today} complete={status === 'ready'} />
    </Sheet>
  );
}

import type { FoodLog, TimeBlock } from '@driver-health/core/records';
import { minutesListedIn } from '@driver-health/core/shifts/blockWeek';
import { datesIn, isInRange, type DateRange } from '@driver-health/core/time/dates';
import { dateOf, type Instant } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { ChartKey } from '@/components/charts/ChartKey';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { SPACE } from '@/constants/metrics';
import { usePalette } from '@/context/AppearanceContext';
import { durationText } from '@/utils/format';
import { DayStrips } from './DayStrips';

interface WeekOverviewProps {
  week: DateRange;
  timeBlocks: readonly TimeBlock[];
  foodLogs: readonly FoodLog[];
  now: Instant;
}

/** The week's totals over its seven strips. */
export function WeekOverview({ week, timeBlocks, foodLogs, now }: WeekOverviewProps): ReactNode {
  const palette = usePalette();
  const totalText = (kind: TimeBlock['kind']): string => {
    const minutes = minutesListedIn(week, kind, timeBlocks);
    return minutes === 0 ? '0 h' : durationText(minutes);
  };
  return (
    <Card style={{ gap: SPACE.md }}>
      <Figures
        figures={[
          { label: 'Work', value: totalText('work'), tone: 'work' },
          { label: 'Sleep', value: totalText('sleep'), tone: 'sleep' },
        ]}
      />
      <DayStrips
        dates={datesIn(week)}
        blocks={timeBlocks}
        meals={foodLogs}
        now={now}
        spoken="Work, sleep and meals of each day, from midnight to midnight. The list below gives the times."
      />
      <ChartKey
        entries={[
          { label: 'Work', color: palette.work, mark: 'bar' },
          { label: 'Sleep', color: palette.sleep, mark: 'pill' },
          { label: 'Meal', color: palette.ink, mark: 'dot' },
          ...(isInRange(dateOf(now), week)
            ? [{ label: 'Now', color: palette.ink, mark: 'upright' as const }]
            : []),
        ]}
      />
    </Card>
  );
}

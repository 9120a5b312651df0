import { weightCourse } from '@driver-health/core/rules/weightTrend';
import { periodEnding, type PlainDate } from '@driver-health/core/time/dates';
import { useState, type ReactNode } from 'react';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { ChartKey } from '@/components/charts/ChartKey';
import { PeriodChoice } from '@/components/charts/PeriodChoice';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { EmptyNote } from '@/components/ui/Notice';
import { usePalette } from '@/context/AppearanceContext';
import { useWeighings } from '@/context/DiaryContext';
import { countText, dateText, kgText } from '@/utils/format';
import { changeText } from './weightText';

const PERIODS = [30, 90, 365];

export function WeightTrendCard({ today }: { today: PlainDate }): ReactNode {
  const palette = usePalette();
  const [days, setDays] = useState(30);
  const period = periodEnding(today, days);
  const course = weightCourse(useWeighings(), period);
  return (
    <Card eyebrow="Weight, kg">
      <PeriodChoice periods={PERIODS} value={days} onChange={setDays} />
      {course ? (
        <>
          <ChartFrame
            spoken={
              `Weight over ${days} days, from ${countText(course.points.length, 'weighing')}: ` +
              `${kgText(course.first.kg)} on ${dateText(course.first.date)}, ` +
              `${kgText(course.latest.kg)} on ${dateText(course.latest.date)}. ` +
              `The trend stands at ${kgText(course.latest.trendKg)}.`
            }
            draw={({ WeightPlot }, size) => <WeightPlot {...size} period={period} points={course.points} />}
          />
          <ChartKey
            entries={[
              { label: 'Weighed', color: palette.quiet, mark: 'dot' },
              { label: `Trend, now ${kgText(course.latest.trendKg)}`, color: palette.accent, mark: 'line' },
            ]}
          />
          <Figures
            figures={[
              { label: 'First', value: kgText(course.first.kg) },
              { label: 'Change', value: changeText(course.changeKg), tone: 'accent' },
              { label: 'Latest', value: kgText(course.latest.kg) },
            ]}
          />
        </>
      ) : (
        <EmptyNote
          icon="scale-outline"
          title={`No weight in the last ${days} days`}
          text="Add one to start the chart. Once a week is enough."
        />
      )}
    </Card>
  );
}

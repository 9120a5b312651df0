import type { WeightProgress } from '@driver-health/core/rules/weightProgress';
import { weightCourse } from '@driver-health/core/rules/weightTrend';
import { daysFromTo, periodEnding, type PlainDate } from '@driver-health/core/time/dates';
import { useState, type ReactNode } from 'react';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { ChartKey } from '@/components/charts/ChartKey';
import { PeriodChoice } from '@/components/charts/PeriodChoice';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { EmptyNote } from '@/components/ui/Notice';
import { usePalette } from '@/context/AppearanceContext';
import { useWeighings } from '@/context/DiaryContext';
import { countText, dayText, kgText } from '@/utils/format';
import { changeText, changeTone } from './weightText';

const PERIODS = [30, 90, 365, Infinity];
/** A goal further off than this would flatten a few months of weights into a straight line. */
const GOAL_IN_SIGHT_KG = 20;

export function WeightTrendCard({
  progress,
  today,
}: {
  progress: WeightProgress;
  today: PlainDate;
}): ReactNode {
  const palette = usePalette();
  const weighings = useWeighings();
  // It opens on the shortest period that has a weight.
  const [chosen, setChosen] = useState<number>();
  const choice = chosen ?? PERIODS.find((length) => daysFromTo(progress.latest.date, today) < length)!;
  const isAll = choice === Infinity;
  const days = isAll ? Math.max(PERIODS[0]!, daysFromTo(weighings[0]?.date ?? today, today) + 1) : choice;
  const period = periodEnding(today, days);
  const course = weightCourse(weighings, period);
  const { goal, trendKg, welcome } = progress;
  const goalKg = goal && (isAll || goal.kgToGo <= GOAL_IN_SIGHT_KG) ? goal.kg : undefined;
  return (
    <Card>
      <PeriodChoice periods={PERIODS} value={choice} onChange={setChosen} />
      {course ? (
        <>
          <ChartFrame
            spoken={
              `Weight over ${days} days, from ${countText(course.points.length, 'weighing')}. ` +
              `${dayText(course.first.date, today)}: ${kgText(course.first.kg)}. ` +
              `${dayText(course.latest.date, today)}: ${kgText(course.latest.kg)}. ` +
              `The trend stands at ${kgText(trendKg)}.`
            }
            draw={({ WeightPlot }, size) => (
              <WeightPlot {...size} period={period} points={course.points} goalKg={goalKg} />
            )}
          />
          <ChartKey
            entries={[
              { label: 'Weighed', color: palette.fieldOutline, mark: 'dot' },
              { label: `Trend, now ${kgText(trendKg)}`, color: palette.ink, mark: 'line' },
              ...(goal
                ? [
                    {
                      label: goalKg ? 'Goal' : 'Goal, under “All”',
                      color: palette.accent,
                      mark: 'dashes',
                    } as const,
                  ]
                : []),
            ]}
          />
          {course.points.length > 1 && (
            <Figures
              figures={[
                { label: 'First', value: kgText(course.first.kg) },
                {
                  label: 'Change',
                  value: changeText(course.changeKg),
                  tone: changeTone(course.changeKg, welcome),
                },
                { label: 'Latest', value: kgText(course.latest.kg) },
              ]}
            />
          )}
        </>
      ) : (
        <EmptyNote
          icon="scale-outline"
          title={`No weight in the last ${days} days`}
          text="Add one, or choose a longer period."
        />
      )}
    </Card>
  );
}

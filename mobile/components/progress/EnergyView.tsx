import { assessEnergy, energyDays, type EnergyDay } from '@driver-health/core/rules/energyPeriod';
import { targetOn } from '@driver-health/core/rules/target';
import { periodEnding, plusDays, type PlainDate } from '@driver-health/core/time/dates';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { ChartKey } from '@/components/charts/ChartKey';
import { PeriodChoice } from '@/components/charts/PeriodChoice';
import { RangeGap } from '@/components/entries/RangeGap';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyNote } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { usePalette } from '@/context/AppearanceContext';
import { useDiaryRange, useProfile, useWeighings } from '@/context/DiaryContext';
import { dayText, kcalText } from '@/utils/format';
import { EnergyAssessmentCard } from './EnergyAssessmentCard';
import { TooFewDays } from './TooFewDays';

const PERIODS = [7, 30];

export function EnergyView(): ReactNode {
  const palette = usePalette();
  const profile = useProfile();
  const weighings = useWeighings();
  const { today } = useDiaryToday();
  const [length, setLength] = useState(7);
  const period = periodEnding(today, length);
  // A night shift kept on one day takes in entries of the date after it.
  const { status, ...diary } = useDiaryRange({ ...period, to: plusDays(today, 1) });
  const days = energyDays(period, { ...diary, nightShiftAsOneDay: profile.nightShiftAsOneDay }, (date) =>
    targetOn(profile, weighings, date),
  );
  const logged = status === 'ready' ? days.filter((day) => day.intake !== null || day.expenditure > 0) : [];
  const assessment = assessEnergy(days, today);

  function verdict(): ReactNode {
    if (status !== 'ready') return <RangeGap status={status} />;
    if (assessment) return <EnergyAssessmentCard assessment={assessment} />;
    if (days.every((day) => day.target === null)) return <NoTarget />;
    return <TooFewDays text={`Any of the last ${length} days with food logged counts.`} />;
  }
  return (
    <>
      <Card eyebrow="Energy, kcal a day">
        <PeriodChoice periods={PERIODS} value={length} onChange={setLength} />
        {logged.length > 0 && (
          <>
            <ChartFrame
              spoken={`Intake, expenditure and target over ${length} days. The list below gives the figures.`}
              draw={({ EnergyPlot }, size) => <EnergyPlot {...size} period={period} days={days} />}
            />
            <ChartKey
              entries={[
                { label: 'Intake', color: palette.accent, mark: 'bar' },
                { label: 'Expenditure', color: palette.quiet, mark: 'bar' },
                { label: 'Target', color: palette.ink, mark: 'dashes' },
              ]}
            />
          </>
        )}
      </Card>
      {verdict()}
      {logged.length > 0 && <DayList days={logged} today={today} />}
    </>
  );
}

function NoTarget(): ReactNode {
  const router = useRouter();
  return (
    <Card>
      <EmptyNote
        icon="scale-outline"
        title="Your target needs a weight"
        text="Add one to see the assessment."
      >
        <Button kind="tinted" label="Add weight" onPress={() => router.push('/add-weight')} />
      </EmptyNote>
    </Card>
  );
}

function DayList({ days, today }: { days: readonly EnergyDay[]; today: PlainDate }): ReactNode {
  return (
    <Card flush eyebrow="Day by day">
      {[...days].reverse().map(({ date, intake, expenditure, target }) => (
        <Row
          key={date}
          divided
          title={dayText(date, today)}
          detail={`Expenditure ${expenditure}${target === null ? '' : ` · target ${target}`}`}
          value={intake === null ? 'No food' : kcalText(intake)}
          valueTone={intake === null ? 'quiet' : 'ink'}
        />
      ))}
    </Card>
  );
}

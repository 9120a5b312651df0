import { assessEnergy, type EnergyDay } from '@driver-health/core/rules/energyPeriod';
import { energySources } from '@driver-health/core/rules/energySources';
import { periodEnding } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PeriodChoice } from '@/components/charts/PeriodChoice';
import { RangeGap } from '@/components/entries/RangeGap';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyNote } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { countText, kcalText } from '@/utils/format';
import { EnergyAssessmentCard } from './EnergyAssessmentCard';
import { EnergyChart } from './EnergyChart';
import { DayByDay, IncompleteDays } from './EnergyDayLists';
import { TooFewDays } from './TooFewDays';
import { useDayActions } from './useDayActions';
import { useEnergyDays } from './useEnergyDays';

const PERIODS = [7, 30];

export function EnergyView(): ReactNode {
  const { now, today } = useDiaryToday();
  const [length, setLength] = useState(7);
  const period = periodEnding(today, length);
  const { status, days } = useEnergyDays(period, today);
  const actions = useDayActions(today);
  const logged =
    status === 'ready' ? days.filter((day) => day.intake !== null || day.expenditure > 0).reverse() : [];
  const assessment = assessEnergy(days);

  const noVerdict = days.every((day) => day.target === null) ? (
    <NoTarget />
  ) : (
    <TooFewDays text={`Any of the last ${length} days with its meals logged counts.`} />
  );
  return (
    <>
      <Card>
        <PeriodChoice periods={PERIODS} value={length} onChange={setLength} />
        {logged.length > 0 && <EnergyChart period={period} days={days} onOpen={actions.open} />}
        {status === 'ready' && !assessment && noVerdict}
      </Card>
      {status !== 'ready' && <RangeGap status={status} />}
      {logged.length > 0 && (
        <>
          {assessment && <EnergyAssessmentCard assessment={assessment} date={dateOf(now)} />}
          <IncompleteDays days={logged} today={today} actions={actions} />
          <MostKcal days={logged} />
          <DayByDay days={logged} today={today} actions={actions} />
        </>
      )}
    </>
  );
}

function NoTarget(): ReactNode {
  const router = useRouter();
  return (
    <EmptyNote icon="scale-outline" title="Your target needs a weight" text="Add one to see the assessment.">
      <Button kind="tinted" label="Add weight" onPress={() => router.push('/add-weight')} />
    </EmptyNote>
  );
}

function MostKcal({ days }: { days: readonly EnergyDay[] }): ReactNode {
  const sources = energySources(days.flatMap(({ foodLogs }) => foodLogs));
  if (sources.length === 0) return null;
  return (
    <Card flush eyebrow="Most kcal came from" testID="Most kcal">
      {sources.map(({ name, kcal, times, percent }) => (
        <Row
          key={name}
          divided
          title={name}
          detail={`${countText(times, 'time')} · ${percent} % of intake`}
          value={kcalText(kcal)}
          valueTone="ink"
        />
      ))}
    </Card>
  );
}

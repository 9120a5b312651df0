import { sumOf } from '@driver-health/core/numbers';
import type { TimeBlock } from '@driver-health/core/records';
import { spanMinutes } from '@driver-health/core/shifts/blocks';
import { bmiCategory, bodyMassIndex, weighingOn } from '@driver-health/core/rules/body';
import { lastShift, lastSleep } from '@driver-health/core/shifts/lastBlocks';
import type { PlainDate } from '@driver-health/core/time/dates';
import { dateOf, instantAt, type Instant } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useProfile, useWeighings } from '@/context/DiaryContext';
import { countText, dayText, durationText, kgText, oneDecimal, spanText } from '@/utils/format';

interface DayFactsProps {
  day: PlainDate;
  today: PlainDate;
  now: Instant;
  timeBlocks: readonly TimeBlock[];
}

const lengthOf = (blocks: readonly TimeBlock[]): string => durationText(sumOf(blocks, spanMinutes));

/** The last shift, the last sleep and the weight, as they stood on the day. */
export function DayFacts({ day, today, now, timeBlocks }: DayFactsProps): ReactNode {
  const router = useRouter();
  const { heightCm } = useProfile();
  const weighing = weighingOn(useWeighings(), day);
  const bmi = weighing && heightCm ? bodyMassIndex(weighing.kg, heightCm) : null;
  const asOf = day === today ? now : instantAt(day, '23:59');
  const duty = lastShift(timeBlocks, asOf);
  const sleep = lastSleep(timeBlocks, asOf);

  const when = (instant: Instant): string => dayText(dateOf(instant), dateOf(now));
  const openWeek = (block?: TimeBlock) => (): void =>
    router.navigate({ pathname: '/shifts', params: { date: block ? dateOf(block.start) : day } });
  const naps = sleep?.naps.length ? ` · ${countText(sleep.naps.length, 'nap')}, ${lengthOf(sleep.naps)}` : '';

  return (
    <Card flush>
      <Row
        icon="bus-outline"
        iconTone="work"
        title="Last shift"
        detail={duty[0] ? `${when(duty[0].start)}, ${duty.map(spanText).join(' and ')}` : 'None logged'}
        value={duty[0] && lengthOf(duty)}
        valueTone="ink"
        onPress={openWeek(duty[0])}
      />
      <Row
        divided
        icon="moon-outline"
        iconTone="sleep"
        title="Last sleep"
        detail={sleep ? `${spanText(sleep.main)}, ${when(sleep.main.end)}${naps}` : 'None logged'}
        value={sleep ? lengthOf([sleep.main]) : undefined}
        valueTone="ink"
        onPress={openWeek(sleep?.main)}
      />
      {weighing && bmi !== null ? (
        <Row
          divided
          icon="scale-outline"
          title={`BMI ${oneDecimal(bmi)}, ${bmiCategory(bmi)}`}
          detail={`Weighed: ${dayText(weighing.date, dateOf(now))}`}
          value={kgText(weighing.kg)}
          valueTone="ink"
          onPress={() => router.navigate('/weight')}
        />
      ) : (
        <Row
          divided
          chevron
          icon="scale-outline"
          title="Add your weight"
          detail="Your BMI and your target need one."
          onPress={() => router.navigate('/add-weight')}
        />
      )}
    </Card>
  );
}

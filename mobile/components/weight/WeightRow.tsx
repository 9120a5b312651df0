import { weightProgressOn, type WeightProgress } from '@driver-health/core/rules/weightProgress';
import { RATE } from '@driver-health/core/rules/weightRate';
import { daysFromTo, type PlainDate } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { useProfile, useWeighings } from '@/context/DiaryContext';
import { dayText, kgText } from '@/utils/format';
import { useNow } from '@/utils/useNow';
import { bmiText, rateText, toGoText } from './weightText';

/** How long a reached goal is news. */
const NEWS_DAYS = 14;

/** What there is to say about the weight, the most telling first. */
function remarks({ latest, rate, goal, target }: WeightProgress, date: PlainDate): string[] {
  if (goal?.reachedOn && daysFromTo(goal.reachedOn, date) < NEWS_DAYS) {
    return ['Goal reached', ...(target.own ? [] : ['Your target now keeps this weight'])];
  }
  const stale = daysFromTo(latest.date, date) > RATE.staleAfterDays;
  return [
    ...(stale ? [`Weighed ${dayText(latest.date, date)}`] : []),
    ...(rate ? [rateText(rate.kgPerWeek)] : []),
    ...(goal && !goal.reachedOn ? [toGoText(goal.kgToGo)] : []),
  ];
}

/** Today's row for the weight, as it stood on the day on view. */
export function WeightRow({ day, today }: { day: PlainDate; today: PlainDate }): ReactNode {
  const router = useRouter();
  // A weight goes by the calendar, also while a night shift keeps Today on the day before.
  const calendarDate = dateOf(useNow());
  const date = day === today ? calendarDate : day;
  const progress = weightProgressOn(useProfile(), useWeighings(), date);
  if (!progress) {
    return (
      <Row
        chevron
        icon="scale-outline"
        title="Add your weight"
        detail="Your BMI and your target need one."
        onPress={() => router.navigate('/add-weight')}
      />
    );
  }
  const said = remarks(progress, date);
  const [kg, bmi] = [kgText(progress.latest.kg), bmiText(progress.bmi)];
  return (
    <Row
      icon="scale-outline"
      iconTone="quiet"
      title={said[0] ?? 'Weight'}
      detail={[...said.slice(1), bmi].join(' · ')}
      value={kg}
      valueTone="ink"
      spoken={[`Weight ${kg}`, ...said, bmi].join(', ')}
      onPress={() => router.navigate('/weight')}
    />
  );
}

import { offerKcal } from '@driver-health/core/activities/usual';
import type { Activity } from '@driver-health/core/records';
import { weighingOn } from '@driver-health/core/rules/body';
import { dateOf } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { Button } from '@/components/ui/Button';
import { useWeighings } from '@/context/DiaryContext';
import { durationText } from '@/utils/format';
import { useLogWorkout, useUsualWorkouts } from './useWorkouts';

const FEWEST_TIMES = 2;

/** Logs the driver's usual activity in one tap, until it is among those `done` today. */
export function UsualActivity({ done }: { done: readonly Activity[] }): ReactNode {
  const { now } = useDiaryToday();
  const [usual] = useUsualWorkouts(dateOf(now)).filter(({ times }) => times >= FEWEST_TIMES);
  const kg = weighingOn(useWeighings(), dateOf(now))?.kg;
  const log = useLogWorkout({ stay: true });
  const kcal = usual && offerKcal(usual.offer, kg);
  if (!usual || kcal === undefined || done.some(({ type }) => type === usual.offer.type)) return null;
  return (
    <Button
      kind="link"
      label={`Log ${usual.offer.type}, ${durationText(usual.offer.minutes)}`}
      onPress={() => log({ ...usual.offer, kcal, doneAt: now })}
    />
  );
}

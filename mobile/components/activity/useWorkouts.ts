import { usualWorkouts, type UsualWorkout } from '@driver-health/core/activities/usual';
import { HABIT_DAYS } from '@driver-health/core/meals/routine';
import type { Activity } from '@driver-health/core/records';
import { periodEnding, type PlainDate } from '@driver-health/core/time/dates';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { useDiaryRange } from '@/context/DiaryContext';
import { newId } from '@/storage/newId';
import { creating } from '@/sync/steps';
import { kcalText } from '@/utils/format';

export type Workout = Omit<Activity, 'id' | 'editedAt'>;

export function useUsualWorkouts(calendarToday: PlainDate): UsualWorkout[] {
  const { activities } = useDiaryRange(periodEnding(calendarToday, HABIT_DAYS));
  return usualWorkouts(activities, calendarToday);
}

export function useLogWorkout({
  elsewhere = '',
  stay,
}: {
  elsewhere?: string;
  stay?: boolean;
}): (workout: Workout) => Promise<boolean> {
  const { commit } = useEntryActions();
  return (workout) =>
    commit(creating('activities', [{ ...workout, id: newId() }]), {
      text: `Added ${workout.type}, ${kcalText(workout.kcal)}${elsewhere}`,
      stay,
    });
}

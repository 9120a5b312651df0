import type { Activity } from '@driver-health/core/records';
import { weighingOn } from '@driver-health/core/rules/body';
import { favourites } from '@driver-health/core/rules/favourites';
import { activityKcal } from '@driver-health/core/rules/kcal';
import { HABIT_DAYS } from '@driver-health/core/rules/mealHabits';
import { periodEnding } from '@driver-health/core/time/dates';
import { useState, type ReactNode } from 'react';
import { MissingEntry } from '@/components/entries/MissingEntry';
import { useDateParam } from '@/components/entries/useDateParam';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { useEntryInEdit } from '@/components/entries/useEntryInEdit';
import { useEntryTime } from '@/components/entries/useEntryTime';
import { useDiaryRange, useWeighings } from '@/context/DiaryContext';
import { newId } from '@/storage/newId';
import { removing, saving } from '@/sync/steps';
import { kcalText } from '@/utils/format';
import { ActivityForm, type Workout, type WorkoutStart } from './ActivityForm';
import { ActivityPicker } from './ActivityPicker';

const EDIT_TITLE = 'Edit activity';

/** Adds an activity, or edits the one that the route names. */
export function AddActivity(): ReactNode {
  const { wanted, entry, status } = useEntryInEdit('activities');
  if (!wanted) return <NewActivity />;
  return entry ? <EditActivity activity={entry} /> : <MissingEntry title={EDIT_TITLE} status={status} />;
}

function NewActivity(): ReactNode {
  const time = useEntryTime({ day: useDateParam() });
  const { activities } = useDiaryRange(periodEnding(time.calendarToday, HABIT_DAYS));
  const kg = weighingOn(useWeighings(), time.date)?.kg;
  const { commit } = useEntryActions();
  const [opened, setOpened] = useState<WorkoutStart | null>(null);

  const log = (workout: Workout): Promise<boolean> =>
    commit(saving('activities', [{ ...workout, id: newId() }]), {
      text: `Added ${workout.type}, ${kcalText(workout.kcal)}${time.elsewhere}`,
    });
  const kcalOf = ({ met, minutes, kcal }: WorkoutStart): number | undefined =>
    met === null ? kcal : kg && activityKcal(met, kg, minutes);

  if (opened) {
    return (
      <ActivityForm
        title="Add activity"
        start={opened}
        time={time}
        onSave={log}
        onBack={() => setOpened(null)}
      />
    );
  }
  return (
    <ActivityPicker
      recents={favourites(activities, time.calendarToday, {
        keyOf: ({ type }) => type,
        timeOf: ({ doneAt }) => doneAt,
      })}
      time={time}
      kcalOf={kcalOf}
      onOpen={setOpened}
      onAdd={async (workout) => {
        const kcal = kcalOf(workout);
        const doneAt = time.instant.value;
        // The form says what is missing.
        return kcal === undefined || doneAt === undefined
          ? setOpened(workout)
          : log({ ...workout, kcal, doneAt });
      }}
    />
  );
}

function EditActivity({ activity }: { activity: Activity }): ReactNode {
  const time = useEntryTime({ day: useDateParam(), original: activity.doneAt });
  const { commit } = useEntryActions();
  return (
    <ActivityForm
      title={EDIT_TITLE}
      start={activity}
      time={time}
      onSave={(workout) =>
        commit(saving('activities', [{ ...workout, id: activity.id }]), {
          text: `Saved ${workout.type}${time.elsewhere}`,
        })
      }
      onDelete={() => commit(removing('activities', [activity]), { text: `Deleted ${activity.type}` })}
    />
  );
}

import { offerKcal, type WorkoutOffer } from '@driver-health/core/activities/usual';
import { isWithin, LIMITS } from '@driver-health/core/limits';
import type { Activity } from '@driver-health/core/records';
import { weighingOn } from '@driver-health/core/rules/body';
import { useState, type ReactNode } from 'react';
import { MissingEntry } from '@/components/entries/MissingEntry';
import { useDateParam } from '@/components/entries/useDateParam';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { useEntryInEdit } from '@/components/entries/useEntryInEdit';
import { useEntryTime, type TimeChoice } from '@/components/entries/useEntryTime';
import { useWeighings } from '@/context/DiaryContext';
import { removing, saving } from '@/sync/steps';
import { ActivityForm } from './ActivityForm';
import { ActivityPicker } from './ActivityPicker';
import { useLogWorkout, useUsualWorkouts } from './useWorkouts';

const EDIT_TITLE = 'Edit activity';

/** Adds an activity, or edits the one that the route names. */
export function AddActivity(): ReactNode {
  const { wanted, entry, status } = useEntryInEdit('activities');
  if (!wanted) return <NewActivity />;
  return entry ? <EditActivity activity={entry} /> : <MissingEntry title={EDIT_TITLE} status={status} />;
}

function NewActivity(): ReactNode {
  const time = useEntryTime({ day: useDateParam() });
  const usual = useUsualWorkouts(time.calendarToday);
  const kg = weighingOn(useWeighings(), time.date)?.kg;
  const log = useLogWorkout({ elsewhere: time.elsewhere });
  const [opened, setOpened] = useState<{ offer: WorkoutOffer; timeBefore: TimeChoice } | null>(null);

  const open = (offer: WorkoutOffer): void => setOpened({ offer, timeBefore: time.choice });

  async function add(offer: WorkoutOffer): Promise<unknown> {
    const kcal = offerKcal(offer, kg);
    const doneAt = time.instant.value;
    // The form says what is missing or past a limit.
    if (kcal === undefined || doneAt === undefined) return open(offer);
    const fits =
      isWithin(offer.minutes, LIMITS.minutes) && (offer.met !== null || isWithin(kcal, LIMITS.typedKcal));
    return fits ? log({ ...offer, kcal, doneAt }) : open(offer);
  }

  if (opened) {
    return (
      <ActivityForm
        title="Add activity"
        start={opened.offer}
        time={time}
        onSave={log}
        onBack={() => {
          time.restore(opened.timeBefore);
          setOpened(null);
        }}
      />
    );
  }
  return (
    <ActivityPicker
      usual={usual.map(({ offer }) => offer)}
      time={time}
      kcalOf={(offer) => offerKcal(offer, kg)}
      onOpen={open}
      onAdd={add}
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

import { readWorkout } from '@driver-health/core/activities/catalog';
import { DEFAULT_MINUTES, workoutOffers, type WorkoutOffer } from '@driver-health/core/activities/usual';
import { useState, type ReactNode } from 'react';
import { EntryTimeLine } from '@/components/entries/EntryTimeFields';
import { AddNowButton, ListHeading, SearchBox } from '@/components/entries/PickList';
import type { EntryTime } from '@/components/entries/useEntryTime';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { EmptyNote } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useAfterFrame } from '@/utils/afterFrame';
import { durationText, kcalText } from '@/utils/format';

/** A screenful is drawn at once; the rest follows without holding up a tap. */
const FIRST_ROWS = 10;

interface ActivityPickerProps {
  usual: readonly WorkoutOffer[];
  time: EntryTime;
  /** What a workout comes to on the chosen date; undefined without a weight. */
  kcalOf(workout: WorkoutOffer): number | undefined;
  onOpen(workout: WorkoutOffer): void;
  onAdd(workout: WorkoutOffer): Promise<unknown>;
}

export function ActivityPicker({ usual, time, kcalOf, onOpen, onAdd }: ActivityPickerProps): ReactNode {
  const [text, setText] = useState('');
  const query = text.trim();
  const settled = useAfterFrame<string | null>(query, null) === query;

  const search = readWorkout(query);
  const { familiar, others } = workoutOffers(usual, search);

  const rows = (workouts: WorkoutOffer[]): ReactNode =>
    workouts.map((workout, index) => (
      <WorkoutRow
        key={workout.type}
        workout={workout}
        kcal={kcalOf(workout)}
        divided={index > 0}
        onOpen={onOpen}
        onAdd={onAdd}
      />
    ));

  const footer = (
    <>
      <Button
        kind="tinted"
        label="Other activity, with its kcal"
        onPress={() => onOpen({ type: search.name, met: null, minutes: search.minutes ?? DEFAULT_MINUTES })}
      />
      <SearchBox label="Search activities" value={text} onChangeText={setText} />
    </>
  );
  return (
    <Sheet flush title="Add activity" footer={footer} scrollKey={query}>
      {query === '' && <EntryTimeLine time={time} />}
      {familiar.length > 0 && <ListHeading>Recent</ListHeading>}
      {rows(familiar)}
      {others.length > 0 && <ListHeading>All activities</ListHeading>}
      {rows(settled ? others : others.slice(0, FIRST_ROWS - familiar.length))}
      {familiar.length + others.length === 0 && (
        <EmptyNote
          icon="search"
          title="No activity found"
          text="Pick one like it, or enter it with its kcal."
        />
      )}
    </Sheet>
  );
}

interface WorkoutRowProps extends Pick<ActivityPickerProps, 'onOpen' | 'onAdd'> {
  workout: WorkoutOffer;
  kcal: number | undefined;
  divided: boolean;
}

function WorkoutRow({ workout, kcal, divided, onOpen, onAdd }: WorkoutRowProps): ReactNode {
  const duration = durationText(workout.minutes);
  return (
    <Row
      divided={divided}
      title={workout.type}
      detail={
        kcal === undefined
          ? duration
          : `${duration} · ${workout.met === null ? '' : 'about '}${kcalText(kcal)}`
      }
      onPress={() => onOpen(workout)}
      trailing={<AddNowButton label={`Add ${workout.type}, ${duration}`} onPress={() => onAdd(workout)} />}
    />
  );
}

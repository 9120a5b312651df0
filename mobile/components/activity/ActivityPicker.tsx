import type { Activity } from '@driver-health/core/records';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { EntryTimeLine } from '@/components/entries/EntryTimeFields';
import { AddNowButton, ListHeading, SearchBox } from '@/components/entries/PickList';
import type { EntryTime } from '@/components/entries/useEntryTime';
import { useSearchTables } from '@/components/entries/useSearchTables';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { EmptyNote, Spinner } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { durationText, kcalText } from '@/utils/format';
import type { WorkoutStart } from './ActivityForm';

const USUAL_MINUTES = 30;
const RECENT_ROWS = 6;
/** A screenful is drawn at once; the rest follows without holding up a tap. */
const FIRST_ROWS = 10;

interface ActivityPickerProps {
  recents: readonly Activity[];
  time: EntryTime;
  /** What a workout comes to on the chosen date; undefined without a weight. */
  kcalOf(workout: WorkoutStart): number | undefined;
  onOpen(workout: WorkoutStart): void;
  onAdd(workout: WorkoutStart): Promise<unknown>;
}

export function ActivityPicker({ recents, time, kcalOf, onOpen, onAdd }: ActivityPickerProps): ReactNode {
  const searchTables = useSearchTables();
  const [text, setText] = useState('');
  const query = text.trim();
  const settled = useDeferredValue(query, null) === query;

  const kinds = searchTables?.findActivityKinds(query) ?? [];
  const familiar = recents
    .filter(
      ({ type }) =>
        type.toLowerCase().includes(query.toLowerCase()) || kinds.some(({ name }) => name === type),
    )
    .slice(0, RECENT_ROWS)
    .map(({ type, met, minutes, kcal }) => ({ type, met, minutes, kcal }));
  const others = kinds
    .filter(({ name }) => !familiar.some(({ type }) => type === name))
    .map(({ name, met }) => ({ type: name, met, minutes: USUAL_MINUTES }));

  const rows = (workouts: WorkoutStart[]): ReactNode =>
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
        onPress={() => onOpen({ type: query, met: null, minutes: USUAL_MINUTES })}
      />
      <SearchBox label="Search activities" value={text} onChangeText={setText} />
    </>
  );
  return (
    <Sheet flush title="Add activity" footer={footer} scrollKey={query}>
      {query === '' && <EntryTimeLine time={time} />}
      {familiar.length > 0 && <ListHeading>Recent</ListHeading>}
      {rows(familiar)}
      {!searchTables && <Spinner />}
      {others.length > 0 && <ListHeading>All activities</ListHeading>}
      {rows(settled ? others : others.slice(0, FIRST_ROWS - familiar.length))}
      {searchTables && familiar.length + others.length === 0 && (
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
  workout: WorkoutStart;
  kcal: number | undefined;
  divided: boolean;
}

function WorkoutRow({ workout, kcal, divided, onOpen, onAdd }: WorkoutRowProps): ReactNode {
  const duration = durationText(workout.minutes);
  return (
    <Row
      divided={divided}
      title={workout.type}
      detail={kcal === undefined ? duration : `${duration} · ${kcalText(kcal)}`}
      onPress={() => onOpen(workout)}
      trailing={<AddNowButton label={`Add ${workout.type}, ${duration}`} onPress={() => onAdd(workout)} />}
    />
  );
}

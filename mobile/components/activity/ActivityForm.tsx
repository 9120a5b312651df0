import { lasting, type WorkoutOffer } from '@driver-health/core/activities/usual';
import { readWhole } from '@driver-health/core/input/numbers';
import type { Reading } from '@driver-health/core/input/reading';
import { readName } from '@driver-health/core/input/text';
import { LIMITS } from '@driver-health/core/limits';
import type { Activity } from '@driver-health/core/records';
import { weighingOn } from '@driver-health/core/rules/body';
import { activityKcal } from '@driver-health/core/rules/kcal';
import { dateOf } from '@driver-health/core/time/instants';
import { useState, type ReactNode } from 'react';
import { EntryTimeFields } from '@/components/entries/EntryTimeFields';
import type { EntryTime } from '@/components/entries/useEntryTime';
import { SaveRow } from '@/components/entries/SaveRow';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Figures } from '@/components/ui/Figures';
import { Inline } from '@/components/ui/Layout';
import { Banner } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useForm } from '@/components/ui/useForm';
import { useWeighings } from '@/context/DiaryContext';
import { durationText, kcalText, kgText } from '@/utils/format';
import type { Workout } from './useWorkouts';

interface ActivityFormProps {
  title: string;
  start: WorkoutOffer & Partial<Pick<Activity, 'doneAt'>>;
  time: EntryTime;
  onSave(workout: Workout): Promise<unknown>;
  onDelete?(): Promise<unknown>;
  onBack?(): void;
}

const COMMON_MINUTES = [10, 15, 20, 30, 45, 60, 90];

export function ActivityForm({ title, start, time, onSave, onDelete, onBack }: ActivityFormProps): ReactNode {
  const kg = weighingOn(useWeighings(), time.date)?.kg;
  const form = useForm({
    type: start.type,
    minutes: String(start.minutes),
    byHand: start.met === null,
    kcal: start.met === null ? String(start.kcal ?? '') : '',
  });
  const [kcalTyped, setKcalTyped] = useState(false);
  const type = readName(form.draft.type);
  const minutes = readWhole(form.draft.minutes, LIMITS.minutes);

  // A saved activity keeps its kcal until its own figures change, whatever happens to the weight.
  const untouched = start.doneAt && dateOf(start.doneAt) === time.date && minutes.value === start.minutes;
  const met = form.draft.byHand || (kg === undefined && !untouched) ? null : start.met;
  const computed = untouched
    ? start.kcal
    : met && kg && minutes.value && activityKcal(met, kg, minutes.value);
  const kcal: Reading<number> =
    met === null ? readWhole(form.draft.kcal, LIMITS.typedKcal) : { value: computed ?? 0 };

  // Kcal carried over from another day follow the duration, until the driver types their own.
  function setMinutes(text: string): void {
    const next = readWhole(text, LIMITS.minutes).value;
    const follows = start.met === null && !start.doneAt && !kcalTyped && start.kcal && next;
    form.set({ minutes: text, ...(follows ? { kcal: String(lasting(start, next).kcal) } : {}) });
  }

  function save(): Promise<unknown> | null {
    const values = form.submit({ type, minutes, kcal, doneAt: time.instant });
    return values && onSave({ ...values, met });
  }

  const footer = <SaveRow onSave={save} onDelete={onDelete} />;
  return (
    <Sheet title={title} onBack={onBack} unsaved={form.changed || (!onBack && time.changed)} footer={footer}>
      {start.met === null ? (
        <Field label="Activity" autoFocus={start.type === ''} {...form.field('type', type)} />
      ) : (
        <Txt variant="heading" centered>
          {start.type}
        </Txt>
      )}
      {met === null ? (
        <Field
          numeric
          label="Energy used"
          unit="kcal"
          {...form.field('kcal', kcal)}
          onChangeText={(text) => {
            setKcalTyped(true);
            form.set({ kcal: text });
          }}
        />
      ) : (
        <Figures
          washed
          figures={[
            { label: 'Energy used', value: minutes.value ? kcalText(kcal.value ?? 0) : '–', tone: 'accent' },
            { label: 'Intensity', value: `${met} MET` },
            ...(kg === undefined || untouched ? [] : [{ label: 'Your weight', value: kgText(kg) }]),
          ]}
        />
      )}
      {met !== null && (
        <Txt variant="caption" centered>
          An estimate for an average person of your weight.
        </Txt>
      )}
      {start.met !== null && kg === undefined && (
        <Banner text="Add a weight, and the kcal are worked out for you." />
      )}
      <Inline wrap role="radiogroup" aria-label="Common durations">
        {COMMON_MINUTES.map((option) => (
          <Chip
            key={option}
            label={option > 60 ? `${option} min` : durationText(option)}
            selected={option === minutes.value}
            onPress={() => setMinutes(String(option))}
          />
        ))}
      </Inline>
      <Field
        numeric
        label="Minutes"
        unit="min"
        {...form.field('minutes', minutes)}
        onChangeText={setMinutes}
      />
      <EntryTimeFields time={time} tried={form.tried} />
      {start.met !== null && kg !== undefined && (
        <Button
          kind="link"
          label={form.draft.byHand ? 'Work out the kcal for me' : 'Type the kcal instead'}
          onPress={() => form.set({ byHand: !form.draft.byHand, kcal: String(computed || '') })}
        />
      )}
    </Sheet>
  );
}

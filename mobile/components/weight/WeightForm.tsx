import { readDecimal } from '@driver-health/core/input/numbers';
import { LIMITS } from '@driver-health/core/limits';
import type { Weighing } from '@driver-health/core/records';
import { weighingOn } from '@driver-health/core/rules/body';
import { STEP_KG, steppedKg, weighingDateProblem } from '@driver-health/core/rules/weightTrend';
import type { PlainDate } from '@driver-health/core/time/dates';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SaveRow } from '@/components/entries/SaveRow';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { DateStrip } from '@/components/ui/DateStrip';
import { Field } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { Inline } from '@/components/ui/Layout';
import { Banner } from '@/components/ui/Notice';
import { useForm } from '@/components/ui/useForm';
import { useWeighings } from '@/context/DiaryContext';
import { newId } from '@/storage/newId';
import { kgText } from '@/utils/format';
import { Stepper } from './Stepper';
import { useWeightActions } from './useWeightActions';
import { WeightPreview } from './WeightPreview';
import { kgFieldText } from './weightText';

interface WeightFormProps {
  /** The weighing to edit. */
  stored: Weighing | null;
  day: PlainDate;
  today: PlainDate;
}

export function WeightForm({ stored, day, today }: WeightFormProps): ReactNode {
  const router = useRouter();
  const weighings = useWeighings();
  const [id] = useState(() => stored?.id ?? newId());
  const [date, setDate] = useState(stored?.date ?? day);
  const [openingKg] = useState((stored ?? weighingOn(weighings, day))?.kg);
  const form = useForm({ kg: openingKg === undefined ? '' : kgFieldText(openingKg) });
  const actions = useWeightActions(stored);

  const reading = readDecimal(form.draft.kg, LIMITS.kg);
  const dateProblem = weighingDateProblem(date, today);
  const others = weighings.filter((weighing) => weighing.id !== id);
  const taken = others.find((weighing) => weighing.date === date);
  const steppedFrom = reading.value ?? openingKg;

  function save(): Promise<unknown> | undefined {
    const values = form.submit({ kg: reading });
    return values && !dateProblem ? actions.save({ id, date, kg: values.kg }) : undefined;
  }
  const setKg = (kg: number): void => form.set({ kg: kgFieldText(kg) });
  const stepper = (direction: 1 | -1): ReactNode => (
    <Stepper
      icon={direction > 0 ? 'add' : 'remove'}
      label={`${STEP_KG} kg ${direction > 0 ? 'more' : 'less'}`}
      disabled={steppedFrom === undefined}
      onStep={() => steppedFrom && setKg(steppedKg(steppedFrom, direction))}
    />
  );

  // The field sits with Save, so that stepping and saving need no stretch of the thumb.
  const footer = (
    <>
      <Inline align="flex-start">
        {stepper(-1)}
        <Field
          bare
          numeric
          flex={1}
          label="Weight"
          unit="kg"
          onSubmitEditing={save}
          {...form.field('kg', reading)}
        />
        {stepper(1)}
      </Inline>
      <SaveRow onSave={save} onDelete={stored ? actions.remove : undefined} />
    </>
  );
  const chart = (
    <Button kind="link" icon="analytics-outline" label="Chart" onPress={() => router.dismissTo('/weight')} />
  );
  return (
    <Sheet
      title={stored ? 'Edit weight' : 'Add weight'}
      action={chart}
      unsaved={form.changed}
      footer={footer}
    >
      <Labelled error={dateProblem ?? undefined}>
        <DateStrip value={date} today={today} max={today} onChange={setDate} />
      </Labelled>
      <WeightPreview
        kg={reading.value}
        restingKg={openingKg}
        before={others.findLast((weighing) => weighing.date < date)}
        today={today}
        onTurn={setKg}
      />
      {taken && <Banner text={`This day already has a weight: ${kgText(taken.kg)}.`} />}
    </Sheet>
  );
}

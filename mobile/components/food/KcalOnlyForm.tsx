import { readOptional, readWhole } from '@driver-health/core/input/numbers';
import { readName } from '@driver-health/core/input/text';
import { LIMITS } from '@driver-health/core/limits';
import { kcalOnlyHelping } from '@driver-health/core/rules/foodLogs';
import type { ReactNode } from 'react';
import { Field } from '@/components/ui/Field';
import { useForm } from '@/components/ui/useForm';
import { HelpingForm, type HelpingHost } from './HelpingForm';

const UNNAMED = 'Canteen food';

/** For food whose kcal are on a menu board, and whose weight nobody knows. */
export function KcalOnlyForm(props: { name: string; kcal?: number; host: HelpingHost }): ReactNode {
  const form = useForm({ name: props.name, kcal: String(props.kcal ?? '') });
  const kcal = readWhole(form.draft.kcal, LIMITS.typedKcal);
  const name = readOptional(form.draft.name, readName);
  return (
    <HelpingForm
      host={props.host}
      typed={form.changed}
      tried={form.tried}
      helping={kcal.value && !name.error ? kcalOnlyHelping(name.value ?? UNNAMED, kcal.value) : null}
      check={(time) => form.submit({ name, kcal, time }) !== null}
    >
      <Field
        numeric
        label="Energy"
        unit="kcal"
        autoFocus={props.kcal === undefined}
        {...form.field('kcal', kcal)}
      />
      <Field label="Name (optional)" placeholder={UNNAMED} {...form.field('name', name)} />
    </HelpingForm>
  );
}

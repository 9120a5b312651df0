import { ownFoodText, readOwnFood, withBasis } from '@driver-health/core/input/ownFood';
import type { OwnFood } from '@driver-health/core/records';
import { useState, type ReactNode } from 'react';
import { SaveRow } from '@/components/entries/SaveRow';
import { Sheet } from '@/components/navigation/Sheet';
import { Field } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { Column, Inline } from '@/components/ui/Layout';
import { Segmented } from '@/components/ui/Segmented';
import { Txt } from '@/components/ui/Txt';
import { useForm } from '@/components/ui/useForm';
import { newId } from '@/storage/newId';
import type { RecordInput } from '@/sync/newWrites';
import { NUTRIENTS } from './words';

interface OwnFoodFormProps {
  /** The food being edited, or the name of a new one. */
  subject: OwnFood | string;
  onSave(food: RecordInput<'foods'>): Promise<unknown>;
  onDelete?(): Promise<unknown>;
  onBack?(): void;
}

const BASES = [
  { value: '100g', label: 'Per 100 g' },
  { value: 'portion', label: 'Per portion' },
] as const;

export function OwnFoodForm({ subject, onSave, onDelete, onBack }: OwnFoodFormProps): ReactNode {
  const isNew = typeof subject === 'string';
  const [id] = useState(isNew ? newId : subject.id);
  const saved = isNew ? { name: subject } : subject;
  const form = useForm(() => ownFoodText(saved));
  const readings = readOwnFood(form.draft);
  const perPortion = form.draft.basis === 'portion';
  const basis = perPortion ? 'per portion' : 'per 100 g';

  function save(): Promise<unknown> | null {
    const values = form.submit(readings);
    if (!values) return null;
    const { portionName, portionGrams, nutrientTotal, ...figures } = values;
    const portions = [
      ...(portionGrams === null ? [] : [{ name: portionName ?? 'portion', grams: portionGrams }]),
      ...(isNew ? [] : subject.portions.slice(1)),
    ];
    return onSave({
      id,
      source: 'custom',
      providerId: null,
      ...figures,
      portions,
      typedPerPortion: perPortion,
    });
  }

  const footer = <SaveRow label={isNew ? 'Save food' : 'Save'} onSave={save} onDelete={onDelete} />;
  return (
    <Sheet
      title={isNew ? 'Custom food' : 'Edit custom food'}
      onBack={onBack}
      unsaved={form.changed}
      footer={footer}
    >
      <Field label="Name" autoFocus={subject === ''} {...form.field('name', readings.name)} />
      <Segmented
        label="Figures are"
        options={BASES}
        value={form.draft.basis}
        onChange={(value) => form.set(withBasis(form.draft, value, saved))}
      />
      <Field
        numeric
        label={`kcal ${basis}`}
        unit="kcal"
        autoFocus={isNew && subject !== ''}
        {...form.field('kcal', readings.kcalPer100g)}
      />
      <Column>
        <Txt variant="eyebrow">{perPortion ? 'One portion' : 'One portion (optional)'}</Txt>
        <Inline align="flex-start">
          <Field
            numeric
            flex={1}
            label="Portion weight"
            unit="g"
            {...form.field('portionGrams', readings.portionGrams)}
          />
          <Field
            flex={1}
            label="Portion name"
            placeholder="portion"
            autoCapitalize="none"
            {...form.field('portionName', readings.portionName)}
          />
        </Inline>
      </Column>
      <Column>
        <Txt variant="eyebrow">{`Nutrients ${basis} (optional)`}</Txt>
        <Labelled error={readings.nutrientTotal.error}>
          <Inline align="flex-start">
            {NUTRIENTS.map(({ key, label }) => (
              <Field key={key} numeric flex={1} label={label} unit="g" {...form.field(key, readings[key])} />
            ))}
          </Inline>
        </Labelled>
      </Column>
      {!isNew && <Txt variant="caption">Meals that you have already logged keep their figures.</Txt>}
    </Sheet>
  );
}

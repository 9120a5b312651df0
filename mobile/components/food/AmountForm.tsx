import { readDecimal, readWhole } from '@driver-health/core/input/numbers';
import { LIMITS } from '@driver-health/core/limits';
import { roundHalfUp } from '@driver-health/core/numbers';
import type { Food, Portion } from '@driver-health/core/records';
import { nutrientGrams } from '@driver-health/core/rules/dayTotals';
import {
  gramsOfPortions,
  helpingOf,
  portionFitting,
  portionsInGrams,
} from '@driver-health/core/rules/foodLogs';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Figures } from '@/components/ui/Figures';
import { Column, Inline } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { useForm } from '@/components/ui/useForm';
import { kcalText, oneDecimal } from '@/utils/format';
import { HelpingForm, type HelpingHost } from './HelpingForm';
import { NUTRIENTS } from './words';

interface AmountDraft extends Record<string, unknown> {
  grams: string;
  /** Set while the driver counts in portions; otherwise the count is worked out from the grams. */
  count: string | null;
  portion: Portion | null;
}

/** How much of a food. Grams are what is stored; a portion only fills them in. */
export function AmountForm({
  food,
  grams: offered,
  host,
}: {
  food: Food;
  grams: number;
  host: HelpingHost;
}): ReactNode {
  const form = useForm<AmountDraft>({ grams: String(offered), count: null, portion: null });
  const { draft } = form;
  const grams = readWhole(draft.grams, LIMITS.grams);
  const portion = draft.portion ?? portionFitting(offered, food.portions) ?? food.portions[0];
  const countText =
    draft.count ?? (portion && grams.value ? String(portionsInGrams(grams.value, portion)) : '');
  const count =
    draft.count === null ? { value: Number(countText) } : readDecimal(draft.count, LIMITS.portions);
  const helping = grams.value === undefined ? null : helpingOf(food, grams.value);

  function setPortions(text: string, of: Portion): void {
    const { value } = readDecimal(text, LIMITS.portions);
    form.set({ count: text, portion: of, ...(value && { grams: String(gramsOfPortions(value, of)) }) });
  }
  function step(direction: 1 | -1, of: Portion): void {
    const now = count.value ?? 1;
    // Halves matter for an apple or two; beyond that, things are counted whole.
    const size = now + direction * 0.01 < 2 ? 0.5 : 1;
    const snapped = direction > 0 ? Math.floor(now / size) + 1 : Math.ceil(now / size) - 1;
    setPortions(String(Math.max(0.5, snapped * size)), of);
  }

  return (
    <HelpingForm
      host={host}
      typed={form.changed}
      tried={form.tried}
      submit={(eatenAt) => {
        const values = form.submit({ grams, count, eatenAt });
        return values && { helping: helpingOf(food, values.grams), eatenAt: values.eatenAt };
      }}
    >
      <Column gap="xs">
        <Txt variant="heading" centered>
          {food.name}
        </Txt>
        <Txt variant="caption" centered>
          {`${kcalText(food.kcalPer100g)} per 100 g${food.estimate ? ' · an estimate' : ''}`}
        </Txt>
      </Column>
      <Figures
        washed
        figures={[
          { label: 'Energy', value: helping ? kcalText(helping.kcal) : '–', tone: 'accent' },
          ...NUTRIENTS.map(({ key, label }) => ({
            label,
            value: helping && food[key] !== null ? `${oneDecimal(nutrientGrams([helping], key))} g` : '–',
          })),
        ]}
      />
      {food.portions.length > 0 && (
        <Inline wrap role="radiogroup" aria-label="Portion">
          {food.portions.map((option, index) => (
            <Chip
              key={index}
              label={option.name}
              detail={`${roundHalfUp(option.grams)} g`}
              selected={option === portion}
              onPress={() => setPortions('1', option)}
            />
          ))}
        </Inline>
      )}
      <Inline align="flex-start">
        {portion && (
          <Field
            numeric
            flex={3}
            label="Portions"
            {...form.field('count', count)}
            value={countText}
            onChangeText={(text) => setPortions(text, portion)}
            leading={<IconButton icon="remove" label="Less" onPress={() => step(-1, portion)} />}
            trailing={<IconButton icon="add" label="More" onPress={() => step(1, portion)} />}
          />
        )}
        <Field
          numeric
          flex={2}
          label="Grams"
          unit="g"
          {...form.field('grams', grams)}
          onChangeText={(text) => form.set({ grams: text, count: null })}
        />
      </Inline>
    </HelpingForm>
  );
}

import { unitOf } from '@driver-health/core/foods/drinks';
import { readCount, readGrams } from '@driver-health/core/input/numbers';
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
import { Banner } from '@/components/ui/Notice';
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

interface AmountFormProps {
  food: Food;
  grams: number;
  /** Why the amount that was typed in the search is not the one offered. */
  problem?: string | null;
  host: HelpingHost;
}

/** How much of a food. Grams are what is stored; a portion only fills them in. */
export function AmountForm({ food, grams: offered, problem, host }: AmountFormProps): ReactNode {
  const unit = unitOf(food.id);
  const form = useForm<AmountDraft>({ grams: String(offered), count: null, portion: null });
  const { draft } = form;
  const grams = readGrams(draft.grams);
  const portion = draft.portion ?? portionFitting(offered, food.portions) ?? food.portions[0];
  const countText =
    draft.count ?? (portion && grams.value ? String(portionsInGrams(grams.value, portion)) : '');
  const count = draft.count === null ? { value: Number(countText) } : readCount(draft.count, LIMITS.portions);
  const helping = grams.value === undefined ? null : helpingOf(food, grams.value);

  function setPortions(text: string, of: Portion): void {
    const { value } = readCount(text, LIMITS.portions);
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
      helping={helping}
      check={(time) => form.submit({ grams, count, time }) !== null}
    >
      <Column gap="xs">
        <Txt variant="heading" centered>
          {food.name}
        </Txt>
        <Txt variant="caption" centered>
          {`${kcalText(food.kcalPer100g)} per 100 ${unit}${food.estimate ? ' · an estimate' : ''}`}
        </Txt>
      </Column>
      {problem && <Banner tone="caution" text={problem} />}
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
              detail={`${roundHalfUp(option.grams, 1)} ${unit}`}
              selected={option.name === portion?.name}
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
          label={unit === 'g' ? 'Grams' : 'Millilitres'}
          unit={unit}
          {...form.field('grams', grams)}
          onChangeText={(text) => form.set({ grams: text, count: null })}
        />
      </Inline>
    </HelpingForm>
  );
}

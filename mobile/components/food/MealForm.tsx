import { readDecimal, readOptional, readWhole } from '@driver-health/core/input/numbers';
import { readName } from '@driver-health/core/input/text';
import { isWithin, limitMessage, LIMITS } from '@driver-health/core/limits';
import { dishAsFood, dishProblem, type Recipe } from '@driver-health/core/meals/dishes';
import { totalKcal } from '@driver-health/core/rules/dayTotals';
import { foodKcal } from '@driver-health/core/rules/kcal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SaveRow } from '@/components/entries/SaveRow';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { Sheet } from '@/components/navigation/Sheet';
import { IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Figures, type Figure } from '@/components/ui/Figures';
import { Inline } from '@/components/ui/Layout';
import { Banner } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { useForm } from '@/components/ui/useForm';
import { SPACE } from '@/constants/metrics';
import { useRecords } from '@/context/DiaryContext';
import { newId } from '@/storage/newId';
import { removing, saving } from '@/sync/steps';
import { kcalText } from '@/utils/format';
import { usePartEditor } from './PartEditor';
import { PartRows } from './PartRows';
import {
  learntFrom,
  lineProblem,
  openIn,
  partOfRow,
  partsOfLine,
  tickedIn,
  withChanged,
  type Part,
} from './parts';
import type { FoodLookup } from './suggestions';

const KINDS = [
  { value: 'meal', label: 'Meal', hint: 'Its foods are logged one by one.' },
  {
    value: 'dish',
    label: 'Home-made dish',
    hint: 'List what went into the pot. A helping is logged as one entry.',
  },
];

interface MealFormProps {
  /** The meal being edited, unless it is a new one. */
  saved?: Recipe;
  foods: readonly Part[];
  lookup: FoodLookup | null;
  /** For a step of Add food, to which saving leads back as well. */
  onBack?(): void;
}

function partsProblem(parts: readonly Part[]): string | undefined {
  const { length } = tickedIn(parts);
  if (openIn(parts).length > 0) return 'Tick, swap or drop the marked foods first.';
  if (length === 0) return 'Add at least one food.';
  return isWithin(length, LIMITS.mealParts) ? undefined : limitMessage(LIMITS.mealParts);
}

function figuresOf(recipe: Recipe): Figure[] {
  const whole = { label: 'In all', value: kcalText(totalKcal(recipe.parts)) };
  if (dishProblem(recipe)) return [whole];
  const { kcalPer100g, portions } = dishAsFood(recipe);
  return [
    whole,
    { label: 'Per 100 g', value: kcalText(kcalPer100g) },
    ...portions.map(({ grams }) => ({ label: 'A serving', value: kcalText(foodKcal(kcalPer100g, grams)) })),
  ];
}

/** Makes or changes a saved meal or a home-made dish. Entries that were logged from it keep their figures. */
export function MealForm({ saved, foods, lookup, onBack }: MealFormProps): ReactNode {
  const { commit } = useEntryActions();
  const [id] = useState(saved?.id ?? newId);
  const others = useRecords('meals').filter((meal) => meal.id !== id);
  const pins = useRecords('pins').filter(({ mealId }) => mealId === id);
  const form = useForm(() => ({
    name: saved?.name ?? '',
    kind: saved?.servings || saved?.cookedGrams ? 'dish' : 'meal',
    servings: String(saved?.servings ?? ''),
    cookedGrams: String(saved?.cookedGrams ?? ''),
    parts: foods,
    line: '',
  }));
  const { kind, parts, line } = form.draft;
  const { editor, ...handlers } = usePartEditor(lookup, (part) =>
    form.set({ parts: withChanged(parts, part) }),
  );

  const asDish = kind === 'dish';
  const typedName = readName(form.draft.name);
  const isTaken = others.some((meal) => meal.name.toLowerCase() === typedName.value?.toLowerCase());
  const name = isTaken ? { error: 'You have a meal of that name already.' } : typedName;
  const servings = readOptional(asDish ? form.draft.servings : '', (text) =>
    readDecimal(text, LIMITS.servings),
  );
  const cookedGrams = readOptional(asDish ? form.draft.cookedGrams : '', (text) =>
    readWhole(text, LIMITS.cookedGrams),
  );
  const recipe: Recipe = {
    id,
    name: typedName.value ?? '',
    parts: tickedIn(parts),
    servings: servings.value ?? null,
    cookedGrams: cookedGrams.value ?? null,
  };
  const problem = partsProblem(parts) ?? (asDish ? dishProblem(recipe) : undefined);

  function takeLine(): void {
    if (!lookup || lineProblem(line)) return;
    const typed = asDish
      ? lookup.tables.readIngredients(line, lookup.pantry).map((row) => partOfRow(row))
      : partsOfLine(line, lookup, others);
    form.set({ parts: [...parts, ...typed.map((part) => ({ ...part, id: newId() }))], line: '' });
  }
  async function save(): Promise<void> {
    // Foods that are only typed so far are shown before they are saved.
    if (line.trim() !== '') return takeLine();
    if (!form.submit({ name, servings, cookedGrams, foods: problem ? { error: problem } : { value: null } }))
      return;
    // What "pasta" means in a pot is not what it means on a plate.
    const steps = [...saving('meals', [recipe]), ...learntFrom(asDish ? [] : parts, lookup)];
    if (await commit(steps, { text: `Saved ${recipe.name}`, stay: onBack !== undefined })) onBack?.();
  }
  const remove = (): Promise<unknown> =>
    commit([...removing('meals', [recipe]), ...removing('pins', pins)], { text: `Deleted ${saved?.name}` });

  const footer = (
    <>
      {form.tried && problem !== undefined && <Banner tone="error" text={problem} />}
      <SaveRow label={`Save ${kind}`} onSave={save} onDelete={saved ? remove : undefined} />
    </>
  );
  return (
    editor ?? (
      <Sheet
        title={`${saved ? 'Edit' : 'New'} ${kind}`}
        onBack={onBack}
        unsaved={form.changed}
        footer={footer}
      >
        <Field label="Name" autoFocus={!saved} {...form.field('name', name)} />
        <Segmented
          label="Kind"
          options={KINDS}
          value={kind}
          hint={KINDS.find(({ value }) => value === kind)?.hint}
          onChange={(value) => form.set({ kind: value })}
        />
        <Field
          label={asDish ? 'Add ingredients' : 'Add foods'}
          placeholder={asDish ? '500 g beef, 2 onions, 1 tbsp oil' : '2 toast, tea and a banana'}
          autoCapitalize="none"
          value={line}
          error={lineProblem(line)}
          onChangeText={(text) => form.set({ line: text })}
          onSubmitEditing={takeLine}
          trailing={<IconButton icon="add-circle" size={30} label="Add to the list" onPress={takeLine} />}
        />
        <View style={styles.rows}>
          <PartRows parts={parts} {...handlers} />
        </View>
        {asDish && (
          <Inline align="flex-start">
            <Field numeric flex={1} label="Servings" {...form.field('servings', servings)} />
            <Field
              numeric
              flex={1}
              label="Cooked weight"
              unit="g"
              {...form.field('cookedGrams', cookedGrams)}
            />
          </Inline>
        )}
        {recipe.parts.length > 0 && <Figures washed figures={figuresOf(recipe)} />}
      </Sheet>
    )
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.md, marginTop: -SPACE.sm } });

import type { MealSlot } from '@driver-health/core/choices';
import type { Helping } from '@driver-health/core/rules/foodLogs';
import { useState, type ReactNode } from 'react';
import { FoodList, type FoodListSources } from './FoodList';
import type { HelpingHost } from './HelpingForm';
import { HelpingStep, type HelpingStart } from './HelpingStep';
import { LogMeal } from './LogMeal';
import { MealForm } from './MealForm';
import type { MealSuggestion } from './MealRow';
import { usePartEditor } from './PartEditor';
import { learntFrom, settledAs, type Part } from './parts';
import { useLine } from './useLine';

type Subject = { start: HelpingStart } | { meal: MealSuggestion } | { toSave: readonly Part[] };

interface FoodPickerProps extends FoodListSources {
  /** Gives what puts the meal and time back, should the step be left without saving. */
  beginStep(ownMeal?: MealSlot): () => void;
}

/** The list, or the step that has taken its place. What was typed outlives the steps. */
export function FoodPicker({ beginStep, ...sources }: FoodPickerProps): ReactNode {
  const { lookup, when, onAdd } = sources;
  const line = useLine(lookup);
  const { editor, onEdit } = usePartEditor(lookup, line.change);
  const [step, setStep] = useState<(Subject & { timeChoice: object; cancel(): void }) | null>(null);

  function open(subject: Subject, ownMeal?: MealSlot): void {
    setStep({ ...subject, timeChoice: when.time.choice, cancel: beginStep(ownMeal) });
  }
  function back(): void {
    step?.cancel();
    setStep(null);
  }
  async function addFound(helping: Helping, close: boolean): Promise<void> {
    // Whatever is picked for words that had no good match is what they mean.
    const found =
      line.parts.length === 1 && lookup ? lookup.tables.findChoices(line.query, lookup.pantry) : [];
    const guessed = found.length > 0 && found.every(({ isGuess }) => isGuess) ? line.parts : [];
    const learnt = learntFrom(
      guessed.map((part) => settledAs(part, helping)),
      lookup,
    );
    if (!(await onAdd([helping], { close, learnt })) || close) return;
    line.setText('');
    setStep(null);
  }

  if (editor) return editor;
  if (!step) {
    return (
      <FoodList
        {...sources}
        line={line}
        onEditPart={onEdit}
        onAddFound={(helping) => addFound(helping, false)}
        onOpen={(start) => open({ start })}
        onOpenMeal={(meal) => open({ meal }, meal.slot)}
        onSaveAsMeal={(toSave) => open({ toSave })}
      />
    );
  }
  if ('toSave' in step) return <MealForm foods={step.toSave} lookup={lookup} onBack={back} />;
  if ('meal' in step) {
    return (
      <LogMeal
        meal={step.meal}
        when={when}
        lookup={lookup}
        onAdd={(helpings) => onAdd(helpings, { close: true })}
        onBack={back}
      />
    );
  }
  const host: HelpingHost = {
    title: 'Add food',
    when,
    pinnable: true,
    unsaved: when.time.choice !== step.timeChoice,
    onBack: back,
    onSave: (helping) => addFound(helping, true),
    onAddAnother: (helping) => addFound(helping, false),
  };
  return <HelpingStep start={step.start} host={host} />;
}

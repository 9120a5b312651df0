import { useState, type ReactNode } from 'react';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { saving } from '@/sync/steps';
import { AmountForm } from './AmountForm';
import type { HelpingHost } from './HelpingForm';
import { KcalOnlyForm } from './KcalOnlyForm';
import { OwnFoodForm } from './OwnFoodForm';
import { usualSuggestion, type FoodSuggestion } from './suggestions';

/** A food from a list, or the name of one that is in none. */
export type HelpingStart = FoodSuggestion | { make: 'food' | 'kcal'; name: string };

/** The form that settles one helping. A new custom food goes straight on to its amount. */
export function HelpingStep({ start, host }: { start: HelpingStart; host: HelpingHost }): ReactNode {
  const [step, setStep] = useState(start);
  const { commit } = useEntryActions();
  if ('helping' in step) {
    const { food, helping, amountProblem } = step;
    return food && helping.grams !== null ? (
      <AmountForm food={food} grams={helping.grams} problem={amountProblem} host={host} />
    ) : (
      <KcalOnlyForm name={helping.foodName} kcal={helping.kcal} host={host} />
    );
  }
  if (step.make === 'kcal') return <KcalOnlyForm name={step.name} host={host} />;
  return (
    <OwnFoodForm
      subject={step.name}
      onBack={host.onBack}
      onSave={async (food) => {
        if (await commit(saving('foods', [food]), { stay: true })) setStep(usualSuggestion(food));
      }}
    />
  );
}

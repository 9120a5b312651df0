import { MEAL_SLOTS, type MealSlot } from '@driver-health/core/choices';
import { totalKcal } from '@driver-health/core/rules/dayTotals';
import type { Helping } from '@driver-health/core/rules/foodLogs';
import { HABIT_DAYS, likelyMeal, likelyMealClock } from '@driver-health/core/rules/mealHabits';
import { periodEnding } from '@driver-health/core/time/dates';
import { clockOf, dateOf, type Instant } from '@driver-health/core/time/instants';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useDateParam } from '@/components/entries/useDateParam';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { useEntryTime } from '@/components/entries/useEntryTime';
import { useSearchTables } from '@/components/entries/useSearchTables';
import { useDiaryActions, useDiaryRange } from '@/context/DiaryContext';
import { useToaster } from '@/context/ToasterContext';
import { newId } from '@/storage/newId';
import { saving } from '@/sync/steps';
import { countText, kcalText } from '@/utils/format';
import { useNow } from '@/utils/useNow';
import { AmountForm } from './AmountForm';
import { FoodPicker } from './FoodPicker';
import type { HelpingHost } from './HelpingForm';
import { KcalOnlyForm } from './KcalOnlyForm';
import { usualSuggestion, type FoodSuggestion } from './suggestions';
import { OwnFoodForm } from './OwnFoodForm';
import { useFoodHabits } from './useFoodHabits';

type Step =
  | { show: 'list' }
  | { show: 'suggestion'; suggestion: FoodSuggestion }
  | { show: 'create' | 'kcal'; name: string };

/** The list, and the steps that replace it in place. The meal and time carry through them all. */
export function AddFood(): ReactNode {
  const params = useLocalSearchParams<{ meal?: string }>();
  const day = useDateParam();
  const now = useNow();
  const today = dateOf(now);
  const { foodLogs: logs } = useDiaryRange(periodEnding(today, HABIT_DAYS));
  const searchTables = useSearchTables();
  const { save } = useDiaryActions();
  const { commit } = useEntryActions();
  const { showFailure } = useToaster();

  const [meal, setMeal] = useState<MealSlot>(
    () => MEAL_SLOTS.find((slot) => slot === params.meal) ?? likelyMeal(clockOf(now), logs, today),
  );
  const time = useEntryTime({ day, usualClock: (on) => (on === today ? null : likelyMealClock(meal, logs)) });
  const [step, setStep] = useState<Step>({ show: 'list' });
  // Not state: a keystroke must not draw this component again.
  const lastSearch = useRef('');
  const [justLogged, setJustLogged] = useState<readonly string[]>([]);
  const [staying, setStaying] = useState(false);
  const habits = useFoodHabits({ logs, justLogged, meal, date: time.date, today, searchTables });

  function log(helpings: Helping[], eatenAt: Instant, stay: boolean): Promise<boolean> {
    const drafts = helpings.map((helping) => ({ ...helping, id: newId(), meal, eatenAt }));
    const what = helpings.length === 1 ? helpings[0]!.foodName : countText(helpings.length, 'food');
    if (stay) setJustLogged([...justLogged, ...drafts.map(({ id }) => id)]);
    return commit(saving('food-logs', drafts), {
      text: `Added ${what}, ${kcalText(totalKcal(helpings))}${time.elsewhere}`,
      stay,
    });
  }

  const sitting = { meal, setMeal, time };
  const toList = (): void => setStep({ show: 'list' });
  const host: HelpingHost = {
    title: 'Add food',
    sitting,
    onBack: toList,
    onSave: (helping, eatenAt) => log([helping], eatenAt, false),
    async onAddAnother(helping, eatenAt) {
      if (!(await log([helping], eatenAt, true))) return;
      setStaying(true);
      lastSearch.current = '';
      toList();
    },
  };

  switch (step.show) {
    case 'suggestion': {
      const { food, helping } = step.suggestion;
      if (food && helping.grams !== null) return <AmountForm food={food} grams={helping.grams} host={host} />;
      return <KcalOnlyForm name={helping.foodName} kcal={helping.kcal} host={host} />;
    }
    case 'kcal':
      return <KcalOnlyForm name={step.name} host={host} />;
    case 'create':
      return (
        <OwnFoodForm
          subject={step.name}
          onBack={toList}
          onSave={(food) =>
            save('foods', food).then(
              () => setStep({ show: 'suggestion', suggestion: usualSuggestion(food) }),
              showFailure,
            )
          }
        />
      );
    case 'list':
      return (
        <FoodPicker
          {...habits}
          sitting={sitting}
          searchTables={searchTables}
          staying={staying}
          lastSearch={() => lastSearch.current}
          onSearch={(text) => (lastSearch.current = text)}
          onOpen={(suggestion) => setStep({ show: 'suggestion', suggestion })}
          onCreate={(name) => setStep({ show: 'create', name })}
          onKcalOnly={(name) => setStep({ show: 'kcal', name })}
          onAdd={async (suggestions) => {
            if (time.instant.error !== undefined) return showFailure(time.instant.error);
            return log(
              suggestions.map(({ helping }) => helping),
              time.instant.value,
              staying,
            );
          }}
        />
      );
  }
}

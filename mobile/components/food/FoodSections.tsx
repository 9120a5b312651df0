import type { MealSlot } from '@driver-health/core/choices';
import type { NamedMeal } from '@driver-health/core/meals/records';
import type { Routine } from '@driver-health/core/meals/routine';
import { earlierMeals, type Sitting } from '@driver-health/core/meals/sittings';
import { likelyMealsFirst } from '@driver-health/core/meals/usuals';
import type { Food, FoodLog } from '@driver-health/core/records';
import { diaryDayOf } from '@driver-health/core/rules/diaryDay';
import { foodKey, stillOnOffer, type Helping } from '@driver-health/core/rules/foodLogs';
import type { PlainDate } from '@driver-health/core/time/dates';
import { clockOf } from '@driver-health/core/time/instants';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ListSection } from '@/components/entries/PickList';
import { useSearchTables, type SearchTables } from '@/components/entries/useSearchTables';
import { Chip } from '@/components/ui/Chip';
import { useOwnFoods, useRecords } from '@/context/DiaryContext';
import { dayText } from '@/utils/format';
import { thisMinute } from '@/utils/useNow';
import { MealRow, type MealHandlers, type MealSuggestion } from './MealRow';
import { OwnEntryChips } from './OwnEntryChips';
import { SuggestionRow, type SuggestionHandlers } from './SuggestionRow';
import { suggestionAgain, usualSuggestion } from './suggestions';
import { useMyFoods } from './useRoutine';
import { SLOT_NAMES } from './words';

const RECENT_ROWS = 6;

interface FoodSectionsProps extends SuggestionHandlers, MealHandlers {
  likely: readonly FoodLog[];
  routine: Routine;
  slot: MealSlot;
  day: PlainDate;
  today: PlainDate;
  /** What has been added since the list opened. */
  added: readonly Helping[];
}

/** What Add food shows before a search: pins, recents, meals and the driver's own foods. */
export function FoodSections(props: FoodSectionsProps): ReactNode {
  const { likely, routine, slot, day, today, added, onOpen, onAdd, onOpenMeal, onAddMeal } = props;
  const tables = useSearchTables();
  const mine = useMyFoods();
  const ownFoods = useOwnFoods();
  const pins = useRecords('pins');
  const meals = useLikelyMeals(likely);
  const earlier = earlierMeals(slot, day, routine);

  const foodRow = (item: Helping | Food, index: number): ReactNode => (
    <ListedFood
      key={index}
      item={item}
      mine={mine}
      tables={tables}
      divided={index > 0}
      added={added.filter((log) => foodKey(log) === ('name' in item ? item.id : foodKey(item))).length}
      onOpen={onOpen}
      onAdd={onAdd}
    />
  );
  const mealRow = (meal: MealSuggestion, index: number): ReactNode => (
    <MealRow
      key={index}
      meal={meal}
      mine={mine}
      divided={index > 0}
      onOpenMeal={onOpenMeal}
      onAddMeal={onAddMeal}
    />
  );
  const row = (item: Helping | NamedMeal, index: number): ReactNode => {
    if (!('parts' in item)) return foodRow(item, index);
    const dish = mine.find(({ id }) => id === item.id);
    return dish ? foodRow(dish, index) : mealRow(item, index);
  };
  const earlierRow = ({ meal, eatenAt, logs }: Sitting, index: number): ReactNode => {
    const name = `${SLOT_NAMES[meal]}, ${dayText(diaryDayOf(eatenAt, routine.rules), today)} ${clockOf(eatenAt)}`;
    return mealRow({ name, parts: logs, slot: meal }, index);
  };

  const pinnedFoods = stillOnOffer(
    pins.flatMap(({ helping }) => helping ?? []),
    mine,
  );
  const pinned = new Set([...pinnedFoods.map(foodKey), ...pins.map(({ mealId }) => mealId)]);
  const recents = likely.filter((log) => !pinned.has(foodKey(log)));
  const onShow = new Set([...pinned, ...recents.slice(0, RECENT_ROWS).map(foodKey)]);
  const common = (likely.length < RECENT_ROWS && tables ? tables.COMMON_FOODS : []).filter(
    ({ id }) => !onShow.has(id),
  );
  return (
    <>
      <ListSection
        title="Pinned"
        items={[...meals.filter(({ id }) => pinned.has(id)), ...pinnedFoods]}
        shown={8}
      >
        {row}
      </ListSection>
      <ListSection title="My meals" items={meals.filter(({ id }) => !pinned.has(id))} shown={3}>
        {row}
      </ListSection>
      <ListSection title="Recent" items={recents} shown={RECENT_ROWS}>
        {row}
      </ListSection>
      <OwnEntryChips name="" onOpen={onOpen}>
        <Chip label="New meal" spoken="New meal or dish" onPress={() => router.navigate('/saved-meal')} />
      </OwnEntryChips>
      <ListSection title="Earlier meals" items={earlier} shown={2}>
        {earlierRow}
      </ListSection>
      <ListSection title="Custom foods" items={ownFoods.filter(({ id }) => !onShow.has(id))} shown={4}>
        {foodRow}
      </ListSection>
      <ListSection title="Common foods" items={common} shown={common.length}>
        {foodRow}
      </ListSection>
    </>
  );
}

function useLikelyMeals(likely: readonly FoodLog[]): NamedMeal[] {
  const [openedAt] = useState(thisMinute);
  const meals = useRecords('meals');
  return likelyMealsFirst(meals, likely, openedAt);
}

interface ListedFoodProps extends SuggestionHandlers {
  /** Something eaten before, or a food at its usual portion. */
  item: Helping | Food;
  mine: readonly Food[];
  tables: SearchTables | null;
  divided: boolean;
  added: number;
}

/** Its props stay the same, so that adding a food draws only that food's row again. */
function ListedFood({ item, mine, tables, ...row }: ListedFoodProps): ReactNode {
  const suggestion = 'name' in item ? usualSuggestion(item) : suggestionAgain(item, mine, tables);
  return <SuggestionRow suggestion={suggestion} {...row} />;
}

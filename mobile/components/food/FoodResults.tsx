import { LIMITS, limitMessage } from '@driver-health/core/limits';
import type { Food, OwnFood } from '@driver-health/core/records';
import { useDeferredValue, type ReactNode } from 'react';
import { ListHeading } from '@/components/entries/PickList';
import type { SearchTables } from '@/components/entries/useSearchTables';
import { EmptyNote } from '@/components/ui/Notice';
import { SuggestionRow, type SuggestionHandlers } from './SuggestionRow';
import { foundSuggestion, findOnDevice, type FoodSuggestion } from './suggestions';
import { useServerFoods } from './useServerFoods';

/** As many rows as fit above a keyboard are drawn with the keystroke; the rest follow without holding up the next. */
const FIRST_ROWS = 6;

interface FoodResultsProps extends SuggestionHandlers {
  query: string;
  searchTables: SearchTables;
  ownFoods: readonly OwnFood[];
  recents: readonly FoodSuggestion[];
}

export function FoodResults(props: FoodResultsProps): ReactNode {
  const { query, searchTables, ownFoods, recents, onOpen, onAdd } = props;
  const settled = useDeferredValue(query, '') === query;
  if (query.length > LIMITS.foodQuery.max)
    return <EmptyNote icon="search" title={limitMessage(LIMITS.foodQuery)} />;

  const foods = findOnDevice(query, ownFoods, recents, searchTables);
  const kcalOnly = recents.filter(
    ({ food, helping }) => !food && helping.foodName.toLowerCase().includes(query.toLowerCase()),
  );
  return (
    <>
      {kcalOnly.map((suggestion, index) => (
        <SuggestionRow
          key={index}
          suggestion={suggestion}
          divided={index > 0}
          onOpen={onOpen}
          onAdd={onAdd}
        />
      ))}
      {foods.slice(0, settled ? undefined : FIRST_ROWS).map((food, index) => (
        <FoundRow key={index} {...props} food={food} divided={kcalOnly.length + index > 0} />
      ))}
      <FurtherResults {...props} local={foods} noneYet={kcalOnly.length + foods.length === 0} />
    </>
  );
}

/** The server's rows only ever go beneath, so a late answer moves nothing under the thumb. */
function FurtherResults({
  local,
  noneYet,
  ...props
}: FoodResultsProps & { local: readonly Food[]; noneYet: boolean }): ReactNode {
  const further = useServerFoods(props.query).filter(({ id }) => !local.some((food) => food.id === id));
  if (further.length === 0) {
    const text = 'Create it as a custom food, or log its kcal only.';
    return noneYet && <EmptyNote icon="search" title="No food found" text={text} />;
  }
  return (
    <>
      <ListHeading>More foods</ListHeading>
      {further.map((food, index) => (
        <FoundRow key={index} {...props} food={food} divided={index > 0} />
      ))}
    </>
  );
}

function FoundRow(props: FoodResultsProps & { food: Food; divided: boolean }): ReactNode {
  const { food, query, recents, searchTables, divided, onOpen, onAdd } = props;
  return (
    <SuggestionRow
      suggestion={foundSuggestion(food, query, recents, searchTables)}
      divided={divided}
      onOpen={onOpen}
      onAdd={onAdd}
    />
  );
}

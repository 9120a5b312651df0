import { foodKey, type Helping } from '@driver-health/core/rules/foodLogs';
import type { ReactNode } from 'react';
import { ListSection } from '@/components/entries/PickList';
import { EmptyNote } from '@/components/ui/Notice';
import { OwnEntryChips } from './OwnEntryChips';
import { SuggestionRow, type SuggestionHandlers } from './SuggestionRow';
import type { FoodLookup, FoodSuggestion } from './suggestions';
import { useServerFoods } from './useServerFoods';

/** As many rows as fit above a keyboard. More would slow every keystroke. */
const FIRST_ROWS = 5;

interface FoodResultsProps extends SuggestionHandlers {
  query: string;
  lookup: FoodLookup;
  /** Whether saved meals of that name are shown above. */
  underMeals?: boolean;
}

/** The foods that a search finds, with poor matches under a heading of their own. */
export function FoodResults(props: FoodResultsProps): ReactNode {
  const { query, lookup, underMeals, onOpen } = props;
  const isNamed = ({ foodName }: Helping): boolean => foodName.toLowerCase().includes(query.toLowerCase());
  const found: FoodSuggestion[] = [
    ...lookup.kcalOnly.filter(isNamed).map((helping) => ({ food: null, helping })),
    ...lookup.tables.findChoices(query, lookup.pantry),
  ];
  const sure = found.filter(({ isGuess }) => !isGuess);
  const guesses = sure.length < FIRST_ROWS ? found.filter(({ isGuess }) => isGuess) : [];
  return (
    <>
      <ListSection bare={!underMeals} title="Foods" items={sure} shown={FIRST_ROWS}>
        {rowsFor(props)}
      </ListSection>
      <ListSection
        title={sure.length > 0 ? 'Less alike' : 'No good match. The nearest'}
        items={guesses}
        shown={FIRST_ROWS - sure.length}
      >
        {rowsFor(props)}
      </ListSection>
      {found.length === 0 && !underMeals && (
        <EmptyNote
          icon="search"
          title="No everyday food found"
          text="Create it as a custom food, or log its kcal only."
        />
      )}
      <OwnEntryChips name={query} onOpen={onOpen} />
      <FurtherResults {...props} local={found} />
    </>
  );
}

function rowsFor({
  onOpen,
  onAdd,
}: SuggestionHandlers): (suggestion: FoodSuggestion, index: number) => ReactNode {
  return function row(suggestion, index) {
    return (
      <SuggestionRow key={index} suggestion={suggestion} divided={index > 0} onOpen={onOpen} onAdd={onAdd} />
    );
  };
}

/** The server's rows only ever go beneath, so a late answer moves nothing under the thumb. */
function FurtherResults(props: FoodResultsProps & { local: readonly FoodSuggestion[] }): ReactNode {
  const { query, lookup, local } = props;
  const further = useServerFoods(query)
    .filter(({ id }) => !local.some(({ helping }) => foodKey(helping) === id))
    .map((food) => lookup.tables.choiceFor(query, food));
  return (
    <ListSection title="More foods" items={further} shown={FIRST_ROWS}>
      {rowsFor(props)}
    </ListSection>
  );
}

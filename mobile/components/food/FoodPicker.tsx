import { LIMITS } from '@driver-health/core/limits';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryTimeLine } from '@/components/entries/EntryTimeFields';
import { SearchBox } from '@/components/entries/PickList';
import type { SearchTables } from '@/components/entries/useSearchTables';
import { Sheet } from '@/components/navigation/Sheet';
import { useSheetExit } from '@/components/navigation/useSheetExit';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Spinner } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { SPACE } from '@/constants/metrics';
import { useOwnFoods } from '@/context/DiaryContext';
import { FoodResults } from './FoodResults';
import { FoodSections, type MealSuggestion } from './FoodSections';
import type { Sitting } from './HelpingForm';
import type { SuggestionHandlers } from './SuggestionRow';
import { findOnDevice, type FoodSuggestion } from './suggestions';
import { SLOT_NAMES, SLOT_OPTIONS } from './words';

/** Once the sheet is drawn, a search that nobody sees builds the indexes for the first real one. */
const WARM_UP_QUERY = 'egg';
const WARM_UP_DELAY_MS = 150;

interface FoodPickerProps extends SuggestionHandlers {
  sitting: Sitting;
  searchTables: SearchTables | null;
  recents: readonly FoodSuggestion[];
  meals: readonly MealSuggestion[];
  /** Whether "Add another" has been used, after which adding keeps the screen open. */
  staying: boolean;
  /** The search to come back to, as `onSearch` last heard it. */
  lastSearch(): string;
  onSearch(text: string): void;
  onCreate(name: string): void;
  onKcalOnly(name: string): void;
}

export function FoodPicker(props: FoodPickerProps): ReactNode {
  const { sitting, searchTables, recents, meals, staying, onSearch, onOpen, onAdd: addSuggestions } = props;
  const ownFoods = useOwnFoods();
  const { finish } = useSheetExit();
  const [text, setText] = useState(props.lastSearch);
  const query = text.trim();
  const searching = query.length >= LIMITS.foodQuery.min;

  useEffect(() => {
    const idle = setTimeout(
      () => searchTables && findOnDevice(WARM_UP_QUERY, ownFoods, recents, searchTables),
      WARM_UP_DELAY_MS,
    );
    return () => clearTimeout(idle);
  }, [searchTables, ownFoods, recents]);

  const search = (typed: string): void => {
    setText(typed);
    onSearch(typed);
  };
  const onAdd = async (suggestions: readonly FoodSuggestion[]): Promise<unknown> => {
    const added = await addSuggestions(suggestions);
    if (added && staying) search('');
    return added;
  };
  const footer = (
    <>
      <Inline align="stretch">
        <Button flex={2} kind="tinted" label="Create custom food" onPress={() => props.onCreate(query)} />
        <Button flex={1.1} kind="partner" label="Kcal only" onPress={() => props.onKcalOnly(query)} />
      </Inline>
      <SearchBox label="Search foods" value={text} onChangeText={search} autoFocus={recents.length === 0} />
    </>
  );
  const done = staying && <Button kind="link" label="Done" onPress={finish} />;

  return (
    <Sheet
      flush
      title={`Add food · ${SLOT_NAMES[sitting.meal]}`}
      action={done}
      footer={footer}
      scrollKey={searching ? query : ''}
    >
      {/* Hidden, not removed: taking it down would cost the keystroke more than drawing the results. */}
      <View style={searching && styles.hidden}>
        <Column gap="xs" style={styles.sitting}>
          <Segmented label="Meal" options={SLOT_OPTIONS} value={sitting.meal} onChange={sitting.setMeal} />
          <EntryTimeLine time={sitting.time} />
        </Column>
        <FoodSections recents={recents} meals={meals} ownFoods={ownFoods} onOpen={onOpen} onAdd={onAdd} />
      </View>
      {searching && !searchTables && <Spinner />}
      {searching && searchTables && (
        <FoodResults
          query={query}
          searchTables={searchTables}
          ownFoods={ownFoods}
          recents={recents}
          onOpen={onOpen}
          onAdd={onAdd}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sitting: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md },
  hidden: { display: 'none' },
});

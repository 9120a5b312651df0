import type { MealSlot } from '@driver-health/core/choices';
import type { Routine } from '@driver-health/core/meals/routine';
import type { FoodLog } from '@driver-health/core/records';
import type { Helping } from '@driver-health/core/rules/foodLogs';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { ListSection, SearchBox } from '@/components/entries/PickList';
import { Sheet } from '@/components/navigation/Sheet';
import { useSheetExit } from '@/components/navigation/useSheetExit';
import { Chip } from '@/components/ui/Chip';
import { Spinner } from '@/components/ui/Notice';
import { useRecords } from '@/context/DiaryContext';
import { useAfterFirstFrame } from '@/utils/afterFrame';
import { FoodResults } from './FoodResults';
import { FoodSections } from './FoodSections';
import type { HelpingStart } from './HelpingStep';
import { LotBar } from './LotBar';
import { MealAndTime, type MealWhen } from './MealAndTime';
import { MealRow, type MealSuggestion } from './MealRow';
import { OwnEntryChips } from './OwnEntryChips';
import { AddPartsBar, PartRows, type PartHandlers } from './PartRows';
import { learntFrom, openIn, partsOfMeal, tickedIn, type Part } from './parts';
import type { FoodLookup } from './suggestions';
import type { Line } from './useLine';
import type { Adding, Lot } from './useLot';
import { SLOT_NAMES } from './words';

/** Logs to the meal and time on show. An earlier meal goes to its `ownMeal`, unless the driver chose one. */
export type AddHelpings = (
  helpings: readonly Helping[],
  how?: Adding & { ownMeal?: MealSlot },
) => Promise<boolean>;

export interface FoodListSources {
  likely: readonly FoodLog[];
  lookup: FoodLookup | null;
  routine: Routine;
  when: MealWhen;
  lot: Lot;
  onAdd: AddHelpings;
}

interface FoodListProps extends FoodListSources {
  line: Line;
  onEditPart: PartHandlers['onEdit'];
  onAddFound(helping: Helping): Promise<unknown>;
  onOpen(start: HelpingStart): void;
  onOpenMeal(meal: MealSuggestion): void;
  onSaveAsMeal(parts: readonly Part[]): void;
}

/** Above the search box: what is usual, what one food's name finds, or the rows of a whole line. */
export function FoodList(props: FoodListProps): ReactNode {
  const { likely, lookup, routine, when, lot, line, onAdd, onAddFound, onOpen, onOpenMeal, onSaveAsMeal } =
    props;
  const { text, query, parts, isMeal, setText } = line;
  const meals = useRecords('meals');
  const named = lookup && query ? lookup.tables.findMeals(query, meals) : [];
  const box = useRef<TextInput>(null);
  const { finish } = useSheetExit();
  const drawsAll = useAfterFirstFrame();
  // Nobody needs to tap Done, so the list may still be open at the next meal.
  const isForgotten = lot.isStale && text === '';
  useEffect(() => {
    if (isForgotten) finish();
  }, [isForgotten, finish]);

  function addFound(helping: Helping): Promise<unknown> {
    // A browser takes the keyboard away with the tap, just when the next food is to be typed.
    box.current?.focus();
    return onAddFound(helping);
  }
  async function addMeal(meal: MealSuggestion): Promise<void> {
    if (await onAdd(meal.parts, { ownMeal: meal.slot })) setText('');
  }
  async function addLine(): Promise<void> {
    // Words that are still in doubt stay in the box.
    const rest = openIn(parts)
      .map(({ row }) => row?.text)
      .join(', ');
    const added = await onAdd(tickedIn(parts), { close: rest === '', learnt: learntFrom(parts, lookup) });
    if (added && rest !== '') setText(rest);
  }

  const footer = (
    <>
      {isMeal && <AddPartsBar parts={parts} onAdd={addLine} />}
      {!isMeal && lot.logs.length > 0 && (
        <LotBar lot={lot} onSaveAsMeal={() => onSaveAsMeal(partsOfMeal(lot.logs, []))} />
      )}
      <SearchBox
        autoFocus
        ref={box}
        label="Search foods"
        placeholder="Search, or “2 toast and tea”"
        value={text}
        error={line.error}
        onChangeText={setText}
      />
    </>
  );

  return (
    <Sheet
      flush
      title={`Add food · ${SLOT_NAMES[when.meal]}`}
      unsaved={isMeal}
      onBack={lot.logs.length > 0 ? lot.close : undefined}
      footer={footer}
      scrollKey={query}
    >
      {/* Hidden, not removed: taking it down would cost the keystroke more than drawing the results. */}
      <View style={query !== '' && styles.hidden}>
        <MealAndTime when={when} />
        {drawsAll && (
          <FoodSections
            likely={likely}
            routine={routine}
            slot={when.meal}
            day={when.time.day}
            today={when.time.today}
            added={lot.logs}
            onOpen={onOpen}
            onAdd={(helping) => onAdd([helping])}
            onOpenMeal={onOpenMeal}
            onAddMeal={addMeal}
          />
        )}
      </View>
      {query !== '' && !lookup && <Spinner />}
      {query !== '' && lookup && (
        <ListSection title="My meals" items={named} shown={2}>
          {(meal, index) => (
            <MealRow
              key={index}
              meal={meal}
              mine={lookup.pantry.own}
              divided={index > 0}
              onOpenMeal={onOpenMeal}
              onAddMeal={addMeal}
            />
          )}
        </ListSection>
      )}
      {query !== '' && lookup && !isMeal && (
        <FoodResults
          query={query}
          lookup={lookup}
          underMeals={named.length > 0}
          onOpen={onOpen}
          onAdd={addFound}
        />
      )}
      {isMeal && (
        <>
          <PartRows parts={parts} onChange={line.change} onEdit={props.onEditPart} />
          <MealAndTime when={when} />
          <OwnEntryChips name={query} onOpen={onOpen}>
            <Chip label="Save as meal" onPress={() => onSaveAsMeal(parts)} />
          </OwnEntryChips>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });

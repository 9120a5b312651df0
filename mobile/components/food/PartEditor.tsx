import { LIMITS } from '@driver-health/core/limits';
import { foodInHelping, type Helping } from '@driver-health/core/rules/foodLogs';
import { useState, type ReactNode } from 'react';
import { SearchBox } from '@/components/entries/PickList';
import { Sheet } from '@/components/navigation/Sheet';
import { FoodResults } from './FoodResults';
import { HelpingStep, type HelpingStart } from './HelpingStep';
import type { PartHandlers } from './PartRows';
import { lineProblem, settledAs, type Part } from './parts';
import { knownFood, type FoodLookup } from './suggestions';

interface PartEditing extends PartHandlers {
  /** The step that takes the place of the rows while one of them is being changed. */
  editor: ReactNode;
}

export function usePartEditor(lookup: FoodLookup | null, onChange: (part: Part) => void): PartEditing {
  const [edit, setEdit] = useState<{ part: Part; what: 'amount' | 'food' } | null>(null);
  const editor = edit && lookup && (
    <PartEditor
      {...edit}
      lookup={lookup}
      onBack={() => setEdit(null)}
      onSave={(helping) => {
        onChange(settledAs(edit.part, helping));
        setEdit(null);
      }}
    />
  );
  return { editor, onChange, onEdit: (part, what) => setEdit({ part, what }) };
}

interface PartEditorProps {
  part: Part;
  what: 'amount' | 'food';
  lookup: FoodLookup;
  onSave(helping: Helping): void;
  onBack(): void;
}

function PartEditor(props: PartEditorProps): ReactNode {
  const { part, what, lookup, onSave, onBack } = props;
  const { helping, row, state } = part;
  if (what === 'food' || !helping) return <SwapFood {...props} />;
  const food = foodInHelping(helping, knownFood(helping, lookup.pantry.own, lookup.tables)?.portions);
  const amountProblem = state === 'open' ? row?.choice?.amountProblem : null;
  return <HelpingStep start={{ food, helping, amountProblem }} host={{ title: 'Amount', onSave, onBack }} />;
}

function SwapFood({ part, lookup, onSave, onBack }: PartEditorProps): ReactNode {
  const [text, setText] = useState(part.row?.text ?? part.helping?.foodName ?? '');
  const [start, setStart] = useState<HelpingStart | null>(null);
  if (start)
    return <HelpingStep start={start} host={{ title: 'Amount', onSave, onBack: () => setStart(null) }} />;

  const query = text.trim();
  const error = lineProblem(query);
  const choose = (chosen: HelpingStart): void =>
    'helping' in chosen && !chosen.amountProblem ? onSave(chosen.helping) : setStart(chosen);
  return (
    <Sheet
      flush
      title="Choose the food"
      onBack={onBack}
      scrollKey={query}
      footer={
        <SearchBox
          label="Search foods"
          value={text}
          onChangeText={setText}
          error={error}
          autoFocus={!part.helping}
        />
      }
    >
      {query.length >= LIMITS.foodQuery.min && !error && (
        <FoodResults query={query} lookup={lookup} onOpen={choose} />
      )}
    </Sheet>
  );
}

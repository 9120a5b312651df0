import { readOptional } from '@driver-health/core/input/numbers';
import { readName } from '@driver-health/core/input/text';
import type { RotaDay } from '@driver-health/core/roster/records';
import { blocksOf } from '@driver-health/core/roster/roster';
import { spansOn } from '@driver-health/core/shifts/blockTimes';
import { dateOf, type Instant } from '@driver-health/core/time/instants';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { PartFields } from '@/components/shifts/PartFields';
import { PatternChips } from '@/components/shifts/PatternChips';
import { useBlockDraft } from '@/components/shifts/useBlockDraft';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';

interface RotaDutyFormProps {
  /** The one to edit. */
  duty: RotaDay | undefined;
  now: Instant;
  onDone(duty: RotaDay): void;
  onBack(): void;
}

/** The name and times of a duty in a cycle, typed as in the shift form. */
export function RotaDutyForm({ duty, now, onDone, onBack }: RotaDutyFormProps): ReactNode {
  const day = dateOf(now);
  const edited = blocksOf(duty ? [{ ...duty, parts: spansOn('work', day, duty.parts) }] : []);
  const { input, change, parts, problem, ...draft } = useBlockDraft('work', { now, day }, edited);
  const [tried, setTried] = useState(false);
  const name = readOptional(draft.name, readName);
  const done = (): void =>
    parts && !problem && name.value !== undefined ? onDone({ name: name.value, parts }) : setTried(true);

  return (
    <Sheet
      title={duty ? 'Edit duty' : 'Add a duty'}
      unsaved={Boolean(input.texts ?? input.name)}
      onBack={onBack}
      footer={<Button label="Done" onPress={done} />}
    >
      <PartFields
        kind="work"
        texts={draft.texts}
        problem={problem}
        tried={tried}
        autoFocus={!duty}
        onChange={(texts) => change({ texts })}
      />
      <Field
        label="Duty name"
        placeholder="Optional"
        value={input.name ?? draft.name}
        error={name.error}
        onChangeText={(text) => change({ name: text })}
      />
      <PatternChips
        kind="work"
        patterns={draft.patterns}
        typedName={input.name}
        chosen={parts}
        onChoose={(pattern) => change({ pattern, texts: undefined, name: undefined })}
      />
    </Sheet>
  );
}

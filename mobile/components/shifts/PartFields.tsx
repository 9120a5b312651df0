import type { BlockKind } from '@driver-health/core/choices';
import { readClock } from '@driver-health/core/input/clock';
import { MAX_DUTY_PARTS } from '@driver-health/core/shifts/blockPatterns';
import { steppedClock, type PartProblem } from '@driver-health/core/shifts/blockTimes';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ClockField } from '@/components/ui/ClockField';
import { Column, Fill, Inline } from '@/components/ui/Layout';
import { SPACE } from '@/constants/metrics';
import { BLANK_PART, type TypedSpan } from './useBlockDraft';

interface PartFieldsProps {
  kind: BlockKind;
  texts: readonly TypedSpan[];
  problem: PartProblem | null;
  /** Whether saving has been tried, after which every error shows. */
  tried: boolean;
  /** Opens the keypad at once, where there is nothing to do but type. */
  autoFocus: boolean;
  onChange(texts: readonly TypedSpan[]): void;
}

const FIELDS = ['start', 'end'] as const;
const ORDINALS = ['first', 'second', 'third'];
const NUDGE_MINUTES = 15;
const ROSTER_TIME = /^\d{4}$/;

function labelOf(part: number, field: keyof TypedSpan): string {
  const name = field === 'start' ? 'Start' : 'End';
  return part === 0 ? name : `${name} of ${ORDINALS[part]} part`;
}

/** The start and end of each part. Four digits complete a time and move on, so a duty is typed in one go. */
export function PartFields({ kind, texts, problem, tried, autoFocus, onChange }: PartFieldsProps): ReactNode {
  const inputs = useRef<(TextInput | null)[]>([]);
  const [wanted, setWanted] = useState<{ position: number } | null>(null);
  const [leftUnreadable, setLeftUnreadable] = useState<readonly string[]>([]);

  // Focus moves after the render, so the field that is left tidies its whole text and not the one before.
  useEffect(() => {
    if (!wanted) return;
    const input = inputs.current[wanted.position];
    if (input) input.focus();
    else Keyboard.dismiss();
  }, [wanted]);

  function fieldFor(part: number, field: keyof TypedSpan): ReactNode {
    const position = part * FIELDS.length + FIELDS.indexOf(field);
    const label = labelOf(part, field);
    const text = texts[part]![field];
    const { value: clock, error } = readClock(text);
    const ruleError = problem?.part === part && problem.field === field ? problem.message : undefined;
    const set = (value: string): void =>
      onChange(texts.map((other, index) => (index === part ? { ...other, [field]: value } : other)));
    return (
      <Fill key={field} style={{ gap: SPACE.sm }}>
        <ClockField
          ref={(input) => {
            inputs.current[position] = input;
          }}
          label={label}
          autoFocus={autoFocus && position === 0}
          value={text}
          error={(tried || leftUnreadable.includes(text) ? error : undefined) ?? ruleError}
          onChangeText={(value) => {
            set(value);
            if (ROSTER_TIME.test(value) && readClock(value).value) setWanted({ position: position + 1 });
          }}
          onBlur={() => error && text !== '' && setLeftUnreadable([...leftUnreadable, text])}
        />
        {kind === 'sleep' && (
          <Inline>
            {[-NUDGE_MINUTES, NUDGE_MINUTES].map((step) => (
              <Button
                key={step}
                kind="partner"
                flex={1}
                label={`${step < 0 ? '−' : '+'}${NUDGE_MINUTES}`}
                spoken={`${label} ${NUDGE_MINUTES} minutes ${step < 0 ? 'earlier' : 'later'}`}
                disabled={clock === undefined}
                style={{ paddingHorizontal: 0 }}
                onPress={() => clock && set(steppedClock(clock, step))}
              />
            ))}
          </Inline>
        )}
      </Fill>
    );
  }

  const lastFilled = texts.at(-1)!.end !== '';
  return (
    <Column>
      {texts.map((_, part) => (
        <Inline key={part} align="flex-start">
          {FIELDS.map((field) => fieldFor(part, field))}
        </Inline>
      ))}
      {kind === 'work' && (
        <Inline wrap gap="xs" style={{ justifyContent: 'center' }}>
          {texts.length < MAX_DUTY_PARTS && (
            <Button
              kind="link"
              icon="add"
              label={texts.length === 1 ? 'Add a second part' : 'Add a part'}
              onPress={() => {
                onChange([...texts, BLANK_PART]);
                setWanted({ position: (lastFilled ? texts.length : texts.length - 1) * FIELDS.length });
              }}
            />
          )}
          {texts.length > 1 && (
            <Button
              kind="link"
              icon="remove"
              label="Remove part"
              spoken={`Remove part ${texts.length}`}
              onPress={() => onChange(texts.slice(0, -1))}
            />
          )}
        </Inline>
      )}
    </Column>
  );
}

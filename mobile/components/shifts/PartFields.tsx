import type { BlockKind } from '@driver-health/core/choices';
import { readRosterClock, splitTimes } from '@driver-health/core/input/clock';
import { LIMITS } from '@driver-health/core/limits';
import { BLANK_PART, type TypedSpan } from '@driver-health/core/shifts/blockDraft';
import { steppedClock, type PartProblem } from '@driver-health/core/shifts/blockTimes';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ClockField } from '@/components/ui/ClockField';
import { Column, Fill, Inline } from '@/components/ui/Layout';
import { SPACE } from '@/constants/metrics';

interface PartFieldsProps {
  kind: BlockKind;
  texts: readonly TypedSpan[];
  problem: PartProblem | null;
  /** Whether saving has been tried, after which every error shows. */
  tried: boolean;
  /** Opens the keypad at once, where there is nothing to do but type. */
  autoFocus?: boolean;
  onChange(texts: readonly TypedSpan[]): void;
}

const FIELDS = ['start', 'end'] as const;
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];
const NUDGE_MINUTES = 15;
const ROSTER_TIME = /^(\d\d)(\d\d)$/;
const OUTER_DASH = /^\s*[-–]\s*|\s*[-–]$/;

function labelOf(part: number, field: keyof TypedSpan): string {
  const name = field === 'start' ? 'Start' : 'End';
  return part === 0 ? name : `${name} of ${ORDINALS[part]} part`;
}

/** The start and end of each part. Four digits or a dash move on, so a duty is typed, or pasted, in one go. */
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
    const { value: time, error } = readRosterClock(text);
    const clock = time?.clock;
    const ruleError = problem?.part === part && problem.field === field ? problem.message : undefined;
    const set = (fields: Partial<TypedSpan>): void =>
      onChange(texts.map((other, index) => (index === part ? { ...other, ...fields } : other)));

    function type(typed: string): void {
      // Tidying a start of 24:00 into 00:00 would move the duty by a day.
      if (position === 0 && time?.nextDay && typed === '00:00') return;
      const both = splitTimes(typed);
      const value = typed.replace(OUTER_DASH, '');
      const isComplete = (ROSTER_TIME.test(value) || value !== typed) && readRosterClock(value).value;
      set(both ?? { [field]: isComplete ? value.replace(ROSTER_TIME, '$1:$2') : value });
      if (both) setWanted({ position: (part + 1) * FIELDS.length });
      else if (isComplete) setWanted({ position: position + 1 });
    }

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
          onChangeText={type}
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
                onPress={() => clock && set({ [field]: steppedClock(clock, step) })}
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
          {texts.length < LIMITS.dutyParts.max && (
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

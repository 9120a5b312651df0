import type { BlockKind } from '@driver-health/core/choices';
import { patternKey, type Pattern } from '@driver-health/core/shifts/blockPatterns';
import type { Span } from '@driver-health/core/shifts/blocks';
import type { ClockSpan } from '@driver-health/core/shifts/blockTimes';
import { nameKey } from '@driver-health/core/shifts/dutyNames';
import { napEnding } from '@driver-health/core/shifts/sleepHabit';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { Inline } from '@/components/ui/Layout';
import { thisMinute } from '@/utils/useNow';

const MAX_CHIPS: Record<BlockKind, number> = { work: 6, sleep: 3 };
const NAP_MINUTES = [20, 30, 60];

const clocksText = ({ start, end }: ClockSpan): string => `${start}–${end}`;

interface PatternChipsProps {
  kind: BlockKind;
  patterns: readonly Pattern[];
  /** Narrows the chips to the duties that it could be, if there are any. */
  typedName?: string;
  chosen: readonly ClockSpan[] | null;
  onChoose(pattern: Pattern): void;
}

export function PatternChips({
  kind,
  patterns,
  typedName = '',
  chosen,
  onChoose,
}: PatternChipsProps): ReactNode {
  if (patterns.length === 0) return null;
  const matching = patterns.filter(({ name }) => nameKey(name).includes(nameKey(typedName)));
  const shown = (matching.length > 0 ? matching : patterns).slice(0, MAX_CHIPS[kind]);
  const label = kind === 'work' ? 'Your recent shifts' : 'Your recent sleeps';
  return (
    <Labelled label={label}>
      <Inline wrap align="stretch" role="radiogroup" aria-label={label}>
        {shown.map(({ name, parts }) => (
          <Chip
            key={patternKey(parts)}
            label={parts.map(clocksText).join('\n')}
            detail={name || undefined}
            spoken={[...parts.map(clocksText), name].filter(Boolean).join(', ')}
            selected={chosen !== null && patternKey(chosen) === patternKey(parts)}
            onPress={() => onChoose({ name, parts })}
          />
        ))}
      </Inline>
    </Labelled>
  );
}

export function NapChips({ onChoose }: { onChoose(nap: Span): void }): ReactNode {
  return (
    <Labelled label="Just woke from a nap of">
      <Inline wrap>
        {NAP_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={`${minutes} min`}
            spoken={`Nap of ${minutes} min, just ended`}
            onPress={() => onChoose(napEnding(thisMinute(), minutes))}
          />
        ))}
      </Inline>
    </Labelled>
  );
}

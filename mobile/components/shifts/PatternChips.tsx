import type { BlockKind } from '@driver-health/core/choices';
import { patternKey } from '@driver-health/core/shifts/blockPatterns';
import { clocksOf, type ClockSpan } from '@driver-health/core/shifts/blockTimes';
import { napEnding } from '@driver-health/core/shifts/sleepHabit';
import type { PlainDate } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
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
  patterns: readonly ClockSpan[][];
  chosen: readonly ClockSpan[] | null;
  onChoose(parts: ClockSpan[]): void;
}

export function PatternChips({ kind, patterns, chosen, onChoose }: PatternChipsProps): ReactNode {
  if (patterns.length === 0) return null;
  const label = kind === 'work' ? 'Your recent shifts' : 'Your recent sleeps';
  return (
    <Labelled label={label}>
      <Inline wrap align="stretch" role="radiogroup" aria-label={label}>
        {patterns.slice(0, MAX_CHIPS[kind]).map((parts) => (
          <Chip
            key={patternKey(parts)}
            label={parts.map(clocksText).join('\n')}
            spoken={parts.map(clocksText).join(', ')}
            selected={chosen !== null && patternKey(chosen) === patternKey(parts)}
            onPress={() => onChoose(parts)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}

export function NapChips({ onChoose }: { onChoose(parts: ClockSpan[], day: PlainDate): void }): ReactNode {
  return (
    <Labelled label="Just woke from a nap of">
      <Inline wrap>
        {NAP_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={`${minutes} min`}
            spoken={`Nap of ${minutes} min, just ended`}
            onPress={() => {
              const now = thisMinute();
              onChoose([clocksOf(napEnding(now, minutes))], dateOf(now));
            }}
          />
        ))}
      </Inline>
    </Labelled>
  );
}

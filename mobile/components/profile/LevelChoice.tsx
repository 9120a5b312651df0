import { EVERYDAY_LEVELS, type EverydayLevel } from '@driver-health/core/choices';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Labelled } from '@/components/ui/Labelled';
import { Row } from '@/components/ui/Row';
import { Touch } from '@/components/ui/Touch';

const LEVEL_WORDS: Record<EverydayLevel, { title: string; detail: string }> = {
  low: { title: 'Low', detail: 'Seated at work, and mostly seated after it' },
  medium: { title: 'Medium', detail: 'Seated at work, but on your feet for a few hours a day' },
  high: { title: 'High', detail: 'On your feet or doing physical work for much of the day' },
};

interface LevelChoiceProps {
  value: EverydayLevel | null;
  onChange(level: EverydayLevel): void;
  error?: string;
}

export function LevelChoice({ value, onChange, error }: LevelChoiceProps): ReactNode {
  return (
    <Labelled
      label="Activity level"
      hint="This is everyday movement, without the sport that you log. That is counted on top."
      error={error}
    >
      <Card flush role="radiogroup" aria-label="Activity level">
        {EVERYDAY_LEVELS.map((level, index) => (
          <Touch
            key={level}
            role="radio"
            aria-checked={level === value}
            aria-label={`${LEVEL_WORDS[level].title}: ${LEVEL_WORDS[level].detail}`}
            onPress={() => onChange(level)}
          >
            <Row
              {...LEVEL_WORDS[level]}
              divided={index > 0}
              icon={level === value ? 'radio-button-on' : 'radio-button-off'}
              iconTone={level === value ? 'accent' : 'quiet'}
            />
          </Touch>
        ))}
      </Card>
    </Labelled>
  );
}

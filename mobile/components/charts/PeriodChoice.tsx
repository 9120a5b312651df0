import type { ReactNode } from 'react';
import { Inline } from '@/components/ui/Layout';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';

interface PeriodChoiceProps {
  /** In days; Infinity for all of them. */
  periods: readonly number[];
  value: number;
  onChange(days: number): void;
}

/** Underlined words, quieter than the control that chooses the view. */
export function PeriodChoice({ periods, value, onChange }: PeriodChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <Inline wrap gap="xs" role="radiogroup" aria-label="Period" style={styles.choices}>
      {periods.map((days) => {
        const label = days === Infinity ? 'All' : `${days} days`;
        const chosen = days === value;
        return (
          <Touch
            key={days}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            style={[styles.choice, chosen && styles.chosen]}
            onPress={() => onChange(days)}
          >
            <Txt variant="label" tone={chosen ? 'ink' : 'quiet'} maxScale={1.3} centered>
              {label}
            </Txt>
          </Touch>
        );
      })}
    </Inline>
  );
}

const useStyles = themedSheet((palette) => ({
  choices: { marginTop: -12 },
  choice: {
    flexGrow: 1,
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 2,
    borderBottomColor: palette.track,
  },
  chosen: { borderBottomColor: palette.ink },
}));

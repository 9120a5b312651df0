import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { Labelled } from './Labelled';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface SegmentedProps<T> {
  label: string;
  /** Shows the label above, as a form field does. Screen readers get it either way. */
  captioned?: boolean;
  options: readonly { value: T; label: string }[];
  value: T | null;
  onChange(value: T): void;
  hint?: string;
  error?: string;
}

export function Segmented<T extends string | number>(props: SegmentedProps<T>): ReactNode {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <Labelled label={props.captioned ? label : undefined} hint={props.hint} error={props.error}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touch
              key={option.value}
              role="radio"
              aria-checked={chosen}
              aria-label={option.label}
              onPress={() => onChange(option.value)}
              style={[styles.segment, chosen && styles.chosen]}
            >
              <Txt variant="label" tone={chosen ? 'onAccent' : 'quiet'} centered>
                {option.label}
              </Txt>
            </Touch>
          );
        })}
      </View>
    </Labelled>
  );
}

const useStyles = themedSheet((palette) => ({
  // Wrapping keeps every choice whole when the text is enlarged.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  segment: { flexGrow: 1, paddingHorizontal: SPACE.sm, borderRadius: CORNER.chip },
  chosen: { backgroundColor: palette.accent },
}));

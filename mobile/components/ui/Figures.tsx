import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE } from '@/constants/metrics';
import type { Tone } from '@/constants/palette';
import { themedSheet } from '@/context/AppearanceContext';
import { Txt } from './Txt';

export interface Figure {
  value: string;
  label: string;
  tone?: Tone;
}

/** A strip of figures over their names; on the accent wash where it previews what will be saved. */
export function Figures({ figures, washed }: { figures: readonly Figure[]; washed?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.strip, washed && styles.washed]}>
      {figures.map(({ value, label, tone }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
          <Txt variant="heading" tone={tone} centered>
            {value}
          </Txt>
          <Txt variant="caption" centered>
            {label}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  washed: { padding: 12, borderRadius: CORNER.control, backgroundColor: palette.wash },
  figure: { flexGrow: 1, flexShrink: 1 },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Touch } from './Touch';

interface ToggleRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  divided?: boolean;
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the switch, since the platform's own is too small for a thumb. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const lever = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.knob, value && styles.knobOn]} />
    </View>
  );
  return (
    <Touch
      role="switch"
      aria-checked={value}
      aria-label={row.title}
      accessibilityHint={row.detail}
      onPress={() => onChange(!value)}
    >
      <Row {...row} trailing={lever} />
    </Touch>
  );
}

const useStyles = themedSheet((palette) => ({
  track: {
    width: 50,
    padding: 2,
    marginRight: SPACE.sm,
    borderRadius: CORNER.round,
    borderWidth: 1.5,
    borderColor: palette.fieldOutline,
  },
  trackOn: { backgroundColor: palette.accent, borderColor: palette.accent, alignItems: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: CORNER.round, backgroundColor: palette.fieldOutline },
  knobOn: { backgroundColor: palette.onAccent },
}));

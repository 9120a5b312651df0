import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { Icon, type IconName } from './Icon';
import { Touch, type PressHandler } from './Touch';
import { Txt } from './Txt';

interface ChipProps {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Given as true or false, the chip is one of a set of choices; left out, it is a plain action. */
  selected?: boolean;
  spoken?: string;
  onPress: PressHandler;
}

export function Chip({ label, detail, icon, selected, spoken, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'ink';
  return (
    <Touch
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={spoken ?? (detail ? `${label}, ${detail}` : label)}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} tone="accent" />}
      <View style={styles.text}>
        <Txt variant="label" tone={tone} centered>
          {label}
        </Txt>
        {detail !== undefined && (
          <Txt variant="caption" tone={selected ? 'accent' : 'quiet'} centered>
            {detail}
          </Txt>
        )}
      </View>
    </Touch>
  );
}

const useStyles = themedSheet((palette) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.control,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  text: { flexShrink: 1 },
  selected: { backgroundColor: palette.wash, borderColor: palette.accent },
}));

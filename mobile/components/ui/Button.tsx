import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, SPACE } from '@/constants/metrics';
import type { Tone } from '@/constants/palette';
import { themedSheet, usePalette } from '@/context/AppearanceContext';
import { Icon, type IconName } from './Icon';
import { Touch, type PressHandler } from './Touch';
import { Txt } from './Txt';

const TONES = {
  main: 'onAccent',
  partner: 'ink',
  tinted: 'accent',
  danger: 'error',
  link: 'accent',
} as const;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  kind?: keyof typeof TONES;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Its share of a row of buttons. */
  flex?: number;
  /** What a screen reader says, where the label alone is unclear. */
  spoken?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  kind = 'main',
  icon,
  busy,
  disabled,
  flex,
  spoken,
  style,
  onPress,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  return (
    <Touch
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[kind], flex !== undefined && { flex }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Txt variant="strong" tone={tone} centered maxScale={1.5} style={styles.label}>
        {label}
      </Txt>
    </Touch>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  tone = 'accent',
  size = 22,
  style,
  ...touch
}: IconButtonProps): ReactNode {
  return (
    <Touch aria-label={label} style={[useStyles().iconOnly, style]} {...touch}>
      <Icon name={icon} size={size} tone={touch.disabled ? 'quiet' : tone} />
    </Touch>
  );
}

const useStyles = themedSheet((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.control,
  },
  label: { flexShrink: 1 },
  main: { backgroundColor: palette.accent },
  partner: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.outline },
  tinted: { backgroundColor: palette.wash, borderWidth: 1.5, borderColor: palette.accent },
  danger: { backgroundColor: palette.errorWash },
  link: {},
  iconOnly: { alignItems: 'center' },
}));

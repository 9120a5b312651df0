import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '@/constants/metrics';

export type PressHandler = () => unknown;

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** While a promise that it returns is pending, further taps are ignored. */
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

let lastPressed: object | undefined;

/** A browser changes screens at once, so a double tap's second half can land on a control that just appeared. */
function isStraySecondTap(control: object, event?: GestureResponderEvent): boolean {
  const { detail: tapCount = 1 } = (event?.nativeEvent ?? {}) as { detail?: number };
  if (tapCount > 1 && control !== lastPressed) return true;
  lastPressed = control;
  return false;
}

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export function Touch({ onPress, style, disabled, ...pressable }: TouchProps): ReactNode {
  const busy = useRef(false);
  const press = (event?: GestureResponderEvent): void => {
    if (isStraySecondTap(busy, event) || busy.current) return;
    const outcome = onPress();
    if (!(outcome instanceof Promise)) return;
    busy.current = true;
    void outcome.finally(() => {
      busy.current = false;
    });
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});

import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * How much of the screen's foot the keyboard covers. `KeyboardAvoidingView` would miss a keyboard that is
 * open already, as when one step of a sheet follows another.
 */
export function useKeyboardCover(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics()!.height : 0));
  useEffect(() => {
    // Only iOS tells ahead. A page that appears while its keyboard slides hears the later event alone.
    const listeners = (['Will', 'Did'] as const).flatMap((when) => [
      Keyboard.addListener(`keyboard${when}Show`, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(`keyboard${when}Hide`, () => setHeight(0)),
    ]);
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  // Android measures the keyboard without the navigation bar under it.
  return height > 0 && Platform.OS === 'android' ? height + bottom : Math.max(0, height);
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GradientProps } from './gradientProps';

/** Expo's gradient measures itself and renders again whenever it comes into view. CSS needs neither. */
export function Gradient({ from, to, until = 1, style }: GradientProps): ReactNode {
  return <View style={[style, { backgroundImage: `linear-gradient(${from}, ${to} ${until * 100}%)` }]} />;
}

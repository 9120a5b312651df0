import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { GradientProps } from './gradientProps';

export function Gradient({ from, to, until = 1, style }: GradientProps): ReactNode {
  return <LinearGradient colors={[from, to]} locations={[0, until]} style={style} />;
}

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/context/AppearanceContext';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration only: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  tone = 'quiet',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return (
    <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden style={{ minWidth: size }} />
  );
}

import type { PlainDate } from '@driver-health/core/time/dates';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PickerButtonProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by mode. */
  value: string;
  max?: PlainDate;
  onChange(value: string): void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

import type { StyleProp, ViewStyle } from 'react-native';

/** A blend of two colours, from the top down. */
export interface GradientProps {
  from: string;
  to: string;
  /** The share of the height at which `to` is reached. */
  until?: number;
  style: StyleProp<ViewStyle>;
}

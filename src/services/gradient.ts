import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** A vertical gradient. */
export interface GradientProps {
  colors: string[];
  /** One offset from 0 to 1 per colour; evenly spaced when absent. */
  locations?: number[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

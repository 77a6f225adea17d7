import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

interface IndicatorProps<Value> {
  value: Value;
  activeValue: DerivedValue<Value | null>;
  inactiveOpacity?: number;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * Opaque while `activeValue` equals `value`. Every state of the count is laid
 * out in advance, so a tick changes only opacities, on the UI thread.
 */
export function Indicator<Value>({
  value,
  activeValue,
  inactiveOpacity = 0,
  style,
  ...viewProps
}: IndicatorProps<Value>): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: activeValue.get() === value ? 1 : inactiveOpacity,
  }));
  return <Animated.View {...viewProps} style={[style, opacityStyle]} />;
}

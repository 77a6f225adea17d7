import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../gradient';

/**
 * On iOS, Fabric's interop layer shrinks a legacy view by its padding and then
 * offsets its children again, so the library's view is only a background.
 */
export function PhoneGradient({
  style,
  children,
  ...gradientProps
}: GradientProps): ReactElement {
  return (
    <View style={style}>
      <LinearGradient {...gradientProps} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {createTouchDelayMeter} from '../../domain/count/touchDelay';

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

interface InstantButtonProps {
  testID?: string;
  disabled: boolean;
  /** `delayMs` is how long ago the finger landed. */
  onTouch(delayMs: number): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fires as each finger lands. `Pressable` ignores a second finger. */
export function InstantButton({
  testID,
  disabled,
  onTouch,
  style,
  children,
}: InstantButtonProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const [measureDelay] = useState(createTouchDelayMeter);
  return (
    <View
      accessible
      role="button"
      testID={testID}
      aria-disabled={disabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={disabled ? undefined : () => onTouch(0)}
      onStartShouldSetResponder={() => !disabled}
      onResponderStart={({nativeEvent}) => {
        onTouch(measureDelay(nativeEvent.timestamp, Date.now()));
        setIsPressed(true);
      }}
      onResponderEnd={() => setIsPressed(false)}
      onResponderTerminate={() => setIsPressed(false)}
      style={[
        styles.button,
        style,
        isPressed && styles.pressed,
        disabled && styles.disabled,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  pressed: {opacity: 0.7, transform: [{scale: 0.98}]},
  disabled: {opacity: 0.4},
});

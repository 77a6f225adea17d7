import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

interface InstantButtonProps {
  testID?: string;
  disabled: boolean;
  onTouch(): void;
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
  return (
    <View
      accessible
      role="button"
      testID={testID}
      aria-disabled={disabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={disabled ? undefined : () => onTouch()}
      onStartShouldSetResponder={() => !disabled}
      onResponderStart={() => {
        onTouch();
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

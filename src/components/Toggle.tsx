import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ToggleSwitch from 'toggle-switch-react-native';
import {usePalette} from '../hooks/usePalette';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';

interface ToggleProps {
  label: string;
  description?: string;
  icon?: IconName;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the touch target; the switch only displays the state. */
export function Toggle({
  label,
  description,
  icon,
  isOn,
  disabled,
  onChange,
}: ToggleProps): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={label}
      subtitle={description}
      icon={icon}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          importantForAccessibility="no-hide-descendants"
          style={styles.indicator}>
          <ToggleSwitch
            isOn={isOn}
            onToggle={onChange}
            onColor={palette.accent}
            offColor={palette.outline}
            circleColor={palette.surface}
            animationSpeed={140}
            useNativeDriver={false}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});

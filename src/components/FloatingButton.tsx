import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../utils/sizes';
import {FIXED_COLORS} from '../utils/themes';
import {IconButton} from './IconButton';

interface FloatingButtonProps {
  label: string;
  onPress(): void;
}

/** The + button. Lists under it pad by `FLOATING_BUTTON_CLEARANCE`. */
export function FloatingButton({
  label,
  onPress,
}: FloatingButtonProps): ReactElement {
  return (
    <IconButton
      icon="plus"
      variant="primary"
      size={60}
      label={label}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    boxShadow: `0 8px 18px -8px ${FIXED_COLORS.scrim}`,
  },
});

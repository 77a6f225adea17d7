import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../hooks/createStylesHook';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../utils/sizes';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes the chip a checkbox, unless `role` says otherwise. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  isSelected,
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      {...touchableProps}
      style={[styles.target, style]}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText
          variant="caption"
          tone={tone}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  selected: {backgroundColor: palette.accent, borderColor: palette.accent},
  label: {flexShrink: 1, fontSize: 13},
}));

import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {createStylesHook} from '../hooks/createStylesHook';
import {usePalette} from '../hooks/usePalette';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../utils/sizes';
import {AppText, type Tone} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'onDanger',
  plainDanger: 'danger',
} satisfies Record<string, Tone>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  isBusy?: boolean;
  isCompact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  isCompact = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <AppText variant="label" tone={tone} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, gap: 6},
  primary: {backgroundColor: palette.accent},
  secondary: {backgroundColor: palette.accentSoft},
  plain: {},
  danger: {backgroundColor: palette.danger},
  plainDanger: {},
  label: {flexShrink: 1},
}));

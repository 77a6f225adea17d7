import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {createStylesHook} from '../hooks/createStylesHook';
import {usePalette} from '../hooks/usePalette';
import {FONTS} from '../utils/fonts';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../utils/sizes';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}>
        {icon && <Icon name={icon} tone="textMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.textMuted}
          cursorColor={palette.accent}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {message ? (
        <AppText
          variant="caption"
          role={error ? 'alert' : undefined}
          tone={error ? 'danger' : 'textMuted'}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  focused: {
    borderColor: palette.accent,
    boxShadow: `0 0 0 1px ${palette.accent}`,
  },
  invalid: {
    borderColor: palette.danger,
    boxShadow: `0 0 0 1px ${palette.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 6,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: 15,
    color: palette.text,
  },
  multiline: {minHeight: 104, paddingTop: SPACING.md, verticalAlign: 'top'},
}));

import type {ReactElement} from 'react';
import {createStylesHook} from '../hooks/createStylesHook';
import {MIN_TOUCH_SIZE, RADIUS} from '../utils/sizes';
import type {Tone} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const ICON_TONES = {
  plain: 'text',
  muted: 'text',
  secondary: 'accent',
  primary: 'onAccent',
} satisfies Record<string, Tone>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof ICON_TONES;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        {width: size, height: size},
        style,
      ]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.54)}
        tone={ICON_TONES[variant]}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  plain: {},
  muted: {backgroundColor: palette.surfaceMuted},
  secondary: {backgroundColor: palette.accentSoft},
  primary: {backgroundColor: palette.accent},
}));

import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../hooks/createStylesHook';
import {RADIUS} from '../utils/sizes';
import type {Tone} from './AppText';
import {Icon, type IconName} from './Icon';

interface IconDiscProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconDisc({
  icon,
  size = 42,
  tone = 'accent',
}: IconDiscProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.disc,
        tone === 'accent' && styles.accent,
        {width: size, height: size},
      ]}>
      <Icon name={icon} size={Math.round(size * 0.52)} tone={tone} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceMuted,
  },
  accent: {backgroundColor: palette.accentSoft},
}));

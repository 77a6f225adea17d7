import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {usePalette} from '../hooks/usePalette';

export function LogoMark({size}: {size: number}): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G
          transform="rotate(8 24 24)"
          fill="none"
          stroke={palette.accent}
          strokeWidth={5}>
          <Circle cx={24} cy={14.5} r={7.5} />
          <Circle cx={24} cy={32} r={10} />
        </G>
        <Circle cx={39} cy={8} r={3} fill={palette.text} />
      </Svg>
    </View>
  );
}

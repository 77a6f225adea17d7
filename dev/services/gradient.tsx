import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import type {GradientProps} from '../../src/services/gradient';

export function BrowserGradient({
  colors,
  locations,
  style,
  children,
}: GradientProps): ReactElement {
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const background = {
    backgroundImage: `linear-gradient(${stops.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, background]}>{children}</View>;
}

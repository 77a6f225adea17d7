import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../../hooks/createStylesHook';
import {RADIUS} from '../../utils/sizes';

interface StackedBarProps {
  /** Each `fraction` is a share of the bar's width, from 0 to 1. */
  segments: {fraction: number; color: string}[];
}

/** Decorative: the text beside it states the values. */
export function StackedBar({segments}: StackedBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(({fraction, color}) => (
        <View
          key={color}
          style={[
            styles.segment,
            {width: `${fraction * 100}%`, backgroundColor: color},
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: {
    height: 12,
    gap: 2,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceMuted,
  },
  segment: {flexShrink: 1},
}));

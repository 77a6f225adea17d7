import range from 'lodash/range';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {CountSection} from '../../domain/count/types';
import {createStylesHook} from '../../hooks/createStylesHook';
import {RADIUS} from '../../utils/sizes';
import {Indicator} from './Indicator';
import type {DisplayedCount} from './useDisplayedCount';

interface CycleRowProps {
  count: DisplayedCount;
  section: CountSection;
  height: number;
}

/** One cell per count of the cycle. Silent counts are outlined. */
export function CycleRow({
  count,
  section,
  height,
}: CycleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, {height}]}>
      {range(1, section.beatsPerCount + 1).map(value => (
        <View
          key={value}
          style={[
            styles.cell,
            section.silentCounts?.includes(value)
              ? styles.silent
              : styles.sounded,
          ]}>
          <Indicator
            value={value}
            activeValue={count.numeral}
            style={styles.highlight}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {flexDirection: 'row', gap: 3},
  cell: {flex: 1, overflow: 'hidden', borderRadius: RADIUS.pill},
  sounded: {backgroundColor: palette.divider},
  silent: {borderWidth: 1, borderColor: palette.outline},
  highlight: {flex: 1, backgroundColor: palette.accent},
}));

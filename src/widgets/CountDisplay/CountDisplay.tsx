import uniq from 'lodash/uniq';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {CountSection} from '../../domain/count/types';
import {SPACING} from '../../utils/sizes';
import type {Clock} from '../Player';
import {CountDetails} from './CountDetails';
import {Numeral} from './Numeral';
import {Syllables} from './Syllables';
import {useDisplayedCount} from './useDisplayedCount';

const NUMERAL_SIZES = {large: 148, compact: 40};
/** Leaves room for the syllables beside counts of 10 and above. */
const TWO_DIGIT_SCALE = 0.8;

interface CountDisplayProps {
  clock: Clock;
  sections: readonly CountSection[];
  size?: keyof typeof NUMERAL_SIZES;
  /** Overrides the numeral's font size. */
  numeralSize?: number;
  style?: StyleProp<ViewStyle>;
}

function CountDisplayView({
  clock,
  sections,
  size = 'large',
  numeralSize = NUMERAL_SIZES[size],
  style,
}: CountDisplayProps): ReactElement {
  const count = useDisplayedCount(clock, sections);
  const isLarge = size === 'large';
  const maxCount = Math.max(
    0,
    ...sections.map(section => section.beatsPerCount),
  );
  const fontSize = numeralSize * (maxCount < 10 ? 1 : TWO_DIGIT_SCALE);
  const subdivisions = uniq(
    sections.map(section => section.subdivision),
  ).filter(subdivision => subdivision !== 'none');
  const syllables = subdivisions.length > 0 && (
    <Syllables
      count={count}
      subdivisions={subdivisions}
      fontSize={Math.round(fontSize * (isLarge ? 0.3 : 0.4))}
    />
  );

  return (
    <View
      testID="count-display"
      style={[styles.row, isLarge && styles.large, style]}>
      <Numeral count={count} maxCount={maxCount} fontSize={fontSize} />
      {!isLarge && syllables}
      <CountDetails
        clock={clock}
        sections={sections}
        count={count}
        isLarge={isLarge}>
        {isLarge && syllables}
      </CountDetails>
    </View>
  );
}

export const CountDisplay = memo(CountDisplayView);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  large: {gap: SPACING.sm},
});

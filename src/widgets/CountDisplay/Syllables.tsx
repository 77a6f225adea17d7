import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components';
import {SUBDIVISION_SYLLABLES} from '../../domain/count/countAt';
import type {Subdivision} from '../../domain/count/types';
import {FONTS} from '../../utils/fonts';
import {Indicator} from './Indicator';
import type {DisplayedCount} from './useDisplayedCount';

const INACTIVE_OPACITY = 0.25;

interface SyllablesProps {
  count: DisplayedCount;
  /** Every subdivision in the piece. */
  subdivisions: Subdivision[];
  fontSize: number;
}

/** "&", "& a" or "e & a", with the current syllable highlighted. */
export function Syllables({
  count,
  subdivisions,
  fontSize,
}: SyllablesProps): ReactElement {
  const maxLength = Math.max(
    0,
    ...subdivisions.map(
      subdivision => SUBDIVISION_SYLLABLES[subdivision].length,
    ),
  );
  const syllableWidth = fontSize * 0.95;
  const lineHeight = fontSize * 1.5;

  return (
    <View
      aria-hidden
      style={{width: maxLength * syllableWidth, height: lineHeight}}>
      {subdivisions.map(subdivision => (
        <Indicator
          key={subdivision}
          value={subdivision}
          activeValue={count.subdivision}
          style={styles.row}>
          {SUBDIVISION_SYLLABLES[subdivision].map((syllable, index) => (
            <Indicator
              key={syllable}
              testID="count-syllable"
              value={index + 1}
              activeValue={count.subdivisionIndex}
              inactiveOpacity={INACTIVE_OPACITY}
              style={{width: syllableWidth}}>
              <AppText
                allowFontScaling={false}
                tone="accent"
                align="center"
                style={[styles.text, {fontSize, lineHeight}]}>
                {syllable}
              </AppText>
            </Indicator>
          ))}
        </Indicator>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {position: 'absolute', flexDirection: 'row'},
  text: {fontFamily: FONTS.bold, includeFontPadding: false},
});

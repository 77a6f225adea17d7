import range from 'lodash/range';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {AppText} from '../../components';
import {FONTS} from '../../utils/fonts';
import {Indicator} from './Indicator';
import type {DisplayedCount} from './useDisplayedCount';

const QUIET_OPACITY = 0.5;
/** Poppins Bold's widest digit and natural line, as shares of the font size. */
const DIGIT_WIDTH = 0.72;
const LINE_HEIGHT = 1.5;

interface NumeralProps {
  count: DisplayedCount;
  maxCount: number;
  fontSize: number;
}

/** Gives the numeral to screen readers. Nothing visible waits for its render. */
function NumeralLabel({
  numeral,
}: Pick<DisplayedCount, 'numeral'>): ReactElement {
  const {t} = useTranslation();
  const [value, setValue] = useState<number | null>(null);
  useAnimatedReaction(
    () => numeral.get(),
    (currentValue, previousValue) => {
      if (currentValue !== previousValue) {
        scheduleOnRN(setValue, currentValue);
      }
    },
  );
  return (
    <View
      accessible
      role="timer"
      aria-label={
        value === null ? t('player.noCount') : t('player.countValue', {value})
      }
      style={StyleSheet.absoluteFill}
    />
  );
}

export function Numeral({
  count: {numeral, isQuiet},
  maxCount,
  fontSize,
}: NumeralProps): ReactElement {
  const quietStyle = useAnimatedStyle(() => ({
    opacity: isQuiet.get() ? QUIET_OPACITY : 1,
  }));
  const lineHeight = fontSize * LINE_HEIGHT;
  const width = fontSize * DIGIT_WIDTH * (maxCount < 10 ? 1 : 1.6);
  // iOS clips glyphs to a shortened line, so the full line overflows the box.
  const linePosition = {top: (fontSize - lineHeight) / 2, height: lineHeight};

  return (
    <View style={{width, height: fontSize}}>
      <Animated.View aria-hidden style={[styles.digits, quietStyle]}>
        {[null, ...range(1, maxCount + 1)].map(value => (
          <Indicator
            key={value ?? 'rest'}
            testID="count-numeral"
            value={value}
            activeValue={numeral}
            style={[styles.line, linePosition]}>
            <AppText
              allowFontScaling={false}
              align="center"
              tone={value === 1 ? 'accent' : 'text'}
              style={[styles.text, {fontSize, lineHeight}]}>
              {value ?? '-'}
            </AppText>
          </Indicator>
        ))}
      </Animated.View>
      <NumeralLabel numeral={numeral} />
    </View>
  );
}

const styles = StyleSheet.create({
  digits: {flex: 1, pointerEvents: 'none'},
  line: {position: 'absolute', left: 0, right: 0},
  text: {fontFamily: FONTS.bold, includeFontPadding: false},
});

import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../hooks/usePalette';
import {MIN_TOUCH_SIZE, SPACING} from '../utils/sizes';
import {ADJUST_ACTIONS, getAdjustDirection} from './adjustActions';
import {AppText} from './AppText';

interface LabeledSliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue(value: number): string;
  /** Called on release. The thumb snaps back unless `value` then changes. */
  onCommit(value: number): void;
  /** Displayed after the label. */
  badge?: ReactNode;
}

export function LabeledSlider({
  label,
  value,
  min,
  max,
  step,
  formatValue,
  onCommit,
  badge,
}: LabeledSliderProps): ReactElement {
  const palette = usePalette();
  const [draftValue, setDraftValue] = useState<number | null>(null);
  const displayedValue = draftValue ?? value;

  /** Native sliders report single-precision values, such as 0.550000012. */
  function normalizeValue(rawValue: number): number {
    return clamp(round(rawValue, 4), min, max);
  }

  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <AppText variant="label" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
        {badge}
        <AppText
          variant="label"
          tone="accent"
          align="right"
          maxFontSizeMultiplier={1.4}
          style={styles.value}>
          {formatValue(displayedValue)}
        </AppText>
      </View>
      <View
        accessible
        role="slider"
        aria-label={label}
        // A percentage, because native accessibility values must be integers.
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((100 * (displayedValue - min)) / (max - min))}
        aria-valuetext={formatValue(displayedValue)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={event =>
          onCommit(normalizeValue(value + getAdjustDirection(event) * step))
        }>
        <View aria-hidden>
          <Slider
            tapToSeek
            value={displayedValue}
            minimumValue={min}
            maximumValue={max}
            step={step}
            minimumTrackTintColor={palette.accent}
            maximumTrackTintColor={palette.outline}
            thumbTintColor={palette.accent}
            onValueChange={rawValue => setDraftValue(normalizeValue(rawValue))}
            onSlidingComplete={rawValue => {
              setDraftValue(normalizeValue(rawValue));
              onCommit(normalizeValue(rawValue));
              // The thumb moves only when its prop changes, so the draft renders first.
              setTimeout(() => setDraftValue(null));
            }}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  value: {flex: 1},
  slider: {height: MIN_TOUCH_SIZE},
});

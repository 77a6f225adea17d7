import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../hooks/createStylesHook';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../utils/sizes';
import {AppText} from './AppText';
import type {ChoiceProps} from './ChoiceChips';
import {Touchable} from './Touchable';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              variant="label"
              align="center"
              tone={isSelected ? 'onAccent' : 'textMuted'}
              maxFontSizeMultiplier={1.25}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surface,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: palette.surface,
  },
  selected: {backgroundColor: palette.accent},
}));

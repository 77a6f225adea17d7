import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, Touchable} from '../../../components';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {MIN_TOUCH_SIZE, RADIUS} from '../../../utils/sizes';

interface CountButtonsProps {
  label: string;
  role: 'button' | 'checkbox' | 'radio';
  counts: readonly number[];
  selectedCounts?: readonly number[];
  disabled?: boolean;
  getCountLabel(count: number): string;
  onPress(count: number): void;
}

export function CountButtons({
  label,
  role,
  counts,
  selectedCounts,
  disabled,
  getCountLabel,
  onPress,
}: CountButtonsProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
        style={styles.row}>
        {counts.map(count => {
          const isSelected = selectedCounts?.includes(count);
          return (
            <Touchable
              key={count}
              role={role}
              aria-label={getCountLabel(count)}
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => onPress(count)}
              style={styles.target}>
              <View style={[styles.disc, isSelected && styles.selected]}>
                <AppText
                  variant="label"
                  tone={isSelected ? 'onAccent' : 'text'}
                  maxFontSizeMultiplier={1.4}>
                  {count}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 2,
    marginHorizontal: -2,
  },
  target: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2},
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceMuted,
  },
  selected: {backgroundColor: palette.accent},
}));

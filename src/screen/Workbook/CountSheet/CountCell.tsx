import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Icon, Touchable, type Tone} from '../../../components';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {MIN_TOUCH_SIZE, RADIUS} from '../../../utils/sizes';

interface CountCellProps {
  rowLabel: string;
  count: number;
  isSilent: boolean;
  hasNotes: boolean;
  hasCue: boolean;
  isCurrent: boolean;
  isSelected: boolean;
  onPress(count: number): void;
}

function CountCellView({
  rowLabel,
  count,
  isSilent,
  hasNotes,
  hasCue,
  isCurrent,
  isSelected,
  onPress,
}: CountCellProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const restingTone: Tone = hasNotes ? 'accent' : 'textMuted';
  const tone = isCurrent ? 'onAccent' : restingTone;
  return (
    <Touchable
      aria-label={t(isCurrent ? 'countSheet.currentCell' : 'countSheet.cell', {
        row: rowLabel,
        number: count,
      })}
      onPress={() => onPress(count)}
      style={styles.target}>
      <View
        style={[
          styles.cell,
          hasNotes && styles.written,
          isCurrent && styles.current,
          isSelected && styles.selected,
        ]}>
        <AppText
          variant={hasNotes || isCurrent ? 'heading' : 'body'}
          tone={tone}
          maxFontSizeMultiplier={1.3}>
          {isSilent ? `(${count})` : count}
        </AppText>
        {hasCue && (
          <View style={styles.cue}>
            <Icon name="flash" size={12} tone={tone} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

export const CountCell = memo(CountCellView);

const useStyles = createStylesHook(palette => ({
  target: {flex: 1, minHeight: MIN_TOUCH_SIZE},
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 2,
    borderRadius: RADIUS.sm + 2,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  written: {
    borderColor: palette.accentSoft,
    backgroundColor: palette.accentSoft,
  },
  current: {borderColor: palette.accent, backgroundColor: palette.accent},
  selected: {borderWidth: 2, borderColor: palette.text},
  cue: {position: 'absolute', top: 1, right: 0},
}));

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Icon} from '../../components';
import {findEditedIndex, setCountOne} from '../../domain/count/beatEdits';
import {createStylesHook} from '../../hooks/createStylesHook';
import {RADIUS, SPACING} from '../../utils/sizes';
import type {Playback} from '../../widgets/Player';
import {InstantButton} from './InstantButton';
import type {CountEditing} from './useCountEditing';
import type {TapAlong} from './useTapAlong';

const TEXT_PROPS = {
  align: 'center',
  selectable: false,
  maxFontSizeMultiplier: 1.3,
} as const;

interface TapPadProps {
  playback: Playback;
  editing: CountEditing;
  tapAlong: TapAlong;
  minHeight: number;
}

export function TapPad({
  playback: {clock, isPlaying, status},
  editing: {grid, pendingEdit, submitEdit},
  tapAlong: {isTapping, isFitted, tapCount, handleTap},
  minHeight,
}: TapPadProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();

  function getCaptions(): [title: string, hint: string] {
    if (isTapping) {
      const index = findEditedIndex(grid.sections, clock.getPositionMs());
      return [
        isFitted && !pendingEdit
          ? t('common.bpmValue', {bpm: grid.sections[index].bpm})
          : t('countEditor.pad.collecting'),
        t('countEditor.pad.tapCount', {count: tapCount}),
      ];
    }
    if (!isPlaying && !grid.isFreeClock) {
      return [t('countEditor.pad.paused'), t('countEditor.pad.pausedHint')];
    }
    return [
      t('countEditor.pad.label'),
      isFitted && !grid.isFreeClock
        ? t('countEditor.pad.refineHint')
        : t('countEditor.pad.readyHint'),
    ];
  }

  const [title, hint] = getCaptions();
  return (
    <View style={[styles.row, {minHeight}]}>
      <InstantButton
        disabled={status === 'error'}
        onTouch={() => submitEdit(setCountOne(grid, clock.getPositionMs()))}
        style={styles.oneButton}>
        <Icon name="numeric-1-circle" size={40} tone="accent" />
        <AppText {...TEXT_PROPS} variant="caption" tone="accent">
          {t('countEditor.setOne')}
        </AppText>
      </InstantButton>
      <InstantButton
        testID="tap-pad"
        disabled={status === 'error'}
        onTouch={handleTap}
        style={styles.pad}>
        <AppText {...TEXT_PROPS} variant="title" tone="onAccent">
          {title}
        </AppText>
        <AppText {...TEXT_PROPS} variant="caption" tone="onAccent">
          {hint}
        </AppText>
      </InstantButton>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {flexDirection: 'row', gap: SPACING.sm},
  oneButton: {
    width: 92,
    borderRadius: RADIUS.card,
    backgroundColor: palette.accentSoft,
  },
  pad: {
    flex: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: palette.accent,
  },
}));

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, IconButton} from '../../../components';
import {getMoveLink} from '../../../domain/link/moveLink';
import type {Move} from '../../../domain/move/types';
import {SPACING} from '../../../utils/sizes';
import {MovePreview} from '../../../widgets/MovePreview';
import {
  getMoveRange,
  getMoveSource,
  PlayButton,
  usePlayback,
} from '../../../widgets/Player';
import {DockFrame} from './DockFrame';

interface MoveDockProps {
  move: Move;
  onClose(): void;
}

export function MoveDock({move, onClose}: MoveDockProps): ReactElement {
  const {t} = useTranslation();
  const isPlayable = getMoveLink(move)?.kind !== 'page';
  const playback = usePlayback({
    source: getMoveSource(move),
    range: getMoveRange(move),
    autoPlay: isPlayable,
  });
  return (
    <DockFrame
      isInitiallyEnlarged
      stage={
        <MovePreview move={move} playback={playback} style={styles.fill} />
      }
      status={
        <View style={styles.status}>
          <AppText
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {move.name}
          </AppText>
          <AppText
            variant="caption"
            tone="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {t('workbook.player.notInRoutine')}
          </AppText>
        </View>
      }
      controls={
        <>
          <IconButton
            icon="close"
            label={t('workbook.player.backToRoutine')}
            onPress={onClose}
          />
          {isPlayable && <PlayButton playback={playback} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  status: {paddingHorizontal: SPACING.sm},
});

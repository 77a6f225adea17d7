import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Banner, Button, ScreenFrame} from '../../components';
import {isPrematureEnd} from '../../core/move/takes';
import type {MoveDraft} from '../../domain/move/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {RecordingEndReason} from '../../services/camera';
import {RADIUS, SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';
import {
  getMoveSource,
  MediaPlayer,
  PlayButton,
  Scrubber,
  usePlayback,
} from '../../widgets/Player';

interface TakeReviewProps {
  draft: MoveDraft;
  endReason: RecordingEndReason;
  onRetake(): void;
  onKeep(): void;
}

export function TakeReview({
  draft,
  endReason,
  onRetake,
  onKeep,
}: TakeReviewProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const isIncomplete = isPrematureEnd(endReason);
  // After an interruption the dancer may be on a call.
  const playback = usePlayback({
    source: getMoveSource(draft),
    autoPlay: !isIncomplete,
  });
  const {range, setLoop} = playback;
  useEffect(() => setLoop(range), [range, setLoop]);

  return (
    <ScreenFrame
      layout="stage"
      title={t('film.review.title')}
      onBack={navigation.goBack}>
      <View style={[styles.content, isLandscape && styles.landscapeContent]}>
        <MediaPlayer playback={playback} style={styles.video} />
        <View style={[styles.controls, isLandscape && styles.sideControls]}>
          {isIncomplete && (
            <Banner type="warning" message={t(`film.review.${endReason}`)} />
          )}
          <View style={styles.row}>
            <PlayButton playback={playback} />
            <Scrubber playback={playback} style={styles.fill} />
          </View>
          <View style={styles.row}>
            <Button
              variant="secondary"
              label={t('film.review.retake')}
              onPress={onRetake}
              style={styles.fill}
            />
            <Button
              label={t('film.review.keep')}
              onPress={onKeep}
              style={styles.fill}
            />
          </View>
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: SPACING.md, padding: SPACING.md},
  landscapeContent: {flexDirection: 'row'},
  video: {
    flex: 1,
    borderRadius: RADIUS.md,
    backgroundColor: FIXED_COLORS.video,
  },
  controls: {gap: SPACING.md},
  sideControls: {width: 280, justifyContent: 'flex-end'},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
});

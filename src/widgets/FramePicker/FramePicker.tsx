import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {AppText, Button, IconButton, Sheet} from '../../components';
import {formatPosition} from '../../domain/move/formatPosition';
import type {Move} from '../../domain/move/types';
import {RADIUS, SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';
import {
  getMoveRange,
  getMoveSource,
  MediaPlayer,
  useClockValue,
  usePlayback,
} from '../Player';
import {Filmstrip} from './Filmstrip';

const STEP_MS = 100;
const VIDEO_HEIGHT_FRACTION = 0.38;

interface FramePickerProps {
  move: Move;
  isOpen: boolean;
  onClose(): void;
  /** `atMs` is in the file's own time. Pass it to `storeFrame`, and close the sheet. */
  onPick(atMs: number): void;
}

interface FrameControlsProps extends Pick<FramePickerProps, 'move' | 'onPick'> {
  videoPath: string;
}

function FrameControls({
  move,
  videoPath,
  onPick,
}: FrameControlsProps): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const playback = usePlayback({
    source: getMoveSource(move),
    range: getMoveRange(move),
    initialPositionMs: move.inMs,
  });
  const {clock, seekTo} = playback;
  const stepIndex = useClockValue(clock, positionMs => {
    'worklet';
    return Math.round(positionMs / STEP_MS);
  });

  // An Android modal is a separate window, and needs its own gesture root.
  return (
    <GestureHandlerRootView style={styles.controls}>
      <MediaPlayer
        playback={playback}
        isMuted
        style={[styles.video, {height: height * VIDEO_HEIGHT_FRACTION}]}
      />
      <Filmstrip videoPath={videoPath} playback={playback} />
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          variant="muted"
          label={t('moveEditor.framePicker.earlier')}
          onPress={() => seekTo((stepIndex - 1) * STEP_MS)}
        />
        <AppText variant="heading" align="center" style={styles.position}>
          {formatPosition(stepIndex * STEP_MS)}
        </AppText>
        <IconButton
          icon="chevron-right"
          variant="muted"
          label={t('moveEditor.framePicker.later')}
          onPress={() => seekTo((stepIndex + 1) * STEP_MS)}
        />
      </View>
      <Button
        label={t('moveEditor.framePicker.confirm')}
        disabled={playback.status === 'error'}
        onPress={() => onPick(Math.round(clock.getPositionMs()))}
      />
    </GestureHandlerRootView>
  );
}

/** A sheet for choosing one frame inside the trim of a filmed or imported move. */
export function FramePicker({
  move,
  isOpen,
  onClose,
  onPick,
}: FramePickerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t('moveEditor.framePicker.title')}
      isOpen={isOpen}
      onClose={onClose}>
      {move.videoPath !== undefined && (
        <FrameControls move={move} videoPath={move.videoPath} onPick={onPick} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: {gap: SPACING.md},
  video: {borderRadius: RADIUS.md, backgroundColor: FIXED_COLORS.video},
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  position: {minWidth: 104},
});

import sortBy from 'lodash/sortBy';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Sheet} from '../../components';
import type {Routine} from '../../domain/routine/types';
import {useWakeLock} from '../../hooks/useWakeLock';
import {RADIUS, SPACING} from '../../utils/sizes';
import {
  getRoutineSource,
  MediaPlayer,
  PlayButton,
  Scrubber,
  usePlayback,
} from '../../widgets/Player';
import {RoutineStage} from '../../widgets/RoutineStage';

const STAGE_HEIGHT_RATIO = 0.5;

function RoutinePlayer({routine}: {routine: Routine}): ReactElement {
  const {height} = useWindowDimensions();
  const [firstClip] = sortBy(routine.clips, ['track', 'startMs']);
  const playback = usePlayback({
    source: getRoutineSource(routine),
    initialPositionMs: firstClip?.startMs,
    autoPlay: true,
  });
  useWakeLock();
  return (
    <>
      <RoutineStage
        routine={routine}
        playback={playback}
        track={firstClip?.track}
        style={[styles.stage, {height: height * STAGE_HEIGHT_RATIO}]}
      />
      <MediaPlayer playback={playback} />
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.controls}>
        <Scrubber playback={playback} style={styles.scrubber} />
        <PlayButton playback={playback} />
      </GestureHandlerRootView>
    </>
  );
}

interface RoutinePlayerSheetProps {
  /** Null closes the sheet. */
  routine: Routine | null;
  onClose(): void;
}

export function RoutinePlayerSheet({
  routine,
  onClose,
}: RoutinePlayerSheetProps): ReactElement {
  return (
    <Sheet
      title={routine?.name ?? ''}
      isOpen={routine !== null}
      onClose={onClose}>
      {routine && <RoutinePlayer routine={routine} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: {borderRadius: RADIUS.md},
  controls: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  scrubber: {flex: 1},
});

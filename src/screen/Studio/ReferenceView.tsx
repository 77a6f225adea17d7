import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CueFlash} from '../../widgets/CueFlash';
import {MovePreview} from '../../widgets/MovePreview';
import {MediaPlayer} from '../../widgets/Player';
import {RoutineStage} from '../../widgets/RoutineStage';
import type {ControlsProps} from './usePracticeControls';
import type {Reference} from './useReference';

export function ReferenceView({
  reference,
  controls: {playback, track},
}: ControlsProps & {reference: Reference}): ReactElement {
  if (reference.type === 'move') {
    return (
      <MovePreview
        move={reference.move}
        playback={playback}
        style={styles.fill}
      />
    );
  }
  return (
    <>
      <RoutineStage
        routine={reference.routine}
        playback={playback}
        track={track}
        style={styles.fill}
      />
      <MediaPlayer playback={playback} />
      <CueFlash clock={playback.clock} cues={reference.routine.cues} />
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});

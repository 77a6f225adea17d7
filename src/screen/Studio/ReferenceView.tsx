import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FIXED_COLORS} from '../../utils/themes';
import {MovePreview} from '../../widgets/MovePreview';
import {MediaPlayer} from '../../widgets/Player';
import {RoutineStage} from '../../widgets/RoutineStage';
import type {PracticeProps} from './usePractice';

export function ReferenceView({
  practice: {reference, controls, picture},
}: PracticeProps): ReactElement {
  const playerProps = {
    playback: controls.playback,
    style: styles.player,
    pictureStyle: picture.mirrorStyle,
  };
  if (reference.type === 'move') {
    return <MovePreview {...playerProps} move={reference.move} />;
  }
  return (
    <>
      <RoutineStage
        {...playerProps}
        routine={reference.routine}
        track={controls.track}
      />
      <MediaPlayer playback={controls.playback} />
    </>
  );
}

const styles = StyleSheet.create({
  // Transparent, so that a ghost does not darken the camera around its picture.
  player: {flex: 1, backgroundColor: FIXED_COLORS.clear},
});

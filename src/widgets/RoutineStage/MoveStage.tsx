import {useMemo, type ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {UNBOUNDED_RANGE} from '../../domain/clock/timeRange';
import type {Move} from '../../domain/move/types';
import type {Scene} from '../../domain/routine/scenes';
import type {Playback} from '../Player';
import {SceneView} from './SceneView';
import {useIsClockRunning} from './useIsClockRunning';

interface MoveStageProps {
  move: Move;
  playback: Playback;
  style?: StyleProp<ViewStyle>;
  pictureStyle?: StyleProp<ViewStyle>;
}

/** A second, muted picture of the move that `playback` plays, held to its clock. */
export function MoveStage({
  move,
  playback,
  style,
  pictureStyle,
}: MoveStageProps): ReactElement {
  const isClockRunning = useIsClockRunning(playback);
  const scene = useMemo<Scene>(
    () => ({
      ...UNBOUNDED_RANGE,
      sourceStartMs: 0,
      rate: 1,
      lapIndex: 0,
      clipId: move.id,
      playerKey: move.id,
      move,
    }),
    [move],
  );
  return (
    <View style={style}>
      <SceneView
        scene={scene}
        playback={playback}
        isClockRunning={isClockRunning}
        isCompact={false}
        pictureStyle={pictureStyle}
      />
    </View>
  );
}

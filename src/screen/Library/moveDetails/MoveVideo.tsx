import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import type {Move} from '../../../domain/move/types';
import {MovePreview} from '../../../widgets/MovePreview';
import {
  getMoveRange,
  getMoveSource,
  usePlayback,
} from '../../../widgets/Player';
import {LoopingPlayer} from '../LoopingPlayer';

const MIN_PICTURE_HEIGHT = 220;
const VIDEO_HEIGHT_FRACTION = 0.38;

export function MoveVideo({move}: {move: Move}): ReactElement {
  const {height: windowHeight} = useWindowDimensions();
  const playback = usePlayback({
    source: getMoveSource(move),
    range: getMoveRange(move),
  });
  const hasVideo = playback.source.kind !== 'silent' && !playback.error;
  const minHeight = Math.max(
    MIN_PICTURE_HEIGHT,
    hasVideo ? windowHeight * VIDEO_HEIGHT_FRACTION : 0,
  );

  return (
    <LoopingPlayer playback={playback} sections={move.sections}>
      <MovePreview move={move} playback={playback} style={{minHeight}} />
    </LoopingPlayer>
  );
}

import type {ReactElement} from 'react';
import type {Routine} from '../../../domain/routine/types';
import {MediaPlayer} from '../../../widgets/Player';
import {MoveDock} from './MoveDock';
import {RoutineDock} from './RoutineDock';
import type {Dock} from './useDock';

interface DockedPlayerProps {
  routine: Routine;
  dock: Dock;
  /** The music continues while the player is hidden. */
  isHidden: boolean;
}

export function DockedPlayer({
  routine,
  dock: {playback, track, move, closeMove},
  isHidden,
}: DockedPlayerProps): ReactElement {
  const content = move ? (
    <MoveDock key={move.id} move={move} onClose={closeMove} />
  ) : (
    <RoutineDock routine={routine} playback={playback} track={track} />
  );
  return (
    <>
      <MediaPlayer playback={playback} />
      {!isHidden && content}
    </>
  );
}

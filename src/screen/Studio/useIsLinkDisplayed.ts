import {useMemo} from 'react';
import {listTrackClips} from '../../domain/routine/clipEdits';
import {useAppSelector} from '../../hooks/useStore';
import {useClockValue} from '../../widgets/Player';
import type {PracticeControls} from './usePracticeControls';
import type {Reference} from './useReference';

/** Whether the reference, or a routine's current clip, is a link move. */
export function useIsLinkDisplayed(
  reference: Reference,
  {playback, track}: PracticeControls,
): boolean {
  const moves = useAppSelector(state => state.moves);
  const linkClips = useMemo(
    () =>
      reference.type === 'routine'
        ? listTrackClips(reference.routine.clips, track).filter(
            clip => moves[clip.moveId]?.sourceType === 'link',
          )
        : [],
    [moves, reference, track],
  );
  const isInLinkClip = useClockValue(playback.clock, positionMs => {
    'worklet';
    return linkClips.some(
      clip => positionMs >= clip.startMs && positionMs < clip.endMs,
    );
  });
  return reference.type === 'move'
    ? reference.move.sourceType === 'link'
    : isInLinkClip;
}

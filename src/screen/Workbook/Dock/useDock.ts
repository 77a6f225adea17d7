import min from 'lodash/min';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Move} from '../../../domain/move/types';
import type {Routine} from '../../../domain/routine/types';
import type {ChipReference} from '../../../domain/workbook/notes/markup';
import {findChipTarget} from '../../../domain/workbook/notes/seekTargets';
import {useAppSelector} from '../../../hooks/useStore';
import {showToast} from '../../../utils/toast';
import {
  getRoutineSource,
  usePlayback,
  type Playback,
} from '../../../widgets/Player';

export interface Dock {
  playback: Playback;
  track: number;
  /** A move that is not on the timeline, which plays instead of the routine. */
  move: Move | undefined;
  playChip(chip: ChipReference): void;
  closeMove(): void;
}

export function useDock(
  routine: Routine,
  isKeyboardOpen: boolean,
  dismissKeyboard: () => void,
  initialPositionMs?: number,
): Dock {
  const {t} = useTranslation();
  const moves = useAppSelector(state => state.moves);
  const playback = usePlayback({
    source: getRoutineSource(routine),
    initialPositionMs,
  });
  const [track, setTrack] = useState(
    () => min(routine.clips.map(clip => clip.track)) ?? 0,
  );
  const [moveId, setMoveId] = useState<string | null>(null);

  useEffect(() => {
    if (isKeyboardOpen) {
      setMoveId(null);
    }
  }, [isKeyboardOpen]);

  function playChip(chip: ChipReference): void {
    const target = findChipTarget(routine, chip);
    if (target) {
      setMoveId(null);
      setTrack(target.track ?? track);
      playback.seekTo(target.atMs);
      playback.play();
    } else if (chip.id in moves) {
      playback.pause();
      setMoveId(chip.id);
      dismissKeyboard();
    } else {
      showToast('info', t(`workbook.notes.chipMissing.${chip.type}`));
    }
  }

  return {
    playback,
    track,
    move: moveId ? moves[moveId] : undefined,
    playChip,
    closeMove: () => setMoveId(null),
  };
}

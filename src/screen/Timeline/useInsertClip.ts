import type {EditResult} from '../../domain/routine/editResult';
import type {Routine} from '../../domain/routine/types';
import {useServices} from '../../services/ServicesContext';
import type {ToolsProps} from './ToolRow';

type Insertion = (routine: Routine, clipId: string) => EditResult;

/** Returns a function that inserts a clip, selects it and scrolls to its start. */
export function useInsertClip({
  selection,
  playback,
  editRoutine,
}: ToolsProps): (insertion: Insertion) => void {
  const {createId} = useServices();
  return insertion => {
    const clipId = createId();
    const result = editRoutine(routine => insertion(routine, clipId));
    const clip =
      result.ok && result.routine.clips.find(({id}) => id === clipId);
    if (clip) {
      selection.selectItem(clip.id);
      playback.seekTo(clip.startMs);
    }
  };
}

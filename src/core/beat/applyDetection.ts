import type {CountSection} from '../../domain/count/types';
import {
  selectCountedRecord,
  updateCounts,
  type CountOwner,
  type Counts,
} from '../counts/countOwner';
import type {AppThunk} from '../store';

/** A move that was cut from `videoPath` during detection had no counts to copy. */
function fillUncountedMoves(videoPath: string, counts: Counts): AppThunk {
  return (dispatch, getState) => {
    for (const ownerType of ['move', 'moveDraft'] as const) {
      const records = getState()[ownerType === 'move' ? 'moves' : 'moveDrafts'];
      for (const move of Object.values(records)) {
        if (move.videoPath === videoPath && move.countSource === 'default') {
          dispatch(updateCounts({ownerType, ownerId: move.id}, counts));
        }
      }
    }
  };
}

/** Returns false, and leaves the owner unchanged, when it has manual counts. */
export function applyDetection(
  owner: CountOwner,
  mediaPath: string,
  sections: CountSection[],
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const counts: Counts = {sections, countSource: 'detected'};
    const record = selectCountedRecord(getState(), owner);
    const hasManualCounts =
      record?.countSource === 'manual' && record.sections.length > 0;
    if (!hasManualCounts) {
      dispatch(updateCounts(owner, counts));
    }
    dispatch(fillUncountedMoves(mediaPath, counts));
    return !hasManualCounts;
  };
}

import {saveMoveDraft} from '../slices/moveDrafts.slice';
import {addRecords} from '../actions';
import type {Move} from '../../domain/move/types';
import type {AppThunk} from '../store';

/** Records that `linkUrl` is not media, on every move and draft that uses it. */
export function markPageLink(linkUrl: string): AppThunk {
  return (dispatch, getState) => {
    const markRecords = (records: Record<string, Move>): Move[] =>
      Object.values(records)
        .filter(record => record.linkUrl === linkUrl && !record.isPageLink)
        .map(record => ({...record, isPageLink: true}));

    const {moves, moveDrafts} = getState();
    // `saveMove` would also delete the move's draft.
    dispatch(
      addRecords({
        moves: markRecords(moves),
        sets: [],
        routines: [],
        workbooks: [],
      }),
    );
    markRecords(moveDrafts).forEach(draft => dispatch(saveMoveDraft(draft)));
  };
}

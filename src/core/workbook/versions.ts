import {createSelector} from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import last from 'lodash/last';
import sortBy from 'lodash/sortBy';
import {thinVersions} from '../../domain/workbook/notes/thinVersions';
import type {RootState} from '../rootReducer';
import {
  deleteWorkbookVersion,
  saveWorkbookVersion,
} from '../slices/workbookVersions.slice';
import type {AppThunk} from '../store';

/** Oldest first. */
export const selectVersions = createSelector(
  (state: RootState) => state.workbookVersions,
  (_state: RootState, routineId: string) => routineId,
  (versions, routineId) =>
    sortBy(
      Object.values(versions).filter(
        version => version.routineId === routineId,
      ),
      'savedAt',
    ),
);

/** Ignores `html` when it is empty or equals the newest version. */
export function addVersion(routineId: string, html: string): AppThunk {
  return (dispatch, getState, {services}) => {
    if (
      html === '' ||
      html === last(selectVersions(getState(), routineId))?.html
    ) {
      return;
    }
    const savedAt = new Date().toISOString();
    dispatch(
      saveWorkbookVersion({id: services.createId(), routineId, html, savedAt}),
    );
    const versions = selectVersions(getState(), routineId);
    for (const {id} of difference(
      versions,
      thinVersions(versions, Date.now()),
    )) {
      dispatch(deleteWorkbookVersion(id));
    }
  };
}

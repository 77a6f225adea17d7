import {createSlice} from '@reduxjs/toolkit';
import type {WorkbookVersion} from '../../domain/workbook/types';
import {deleteRoutine} from '../actions';
import {deleteRecord, putRecord, type Collection} from './collection';

const initialState: Collection<WorkbookVersion> = {};

export const workbookVersionsSlice = createSlice({
  name: 'workbookVersions',
  initialState,
  reducers: {
    saveWorkbookVersion: putRecord<WorkbookVersion>,
    deleteWorkbookVersion: deleteRecord,
  },
  extraReducers: builder =>
    builder.addCase(deleteRoutine, (versions, {payload: routineId}) => {
      for (const version of Object.values(versions)) {
        if (version.routineId === routineId) {
          delete versions[version.id];
        }
      }
    }),
});

export const {saveWorkbookVersion, deleteWorkbookVersion} =
  workbookVersionsSlice.actions;

import {createSlice} from '@reduxjs/toolkit';
import remove from 'lodash/remove';
import type {Routine} from '../../domain/routine/types';
import {addRecords, deleteMove, deleteRoutine} from '../actions';
import {
  deleteRecord,
  putRecord,
  putRecords,
  type Collection,
} from './collection';

const initialState: Collection<Routine> = {};

export const routinesSlice = createSlice({
  name: 'routines',
  initialState,
  reducers: create => ({
    saveRoutine: create.reducer<Routine>(putRecord),
    updateRoutine: create.preparedReducer(
      (id: string, changes: Partial<Routine>) => ({
        payload: {...changes, id, updatedAt: new Date().toISOString()},
      }),
      (routines, {payload}) => {
        if (payload.id in routines) {
          Object.assign(routines[payload.id], payload);
        }
      },
    ),
  }),
  extraReducers: builder =>
    builder
      .addCase(addRecords, (routines, {payload}) =>
        putRecords(routines, payload.routines),
      )
      .addCase(deleteRoutine, deleteRecord)
      .addCase(deleteMove, (routines, {payload: moveId}) => {
        for (const routine of Object.values(routines)) {
          remove(routine.clips, clip => clip.moveId === moveId);
        }
      }),
});

export const {saveRoutine, updateRoutine} = routinesSlice.actions;

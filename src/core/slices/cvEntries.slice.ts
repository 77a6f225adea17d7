import {createSlice} from '@reduxjs/toolkit';
import type {CvEntry} from '../../domain/cv/types';
import {deleteRoutine} from '../actions';
import {deleteRecord, putRecord, type Collection} from './collection';

const initialState: Collection<CvEntry> = {};

export const cvEntriesSlice = createSlice({
  name: 'cvEntries',
  initialState,
  reducers: {saveCvEntry: putRecord<CvEntry>, deleteCvEntry: deleteRecord},
  extraReducers: builder =>
    builder.addCase(deleteRoutine, (entries, {payload: routineId}) => {
      for (const entry of Object.values(entries)) {
        if (entry.routineId === routineId) {
          delete entry.routineId;
        }
      }
    }),
});

export const {saveCvEntry, deleteCvEntry} = cvEntriesSlice.actions;

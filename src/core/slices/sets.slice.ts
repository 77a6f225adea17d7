import {createSlice} from '@reduxjs/toolkit';
import remove from 'lodash/remove';
import type {MoveSet} from '../../domain/set/types';
import {addRecords, deleteMove} from '../actions';
import {
  deleteRecord,
  putRecord,
  putRecords,
  type Collection,
} from './collection';

const initialState: Collection<MoveSet> = {};

export const setsSlice = createSlice({
  name: 'sets',
  initialState,
  reducers: {saveSet: putRecord<MoveSet>, deleteSet: deleteRecord},
  extraReducers: builder =>
    builder
      .addCase(addRecords, (sets, {payload}) => putRecords(sets, payload.sets))
      .addCase(deleteMove, (sets, {payload: moveId}) => {
        for (const set of Object.values(sets)) {
          remove(set.items, item => item.moveId === moveId);
        }
      }),
});

export const {saveSet, deleteSet} = setsSlice.actions;

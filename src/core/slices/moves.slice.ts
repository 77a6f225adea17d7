import {createSlice} from '@reduxjs/toolkit';
import type {Move} from '../../domain/move/types';
import {addRecords, deleteMove} from '../actions';
import {
  deleteRecord,
  putRecord,
  putRecords,
  type Collection,
} from './collection';

const initialState: Collection<Move> = {};

export const movesSlice = createSlice({
  name: 'moves',
  initialState,
  reducers: {saveMove: putRecord<Move>},
  extraReducers: builder =>
    builder
      .addCase(addRecords, (moves, {payload}) =>
        putRecords(moves, payload.moves),
      )
      .addCase(deleteMove, deleteRecord),
});

export const {saveMove} = movesSlice.actions;

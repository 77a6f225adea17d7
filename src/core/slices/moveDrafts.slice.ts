import {createSlice} from '@reduxjs/toolkit';
import type {MoveDraft} from '../../domain/move/types';
import {deleteMove} from '../actions';
import {deleteRecord, putRecord, type Collection} from './collection';
import {saveMove} from './moves.slice';

const initialState: Collection<MoveDraft> = {};

export const moveDraftsSlice = createSlice({
  name: 'moveDrafts',
  initialState,
  reducers: {
    saveMoveDraft: putRecord<MoveDraft>,
    deleteMoveDraft: deleteRecord,
  },
  extraReducers: builder =>
    builder
      .addCase(saveMove, (drafts, {payload}) => {
        delete drafts[payload.id];
      })
      .addCase(deleteMove, deleteRecord),
});

export const {saveMoveDraft, deleteMoveDraft} = moveDraftsSlice.actions;

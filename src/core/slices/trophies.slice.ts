import {createSlice} from '@reduxjs/toolkit';
import type {Trophy} from '../../domain/progress/types';
import {deleteRecord, putRecord, type Collection} from './collection';

const initialState: Collection<Trophy> = {};

export const trophiesSlice = createSlice({
  name: 'trophies',
  initialState,
  reducers: {saveTrophy: putRecord<Trophy>, deleteTrophy: deleteRecord},
});

export const {saveTrophy, deleteTrophy} = trophiesSlice.actions;

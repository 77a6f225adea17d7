import {createSlice} from '@reduxjs/toolkit';
import type {PracticeSession} from '../../domain/progress/practice';
import {putRecord, type Collection} from './collection';

const initialState: Collection<PracticeSession> = {};

export const practicesSlice = createSlice({
  name: 'practices',
  initialState,
  reducers: {savePractice: putRecord<PracticeSession>},
});

export const {savePractice} = practicesSlice.actions;

import {createSlice} from '@reduxjs/toolkit';
import type {Achievement} from '../../domain/progress/types';
import {putRecord, type Collection} from './collection';

const initialState: Collection<Achievement> = {};

export const achievementsSlice = createSlice({
  name: 'achievements',
  initialState,
  reducers: {unlockAchievement: putRecord<Achievement>},
});

export const {unlockAchievement} = achievementsSlice.actions;

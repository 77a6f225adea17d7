import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  HealthReadings,
  PracticeSession,
} from '../../domain/progress/practice';
import {putRecord, type Collection} from './collection';

const initialState: Collection<PracticeSession> = {};

export const practicesSlice = createSlice({
  name: 'practices',
  initialState,
  reducers: {
    savePractice: putRecord<PracticeSession>,
    /** The payload is keyed by practice id. */
    saveHealthReadings(
      practices,
      {payload}: PayloadAction<Record<string, HealthReadings>>,
    ) {
      for (const [practiceId, readings] of Object.entries(payload)) {
        practices[practiceId].health = readings;
      }
    },
  },
});

export const {savePractice, saveHealthReadings} = practicesSlice.actions;

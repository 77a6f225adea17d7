import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS, type Settings} from '../../domain/settings/types';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(settings, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
});

export const {updateSettings} = settingsSlice.actions;

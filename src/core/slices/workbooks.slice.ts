import {createSlice} from '@reduxjs/toolkit';
import type {Workbook} from '../../domain/workbook/types';
import {addRecords, deleteRoutine} from '../actions';
import {
  deleteRecord,
  putRecord,
  putRecords,
  type Collection,
} from './collection';

const initialState: Collection<Workbook> = {};

export const workbooksSlice = createSlice({
  name: 'workbooks',
  initialState,
  reducers: {saveWorkbook: putRecord<Workbook>},
  extraReducers: builder =>
    builder
      .addCase(addRecords, (workbooks, {payload}) =>
        putRecords(workbooks, payload.workbooks),
      )
      .addCase(deleteRoutine, deleteRecord),
});

export const {saveWorkbook} = workbooksSlice.actions;

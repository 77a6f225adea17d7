import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Move} from '../../domain/move/types';
import {refreshChipLabels} from '../../domain/workbook/notes/references';
import type {Workbook} from '../../domain/workbook/types';
import {addRecords, deleteRoutine} from '../actions';
import {
  deleteRecord,
  putRecord,
  putRecords,
  type Collection,
} from './collection';
import {saveMove} from './moves.slice';

const initialState: Collection<Workbook> = {};

/** Stores the new name in each chip, so that deleting the move leaves that name. */
function renameMoveChips(
  workbooks: Collection<Workbook>,
  {payload: move}: PayloadAction<Move>,
): void {
  for (const workbook of Object.values(workbooks)) {
    if (workbook.html.includes(`data-id="${move.id}"`)) {
      workbook.html = refreshChipLabels(workbook.html, chip =>
        chip.id === move.id ? move.name : null,
      );
    }
  }
}

export const workbooksSlice = createSlice({
  name: 'workbooks',
  initialState,
  reducers: {saveWorkbook: putRecord<Workbook>},
  extraReducers: builder =>
    builder
      .addCase(addRecords, (workbooks, {payload}) =>
        putRecords(workbooks, payload.workbooks),
      )
      .addCase(saveMove, renameMoveChips)
      .addCase(deleteRoutine, deleteRecord),
});

export const {saveWorkbook} = workbooksSlice.actions;

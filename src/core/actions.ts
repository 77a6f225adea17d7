import {createAction} from '@reduxjs/toolkit';
import type {Move} from '../domain/move/types';
import type {Routine} from '../domain/routine/types';
import type {MoveSet} from '../domain/set/types';
import type {Workbook} from '../domain/workbook/types';

// Several slices handle each of these, so the change is written in one batch.

export interface RecordBatch {
  moves: Move[];
  sets: MoveSet[];
  routines: Routine[];
  workbooks: Workbook[];
}

export const addRecords = createAction<RecordBatch>('library/addRecords');
export const deleteMove = createAction<string>('library/deleteMove');
export const deleteRoutine = createAction<string>('library/deleteRoutine');

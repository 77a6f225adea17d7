import {waitFor} from '@testing-library/react-native';
import times from 'lodash/times';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {pressLabel, pressText} from '../../support/interactions';
import {buildMove} from '../../support/records';
import {readStoredState} from '../../support/storedState';

export const buildSaveActions = moveCount =>
  times(moveCount, () => saveMove(buildMove()));

export async function addMoveWith(actionText) {
  await pressLabel('Add a move');
  await pressText(actionText);
}

export function expectStoredRecords(services, sliceName, expected) {
  return waitFor(async () => {
    const state = await readStoredState(services);
    expect(Object.values(state[sliceName])).toMatchObject(expected);
  });
}

export function expectStoredCount(services, sliceName, recordCount) {
  return expectStoredRecords(services, sliceName, Array(recordCount).fill({}));
}

export async function readStoredMove(services, moveId) {
  const state = await readStoredState(services);
  return state.moves[moveId];
}

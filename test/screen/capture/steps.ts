import {
  act,
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import times from 'lodash/times';
import {Modal} from 'react-native';
import {openLibrary} from '../../../src/core/persistence/openLibrary';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {buildMove} from '../../support/records';

configure({asyncUtilTimeout: 15_000});

export const buildSaveActions = moveCount =>
  times(moveCount, () => saveMove(buildMove()));

/** Does not await the handler, which may be waiting for a later step. */
async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function pressLabel(label) {
  await pressElement(await screen.findByLabelText(label));
}

export async function typeText(label, text) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(element, text));
}

/** On iOS the action runs when the modal reports its dismissal. */
export async function chooseSheetAction(text) {
  await pressText(text);
  const modals = screen.UNSAFE_getAllByType(Modal);
  await act(async () => modals.forEach(modal => modal.props.onDismiss?.()));
}

export async function addMoveWith(actionText) {
  await pressLabel('Add a move');
  await chooseSheetAction(actionText);
}

export function expectStoredRecords(services, sliceName, expected) {
  return waitFor(async () => {
    const {store} = await openLibrary(services);
    expect(Object.values(store.getState()[sliceName])).toMatchObject(expected);
  });
}

export function expectStoredCount(services, sliceName, recordCount) {
  return expectStoredRecords(services, sliceName, Array(recordCount).fill({}));
}

export async function readStoredMove(services, moveId) {
  const {store} = await openLibrary(services);
  return store.getState().moves[moveId];
}

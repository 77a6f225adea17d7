import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {AppState, Text} from 'react-native';
import {SLOW_READ_MS} from '../../src/core/persistence/openLibrary';
import {saveMove} from '../../src/core/slices/moves.slice';
import {useAppDispatch, useAppSelector} from '../../src/hooks/useStore';
import {LibraryGate} from '../../src/screen/Recovery/LibraryGate';
import {WRITE_RETRY_INTERVAL_MS} from '../../src/screen/Recovery/SaveMonitor';
import {ServicesContext} from '../../src/services/ServicesContext';
import {i18n} from '../../src/utils/i18n';
import {createDevice, flushPromises} from '../core/persistence/device';
import {advanceTime} from '../support/interactions';
import {buildMove} from '../support/records';
import {createTestServices} from '../support/services';

jest.useFakeTimers();

const UNSAVED_NOTICE = "Your latest changes aren't saved yet";
const move = buildMove();
const addedMove = buildMove();

let device;

function MoveCounter() {
  const dispatch = useAppDispatch();
  const moveCount = useAppSelector(state => Object.keys(state.moves).length);
  return (
    <Text onPress={() => dispatch(saveMove(addedMove))}>
      Moves: {moveCount}
    </Text>
  );
}

async function renderGate() {
  render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={{...createTestServices(), ...device.services}}>
        <LibraryGate>
          <MoveCounter />
        </LibraryGate>
      </ServicesContext>
    </I18nextProvider>,
  );
  await act(flushPromises);
}

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await act(flushPromises);
}

async function enterBackground() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  act(() => listener('background'));
  await act(flushPromises);
}

const damageMove = () =>
  device.keyValueStore.entries.set(`moves/${move.id}`, '{');

beforeEach(async () => {
  device = createDevice();
  const app = await device.launchApp();
  await app.saveActions(saveMove(move), saveMove(buildMove()));
  await app.persistence.saveSnapshot();
});

test('a retry opens the library after a failed read', async () => {
  device.keyValueStore.reads.failNth(1);
  await renderGate();
  await pressText('Try again');

  expect(screen.getByText('Moves: 2')).toBeOnTheScreen();
});

test('a slow read shows a notice, and then the library', async () => {
  const resumeReads = device.keyValueStore.reads.pauseAll();
  await renderGate();
  await advanceTime(SLOW_READ_MS);
  expect(screen.getByText('Still opening your library')).toBeOnTheScreen();

  resumeReads();
  await act(flushPromises);
  expect(screen.getByText('Moves: 2')).toBeOnTheScreen();
});

test('a slow read that ends after a retry does not replace the store', async () => {
  const resumeFirstRead = device.keyValueStore.reads.pauseAll();
  await renderGate();
  await advanceTime(SLOW_READ_MS);
  device.keyValueStore.reads.clearFaults();
  await pressText('Try again');
  await pressText('Moves: 2');
  resumeFirstRead();
  await act(flushPromises);

  expect(screen.getByText('Moves: 3')).toBeOnTheScreen();
});

test('a newer version asks for an update', async () => {
  device.keyValueStore.entries.set('header', '{"version":999}');
  await renderGate();

  expect(screen.getByText(/^Update Eightbook/)).toBeOnTheScreen();
});

test('a damaged library is restored from a snapshot', async () => {
  damageMove();
  await renderGate();
  await pressText('Restore a snapshot');
  await pressText('Restore');

  expect(screen.getByText('Moves: 2')).toBeOnTheScreen();
});

test('a damaged library without a snapshot keeps its readable records', async () => {
  damageMove();
  await device.files.deletePath('snapshots');
  await renderGate();
  await pressText('Keep what can be read');
  await pressText('Continue');

  expect(screen.getByText('Moves: 1')).toBeOnTheScreen();
});

test('an unreadable library without a snapshot can start empty', async () => {
  device.keyValueStore.reads.failAll();
  await device.files.deletePath('snapshots');
  await renderGate();
  await pressText('Start a new library');
  await pressText('Start again');

  expect(screen.getByText('Moves: 0')).toBeOnTheScreen();
});

test('a failed recovery is shown', async () => {
  damageMove();
  device.files.setFreeBytes(0);
  await renderGate();
  await pressText('Restore a snapshot');
  await pressText('Restore');

  expect(screen.getByText(/That didn't work/)).toBeOnTheScreen();
});

test('a failed write is shown until its retry succeeds', async () => {
  await renderGate();
  device.keyValueStore.writes.failAll();
  await pressText('Moves: 2');
  await advanceTime(WRITE_RETRY_INTERVAL_MS);
  expect(screen.getByText(UNSAVED_NOTICE)).toBeOnTheScreen();

  device.keyValueStore.writes.clearFaults();
  await advanceTime(WRITE_RETRY_INTERVAL_MS);
  expect(screen.queryByText(UNSAVED_NOTICE)).toBeNull();
});

test('going to the background after a change writes a snapshot', async () => {
  await renderGate();
  await pressText('Moves: 2');
  await enterBackground();

  expect(device.files.listAllPaths()).toContain('snapshots/2.json');
});

test('a change in the background is written without a timer', async () => {
  await renderGate();
  await enterBackground();
  await pressText('Moves: 2');

  expect(device.keyValueStore.entries.has(`moves/${addedMove.id}`)).toBe(true);
});

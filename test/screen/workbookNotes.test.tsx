import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState, DeviceEventEmitter, Modal} from 'react-native';
import {openLibrary} from '../../src/core/persistence/openLibrary';
import {saveMove} from '../../src/core/slices/moves.slice';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {saveWorkbook} from '../../src/core/slices/workbooks.slice';
import {buildMove, buildRoutine} from '../support/records';
import {renderApp} from '../support/renderApp';

const routine = buildRoutine();
const move = buildMove({name: 'Jack', videoPath: 'media/jack.mp4'});
const HTML = '<p>hit</p>';
const CHANGE = {
  type: 'change',
  revision: 1,
  splice: {from: 0, to: HTML.length, html: '<p>turn</p>'},
};

function postFromPage(message) {
  fireEvent(
    screen.UNSAFE_getByType('HtmlView'),
    'message',
    JSON.stringify(message),
  );
}

function getLastHostMessage({htmlView}) {
  return JSON.parse(htmlView.postMessage.mock.lastCall[0]);
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

async function openNotes() {
  const services = await renderApp({
    actions: [
      saveMove(move),
      saveRoutine(routine),
      saveWorkbook({id: routine.id, html: HTML, updatedAt: routine.updatedAt}),
    ],
  });
  fireEvent.press(screen.getByRole('tab', {name: 'Routines'}));
  await pressButton(new RegExp(`^${routine.name}`));
  await pressButton('Workbook');
  await screen.findByRole('tab', {name: 'Notes'});
  postFromPage({type: 'ready'});
  postFromPage({type: 'document', html: HTML, revision: 0});
  postFromPage({
    type: 'status',
    status: {activeCommands: ['bold'], disabledCommands: [], isEmpty: false},
  });
  return services;
}

test('a restarted page receives the edits that are not saved yet', async () => {
  const services = await openNotes();
  postFromPage(CHANGE);
  postFromPage({type: 'ready'});
  expect(getLastHostMessage(services).options.html).toBe('<p>turn</p>');
});

test('an edit that arrives in the background is saved without a timer', async () => {
  const services = await openNotes();
  const {currentState} = AppState;
  AppState.currentState = 'background';
  jest.useFakeTimers();
  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background'),
    );
  });
  await act(async () => postFromPage(CHANGE));
  jest.useRealTimers();
  AppState.currentState = currentState;

  const {store} = await openLibrary(services);
  expect(store.getState().workbooks[routine.id].html).toBe('<p>turn</p>');
});

test('the keyboard replaces the dock, and leaves the toolbar and Play', async () => {
  await openNotes();
  await act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: {screenY: 500, height: 344},
    });
  });
  expect(screen.queryByRole('button', {name: 'Next eight'})).toBeNull();
  expect(screen.getByRole('switch', {name: 'Bold'})).toBeChecked();
  expect(screen.getByRole('button', {name: 'Play'})).toBeVisible();
});

test('a picked count reaches the page as a chip', async () => {
  const services = await openNotes();
  await pressButton('Insert a count');
  fireEvent.press(await screen.findByRole('radio', {name: '3&'}));
  await pressButton('Insert Eight 1 · 3&');
  fireEvent(
    screen
      .UNSAFE_getAllByType(Modal)
      .find(modal => modal.props['aria-label'] === 'Insert a count'),
    'dismiss',
  );
  await waitFor(() =>
    expect(getLastHostMessage(services).chip).toMatchObject({
      type: 'count',
      label: 'Eight 1 · 3&',
    }),
  );
});

test('a move that is not on the timeline plays by itself', async () => {
  await openNotes();
  postFromPage({type: 'chipPress', chip: {type: 'move', id: move.id}});
  expect(await screen.findByText('Not on the timeline')).toBeVisible();
});

test('an earlier version names the text that it would bring back', async () => {
  await openNotes();
  postFromPage(CHANGE);
  await pressButton('Earlier versions');
  expect(await screen.findByText('Since deleted: “hit”')).toBeVisible();
});

import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState, DeviceEventEmitter} from 'react-native';
import {saveMove} from '../../src/core/slices/moves.slice';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {saveWorkbook} from '../../src/core/slices/workbooks.slice';
import {emitAppState, pressButton} from '../support/interactions';
import {openWorkbook} from '../support/openWorkbook';
import {buildMove, buildRoutine} from '../support/records';
import {renderApp} from '../support/renderApp';
import {readStoredState} from '../support/storedState';
import {buildClip} from '../support/timelineRecords';

const placedMove = buildMove({name: 'Shuffle'});
const routine = buildRoutine({
  clips: [buildClip({moveId: placedMove.id, startMs: 32_000, endMs: 60_000})],
});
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

async function openNotes(html = HTML) {
  const services = await renderApp({
    actions: [
      saveMove(move),
      saveMove(placedMove),
      saveRoutine(routine),
      saveWorkbook({id: routine.id, html, updatedAt: routine.updatedAt}),
    ],
  });
  await openWorkbook(routine.name);
  postFromPage({type: 'ready'});
  postFromPage({type: 'document', html, revision: 0});
  postFromPage({
    type: 'status',
    status: {activeCommands: ['bold'], disabledCommands: [], isEmpty: false},
  });
  return services;
}

test('stored notes are cleaned before they reach the page', async () => {
  const {htmlView} = await openNotes(
    '<p><a href="/leak">arms</a></p><script>go()</script>',
  );
  expect(htmlView.postMessage).toHaveBeenCalledWith(
    expect.stringContaining('"html":"<p>arms</p>"'),
  );
});

test('a restarted page receives the edits that are not saved yet', async () => {
  const services = await openNotes();
  postFromPage(CHANGE);
  postFromPage({type: 'ready'});
  expect(getLastHostMessage(services).options.html).toBe('<p>turn</p>');
});

test('the edits of a restarted page are saved', async () => {
  const services = await openNotes();
  postFromPage(CHANGE);
  postFromPage({type: 'ready'});
  postFromPage({type: 'document', html: '<p>turn</p>', revision: 0});
  postFromPage({...CHANGE, splice: {from: 7, to: 7, html: '!'}});
  await pressButton('Back');

  await waitFor(async () => {
    const {workbooks} = await readStoredState(services);
    expect(workbooks[routine.id].html).toBe('<p>turn!</p>');
  });
});

test('an edit that arrives in the background is saved without a timer', async () => {
  const services = await openNotes();
  const {currentState} = AppState;
  AppState.currentState = 'background';
  jest.useFakeTimers();
  await emitAppState('background');
  await act(async () => postFromPage(CHANGE));
  jest.useRealTimers();
  AppState.currentState = currentState;

  const {workbooks} = await readStoredState(services);
  expect(workbooks[routine.id].html).toBe('<p>turn</p>');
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

test('a picked move reaches the page as a chip', async () => {
  const services = await openNotes();
  await pressButton('Insert a move');
  await pressButton(/Jack/);
  expect(getLastHostMessage(services).chip).toEqual({
    type: 'move',
    id: move.id,
    label: 'Jack',
  });
});

test('empty notes offer an outline with the moves of the timeline', async () => {
  const services = await openNotes();
  postFromPage({
    type: 'status',
    status: {activeCommands: [], disabledCommands: [], isEmpty: true},
  });
  await pressButton(/^Start from an outline/);
  expect(getLastHostMessage(services)).toEqual({
    type: 'replaceContent',
    html: expect.stringContaining(`data-id="${placedMove.id}">Shuffle<`),
  });
});

test('a move chip plays its clip', async () => {
  await openNotes();
  postFromPage({type: 'chipPress', chip: {type: 'move', id: placedMove.id}});
  expect(await screen.findByTestId('current-clip')).toBeOnTheScreen();
});

test('a refused edit names the size limit', async () => {
  await openNotes();
  postFromPage({type: 'problem', problem: 'tooLarge'});
  expect(await screen.findByText(/up to 1 MB/)).toBeOnTheScreen();
});

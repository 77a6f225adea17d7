import {act, render, screen, waitFor} from '@testing-library/react-native';
import {App} from '../../App';
import {pressButton, pressText, typeText} from '../support/interactions';
import {
  editPackage,
  readVersion1Package,
  writeSharedFiles,
} from '../support/packageFiles';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/services';
import {SHARED_ACTIONS} from '../support/sharedRoutine';

const MOVE_PACKAGE = editPackage(({manifest, moves}) =>
  Object.assign(manifest, {
    type: 'move',
    items: {moves: [moves[2]], sets: [], routines: [], workbooks: []},
  }),
);

async function renderLibrary(plan = 'annual') {
  const services = await renderApp({actions: SHARED_ACTIONS, plan});
  writeSharedFiles(services.files);
  return services;
}

async function shareMove() {
  await pressButton(/Pas de bourrée/);
  await pressButton(/Share/);
}

async function openSetEditor() {
  await pressText('Sets');
  await pressText('Warm-up');
}

async function receiveFile(
  {files, incomingFiles},
  bytes = readVersion1Package(),
) {
  const {uri} = files.addExternalFile('shared.eightbook', bytes);
  await act(async () => incomingFiles.openFile(uri));
  return uri;
}

test('Share opens the Paywall on the free tier', async () => {
  await renderLibrary('none');

  await shareMove();

  expect(await screen.findByText('Share and print with Pro')).toBeOnTheScreen();
});

test("Share offers a file with the move's name", async () => {
  const {share} = await renderLibrary();

  await shareMove();
  await screen.findByText(/^Share file/);
  await pressButton(/^Share file/);

  expect(share.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/^cache\/.+\/Pas de bourrée\.eightbook$/),
    'application/vnd.eightbook+zip',
  );
});

test('a failed cut names the move', async () => {
  const {files} = await renderLibrary();
  await files.deletePath('media/take.mp4');

  await shareMove();

  expect(
    await screen.findByText(/“Pas de bourrée” is missing/),
  ).toBeOnTheScreen();
});

test('sharing a set saves its edits first', async () => {
  await renderLibrary();
  await openSetEditor();
  await typeText('Name', 'Cool-down');

  await pressButton('Share');

  await screen.findByText(/^Share file/);
  expect(screen.getByRole('heading', {name: 'Cool-down'})).toBeOnTheScreen();
});

test('a picked file is previewed', async () => {
  const {files, mediaPicker} = await renderApp();
  mediaPicker.pickDocument.mockResolvedValue(
    files.addExternalFile('download', readVersion1Package()),
  );

  await pressButton('Add a move');
  await pressButton(/Open a shared file/);
  await pressButton('Choose a file');

  expect(await screen.findByText('4 items')).toBeOnTheScreen();
});

test('a file that starts the app is previewed', async () => {
  const services = createTestServices();
  services.incomingFiles.setLaunchFile(
    services.files.addExternalFile('a', readVersion1Package()).uri,
  );

  render(<App services={services} />);

  expect(await screen.findByText('4 items')).toBeOnTheScreen();
});

test('a file that arrives before the library has loaded is previewed', async () => {
  const services = createTestServices();
  const getAllKeys = jest
    .spyOn(services.keyValueStore, 'getAllKeys')
    .mockRejectedValue(new Error('Database is locked'));
  render(<App services={services} />);
  await screen.findByText("Your library couldn't be opened");

  await receiveFile(services);
  getAllKeys.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('4 items')).toBeOnTheScreen();
});

test('an invalid file is refused, and its copy is released', async () => {
  const services = await renderApp();

  const uri = await receiveFile(services, 'plain text');

  expect(
    await screen.findByText("This file can't be opened"),
  ).toBeOnTheScreen();
  expect(services.incomingFiles.releaseFile).toHaveBeenCalledWith(uri);
});

test('leaving the preview deletes the staged files', async () => {
  const services = await renderApp();
  await receiveFile(services);
  await screen.findByText('4 items');

  await pressButton('Back');

  await waitFor(() => expect(services.files.listAllPaths()).toEqual([]));
});

test('an import on a full disk can be retried', async () => {
  const services = await renderApp();
  await receiveFile(services, MOVE_PACKAGE);
  await screen.findByText('1 item');
  services.files.setFreeBytes(0);
  await pressButton('Import');
  await screen.findByText('Not enough storage');

  services.files.setFreeBytes(1024 ** 3);
  await pressButton('Import');

  expect(
    await screen.findByRole('button', {name: 'Practise'}),
  ).toBeOnTheScreen();
});

test('an import above an open editor keeps what was typed', async () => {
  const services = await renderLibrary();
  await openSetEditor();
  await typeText('Name', 'Cool-down');

  await receiveFile(services, MOVE_PACKAGE);
  await pressButton('Import');

  expect(await screen.findByDisplayValue('Cool-down')).toBeOnTheScreen();
});

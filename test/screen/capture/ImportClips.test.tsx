import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressText} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';
import {addMoveWith, buildSaveActions, expectStoredCount} from './steps';

/** Makes the next picker wait. The returned function delivers a clip. */
function delayPicker({mediaPicker}) {
  let resolvePicker;
  mediaPicker.pickVideos.mockReturnValue(
    new Promise(resolve => {
      resolvePicker = resolve;
    }),
  );
  return () =>
    act(async () => resolvePicker([mediaPicker.createPickedFile('clip.m4v')]));
}

test('a slow picker tapped twice shows a busy state and gives one move', async () => {
  const services = await renderApp({actions: buildSaveActions(1)});
  await addMoveWith('Import clip');
  const button = await screen.findByText('Choose from Files');
  const deliverClip = delayPicker(services);

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(screen.getByText('Getting your clips')).toBeOnTheScreen();
  await deliverClip();

  await screen.findByText('New move');
  await expectStoredCount(services, 'moveDrafts', 1);
});

test('a clip that arrives after Cancel is released, not imported', async () => {
  const services = await renderApp({actions: buildSaveActions(1)});
  const deliverClip = delayPicker(services);
  await addMoveWith('Import clip');

  await pressText('Cancel');
  await deliverClip();

  expect(services.mediaPicker.releaseFile).toHaveBeenCalledTimes(1);
  expect(services.files.listAllPaths()).toEqual([]);
});

test('a batch is held to the room that the free tier has left', async () => {
  const services = await renderApp({actions: buildSaveActions(24)});
  const {pickVideos, createPickedFile} = services.mediaPicker;
  pickVideos.mockResolvedValue([
    createPickedFile('clip.m4v'),
    createPickedFile('silent.mp4'),
  ]);

  await addMoveWith('Import clip');
  expect(await screen.findByText(/^Not imported/)).toBeOnTheScreen();
  await pressText('Save 1 move');

  expect(pickVideos).toHaveBeenCalledWith('photos', 1);
  await expectStoredCount(services, 'moves', 25);
});

test('Import from Files does not open Photos first', async () => {
  const {mediaPicker} = await renderApp({actions: buildSaveActions(1)});

  await addMoveWith('Import from Files');

  await screen.findByText('Choose your clips');
  expect(mediaPicker.pickVideos.mock.calls).toEqual([['files', 24]]);
});

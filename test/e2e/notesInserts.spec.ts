import range from 'lodash/range';
import {addRecords} from '../../src/core/actions';
import {saveMove} from '../../src/core/slices/moves.slice';
import {buildMove, buildRoutine} from '../support/records';
import {
  getButton,
  getButtonByTitle,
  listStoredFiles,
  readStoredState,
  restartApp,
} from './support/app';
import {getMediaFixturePath} from './support/fixturePaths';
import {
  getEditor,
  launchNotes,
  openNotes,
  readStoredNotes,
} from './support/notes';
import {expect, test} from './support/test';

const move = buildMove({
  name: 'Jack',
  videoPath: 'media/jack.mp4',
  durationMs: 4000,
});
const routine = buildRoutine({
  clips: [
    {id: 'clip', moveId: move.id, track: 0, startMs: 32_000, endMs: 60_000},
  ],
});
const seed = {
  actions: [saveMove(move)],
  files: {[move.videoPath]: 'clip-120bpm.mp4'},
};
const PICTURE = '<img data-media="[\\w-]+\\.jpg" alt="\\w*">';

const expectStoredNotes = (page, pattern) =>
  expect
    .poll(() => readStoredNotes(page, routine.id))
    .toMatch(new RegExp(pattern));

test('a count picked from the player’s position plays that moment', async ({
  page,
}) => {
  await launchNotes(page, routine, '', seed);
  await getButton(page, 'Next eight').click({clickCount: 8});
  await getButton(page, 'Insert a count').click();
  await page.getByRole('radio', {name: '3&'}).click();
  await getButton(page, 'Insert Eight 9 · 3&').click();
  await expect(getEditor(page)).toBeFocused();
  await getButton(page, 'Previous eight').click({clickCount: 8});
  await expect(page.getByTestId('current-clip')).toHaveCount(0);

  await getEditor(page).getByRole('button', {name: 'Eight 9 · 3&'}).click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByTestId('current-clip')).toBeVisible();
});

test('typing continues after a photo and a move’s frame', async ({page}) => {
  await launchNotes(page, routine, '', seed);
  await getButton(page, 'Insert a picture').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Photo/).click();
  await (await fileChooser).setFiles(getMediaFixturePath('photo.jpg'));
  await expect(getEditor(page).getByAltText('Photo')).toBeVisible();

  await getButton(page, 'Insert a picture').click();
  await getButton(page, /^Frame of a move/).click();
  await getButtonByTitle(page, 'Jack').click();
  await getButton(page, 'Use this frame').click();
  await expect(getEditor(page).getByAltText('Jack')).toBeVisible();
  await page.keyboard.type('Hold');
  await expectStoredNotes(page, `^${PICTURE}${PICTURE}<p>Hold</p>$`);
});

test('400 moves and a pasted 3 MB photo survive a restart', async ({page}) => {
  const moves = [move, ...range(399).map(() => buildMove())];
  const actions = [addRecords({moves, sets: [], routines: [], workbooks: []})];
  await launchNotes(page, routine, '', {...seed, actions});

  const photoBytes = await getEditor(page).evaluate(async element => {
    const canvas = new OffscreenCanvas(1000, 1000);
    const noise = new Uint8ClampedArray(4_000_000).map(
      () => Math.random() * 256,
    );
    canvas.getContext('2d').putImageData(new ImageData(noise, 1000), 0, 0);
    const photo = await canvas.convertToBlob();
    const clipboardData = new DataTransfer();
    clipboardData.items.add(new File([photo], 'photo.png', {type: photo.type}));
    element.dispatchEvent(
      new ClipboardEvent('paste', {clipboardData, cancelable: true}),
    );
    return photo.size;
  });
  expect(photoBytes).toBeGreaterThan(3_000_000);
  await expectStoredNotes(page, `^${PICTURE}<p></p>$`);

  await restartApp(page);
  await openNotes(page, routine.name);
  await expect(getEditor(page).locator('figure img')).toBeVisible();
  expect(await listStoredFiles(page, 'media')).toHaveLength(2);
  expect(Object.keys((await readStoredState(page)).moves)).toHaveLength(400);
});

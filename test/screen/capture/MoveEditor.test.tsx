import {screen} from '@testing-library/react-native';
import {saveMoveDraft} from '../../../src/core/slices/moveDrafts.slice';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {createSteadySections} from '../../../src/domain/count/section';
import {PaywallScreen} from '../../../src/screen/Paywall/PaywallScreen';
import {pressLabel, pressText, typeText} from '../../support/interactions';
import {buildMove} from '../../support/records';
import {renderApp} from '../../support/renderApp';
import {
  buildSaveActions,
  expectStoredCount,
  expectStoredRecords,
  readStoredMove,
} from './steps';

const DRAFT = buildMove({name: 'Body roll'});
const VIDEO_FIELDS = {
  sourceType: 'imported',
  linkUrl: undefined,
  videoPath: 'media/clip.mp4',
  durationMs: 16_000,
};

async function openEditor(fields = {}, actions = []) {
  const services = await renderApp({
    actions: [...actions, saveMoveDraft({...DRAFT, ...fields})],
  });
  await pressText(DRAFT.name);
  return services;
}

async function saveAndReadMove(services) {
  await pressText('Save');
  await screen.findByLabelText('Add a move');
  return readStoredMove(services, DRAFT.id);
}

test.each([
  ['Name', '   ', 'Give this move a name'],
  ['Name', 'x'.repeat(81), 'A name can have up to 80 characters'],
  ['BPM', '301', 'BPM must be between 20 and 300'],
  ['BPM', 'fast', 'BPM must be a number, such as 120 or 93.5'],
  ['Tags', 'x'.repeat(41), 'A tag can have up to 40 characters'],
])(
  '%s "%s" is refused, and stays in its field',
  async (label, text, message) => {
    const services = await openEditor();

    await typeText(label, text);
    await pressText('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
    await expectStoredCount(services, 'moves', 0);
  },
);

test('a BPM with a decimal comma puts the 1 at the start of the trim', async () => {
  const services = await openEditor({...VIDEO_FIELDS, inMs: 2000});

  await typeText('BPM', '93,5');

  expect((await saveAndReadMove(services)).sections).toEqual(
    createSteadySections(93.5, 2000),
  );
});

test('retyping a BPM leaves the 1 where it was', async () => {
  const services = await openEditor({
    sections: createSteadySections(120, 1350),
  });

  for (const text of ['12', '1', '', '2', '24', '240']) {
    await typeText('BPM', text);
  }

  expect((await saveAndReadMove(services)).sections[1]).toMatchObject({
    startMs: 1350,
    bpm: 240,
  });
});

test("a tag that is still being typed is saved, in the library's spelling", async () => {
  const services = await openEditor({}, [saveMove(buildMove({tags: ['On2']}))]);

  await typeText('Tags', 'on2');

  expect((await saveAndReadMove(services)).tags).toEqual(['On2']);
});

test('typed notes survive Back', async () => {
  const services = await openEditor();

  await typeText('Notes', 'Stay low');
  await pressLabel('Back');

  await expectStoredRecords(services, 'moveDrafts', [{notes: 'Stay low'}]);
});

test('a picker error shows a message, and keeps the name and tags', async () => {
  const {mediaPicker} = await openEditor();
  mediaPicker.pickVideos.mockRejectedValue(new Error('Export failed'));
  await typeText('Name', 'Slow spin');
  await typeText('Tags', 'turns');

  await pressText('Attach a clip');
  await pressText('Import clip');
  expect(await screen.findByText(/couldn't be opened/)).toBeOnTheScreen();
  await pressLabel('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Slow spin');
  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('turns');
});

test('a link move becomes a filmed one, with its notes', async () => {
  const services = await openEditor({notes: 'Stay low'});

  await pressText('Attach a clip');
  await pressText('Film');
  await pressLabel('Start filming');
  await pressLabel('Stop filming');
  await pressText('Keep');

  expect(await saveAndReadMove(services)).toMatchObject({
    sourceType: 'recorded',
    notes: 'Stay low',
  });
});

test('saving a 26th move opens the Paywall and keeps the draft', async () => {
  const services = await openEditor({}, buildSaveActions(25));

  await pressText('Save');

  expect(screen.UNSAFE_queryByType(PaywallScreen)).not.toBeNull();
  await expectStoredCount(services, 'moveDrafts', 1);
});

test('cutting another from the 25th move saves it, then opens the Paywall', async () => {
  const services = await openEditor(VIDEO_FIELDS, buildSaveActions(24));

  await pressText(/^Cut another/);

  expect(screen.UNSAFE_queryByType(PaywallScreen)).not.toBeNull();
  await expectStoredCount(services, 'moves', 25);
});

test('a move is deleted only after confirmation', async () => {
  const services = await openEditor({}, [saveMove({...DRAFT, name: 'Roll'})]);

  await pressText('Delete move');
  await expectStoredCount(services, 'moves', 1);

  await pressText('Delete');
  await expectStoredCount(services, 'moves', 0);
});

test('the footer of a trimmed move starts the next cut at its end', async () => {
  const services = await openEditor({...VIDEO_FIELDS, outMs: 4000});

  await pressText('Save, cut next');

  await expectStoredRecords(services, 'moveDrafts', [{inMs: 4000}]);
});

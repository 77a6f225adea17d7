import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {deleteRoutine} from '../../../src/core/actions';
import {saveCvEntry} from '../../../src/core/slices/cvEntries.slice';
import {saveRoutine} from '../../../src/core/slices/routines.slice';
import {buildCvEntry} from '../../support/cvRecords';
import {pressButton, pressByRole, typeText} from '../../support/interactions';
import {buildRoutine} from '../../support/records';
import {readStoredState} from '../../support/storedState';
import {openProfile} from './steps';

const routine = buildRoutine();
const linkedEntryActions = [
  saveRoutine(routine),
  saveCvEntry(buildCvEntry({routineId: routine.id})),
];

async function pickDate({datePicker}, fieldName, date) {
  datePicker.nextDate = date;
  await pressButton(fieldName);
}

async function openImageExport(entryCount = 1) {
  const services = await openProfile({
    plan: 'annual',
    actions: times(entryCount, () => saveCvEntry(buildCvEntry())),
  });
  await pressButton('Export CV');
  await pressByRole('tab', 'Image (PNG)');
  return services;
}

test("saves the dancer's name", async () => {
  const services = await openProfile();

  await pressButton(/Add your name/);
  await typeText('Your name', ' Test  Dancer ');
  await pressButton('Save');

  expect((await readStoredState(services)).settings.dancerName).toBe(
    'Test Dancer',
  );
});

test('saves a new entry with its date and routine', async () => {
  const services = await openProfile({actions: [saveRoutine(routine)]});

  await pressButton('Add a result');
  await typeText('Title', '1st place ');
  await pickDate(services, /^Start date/, '2026-01-01');
  await pressButton(/Link a routine/);
  await pressButton(routine.name);
  await pressButton('Save');

  expect(
    Object.values((await readStoredState(services)).cvEntries),
  ).toMatchObject([
    {
      kind: 'result',
      title: '1st place',
      startDate: '2026-01-01',
      routineId: routine.id,
    },
  ]);
});

test('refuses an end date before the start date', async () => {
  const entry = buildCvEntry();
  const services = await openProfile({actions: [saveCvEntry(entry)]});
  await pressButton(/Winter gala/);

  await pickDate(services, /^End date/, '2026-02-28');
  await pressButton('Save');

  expect(
    screen.getAllByText(/can't be before the start date/)[0],
  ).toBeOnTheScreen();
  expect((await readStoredState(services)).cvEntries[entry.id]).toEqual(entry);
});

test('deletes an entry after confirmation', async () => {
  const services = await openProfile({actions: linkedEntryActions});

  await pressButton(/Winter gala/);
  await pressButton('Delete entry');
  await pressButton('Delete');

  expect((await readStoredState(services)).cvEntries).toEqual({});
});

test('plays the linked routine', async () => {
  await openProfile({actions: linkedEntryActions});

  await pressButton('Play Spring showcase');

  expect(await screen.findByRole('button', {name: 'Pause'})).toBeOnTheScreen();
});

test('keeps an entry without its link after the routine is deleted', async () => {
  await openProfile({
    actions: [...linkedEntryActions, deleteRoutine(routine.id)],
  });

  expect(screen.getByText('Winter gala')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Play Spring showcase')).toBeNull();
});

test('export opens the Paywall on the free tier', async () => {
  await openProfile({actions: linkedEntryActions});

  await pressButton('Export CV');

  expect(screen.getByText('Share and print with Pro')).toBeOnTheScreen();
});

test('shares the CV as a PNG', async () => {
  const {share} = await openImageExport();

  await pressButton('Share image');

  expect(share.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/^cache\/.*\/Dance CV\.png$/),
    'image/png',
  );
});

test('reports a full disk during a capture', async () => {
  const {viewCapture} = await openImageExport();
  viewCapture.writePng.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share image');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
});

test('refuses an image of more than 40 entries', async () => {
  await openImageExport(41);

  expect(screen.getByText('Too long for one image')).toBeOnTheScreen();
});

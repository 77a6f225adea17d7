import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import times from 'lodash/times';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {pressButton} from '../support/interactions';
import {openWorkbook} from '../support/openWorkbook';
import {buildRoutine} from '../support/records';
import {renderApp} from '../support/renderApp';

const MEASUREMENT = {
  frameHeightPx: 50,
  blocks: times(20, () => ({heightPx: 30, lineOffsets: [], lineHeightPx: 0})),
};

async function openHandout(plan = 'annual') {
  const routine = buildRoutine({name: 'AC/DC', musicDurationMs: 8000});
  const services = await renderApp({actions: [saveRoutine(routine)], plan});
  await openWorkbook(routine.name);
  await pressButton('Class PDF');
  return services;
}

async function submitMeasurement() {
  const view = await screen.findByLabelText('Page layout', {
    includeHiddenElements: true,
  });
  fireEvent(view, 'message', JSON.stringify(MEASUREMENT));
}

test('the free tier previews the PDF, and sharing opens the Paywall', async () => {
  const {share} = await openHandout('none');
  await submitMeasurement();
  await screen.findByLabelText('PDF preview');

  await pressButton('Share PDF');

  expect(await screen.findByText('Share and print with Pro')).toBeOnTheScreen();
  expect(share.shareFile).not.toHaveBeenCalled();
});

test("shares the previewed file under the routine's name", async () => {
  const {share} = await openHandout();
  await submitMeasurement();
  const {path} = (await screen.findByLabelText('PDF preview')).props;

  await pressButton('Share PDF');

  expect(path).toMatch(/^cache\/.*\/AC DC - class notes\.pdf$/);
  expect(share.shareFile).toHaveBeenCalledWith(path, 'application/pdf');
});

test('deletes a preview that was never shared', async () => {
  const {files} = await openHandout();
  await submitMeasurement();
  const {path} = (await screen.findByLabelText('PDF preview')).props;

  await pressButton('Back');

  await waitFor(async () => expect(await files.getSizeBytes(path)).toBeNull());
});

test('names a full disk, and tries again', async () => {
  const {pdf} = await openHandout();
  pdf.writePdf.mockRejectedValueOnce(new Error('ENOSPC'));
  await submitMeasurement();
  await screen.findByText('Not enough storage');

  await pressButton('Try again');
  await submitMeasurement();

  expect(await screen.findByLabelText('PDF preview')).toBeOnTheScreen();
});

test('choosing a blank sheet prints the document again', async () => {
  await openHandout();
  await pressButton('Options');
  fireEvent.press(screen.getByRole('switch', {name: /^Blank sheet/}));
  await pressButton('Done');
  await submitMeasurement();

  const {path} = (await screen.findByLabelText('PDF preview')).props;
  expect(path).toMatch(/blank/);
});

import {readFile} from 'node:fs/promises';
import {saveCvEntry} from '../../src/core/slices/cvEntries.slice';
import {buildCvEntry} from '../support/cvRecords';
import {getButton, launchApp, openTab} from './support/app';
import {expect, test} from './support/test';

const PNG_HEIGHT_OFFSET = 20;

test('the exported PNG extends past the visible part of the CV', async ({
  page,
}) => {
  await launchApp(page, {
    actions: Array.from({length: 20}, () => saveCvEntry(buildCvEntry())),
    conditions: {plan: 'annual'},
  });
  await openTab(page, 'Profile');
  await getButton(page, 'Export CV').click();
  await openTab(page, 'Image (PNG)');

  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Share image').click();
  const png = await readFile(await (await pendingDownload).path());

  expect(png.toString('ascii', 1, 4)).toBe('PNG');
  expect(png.readUInt32BE(PNG_HEIGHT_OFFSET)).toBeGreaterThan(4000);
});

import {readFile} from 'node:fs/promises';
import {saveCvEntry} from '../../src/core/slices/cvEntries.slice';
import {buildCvEntry} from '../support/cvRecords';
import {getButton, launchApp, openTab} from './support/app';
import {printHtml, readPdfPages, shareDocument} from './support/pdf';
import {expect, test} from './support/test';

const PNG_HEIGHT_OFFSET = 20;

test('acceptance 11: the exported PDF lists both CV entries', async ({
  page,
  context,
}) => {
  await launchApp(page, {
    actions: [
      saveCvEntry(buildCvEntry({kind: 'credit', title: 'Winter gala'})),
      saveCvEntry(buildCvEntry({kind: 'result', title: '1st place, R&B solo'})),
    ],
    conditions: {plan: 'annual'},
  });
  await openTab(page, 'Profile');
  await getButton(page, 'Export CV').click();

  const html = await shareDocument(page);
  const pages = await readPdfPages(
    await printHtml(await context.newPage(), html),
  );

  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('Winter gala');
  expect(pages[0]).toContain('1st place, R&B solo');
});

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

import range from 'lodash/range';
import {getDocumentProxy} from 'unpdf';
import {addRecords} from '../../src/core/actions';
import {buildClassRoutine} from '../support/classRoutine';
import {
  OVERFULL_NOTES_HTML,
  OVERFULL_WORD_PATTERN,
  OVERFULL_WORDS,
  overfullMove,
  overfullRoutine,
  UNBROKEN_WORD_LENGTH,
} from '../support/overfullHandout';
import {buildMove} from '../support/records';
import {getButton, launchApp} from './support/app';
import {printHtml, readPdfPages, shareDocument} from './support/pdf';
import {openTimeline} from './support/routines';
import {expect, test} from './support/test';

const move = buildMove();
const classRoutine = buildClassRoutine(46, move.id);

async function openHandoutOptions(page, routine, html = '') {
  const records = {
    moves: [move, overfullMove],
    sets: [],
    routines: [routine],
    workbooks: [{id: routine.id, html, updatedAt: routine.updatedAt}],
  };
  await launchApp(page, {
    actions: [addRecords(records)],
    files: {'media/photo.jpg': 'photo.jpg'},
    conditions: {plan: 'annual'},
  });
  await openTimeline(page, routine.name);
  await getButton(page, 'Workbook').click();
  await getButton(page, 'Class PDF').click();
  await getButton(page, 'Options').click();
}

async function printHandout(page) {
  await getButton(page, 'Done').click();
  const html = await shareDocument(page);
  const printPage = await page.context().newPage();
  const pdf = await printHtml(printPage, html);
  return {printPage, pdf, pages: await readPdfPages(pdf)};
}

async function readPaperSizePt(pdf) {
  const pdfDocument = await getDocumentProxy(new Uint8Array(pdf));
  const {view} = await pdfDocument.getPage(1);
  return view.slice(2).map(Math.round);
}

/** The numbers of the pages whose content is larger than their body. */
function listOverflowingPages(printPage) {
  return printPage
    .locator('main')
    .evaluateAll(bodies =>
      bodies.flatMap((body, index) =>
        body.offsetHeight > parseFloat(getComputedStyle(body).minHeight) ||
        body.scrollWidth > body.clientWidth
          ? index + 1
          : [],
      ),
    );
}

for (const {paper, sizePt} of [
  {paper: 'A4', sizePt: [595, 842]},
  {paper: 'Letter', sizePt: [612, 792]},
]) {
  test(`prints 46 eights on ${paper} as whole rows under repeated headers`, async ({
    page,
  }) => {
    await openHandoutOptions(page, classRoutine);
    await page.getByRole('radio', {name: paper}).click();
    await page.getByRole('switch', {name: 'Moves'}).click();

    const {pdf, pages} = await printHandout(page);

    expect(await readPaperSizePt(pdf)).toEqual(sizePt);
    expect(pages.length).toBeGreaterThan(1);
    pages.forEach((text, index) => {
      expect(text).toMatch(/^Spring showcase /);
      expect(text).toContain('Eight 1 2 3 4 5 6 7 8');
      expect(text).toMatch(
        new RegExp(
          `end\\d+\\. Night Bus Page ${index + 1} of ${pages.length}$`,
        ),
      );
    });
    for (const eight of range(1, 47)) {
      expect(pages.filter(text => text.includes(`start${eight} `))).toEqual([
        expect.stringContaining(`end${eight}.`),
      ]);
    }
  });
}

for (const orientation of ['Upright', 'Landscape']) {
  test(`loses no text from an overfull handout: ${orientation}`, async ({
    page,
  }) => {
    await openHandoutOptions(page, overfullRoutine, OVERFULL_NOTES_HTML);
    await page.getByRole('radio', {name: orientation}).click();

    const {printPage, pages} = await printHandout(page);

    const text = pages.join(' ');
    expect(text.match(OVERFULL_WORD_PATTERN)).toEqual(OVERFULL_WORDS);
    expect(text.match(/Z/g)).toHaveLength(UNBROKEN_WORD_LENGTH);
    expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
    expect(await listOverflowingPages(printPage)).toEqual([]);
    await expect(
      printPage.locator('.block:last-child :is(h2, h3, h4)'),
    ).toHaveCount(0);
  });
}

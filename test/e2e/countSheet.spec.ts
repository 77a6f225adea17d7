import {saveMove} from '../../src/core/slices/moves.slice';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {createSection} from '../../src/domain/count/section';
import {buildCountNote} from '../support/classRoutine';
import {buildMove, buildRoutine} from '../support/records';
import {findAccessibilityViolations} from './support/accessibility';
import {
  getButton,
  getVisibleText,
  launchApp,
  waitForSheetToClose,
} from './support/app';
import {
  getCell,
  getNoteField,
  openCountSheet,
  typeNote,
} from './support/countSheet';
import {printHtml, readPdfPages, shareDocument} from './support/pdf';
import {expect, test} from './support/test';

const move = buildMove();
/** An eight lasts 0.8 seconds. */
const fastRoutine = buildRoutine({
  musicDurationMs: 120_000,
  sections: [createSection({name: 'Fast', bpm: 300, beatsPerCount: 4})],
});

async function launchCountSheet(page, routine, seed = {}) {
  await launchApp(page, {
    ...seed,
    actions: [saveMove(move), saveRoutine(routine)],
  });
  await openCountSheet(page, routine.name);
}

function getRow(page, eight) {
  return page.getByRole('group', {name: `Eight ${eight}`, exact: true});
}

test('a teacher writes counts to the music and prints them', async ({
  page,
  context,
}) => {
  const routine = buildRoutine({
    musicPath: 'media/song.m4a',
    musicDurationMs: 16_000,
    sections: [createSection(), createSection({startMs: 8000, bpm: 90})],
    clips: [{id: 'clip', moveId: move.id, track: 0, startMs: 0, endMs: 4000}],
  });
  await launchCountSheet(page, routine, {
    files: {'media/song.m4a': 'music-120-90.m4a'},
    conditions: {plan: 'annual'},
  });

  await getButton(page, /^Name the tracks/).click();
  await page
    .getByRole('textbox', {name: 'Track 1'})
    .pressSequentially('Front row');
  await getButton(page, 'Done').click();
  await waitForSheetToClose(page);
  await page.getByRole('switch', {name: 'Loop Eight 1'}).click();
  await getCell(page, 1, 8).click();
  await typeNote(page, 'prep');
  await getButton(page, 'Next').click();
  await typeNote(page, 'kick');
  await page.getByRole('radio', {name: '1&'}).click();
  await typeNote(page, 'flick');
  await expect(getButton(page, 'Pause')).toBeVisible();
  await getButton(page, 'Class PDF').click();

  const pdf = await printHtml(
    await context.newPage(),
    await shareDocument(page),
  );
  const [text] = await readPdfPages(pdf);
  expect(text).toMatch(
    /120 BPM.* prep Front row Shuffle .* kick 1& flick .*90 BPM/,
  );
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('typing continues at the end of an existing note', async ({page}) => {
  await launchCountSheet(
    page,
    buildRoutine({countNotes: [buildCountNote(0, 'step')]}),
  );

  await getCell(page, 1, 1).click();
  await typeNote(page, ' left');

  await expect(getNoteField(page)).toHaveValue('step left');
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('follows the music until the dancer scrolls, and again on request', async ({
  page,
}) => {
  await launchCountSheet(page, fastRoutine);
  await getButton(page, 'Play').click();
  await expect(getRow(page, 2)).not.toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -50_000);
    await expect(getButton(page, 'Follow the music')).toBeVisible({
      timeout: 300,
    });
    await expect(getRow(page, 1)).toBeInViewport({timeout: 300});
  }).toPass();

  await getButton(page, 'Follow the music').click();
  await expect(getRow(page, 1)).not.toBeInViewport();
  await expect(getButton(page, /, current$/)).toBeInViewport();
});

test('stays on the edited eight while the music plays on', async ({page}) => {
  await launchCountSheet(page, fastRoutine);
  await getCell(page, 1, 1).click();

  await getButton(page, 'Play').click();
  await expect(
    getVisibleText(page, /^Eight ([4-9]|\d\d+) · Fast$/),
  ).toBeVisible();

  await expect(getCell(page, 1, 1)).toBeInViewport();
});

test('keeps the cells of a 16-count cycle large enough on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await launchCountSheet(
    page,
    buildRoutine({sections: [createSection({beatsPerCount: 16})]}),
  );

  const {x, width, height} = await getCell(page, 1, 16).boundingBox();

  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  expect(x + width).toBeLessThanOrEqual(320);
});

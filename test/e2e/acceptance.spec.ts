import times from 'lodash/times';
import {saveCvEntry} from '../../src/core/slices/cvEntries.slice';
import {cacheEntitlement} from '../../src/core/slices/entitlement.slice';
import {saveMove} from '../../src/core/slices/moves.slice';
import {savePractice} from '../../src/core/slices/practices.slice';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {saveSet} from '../../src/core/slices/sets.slice';
import {createSection} from '../../src/domain/count/section';
import {buildCvEntry} from '../support/cvRecords';
import {VERSION_1_PATH} from '../support/packageFiles';
import {
  buildMove,
  buildPractice,
  buildRoutine,
  buildSet,
  createTestId,
} from '../support/records';
import {createSubscription} from '../support/services/billing';
import {
  getButton,
  getButtonByTitle,
  getVisibleText,
  launchApp,
  openTab,
  readStoredState,
  restartApp,
} from './support/app';
import {
  chooseMoveSource,
  dragSetItemToTop,
  getMoveCards,
} from './support/library';
import {restartWithFile} from './support/packages';
import {printHtml, readPdfPages, shareDocument} from './support/pdf';
import {
  CAMERA_OFF_ACTION,
  CAMERA_ON_ACTION,
  dragSpeedSlider,
  getClockMedia,
  getDisplayedNumeral,
  getSlider,
  launchStudioWithMove,
  openStudio,
  readMediaPositionMs,
  recordCueFlash,
} from './support/studio';
import {expect, test} from './support/test';

test('acceptance 1: a fresh install shows an empty Library and no sign-in', async ({
  page,
}) => {
  await launchApp(page);

  await expect(page.getByText('Add your first move')).toBeVisible();
  await expect(getButton(page, 'Add a move')).toBeVisible();
  await expect(page.getByText(/sign.?in|log.?in/i)).toHaveCount(0);
});

test('acceptance 2: choosing Film with 25 free moves opens the Paywall', async ({
  page,
}) => {
  await launchApp(page, {actions: times(25, () => saveMove(buildMove()))});

  await chooseMoveSource(page, 'Film');

  await expect(getButton(page, /^Restore/)).toBeVisible();
  await expect(getVisibleText(page, /25 moves/).first()).toBeVisible();
});

test('acceptance 3: filtering BPM 110–130 shows only the house move', async ({
  page,
}) => {
  const moves = [
    buildMove({
      name: 'Jack',
      tags: ['house'],
      sections: [createSection({bpm: 120})],
    }),
    buildMove({
      name: 'Fresno',
      tags: ['pop'],
      sections: [createSection({bpm: 100})],
    }),
  ];
  await launchApp(page, {actions: moves.map(move => saveMove(move))});

  await getButton(page, 'BPM').click();
  await page.getByLabel('From BPM').fill('110');
  await page.getByLabel('To BPM').fill('130');
  await getButton(page, 'Show moves').click();

  await expect(getMoveCards(page)).toHaveText([/Jack/]);
});

test('acceptance 4: a set keeps its order after a drag', async ({page}) => {
  const moves = ['Jack', 'Farmer', 'Loose legs'].map(name => buildMove({name}));
  const set = buildSet({items: moves.map(({id}) => ({id, moveId: id}))});
  await launchApp(page, {
    actions: [...moves.map(move => saveMove(move)), saveSet(set)],
  });
  await openTab(page, 'Sets');
  await getButtonByTitle(page, set.name).click();

  await dragSetItemToTop(page, 'Loose legs');
  await getButton(page, 'Save').click();
  await getButtonByTitle(page, set.name).waitFor();
  await restartApp(page);
  await openTab(page, 'Sets');
  await getButtonByTitle(page, set.name).click();

  await expect(page.getByTestId('set-item')).toContainText([
    '1. Loose legs',
    '2. Jack',
    '3. Farmer',
  ]);
});

test('acceptance 5: the count is 2 at 8,667 ms, after a change from 120 to 90 BPM', async ({
  page,
}) => {
  const routine = buildRoutine({
    musicPath: 'media/music.m4a',
    musicDurationMs: 30_000,
    sections: [
      createSection({bpm: 120}),
      createSection({startMs: 8000, bpm: 90}),
    ],
  });
  await launchApp(page, {
    actions: [saveRoutine(routine), CAMERA_OFF_ACTION],
    files: {'media/music.m4a': 'music-120-90.m4a'},
  });
  await openStudio(page, 'Routines', routine.name);

  await getButton(page, 'Next eight').click();
  await getButton(page, 'Next eight').click();
  await getButton(page, 'Next count').click();

  await expect.poll(() => readMediaPositionMs(page)).toBe(8667);
  await expect(getDisplayedNumeral(page)).toHaveText('2');
});

test('acceptance 6: on the free tier the speed snaps back and the Paywall opens', async ({
  page,
}) => {
  await launchStudioWithMove(page);

  await dragSpeedSlider(page, 0.5);

  await expect(getButton(page, /Restore/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getSlider(page, 'Speed')).toHaveAttribute(
    'aria-valuetext',
    '1.0× · 120 BPM',
  );
  await expect(getClockMedia(page)).toHaveJSProperty('playbackRate', 1);
});

test('acceptance 7: a Turn cue flashes at 5 s for 1.5 s', async ({page}) => {
  const routine = buildRoutine({
    musicPath: 'media/music.m4a',
    musicDurationMs: 30_000,
    cues: [
      {
        id: createTestId(),
        atMs: 5000,
        preset: 'turn',
        text: '',
        durationMs: 1500,
      },
    ],
  });
  await launchApp(page, {
    actions: [saveRoutine(routine), CAMERA_OFF_ACTION],
    files: {'media/music.m4a': 'music-120-90.m4a'},
    conditions: {plan: 'annual'},
  });
  await openStudio(page, 'Routines', routine.name);

  const [flash] = await Promise.all([
    recordCueFlash(page),
    getButton(page, 'Play').click(),
  ]);

  expect(flash.text).toContain('Turn');
  expect(Math.abs(flash.startMs - 5000)).toBeLessThan(250);
  expect(Math.abs(flash.endMs - 6500)).toBeLessThan(250);
});

test('acceptance 8: a denied camera leaves the reference and a link to Settings', async ({
  page,
}) => {
  await launchStudioWithMove(
    page,
    {},
    {actions: [CAMERA_ON_ACTION], conditions: {isCameraDenied: true}},
  );

  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(getClockMedia(page)).toBeVisible();
  await expect(page.getByTestId('camera-preview')).toHaveCount(0);
});

test('acceptance 9: practice on Monday and Tuesday shows a streak of 2 and First Eight', async ({
  page,
}) => {
  await page.clock.install({time: new Date(2027, 0, 5, 20)});
  await launchApp(page, {
    actions: ['2027-01-04', '2027-01-05'].map(localDate =>
      savePractice(buildPractice({localDate, durationMs: 600_000})),
    ),
  });

  await openTab(page, 'Progress');

  await expect(page.getByLabel('Current streak: 2 days')).toBeVisible();
  await expect(page.getByLabel('First Eight: Unlocked')).toBeVisible();
});

test('acceptance 10: a received package previews and imports on the free tier', async ({
  page,
}) => {
  const fullLibrary = [
    ...times(25, () => saveMove(buildMove())),
    ...times(3, () => saveRoutine(buildRoutine())),
  ];
  await launchApp(page, {actions: fullLibrary});

  await restartWithFile(page, VERSION_1_PATH);
  await expect(getVisibleText(page, /^Routine$/)).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'Spring showcase'}),
  ).toBeVisible();
  await expect(getVisibleText(page, '4 items')).toBeVisible();
  await getButton(page, 'Import').click();

  await expect(
    page.getByRole('heading', {name: 'Spring showcase (2)'}),
  ).toBeVisible();
  const {moves, routines} = await readStoredState(page);
  expect(Object.keys(moves)).toHaveLength(28);
  expect(Object.keys(routines)).toHaveLength(4);
});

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

test('acceptance 12: offline, a plan cached a day ago allows 0.5×', async ({
  page,
}) => {
  const lastCheckedAt = new Date(
    Date.now() - 24 * 60 * 60 * 1000,
  ).toISOString();
  await launchStudioWithMove(
    page,
    {},
    {
      actions: [
        cacheEntitlement({...createSubscription('monthly'), lastCheckedAt}),
      ],
      conditions: {isOffline: true},
    },
  );

  await dragSpeedSlider(page, 0.5);
  await getButton(page, 'Play').click();

  await expect(getVisibleText(page, '0.5× · 60 BPM')).toBeVisible();
  await expect(getClockMedia(page)).toHaveJSProperty('playbackRate', 0.5);
});

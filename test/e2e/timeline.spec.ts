import {saveMove} from '../../src/core/slices/moves.slice';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {createSteadySections} from '../../src/domain/count/section';
import {buildMove, buildRoutine} from '../support/records';
import {buildClip} from '../support/timelineRecords';
import {findAccessibilityViolations} from './support/accessibility';
import {getButton, launchApp} from './support/app';
import {dragElement, openTimeline, readStoredRoutine} from './support/routines';
import {expect, test} from './support/test';

// At the default zoom and 120 BPM.
const COUNT_WIDTH = 16;
const LANE_HEIGHT = 52;

const move = buildMove({
  videoPath: 'media/move.mov',
  durationMs: 15_750,
  sections: createSteadySections(100, 1350),
});
const routine = buildRoutine({
  trackNames: ['', ''],
  clips: [
    buildClip({moveId: move.id, endMs: 2000}),
    buildClip({moveId: move.id, startMs: 3000, endMs: 5000}),
  ],
});

async function launchTimeline(page) {
  await launchApp(page, {
    actions: [saveMove(move), saveRoutine(routine)],
    files: {'media/move.mov': 'clip-100bpm.mov'},
    conditions: {plan: 'annual'},
  });
  await openTimeline(page, routine.name);
}

function getFirstClip(page) {
  return getButton(page, /^Shuffle, Track 1, Eight 1 · 1,/);
}

function pollFirstClip(page) {
  return expect.poll(async () => (await readStoredRoutine(page)).clips[0]);
}

test('a held clip is dragged to a count on another track', async ({page}) => {
  await launchTimeline(page);

  await dragElement(page, getFirstClip(page), {
    deltaX: 2.3 * COUNT_WIDTH,
    deltaY: LANE_HEIGHT,
    holdMs: 800,
  });

  await pollFirstClip(page).toMatchObject({
    track: 1,
    startMs: 1000,
    endMs: 3000,
  });
});

test('a selected clip is resized by its handle', async ({page}) => {
  await launchTimeline(page);
  await getFirstClip(page).click();

  await dragElement(page, getFirstClip(page), {
    deltaX: 1.2 * COUNT_WIDTH,
    grabFraction: 1.1,
  });

  await pollFirstClip(page).toMatchObject({startMs: 0, endMs: 2500});
});

test('a tap on the ruler seeks the clip to its fitted position', async ({
  page,
}) => {
  await launchTimeline(page);
  const ruler = page.getByRole('slider', {name: 'Playhead'});
  const clipBox = await getFirstClip(page).boundingBox();
  const rulerBox = await ruler.boundingBox();

  await page.mouse.click(clipBox.x + 2 * COUNT_WIDTH, rulerBox.y + 10);

  const video = page.getByTestId('current-clip').locator('video');
  await expect
    .poll(() => video.evaluate((media: HTMLVideoElement) => media.currentTime))
    .toBeCloseTo(1.35 + 1.2);
});

test('a swipe over the section band scrolls, and opens no editor', async ({
  page,
}) => {
  await launchTimeline(page);

  await dragElement(page, getButton(page, /^Count section at 0:00/), {
    deltaX: -100,
    grabFraction: 0.1,
  });

  await expect(page.getByRole('slider', {name: 'Playhead'})).toHaveAttribute(
    'aria-valuenow',
    /^\d{4,}$/,
  );
  await expect(getButton(page, 'Add move')).toBeVisible();
});

test('the timeline has no accessibility violations', async ({page}) => {
  await launchTimeline(page);
  await getFirstClip(page).click();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('a new cue is scrolled into view on a short screen', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await launchTimeline(page);

  await getButton(page, 'Add cue').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Cue Beat Drop/)).toBeInViewport({ratio: 0.9});
});

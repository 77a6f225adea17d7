import type {Locator, Page} from '@playwright/test';
import type {Seed} from '../../../dev/automationTypes';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {updateSettings} from '../../../src/core/slices/settings.slice';
import {createSection} from '../../../src/domain/count/section';
import type {Move} from '../../../src/domain/move/types';
import {FULL_RATE, MIN_RATE} from '../../../src/domain/practice/speed';
import {buildMove} from '../../support/records';
import {getButton, launchApp, openTab} from './app';

const SLIDER_THUMB_WIDTH = 20;

/** Seed this unless the test uses the camera, which is costly to decode. */
export const CAMERA_OFF_ACTION = updateSettings({studioCameraEnabled: false});
export const CAMERA_ON_ACTION = updateSettings({studioCameraEnabled: true});

export async function openStudio(
  page: Page,
  list: 'Moves' | 'Sets' | 'Routines',
  name: string,
): Promise<void> {
  await openTab(page, 'Studio');
  await page
    .getByRole('tablist', {name: 'What to practise'})
    .getByRole('tab', {name: list})
    .click();
  await page
    .getByRole('button')
    .filter({has: page.getByText(name, {exact: true})})
    .click();
}

export function getSlider(page: Page, name: string): Locator {
  return page.getByRole('slider', {name, exact: true});
}

/** The numeral that is drawn. The others are transparent. */
export function getDisplayedNumeral(page: Page): Locator {
  return page
    .locator('[data-testid="count-numeral"][style*="opacity: 1"]')
    .filter({visible: true});
}

/** The media element that drives the clock. */
export function getClockMedia(page: Page): Locator {
  return page.getByTestId('media-player').locator('video').last();
}

export function readMediaPositionMs(page: Page): Promise<number> {
  return getClockMedia(page).evaluate((media: HTMLVideoElement) =>
    Math.round(media.currentTime * 1000),
  );
}

/** Taps the scrubber at `fraction` of its length. */
export async function tapScrubber(page: Page, fraction: number): Promise<void> {
  const scrubber = getSlider(page, 'Position');
  const {width, height} = (await scrubber.boundingBox())!;
  await scrubber.click({position: {x: width * fraction, y: height / 2}});
}

export async function dragSpeedSlider(page: Page, rate: number): Promise<void> {
  const slider = getSlider(page, 'Speed');
  await slider.hover();
  const {x, y, width, height} = (await slider.boundingBox())!;
  const fraction = (rate - MIN_RATE) / (FULL_RATE - MIN_RATE);
  await page.mouse.down();
  await page.mouse.move(
    x + SLIDER_THUMB_WIDTH / 2 + (width - SLIDER_THUMB_WIDTH) * fraction,
    y + height / 2,
    {steps: 3},
  );
  await page.mouse.up();
}

/** Opens the Studio on a 16 s clip at 120 BPM, with the camera off. */
export async function launchStudioWithMove(
  page: Page,
  overrides: Partial<Move> = {},
  seed: Seed = {},
): Promise<void> {
  const move = buildMove({
    videoPath: 'media/clip.mp4',
    durationMs: 16_000,
    sections: [createSection()],
    ...overrides,
  });
  await launchApp(page, {
    files: {'media/clip.mp4': 'clip-120bpm.mp4'},
    ...seed,
    actions: [saveMove(move), CAMERA_OFF_ACTION, ...(seed.actions ?? [])],
  });
  await openStudio(page, 'Moves', move.name);
  await getButton(page, 'Play').waitFor();
}

/** Returns a function that reads the numerals drawn so far, such as "1 2 3". */
export async function recordNumerals(
  page: Page,
): Promise<() => Promise<string>> {
  const handle = await getDisplayedNumeral(page).evaluateHandle(element => {
    const container = element.parentElement!;
    const numerals = [element.textContent];
    new MutationObserver(() => {
      const numeral =
        container.querySelector('[style*="opacity: 1"]')?.textContent ?? 'none';
      if (numeral !== numerals.at(-1)) {
        numerals.push(numeral);
      }
    }).observe(container, {subtree: true, attributeFilter: ['style']});
    return numerals;
  });
  return () => handle.evaluate(numerals => numerals.join(' '));
}

/** Resolves to the next cue's text, and the music's position at its two ends. */
export function recordCueFlash(
  page: Page,
): Promise<{text: string; startMs: number; endMs: number}> {
  return getClockMedia(page).evaluate(async (media: HTMLVideoElement) => {
    const findCue = (): Element | null =>
      document.querySelector('[data-testid="cue-flash"]');
    while (!findCue()) {
      await new Promise(requestAnimationFrame);
    }
    const text = findCue()?.textContent ?? '';
    const startMs = media.currentTime * 1000;
    while (findCue()) {
      await new Promise(requestAnimationFrame);
    }
    return {text, startMs, endMs: media.currentTime * 1000};
  });
}

export function getSwitch(page: Page, name: string): Locator {
  return page.getByRole('switch', {name, exact: true});
}

/** Resolves once the camera is delivering frames beneath the ghost. */
export async function enableGhost(page: Page): Promise<void> {
  await getSwitch(page, 'Ghost').click();
  await page.getByRole('progressbar', {name: 'Ghost opacity'}).waitFor();
  await page.waitForFunction(
    () =>
      document.querySelector<HTMLVideoElement>('[data-testid="camera-preview"]')
        ?.currentTime,
  );
}

/**
 * Returns a function that reads one result per set item so far: its error, or
 * the second of the file in which it began to play, such as "played 4 s".
 */
export async function recordSetPlayback(
  page: Page,
): Promise<() => Promise<string[]>> {
  const handle = await page
    .getByTestId('reference-pane')
    .evaluateHandle(pane => {
      const results: string[] = [];
      setInterval(() => {
        const index =
          Number(document.body.innerText.match(/(\d+) of \d+ ·/)?.[1]) - 1;
        const media = pane.querySelector('video');
        const alert = pane.querySelector('[role="alert"]');
        if (alert) {
          results[index] ??= String(alert.textContent);
        } else if (
          media &&
          !media.paused &&
          !media.seeking &&
          media.readyState >= media.HAVE_FUTURE_DATA
        ) {
          results[index] ??= `played ${Math.floor(media.currentTime)} s`;
        }
      }, 20);
      return results;
    });
  return () => handle.jsonValue();
}

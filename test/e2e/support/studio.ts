import type {Locator, Page} from '@playwright/test';
import {FULL_RATE, MIN_RATE} from '../../../src/domain/practice/speed';
import {openTab} from './app';

const SLIDER_THUMB_WIDTH = 20;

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

import type {Page} from '@playwright/test';
import {getButton} from './app';
import {openTimeline} from './routines';
import {getClockMedia} from './studio';

interface TapPattern {
  bpm: number;
  firstOneMs: number;
  tapCount: number;
}

export async function openRoutineCounts(
  page: Page,
  name: string,
): Promise<void> {
  await openTimeline(page, name);
  await getButton(page, 'Counts').click();
  await page.getByTestId('tap-pad').waitFor();
}

export async function typeBpm(page: Page, text: string): Promise<void> {
  await getButton(page, /^([\d.]+|Type) BPM$/).click();
  await page.getByRole('textbox', {name: 'BPM'}).fill(text);
  await getButton(page, 'Save').click();
}

/**
 * Starts the media, and taps on its beats from a 1. A tap that a busy machine
 * would deliver late is skipped instead.
 */
export async function tapAlong(page: Page, pattern: TapPattern): Promise<void> {
  const pad = page.getByTestId('tap-pad');
  const mediaHandle = await getClockMedia(page).elementHandle();
  await pad.click();
  await pad.evaluate(
    async (element, {bpm, firstOneMs, tapCount, media}) => {
      const maxErrorMs = 20;
      let remainingTaps = tapCount;
      for (let beat = 0; remainingTaps > 0 && !media.ended; beat += 1) {
        const beatMs = firstOneMs + (beat * 60_000) / bpm;
        while (media.currentTime * 1000 < beatMs && !media.ended) {
          await new Promise(resolve => setTimeout(resolve));
        }
        const isOnTime = media.currentTime * 1000 - beatMs < maxErrorMs;
        if (isOnTime && (remainingTaps < tapCount || beat % 8 === 0)) {
          element.dispatchEvent(
            new MouseEvent('mousedown', {bubbles: true, buttons: 1}),
          );
          element.dispatchEvent(new MouseEvent('mouseup', {bubbles: true}));
          remainingTaps -= 1;
        }
      }
    },
    {...pattern, media: mediaHandle},
  );
}

import type {Locator, Page} from '@playwright/test';
import type {Routine} from '../../../src/domain/routine/types';
import {getButton, openTab, readStoredState} from './app';
import {getMediaFixturePath} from './fixturePaths';

export async function openTimeline(page: Page, name: string): Promise<void> {
  await openTab(page, 'Routines');
  await getButton(page, name).click();
  await getButton(page, 'Workbook').waitFor();
}

export async function readStoredRoutine(page: Page): Promise<Routine> {
  return Object.values((await readStoredState(page)).routines)[0];
}

export async function chooseMusic(
  page: Page,
  fixtureName: string,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose|Replace) music/).click();
  await (await fileChooser).setFiles(getMediaFixturePath(fixtureName));
}

interface DragOptions {
  deltaX: number;
  deltaY?: number;
  /** Where to grab `target`, as a fraction of its width. */
  grabFraction?: number;
  holdMs?: number;
}

export async function dragElement(
  page: Page,
  target: Locator,
  {deltaX, deltaY = 0, grabFraction = 0.5, holdMs = 0}: DragOptions,
): Promise<void> {
  const box = (await target.boundingBox())!;
  const x = box.x + box.width * grabFraction;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + deltaX, y + deltaY, {steps: 8});
  await page.mouse.up();
}

import type {Locator, Page} from '@playwright/test';
import mapValues from 'lodash/mapValues';
import type {Seed} from '../../../dev/automationTypes';
import type {DeviceConditions} from '../../../dev/deviceConditions';
import type {RootState} from '../../../src/core/rootReducer';
import {getMediaFixturePath} from './fixturePaths';

/**
 * Opens a clean install. In `seed.files`, each storage path maps to the name of
 * a media fixture or to an absolute path.
 */
export async function launchApp(page: Page, seed: Seed = {}): Promise<void> {
  await page.route('**/fixture?*', route => {
    const fileName = new URL(route.request().url()).searchParams.get('name');
    return route.fulfill({path: getMediaFixturePath(String(fileName))});
  });
  const files = mapValues(
    seed.files,
    name => `/fixture?name=${encodeURIComponent(name)}`,
  );
  await page.addInitScript(
    `window.eightbookSeed = ${JSON.stringify({...seed, files})}`,
  );
  await page.goto('/?fresh&app');
  await waitForTabs(page);
}

export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForTabs(page);
}

export function waitForTabs(page: Page): Promise<void> {
  return page.getByRole('tab', {name: 'Library'}).waitFor({timeout: 60_000});
}

/** In the browser, a sheet traps focus until it has faded out. */
export function waitForSheetToClose(page: Page): Promise<void> {
  return page.locator('[aria-modal]').first().waitFor({state: 'detached'});
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', {name, exact: true}).click();
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

/** A card or row, whose accessible name also holds its details. */
export function getButtonByTitle(page: Page, title: string): Locator {
  return page
    .getByRole('button')
    .filter({has: page.getByText(title, {exact: true})});
}

/** Ignores the screens that remain mounted under the current one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({visible: true});
}

export function setConditions(
  page: Page,
  changes: Partial<DeviceConditions>,
): Promise<void> {
  return page.evaluate(
    value => window.eightbook.updateConditions(value),
    changes,
  );
}

export function readStoredState(page: Page): Promise<RootState> {
  return page.evaluate(() => window.eightbook.readStoredState());
}

export async function listStoredFiles(
  page: Page,
  directory: string,
): Promise<string[]> {
  const entries = await page.evaluate(
    name => window.eightbook.services.files.listFiles(name),
    directory,
  );
  return entries.map(entry => entry.path);
}

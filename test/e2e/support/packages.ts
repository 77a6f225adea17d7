import type {Page} from '@playwright/test';
import {getButton} from './app';

export async function openShareMenu(page: Page): Promise<void> {
  await getButton(page, 'More').click();
  await getButton(page, /^Share/).waitFor();
}

/** Waits for the export screen, and saves the shared file at `filePath`. */
export async function saveSharedFile(
  page: Page,
  filePath: string,
): Promise<void> {
  const download = page.waitForEvent('download');
  await getButton(page, /^Share file/).click();
  await (await download).saveAs(filePath);
}

export async function openImportScreen(page: Page): Promise<void> {
  await getButton(page, 'Add a move').click();
  await getButton(page, /^Open a shared file/).click();
  await getButton(page, 'Choose a file').waitFor();
}

export async function choosePackage(
  page: Page,
  filePath: string,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(filePath);
}

/** Restarts a launched app as another app does when it opens `filePath` in it. */
export async function restartWithFile(
  page: Page,
  filePath: string,
): Promise<void> {
  const fileUrl = `/fixture?name=${encodeURIComponent(filePath)}`;
  await page.goto(`/?fresh&app&open=${encodeURIComponent(fileUrl)}`);
  await getButton(page, 'Import').waitFor({timeout: 60_000});
}

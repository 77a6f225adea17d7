import type {FileChooser, Page} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {getButton, readStoredState} from './app';
import {getMediaFixturePath} from './fixturePaths';

export function readFixtureFile(fixtureName: string, name = fixtureName) {
  const buffer = readFileSync(getMediaFixturePath(fixtureName));
  return {name, buffer, mimeType: 'application/octet-stream'};
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

/** Presses a button that opens a picker, and chooses `files` in it. */
export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
}

export async function importClips(
  page: Page,
  ...files: ReturnType<typeof readFixtureFile>[]
) {
  await getButton(page, 'Add a move').click();
  await chooseFiles(page, /^Import clip/, files);
}

export async function openCamera(page: Page) {
  await getButton(page, 'Add a move').click();
  await getButton(page, /^Film/).click();
}

export async function filmTwoSeconds(page: Page) {
  await getButton(page, 'Start filming').click();
  await page.getByRole('timer', {name: /^Filming, 0:(?!0[01])/}).waitFor();
}

/** Saves from the Move editor, and resolves to the stored moves. */
export async function saveFromEditor(page: Page) {
  await getButton(page, 'Save').click();
  await getButton(page, 'Add a move').waitFor();
  return Object.values((await readStoredState(page)).moves);
}

/** Decodes a stored JPEG to `{width, height, pixels}`, with RGBA `pixels`. */
export function readStoredPicture(page: Page, path: string) {
  return page.evaluate(async storedPath => {
    const response = await fetch(
      window.eightbook.services.files.getUri(storedPath),
    );
    const bitmap = await createImageBitmap(await response.blob());
    const {width, height} = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    return {
      width,
      height,
      pixels: context.getImageData(0, 0, width, height).data,
    };
  }, path);
}

import {expect, type Locator, type Page} from '@playwright/test';
import {getButton} from './app';

export async function chooseMoveSource(
  page: Page,
  source: 'Film' | 'Import clip' | 'Paste link',
): Promise<void> {
  await getButton(page, 'Add a move').click();
  await getButton(page, new RegExp(`^${source}`)).click();
}

export async function pasteLink(page: Page, text: string): Promise<void> {
  await chooseMoveSource(page, 'Paste link');
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await getButton(page, 'Paste').click();
}

export function getMoveCards(page: Page): Locator {
  return page.getByTestId('move-card').filter({visible: true});
}

/** Drags the row of `moveName` over the first row of the Set editor. */
export async function dragSetItemToTop(
  page: Page,
  moveName: string,
): Promise<void> {
  const handle = getButton(page, `Reorder ${moveName}`);
  const firstRow = page.getByTestId('set-item').first();
  await handle.hover();
  const handleBox = (await handle.boundingBox())!;
  const firstRowBox = (await firstRow.boundingBox())!;

  await page.mouse.down();
  // The list raises the row once the drag has begun.
  await expect(handle.locator('../..')).toHaveCSS('z-index', '999');
  await page.mouse.move(handleBox.x + handleBox.width / 2, firstRowBox.y + 10, {
    steps: 20,
  });
  await expect
    .poll(async () => (await firstRow.boundingBox())!.y)
    .toBeGreaterThan(firstRowBox.y + 20);
  await page.mouse.up();
  await expect(firstRow).toContainText(moveName);
}

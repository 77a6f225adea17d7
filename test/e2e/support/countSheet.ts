import {expect, type Locator, type Page} from '@playwright/test';
import {getButton, openTab} from './app';
import {openTimeline} from './routines';

export function getCell(page: Page, eight: number, count: number): Locator {
  return getButton(page, new RegExp(`^Eight ${eight}, count ${count}(,|$)`));
}

export function getNoteField(page: Page): Locator {
  return page.getByRole('textbox', {name: /^Note for/});
}

/** Types without clicking the field, so the app has to focus it. */
export async function typeNote(page: Page, text: string): Promise<void> {
  await expect(getNoteField(page)).toBeFocused();
  await page.keyboard.type(text);
}

export async function openCountSheet(
  page: Page,
  routineName: string,
): Promise<void> {
  await openTimeline(page, routineName);
  await getButton(page, 'Workbook').click();
  await openTab(page, 'Count sheet');
  await getButton(page, /^Name the tracks/).waitFor();
}

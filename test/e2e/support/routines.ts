import type {Page} from '@playwright/test';
import {getButton, openTab} from './app';

export async function openTimeline(page: Page, name: string): Promise<void> {
  await openTab(page, 'Routines');
  await getButton(page, name).click();
  await getButton(page, 'Workbook').waitFor();
}

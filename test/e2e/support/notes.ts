import type {Locator, Page} from '@playwright/test';
import type {Seed} from '../../../dev/automationTypes';
import {saveRoutine} from '../../../src/core/slices/routines.slice';
import {saveWorkbook} from '../../../src/core/slices/workbooks.slice';
import type {Routine} from '../../../src/domain/routine/types';
import {getButton, launchApp, readStoredState} from './app';
import {openTimeline} from './routines';

export function getEditor(page: Page, label = 'Notes'): Locator {
  return page
    .frameLocator(`iframe[title="${label}"]`)
    .locator('[role=textbox]');
}

export async function openNotes(
  page: Page,
  routineName: string,
): Promise<void> {
  await openTimeline(page, routineName);
  await getButton(page, 'Workbook').click();
  await page.getByRole('toolbar', {name: 'Formatting'}).waitFor();
}

/** Opens the notes of `routine` in a clean install. */
export async function launchNotes(
  page: Page,
  routine: Routine,
  html = '',
  seed: Seed = {},
): Promise<void> {
  const {id, name, updatedAt} = routine;
  const actions = [
    ...(seed.actions ?? []),
    saveRoutine(routine),
    saveWorkbook({id, html, updatedAt}),
  ];
  await launchApp(page, {...seed, actions});
  await openNotes(page, name);
}

export async function readStoredNotes(
  page: Page,
  routineId: string,
): Promise<string | undefined> {
  return (await readStoredState(page)).workbooks[routineId]?.html;
}

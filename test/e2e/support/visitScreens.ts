import type {Locator, Page} from '@playwright/test';
import type {RouteParams} from '../../../src/utils/routes';
import {VERSION_1_PATH} from '../../support/packageFiles';
import {getButton, getVisibleText, openTab} from './app';
import {chooseFiles} from './capture';
import {getMediaFixturePath} from './fixturePaths';
import {chooseMoveSource, getMoveCards} from './library';
import {choosePackage, openImportScreen} from './packages';

type ScreenName = Exclude<keyof RouteParams, 'Tabs'>;

/** `readyElement` appears once the screen has loaded its content. */
type InspectScreen = (
  screenName: ScreenName,
  readyElement: Locator,
) => Promise<void>;

function getEnabledButton(page: Page, name: string): Locator {
  return page.getByRole('button', {name, exact: true, disabled: false});
}

function goBack(page: Page): Promise<void> {
  return getButton(page, 'Back').click();
}

async function visitCaptureScreens(page: Page, inspectScreen: InspectScreen) {
  await openTab(page, 'Library');
  await chooseMoveSource(page, 'Film');
  await inspectScreen('Film', getButton(page, 'Start filming'));
  await getButton(page, /^(Back|Close)$/).click();
  await chooseMoveSource(page, 'Paste link');
  await inspectScreen('PasteLink', getButton(page, 'Paste'));
  await goBack(page);
  await getButton(page, 'Add a move').click();
  await chooseFiles(page, /^Import clip/, getMediaFixturePath('photo.jpg'));
  await inspectScreen('ImportClips', getVisibleText(page, /^This file/));
  await goBack(page);
  await openImportScreen(page);
  await choosePackage(page, VERSION_1_PATH);
  await inspectScreen('PackageImport', getButton(page, 'Import'));
  await goBack(page);
}

async function visitLibraryScreens(page: Page, inspectScreen: InspectScreen) {
  await openTab(page, 'Library');
  await inspectScreen('Library', getMoveCards(page).first());
  await getMoveCards(page).first().click();
  await inspectScreen('Move', getButton(page, 'Edit'));
  await getButton(page, 'Edit').click();
  await inspectScreen('MoveEditor', getButton(page, 'Counts'));
  await getButton(page, 'Counts').click();
  await inspectScreen('CountEditor', getButton(page, 'Undo'));
  await goBack(page);
  await goBack(page);
  await goBack(page);
}

async function visitSetScreens(page: Page, inspectScreen: InspectScreen) {
  await openTab(page, 'Library');
  await openTab(page, 'Sets');
  await inspectScreen('Library', getButton(page, /^Daily warm-up/));
  await getButton(page, /^Daily warm-up/).click();
  await inspectScreen('SetEditor', page.getByTestId('set-item').first());
  await getButton(page, /^Share/).click();
  await inspectScreen('PackageExport', getButton(page, /^Share file/));
  await goBack(page);
  await goBack(page);
}

async function visitRoutineScreens(page: Page, inspectScreen: InspectScreen) {
  await openTab(page, 'Routines');
  await inspectScreen('Routines', getButton(page, /^Showcase opener/));
  await getButton(page, /^Showcase opener/).click();
  await inspectScreen('Timeline', getButton(page, 'Add move'));
  await getButton(page, 'Workbook').click();
  await openTab(page, 'Count sheet');
  await inspectScreen('Workbook', getButton(page, /^Name the tracks/));
  await openTab(page, 'Notes');
  await inspectScreen('Workbook', page.getByRole('toolbar'));
  await getButton(page, 'Class PDF').click();
  await inspectScreen('Handout', getEnabledButton(page, 'Share PDF'));
  await goBack(page);
  await goBack(page);
  await goBack(page);
}

async function visitStudioScreens(page: Page, inspectScreen: InspectScreen) {
  await openTab(page, 'Studio');
  await inspectScreen('ReferencePicker', getButton(page, /^Running man/));
  await getButton(page, /^Running man/).click();
  await inspectScreen('Studio', getButton(page, 'Play'));
  await goBack(page);
}

async function visitProgressScreens(page: Page, inspectScreen: InspectScreen) {
  await openTab(page, 'Progress');
  await inspectScreen('Progress', getVisibleText(page, 'This week'));
  await getButton(page, /Routine · /)
    .first()
    .click();
  await inspectScreen('PracticeSummary', getButton(page, 'Done'));
  await goBack(page);
  await getButton(page, /^City Open Battle/).click();
  await inspectScreen('TrophyEditor', getButton(page, 'Delete trophy'));
  await goBack(page);
  await getButton(page, /^Insights/).click();
  await inspectScreen('Insights', getVisibleText(page, 'Maximum heart rate'));
  await openTab(page, 'By month');
  await inspectScreen('Insights', getVisibleText(page, 'kcal').first());
  await goBack(page);
}

async function visitProfileScreens(page: Page, inspectScreen: InspectScreen) {
  await openTab(page, 'Profile');
  await inspectScreen('Profile', getButton(page, 'Export CV'));
  await getButton(page, /^End-of-term showcase/).click();
  await inspectScreen('CvEntryEditor', getButton(page, 'Delete entry'));
  await goBack(page);
  await getButton(page, 'Export CV').click();
  await inspectScreen('CvExport', getEnabledButton(page, 'Share PDF'));
  await openTab(page, 'Image (PNG)');
  await inspectScreen('CvExport', getButton(page, 'Share image'));
  await goBack(page);
  await getButton(page, 'Settings').click();
  await inspectScreen('Settings', getButton(page, /^Eightbook Pro/));
  await getButton(page, /^Eightbook Pro/).click();
  await inspectScreen('Paywall', page.getByRole('radio', {name: /^Monthly/}));
  await goBack(page);
  await getButton(page, /^Speaker delay/).click();
  await inspectScreen('SpeakerDelay', page.getByRole('slider'));
  await goBack(page);
  await goBack(page);
}

/** Each starts and ends on the tabs of the sample library, on the paid tier. */
export const SCREEN_VISITORS = [
  visitCaptureScreens,
  visitLibraryScreens,
  visitSetScreens,
  visitRoutineScreens,
  visitStudioScreens,
  visitProgressScreens,
  visitProfileScreens,
];

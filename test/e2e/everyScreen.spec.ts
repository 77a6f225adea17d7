import {findAccessibilityViolations} from './support/accessibility';
import {
  getButton,
  getButtonByTitle,
  getVisibleText,
  restartApp,
  setConditions,
  waitForTabs,
  waitForSheetToClose,
} from './support/app';
import {getField} from './support/capture';
import {getMediaFixturePath} from './support/fixturePaths';
import {pasteLink} from './support/library';
import {openNotes} from './support/notes';
import {shareDocument} from './support/pdf';
import {sendSpeech} from './support/speech';
import {openStudio} from './support/studio';
import {expect, test} from './support/test';
import {SCREEN_VISITORS} from './support/visitScreens';

const MEDIA_URL = 'https://cdn.example.org/combo.mp4';
const PAGE_URL = 'https://youtu.be/AbCdEfGhI_0';

async function launchSampleLibrary(page) {
  await page.goto('/?app');
  await waitForTabs(page);
  await setConditions(page, {plan: 'annual'});
}

/** Collects the URLs that any frame of `page` requests outside `baseURL`. */
function recordExternalUrls(page, baseURL) {
  const urls = new Set();
  page.on('request', request => {
    const {protocol, origin, href} = new URL(request.url());
    if (protocol.startsWith('http') && origin !== new URL(baseURL).origin) {
      urls.add(href);
    }
  });
  return urls;
}

/** The popup stands in for the site's own app, so its request is not the app's. */
async function saveAndOpenPageLink(page) {
  await page.context().route(PAGE_URL, route => route.fulfill({body: ''}));
  await pasteLink(page, PAGE_URL);
  await getButton(page, 'Use this link').click();
  await getField(page, 'Name').fill('New combo');
  await getButton(page, 'Save').click();
  await getButtonByTitle(page, 'New combo').click();
  const popup = page.context().waitForEvent('page');
  await getButton(page, 'Open in YouTube').click();
  await (await popup).close();
  await getButton(page, 'Back').click();
}

async function playMediaLink(page) {
  await page.route(MEDIA_URL, route =>
    route.fulfill({path: getMediaFixturePath('silent.mp4')}),
  );
  const request = page.waitForRequest(MEDIA_URL);
  await pasteLink(page, MEDIA_URL);
  await request;
  await getButton(page, 'Back').click();
}

async function printWorkbook(page) {
  await openNotes(page, 'Showcase opener');
  await getButton(page, 'Class PDF').click();
  await shareDocument(page);
}

async function giveVoiceCommand(page) {
  await getButton(page, 'Practice options').click();
  await page.getByRole('radio', {name: 'Voice'}).click();
  await getButton(page, 'Close').click();
  await getVisibleText(page, 'Listening').waitFor();
  await sendSpeech(page, 'slower');
  await getVisibleText(page, '0.9×').waitFor();
}

/** Call last: without a GPU, the model's inference blocks the page's input. */
async function loadHandModel(page) {
  await getButton(page, 'Practice options').click();
  const response = page.waitForResponse(/\.tflite$/, {timeout: 60_000});
  await page.getByRole('radio', {name: 'Gesture'}).click();
  await (await response).finished();
}

test('no screen of the sample library has a serious accessibility violation', async ({
  page,
}) => {
  test.slow();
  await launchSampleLibrary(page);

  for (const visitScreens of SCREEN_VISITORS) {
    await visitScreens(page, async (screenName, readyElement) => {
      await readyElement.waitFor();
      // A sheet that is still fading out would fail the contrast rule.
      await waitForSheetToClose(page);
      const violations = await findAccessibilityViolations(page);
      expect.soft(violations, screenName).toEqual([]);
    });
  }
});

test('the only external request plays a link that the dancer pasted', async ({
  page,
  baseURL,
}) => {
  test.slow();
  const externalUrls = recordExternalUrls(page, baseURL);
  await launchSampleLibrary(page);

  await saveAndOpenPageLink(page);
  await playMediaLink(page);
  await printWorkbook(page);
  await restartApp(page);
  await openStudio(page, 'Moves', 'Running man');
  await giveVoiceCommand(page);
  await loadHandModel(page);

  expect([...externalUrls]).toEqual([MEDIA_URL]);
});

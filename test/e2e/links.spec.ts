import {saveMove} from '../../src/core/slices/moves.slice';
import {saveSet} from '../../src/core/slices/sets.slice';
import {buildMove, buildSet} from '../support/records';
import {
  getButton,
  getVisibleText,
  launchApp,
  readStoredState,
} from './support/app';
import {chooseFiles} from './support/capture';
import {getMediaFixturePath} from './support/fixturePaths';
import {getMoveCards, pasteLink} from './support/library';
import {expect, test} from './support/test';

const MEDIA_URL = 'https://cdn.example.org/combo.mp4';
const UNKNOWN_URL = 'https://example.org/v/81723';
const HTML_RESPONSE = {
  contentType: 'text/html',
  body: '<!doctype html><p>A page</p>',
};
const VIDEO_RESPONSE = {path: getMediaFixturePath('silent.mp4')};

function serveUrl(page, url, response) {
  return page.context().route(url, route => route.fulfill(response));
}

async function readStoredMoves(page) {
  return Object.values((await readStoredState(page)).moves);
}

test('a YouTube link in share text is saved and opens at its start time', async ({
  page,
}) => {
  await serveUrl(page, 'https://youtu.be/**', HTML_RESPONSE);
  await launchApp(page);

  await pasteLink(
    page,
    'New combo!\nhttps://youtu.be/AbCdEfGhI_0?si=Zz9&t=1m30s\nEnjoy',
  );
  await expect(page.getByText('Opens in YouTube')).toBeVisible();
  await getButton(page, 'Use this link').click();
  await getButton(page, 'Save').click();
  await getMoveCards(page).click();
  const popup = page.context().waitForEvent('page');
  await getButton(page, 'Open in YouTube').click();

  await expect(await popup).toHaveURL('https://youtu.be/AbCdEfGhI_0?t=1m30s');
});

test('a link without an extension that answers with video plays in place', async ({
  page,
}) => {
  await serveUrl(page, UNKNOWN_URL, VIDEO_RESPONSE);
  await launchApp(page);

  await pasteLink(page, UNKNOWN_URL);

  await expect(page.getByText('Plays here in Eightbook')).toBeVisible();
  await page.waitForFunction('document.querySelector("video").currentTime > 0');
});

test('a link that answers with HTML is saved as a page', async ({page}) => {
  await serveUrl(page, UNKNOWN_URL, HTML_RESPONSE);
  await launchApp(page);

  await pasteLink(page, UNKNOWN_URL);
  await expect(page.getByText('Opens in your browser')).toBeVisible();
  await getButton(page, 'Use this link').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => readStoredMoves(page))
    .toMatchObject([{linkUrl: UNKNOWN_URL, isPageLink: true}]);
});

test('a saved link becomes a page when it first answers with HTML', async ({
  page,
}) => {
  await serveUrl(page, UNKNOWN_URL, HTML_RESPONSE);
  await launchApp(page, {
    actions: [saveMove(buildMove({linkUrl: UNKNOWN_URL}))],
  });

  await getMoveCards(page).click();

  await expect
    .poll(() => readStoredMoves(page))
    .toMatchObject([{isPageLink: true}]);
  await expect(getButton(page, 'Open in browser')).toBeVisible();
});

test('a link is saved offline, and says that it needs a connection', async ({
  page,
}) => {
  await launchApp(page, {conditions: {isOffline: true}});

  await pasteLink(page, MEDIA_URL);
  await getButton(page, 'Use this link').click();
  await getButton(page, 'Save').click();
  await getMoveCards(page).click();

  await expect(getVisibleText(page, 'Video needs a connection')).toBeVisible();
});

test('a dead link says that it is not working', async ({page}) => {
  await serveUrl(page, MEDIA_URL, {...HTML_RESPONSE, status: 404});
  await launchApp(page);

  await pasteLink(page, MEDIA_URL);

  await expect(page.getByText("This link isn't working")).toBeVisible();
});

test('attaching a clip keeps the notes and the set items', async ({page}) => {
  const move = buildMove({notes: 'Stay low'});
  const set = buildSet({items: [{id: 'item', moveId: move.id}]});
  await launchApp(page, {actions: [saveMove(move), saveSet(set)]});

  await getMoveCards(page).click();
  await getButton(page, /^Attach a clip/).click();
  await chooseFiles(page, /^Import clip/, VIDEO_RESPONSE.path);
  await getButton(page, 'Save').click();

  await expect
    .poll(() => readStoredState(page))
    .toMatchObject({
      moves: {[move.id]: {sourceType: 'imported', notes: 'Stay low'}},
      sets: {[set.id]: set},
    });
});

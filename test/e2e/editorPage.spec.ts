import fc from 'fast-check';
import range from 'lodash/range';
import {EDITOR_PAGE_HTML} from '../../src/assets/editorPage.generated';
import {expect, test} from './support/test';

const LONG_HTML = range(600)
  .map(index => `<p>Line ${index}: ${'step '.repeat(15)}turn</p>`)
  .join('');

/** Delivers `message` as Android's WebView does. */
function postToPage(page, message) {
  return page.evaluate(
    data => document.dispatchEvent(new MessageEvent('message', {data})),
    JSON.stringify(message),
  );
}

/** Runs the page by itself, over the bridge that a phone injects. */
async function loadPage(page, html) {
  await page.evaluate(() => {
    window.pageMessages = [];
    window.ReactNativeWebView = {
      postMessage: data => window.pageMessages.push(JSON.parse(data)),
    };
  });
  await page.setContent(EDITOR_PAGE_HTML);
  await postToPage(page, {
    type: 'load',
    options: {html, isEditable: true, strings: {label: 'Notes'}},
  });
}

async function readPageMessages(page, type) {
  const messages = await page.evaluate(() => window.pageMessages);
  return messages.filter(message => message.type === type);
}

test('the splices of any edits add up to the document', async ({page}) => {
  const keys = [
    'a',
    '&',
    'b',
    'Enter',
    'Enter',
    'Backspace',
    'ArrowUp',
    'Shift+ArrowLeft',
  ];
  const commands = [
    'bold',
    'heading',
    'bulletList',
    'orderedList',
    'taskList',
    'indent',
    'outdent',
    'quote',
    'undo',
    'redo',
  ];
  await loadPage(
    page,
    '<p>Verse</p><ul><li><p>Arms</p></li><li><p>Feet</p></li></ul>',
  );
  await postToPage(page, {type: 'focus'});
  for (const name of fc.sample(fc.constantFrom(...keys, ...commands), {
    seed: 8,
    numRuns: 120,
  })) {
    await (keys.includes(name)
      ? page.keyboard.press(name)
      : postToPage(page, {type: 'runCommand', name}));
  }
  await postToPage(page, {type: 'requestDocument'});

  const [initial, final] = await readPageMessages(page, 'document');
  const splicedHtml = (await readPageMessages(page, 'change'))
    .slice(0, final.revision)
    .reduce(
      (html, {splice}) =>
        html.slice(0, splice.from) + splice.html + html.slice(splice.to),
      initial.html,
    );
  expect(final.revision).toBeGreaterThan(40);
  expect(splicedHtml).toBe(final.html);
});

test('the caret stays in view when the keyboard shrinks the page', async ({
  page,
}) => {
  await loadPage(page, LONG_HTML);
  await page.getByText('Line 8:').click();
  await page.setViewportSize({width: 390, height: 300});
  await expect(page.getByText('Line 8:')).toBeInViewport();
});

test.describe('after typing in long notes', () => {
  let boxBeforeTyping;

  test.beforeEach(async ({page}) => {
    await loadPage(page, LONG_HTML);
    await page.getByText('Line 300:').click();
    boxBeforeTyping = await page.getByText('Line 299:').boundingBox();
    await page.keyboard.type('a\nb');
    await expect(page.getByText('Line 0:')).toBeHidden();
  });

  test('the visible text has not moved', async ({page}) => {
    expect(await page.getByText('Line 299:').boundingBox()).toEqual(
      boxBeforeTyping,
    );
  });

  test('scrolling shows the distant text', async ({page}) => {
    await page.mouse.wheel(0, -100_000);
    await expect(page.getByText('Line 0:')).toBeInViewport();
  });

  test('the system’s Select All selects everything', async ({page}) => {
    const selectedText = await page.evaluate(() => {
      document.execCommand('selectAll');
      return String(window.getSelection());
    });
    expect(selectedText.match(/Line/g)).toHaveLength(600);
  });
});

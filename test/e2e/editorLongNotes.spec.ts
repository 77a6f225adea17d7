import range from 'lodash/range';
import {loadPage} from './support/editorPage';
import {expect, test} from './support/test';

// The heading's margins extend outside its quote, so they must not count twice.
const LONG_HTML = range(600)
  .map(
    index =>
      `<blockquote><h3>Line ${index}: ${'step '.repeat(15)}turn</h3></blockquote>`,
  )
  .join('');

test.beforeEach(async ({page}) => {
  await loadPage(page, LONG_HTML);
  // Scroll anchoring would conceal a jump that a WebView without it shows.
  await page.addStyleTag({content: '* {overflow-anchor: none}'});
  await page.getByText('Line 300:').click();
});

async function typeUntilBlocksHide(page) {
  await page.keyboard.type('a\nb');
  await expect(page.getByText('Line 0:')).toBeHidden();
}

test('the caret stays in view when the keyboard shrinks the page', async ({
  page,
}) => {
  await page.setViewportSize({width: 390, height: 300});
  await expect(page.getByText('Line 300:')).toBeInViewport();
});

test('typing does not move the visible text', async ({page}) => {
  const boxBeforeTyping = await page.getByText('Line 299:').boundingBox();
  await typeUntilBlocksHide(page);
  expect(await page.getByText('Line 299:').boundingBox()).toEqual(
    boxBeforeTyping,
  );
});

test('no block is hidden during a composition', async ({page, context}) => {
  const session = await context.newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: 'かい',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await expect(page.getByText('かい')).toBeVisible();
  await expect(page.getByText('Line 0:')).toBeVisible();
});

test('scrolling after typing shows the distant text', async ({page}) => {
  await typeUntilBlocksHide(page);
  await page.mouse.wheel(0, -100_000);
  await expect(page.getByText('Line 0:')).toBeInViewport();
});

test('the system’s Select All selects everything after typing', async ({
  page,
}) => {
  await typeUntilBlocksHide(page);
  const selectedText = await page.evaluate(() => {
    document.execCommand('selectAll');
    return String(window.getSelection());
  });
  expect(selectedText.match(/Line/g)).toHaveLength(600);
});

import {EDITOR_PAGE_HTML} from '../../../src/assets/editorPage.generated';

/** Delivers `message` as Android's WebView does. */
export function postToPage(page, message) {
  return page.evaluate(
    data => document.dispatchEvent(new MessageEvent('message', {data})),
    JSON.stringify(message),
  );
}

/** Runs the page by itself, over the bridge that a phone injects. */
export async function loadPage(page, html) {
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

export async function readPageMessages(page, type) {
  const messages = await page.evaluate(() => window.pageMessages);
  return messages.filter(message => message.type === type);
}

/** The HTML that the app would store: the first document with every splice applied. */
export async function readSplicedHtml(page) {
  const [initialDocument] = await readPageMessages(page, 'document');
  return (await readPageMessages(page, 'change')).reduce(
    (html, {splice}) =>
      html.slice(0, splice.from) + splice.html + html.slice(splice.to),
    initialDocument.html,
  );
}

/** `dataByType` maps each MIME type to the clipboard's text in that type. */
export function pasteIntoPage(page, dataByType) {
  return page.getByRole('textbox').evaluate((element, entries) => {
    const clipboardData = new DataTransfer();
    entries.forEach(([type, data]) => clipboardData.setData(type, data));
    element.dispatchEvent(
      new ClipboardEvent('paste', {clipboardData, cancelable: true}),
    );
  }, Object.entries(dataByType));
}

import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {convertPastedHtml} from '../../src/domain/workbook/notes/paste/convertPastedHtml';
import {
  loadPage,
  pasteIntoPage,
  postToPage,
  readPageMessages,
  readSplicedHtml,
} from './support/editorPage';
import {expect, test} from './support/test';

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

  const [, finalDocument] = await readPageMessages(page, 'document');
  expect(finalDocument.revision).toBeGreaterThan(40);
  expect(await readSplicedHtml(page)).toBe(finalDocument.html);
});

test('pastes from other apps keep their structure, and can be undone', async ({
  page,
}) => {
  await loadPage(page, '');
  for (const name of ['googleDocs', 'word', 'appleNotes']) {
    const html = readFileSync(
      path.join(__dirname, `../fixtures/paste/${name}.html`),
      'utf8',
    );
    await pasteIntoPage(page, {'text/html': html});
    expect(await readSplicedHtml(page)).toBe(convertPastedHtml(html));
    await postToPage(page, {type: 'runCommand', name: 'undo'});
    expect(await readSplicedHtml(page)).toBe('<p></p>');
  }
  await pasteIntoPage(page, {'text/plain': '5. 回転\r\n7. دوران 👯‍♀️'});
  expect(await readSplicedHtml(page)).toBe(
    '<ol start="5"><li><p>回転</p></li></ol><ol start="7"><li><p>دوران 👯‍♀️</p></li></ol>',
  );
});

test('a paste past 1 MB of UTF-8 HTML is refused and loses nothing', async ({
  page,
}) => {
  await loadPage(page, '<p>hit</p>');
  await page.getByRole('textbox').press('ControlOrMeta+a');
  // As HTML, this is 880,000 characters and 1,100,000 bytes.
  await pasteIntoPage(page, {'text/plain': '回 & '.repeat(110_000)});
  expect(await readPageMessages(page, 'problem')).toMatchObject([
    {problem: 'tooLarge'},
  ]);
  await expect(page.getByRole('textbox')).toHaveText('hit');
});

test('a task is ticked without opening the keyboard', async ({page}) => {
  const html =
    '<ul data-type="taskList"><li data-type="taskItem" data-checked="false"><p>Spacing</p></li></ul>';
  await loadPage(page, html);
  await page.getByRole('checkbox', {name: 'Spacing'}).click();
  expect(await readSplicedHtml(page)).toBe(html.replace('false', 'true'));
  await expect(page.getByRole('textbox')).not.toBeFocused();
});

test('a chip survives cut and paste', async ({page}) => {
  await loadPage(
    page,
    '<p><span data-type="move" data-id="jack">Jack</span> </p>',
  );
  await postToPage(page, {type: 'focus'});
  for (const key of ['a', 'x', 'v', 'v']) {
    await page.keyboard.press(`ControlOrMeta+${key}`);
  }
  await expect
    .poll(() => readSplicedHtml(page))
    .toMatch(/(data-id="jack">Jack.*){2}/);
});

test('uncleaned notes run no script and load nothing', async ({
  page,
  baseURL,
}) => {
  const leakUrl = `${baseURL}/leak`;
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await loadPage(
    page,
    `<p><a href="${leakUrl}">arms</a></p><img src="${leakUrl}"><script>location="${leakUrl}"</script>`,
  );
  expect(await page.getByRole('textbox').innerHTML()).toBe('<p>arms</p>');
  expect(requestedUrls).not.toContain(leakUrl);
});

import {readFileSync} from 'node:fs';
import path from 'node:path';
import {convertPastedHtml} from '../../src/domain/workbook/notes/paste/convertPastedHtml';
import {buildRoutine} from '../support/records';
import {findAccessibilityViolations} from './support/accessibility';
import {getButton, getVisibleText} from './support/app';
import {
  getEditor,
  launchNotes,
  pasteIntoEditor,
  readStoredNotes,
} from './support/notes';
import {expect, test} from './support/test';

const routine = buildRoutine();

const expectStoredNotes = (page, html) =>
  expect.poll(() => readStoredNotes(page, routine.id)).toBe(html);

async function enableFormat(page, name) {
  await page.getByRole('switch', {name, exact: true}).click();
  await expect(page.getByRole('switch', {name, exact: true})).toBeChecked();
}

test('formatted typing is saved, even when Back follows at once', async ({
  page,
}) => {
  await launchNotes(page, routine);
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await enableFormat(page, 'Heading');
  await page.keyboard.type('Chorus\n');
  await enableFormat(page, 'Bullet list');
  await page.keyboard.type('Arms\n');
  await getButton(page, 'Indent').click();
  await enableFormat(page, 'Bold');
  await page.keyboard.type('5 & 6 < 90°');
  await getButton(page, 'Back').click();
  await expectStoredNotes(
    page,
    '<h2>Chorus</h2><ul><li><p>Arms</p><ul><li><p><strong>5 &amp; 6 &lt; 90°</strong></p></li></ul></li></ul>',
  );
});

test('a typed line is back after the page reloads', async ({page}) => {
  await launchNotes(page, routine);
  await getEditor(page).pressSequentially('Spot the front');
  await Promise.all([
    page.waitForEvent('framenavigated'),
    page
      .getByTitle('Notes')
      .evaluate(frame => frame.setAttribute('srcdoc', frame.srcdoc)),
  ]);
  await expect(getEditor(page)).toHaveText('Spot the front');
  await getEditor(page).click();
  await page.keyboard.type('!');
  await expectStoredNotes(page, '<p>Spot the front!</p>');
});

test('pastes from other apps keep their structure', async ({page}) => {
  await launchNotes(page, routine);
  for (const name of ['googleDocs', 'word', 'appleNotes']) {
    const html = readFileSync(
      path.join(__dirname, `../fixtures/paste/${name}.html`),
      'utf8',
    );
    await pasteIntoEditor(page, {'text/html': html});
    await expectStoredNotes(page, convertPastedHtml(html));
    await getButton(page, 'Undo').click();
    await expect(getEditor(page)).toHaveText('');
  }
  await pasteIntoEditor(page, {'text/plain': '5. 回転\r\n7. دوران 👯‍♀️'});
  await expectStoredNotes(
    page,
    '<ol start="5"><li><p>回転</p></li></ol><ol start="7"><li><p>دوران 👯‍♀️</p></li></ol>',
  );
});

test('a paste past 1 MB is refused and loses nothing', async ({page}) => {
  await launchNotes(page, routine, '<p>hit</p>');
  await getEditor(page).press('ControlOrMeta+a');
  await pasteIntoEditor(page, {'text/plain': '5 & '.repeat(140_000)});
  await expect(getVisibleText(page, /up to 1 MB/)).toBeVisible();
  await expect(getEditor(page)).toHaveText('hit');
});

test('a task is ticked without opening the keyboard', async ({page}) => {
  const html =
    '<ul data-type="taskList"><li data-type="taskItem" data-checked="false"><p>Spacing</p></li></ul>';
  await launchNotes(page, routine, html);
  await getEditor(page).getByRole('checkbox', {name: 'Spacing'}).click();
  await expectStoredNotes(page, html.replace('false', 'true'));
  await expect(getEditor(page)).not.toBeFocused();
});

test('an earlier version restores deleted text, and can be undone', async ({
  page,
}) => {
  await launchNotes(page, routine);
  await getEditor(page).pressSequentially('Back row waits');
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type('Unison');
  await getButton(page, 'Earlier versions').click();
  await getButton(page, /Since deleted: “Back row waits”/).click();
  await expect(getEditor(page, 'Earlier version')).toHaveText('Back row waits');
  await getButton(page, 'Restore').click();
  await expectStoredNotes(page, '<p>Back row waits</p>');
  await getButton(page, 'Undo').click();
  await expectStoredNotes(page, '<p>Unison</p>');
});

test('stored notes run no script and load nothing', async ({page}) => {
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await launchNotes(
    page,
    routine,
    '<p><a href="/leak">arms</a></p><img src="/leak.png"><script>location="/leak"</script>',
  );
  expect(await getEditor(page).innerHTML()).toBe('<p>arms</p>');
  expect(requestedUrls.filter(url => url.includes('leak'))).toEqual([]);
});

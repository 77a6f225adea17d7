import {buildRoutine} from '../support/records';
import {findAccessibilityViolations} from './support/accessibility';
import {getButton} from './support/app';
import {getEditor, launchNotes, readStoredNotes} from './support/notes';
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

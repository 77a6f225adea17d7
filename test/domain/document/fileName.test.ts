import {createFileName} from '../../../src/domain/document/fileName';

test.each([
  ['Spring showcase', 'Spring showcase.pdf'],
  ['AC/DC: "Thunder" #2?', 'AC DC Thunder 2.pdf'],
  ['../../notes', 'notes.pdf'],
  ['Soleá 春 💃', 'Soleá 春 💃.pdf'],
  ['a\u202eb\nc', 'a b c.pdf'],
  ['???', 'Eightbook.pdf'],
])('names %j as %j', (name, expected) => {
  expect(createFileName(name, 'pdf')).toBe(expected);
});

test('stays within the 255 bytes of a file system', () => {
  expect(
    Buffer.byteLength(createFileName('舞'.repeat(200), 'eightbook')),
  ).toBeLessThanOrEqual(255);
});

test('never cuts an emoji in half', () => {
  expect(createFileName(`a${'💃'.repeat(50)}`, 'pdf')).toBe(
    `a${'💃'.repeat(39)}.pdf`,
  );
});

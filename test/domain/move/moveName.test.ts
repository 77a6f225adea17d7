import {
  createUniqueName,
  deriveNameFromFile,
} from '../../../src/domain/move/moveName';

test.each([
  ['Body roll.mp4', 'Body roll'],
  ['pas_de_bourre\u0301e.MOV', 'pas de bourrée'],
  ['Salsa #2 100% 💃.m4v', 'Salsa #2 100% 💃'],
  ['no extension', 'no extension'],
  ['Cha-cha v1.5', 'Cha-cha v1.5'],
  ['ロック.mp4', 'ロック'],
])('the file %s suggests %s', (fileName, expected) => {
  expect(deriveNameFromFile(fileName)).toBe(expected);
});

test.each([
  '',
  'IMG_0042.MOV',
  'IMG_E0042.MOV',
  '1000012345.mp4',
  'PXL_20270104_181530123.TS.mp4',
  'VID-20270104-WA0003.mp4',
  'WhatsApp Video 2027-01-04 at 18.15.30 (1).mp4',
  'trim.5F3A9C1E-7B2D-4E8F-A1C3-9D0E2F4B6A8C.MOV',
  'FullSizeRender.mov',
])('the generated name "%s" suggests nothing', fileName => {
  expect(deriveNameFromFile(fileName)).toBeUndefined();
});

test('a long file name is cut without splitting an emoji', () => {
  expect(deriveNameFromFile(`x${'💃'.repeat(60)}.mp4`)).toBe(
    `x${'💃'.repeat(39)}`,
  );
});

test('a used name gets the first free number', () => {
  const usedNames = new Set(['Shuffle', 'Shuffle (2)']);

  expect(createUniqueName('Shuffle (2)', usedNames)).toBe('Shuffle (3)');
});

test('a numbered name stays within 80 characters', () => {
  const name = 'x'.repeat(80);

  expect(createUniqueName(name, new Set([name]))).toBe(`${'x'.repeat(76)} (2)`);
});

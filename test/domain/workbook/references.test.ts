import {
  formatChipHtml,
  formatPictureHtml,
} from '../../../src/domain/workbook/notes/markup';
import {
  inlinePictures,
  listPictureNames,
  refreshChipLabels,
  remapReferences,
} from '../../../src/domain/workbook/notes/references';

const CHIP = formatChipHtml({type: 'move', id: 'm1', label: 'Kick & turn'});
const PICTURE = formatPictureHtml('a.jpg', 'The "V"');

test('a new chip label stays text', () => {
  expect(refreshChipLabels(CHIP, () => '<b>$&')).toBe(
    '<span data-type="move" data-id="m1">&lt;b&gt;$&amp;</span>',
  );
});

test('a chip without a target keeps its label', () => {
  expect(refreshChipLabels(CHIP, () => null)).toBe(CHIP);
});

test('each picture is listed once, however it is spelled', () => {
  const html = `${PICTURE}${PICTURE}<IMG alt=x data-media='b.png'/>`;
  expect(listPictureNames(html)).toEqual(['a.jpg', 'b.png']);
});

test('inlining embeds known pictures and removes the others', () => {
  const dataUris = new Map([['a.jpg', 'data:image/jpeg;base64,AA']]);
  expect(inlinePictures(PICTURE + formatPictureHtml('b.jpg'), dataUris)).toBe(
    '<img src="data:image/jpeg;base64,AA" alt="The &quot;V&quot;">',
  );
});

test('remapping replaces chip ids and picture names', () => {
  expect(
    remapReferences(
      CHIP + PICTURE,
      new Map([['m1', 'm2']]),
      new Map([['a.jpg', 'b.jpg']]),
    ),
  ).toBe(CHIP.replace('m1', 'm2') + PICTURE.replace('a.jpg', 'b.jpg'));
});

test('remapping removes a picture that was not imported', () => {
  expect(remapReferences(PICTURE, new Map(), new Map())).toBe('');
});

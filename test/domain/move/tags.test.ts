import {
  listLibraryTags,
  mergeTags,
  parseTags,
  suggestTags,
} from '../../../src/domain/move/tags';

test.each(['salsa, on2', '#salsa #on2', ' salsa ;\r\non2,', 'salsa，on2'])(
  'splits %j into two tags',
  text => {
    expect(parseTags(text)).toEqual(['salsa', 'on2']);
  },
);

test('a new tag takes the spelling that the library uses', () => {
  expect(mergeTags([], ['on2'], ['On2'])).toEqual(['On2']);
});

test('a tag that differs only in case or accents is not added again', () => {
  expect(mergeTags(['plié'], ['PLIE'], [])).toEqual(['plié']);
});

test('library tags are merged and ordered by use', () => {
  const moves = [{tags: ['house', 'On2']}, {tags: ['on2', 'ballet']}];

  expect(listLibraryTags(moves)).toEqual(['On2', 'ballet', 'house']);
});

test('suggestions match the typed text and omit chosen tags', () => {
  expect(
    suggestTags(['footwork', 'floorwork', 'house'], ['Footwork'], 'WORK'),
  ).toEqual(['floorwork']);
});

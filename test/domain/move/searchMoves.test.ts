import {createSection} from '../../../src/domain/count/section';
import {parseBpmRange} from '../../../src/domain/move/bpmRange';
import {
  EMPTY_MOVE_FILTER,
  filterMoves,
  sortMoves,
} from '../../../src/domain/move/searchMoves';
import {buildMove} from '../../support/records';

const moves = [
  buildMove({
    name: 'Jack 10',
    tags: ['house', 'groove'],
    sections: [createSection({bpm: 130})],
    createdAt: '2027-01-02T10:00:00.000Z',
  }),
  buildMove({
    name: 'Échappé',
    tags: ['ballet'],
    notes: 'Don’t drop the heels',
    createdAt: '2027-01-01T10:00:00.000Z',
  }),
  buildMove({
    name: 'jack 2',
    tags: ['House'],
    sections: [createSection({bpm: 93.5})],
    createdAt: '2027-01-03T10:00:00.000Z',
  }),
];

function findNames(filter) {
  return filterMoves(moves, {...EMPTY_MOVE_FILTER, ...filter}).map(
    move => move.name,
  );
}

test.each([
  'ECHAPPE',
  'e\u0301chappe\u0301',
  'ballet',
  '#ballet',
  'heels',
  "don't",
  ' heels  échappé ',
  'ｂａｌｌｅｔ',
])('the query %j finds the move', query => {
  expect(findNames({query})).toEqual(['Échappé']);
});

test.each([
  ['crossbody', 'Cross-body lead'],
  ['cross body', 'Cross-body lead'],
  ['cross-body', 'Cross-body lead'],
  ['cross-body', 'Cross body lead'],
  ['cross-body', 'Crossbody lead'],
])('the query %j finds %j', (query, name) => {
  expect(filterMoves([buildMove({name})], {query, tags: []})).toHaveLength(1);
});

test('a query is text and not a pattern', () => {
  expect(findNames({query: '.*'})).toEqual([]);
});

test('an edited move is found by its new name', () => {
  const filter = {query: 'farmer', tags: []};
  filterMoves(moves, filter);
  const renamedMove = {...moves[0], name: 'Farmer'};

  expect(filterMoves([renamedMove], filter)).toEqual([renamedMove]);
});

test('a tag filter ignores case', () => {
  expect(findNames({tags: ['house']})).toEqual(['Jack 10', 'jack 2']);
});

test('each further tag narrows the result', () => {
  expect(findNames({tags: ['house', 'groove']})).toEqual(['Jack 10']);
});

test('a BPM range includes its bounds and omits moves without a tempo', () => {
  expect(findNames({bpmRange: {minBpm: 93.5, maxBpm: 130}})).toEqual([
    'Jack 10',
    'jack 2',
  ]);
});

test('tag and BPM filters combine', () => {
  expect(
    findNames({tags: ['groove'], bpmRange: {minBpm: 90, maxBpm: 100}}),
  ).toEqual([]);
});

test.each([
  ['name', ['Échappé', 'jack 2', 'Jack 10']],
  ['newest', ['jack 2', 'Jack 10', 'Échappé']],
  ['bpm', ['jack 2', 'Jack 10', 'Échappé']],
] as const)('sorts by %s', (order, expectedNames) => {
  expect(sortMoves(moves, order).map(move => move.name)).toEqual(expectedNames);
});

test.each([
  ['93,5', '130', {minBpm: 93.5, maxBpm: 130}],
  ['130', '110', {minBpm: 110, maxBpm: 130}],
  ['110', '', {minBpm: 110, maxBpm: 300}],
  ['', ' ', undefined],
])('parses the BPM range from %j to %j', (minText, maxText, expectedRange) => {
  expect(parseBpmRange(minText, maxText)).toEqual(expectedRange);
});

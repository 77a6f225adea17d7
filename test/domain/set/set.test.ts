import {getSetCover} from '../../../src/domain/set/setCover';
import {
  parseSetFormValues,
  setFormSchema,
  toSetFormValues,
} from '../../../src/domain/set/setForm';
import {reorderSetItem} from '../../../src/domain/set/setItems';
import {buildMove, buildSet} from '../../support/records';

const items = ['a', 'b', 'c'].map(id => ({id, moveId: 'move'}));

test.each([
  [2, 0, 'cab'],
  [0, 1, 'bac'],
  [0, -1, 'abc'],
  [2, 3, 'abc'],
])('moving index %i to %i gives %s', (fromIndex, toIndex, expectedOrder) => {
  const ids = reorderSetItem(items, fromIndex, toIndex).map(item => item.id);

  expect(ids.join('')).toBe(expectedOrder);
});

test('a set survives a round trip through its form', () => {
  const set = buildSet({items, startBpm: 93.5, suggestedMusic: 'Slow funk'});

  expect(parseSetFormValues(toSetFormValues(set))).toEqual(set);
});

test.each([
  [{name: '  '}, 'required'],
  [{name: 'a'.repeat(81)}, 'tooLong'],
  [{name: 'Warm-up', startBpm: '301'}, 'outOfRange'],
  [{name: 'Warm-up', startBpm: 'slow'}, 'notANumber'],
])('the form refuses %j', (values, expectedError) => {
  expect(() => setFormSchema.validateSync(values)).toThrow(expectedError);
});

test('a set without a cover uses the cover of its first move', () => {
  const move = buildMove({id: 'move', coverPath: 'media/move.jpg'});

  expect(getSetCover(buildSet({items}), {move}).coverPath).toBe(
    'media/move.jpg',
  );
});

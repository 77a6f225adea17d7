import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import {
  listDeletedWords,
  measureEdit,
} from '../../../src/domain/workbook/notes/deletedText';
import {
  MAX_HISTORY_LENGTH,
  MAX_OLDER_VERSION_COUNT,
  MAX_RECENT_VERSION_COUNT,
  thinVersions,
} from '../../../src/domain/workbook/notes/thinVersions';
import {createTestId} from '../../support/records';

const NOW_MS = Date.parse('2027-01-08T20:00:00Z');

function buildVersion(ageHours, text) {
  const savedAt = new Date(NOW_MS - ageHours * 3_600_000).toISOString();
  return {id: createTestId(), routineId: 'r', html: `<p>${text}</p>`, savedAt};
}

test('moved and reformatted text is not deleted text', () => {
  expect(
    listDeletedWords(
      '<p>hit on five</p><p>spot the turn</p>',
      '<h2>spot the turn</h2><p><strong>hit</strong></p>',
    ),
  ).toEqual(['on', 'five']);
});

test('formatting neither deletes nor inserts', () => {
  expect(measureEdit('<p>hit</p>', '<h2><u>hit</u></h2>')).toEqual({
    deletedLength: 0,
    insertedLength: 0,
  });
});

test('a sentence deleted yesterday outlasts a day of small corrections', () => {
  const yesterday = buildVersion(30, 'Verse. The back row waits two eights');
  const today = range(100).map(index =>
    buildVersion(2 - index / 100, `Verse. correction${index}`),
  );
  expect(thinVersions([yesterday, ...today], NOW_MS)).toContain(yesterday);
});

test('old versions never displace recent ones', () => {
  const older = range(80).map(index =>
    buildVersion(200 - index, `rewrite${index} `.repeat(100)),
  );
  const recent = [buildVersion(30, 'a'), buildVersion(1, 'b')];
  expect(thinVersions([...older, ...recent], NOW_MS).slice(-2)).toEqual(recent);
});

test('the number of versions is bounded', () => {
  const versions = range(120).map(index => buildVersion(120 - index, index));
  expect(thinVersions(versions, NOW_MS)).toHaveLength(
    MAX_RECENT_VERSION_COUNT + MAX_OLDER_VERSION_COUNT,
  );
});

test('the total size is bounded', () => {
  const versions = range(8).map(index =>
    buildVersion(8 - index, String(index).repeat(1_000_000)),
  );
  expect(
    sumBy(thinVersions(versions, NOW_MS), 'html.length'),
  ).toBeLessThanOrEqual(MAX_HISTORY_LENGTH);
});

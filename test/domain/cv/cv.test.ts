import {createCv} from '../../../src/domain/cv/createCv';
import {createCvDocument} from '../../../src/domain/cv/createCvDocument';
import {createEntrySchema} from '../../../src/domain/cv/entryForm';
import {i18n} from '../../../src/utils/i18n';
import {buildCvEntry} from '../../support/cvRecords';
import {buildRoutine} from '../../support/records';

const {t} = i18n;

function buildCv(entries, overrides = {}) {
  return createCv({dancerName: '', entries, routinesById: {}, ...overrides}, t);
}

function renderBlocks(cv) {
  return createCvDocument(cv, 'a4', t)
    .blocks.map(block => block.html)
    .join('');
}

test('lists the newest entry first', () => {
  const cv = buildCv([
    buildCvEntry({title: 'Older', startDate: '2024-12-31'}),
    buildCvEntry({title: 'Newer', startDate: '2025-01-01'}),
  ]);

  expect(cv.sections[0].items.map(item => item.title)).toEqual([
    'Newer',
    'Older',
  ]);
});

test.each([
  [{kind: 'result'}, 'Mar 2026'],
  [{endDate: '2026-03-31'}, 'Mar 2026'],
  [{endDate: '2027-01-01'}, 'Mar 2026 – Jan 2027'],
  [{kind: 'affiliation'}, 'Mar 2026 – present'],
])('an entry from 2026-03-01 with %j is dated %s', (overrides, expected) => {
  const [item] = buildCv([buildCvEntry(overrides)]).sections.flatMap(
    section => section.items,
  );

  expect(item.dates).toBe(expected);
});

test('the document omits empty sections', () => {
  const html = renderBlocks(buildCv([buildCvEntry({kind: 'result'})]));

  expect(html.match(/<h2>.*?<\/h2>/g)).toEqual(['<h2>Results</h2>']);
});

test('the document escapes every field', () => {
  const markup = '<img src=x>';
  const routine = buildRoutine({name: markup});
  const entry = buildCvEntry({
    title: markup,
    role: markup,
    organisation: markup,
    routineId: routine.id,
  });

  const html = renderBlocks(
    buildCv([entry], {
      dancerName: markup,
      routinesById: {[routine.id]: routine},
    }),
  );

  expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(5);
});

test.each([
  [{title: '  '}, 'Give this entry a title'],
  [{role: 'x'.repeat(81)}, 'Use 80 characters or fewer'],
  [{startDate: ''}, 'Choose a start date'],
  [{endDate: '2026-02-28'}, "The end date can't be before the start date"],
])('the schema rejects %j', (overrides, expectedMessage) => {
  expect(() =>
    createEntrySchema(t).validateSync(buildCvEntry(overrides)),
  ).toThrow(expectedMessage);
});

test('the schema accepts an end date equal to the start date', () => {
  expect(
    createEntrySchema(t).isValidSync(buildCvEntry({endDate: '2026-03-01'})),
  ).toBe(true);
});

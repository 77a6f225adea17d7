import {createSection} from '../../../src/domain/count/section';
import {getChipLabel} from '../../../src/domain/workbook/notes/chipLabel';
import {createOutline} from '../../../src/domain/workbook/notes/createOutline';
import {
  findChipTarget,
  findNextRowStartMs,
  findPreviousRowStartMs,
} from '../../../src/domain/workbook/notes/seekTargets';
import {i18n} from '../../../src/utils/i18n';
import {buildMove, buildRoutine} from '../../support/records';

const move = buildMove({name: 'Jack'});
const routine = buildRoutine({
  countNotes: [{id: 'note', atMs: 17_250, scope: 'count', text: ''}],
  clips: [
    {id: 'b', moveId: move.id, track: 0, startMs: 20_000, endMs: 24_000},
    {id: 'a', moveId: move.id, track: 1, startMs: 8000, endMs: 12_000},
  ],
});
const context = {routine, moves: {[move.id]: move}, t: i18n.t};
const COUNT_CHIP = {type: 'count', id: 'note'};

test.each([
  [120, 'Eight 5 · 3&'],
  [240, 'Eight 9 · 6'],
])('at %d BPM, the chip reads %s', (bpm, expected) => {
  const sections = [createSection({bpm})];
  expect(
    getChipLabel(COUNT_CHIP, {...context, routine: {...routine, sections}}),
  ).toBe(expected);
});

test('a move chip targets its earliest clip', () => {
  expect(findChipTarget(routine, {type: 'move', id: move.id})).toEqual({
    atMs: 8000,
    track: 1,
  });
});

test.each([
  [0, 0],
  [4200, 0],
  [7000, 4000],
])('the previous eight from %d ms starts at %d ms', (positionMs, expected) => {
  expect(findPreviousRowStartMs(routine, positionMs)).toBe(expected);
});

test.each([
  [4000, 8000],
  [59_000, 59_000],
])('the next eight from %d ms starts at %d ms', (positionMs, expected) => {
  expect(findNextRowStartMs(routine, positionMs)).toBe(expected);
});

test('the outline has a heading for each counted section, as text', () => {
  const sections = [
    createSection({kind: 'rest'}),
    createSection({startMs: 4000, name: '<Verse>'}),
    createSection({startMs: 20_000}),
  ];
  const html = createOutline({
    ...context,
    routine: {...routine, sections},
    getCountNoteId: String,
  });
  expect(html.match(/(?<=<h2>)[^<]*/g)).toEqual([
    'The idea',
    '&lt;Verse&gt;',
    'Section 2',
    'To clean',
  ]);
});

test('the outline lists a move that starts in the opening rest', () => {
  const sections = [
    createSection({kind: 'rest'}),
    createSection({startMs: 9000}),
  ];
  const html = createOutline({
    ...context,
    routine: {...routine, sections, clips: [routine.clips[1]]},
    getCountNoteId: String,
  });
  expect(html).toContain('>Jack<');
});

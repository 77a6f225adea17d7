import {createSection} from '../../../src/domain/count/section';
import {planNoteCopy} from '../../../src/domain/workbook/sheet/copyNotes';
import {getSheetGrid} from '../../../src/domain/workbook/sheet/grid';
import {buildCountNote} from '../../support/classRoutine';
import {createTestId} from '../../support/records';

// Eight counts at 120 BPM, then four at 60.
const grid = getSheetGrid({
  musicDurationMs: 8000,
  sections: [
    createSection(),
    createSection({startMs: 4000, bpm: 60, subdivision: 'sixteenth'}),
  ],
});

function planCopy(notes) {
  const [sourceRow, targetRow] = grid.rows;
  return planNoteCopy(grid, notes, {sourceRow, targetRow}, createTestId);
}

test('copies to the same counts at another tempo and subdivision', () => {
  const plan = planCopy([
    buildCountNote(0, 'Low', 'row'),
    buildCountNote(750, 'and'),
  ]);
  expect(plan.changedNotes).toMatchObject([
    {atMs: 4000, scope: 'row', text: 'Low'},
    {atMs: 5500, scope: 'count', text: 'and'},
  ]);
});

test('counts the notes that a short target cannot take', () => {
  const plan = planCopy([
    buildCountNote(0, 'one'),
    buildCountNote(3500, 'eight'),
  ]);
  expect(plan).toMatchObject({copiedCount: 1, skippedCount: 1});
});

test('keeps the ids of replaced notes, which chips point to', () => {
  const sameCount = buildCountNote(4000, 'old one');
  const otherCount = buildCountNote(5000, 'old two');
  const plan = planCopy([buildCountNote(0, 'new'), sameCount, otherCount]);
  expect(plan.changedNotes).toEqual([
    {...sameCount, text: 'new'},
    {...otherCount, text: ''},
  ]);
});

test('does not count an empty note as replaced', () => {
  expect(
    planCopy([buildCountNote(0, 'new'), buildCountNote(4000, '')])
      .replacedCount,
  ).toBe(0);
});

import fc from 'fast-check';
import {createSection} from '../../../src/domain/count/section';
import {SUBDIVISIONS} from '../../../src/domain/count/types';
import {
  findNearestPosition,
  getSheetGrid,
  listCounts,
  listSteps,
} from '../../../src/domain/workbook/sheet/grid';
import {
  formatCountLabel,
  formatPositionLabel,
} from '../../../src/domain/workbook/sheet/labels';
import {findAdjacentPosition} from '../../../src/domain/workbook/sheet/navigation';
import {groupNotesByRow} from '../../../src/domain/workbook/sheet/notes';
import {scheduleNotes} from '../../../src/domain/workbook/sheet/noteSchedule';
import {groupClipsByRow} from '../../../src/domain/workbook/sheet/timelineItems';
import {i18n} from '../../../src/utils/i18n';
import {buildCountNote} from '../../support/classRoutine';

const {t} = i18n;
const PROPERTY_OPTIONS = {seed: 8, numRuns: 100};

// A rest, a whole eight, three counts of another, then a waltz from its 2.
const routine = {
  musicDurationMs: 12_500,
  sections: [
    createSection({kind: 'rest'}),
    createSection({startMs: 2000}),
    createSection({
      startMs: 7500,
      bpm: 60,
      beatsPerCount: 3,
      firstCount: 2,
      subdivision: 'triplet',
    }),
  ],
};
const grid = getSheetGrid(routine);

const gridArbitrary = fc
  .array(
    fc.record({
      durationMs: fc.integer({min: 1, max: 9000}),
      kind: fc.constantFrom('counted', 'counted', 'rest'),
      bpm: fc.integer({min: 2000, max: 30_000}).map(value => value / 100),
      beatsPerCount: fc.integer({min: 2, max: 16}),
      firstCount: fc.integer({min: 1, max: 2}),
      subdivision: fc.constantFrom(...SUBDIVISIONS),
    }),
    {minLength: 1, maxLength: 4},
  )
  .map(specs => {
    let endMs = 0;
    const sections = specs.map(({durationMs, ...section}) => {
      endMs += durationMs;
      return {...section, startMs: endMs - durationMs};
    });
    return getSheetGrid({sections, musicDurationMs: endMs});
  });

describe('the grid', () => {
  test('has a row for a rest, and short rows for incomplete cycles', () => {
    const counts = grid.rows.map(row =>
      listCounts(row)
        .map(step => step.count)
        .join(''),
    );
    expect(counts).toEqual(['', '12345678', '123', '23', '123']);
  });

  test('follows a change of duration', () => {
    expect(getSheetGrid({...routine, musicDurationMs: 6000}).rows).toHaveLength(
      2,
    );
  });

  test('finds every step again from its time', () => {
    fc.assert(
      fc.property(gridArbitrary, anyGrid =>
        anyGrid.rows.every(row =>
          listSteps(row).every(step => {
            const position = findNearestPosition(anyGrid, step.atMs);
            return position.row === row && position.step.index === step.index;
          }),
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('shows a note at any time in a rest or on an existing step', () => {
    fc.assert(
      fc.property(gridArbitrary, fc.nat(50_000), (anyGrid, atMs) => {
        const [{row, step}] = Object.values(
          groupNotesByRow(anyGrid, [buildCountNote(atMs, 'hit')]),
        ).flat();
        expect(row.eight ? listSteps(row) : [null]).toContainEqual(step);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('stacks notes that share their nearest step', () => {
    const notes = [buildCountNote(3040, 'late'), buildCountNote(2990, 'early')];
    expect(groupNotesByRow(grid, notes)[1]).toMatchObject([
      {note: {text: 'early'}, step: {label: '3'}},
      {note: {text: 'late'}, step: {label: '3'}},
    ]);
  });
});

test.each([
  [1000, 'Rest · 0:01'],
  [1990, 'Eight 1 · 1'],
  [3250, 'Eight 1 · 3&'],
  [5990, 'Eight 2 · 1'],
  [8167, 'Eight 3 · 2a'],
  [99_000, 'Eight 4 · 3a'],
])('labels %i ms as "%s"', (atMs, expected) => {
  expect(formatCountLabel(routine, atMs, t)).toBe(expected);
});

test.each([
  [3250, 1, 'Eight 1 · 4'],
  [3250, -1, 'Eight 1 · 3'],
  [7000, 1, 'Eight 3 · 2'],
  [7500, -1, 'Eight 2 · 3'],
  [2000, -1, 'Rest'],
  [0, 1, 'Eight 1 · 1'],
  [0, -1, null],
  [11_500, 1, null],
])('moves from %i ms in direction %i to %s', (atMs, direction, expected) => {
  const position = findAdjacentPosition(
    grid,
    findNearestPosition(grid, atMs),
    direction,
  );
  expect(position && formatPositionLabel(position, t)).toBe(expected);
});

describe('clips', () => {
  const moves = {jack: {name: 'Jack'}, turn: {name: 'Turn'}};
  const buildClip = (moveId, startMs, endMs) => ({
    id: moveId,
    moveId,
    track: 0,
    startMs,
    endMs,
  });

  test('span their counts in each row that they cross', () => {
    expect(
      groupClipsByRow(grid, [buildClip('jack', 4000, 8500)], moves),
    ).toMatchObject({
      1: [{startColumn: 8, endColumn: 16, isContinuation: false}],
      2: [{startColumn: 0, endColumn: 6, isContinuation: true}],
      3: [{startColumn: 3, endColumn: 6, isContinuation: true}],
    });
  });

  test('stay out of an eight that they overrun by a few milliseconds', () => {
    expect(
      Object.keys(
        groupClipsByRow(grid, [buildClip('jack', 2000, 6020)], moves),
      ),
    ).toEqual(['1']);
  });

  test('share a span when they share a step', () => {
    const clips = [
      buildClip('jack', 2000, 2050),
      buildClip('turn', 2050, 3000),
    ];
    expect(groupClipsByRow(grid, clips, moves)[1]).toMatchObject([
      {name: 'Jack, Turn', endColumn: 4},
    ]);
  });
});

test('schedules the note of an eight together with that of its first count', () => {
  const notes = [
    buildCountNote(2000, 'step'),
    buildCountNote(3000, 'Face front', 'row'),
    buildCountNote(4000, ''),
  ];
  expect(scheduleNotes(grid, notes)).toEqual([
    {startMs: 2000, endMs: 6000, text: 'step · Face front'},
  ]);
});

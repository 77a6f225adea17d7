import fc from 'fast-check';
import {
  findEditedIndex,
  renumberFromCount,
  scaleTempo,
  setCountOne,
  shiftBeats,
  shiftToOffBeat,
  type EditableGrid,
} from '../../../src/domain/count/beatEdits';
import {countAt} from '../../../src/domain/count/countAt';
import {
  addSection,
  deleteSection,
  type SectionEdit,
} from '../../../src/domain/count/sectionEdits';
import {suggestSection} from '../../../src/domain/count/suggestSection';
import {validateTimeline} from '../../../src/domain/routine/validateTimeline';
import {buildRoutine} from '../../support/records';
import {buildGrid, requireAccepted} from './editSupport';

describe('scaleTempo', () => {
  test('halving 180 BPM leaves the 1 unmoved, and 3,000 ms shows 5', () => {
    const {sections} = requireAccepted(
      scaleTempo(buildGrid([{bpm: 180}]), 0, 0.5),
    );
    expect(sections).toMatchObject([{startMs: 0, bpm: 90}]);
    expect(countAt(sections, 3000)?.count).toBe(5);
  });

  test.each([0.5, 2] as const)(
    'a factor of %d keeps the first 1 of a section that starts in mid-phrase',
    factor => {
      const {sections} = requireAccepted(
        scaleTempo(buildGrid([{firstCount: 6}]), 0, factor),
      );
      expect([
        countAt(sections, 1499)?.count,
        countAt(sections, 1500)?.count,
      ]).toEqual([8, 1]);
    },
  );

  test('refuses to double past 300 BPM', () => {
    expect(scaleTempo(buildGrid([{bpm: 160}]), 0, 2)).toEqual({
      ok: false,
      reason: 'bpmOutOfRange',
    });
  });
});

describe('shiftBeats', () => {
  test('a nudge before 0 starts the section on count 2', () => {
    expect(shiftBeats(buildGrid(), 0, -10)).toMatchObject({
      sections: [{kind: 'rest'}, {startMs: 490, firstCount: 2}],
    });
  });

  test.each([10, -10])(
    'a nudge of %i ms and its opposite cancel out',
    offsetMs => {
      const grid = buildGrid([{bpm: 127.5}]);
      const {sections} = requireAccepted(shiftBeats(grid, 0, offsetMs));
      expect(
        requireAccepted(shiftBeats({...grid, sections}, 1, -offsetMs)).sections,
      ).toEqual(grid.sections);
    },
  );

  test('leaves other sections unchanged', () => {
    const grid = buildGrid([{}, {startMs: 8000, bpm: 90}, {startMs: 20_000}]);
    expect(shiftBeats(grid, 1, 10)).toMatchObject({
      sections: [{startMs: 0}, {startMs: 8010}, {startMs: 20_000}],
    });
  });

  test('off-beat moves the counts by half a beat', () => {
    const grid = buildGrid([{kind: 'rest'}, {startMs: 1000}]);
    expect(requireAccepted(shiftToOffBeat(grid, 1)).sections[1].startMs).toBe(
      1250,
    );
  });
});

describe('renumberFromCount', () => {
  test.each([2, 3, 4, 5, 6, 7, 8])(
    'count %i becomes the 1, on the same beat',
    count => {
      const {sections} = requireAccepted(
        renumberFromCount(buildGrid(), 0, count),
      );
      const beatMs = 8000 + (count - 1) * 500;
      expect([
        countAt(sections, beatMs - 1)?.count,
        countAt(sections, beatMs)?.count,
      ]).toEqual([8, 1]);
    },
  );

  test('count 5 moves the start back to the earlier 1', () => {
    const grid = buildGrid([{kind: 'rest'}, {startMs: 2400, bpm: 100}]);
    expect(renumberFromCount(grid, 1, 5)).toMatchObject({
      sections: [{startMs: 0, kind: 'counted'}],
    });
  });

  test('a tempo change keeps its start', () => {
    const grid = buildGrid([{}, {startMs: 8000, bpm: 90}]);
    expect(
      requireAccepted(renumberFromCount(grid, 1, 3)).sections[1],
    ).toMatchObject({startMs: 8000, firstCount: 7});
  });
});

describe('setCountOne', () => {
  test('placeholder counts start there, after a rest', () => {
    expect(
      setCountOne(buildGrid([{}], {isPlaceholder: true}), 10_000),
    ).toMatchObject({
      sections: [{kind: 'rest'}, {startMs: 10_000}],
    });
  });

  test('shifts the whole of a counted section', () => {
    expect(setCountOne(buildGrid(), 32_080.6)).toMatchObject({
      sections: [{kind: 'rest'}, {startMs: 80}],
    });
  });

  test('in a lead-in, moves the start of the section that follows', () => {
    expect(
      setCountOne(buildGrid([{kind: 'rest'}, {startMs: 5000}]), 3000),
    ).toMatchObject({
      sections: [{kind: 'rest'}, {startMs: 3000}],
    });
  });

  test('in a rest, starts a new section', () => {
    expect(
      setCountOne(buildGrid([{}, {startMs: 8000, kind: 'rest'}]), 20_000),
    ).toMatchObject({
      sections: [{}, {kind: 'rest'}, {startMs: 20_000, kind: 'counted'}],
    });
  });
});

test('any sequence of edits leaves sorted, whole-millisecond sections from 0', () => {
  const editors: ((
    grid: EditableGrid,
    index: number,
    positionMs: number,
  ) => SectionEdit)[] = [
    (grid, index) => scaleTempo(grid, index, 0.5),
    (grid, index) => scaleTempo(grid, index, 2),
    (grid, index) => shiftBeats(grid, index, -10),
    (grid, index) => shiftBeats(grid, index, 10),
    (grid, index, positionMs) =>
      renumberFromCount(grid, index, 2 + (positionMs % 7)),
    (grid, _index, positionMs) => setCountOne(grid, positionMs),
    (grid, _index, positionMs) =>
      addSection(grid, suggestSection(grid.sections, positionMs)),
    shiftToOffBeat,
    deleteSection,
  ];
  const step = fc.tuple(fc.constantFrom(...editors), fc.nat(19_999));
  fc.assert(
    fc.property(fc.array(step, {minLength: 20}), steps => {
      let grid = buildGrid([{bpm: 127.53}], {durationMs: 20_000});
      for (const [createEdit, positionMs] of steps) {
        const edit = createEdit(
          grid,
          findEditedIndex(grid.sections, positionMs),
          positionMs,
        );
        grid = edit.ok ? {...grid, sections: edit.sections} : grid;
      }
      expect(
        validateTimeline(buildRoutine({sections: [...grid.sections]})),
      ).toBeNull();
      expect(
        grid.sections.filter(({startMs}) => !Number.isInteger(startMs)),
      ).toEqual([]);
    }),
    {seed: 8, numRuns: 300},
  );
});

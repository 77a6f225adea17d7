import {listBeatMarks} from '../../../src/domain/count/listBeatMarks';
import {
  COUNT_PRESETS,
  findPresetId,
  PRESET_IDS,
} from '../../../src/domain/count/presets';
import {createSection} from '../../../src/domain/count/section';
import {
  addSection,
  deleteSection,
  updateSection,
} from '../../../src/domain/count/sectionEdits';
import {suggestSection} from '../../../src/domain/count/suggestSection';
import {buildGrid, requireAccepted} from './editSupport';

describe('addSection', () => {
  test('keeps the sections sorted', () => {
    const edit = addSection(
      buildGrid([{}, {startMs: 8000}]),
      createSection({startMs: 4000}),
    );
    expect(edit).toMatchObject({
      sections: [{startMs: 0}, {startMs: 4000}, {startMs: 8000}],
    });
  });

  test.each([
    [{startMs: 0}, 'startTaken'],
    [{startMs: 240_000}, 'startOutOfRange'],
    [{startMs: -1}, 'startOutOfRange'],
    [{startMs: 4000, bpm: 301}, 'bpmOutOfRange'],
  ])('refuses %j as %s', (fields, reason) => {
    expect(addSection(buildGrid(), createSection(fields))).toEqual({
      ok: false,
      reason,
    });
  });

  test('a suggested section starts on the nearest count, with the same cycle', () => {
    const {sections} = buildGrid([{name: 'Verse', beatsPerCount: 6}]);
    expect(suggestSection(sections, 4120)).toEqual(
      createSection({startMs: 4000, beatsPerCount: 6}),
    );
  });
});

describe('updateSection', () => {
  test('moving the first section inserts a rest at 0', () => {
    expect(updateSection(buildGrid(), 0, {startMs: 1350})).toMatchObject({
      sections: [
        {startMs: 0, kind: 'rest'},
        {startMs: 1350, kind: 'counted'},
      ],
    });
  });

  test('moving a section over the whole rest before it removes the rest', () => {
    const grid = buildGrid([{kind: 'rest'}, {startMs: 1350}]);
    expect(updateSection(grid, 1, {startMs: 0})).toMatchObject({
      sections: [createSection()],
    });
  });

  test.each([0, 16_000, 20_000])(
    'refuses a start of %i ms, outside its neighbours',
    startMs => {
      const grid = buildGrid([{}, {startMs: 8000}, {startMs: 16_000}]);
      expect(updateSection(grid, 1, {startMs})).toEqual({
        ok: false,
        reason: 'crossesSection',
      });
    },
  );

  test('a moved section starts on count 1', () => {
    const grid = buildGrid([{}, {startMs: 8500, firstCount: 2}]);
    expect(
      requireAccepted(updateSection(grid, 1, {startMs: 8000})).sections[1],
    ).toEqual(createSection({startMs: 8000}));
  });

  test('a shorter cycle drops the counts beyond it', () => {
    const grid = buildGrid([{firstCount: 7, silentCounts: [4, 8]}]);
    expect(
      requireAccepted(updateSection(grid, 0, {beatsPerCount: 6})).sections,
    ).toEqual([createSection({beatsPerCount: 6, silentCounts: [4]})]);
  });

  test('a blank name removes the name', () => {
    const edit = updateSection(buildGrid([{name: 'Verse'}]), 0, {name: '  '});
    expect(requireAccepted(edit).sections[0]).not.toHaveProperty('name');
  });

  test.each(PRESET_IDS)(
    'the %s preset is recognised once applied',
    presetId => {
      const edit = updateSection(
        buildGrid([{silentCounts: [2]}]),
        0,
        COUNT_PRESETS[presetId],
      );
      expect(findPresetId(requireAccepted(edit).sections[0])).toBe(presetId);
    },
  );
});

describe('deleteSection', () => {
  test('the previous section fills the gap', () => {
    expect(deleteSection(buildGrid([{}, {startMs: 8000, bpm: 90}]), 1)).toEqual(
      {ok: true, sections: [createSection()]},
    );
  });

  test('the second section extends back on its own beats', () => {
    expect(
      deleteSection(buildGrid([{kind: 'rest'}, {startMs: 1200}]), 0),
    ).toMatchObject({
      sections: [
        {startMs: 0, kind: 'rest'},
        {startMs: 200, firstCount: 7},
      ],
    });
  });

  test('refuses the only section', () => {
    expect(deleteSection(buildGrid(), 0)).toEqual({
      ok: false,
      reason: 'onlySection',
    });
  });

  test('refuses an opening rest that is shorter than a beat', () => {
    expect(
      deleteSection(buildGrid([{kind: 'rest'}, {startMs: 200}]), 0),
    ).toEqual({ok: false, reason: 'openingRestRequired'});
  });
});

test('listBeatMarks includes the lead-in and stops at a rest', () => {
  const {sections} = buildGrid([
    {kind: 'rest'},
    {startMs: 700},
    {startMs: 1700, kind: 'rest'},
  ]);
  expect(listBeatMarks(sections, {startMs: 0, endMs: 3000})).toEqual([
    {timeMs: 200, count: 8, isLeadIn: true},
    {timeMs: 700, count: 1, isLeadIn: false},
    {timeMs: 1200, count: 2, isLeadIn: false},
  ]);
});

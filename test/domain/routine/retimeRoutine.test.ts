import fc from 'fast-check';
import {
  renumberFromCount,
  scaleTempo,
  shiftBeats,
  shiftToOffBeat,
  type EditableGrid,
} from '../../../src/domain/count/beatEdits';
import {applyTaps} from '../../../src/domain/count/applyTaps';
import {getStepTimeMs} from '../../../src/domain/count/beatMath';
import {countAt} from '../../../src/domain/count/countAt';
import {createSection} from '../../../src/domain/count/section';
import {
  addSection,
  updateSection,
  type SectionEdit,
} from '../../../src/domain/count/sectionEdits';
import {retimeRoutine} from '../../../src/domain/routine/retimeRoutine';
import type {Routine} from '../../../src/domain/routine/types';
import {buildRoutine} from '../../support/records';
import {buildClip, buildCue} from '../../support/timelineRecords';
import {buildGrid, requireAccepted} from '../count/editSupport';

type CreateEdit = (grid: EditableGrid) => SectionEdit | null;

const MUSIC = {musicPath: 'media/song.mp3'};
const TWO_SECTIONS = [createSection(), createSection({startMs: 8000, bpm: 90})];

const buildCueAt = (atMs: number) => buildCue({id: 'cue', atMs});
const buildNote = (atMs: number) => ({
  id: 'note',
  atMs,
  scope: 'count' as const,
  text: 'Hit',
});
const buildClipAt = (startMs: number, endMs: number) =>
  buildClip({id: `clip-${startMs}`, startMs, endMs});
const setBpm =
  (bpm: number): CreateEdit =>
  grid =>
    updateSection(grid, 0, {bpm});

function editRoutine(fields: Partial<Routine>, createEdit: CreateEdit) {
  const routine = buildRoutine(fields);
  const grid = buildGrid(routine.sections, {
    durationMs: routine.musicDurationMs,
    isFreeClock: !routine.musicPath,
  });
  return retimeRoutine(routine, requireAccepted(createEdit(grid)));
}

function getTiming(fields: Partial<Routine>, createEdit: CreateEdit) {
  const result = editRoutine(fields, createEdit);
  if (!result.ok) {
    throw new Error(`Unexpected conflict "${result.conflict}"`);
  }
  return result.timing;
}

describe('a correction', () => {
  test('from 120 to 124 BPM moves a cue on eight 9 to 30,968 ms', () => {
    const {sections, cues} = getTiming(
      {...MUSIC, cues: [buildCueAt(32_000)]},
      setBpm(124),
    );
    expect(cues).toEqual([buildCueAt(30_968)]);
    expect(countAt(sections, 30_968)).toMatchObject({eight: 9, count: 1});
  });

  test('by tapping keeps a cue on its count', () => {
    const taps = [8, 9, 10, 11, 12].map(beat => 40 + (beat * 60_000) / 124);
    const {cues} = getTiming({...MUSIC, cues: [buildCueAt(32_000)]}, grid =>
      applyTaps(grid, [taps]),
    );
    expect(cues[0].atMs).toBe(31_008);
  });

  test('of exactly 10% moves a count note', () => {
    expect(
      getTiming({...MUSIC, countNotes: [buildNote(11_000)]}, setBpm(132))
        .countNotes,
    ).toEqual([buildNote(10_000)]);
  });

  test('moves only the clip end that is inside the section', () => {
    const {clips} = getTiming(
      {...MUSIC, sections: TWO_SECTIONS, clips: [buildClipAt(4000, 10_000)]},
      setBpm(125),
    );
    expect(clips).toMatchObject([{startMs: 3840, endMs: 10_000}]);
  });

  test('by a later nudge keeps a clip that ends with the music', () => {
    const {clips} = getTiming(
      {...MUSIC, clips: [buildClipAt(0, 60_000)]},
      grid => shiftBeats(grid, 0, 10),
    );
    expect(clips).toMatchObject([{startMs: 10, endMs: 60_000}]);
  });

  test('by an earlier nudge keeps a clip that starts with the music', () => {
    const {clips} = getTiming({...MUSIC, clips: [buildClipAt(0, 4000)]}, grid =>
      shiftBeats(grid, 0, -10),
    );
    expect(clips).toMatchObject([{startMs: 0, endMs: 3990}]);
  });

  test('repeated any number of times keeps a note exactly on its sixteenth', () => {
    const bpms = fc.array(
      fc
        .integer({min: 11_500, max: 12_500})
        .map(hundredths => hundredths / 100),
    );
    fc.assert(
      fc.property(fc.nat(400), bpms, (stepIndex, corrections) => {
        const {sections, countNotes} = corrections.reduce(
          (routine, bpm) => ({...routine, ...getTiming(routine, setBpm(bpm))}),
          buildRoutine({...MUSIC, countNotes: [buildNote(stepIndex * 125)]}),
        );
        expect(countNotes[0].atMs).toBe(
          getStepTimeMs(sections[0], stepIndex, 4),
        );
      }),
      {seed: 8},
    );
  });

  test.each([
    ['cueOutOfRange', {cues: [buildCueAt(59_000)]}],
    ['noteOutOfRange', {countNotes: [buildNote(59_000)]}],
    ['clipOutOfRange', {clips: [buildClipAt(56_000, 59_000)]}],
    [
      'clipsOverlap',
      {
        sections: TWO_SECTIONS,
        clips: [buildClipAt(4000, 7500), buildClipAt(8000, 9000)],
      },
    ],
  ])('reports %s', (conflict, fields) => {
    expect(editRoutine({...MUSIC, ...fields}, setBpm(110))).toEqual({
      ok: false,
      conflict,
    });
  });
});

test.each<[string, CreateEdit]>([
  ['a tempo change over 10%', setBpm(132.01)],
  ['halving', grid => scaleTempo(grid, 0, 0.5)],
  ['doubling', grid => scaleTempo(grid, 0, 2)],
  ['off-beat', grid => shiftToOffBeat(grid, 0)],
  ['another beat as the 1', grid => renumberFromCount(grid, 0, 3)],
  ['adding a section', grid => addSection(grid, TWO_SECTIONS[1])],
  ['moving a section', grid => updateSection(grid, 0, {startMs: 250})],
])('%s leaves a cue at its time', (_name, createEdit) => {
  expect(
    getTiming({...MUSIC, cues: [buildCueAt(32_000)]}, createEdit).cues,
  ).toEqual([buildCueAt(32_000)]);
});

describe('without music', () => {
  test('any tempo change keeps the counts, and moves later sections and the length', () => {
    const fields = {sections: TWO_SECTIONS, clips: [buildClipAt(4000, 10_000)]};
    expect(getTiming(fields, grid => scaleTempo(grid, 0, 0.5))).toMatchObject({
      sections: [{bpm: 60}, {startMs: 16_000, bpm: 90}],
      clips: [{startMs: 8000, endMs: 18_000}],
      musicDurationMs: 68_000,
    });
  });

  test('reports a length over two hours', () => {
    expect(editRoutine({musicDurationMs: 3_600_000}, setBpm(50))).toEqual({
      ok: false,
      conflict: 'routineTooLong',
    });
  });
});

import {getStepTimeMs} from '../../../src/domain/count/beatMath';
import {listEights} from '../../../src/domain/count/eights';
import {createSection} from '../../../src/domain/count/section';
import type {Eight} from '../../../src/domain/count/types';
import {
  DEFAULT_CUE_DURATION_MS,
  type CountNote,
  type Cue,
  type CuePreset,
  type Routine,
  type TimelineClip,
} from '../../../src/domain/routine/types';
import {SONG_DURATION_MS, SONG_SECTIONS} from '../timing';
import {createSampleId} from './createSampleId';
import {getPastTimestamp} from './dates';
import {MEDIA_PATHS} from './mediaPaths';
import {MOVES, type SampleMove} from './moves';

type SampleRoutine = Omit<Routine, 'createdAt' | 'updatedAt'>;
type ClipRange = [move: SampleMove, firstEight: number, lastEight: number];

const SHOWCASE_INDEX = 0;
const SHOWCASE_SECTIONS = Object.values(SONG_SECTIONS);
const SHOWCASE_EIGHTS = listEights(SHOWCASE_SECTIONS, SONG_DURATION_MS);

const COMBO_INDEX = 1;
const COMBO_DURATION_MS = 32_000;
const COMBO_SECTIONS = [createSection({bpm: 120})];
const COMBO_EIGHTS = listEights(COMBO_SECTIONS, COMBO_DURATION_MS);

function createClips(
  routineIndex: number,
  eights: Eight[],
  tracks: ClipRange[][],
): TimelineClip[] {
  return tracks.flatMap((ranges, track) =>
    ranges.map(([move, firstEight, lastEight]) => ({
      id: createSampleId('clip', routineIndex, track, firstEight),
      moveId: move.id,
      track,
      startMs: eights[firstEight - 1].startMs,
      endMs: eights[lastEight - 1].endMs,
    })),
  );
}

function getShowcaseTimeMs(eight: number, count: number): number {
  const {sectionIndex, firstBeatIndex} = SHOWCASE_EIGHTS[eight - 1];
  return getStepTimeMs(
    SHOWCASE_SECTIONS[sectionIndex],
    firstBeatIndex + count - 1,
  );
}

function createCue(
  eight: number,
  count: number,
  preset: CuePreset,
  text: string = '',
): Cue {
  return {
    id: createSampleId('cue', eight, count),
    atMs: getShowcaseTimeMs(eight, count),
    preset,
    text,
    durationMs: DEFAULT_CUE_DURATION_MS,
  };
}

export function getCountNoteId(eight: number, count: number): string {
  return createSampleId('countNote', eight, count);
}

function createCountNote(
  eight: number,
  count: number,
  text: string,
): CountNote {
  return {
    id: getCountNoteId(eight, count),
    atMs: getShowcaseTimeMs(eight, count),
    scope: 'count',
    text,
  };
}

function createRowNote(eight: number, text: string): CountNote {
  return {
    id: createSampleId('countNote', eight),
    atMs: getShowcaseTimeMs(eight, 1),
    scope: 'row',
    text,
  };
}

export const SHOWCASE_ROUTINE: SampleRoutine = {
  id: createSampleId('routine', SHOWCASE_INDEX),
  name: 'Showcase opener',
  musicPath: MEDIA_PATHS.song,
  musicName: 'Showcase mix',
  musicDurationMs: SONG_DURATION_MS,
  sections: SHOWCASE_SECTIONS,
  countSource: 'manual',
  trackNames: ['Front line', 'Back line'],
  clips: createClips(SHOWCASE_INDEX, SHOWCASE_EIGHTS, [
    [
      [MOVES.twoStep, 1, 2],
      [MOVES.jazzSquare, 3, 4],
      [MOVES.grapevine, 5, 6],
      [MOVES.bodyRoll, 7, 8],
      [MOVES.runningMan, 9, 12],
      [MOVES.charleston, 13, 14],
      [MOVES.bodyRoll, 15, 16],
      [MOVES.houseJack, 17, 20],
      [MOVES.runningMan, 21, 24],
      [MOVES.salsaBasic, 25, 28],
      [MOVES.houseJack, 29, 32],
      [MOVES.jazzSquare, 33, 36],
    ],
    [
      [MOVES.bodyRoll, 2, 2],
      [MOVES.twoStep, 3, 6],
      [MOVES.grapevine, 9, 12],
      [MOVES.houseJack, 17, 24],
      [MOVES.charleston, 29, 32],
      [MOVES.jazzSquare, 33, 36],
    ],
  ]),
  cues: [
    createCue(2, 5, 'turn'),
    createCue(4, 7, 'custom', 'Travel right'),
    createCue(8, 5, 'custom', 'Open to the V'),
    createCue(14, 5, 'turn'),
    createCue(17, 1, 'beatDrop'),
    createCue(28, 5, 'custom', 'Lines swap'),
    createCue(36, 5, 'custom', 'Final pose'),
  ],
  countNotes: [
    createRowNote(1, 'Two lines, back line frozen'),
    createCountNote(1, 1, 'Step R'),
    createCountNote(1, 2, 'Snap'),
    createCountNote(1, 3, 'Step L'),
    createCountNote(1, 4, 'Snap'),
    createCountNote(2, 1, 'Back line rolls'),
    createCountNote(2, 5, 'Turn R'),
    createCountNote(2, 8, 'Face front'),
    createCountNote(3, 1, 'Cross'),
    createCountNote(3, 2, 'Back'),
    createCountNote(3, 3, 'Side'),
    createCountNote(3, 4, 'Front'),
    createCountNote(4, 3, 'Jazz hands'),
    createCountNote(4, 7, 'Look R'),
    createRowNote(5, 'Front line travels, keep the windows'),
    createCountNote(5, 4, 'Clap'),
    createCountNote(5, 8, 'Clap'),
    createCountNote(6, 8, 'On marks'),
    createCountNote(7, 1, 'Chest'),
    createCountNote(7, 4, 'Sit'),
    createCountNote(8, 5, 'Open to V'),
    createRowNote(9, 'V shape, full out'),
    createCountNote(9, 1, 'Hit'),
    createCountNote(10, 5, 'Knees up'),
    createCountNote(11, 1, 'Face corner'),
    createCountNote(16, 8, 'Freeze'),
    createCountNote(17, 1, 'Drop'),
  ],
};

export const COMBO_ROUTINE: SampleRoutine = {
  id: createSampleId('routine', COMBO_INDEX),
  name: 'Beginners’ jazz combo',
  musicDurationMs: COMBO_DURATION_MS,
  sections: COMBO_SECTIONS,
  countSource: 'manual',
  trackNames: [''],
  clips: createClips(COMBO_INDEX, COMBO_EIGHTS, [
    [
      [MOVES.jazzSquare, 1, 2],
      [MOVES.grapevine, 3, 4],
      [MOVES.charleston, 5, 6],
      [MOVES.jazzSquare, 7, 8],
    ],
  ]),
  cues: [],
  countNotes: [],
};

export function createRoutines(now: Date): Routine[] {
  return [
    {
      ...SHOWCASE_ROUTINE,
      createdAt: getPastTimestamp(now, 21),
      updatedAt: getPastTimestamp(now, 1),
    },
    {
      ...COMBO_ROUTINE,
      createdAt: getPastTimestamp(now, 12),
      updatedAt: getPastTimestamp(now, 4),
    },
  ];
}

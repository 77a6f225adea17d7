import {
  createSection,
  createSteadySections,
} from '../../../src/domain/count/section';
import type {CountSection} from '../../../src/domain/count/types';
import type {Move} from '../../../src/domain/move/types';
import {
  CLIP_BPM,
  getClipDurationMs,
  getRecapStepStartMs,
  RECAP_TIMING,
  type ClipName,
} from '../timing';
import {createSampleId} from './createSampleId';
import {getPastTimestamp} from './dates';
import {MEDIA_PATHS} from './mediaPaths';

export type SampleMove = Omit<Move, 'countSource' | 'createdAt' | 'updatedAt'>;
type MoveSource = Omit<SampleMove, 'id' | 'name' | 'tags' | 'notes'>;

const OLDEST_MOVE_AGE_DAYS = 32;

function createClipSource(
  name: ClipName,
  sectionOverrides: Partial<CountSection> = {},
): MoveSource {
  const bpm = CLIP_BPM[name];
  return {
    sourceType: 'recorded',
    videoPath: MEDIA_PATHS[`${name}Video`],
    coverPath: MEDIA_PATHS[`${name}Cover`],
    durationMs: getClipDurationMs(bpm),
    inMs: 0,
    sections: [createSection({bpm, ...sectionOverrides})],
  };
}

const RECAP_SOURCE: MoveSource = {
  sourceType: 'imported',
  videoPath: MEDIA_PATHS.classRecapVideo,
  coverPath: MEDIA_PATHS.classRecapCover,
  durationMs: RECAP_TIMING.durationMs,
  inMs: 0,
  sections: createSteadySections(RECAP_TIMING.bpm, RECAP_TIMING.firstBeatMs),
};

function createRecapCut(stepIndex: number, coverPath: string): MoveSource {
  return {
    ...RECAP_SOURCE,
    coverPath,
    inMs: getRecapStepStartMs(stepIndex),
    outMs: getRecapStepStartMs(stepIndex + 1),
  };
}

/** Oldest first. */
export const MOVES = {
  pasDeBourree: {
    id: createSampleId('move', 0),
    name: 'Pas de bourrée',
    tags: ['jazz', 'to learn'],
    notes:
      'Behind, side, front on 1 & 2. Find a slow one filmed from the back.',
    sourceType: 'link',
    linkUrl: 'https://www.youtube.com/results?search_query=pas+de+bourree',
    inMs: 0,
    sections: [],
  },
  classRecap: {
    id: createSampleId('move', 1),
    name: 'Jazz class recap',
    tags: ['jazz', 'class'],
    notes:
      'Two eights each of grapevine, Charleston and kick ball change. The kick ball change still needs its own move.',
    ...RECAP_SOURCE,
  },
  grapevine: {
    id: createSampleId('move', 2),
    name: 'Grapevine',
    tags: ['jazz', 'travelling'],
    notes: 'Side, behind, side, touch. Clap on 4 and 8.',
    ...createRecapCut(0, MEDIA_PATHS.grapevineCover),
  },
  charleston: {
    id: createSampleId('move', 3),
    name: 'Charleston',
    tags: ['jazz', 'footwork'],
    notes:
      'Step, kick, step back, touch behind. The opposite arm swings through with the kick.',
    ...createRecapCut(1, MEDIA_PATHS.charlestonCover),
  },
  salsaBasic: {
    id: createSampleId('move', 4),
    name: 'Salsa basic',
    tags: ['salsa', 'basics'],
    notes:
      'Left foot forward on 1, right foot back on 5. No step on 4 or 8: let the hip finish.',
    ...createClipSource('salsaBasic', {silentCounts: [4, 8]}),
  },
  bodyRoll: {
    id: createSampleId('move', 5),
    name: 'Body roll',
    tags: ['hip hop', 'isolation'],
    notes:
      'Chest on 1, ribs on 2, hips on 3, sit on 4. Try it facing a wall and touch each part in turn.',
    ...createClipSource('bodyRoll'),
  },
  jazzSquare: {
    id: createSampleId('move', 6),
    name: 'Jazz square',
    tags: ['jazz', 'basics'],
    notes:
      'Cross right over left, back, side, front. Stay in plié and keep the shoulders to the mirror.',
    ...createClipSource('jazzSquare'),
  },
  houseJack: {
    id: createSampleId('move', 7),
    name: 'House jack',
    tags: ['house', 'groove'],
    notes:
      'Chest forward on the count, hips through on the &. It starts in the knees, so keep the neck loose.',
    ...createClipSource('houseJack', {subdivision: 'eighth'}),
  },
  twoStep: {
    id: createSampleId('move', 8),
    name: 'Two-step',
    tags: ['hip hop', 'groove', 'basics'],
    notes:
      'Step right on 1, touch on 2, then go left. Bounce down on every count and snap with the snare.',
    ...createClipSource('twoStep'),
  },
  runningMan: {
    id: createSampleId('move', 9),
    name: 'Running man',
    tags: ['hip hop', 'footwork'],
    notes:
      'Land split on the count. On the &, lift the back knee and slide the front foot under you.',
    ...createClipSource('runningMan', {subdivision: 'eighth'}),
  },
} satisfies Record<string, SampleMove>;

export function createMoves(now: Date): Move[] {
  return Object.values(MOVES).map((move, index) => {
    const createdAt = getPastTimestamp(now, OLDEST_MOVE_AGE_DAYS - index);
    return {...move, countSource: 'manual', createdAt, updatedAt: createdAt};
  });
}

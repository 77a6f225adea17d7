import {addRecords} from '../../src/core/actions';
import {
  createSection,
  createSteadySections,
} from '../../src/domain/count/section';
import type {PackageItems} from '../../src/domain/package/format';
import {
  formatChipHtml,
  formatPictureHtml,
} from '../../src/domain/workbook/notes/markup';
import {buildMove, buildRoutine, buildSet} from './records';

/** Media fixtures by storage path. */
export const SHARED_FILES = {
  'media/take.mp4': 'sparse-keyframes.mp4',
  'media/upright.mp4': 'rotated.mov',
  'media/cover.jpg': 'photo.jpg',
  'media/picture.jpg': 'photo.jpg',
  'media/song.m4a': 'music-120-90.m4a',
};

const moves = [
  buildMove({
    id: 'trimmed',
    name: 'Pas de bourrée',
    videoPath: 'media/take.mp4',
    coverPath: 'media/cover.jpg',
    coverSource: 'frame',
    coverFrameMs: 6000,
    tags: ['jazz', 'footwork'],
    notes: 'Back, side, front.',
    durationMs: 8000,
    inMs: 5500,
    outMs: 7000,
    sections: [createSection({name: 'Verse', silentCounts: [4, 8]})],
  }),
  buildMove({
    id: 'whole',
    name: 'Two-step',
    sourceType: 'recorded',
    videoPath: 'media/upright.mp4',
    coverPath: 'media/cover.jpg',
    coverSource: 'photo',
    durationMs: 4000,
    sections: createSteadySections(127.5, 250),
    countSource: 'detected',
  }),
  buildMove({
    id: 'linked',
    name: 'Body roll',
    linkUrl: 'https://example.com/classes/body-roll',
    isPageLink: true,
  }),
];

const routine = buildRoutine({
  id: 'routine',
  musicPath: 'media/song.m4a',
  musicName: 'Late Set',
  musicDurationMs: 30_000,
  sections: [
    createSection({name: 'Intro', subdivision: 'eighth'}),
    createSection({startMs: 8000, bpm: 90, beatsPerCount: 6, firstCount: 3}),
    createSection({startMs: 28_000, kind: 'rest'}),
  ],
  trackNames: ['Front row', ''],
  clips: [
    {id: 'clip-1', moveId: 'trimmed', track: 0, startMs: 0, endMs: 4000},
    {id: 'clip-2', moveId: 'whole', track: 0, startMs: 4000, endMs: 8000},
    {id: 'clip-3', moveId: 'trimmed', track: 1, startMs: 2000, endMs: 6000},
  ],
  cues: [
    {id: 'cue-1', atMs: 5000, preset: 'turn', text: '', durationMs: 1500},
    {
      id: 'cue-2',
      atMs: 9000,
      preset: 'custom',
      text: 'Hit 💥',
      durationMs: 500,
    },
  ],
  countNotes: [
    {id: 'note-1', atMs: 1000, scope: 'count', text: 'Prep'},
    {id: 'note-2', atMs: 4000, scope: 'row', text: 'Travel left'},
  ],
});

const html = [
  '<h1>Opening</h1><p>On ',
  formatChipHtml({type: 'count', id: 'note-1', label: 'Eight 1 · 3'}),
  ', try ',
  formatChipHtml({type: 'move', id: 'linked', label: 'Body roll'}),
  '.</p>',
  formatPictureHtml('picture.jpg', 'Formation'),
].join('');

/** A routine and a set that use every field a package carries. */
export const SHARED_ITEMS: PackageItems = {
  moves,
  routines: [routine],
  workbooks: [{id: routine.id, html, updatedAt: routine.updatedAt}],
  sets: [
    buildSet({
      id: 'set',
      coverPath: 'media/picture.jpg',
      suggestedMusic: 'Slow funk',
      startBpm: 92.5,
      items: ['whole', 'linked', 'whole'].map((moveId, index) => ({
        id: `item-${index}`,
        moveId,
      })),
    }),
  ],
};

export const SHARED_ACTIONS = [addRecords(SHARED_ITEMS)];

import chunk from 'lodash/chunk';
import range from 'lodash/range';
import {createSection} from '../../src/domain/count/section';
import {buildCountNote, listNumberedWords} from './classRoutine';
import {buildMove, buildRoutine, createTestId} from './records';

const LONG_NAME = 'W'.repeat(80);
const SCRIPT_SAMPLES = ['右足を前に', 'خطوة', 'поворот', 'नमस्ते', '👯‍♀️💃🏽'];

const cellWords = listNumberedWords('cell', 64 * 40);
const paragraphWords = listNumberedWords('word', 1500);
const itemWords = listNumberedWords('item', 120);

/** Every one must be printed exactly once, in this order. */
export const OVERFULL_WORDS = [...cellWords, ...paragraphWords, ...itemWords];
export const OVERFULL_WORD_PATTERN = /(?:cell|word|item)\d+/g;
export const UNBROKEN_WORD_LENGTH = 6000;

export const overfullMove = buildMove({
  name: LONG_NAME,
  coverPath: 'media/photo.jpg',
});

/** Its first eight has a long note on all 64 steps, and exceeds a page. */
export const overfullRoutine = buildRoutine({
  name: LONG_NAME,
  musicName: LONG_NAME,
  musicDurationMs: 24_000,
  sections: [
    createSection({
      name: LONG_NAME,
      beatsPerCount: 16,
      subdivision: 'sixteenth',
    }),
    createSection({startMs: 10_000, kind: 'rest'}),
    createSection({
      startMs: 12_000,
      beatsPerCount: 12,
      firstCount: 7,
      silentCounts: [4, 8],
    }),
  ],
  trackNames: range(4).map(() => 'W'.repeat(30)),
  clips: range(4).map(track => ({
    id: createTestId(),
    moveId: overfullMove.id,
    track,
    startMs: track * 500,
    endMs: (track + 1) * 4250,
  })),
  cues: [
    {
      id: createTestId(),
      atMs: 11_000,
      preset: 'turn',
      text: '',
      durationMs: 1500,
    },
  ],
  countNotes: chunk(cellWords, 40).map((words, index) =>
    buildCountNote(index * 125, words.join(' ')),
  ),
});

const paragraphHtml = paragraphWords
  .map(
    (word, index) =>
      `<strong>${word}</strong> ${SCRIPT_SAMPLES[index % SCRIPT_SAMPLES.length]}`,
  )
  .join(' ');
const nestedListsHtml = chunk(itemWords, 40).map(words =>
  words.reduceRight(
    (html, word) => `<ol><li><p>${word} left</p>${html}</li></ol>`,
    '',
  ),
);

export const OVERFULL_NOTES_HTML = [
  `<h1>Shapes</h1><blockquote><p>${paragraphHtml}</p></blockquote>`,
  `<p>${'Z'.repeat(UNBROKEN_WORD_LENGTH)}</p>`,
  ...nestedListsHtml,
  '<h2>Formation</h2><img data-media="photo.jpg" alt="V shape">'.repeat(4),
].join('');

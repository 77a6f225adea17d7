import range from 'lodash/range';
import {listEights} from '../../src/domain/count/eights';
import {createSection} from '../../src/domain/count/section';
import type {CountNote, Routine} from '../../src/domain/routine/types';
import {buildRoutine, createTestId} from './records';

const VERSE_EIGHT_MS = 4000;
const CHORUS_EIGHT_MS = 3200;

export function buildCountNote(
  atMs: number,
  text: string,
  scope: CountNote['scope'] = 'count',
): CountNote {
  return {id: createTestId(), atMs, scope, text};
}

/**
 * A fully written routine with a tempo change halfway. Eight 5 has "start5" on
 * its first count, and a sentence that ends in "end5." on its last.
 */
export function buildClassRoutine(eightCount: number, moveId: string): Routine {
  const chorusStartMs = (eightCount / 2) * VERSE_EIGHT_MS;
  const musicDurationMs = chorusStartMs + (eightCount / 2) * CHORUS_EIGHT_MS;
  const sections = [
    createSection({name: 'Verse', bpm: 120}),
    createSection({name: 'Chorus', bpm: 150, startMs: chorusStartMs}),
  ];
  const eights = listEights(sections, musicDurationMs);
  return buildRoutine({
    musicName: 'Night Bus',
    musicDurationMs,
    sections,
    clips: eights.map(({startMs, endMs}) => ({
      id: createTestId(),
      moveId,
      track: 0,
      startMs,
      endMs,
    })),
    countNotes: eights.flatMap(({number, startMs, endMs}) => {
      const beatMs = (endMs - startMs) / 8;
      return [
        buildCountNote(startMs, `start${number}`),
        buildCountNote(startMs + 2.5 * beatMs, 'ball change'),
        buildCountNote(
          startMs + 7 * beatMs,
          `Melt to the floor through the spine and hold it to the very end${number}.`,
        ),
      ];
    }),
  });
}

/** "word0", "word1" and so on, so that a test can find each one. */
export function listNumberedWords(prefix: string, count: number): string[] {
  return range(count).map(index => `${prefix}${index}`);
}

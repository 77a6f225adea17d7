import {getStepTimeMs} from '../../src/domain/count/beatMath';
import {createSection} from '../../src/domain/count/section';
import type {CountSection} from '../../src/domain/count/types';

// The generator and the sample records both read these values, so the stored
// counts match the media. Run `npm run samples` after changing one.

export const CLIP_BPM = {
  twoStep: 96,
  houseJack: 124,
  runningMan: 127.5,
  bodyRoll: 90,
  salsaBasic: 180,
  jazzSquare: 112,
};
export type ClipName = keyof typeof CLIP_BPM;

/** The duration of two eights. */
export function getClipDurationMs(bpm: number): number {
  return getStepTimeMs(createSection({bpm}), 16);
}

export const RECAP_TIMING = {bpm: 128, firstBeatMs: 3000, durationMs: 25_500};

export function getRecapStepStartMs(stepIndex: number): number {
  return (
    RECAP_TIMING.firstBeatMs + stepIndex * getClipDurationMs(RECAP_TIMING.bpm)
  );
}

export const SONG_DURATION_MS = 150_000;

/** Each counted section lasts a whole number of eights. */
export const SONG_SECTIONS = {
  intro: createSection({name: 'Intro', kind: 'rest', bpm: 112}),
  verse: createSection({name: 'Verse', startMs: 4286, bpm: 112}),
  chorus: createSection({name: 'Chorus', startMs: 38_572, bpm: 112}),
  build: createSection({name: 'Build', startMs: 64_287, bpm: 112}),
  drop: createSection({
    name: 'Drop',
    startMs: 72_859,
    bpm: 128,
    subdivision: 'eighth',
  }),
  breakdown: createSection({name: 'Breakdown', startMs: 102_859, bpm: 128}),
  finale: createSection({name: 'Finale', startMs: 117_859, bpm: 128}),
  bow: createSection({name: 'Bow', kind: 'rest', startMs: 147_859, bpm: 128}),
} satisfies Record<string, CountSection>;

import type {Chord, DrumName, Groove} from './grooves';
import {
  DRUMS,
  renderBass,
  renderKeys,
  renderLead,
  SAMPLE_RATE,
} from './instruments';

const SIXTEENTHS_PER_BAR = 16;
const FADE_OUT_SAMPLE_COUNT = SAMPLE_RATE * 0.03;
const MASTER_GAIN = 0.8;

/** Plays from `startMs`, which is a count 1, until the next passage. */
export interface Passage {
  startMs: number;
  bpm: number;
  groove: Groove;
}

interface Note {
  symbol: string;
  chord: Chord;
  startSeconds: number;
  durationSeconds: number;
}

function listNotes(
  {startMs, bpm, groove}: Passage,
  endMs: number,
  pattern: string = '.',
): Note[] {
  const sixteenthSeconds = 15 / bpm;
  const sixteenthCount = Math.round(
    (endMs - startMs) / 1000 / sixteenthSeconds,
  );
  const repeatedPattern = ''.padEnd(sixteenthCount, pattern);
  return [...repeatedPattern.matchAll(/[^.-]-*/g)].map(({0: text, index}) => ({
    symbol: text[0],
    chord:
      groove.chords[
        Math.floor(index / SIXTEENTHS_PER_BAR) % groove.chords.length
      ],
    startSeconds: startMs / 1000 + index * sixteenthSeconds,
    durationSeconds: text.length * sixteenthSeconds,
  }));
}

function mixSound(output: Float32Array, note: Note, sound: Float32Array): void {
  const offset = Math.round(note.startSeconds * SAMPLE_RATE);
  const sampleCount = Math.min(sound.length, output.length - offset);
  for (let index = 0; index < sampleCount; index += 1) {
    output[offset + index] += sound[index];
  }
}

function mixPassage(
  output: Float32Array,
  passage: Passage,
  endMs: number,
): void {
  const {drums, bass, keys, lead} = passage.groove;
  for (const [name, pattern] of Object.entries(drums)) {
    for (const note of listNotes(passage, endMs, pattern)) {
      mixSound(output, note, DRUMS[name as DrumName]);
    }
  }
  for (const note of listNotes(passage, endMs, bass)) {
    const midiNote = note.chord.root + parseInt(note.symbol, 16);
    mixSound(output, note, renderBass(midiNote, note.durationSeconds));
  }
  for (const note of listNotes(passage, endMs, keys)) {
    for (const midiNote of note.chord.voicing) {
      mixSound(output, note, renderKeys(midiNote, note.durationSeconds));
    }
  }
  for (const note of listNotes(passage, endMs, lead)) {
    const midiNote = note.chord.voicing[Number(note.symbol)] + 12;
    mixSound(output, note, renderLead(midiNote, note.durationSeconds));
  }
}

/** Mono PCM at `SAMPLE_RATE`, silent before the first passage. */
export function renderMusic(
  passages: Passage[],
  durationMs: number,
): Float32Array {
  const output = new Float32Array(
    Math.round((durationMs * SAMPLE_RATE) / 1000),
  );
  passages.forEach((passage, index) =>
    mixPassage(output, passage, passages[index + 1]?.startMs ?? durationMs),
  );
  return output.map((sample, index) => {
    const fadeGain = Math.min(
      1,
      (output.length - index) / FADE_OUT_SAMPLE_COUNT,
    );
    return Math.tanh(sample) * MASTER_GAIN * fadeGain;
  });
}

import type {DRUMS} from './instruments';

export type DrumName = keyof typeof DRUMS;

/** MIDI note numbers. */
export interface Chord {
  root: number;
  voicing: number[];
}

/**
 * Patterns loop, with one character per sixteenth: `.` is silence, `-` holds
 * the previous note, and any other character starts a note.
 */
export interface Groove {
  /** One chord per bar of four beats. */
  chords: Chord[];
  drums: Partial<Record<DrumName, string>>;
  /** Each note is a hexadecimal count of semitones above the chord's root. */
  bass?: string;
  keys: string;
  /** Each note is an index into the chord's voicing, played an octave up. */
  lead?: string;
}

const A_MINOR_7: Chord = {root: 33, voicing: [60, 64, 67, 69]};
const C_MAJOR_7: Chord = {root: 36, voicing: [59, 64, 67, 72]};
const D_MINOR_9: Chord = {root: 38, voicing: [60, 64, 65, 69]};
const E_MINOR_7: Chord = {root: 40, voicing: [59, 62, 67, 71]};
const E_DOMINANT_7: Chord = {root: 40, voicing: [59, 62, 64, 68]};
const F_MAJOR_7: Chord = {root: 41, voicing: [57, 60, 64, 69]};
const G_MAJOR_6: Chord = {root: 31, voicing: [59, 62, 64, 67]};

/** Sounds on count 1 of each eight. */
const ON_THE_ONE = 'x'.padEnd(32, '.');

export const HIP_HOP: Groove = {
  chords: [D_MINOR_9, G_MAJOR_6, C_MAJOR_7, A_MINOR_7],
  drums: {
    crash: ON_THE_ONE,
    kick: 'x.......x.x.....',
    snare: '....x...',
    closedHat: 'x.',
  },
  bass: '0----..07-0--.c.',
  keys: 'x-----x-----....',
};

export const HOUSE: Groove = {
  chords: [A_MINOR_7, F_MAJOR_7, D_MINOR_9, E_MINOR_7],
  drums: {
    crash: ON_THE_ONE,
    kick: 'x...',
    clap: '....x...',
    openHat: '..x.',
    closedHat: 'x..x',
  },
  bass: '0-.0..0-..0-..c.',
  keys: 'x-.x-.x-....x-..',
};

export const FUNK: Groove = {
  chords: [A_MINOR_7, D_MINOR_9, F_MAJOR_7, E_DOMINANT_7],
  drums: {
    crash: ON_THE_ONE,
    kick: 'x.....x.x.......',
    snare: '....x...',
    closedHat: 'x.xx',
  },
  bass: '0-.0..c.0-.7..c.',
  keys: 'x--...x.....x-..',
  lead: '3...2.3.....1.2.0...............',
};

export const SLOW_JAM: Groove = {
  chords: [F_MAJOR_7, E_MINOR_7, D_MINOR_9, C_MAJOR_7],
  drums: {
    crash: ON_THE_ONE,
    kick: 'x......xx.......',
    clap: '....x...',
    closedHat: 'x.x.x.x.x.x.x.xx',
  },
  bass: '0------.0---7-c-',
  keys: 'x-----------x---',
  lead: '3.....2.1.......',
};

export const SALSA: Groove = {
  chords: [A_MINOR_7, D_MINOR_9, F_MAJOR_7, E_DOMINANT_7],
  drums: {
    crash: ON_THE_ONE,
    kick: 'x...............',
    clave: '....x...x.......x.....x.....x...',
    cowbell: 'x.......',
    conga: '....x.......x.x.',
    closedHat: 'x...x.x.',
  },
  bass: '0-----7-----c---',
  keys: 'x--...x--...x--.',
  lead: '0...1.3...1...3.',
};

export const SHOW_TUNE: Groove = {
  chords: [C_MAJOR_7, A_MINOR_7, D_MINOR_9, G_MAJOR_6],
  drums: {
    crash: ON_THE_ONE,
    kick: 'x.......',
    clap: '....x...',
    openHat: 'x...',
    closedHat: '.......x',
  },
  bass: '0--.7--.c--.7--.',
  keys: 'x---..x-....x-..',
  lead: '3...2..1....2...3...............',
};

export const POP: Groove = {
  ...HIP_HOP,
  chords: [A_MINOR_7, F_MAJOR_7, C_MAJOR_7, G_MAJOR_6],
};

export const FINAL_CHORD: Groove = {
  chords: [A_MINOR_7],
  drums: {crash: ON_THE_ONE, kick: ON_THE_ONE},
  bass: '0'.padEnd(32, '-'),
  keys: 'x'.padEnd(32, '-'),
};

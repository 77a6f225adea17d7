import {SONG_SECTIONS} from '../../timing';
import {FINAL_CHORD, HOUSE, POP, type Groove} from './grooves';
import type {Passage} from './renderMusic';

const HOOK = '3..2..3...1.2...3..2..1...0.....';

const SUSTAINED_CHORDS: Groove = {
  chords: POP.chords,
  drums: {},
  keys: 'x---------------',
};
const DROP: Groove = {...HOUSE, chords: POP.chords};

export const SONG_PASSAGES: Passage[] = [
  {
    ...SONG_SECTIONS.intro,
    groove: {...SUSTAINED_CHORDS, chords: POP.chords.slice(2)},
  },
  {...SONG_SECTIONS.verse, groove: POP},
  {
    ...SONG_SECTIONS.chorus,
    groove: {
      ...POP,
      drums: {...POP.drums, clap: '....x...', closedHat: 'x.xx'},
      lead: HOOK,
    },
  },
  {
    ...SONG_SECTIONS.build,
    groove: {
      ...SUSTAINED_CHORDS,
      drums: {
        kick: 'x...',
        snare: 'x...'.repeat(8) + 'x.'.repeat(12) + 'xxxxx...',
      },
      bass: '0.',
    },
  },
  {...SONG_SECTIONS.drop, groove: DROP},
  {
    ...SONG_SECTIONS.breakdown,
    groove: {
      ...SUSTAINED_CHORDS,
      drums: {kick: 'x.......', clap: '....x...', closedHat: 'x.'},
      bass: '0---------------',
      lead: '0.1.2.3.',
    },
  },
  {...SONG_SECTIONS.finale, groove: {...DROP, lead: HOOK}},
  {...SONG_SECTIONS.bow, groove: FINAL_CHORD},
];

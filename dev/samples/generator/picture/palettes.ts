export interface Outfit {
  skin: string;
  hair: string;
  hairstyle: 'ponytail' | 'bun' | 'curls';
  top: string;
  trousers: string;
  /** Waistband, cuffs, soles and hair tie. */
  trim: string;
  /** Replaces the short right sleeve with a long one of this colour. */
  rightSleeve?: string;
}

export interface Palette {
  wall: string;
  /** The disc painted on the wall behind the dancer. */
  mural: string;
  floor: string;
  lamp: string;
  outfit: Outfit;
}

export const PALETTES = {
  amber: {
    wall: '#e58a3c',
    mural: '#ffd58a',
    floor: '#a8623a',
    lamp: '#fff3d0',
    outfit: {
      skin: '#8d5537',
      hair: '#24151a',
      hairstyle: 'curls',
      top: '#fffaf0',
      trousers: '#17606b',
      trim: '#f2543d',
    },
  },
  violet: {
    wall: '#2c1c66',
    mural: '#8358e8',
    floor: '#34265e',
    lamp: '#ffb8f0',
    outfit: {
      skin: '#d39668',
      hair: '#1d1226',
      hairstyle: 'ponytail',
      top: '#dcf757',
      trousers: '#ece8fa',
      trim: '#ff5fa8',
    },
  },
  teal: {
    wall: '#0f7f86',
    mural: '#7fe0cf',
    floor: '#1a5560',
    lamp: '#eafff6',
    outfit: {
      skin: '#f0bb96',
      hair: '#7a2f1b',
      hairstyle: 'ponytail',
      top: '#ff6b4a',
      trousers: '#26305e',
      trim: '#ffd24d',
    },
  },
  rose: {
    wall: '#d9788f',
    mural: '#ffd3cb',
    floor: '#97566a',
    lamp: '#fff1ea',
    outfit: {
      skin: '#a96a45',
      hair: '#27141c',
      hairstyle: 'bun',
      top: '#7c1f52',
      trousers: '#33254a',
      trim: '#ffc15e',
    },
  },
  crimson: {
    wall: '#8f1d2e',
    mural: '#ffb98a',
    floor: '#5b2625',
    lamp: '#ffe0a3',
    outfit: {
      skin: '#96593a',
      hair: '#221114',
      hairstyle: 'ponytail',
      top: '#221a2e',
      trousers: '#fff1dc',
      trim: '#e3b23c',
    },
  },
  blue: {
    wall: '#2f62c4',
    mural: '#a9d3ff',
    floor: '#c2976b',
    lamp: '#ffffff',
    outfit: {
      skin: '#74452e',
      hair: '#1a1118',
      hairstyle: 'bun',
      top: '#ffcb30',
      trousers: '#c92f5a',
      trim: '#ffffff',
    },
  },
  daylight: {
    wall: '#d9d0c0',
    mural: '#a7c4ab',
    floor: '#c39a6b',
    lamp: '#fffdf4',
    outfit: {
      skin: '#b97a52',
      hair: '#2b1a17',
      hairstyle: 'curls',
      top: '#d9482f',
      trousers: '#2f3a56',
      trim: '#f5c04a',
    },
  },
} satisfies Record<string, Palette>;

import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';

const NON_ASCII_RUN = /[\u0080-\uffff]+/g;

// Normalizing is slow on Hermes, and a library repeats the same few characters.
const foldNonAscii = memoize((characters: string): string =>
  deburr(characters.normalize('NFKD'))
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/ς/g, 'σ'),
);

/** Folds case, accents, character width and typographic apostrophes. */
export function toSearchText(text: string): string {
  return text.replace(NON_ASCII_RUN, foldNonAscii).toLowerCase();
}

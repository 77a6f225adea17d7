import deburr from 'lodash/deburr';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Folds case, accents, character width and typographic apostrophes. */
export function toSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/ς/g, 'σ');
}

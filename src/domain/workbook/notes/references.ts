import escape from 'lodash/escape';
import unescape from 'lodash/unescape';
import uniq from 'lodash/uniq';
import {cleanWorkbookHtml} from '../cleanWorkbookHtml';
import {
  formatChipHtml,
  formatPictureHtml,
  type Chip,
  type ChipReference,
} from './markup';

// Every function here cleans its input, so these match the only spelling.
const CHIP_PATTERN =
  /<span data-type="(count|move)" data-id="([^"]+)">([^<]*)<\/span>/g;
const PICTURE_PATTERN = /<img data-media="([^"]+)" alt="([^"]*)">/g;

function mapChips(html: string, mapChip: (chip: Chip) => Chip): string {
  return cleanWorkbookHtml(html).replace(
    CHIP_PATTERN,
    (_match, type, id, label) =>
      formatChipHtml(mapChip({type, id, label: unescape(label)})),
  );
}

function replacePictures(
  html: string,
  formatPicture: (name: string, alt: string) => string,
): string {
  return cleanWorkbookHtml(html).replace(PICTURE_PATTERN, (_match, name, alt) =>
    formatPicture(name, unescape(alt)),
  );
}

/** A chip keeps its stored label when `getLabel` returns null. */
export function refreshChipLabels(
  html: string,
  getLabel: (chip: ChipReference) => string | null,
): string {
  return mapChips(html, chip => ({
    ...chip,
    label: getLabel(chip) ?? chip.label,
  }));
}

/** The distinct file names, relative to `media/`. */
export function listPictureNames(html: string): string[] {
  const matches = cleanWorkbookHtml(html).matchAll(PICTURE_PATTERN);
  return uniq(Array.from(matches, match => match[1]));
}

/**
 * Gives each picture its `src` for printing, and removes those that `dataUris`
 * lacks. Call it last, since cleaning removes every `src`.
 */
export function inlinePictures(
  html: string,
  dataUris: ReadonlyMap<string, string>,
): string {
  return replacePictures(html, (name, alt) => {
    const dataUri = dataUris.get(name);
    return dataUri ? `<img src="${escape(dataUri)}" alt="${escape(alt)}">` : '';
  });
}

/**
 * Points imported notes at the imported copies. An id that `newIds` lacks is
 * kept; a picture that `newPictureNames` lacks is removed.
 */
export function remapReferences(
  html: string,
  newIds: ReadonlyMap<string, string>,
  newPictureNames: ReadonlyMap<string, string>,
): string {
  const htmlWithNewIds = mapChips(html, chip => ({
    ...chip,
    id: newIds.get(chip.id) ?? chip.id,
  }));
  return replacePictures(htmlWithNewIds, (name, alt) => {
    const newName = newPictureNames.get(name);
    return newName ? formatPictureHtml(newName, alt) : '';
  });
}

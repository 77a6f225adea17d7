import truncate from 'lodash/truncate';
import {MAX_NAME_LENGTH} from '../limits';

const VIDEO_EXTENSION = /(\.(mp4|m4v|mov|qt|3gp))+$/i;
const GENERATED_ID = /[0-9a-f]{8}[0-9a-f-]{8,}/gi;
/** The words that cameras and messengers put in the names they generate. */
const GENERATED_WORDS =
  /\b(img|vid|video|mov|mvi|dsc|pxl|ts|wa|e|whatsapp|telegram|signal|snapchat|trim|fullsizerender|rpreplay|final|screen|recording|screenrecording|at|am|pm)\b/gi;
const DIGITS_AND_SEPARATORS = /[\d\s_.,:()~-]+/g;

export function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Cuts between whole characters, so that an emoji is never split. */
function truncateName(name: string, maxLength: number): string {
  let result = name;
  for (let length = maxLength; result.length > maxLength; length -= 1) {
    result = truncate(name, {length, omission: ''});
  }
  return result.trim();
}

/** Undefined for a generated name such as `IMG_0042.MOV`. */
export function deriveNameFromFile(fileName: string): string | undefined {
  const stem = fileName.normalize('NFC').replace(VIDEO_EXTENSION, '');
  const typedText = stem
    .replace(GENERATED_ID, ' ')
    .replace(DIGITS_AND_SEPARATORS, ' ')
    .replace(GENERATED_WORDS, ' ');
  return typedText.trim()
    ? truncateName(stem.replace(/[\s_]+/g, ' ').trim(), MAX_NAME_LENGTH)
    : undefined;
}

/** Appends " (2)", " (3)" and so on when `name` is in `usedNames`. */
export function createUniqueName(
  name: string,
  usedNames: ReadonlySet<string>,
): string {
  const stem = name.replace(/ \(\d{1,3}\)$/, '');
  let uniqueName = name;
  for (let number = 2; usedNames.has(uniqueName); number += 1) {
    const suffix = ` (${number})`;
    uniqueName = truncateName(stem, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return uniqueName;
}

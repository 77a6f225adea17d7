import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import {toSearchText} from './searchText';
import type {Move} from './types';

export const MAX_TAG_LENGTH = 40;

const TAG_SEPARATOR_PATTERN = /[,;，、\n]|\s#/;

/** Removes a leading "#" and redundant whitespace. */
export function normalizeTag(text: string): string {
  return text
    .normalize('NFC')
    .replace(/^[\s#]+/, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Tags with equal keys are one tag: "On2" and "on2", or "plié" and "plie". */
export function getTagKey(tag: string): string {
  return toSearchText(tag);
}

/** Splits typed or pasted text, such as "house, footwork" or "#salsa #on2". */
export function parseTags(text: string): string[] {
  return text
    .split(TAG_SEPARATOR_PATTERN)
    .map(normalizeTag)
    .filter(tag => tag !== '');
}

/** Appends `newTags` without duplicates, in the spelling of `libraryTags`. */
export function mergeTags(
  tags: readonly string[],
  newTags: readonly string[],
  libraryTags: readonly string[],
): string[] {
  const spellingsByKey = new Map(libraryTags.map(tag => [getTagKey(tag), tag]));
  const respelledTags = newTags.map(
    tag => spellingsByKey.get(getTagKey(tag)) ?? tag,
  );
  return uniqBy([...tags, ...respelledTags], getTagKey);
}

/** The distinct tags of `moves`, most used first. */
export function listLibraryTags(
  moves: readonly Pick<Move, 'tags'>[],
): string[] {
  const usageByKey = new Map<
    string,
    {key: string; tag: string; moveCount: number}
  >();
  for (const tag of moves.flatMap(move => move.tags)) {
    const key = getTagKey(tag);
    const usage = usageByKey.get(key) ?? {key, tag, moveCount: 0};
    usage.moveCount += 1;
    usageByKey.set(key, usage);
  }
  return orderBy(
    Array.from(usageByKey.values()),
    ['moveCount', 'key'],
    ['desc', 'asc'],
  ).map(usage => usage.tag);
}

/** The `libraryTags` that contain `typedText` and are not in `chosenTags`. */
export function suggestTags(
  libraryTags: readonly string[],
  chosenTags: readonly string[],
  typedText: string,
): string[] {
  const chosenKeys = chosenTags.map(getTagKey);
  const typedKey = getTagKey(normalizeTag(typedText));
  return libraryTags.filter(tag => {
    const key = getTagKey(tag);
    return key.includes(typedKey) && !chosenKeys.includes(key);
  });
}

import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import without from 'lodash/without';
import {DAY_MS} from '../../timeUnits';
import type {WorkbookVersion} from '../types';
import {listDeletedWords} from './deletedText';

/** Covers all of yesterday. */
const RECENT_AGE_MS = 2 * DAY_MS;
export const MAX_RECENT_VERSION_COUNT = 40;
export const MAX_OLDER_VERSION_COUNT = 20;
export const MAX_HISTORY_LENGTH = 5 * 1024 * 1024;

function getAgeMs({savedAt}: WorkbookVersion, nowMs: number): number {
  return nowMs - Date.parse(savedAt);
}

/** The versions of which one must be removed. Empty when all bounds hold. */
function listRemovalCandidates(
  versions: readonly WorkbookVersion[],
  nowMs: number,
): WorkbookVersion[] {
  const [recent, older] = partition(
    versions,
    version => getAgeMs(version, nowMs) <= RECENT_AGE_MS,
  );
  if (older.length > MAX_OLDER_VERSION_COUNT) {
    return older;
  }
  if (recent.length > MAX_RECENT_VERSION_COUNT) {
    return recent;
  }
  const historyLength = sumBy(versions, version => version.html.length);
  return historyLength > MAX_HISTORY_LENGTH ? [...versions] : [];
}

/** The text that the next version lacks, discounted once the version is old. */
function getRemovalCost(
  versions: readonly WorkbookVersion[],
  version: WorkbookVersion,
  nowMs: number,
): number {
  const nextVersion = versions[versions.indexOf(version) + 1];
  if (!nextVersion) {
    return Infinity;
  }
  const deletedText = listDeletedWords(version.html, nextVersion.html).join('');
  const ageFactor = Math.max(1, getAgeMs(version, nowMs) / RECENT_AGE_MS);
  return deletedText.length / ageFactor ** 2;
}

/**
 * The versions to keep, of `versions` sorted oldest first. Thinning by content
 * rather than by time keeps the one version that has a deleted paragraph.
 */
export function thinVersions(
  versions: readonly WorkbookVersion[],
  nowMs: number,
): readonly WorkbookVersion[] {
  const removedVersion = minBy(
    listRemovalCandidates(versions, nowMs),
    version => getRemovalCost(versions, version, nowMs),
  );
  return removedVersion
    ? thinVersions(without(versions, removedVersion), nowMs)
    : versions;
}

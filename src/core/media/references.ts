import compact from 'lodash/compact';
import difference from 'lodash/difference';
import type {RecordChange} from '../persistence/diffStates';
import {isSingleton, SLICE_NAMES} from '../persistence/format';
import type {RootState} from '../rootReducer';
import {getMediaPath} from './paths';

/** The fields through which a record of any slice references media. */
interface MediaFields {
  videoPath?: string;
  coverPath?: string;
  musicPath?: string;
  html?: string;
}

const MEDIA_ATTRIBUTE = /data-media="([^"]+)"/g;

function getRecordPaths(record: object = {}): string[] {
  const {videoPath, coverPath, musicPath, html}: MediaFields = record;
  const picturePaths = html
    ? Array.from(html.matchAll(MEDIA_ATTRIBUTE), match =>
        getMediaPath(match[1]),
      )
    : [];
  return compact([videoPath, coverPath, musicPath, ...picturePaths]);
}

/** The paths that the record referenced before the change, but not after. */
export function findReleasedPaths({previous, next}: RecordChange): string[] {
  return difference(getRecordPaths(previous), getRecordPaths(next));
}

export function findReferencedPaths(state: RootState): Set<string> {
  const records = SLICE_NAMES.flatMap(name =>
    isSingleton(name) ? [] : Object.values<object>(state[name]),
  );
  return new Set(records.flatMap(record => getRecordPaths(record)));
}

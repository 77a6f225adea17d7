import type {RootState} from '../rootReducer';
import type {Collection} from '../slices/collection';
import {getRecordKey, isSingleton, SLICE_NAMES, type SliceName} from './format';

export interface RecordChange {
  sliceName: SliceName;
  key: string;
  /** Absent when the record was added. */
  previous?: object;
  /** Absent when the record was deleted. */
  next?: object;
}

function diffCollections(
  sliceName: SliceName,
  previous: Collection<object>,
  next: Collection<object>,
): RecordChange[] {
  const writtenIds = Object.keys(next).filter(id => next[id] !== previous[id]);
  const deletedIds = Object.keys(previous).filter(id => !next[id]);
  return [...writtenIds, ...deletedIds].map(id => ({
    sliceName,
    key: getRecordKey(sliceName, id),
    previous: previous[id],
    next: next[id],
  }));
}

/** Compares records by reference, which reducers keep for untouched records. */
export function diffStates(
  previous: RootState,
  next: RootState,
): RecordChange[] {
  return SLICE_NAMES.filter(name => previous[name] !== next[name]).flatMap(
    name =>
      isSingleton(name)
        ? {
            sliceName: name,
            key: name,
            previous: previous[name],
            next: next[name],
          }
        : diffCollections(name, previous[name], next[name]),
  );
}

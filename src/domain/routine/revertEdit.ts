import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import type {Routine} from './types';
import {validateTimeline} from './validateTimeline';

interface RoutineEdit {
  before: Routine;
  after: Routine;
}

/** Returns `before`, unless the value has changed again since the edit. */
function revertValue<Value>(
  current: Value,
  before: Value,
  after: Value,
): Value {
  return isEqual(current, after) ? before : current;
}

function revertItems<Item extends {id: string}>(
  current: readonly Item[],
  before: readonly Item[],
  after: readonly Item[],
): Item[] {
  const currentById = keyBy(current, 'id');
  const beforeById = keyBy(before, 'id');
  const afterById = keyBy(after, 'id');
  const keptItems = current
    .filter(({id}) => id in beforeById || !(id in afterById))
    .map(item => revertValue(item, beforeById[item.id], afterById[item.id]));
  const restoredItems = before.filter(
    ({id}) => !(id in afterById) && !(id in currentById),
  );
  return [...keptItems, ...restoredItems];
}

/**
 * Reverts one edit as a three-way merge, keeping every change that other screens
 * have made since. Returns null when those changes leave nothing to revert, or
 * make the result invalid.
 */
export function revertEdit(
  current: Routine,
  {before, after}: RoutineEdit,
  hasMove: (moveId: string) => boolean,
): Routine | null {
  function revertField<Key extends keyof Routine>(key: Key): Routine[Key] {
    return revertValue(current[key], before[key], after[key]);
  }

  // Detected counts describe one music file, so they are reverted with it.
  const areCountsReverted =
    (before.musicPath !== after.musicPath &&
      current.countSource === 'detected') ||
    (!isEqual(before.sections, after.sections) &&
      isEqual(current.sections, after.sections));
  const {sections, countSource} = areCountsReverted ? before : current;
  const changes = {
    name: revertField('name'),
    musicPath: revertField('musicPath'),
    musicName: revertField('musicName'),
    musicDurationMs: revertField('musicDurationMs'),
    trackNames: revertField('trackNames'),
    sections,
    countSource,
    clips: revertItems(current.clips, before.clips, after.clips).filter(clip =>
      hasMove(clip.moveId),
    ),
    cues: revertItems(current.cues, before.cues, after.cues),
    countNotes: revertItems(
      current.countNotes,
      before.countNotes,
      after.countNotes,
    ),
  };

  const hasChanges = Object.entries(changes).some(
    ([key, value]) => !isEqual(value, current[key as keyof Routine]),
  );
  const isMusicDurationStale =
    changes.musicPath !== current.musicPath &&
    changes.musicDurationMs !== before.musicDurationMs;
  return hasChanges &&
    !isMusicDurationStale &&
    validateTimeline(changes) === null
    ? {...current, ...changes}
    : null;
}

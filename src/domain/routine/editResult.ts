import type {Routine} from './types';
import type {TimelineViolation} from './validateTimeline';

/** Each reason has a message under `timeline.violation`. */
export type EditRefusal = TimelineViolation | 'trackFull' | 'lastTrack';

export type EditResult =
  {ok: true; routine: Routine} | {ok: false; reason: EditRefusal};

export function acceptEdit(routine: Routine): EditResult {
  return {ok: true, routine};
}

export function refuseEdit(reason: EditRefusal): EditResult {
  return {ok: false, reason};
}

export function upsertById<Item extends {id: string}>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return items.some(other => other.id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];
}

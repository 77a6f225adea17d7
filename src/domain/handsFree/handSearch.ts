import type {HandReading, Square} from './types';

/**
 * The model misses a hand that spans under about half of its input, so a distant
 * hand is searched for in parts of the zone, one part per frame.
 */
const SEARCH_CROPS: Square[] = [
  {x: 0, y: 0, size: 1},
  {x: 0.25, y: 0.25, size: 0.5},
  {x: 0, y: 0, size: 0.55},
  {x: 0.45, y: 0.45, size: 0.55},
  {x: 0.45, y: 0, size: 0.55},
  {x: 0, y: 0.45, size: 0.55},
];
/** Below the gesture threshold, so that a probable hand is read again in a fitted crop. */
const MIN_TRACKING_PRESENCE = 0.5;
/** A tracking crop's side, over the longer side of the landmarks' bounds. */
const TRACKING_CROP_SCALE = 1.5;
const MIN_CROP_SIZE = 0.3;

export interface HandSearch {
  /** The part of the zone to examine next, from 0 to 1 across the zone. */
  crop: Square;
  searchIndex: number;
}

export const INITIAL_HAND_SEARCH: HandSearch = {
  crop: SEARCH_CROPS[0],
  searchIndex: 0,
};

/** Converts `square` from fractions of `parent` to the units of `parent`. */
export function mapToParent(square: Square, parent: Square): Square {
  'worklet';
  return {
    x: parent.x + square.x * parent.size,
    y: parent.y + square.y * parent.size,
    size: square.size * parent.size,
  };
}

function getTrackingCrop({landmarks}: HandReading): Square {
  'worklet';
  const xValues = landmarks.map(landmark => landmark.x);
  const yValues = landmarks.map(landmark => landmark.y);
  const left = Math.min(...xValues);
  const right = Math.max(...xValues);
  const top = Math.min(...yValues);
  const bottom = Math.max(...yValues);
  const size = Math.max(right - left, bottom - top) * TRACKING_CROP_SCALE;
  return {x: (left + right - size) / 2, y: (top + bottom - size) / 2, size};
}

function clampToZone(crop: Square): Square {
  'worklet';
  const size = Math.min(Math.max(crop.size, MIN_CROP_SIZE), 1);
  const inset = (crop.size - size) / 2;
  return {
    x: Math.min(Math.max(crop.x + inset, 0), 1 - size),
    y: Math.min(Math.max(crop.y + inset, 0), 1 - size),
    size,
  };
}

/** Follows the hand in `reading`, which came from `search.crop`, or searches on. */
export function advanceHandSearch(
  search: HandSearch,
  reading: HandReading,
): HandSearch {
  'worklet';
  if (reading.presence >= MIN_TRACKING_PRESENCE) {
    const crop = mapToParent(getTrackingCrop(reading), search.crop);
    return {crop: clampToZone(crop), searchIndex: search.searchIndex};
  }
  const searchIndex = (search.searchIndex + 1) % SEARCH_CROPS.length;
  return {crop: SEARCH_CROPS[searchIndex], searchIndex};
}

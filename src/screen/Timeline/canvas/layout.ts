export const GUTTER_WIDTH = 56;
export const RULER_HEIGHT = 44;
export const SECTION_ROW_HEIGHT = 44;
export const MUSIC_ROW_HEIGHT = 44;
/** Each move track is a lane, and the cue track is the last lane. */
export const LANE_HEIGHT = 52;
export const LANE_INSET = 3;
/** Rows have fixed heights, so their text scales less than the rest of the app. */
export const MAX_FONT_SCALE = 1.2;

const FIRST_LANE_TOP = SECTION_ROW_HEIGHT + MUSIC_ROW_HEIGHT;

export function getLaneTop(lane: number): number {
  'worklet';
  return FIRST_LANE_TOP + lane * LANE_HEIGHT;
}

export function getLaneAt(y: number): number {
  'worklet';
  return Math.floor((y - FIRST_LANE_TOP) / LANE_HEIGHT);
}

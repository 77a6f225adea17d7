export const ACHIEVEMENT_IDS = [
  'firstEight',
  'fullOut',
  'choreographer',
  'showcase',
  'libraryBuilder',
] as const;
export type AchievementId = (typeof ACHIEVEMENT_IDS)[number];

/** Stored once unlocked, and never removed. */
export interface Achievement {
  id: AchievementId;
  unlockedAt: string;
}

export const MEDALS = [
  'gold',
  'silver',
  'bronze',
  'finalist',
  'other',
] as const;
export type Medal = (typeof MEDALS)[number];

export interface Trophy {
  id: string;
  event: string;
  /** YYYY-MM-DD, with no time zone. */
  date: string;
  placement: string;
  medal: Medal;
  category: string;
  notes: string;
}

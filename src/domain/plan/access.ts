import {DEFAULT_SETTINGS, type ThemeId} from '../settings/types';

export type PaidFeature =
  'slowPlayback' | 'cues' | 'insights' | 'themes' | 'export';

export const FREE_LIMITS = {moves: 25, routines: 3} as const;
export type LimitedItem = keyof typeof FREE_LIMITS;

export type PaywallReason = PaidFeature | LimitedItem;

const FREE_THEME_IDS: readonly ThemeId[] = ['daylight', 'blackBox'];

/** Items that may still be added. Existing items above the limit are kept. */
export function getRemainingQuota(
  item: LimitedItem,
  itemCount: number,
  isPro: boolean,
): number {
  return isPro ? Infinity : Math.max(0, FREE_LIMITS[item] - itemCount);
}

export function isThemeAllowed(themeId: ThemeId, isPro: boolean): boolean {
  return isPro || FREE_THEME_IDS.includes(themeId);
}

/** The stored choice survives a lapse and applies again on renewal. */
export function resolveThemeId(themeId: ThemeId, isPro: boolean): ThemeId {
  return isThemeAllowed(themeId, isPro) ? themeId : DEFAULT_SETTINGS.themeId;
}

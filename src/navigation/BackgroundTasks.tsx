import {useAchievementUnlocks} from '../hooks/useAchievementUnlocks';
import {useEntitlementRefresh} from '../hooks/useEntitlementRefresh';
import {useHealthRefresh} from '../hooks/useHealthRefresh';
import {useIncomingPackages} from '../hooks/useIncomingPackages';

/** Runs the app-wide hooks without re-rendering the navigator. */
export function BackgroundTasks(): null {
  useAchievementUnlocks();
  useEntitlementRefresh();
  useHealthRefresh();
  useIncomingPackages();
  return null;
}

import {useEntitlementRefresh} from '../hooks/useEntitlementRefresh';

/** Runs the app-wide hooks without re-rendering the navigator. */
export function BackgroundTasks(): null {
  useEntitlementRefresh();
  return null;
}

import type {AccessibilityActionEvent} from 'react-native';

/** The screen reader actions of a slider. */
export const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export function getAdjustDirection(event: AccessibilityActionEvent): 1 | -1 {
  return event.nativeEvent.actionName === 'increment' ? 1 : -1;
}

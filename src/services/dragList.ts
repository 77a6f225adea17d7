import type {ViewStyle} from 'react-native';

/** What react-native-draggable-flatlist needs from the platform's gestures. */
export interface DragListService {
  /** Enables the gesture handler that wraps the list's scroll view. */
  isScrollGestureEnabled: boolean;
  handleStyle?: ViewStyle;
}

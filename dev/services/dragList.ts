import type {ViewStyle} from 'react-native';
import type {DragListService} from '../../src/services/dragList';

/** Without both options, the browser's scrolling cancels a drag. */
export function createBrowserDragList(): DragListService {
  return {
    isScrollGestureEnabled: false,
    handleStyle: {touchAction: 'none'} as ViewStyle,
  };
}

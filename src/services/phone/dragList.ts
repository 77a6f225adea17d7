import type {DragListService} from '../dragList';

export const phoneDragList: DragListService = {isScrollGestureEnabled: true};

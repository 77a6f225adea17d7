import type {DragListService} from '../../src/services/dragList';

export function createBrowserDragList(): DragListService {
  return {};
}

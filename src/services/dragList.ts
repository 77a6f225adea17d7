export interface DragListService {}

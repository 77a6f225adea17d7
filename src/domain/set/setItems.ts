import clamp from 'lodash/clamp';
import type {SetItem} from './types';

export function insertSetItem(
  items: readonly SetItem[],
  index: number,
  item: SetItem,
): SetItem[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** `toIndex` is clamped to the list. */
export function reorderSetItem(
  items: readonly SetItem[],
  fromIndex: number,
  toIndex: number,
): SetItem[] {
  const otherItems = items.filter((_item, index) => index !== fromIndex);
  return insertSetItem(
    otherItems,
    clamp(toIndex, 0, otherItems.length),
    items[fromIndex],
  );
}

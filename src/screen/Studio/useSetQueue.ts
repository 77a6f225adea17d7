import {useState} from 'react';
import {FULL_RATE} from '../../domain/practice/speed';
import {getSetStartRate} from '../../domain/set/startRate';
import {useAppSelector, useAppStore} from '../../hooks/useStore';

/** Each selection is a new object, so that selecting the same index restarts it. */
export interface SetSelection {
  index: number;
  shouldPlay: boolean;
}

export interface SetQueue {
  name: string;
  itemCount: number;
  startRate: number;
  selection: SetSelection;
  /** Undefined for an empty set. */
  moveId: string | undefined;
  hasNext: boolean;
  selectItem(selection: SetSelection): void;
}

/** The position within the set with `setId`. Null without such a set. */
export function useSetQueue(setId: string | undefined): SetQueue | null {
  const store = useAppStore();
  const set = useAppSelector(state => (setId ? state.sets[setId] : undefined));
  const [selection, selectItem] = useState({index: 0, shouldPlay: false});
  const [startRate] = useState(() =>
    set ? getSetStartRate(set, store.getState().moves) : FULL_RATE,
  );

  if (!set) {
    return null;
  }
  return {
    name: set.name,
    itemCount: set.items.length,
    startRate,
    selection,
    moveId: set.items[selection.index]?.moveId,
    hasNext: selection.index < set.items.length - 1,
    selectItem,
  };
}

/** Plays the next item. After the last one, the set waits at its first. */
export function advanceQueue({selection, hasNext, selectItem}: SetQueue): void {
  selectItem({index: hasNext ? selection.index + 1 : 0, shouldPlay: hasNext});
}

import {useCallback, useState} from 'react';

const MAX_UNDO_STEPS = 100;

interface Stacks<Value> {
  past: Value[];
  future: Value[];
}

export interface UndoHistory<Value> extends Stacks<Value> {
  /** Records the current value as an undo step, then applies `nextValue`. */
  applyEdit(nextValue: Value): void;
  undo(): void;
  redo(): void;
}

/** Undo and redo for an immutable value that is stored elsewhere. */
export function useUndoHistory<Value>(
  value: Value,
  applyValue: (value: Value) => void,
): UndoHistory<Value> {
  const [{past, future}, setStacks] = useState<Stacks<Value>>({
    past: [],
    future: [],
  });

  const applyEdit = useCallback(
    (nextValue: Value) => {
      setStacks(stacks => ({
        past: [...stacks.past, value].slice(-MAX_UNDO_STEPS),
        future: [],
      }));
      applyValue(nextValue);
    },
    [applyValue, value],
  );

  function undo(): void {
    if (past.length > 0) {
      setStacks({past: past.slice(0, -1), future: [value, ...future]});
      applyValue(past[past.length - 1]);
    }
  }

  function redo(): void {
    if (future.length > 0) {
      setStacks({past: [...past, value], future: future.slice(1)});
      applyValue(future[0]);
    }
  }

  return {past, future, applyEdit, undo, redo};
}

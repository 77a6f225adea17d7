import {useCallback, useState} from 'react';

const MAX_UNDO_STEPS = 100;

export interface UndoStep<Value> {
  before: Value;
  after: Value;
}

/** The last step of each stack is the next one to revert. */
interface Stacks<Value> {
  past: UndoStep<Value>[];
  future: UndoStep<Value>[];
}

export interface UndoHistory<Value> extends Stacks<Value> {
  /** Records an undo step and applies `nextValue`. `currentValue` defaults to the rendered one. */
  applyEdit(nextValue: Value, currentValue?: Value): void;
  undo(): void;
  redo(): void;
}

/**
 * Undo and redo for an immutable value that is stored elsewhere. A value with
 * other writers needs `revertStep`, which merges; null discards the step.
 */
export function useUndoHistory<Value>(
  value: Value,
  applyValue: (value: Value) => void,
  revertStep: (step: UndoStep<Value>) => Value | null = step => step.before,
): UndoHistory<Value> {
  const [stacks, setStacks] = useState<Stacks<Value>>({past: [], future: []});

  const applyEdit = useCallback(
    (nextValue: Value, currentValue: Value = value) => {
      const step = {before: currentValue, after: nextValue};
      setStacks(({past}) => ({
        past: [...past, step].slice(-MAX_UNDO_STEPS),
        future: [],
      }));
      applyValue(nextValue);
    },
    [applyValue, value],
  );

  function revertLastStep(
    source: keyof Stacks<Value>,
    target: keyof Stacks<Value>,
  ): void {
    const steps = stacks[source];
    if (steps.length === 0) {
      return;
    }
    const nextStacks = {...stacks, [source]: steps.slice(0, -1)};
    const nextValue = revertStep(steps[steps.length - 1]);
    if (nextValue !== null) {
      nextStacks[target] = [
        ...stacks[target],
        {before: value, after: nextValue},
      ];
      applyValue(nextValue);
    }
    setStacks(nextStacks);
  }

  return {
    ...stacks,
    applyEdit,
    undo: () => revertLastStep('past', 'future'),
    redo: () => revertLastStep('future', 'past'),
  };
}

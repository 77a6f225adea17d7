import {useState} from 'react';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Clock} from './useClock';

type Primitive = string | number | boolean | null | undefined;

/**
 * Derives a value from the clock on the UI thread, and renders the caller only
 * when it changes. `deriveValue` must be pure and carry the 'worklet' directive.
 */
export function useClockValue<Value extends Primitive>(
  {positionMs, getPositionMs}: Pick<Clock, 'positionMs' | 'getPositionMs'>,
  deriveValue: (positionMs: number) => Value,
): Value {
  // State holds a position, not a value, so the result matches the latest props.
  const [renderedPositionMs, setRenderedPositionMs] = useState(getPositionMs);
  const reportedPositionMs = useSharedValue(renderedPositionMs);

  useAnimatedReaction(
    () => positionMs.get(),
    currentMs => {
      if (deriveValue(currentMs) !== deriveValue(reportedPositionMs.get())) {
        reportedPositionMs.set(currentMs);
        scheduleOnRN(setRenderedPositionMs, currentMs);
      }
    },
    [deriveValue],
  );

  return deriveValue(renderedPositionMs);
}

import {useIsFocused} from '@react-navigation/native';
import type {RootState} from '../core/rootReducer';
import {useAppSelector} from './useStore';

/**
 * Keeps its last value while the screen is covered, so that edits on the screen
 * above do not render it. `freezeOnBlur` exempts the screen directly below.
 * The value may be stale, so asynchronous writes must read the store instead.
 */
export function useFocusedSelector<Value>(
  selectValue: (state: RootState) => Value,
): Value {
  const isFocused = useIsFocused();
  return useAppSelector(
    selectValue,
    (previous, next) => !isFocused || previous === next,
  );
}

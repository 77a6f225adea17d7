import {useMemo} from 'react';
import {
  sortNewestFirst,
  type PracticeSession,
} from '../../domain/progress/practice';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';

/** All practices, newest first. A covered screen ignores the Studio's checkpoints. */
export function usePractices(): PracticeSession[] {
  const practicesById = useFocusedSelector(state => state.practices);
  return useMemo(
    () => sortNewestFirst(Object.values(practicesById)),
    [practicesById],
  );
}

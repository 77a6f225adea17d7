import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {
  sortNewestFirst,
  type PracticeSession,
} from '../../domain/progress/practice';
import {useAppSelector} from '../../hooks/useStore';

/** All practices, newest first. A covered screen ignores the Studio's checkpoints. */
export function usePractices(): PracticeSession[] {
  const isFocused = useIsFocused();
  const practicesById = useAppSelector(
    state => state.practices,
    (previous, next) => !isFocused || previous === next,
  );
  return useMemo(
    () => sortNewestFirst(Object.values(practicesById)),
    [practicesById],
  );
}

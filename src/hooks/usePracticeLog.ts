import {useCallback, useEffect, useRef, useState} from 'react';
import {createPracticeRecorder} from '../core/progress/practiceRecorder';
import {savePractice} from '../core/slices/practices.slice';
import type {PracticeDetails} from '../domain/progress/practice';
import {useServices} from '../services/ServicesContext';
import {useAppNavigation} from './useAppNavigation';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useAppDispatch} from './useStore';

interface PracticeLogOptions extends PracticeDetails {
  isPlaying: boolean;
}

/**
 * Logs the time that the calling screen is visible, from the first play. The
 * returned function opens the summary, or goes back if nothing was played.
 */
export function usePracticeLog({
  isPlaying,
  ...details
}: PracticeLogOptions): () => void {
  const {createId} = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isVisible = useIsScreenVisible();
  const detailsRef = useRef(details);
  const [recorder] = useState(() =>
    createPracticeRecorder({
      createId,
      getDetails: () => detailsRef.current,
      onCheckpoint: practice => dispatch(savePractice(practice)),
    }),
  );

  useEffect(() => {
    detailsRef.current = details;
  });

  useEffect(() => {
    if (isVisible) {
      recorder.startTimer(isPlaying);
    }
    return recorder.stopTimer;
  }, [isPlaying, isVisible, recorder]);

  return useCallback(() => {
    // A second tap arrives after the screen has been replaced.
    if (!navigation.isFocused()) {
      return;
    }
    recorder.stopTimer();
    const practiceId = recorder.getPracticeId();
    if (practiceId) {
      navigation.replace('PracticeSummary', {practiceId});
    } else {
      navigation.goBack();
    }
  }, [navigation, recorder]);
}

import {useCallback, useEffect} from 'react';
import type {CountSection} from '../../domain/count/types';
import type {ClickKind} from '../../domain/practice/clicks';
import {
  startClickScheduler,
  startCountInScheduler,
  type ScheduleClick,
} from '../../domain/practice/clickScheduler';
import type {Tone} from '../../services/audio';
import {useServices} from '../../services/ServicesContext';
import type {Playback} from '../Player';

export const CLICK_TONES: Record<ClickKind, Tone> = {
  accent: {frequencyHz: 1760, durationMs: 70, volume: 1},
  beat: {frequencyHz: 1175, durationMs: 55, volume: 0.7},
  subdivision: {frequencyHz: 880, durationMs: 35, volume: 0.25},
};

/** Sounds the counts while `isEnabled`. A count-in always sounds. */
export function useClick(
  {transport}: Playback,
  sections: readonly CountSection[],
  isEnabled: boolean,
): void {
  const {audio} = useServices();
  const scheduleClick = useCallback<ScheduleClick>(
    (kind, delayMs) => audio.playTone(CLICK_TONES[kind], delayMs),
    [audio],
  );

  useEffect(
    () => startCountInScheduler(transport, scheduleClick),
    [scheduleClick, transport],
  );
  useEffect(
    () =>
      isEnabled
        ? startClickScheduler(transport, sections, scheduleClick)
        : undefined,
    [isEnabled, scheduleClick, sections, transport],
  );
}

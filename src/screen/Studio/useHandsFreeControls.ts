import {useTranslation} from 'react-i18next';
import {usePlan} from '../../hooks/usePlan';
import {showToast} from '../../utils/toast';
import {
  useHandsFree,
  type HandsFree,
  type HandsFreeCommand,
} from '../../widgets/HandsFree';
import type {PracticeControls} from './usePracticeControls';
import {advanceQueue, type SetQueue} from './useSetQueue';

const COMMAND_RATE_STEP = 0.1;

export function useHandsFreeControls(
  {
    playback: {isPlaying, rate, status, play, pause},
    requestRate,
    restart,
  }: PracticeControls,
  queue: SetQueue | null,
): HandsFree {
  const {t} = useTranslation();
  const {isPro} = usePlan();
  const playOrSkip =
    queue && status === 'error' ? () => advanceQueue(queue) : play;
  const handlers: Record<HandsFreeCommand, () => void> = {
    play: playOrSkip,
    pause,
    toggle: isPlaying ? pause : playOrSkip,
    restart() {
      restart();
      play();
    },
    faster: () => requestRate(rate + COMMAND_RATE_STEP),
    slower() {
      if (isPro) {
        requestRate(rate - COMMAND_RATE_STEP);
      } else {
        // The Paywall would stop the music, and cannot be closed hands-free.
        showToast('info', t('studio.slowerNeedsPro'));
      }
    },
  };
  return useHandsFree(command => handlers[command]());
}

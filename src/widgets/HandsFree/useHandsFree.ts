import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {updateSettings} from '../../core/slices/settings.slice';
import type {
  HandsFreeCommand,
  HandsFreeProblem,
} from '../../domain/handsFree/types';
import type {HandsFreeMode} from '../../domain/settings/types';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {showToast} from '../../utils/toast';
import {usePalmGesture, type GestureState} from './usePalmGesture';
import {useVoiceCommands, type VoiceState} from './useVoiceCommands';

export interface HandsFree {
  mode: HandsFreeMode;
  setMode(mode: HandsFreeMode): void;
  /** Why the last mode turned itself off. Cleared by `setMode`. */
  problem: HandsFreeProblem | null;
  voice: VoiceState;
  gesture: GestureState;
}

export interface HandsFreeProps {
  handsFree: HandsFree;
}

/** Runs the mode in `settings.handsFree`. `onCommand` need not be memoized. */
export function useHandsFree(
  onCommand: (command: HandsFreeCommand) => void,
): HandsFree {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const mode = useAppSelector(state => state.settings.handsFree);
  const [problem, setProblem] = useState<HandsFreeProblem | null>(null);

  function setMode(nextMode: HandsFreeMode): void {
    setProblem(null);
    dispatch(updateSettings({handsFree: nextMode}));
  }

  function disableMode(cause: HandsFreeProblem): void {
    setMode('off');
    setProblem(cause);
    showToast('info', t(`handsFree.problems.${cause}.reason`));
  }

  const voice = useVoiceCommands(mode === 'voice', {
    onCommand,
    onProblem: disableMode,
  });
  const gesture = usePalmGesture(mode === 'gesture', {
    onToggle: () => onCommand('toggle'),
    onUnavailable: () => disableMode('handTrackingUnavailable'),
  });

  return {mode, setMode, problem, voice, gesture};
}

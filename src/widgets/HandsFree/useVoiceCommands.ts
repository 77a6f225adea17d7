import {useEffect, useEffectEvent, useState} from 'react';
import type {VoiceCommand} from '../../domain/handsFree/types';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useServices} from '../../services/ServicesContext';
import {
  listenForCommands,
  requestVoiceAccess,
  type VoiceHandlers,
} from './voiceSession';

const RECENT_COMMAND_DURATION_MS = 1500;

export interface VoiceState {
  isListening: boolean;
  recentCommand: VoiceCommand | undefined;
}

export function useVoiceCommands(
  isEnabled: boolean,
  {onCommand, onProblem}: VoiceHandlers,
): VoiceState {
  const services = useServices();
  const isVisible = useIsScreenVisible();
  const [locale, setLocale] = useState<string | null>(null);
  // An object, so that a repeated command restarts the timer.
  const [recent, setRecent] = useState<{command: VoiceCommand} | null>(null);
  const reportProblem = useEffectEvent(onProblem);
  const reportCommand = useEffectEvent((command: VoiceCommand) => {
    setRecent({command});
    onCommand(command);
  });

  // Independent of `isVisible`, because Android's prompt moves the app to the background.
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isCurrent = true;
    requestVoiceAccess(services).then(support => {
      if (!isCurrent) {
        return;
      }
      if ('problem' in support) {
        reportProblem(support.problem);
      } else {
        setLocale(support.locale);
      }
    });
    return () => {
      isCurrent = false;
      setLocale(null);
    };
  }, [isEnabled, services]);

  const isListening = locale !== null && isVisible;
  useEffect(() => {
    if (isListening) {
      return listenForCommands(services, locale, {
        onCommand: command => reportCommand(command),
        onProblem: problem => reportProblem(problem),
      });
    }
  }, [isListening, locale, services]);

  useEffect(() => {
    if (recent) {
      const timer = setTimeout(
        () => setRecent(null),
        RECENT_COMMAND_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [recent]);

  return {isListening, recentCommand: recent?.command};
}

import {createCommandReader} from '../../domain/handsFree/commandReader';
import type {VoiceCommand, VoiceProblem} from '../../domain/handsFree/types';
import type {Services} from '../../services';
import type {RecognitionEndReason, VoiceSupport} from '../../services/voice';

/** Doubles with each consecutive failure. */
const RESTART_DELAY_MS = 250;
const MAX_FAILURE_COUNT = 6;
/** An error later than this in a session is not a failure to start. */
const STABLE_SESSION_MS = 10_000;

export interface VoiceHandlers {
  onCommand(command: VoiceCommand): void;
  onProblem(problem: VoiceProblem): void;
}

/** Checks support first, so that an unsupported phone shows no prompt. */
export async function requestVoiceAccess({
  permissions,
  voice,
}: Services): Promise<VoiceSupport> {
  try {
    const support = await voice.checkSupport();
    if ('problem' in support) {
      return support;
    }
    if ((await permissions.requestPermission('microphone')) !== 'granted') {
      return {problem: 'microphoneDenied'};
    }
    return (await voice.requestSpeechPermission())
      ? support
      : {problem: 'speechDenied'};
  } catch {
    return {problem: 'recognizerFailed'};
  }
}

/** Restarts the recognizer whenever it ends, until the returned function is called. */
export function listenForCommands(
  {audio, voice}: Services,
  locale: string,
  {onCommand, onProblem}: VoiceHandlers,
): () => void {
  let failureCount = 0;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let stopRecognition: () => void;

  function handleEnd(reason: RecognitionEndReason, durationMs: number): void {
    if (reason !== 'finished' && reason !== 'transientError') {
      onProblem(reason);
      return;
    }
    const hasFailed =
      reason === 'transientError' && durationMs < STABLE_SESSION_MS;
    failureCount = hasFailed ? failureCount + 1 : 0;
    if (failureCount === MAX_FAILURE_COUNT) {
      onProblem('recognizerFailed');
    } else {
      restartTimer = setTimeout(
        startSession,
        RESTART_DELAY_MS * 2 ** failureCount,
      );
    }
  }

  function startSession(): void {
    const startMs = performance.now();
    const readNewCommands = createCommandReader();
    stopRecognition = voice.startRecognition(locale, {
      onTranscript: transcript =>
        readNewCommands(transcript).forEach(command => onCommand(command)),
      onEnd: reason => handleEnd(reason, performance.now() - startMs),
    });
  }

  const releaseAudioSession = audio.acquireSession('record');
  startSession();
  return () => {
    clearTimeout(restartTimer);
    stopRecognition();
    releaseAudioSession();
  };
}

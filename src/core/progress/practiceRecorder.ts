import {
  createPractice,
  extendPractice,
  resumePractice,
  type PracticeDetails,
  type PracticeSession,
} from '../../domain/progress/practice';
import {MINUTE_MS} from '../../domain/timeUnits';

/** The most practice time that a crash can lose. */
const CHECKPOINT_INTERVAL_MS = 5000;
/** The Studio keeps the screen awake, so an unattended pause needs a limit. */
const MAX_PAUSE_MS = 15 * MINUTE_MS;

interface RecorderOptions {
  createId(): string;
  getDetails(): PracticeDetails;
  onCheckpoint(practice: PracticeSession): void;
}

export interface PracticeRecorder {
  /** Resumes the current practice. A new one starts only if `isPlaying`. */
  startTimer(isPlaying: boolean): void;
  /** Reports a last checkpoint, if the timer is running. */
  stopTimer(): void;
  getPracticeId(): string | undefined;
}

export function createPracticeRecorder({
  createId,
  getDetails,
  onCheckpoint,
}: RecorderOptions): PracticeRecorder {
  let practice: PracticeSession | undefined;
  let stopRunningTimer: (() => void) | undefined;

  function runTimer(initialPractice: PracticeSession, limitMs: number): void {
    // Monotonic, so a change of the device's clock adds no time.
    const startMs = performance.now();
    const getElapsedMs = (): number =>
      Math.min(Math.round(performance.now() - startMs), limitMs);

    function reportCheckpoint(): void {
      practice = {
        ...extendPractice(initialPractice, getElapsedMs()),
        ...getDetails(),
      };
      onCheckpoint(practice);
    }

    const intervalId = setInterval(() => {
      if (getElapsedMs() < limitMs) {
        reportCheckpoint();
      } else {
        stopTimer();
      }
    }, CHECKPOINT_INTERVAL_MS);

    stopRunningTimer = () => {
      clearInterval(intervalId);
      reportCheckpoint();
    };
  }

  function startTimer(isPlaying: boolean): void {
    stopTimer();
    const resumedPractice = practice && resumePractice(practice, Date.now());
    if (isPlaying) {
      runTimer(
        resumedPractice ?? createPractice(createId(), getDetails(), Date.now()),
        Infinity,
      );
    } else if (resumedPractice) {
      runTimer(resumedPractice, MAX_PAUSE_MS);
    }
  }

  function stopTimer(): void {
    stopRunningTimer?.();
    stopRunningTimer = undefined;
  }

  return {startTimer, stopTimer, getPracticeId: () => practice?.id};
}

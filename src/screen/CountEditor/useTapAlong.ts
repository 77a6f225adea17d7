import {useEffect, useState} from 'react';
import {applyTaps, findTappedIndex} from '../../domain/count/applyTaps';
import {addTap, MAX_TAP_GAP_MS, type TapRuns} from '../../domain/count/fitTaps';
import type {Playback} from '../../widgets/Player';
import type {CountEditing, Transaction} from './useCountEditing';

/** Taps that are fitted together, and undone together. */
interface TapSession {
  transaction: Transaction;
  runs: TapRuns;
  isFitted: boolean;
}

export interface TapAlong {
  /** True from a tap until the next one is overdue. */
  isTapping: boolean;
  /** Whether the taps so far have given a tempo. */
  isFitted: boolean;
  tapCount: number;
  /** Starts paused media. Otherwise records a tap and refits the counts. */
  handleTap(delayMs: number): void;
}

export function useTapAlong(
  {clock, isPlaying, play, rate, seekTo}: Playback,
  editing: CountEditing,
): TapAlong {
  const {grid, beginTransaction, isTransactionOpen, submitEdit} = editing;
  const [lastSession, setLastSession] = useState<TapSession | null>(null);
  const [isTapping, setIsTapping] = useState(false);
  const session =
    lastSession && isTransactionOpen(lastSession.transaction)
      ? lastSession
      : null;

  useEffect(() => {
    if (!lastSession) {
      return undefined;
    }
    const timer = setTimeout(() => setIsTapping(false), MAX_TAP_GAP_MS / rate);
    return () => clearTimeout(timer);
  }, [lastSession, rate]);

  function fitRuns(runs: TapRuns, transaction: Transaction): void {
    const edit = applyTaps(transaction.grid, runs);
    if (edit) {
      submitEdit(edit, transaction);
    }
    setLastSession({transaction, runs, isFitted: edit?.ok ?? false});
    setIsTapping(true);
  }

  function recordTap(timeMs: number): void {
    const runs = addTap(session?.runs ?? [], timeMs);
    if (!session || startsNewSession(session, runs, timeMs)) {
      fitRuns([[timeMs]], beginTransaction());
      return;
    }
    // Until the first edit is written, beat detection may replace the sections.
    const {transaction} = session;
    fitRuns(runs, transaction.hasUndoStep ? transaction : beginTransaction());
  }

  /** With no sound to follow, the clock follows the dancer's first tap. */
  function startFreeClock(): void {
    const index = findTappedIndex(grid.sections, clock.getPositionMs());
    const {startMs} = grid.sections[index];
    seekTo(startMs);
    play();
    fitRuns([[startMs]], beginTransaction());
  }

  function handleTap(delayMs: number): void {
    if (grid.isFreeClock && !(session && isTapping && isPlaying)) {
      startFreeClock();
    } else if (isPlaying) {
      recordTap(clock.getPositionMs() - delayMs * rate);
    } else {
      play();
    }
  }

  return {
    isTapping: isTapping && session !== null,
    isFitted: session?.isFitted ?? false,
    tapCount: session?.runs.flat().length ?? 0,
    handleTap,
  };
}

/** Whether the tap at `timeMs` opened a repeated attempt, or a run in another section. */
function startsNewSession(
  {transaction: {grid}}: TapSession,
  runs: TapRuns,
  timeMs: number,
): boolean {
  const isNewRun = runs[runs.length - 1].length === 1;
  const isInOtherSection =
    findTappedIndex(grid.sections, timeMs) !==
    findTappedIndex(grid.sections, runs[0][0]);
  return isNewRun && (runs.length === 1 || isInOtherSection);
}

import {useMemo} from 'react';
import {isInRange} from '../../domain/clock/timeRange';
import type {CountSection, Eight} from '../../domain/count/types';
import {getEightLoop, shiftLoop} from '../../domain/practice/loops';
import {
  findStepTarget,
  listCountPositions,
  listEightsInRange,
  type StepDirection,
} from '../../domain/practice/stepping';
import type {Playback} from '../../widgets/Player';

/** While playing, a second step back within this time skips the same target. */
const REPEATED_STEP_WINDOW_MS = 500;

export interface SteppingControls {
  /** The eights that can be played. Empty without counts. */
  eights: Eight[];
  /** Returns to the start of the loop, or of the reference. */
  restart(): void;
  stepCount(direction: StepDirection): void;
  /** Moves the loop along when the step would leave it. */
  stepEight(direction: StepDirection): void;
  /** Loops the current eight, or everything when there are no counts. */
  toggleLoop(): void;
}

export function useStepping(
  {clock, isPlaying, loop, range, rate, seekTo, setLoop}: Playback,
  sections: readonly CountSection[],
): SteppingControls {
  const eights = useMemo(
    () => listEightsInRange(sections, range),
    [range, sections],
  );

  function findTarget(
    targetsMs: number[],
    direction: StepDirection,
  ): number | undefined {
    const offsetMs =
      isPlaying && direction === 'previous'
        ? REPEATED_STEP_WINDOW_MS * rate
        : 0;
    const targetMs = findStepTarget(
      targetsMs,
      clock.getPositionMs() - offsetMs,
      direction,
    );
    return direction === 'previous' ? (targetMs ?? range.startMs) : targetMs;
  }

  return {
    eights,
    restart: () => seekTo((loop ?? range).startMs),
    stepCount(direction) {
      const targetMs = findTarget(
        listCountPositions(sections, eights),
        direction,
      );
      if (targetMs !== undefined) {
        seekTo(loop && !isInRange(loop, targetMs) ? loop.startMs : targetMs);
      }
    },
    stepEight(direction) {
      const targetMs = findTarget(
        eights.map(eight => eight.startMs),
        direction,
      );
      if (targetMs === undefined) {
        return;
      }
      if (loop && !isInRange(loop, targetMs)) {
        const nextLoop = shiftLoop(eights, loop, direction) ?? loop;
        setLoop(nextLoop);
        seekTo(nextLoop.startMs);
      } else {
        seekTo(targetMs);
      }
    },
    toggleLoop() {
      if (loop) {
        setLoop(null);
      } else {
        setLoop(
          eights.length > 0
            ? getEightLoop(eights, clock.getPositionMs())
            : range,
        );
      }
    },
  };
}

import {useEffect, useState} from 'react';
import {
  DEFAULT_TEMPO_SCALING,
  FULL_RATE,
  getLapRate,
  normalizeRate,
  type TempoScaling,
} from '../../domain/practice/speed';
import {usePlan} from '../../hooks/usePlan';
import type {Playback} from '../../widgets/Player';

export interface SpeedControls {
  /** Ends tempo scaling. On the free tier, a slow rate opens the Paywall. */
  requestRate(rate: number): void;
  tempoScaling: TempoScaling;
  /** The zero-based lap, or null while tempo scaling is off. */
  scalingLapIndex: number | null;
  setScalingEnabled(isEnabled: boolean): void;
  updateTempoScaling(changes: Partial<TempoScaling>): void;
  advanceScalingLap(): void;
}

/** `startRate` applies only on the paid tier. */
export function useSpeed(
  {loop, range, setLoop, setRate}: Playback,
  startRate: number = FULL_RATE,
): SpeedControls {
  const {isPro, requirePro} = usePlan();
  const [tempoScaling, setTempoScaling] = useState(DEFAULT_TEMPO_SCALING);
  const [scalingLapIndex, setScalingLapIndex] = useState<number | null>(null);

  useEffect(
    () => setRate(isPro ? startRate : FULL_RATE),
    [isPro, setRate, startRate],
  );

  useEffect(() => {
    if (!isPro || !loop) {
      setScalingLapIndex(null);
    }
  }, [isPro, loop]);

  function startLap(scaling: TempoScaling, lapIndex: number): void {
    setScalingLapIndex(lapIndex);
    setRate(getLapRate(scaling, lapIndex));
  }

  return {
    tempoScaling,
    scalingLapIndex,
    requestRate(requestedRate) {
      const rate = normalizeRate(requestedRate);
      if (rate === FULL_RATE || requirePro('slowPlayback')) {
        setScalingLapIndex(null);
        setRate(rate);
      }
    },
    setScalingEnabled(isEnabled) {
      if (!isEnabled) {
        setScalingLapIndex(null);
      } else if (requirePro('slowPlayback')) {
        setLoop(loop ?? range);
        startLap(tempoScaling, 0);
      }
    },
    updateTempoScaling(changes) {
      const scaling = {...tempoScaling, ...changes};
      setTempoScaling(scaling);
      if (scalingLapIndex !== null) {
        startLap(scaling, 0);
      }
    },
    advanceScalingLap() {
      if (scalingLapIndex !== null) {
        startLap(tempoScaling, scalingLapIndex + 1);
      }
    },
  };
}

import {useEffect, useRef, useState} from 'react';
import {
  CALIBRATION_INTERVAL_MS,
  CALIBRATION_TAP_COUNT,
  estimateSpeakerDelayMs,
} from '../../domain/practice/calibration';
import {useServices} from '../../services/ServicesContext';
import {CLICK_TONES} from '../../widgets/Click';

const MAX_CLICK_COUNT = 32;

interface Calibration {
  status: 'idle' | 'running' | 'measured' | 'uneven';
  tapCount: number;
  startCalibration(): void;
  cancelCalibration(): void;
  recordTap(): void;
}

export function useCalibration(
  onMeasure: (delayMs: number) => void,
): Calibration {
  const {audio} = useServices();
  const [status, setStatus] = useState<Calibration['status']>('idle');
  const [tapTimesMs, setTapTimesMs] = useState<number[]>([]);
  const startTimeMs = useRef(0);

  useEffect(() => audio.acquireSession('playback'), [audio]);

  useEffect(() => {
    if (status !== 'running') {
      return undefined;
    }
    startTimeMs.current = Date.now();
    const cancelFunctions = Array.from(
      {length: MAX_CLICK_COUNT},
      (_value, index) =>
        audio.playTone(CLICK_TONES.beat, (index + 1) * CALIBRATION_INTERVAL_MS),
    );
    const timer = setTimeout(
      () => setStatus('idle'),
      (MAX_CLICK_COUNT + 1) * CALIBRATION_INTERVAL_MS,
    );
    return () => {
      clearTimeout(timer);
      cancelFunctions.forEach(cancel => cancel());
    };
  }, [audio, status]);

  return {
    status,
    tapCount: tapTimesMs.length,
    startCalibration() {
      setTapTimesMs([]);
      setStatus('running');
    },
    cancelCalibration: () => setStatus('idle'),
    recordTap() {
      const timesMs = [...tapTimesMs, Date.now() - startTimeMs.current];
      setTapTimesMs(timesMs);
      if (timesMs.length === CALIBRATION_TAP_COUNT) {
        const delayMs = estimateSpeakerDelayMs(timesMs);
        setStatus(delayMs === null ? 'uneven' : 'measured');
        if (delayMs !== null) {
          onMeasure(delayMs);
        }
      }
    },
  };
}

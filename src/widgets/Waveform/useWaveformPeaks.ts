import {useEffect, useState} from 'react';
import {requestWaveform, type WaveformPeaks} from '../../core/beat';
import {useAppDispatch} from '../../hooks/useStore';

interface LoadedWaveform {
  mediaPath: string;
  peaks: WaveformPeaks;
}

/** Null while the peaks load, and for media whose sound cannot be analysed. */
export function useWaveformPeaks(
  mediaPath: string | undefined,
): WaveformPeaks | null {
  const dispatch = useAppDispatch();
  const [waveform, setWaveform] = useState<LoadedWaveform | null>(null);

  useEffect(() => {
    if (!mediaPath) {
      return undefined;
    }
    return dispatch(
      requestWaveform({
        mediaPath,
        onLoad: peaks => setWaveform({mediaPath, peaks}),
      }),
    );
  }, [dispatch, mediaPath]);

  return waveform && waveform.mediaPath === mediaPath ? waveform.peaks : null;
}

import noop from 'lodash/noop';
import once from 'lodash/once';
import type {AudioService} from '../../src/services/audio';
import {createTonePlayer} from '../../src/services/tonePlayer';

/** A browser has no audio session to configure. */
export function createBrowserAudio(): AudioService {
  // The library's context hides its latency, so the browser's own reports it.
  const getLatencyProbe = once(() => new window.AudioContext());
  const tonePlayer = createTonePlayer(
    () => getLatencyProbe().outputLatency * 1000,
  );
  return {
    acquireSession() {
      getLatencyProbe().resume();
      tonePlayer.resumeOutput();
      return noop;
    },
    subscribeToInterruption: () => noop,
    playTone: tonePlayer.playTone,
  };
}

import noop from 'lodash/noop';
import type {AudioService} from '../../src/services/audio';
import {createTonePlayer} from '../../src/services/tonePlayer';

/** A browser has no audio session to configure. */
export function createBrowserAudio(): AudioService {
  return {
    acquireSession: () => noop,
    subscribeToInterruption: () => noop,
    playTone: createTonePlayer().playTone,
  };
}

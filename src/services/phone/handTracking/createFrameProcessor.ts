import type {Frame} from 'react-native-vision-camera';
import {createSynchronizable, scheduleOnRN} from 'react-native-worklets';
import {READING_INTERVAL_MS} from '../../../domain/handsFree/handModel';
import {
  advanceHandSearch,
  INITIAL_HAND_SEARCH,
  mapToParent,
} from '../../../domain/handsFree/handSearch';
import type {HandTrackingRequest} from '../../handTracking';
import {readHand, type HandPipeline} from './handPipeline';

/** Returns a worklet for the camera thread, which disposes of every frame. */
export function createFrameProcessor(
  pipeline: HandPipeline,
  {zone, onReading, onUnavailable}: HandTrackingRequest,
): (frame: Frame) => void {
  const state = createSynchronizable({
    search: INITIAL_HAND_SEARCH,
    nextReadingMs: 0,
  });

  return frame => {
    'worklet';
    try {
      const {search, nextReadingMs} = state.getBlocking();
      const timeMs = performance.now();
      if (timeMs < nextReadingMs) {
        return;
      }
      const reading = readHand(pipeline, frame, mapToParent(search.crop, zone));
      state.setBlocking({
        search: advanceHandSearch(search, reading),
        nextReadingMs: timeMs + READING_INTERVAL_MS,
      });
      scheduleOnRN(onReading, reading, frame.width / frame.height);
    } catch {
      scheduleOnRN(onUnavailable);
    } finally {
      frame.dispose();
    }
  };
}

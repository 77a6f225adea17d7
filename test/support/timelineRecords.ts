import type {Cue, TimelineClip} from '../../src/domain/routine/types';
import {createTestId} from './records';

export function buildClip(overrides: Partial<TimelineClip> = {}): TimelineClip {
  return {
    id: createTestId(),
    moveId: 'move',
    track: 0,
    startMs: 0,
    endMs: 4000,
    ...overrides,
  };
}

export function buildCue(overrides: Partial<Cue> = {}): Cue {
  return {
    id: createTestId(),
    atMs: 5000,
    preset: 'turn',
    text: '',
    durationMs: 1500,
    ...overrides,
  };
}

import {createSection} from '../count/section';
import type {Routine} from './types';

export type RoutineMusic = Required<
  Pick<Routine, 'musicPath' | 'musicName' | 'musicDurationMs'>
>;

type RoutineFields = Pick<
  Routine,
  'id' | 'name' | 'musicPath' | 'musicName' | 'musicDurationMs'
>;

export function createRoutine(fields: RoutineFields, now: Date): Routine {
  return {
    ...fields,
    sections: [createSection()],
    countSource: 'default',
    trackNames: [''],
    clips: [],
    cues: [],
    countNotes: [],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

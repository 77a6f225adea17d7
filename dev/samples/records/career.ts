import type {CvEntry} from '../../../src/domain/cv/types';
import type {Achievement, Trophy} from '../../../src/domain/progress/types';
import {createSampleId} from './createSampleId';
import {getPastLocalDate, getPastTimestamp} from './dates';
import {COMBO_ROUTINE, SHOWCASE_ROUTINE} from './routines';

const CHAMPIONSHIP_NAME = 'Regional Street Dance Finals';
const CHAMPIONSHIP_DAYS_AGO = 55;

export function createTrophies(now: Date): Trophy[] {
  return [
    {
      id: createSampleId('trophy', 0),
      event: CHAMPIONSHIP_NAME,
      date: getPastLocalDate(now, CHAMPIONSHIP_DAYS_AGO),
      placement: '1st',
      medal: 'gold',
      category: 'Adult crews',
      notes: 'Top marks for musicality. Work on the spacing in transitions.',
    },
    {
      id: createSampleId('trophy', 1),
      event: 'City Open Battle',
      date: getPastLocalDate(now, 202),
      placement: '2nd',
      medal: 'silver',
      category: 'House solo',
      notes: 'The final went to a tie-break round.',
    },
  ];
}

export function createCvEntries(now: Date): CvEntry[] {
  return [
    {
      id: createSampleId('cvEntry', 0),
      kind: 'credit',
      title: 'End-of-term showcase',
      organisation: 'Community theatre',
      role: 'Choreographer',
      startDate: getPastLocalDate(now, 21),
      routineId: SHOWCASE_ROUTINE.id,
    },
    {
      id: createSampleId('cvEntry', 1),
      kind: 'credit',
      title: 'Beginners’ jazz course',
      organisation: 'Neighbourhood arts centre',
      role: 'Teacher',
      startDate: getPastLocalDate(now, 130),
      endDate: getPastLocalDate(now, 4),
      routineId: COMBO_ROUTINE.id,
    },
    {
      id: createSampleId('cvEntry', 2),
      kind: 'affiliation',
      title: 'Competition crew',
      organisation: 'University dance society',
      role: 'Dancer and rehearsal captain',
      startDate: getPastLocalDate(now, 840),
    },
    {
      id: createSampleId('cvEntry', 3),
      kind: 'result',
      title: '1st place, adult crews',
      organisation: CHAMPIONSHIP_NAME,
      role: 'Dancer',
      startDate: getPastLocalDate(now, CHAMPIONSHIP_DAYS_AGO),
    },
  ];
}

/** Those that the other sample records have earned. */
export function createAchievements(now: Date): Achievement[] {
  return [
    {id: 'showcase', unlockedAt: getPastTimestamp(now, 30)},
    {id: 'firstEight', unlockedAt: getPastTimestamp(now, 20)},
    {id: 'choreographer', unlockedAt: getPastTimestamp(now, 17)},
  ];
}

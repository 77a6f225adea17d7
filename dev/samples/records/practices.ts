import moment from 'moment';
import type {
  HealthReadings,
  PracticeSession,
  ReferenceType,
} from '../../../src/domain/progress/practice';
import {createSampleId} from './createSampleId';
import {MOVES} from './moves';
import {COMBO_ROUTINE, SHOWCASE_ROUTINE} from './routines';
import {PROGRESSION_SET, WARM_UP_SET} from './sets';

type PracticeRow = [
  daysAgo: number,
  refType: ReferenceType,
  reference: {id: string; name: string},
  minutes: number,
  speed: number,
  avgHr?: number,
];

const PRACTICE_END_HOUR = 19;
const CALORIES_PER_HEARTBEAT = 0.055;
const HEART_RATE_BAND_WIDTH = 5;
/** Shares of a practice, by offset from its average heart rate. */
const HEART_RATE_DISTRIBUTION = [
  {offset: -30, share: 0.125},
  {offset: -15, share: 0.125},
  {offset: 0, share: 0.375},
  {offset: 10, share: 0.25},
  {offset: 25, share: 0.125},
];

const PRACTICE_ROWS: PracticeRow[] = [
  [20, 'move', MOVES.twoStep, 12, 1],
  [19, 'set', WARM_UP_SET, 18, 1],
  [17, 'routine', SHOWCASE_ROUTINE, 26, 0.75, 126],
  [15, 'move', MOVES.bodyRoll, 4, 0.5],
  [13, 'set', PROGRESSION_SET, 22, 1, 134],
  [12, 'routine', SHOWCASE_ROUTINE, 35, 0.8, 138],
  [11, 'move', MOVES.salsaBasic, 14, 0.75],
  [10, 'routine', COMBO_ROUTINE, 20, 1, 122],
  [9, 'move', MOVES.houseJack, 16, 1, 144],
  [8, 'routine', SHOWCASE_ROUTINE, 41, 0.9, 146],
  [6, 'set', WARM_UP_SET, 15, 1],
  [4, 'routine', COMBO_ROUTINE, 24, 1, 128],
  [3, 'set', WARM_UP_SET, 10, 1],
  [2, 'routine', SHOWCASE_ROUTINE, 45, 1, 152],
  [1, 'move', MOVES.runningMan, 19, 0.85, 141],
  [0, 'routine', SHOWCASE_ROUTINE, 32, 1, 149],
];

function createHealthReadings(avgHr: number, minutes: number): HealthReadings {
  const averageBand = avgHr - (avgHr % HEART_RATE_BAND_WIDTH);
  return {
    avgHr,
    calories: Math.round(avgHr * minutes * CALORIES_PER_HEARTBEAT),
    minutesByHeartRateBand: Object.fromEntries(
      HEART_RATE_DISTRIBUTION.map(({offset, share}) => [
        averageBand + offset,
        minutes * share,
      ]),
    ),
  };
}

export function createPractices(now: Date): PracticeSession[] {
  return PRACTICE_ROWS.map((row, index) => {
    const [daysAgo, refType, reference, minutes, speed, avgHr] = row;
    const evening = moment(now)
      .subtract(daysAgo, 'days')
      .startOf('day')
      .hour(PRACTICE_END_HOUR);
    const end = moment.min(evening, moment(now));
    const start = end.clone().subtract(minutes, 'minutes');
    return {
      id: createSampleId('practice', index),
      refType,
      refId: reference.id,
      refName: reference.name,
      startedAt: start.toISOString(),
      endedAt: end.toISOString(),
      localDate: start.format(moment.HTML5_FMT.DATE),
      durationMs: end.diff(start),
      speed,
      ...(avgHr ? {health: createHealthReadings(avgHr, minutes)} : {}),
    };
  });
}

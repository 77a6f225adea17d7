import uniqueId from 'lodash/uniqueId';
import {createSection} from '../../src/domain/count/section';
import type {Move} from '../../src/domain/move/types';
import type {PracticeSession} from '../../src/domain/progress/practice';
import type {Routine} from '../../src/domain/routine/types';
import type {MoveSet} from '../../src/domain/set/types';

const TIMESTAMP = '2027-01-04T18:00:00.000Z';

/** A sequential id in UUID format. */
export function createTestId(): string {
  return `00000000-0000-4000-8000-${uniqueId().padStart(12, '0')}`;
}

export function buildMove(overrides: Partial<Move> = {}): Move {
  return {
    id: createTestId(),
    name: 'Shuffle',
    sourceType: overrides.videoPath ? 'imported' : 'link',
    ...(overrides.videoPath ? {} : {linkUrl: 'https://vimeo.com/100000001'}),
    tags: [],
    notes: '',
    inMs: 0,
    sections: [],
    countSource: 'manual',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSet(overrides: Partial<MoveSet> = {}): MoveSet {
  return {
    id: createTestId(),
    name: 'Warm-up',
    notes: '',
    suggestedMusic: '',
    items: [],
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSetOfMoves(
  moves: Move[],
  overrides: Partial<MoveSet> = {},
): MoveSet {
  const items = moves.map(move => ({id: createTestId(), moveId: move.id}));
  return buildSet({items, ...overrides});
}

export function buildRoutine(overrides: Partial<Routine> = {}): Routine {
  return {
    id: createTestId(),
    name: 'Spring showcase',
    musicDurationMs: 60_000,
    sections: [createSection()],
    countSource: 'manual',
    trackNames: [''],
    clips: [],
    cues: [],
    countNotes: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPractice(
  overrides: Partial<PracticeSession> = {},
): PracticeSession {
  return {
    id: createTestId(),
    refType: 'routine',
    refId: createTestId(),
    refName: 'Spring showcase',
    startedAt: TIMESTAMP,
    endedAt: '2027-01-04T18:10:00.000Z',
    localDate: '2027-01-04',
    durationMs: 600_000,
    speed: 1,
    ...overrides,
  };
}

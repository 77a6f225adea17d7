import type {CvEntry} from '../../src/domain/cv/types';
import {createTestId} from './records';

export function buildCvEntry(overrides: Partial<CvEntry> = {}): CvEntry {
  return {
    id: createTestId(),
    kind: 'credit',
    title: 'Winter gala',
    organisation: 'Community theatre',
    role: 'Choreographer',
    startDate: '2026-03-01',
    ...overrides,
  };
}

import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import {
  computeHealthReadings,
  isHealthReadDue,
} from '../../domain/progress/healthReadings';
import {
  sortNewestFirst,
  type HealthReadings,
} from '../../domain/progress/practice';
import {saveHealthReadings} from '../slices/practices.slice';
import type {AppThunk} from '../store';

/** Health Connect limits the rate of reads. The next refresh takes the rest. */
const MAX_PRACTICES_PER_REFRESH = 200;

/**
 * Reads the health store for the practices that are due, or only `practiceId`.
 * Never rejects: a practice whose read fails stays due.
 */
export function refreshHealthReadings(
  practiceId?: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services: {health}}) => {
    if (!getState().settings.healthEnabled) {
      return;
    }
    const status = await health.checkAccess().catch(() => 'unavailable');
    if (status !== 'granted') {
      return;
    }

    const nowMs = Date.now();
    const {practices} = getState();
    const candidates = practiceId
      ? [practices[practiceId]]
      : Object.values(practices);
    const duePractices = sortNewestFirst(
      candidates.filter(practice => isHealthReadDue(practice, nowMs)),
    ).slice(0, MAX_PRACTICES_PER_REFRESH);

    const changedReadings: Record<string, HealthReadings> = {};
    for (const practice of duePractices) {
      const samples = await health
        .readSamples({
          startMs: Date.parse(practice.startedAt),
          endMs: Date.parse(practice.endedAt),
        })
        .catch(() => undefined);
      const readings =
        samples && computeHealthReadings(practice, samples, nowMs);
      if (readings && !isEqual(readings, practice.health ?? {})) {
        changedReadings[practice.id] = readings;
      }
    }
    if (!isEmpty(changedReadings)) {
      dispatch(saveHealthReadings(changedReadings));
    }
  };
}

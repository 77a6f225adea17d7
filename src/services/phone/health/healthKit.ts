import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import {Linking} from 'react-native';
import type {HealthAccessStatus, HealthService} from '../../health';

const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const DATA_TYPES = {toRead: [HEART_RATE, ACTIVE_ENERGY]} as const;
const NO_LIMIT = 0;

async function checkAccess(): Promise<HealthAccessStatus> {
  if (!isHealthDataAvailable()) {
    return 'unavailable';
  }
  const status = await getRequestStatusForAuthorization(DATA_TYPES);
  return status === AuthorizationRequestStatus.unnecessary
    ? 'granted'
    : 'denied';
}

export const healthKit: HealthService = {
  checkAccess,

  async requestAccess() {
    if (isHealthDataAvailable()) {
      await requestAuthorization(DATA_TYPES);
    }
    return checkAccess();
  },

  async readSamples({startMs, endMs}) {
    const query = {
      filter: {date: {startDate: new Date(startMs), endDate: new Date(endMs)}},
      limit: NO_LIMIT,
    };
    const [heartRateSamples, energySamples] = await Promise.all([
      queryQuantitySamples(HEART_RATE, {...query, unit: 'count/min'}),
      queryQuantitySamples(ACTIVE_ENERGY, {...query, unit: 'kcal'}),
    ]);
    return {
      heartRate: heartRateSamples.map(sample => ({
        // HealthKit condenses old workouts into samples that span an interval.
        timeMs: (sample.startDate.getTime() + sample.endDate.getTime()) / 2,
        bpm: sample.quantity,
      })),
      energy: energySamples.map(sample => ({
        startMs: sample.startDate.getTime(),
        endMs: sample.endDate.getTime(),
        kilocalories: sample.quantity,
        sourceId: sample.sourceRevision.source.bundleIdentifier,
      })),
    };
  },

  openSettings: () => Linking.openURL('x-apple-health://'),
};

import range from 'lodash/range';
import type {
  HealthAccessStatus,
  HealthService,
} from '../../src/services/health';
import {getConditions} from '../deviceConditions';
import {browserPermissions} from './permissions';

const SAMPLE_INTERVAL_MS = 5000;
const KILOCALORIES_PER_SAMPLE = 0.6;

/** A simulated pulse that alternates between effort and rest. */
function getHeartRate(timeMs: number): number {
  return Math.round(
    135 + 25 * Math.sin(timeMs / 50_000) + 15 * Math.sin(timeMs / 700_000),
  );
}

async function checkAccess(): Promise<HealthAccessStatus> {
  return getConditions().isHealthDenied ? 'denied' : 'granted';
}

export function createBrowserHealth(): HealthService {
  return {
    checkAccess,
    requestAccess: checkAccess,
    async readSamples({startMs, endMs}) {
      const sampleTimes = getConditions().isWatchUnsynced
        ? []
        : range(startMs, endMs, SAMPLE_INTERVAL_MS);
      return {
        heartRate: sampleTimes.map(timeMs => ({
          timeMs,
          bpm: getHeartRate(timeMs),
        })),
        energy: sampleTimes.map(timeMs => ({
          startMs: timeMs,
          endMs: timeMs + SAMPLE_INTERVAL_MS,
          kilocalories: KILOCALORIES_PER_SAMPLE,
          sourceId: 'watch',
        })),
      };
    },
    openSettings: browserPermissions.openSettings,
  };
}

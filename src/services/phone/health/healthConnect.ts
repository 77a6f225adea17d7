import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';
import type {TimeInterval} from '../../../domain/progress/practice';
import {HOUR_MS} from '../../../domain/timeUnits';
import type {HealthAccessStatus, HealthService} from '../../health';

const RECORD_TYPES = ['HeartRate', 'ActiveCaloriesBurned'] as const;
type RecordType = (typeof RECORD_TYPES)[number];

/** Records are matched by start time, and one may hold hours of samples. */
const LOOKBACK_MS = 3 * HOUR_MS;

async function initializeClient(): Promise<boolean> {
  const status = await getSdkStatus();
  return status === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function listReadableTypes(): Promise<RecordType[]> {
  const permissions = await getGrantedPermissions();
  return RECORD_TYPES.filter(recordType =>
    permissions.some(permission => permission.recordType === recordType),
  );
}

async function checkAccess(): Promise<HealthAccessStatus> {
  if (!(await initializeClient())) {
    return 'unavailable';
  }
  return (await listReadableTypes()).length > 0 ? 'granted' : 'denied';
}

async function readAllPages<Type extends RecordType>(
  recordType: Type,
  {startMs, endMs}: TimeInterval,
): Promise<RecordResult<Type>[]> {
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, {
      timeRangeFilter: {
        operator: 'between',
        startTime: new Date(startMs - LOOKBACK_MS).toISOString(),
        endTime: new Date(endMs).toISOString(),
      },
      pageToken,
    });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

export const healthConnect: HealthService = {
  checkAccess,

  async requestAccess() {
    if (await initializeClient()) {
      await requestPermission(
        RECORD_TYPES.map(recordType => ({accessType: 'read', recordType})),
      );
    }
    return checkAccess();
  },

  async readSamples(interval) {
    // Each type is granted separately, and reading a denied one rejects.
    const readableTypes = await listReadableTypes();
    const heartRateRecords = readableTypes.includes('HeartRate')
      ? await readAllPages('HeartRate', interval)
      : [];
    const energyRecords = readableTypes.includes('ActiveCaloriesBurned')
      ? await readAllPages('ActiveCaloriesBurned', interval)
      : [];
    return {
      heartRate: heartRateRecords
        .flatMap(record => record.samples)
        .map(sample => ({
          timeMs: Date.parse(sample.time),
          bpm: sample.beatsPerMinute,
        })),
      energy: energyRecords.map(record => ({
        startMs: Date.parse(record.startTime),
        endMs: Date.parse(record.endTime),
        kilocalories: record.energy.inKilocalories,
        sourceId: record.metadata?.dataOrigin ?? '',
      })),
    };
  },

  openSettings: async () => openHealthConnectSettings(),
};

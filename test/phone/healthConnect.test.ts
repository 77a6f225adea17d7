import {Platform} from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(async () => true),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));
jest.mock('@kingstinct/react-native-healthkit', () => {
  throw new Error(
    '@kingstinct/react-native-healthkit was evaluated on Android',
  );
});
jest.replaceProperty(Platform, 'OS', 'android');
const {phoneHealth} = require('../../src/services/phone/health');

const START_TIME = '2027-01-04T18:00:00Z';
const END_TIME = '2027-01-04T18:10:00Z';
const INTERVAL = {startMs: Date.parse(START_TIME), endMs: Date.parse(END_TIME)};

function grantPermissions(...recordTypes: string[]) {
  getGrantedPermissions.mockResolvedValue(
    recordTypes.map(recordType => ({accessType: 'read', recordType})),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
  readRecords.mockResolvedValue({records: [], pageToken: null});
  grantPermissions('HeartRate');
});

test.each(['SDK_UNAVAILABLE', 'SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED'])(
  '%s creates no client',
  async status => {
    getSdkStatus.mockResolvedValue(SdkAvailabilityStatus[status]);

    expect(await phoneHealth.requestAccess()).toBe('unavailable');
    expect(initialize).not.toHaveBeenCalled();
  },
);

test('only read access is requested', async () => {
  await phoneHealth.requestAccess();

  expect(requestPermission).toHaveBeenCalledWith([
    {accessType: 'read', recordType: 'HeartRate'},
    {accessType: 'read', recordType: 'ActiveCaloriesBurned'},
  ]);
});

test.each([
  [[], 'denied'],
  [['HeartRate'], 'granted'],
])('permissions %j are %s', async (recordTypes, expectedStatus) => {
  grantPermissions(...recordTypes);

  expect(await phoneHealth.requestAccess()).toBe(expectedStatus);
});

test('a denied record type is not read', async () => {
  await phoneHealth.readSamples(INTERVAL);

  expect(readRecords.mock.calls.map(([recordType]) => recordType)).toEqual([
    'HeartRate',
  ]);
});

test('the query includes records that started before the interval', async () => {
  await phoneHealth.readSamples(INTERVAL);

  expect(readRecords.mock.lastCall[1].timeRangeFilter).toEqual({
    operator: 'between',
    startTime: '2027-01-04T15:00:00.000Z',
    endTime: '2027-01-04T18:10:00.000Z',
  });
});

test.each([null, ''])(
  'pages are read until pageToken is %j',
  async lastPageToken => {
    const pages = {
      first: {
        records: [{samples: [{time: START_TIME, beatsPerMinute: 110}]}],
        pageToken: 'second',
      },
      second: {
        records: [{samples: [{time: END_TIME, beatsPerMinute: 150}]}],
        pageToken: lastPageToken,
      },
    };
    readRecords.mockImplementation(
      async (_type, {pageToken = 'first'}) => pages[pageToken],
    );

    const {heartRate} = await phoneHealth.readSamples(INTERVAL);

    expect(heartRate).toEqual([
      {timeMs: INTERVAL.startMs, bpm: 110},
      {timeMs: INTERVAL.endMs, bpm: 150},
    ]);
  },
);

test('energy is read in kilocalories', async () => {
  grantPermissions('ActiveCaloriesBurned');
  readRecords.mockResolvedValue({
    records: [
      {
        startTime: START_TIME,
        endTime: END_TIME,
        energy: {inCalories: 64_000, inKilocalories: 64},
        metadata: {dataOrigin: 'com.example.watch'},
      },
    ],
  });

  const {energy} = await phoneHealth.readSamples(INTERVAL);

  expect(energy).toEqual([
    {...INTERVAL, kilocalories: 64, sourceId: 'com.example.watch'},
  ]);
});

test('a failed read rejects instead of looking empty', async () => {
  const error = Object.assign(new Error('Caller requires a permission'), {
    code: 'PERMISSION_ERROR',
  });
  readRecords.mockRejectedValue(error);

  await expect(phoneHealth.readSamples(INTERVAL)).rejects.toBe(error);
});

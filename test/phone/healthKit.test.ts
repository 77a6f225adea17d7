import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import {phoneHealth} from '../../src/services/phone/health';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: {unknown: 0, shouldRequest: 1, unnecessary: 2},
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));
jest.mock('react-native-health-connect', () => {
  throw new Error('react-native-health-connect was evaluated on iOS');
});

const INTERVAL = {startMs: 1000, endMs: 9000};

beforeEach(() => {
  jest.clearAllMocks();
  isHealthDataAvailable.mockReturnValue(true);
});

test.each([
  ['unknown', 'denied'],
  ['shouldRequest', 'denied'],
  ['unnecessary', 'granted'],
])('a request status of %s is %s', async (requestStatus, expectedStatus) => {
  getRequestStatusForAuthorization.mockResolvedValue(
    AuthorizationRequestStatus[requestStatus],
  );

  expect(await phoneHealth.checkAccess()).toBe(expectedStatus);
});

test('only read access is requested', async () => {
  await phoneHealth.requestAccess();

  expect(requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKQuantityTypeIdentifierHeartRate',
      'HKQuantityTypeIdentifierActiveEnergyBurned',
    ],
  });
});

test('a device without HealthKit is not prompted', async () => {
  isHealthDataAvailable.mockReturnValue(false);

  expect(await phoneHealth.requestAccess()).toBe('unavailable');
  expect(requestAuthorization).not.toHaveBeenCalled();
});

test("queries name their units, since the default is the user's preference", async () => {
  queryQuantitySamples.mockResolvedValue([]);

  await phoneHealth.readSamples(INTERVAL);

  const filter = {date: {startDate: new Date(1000), endDate: new Date(9000)}};
  expect(queryQuantitySamples.mock.calls.map(([, options]) => options)).toEqual(
    [
      {filter, limit: 0, unit: 'count/min'},
      {filter, limit: 0, unit: 'kcal'},
    ],
  );
});

test('quantity samples are converted', async () => {
  const sample = {
    startDate: new Date(2000),
    endDate: new Date(4000),
    sourceRevision: {source: {bundleIdentifier: 'com.apple.health.1'}},
  };
  queryQuantitySamples
    .mockResolvedValueOnce([{...sample, quantity: 128}])
    .mockResolvedValueOnce([{...sample, quantity: 0.4}]);

  expect(await phoneHealth.readSamples(INTERVAL)).toEqual({
    heartRate: [{timeMs: 3000, bpm: 128}],
    energy: [
      {
        startMs: 2000,
        endMs: 4000,
        kilocalories: 0.4,
        sourceId: 'com.apple.health.1',
      },
    ],
  });
});

test('a failed query rejects instead of looking empty', async () => {
  queryQuantitySamples.mockRejectedValue(
    new Error('Protected health data is inaccessible'),
  );

  await expect(phoneHealth.readSamples(INTERVAL)).rejects.toThrow(
    'inaccessible',
  );
});

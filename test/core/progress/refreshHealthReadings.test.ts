import times from 'lodash/times';
import {refreshHealthReadings} from '../../../src/core/progress/refreshHealthReadings';
import {savePractice} from '../../../src/core/slices/practices.slice';
import {updateSettings} from '../../../src/core/slices/settings.slice';
import {
  buildHeartRateSample,
  getPracticeTimeMs,
} from '../../support/healthSamples';
import {buildPractice} from '../../support/records';
import {createFakeHealth} from '../../support/services/health';
import {createMemoryKeyValueStore} from '../../support/services/keyValueStore';
import {createDevice} from '../persistence/device';

const practice = buildPractice();
const FIRST_SAMPLE = buildHeartRateSample(2.5, 100);
const SECOND_SAMPLE = buildHeartRateSample(7.5, 160);

function setDaysSincePractice(dayCount: number) {
  jest
    .spyOn(Date, 'now')
    .mockReturnValue(getPracticeTimeMs(10 + dayCount * 24 * 60));
}

async function launchWithPractice() {
  const device = createDevice();
  const health = createFakeHealth();
  device.services.health = health;
  const app = await device.launchApp();
  await app.saveActions(
    updateSettings({healthEnabled: true}),
    savePractice(practice),
  );

  /** Resolves to the stored average after a refresh that finds `heartRate`. */
  async function refreshAverage(heartRate, store = app.store) {
    health.samples.heartRate = heartRate;
    await store.dispatch(refreshHealthReadings());
    return store.getState().practices[practice.id].health?.avgHr;
  }
  return {...app, device, health, refreshAverage};
}

beforeEach(() => setDaysSincePractice(0));
afterEach(() => jest.restoreAllMocks());

test('nothing is read while the setting is off', async () => {
  const {store, refreshAverage} = await launchWithPractice();
  store.dispatch(updateSettings({healthEnabled: false}));

  expect(await refreshAverage([FIRST_SAMPLE])).toBeUndefined();
});

test('no query is sent without access', async () => {
  const {health, refreshAverage} = await launchWithPractice();
  health.status = 'denied';

  await refreshAverage([FIRST_SAMPLE]);

  expect(health.readSamples).not.toHaveBeenCalled();
});

test.each([
  ['nothing', []],
  ['a part', [FIRST_SAMPLE]],
])('a watch that had synced %s is read again', async (_name, firstSamples) => {
  const {refreshAverage} = await launchWithPractice();
  await refreshAverage(firstSamples);

  setDaysSincePractice(20);

  expect(await refreshAverage([FIRST_SAMPLE, SECOND_SAMPLE])).toBe(130);
});

test('readings taken three days after the practice are final', async () => {
  const {refreshAverage} = await launchWithPractice();
  setDaysSincePractice(3);
  await refreshAverage([FIRST_SAMPLE]);

  setDaysSincePractice(30);

  expect(await refreshAverage([SECOND_SAMPLE])).toBe(100);
});

test.each([
  [9, undefined],
  [10, 100],
])(
  'after an empty read on day 3, the average on day %d is %s',
  async (dayCount, expectedAverage) => {
    const {refreshAverage} = await launchWithPractice();
    setDaysSincePractice(3);
    await refreshAverage([]);

    setDaysSincePractice(dayCount);

    expect(await refreshAverage([FIRST_SAMPLE])).toBe(expectedAverage);
  },
);

test.each(['checkAccess', 'readSamples'])(
  'a failed %s is retried by the next refresh',
  async method => {
    const {health, refreshAverage} = await launchWithPractice();
    setDaysSincePractice(30);
    health[method].mockRejectedValueOnce(
      new Error('Protected health data is inaccessible'),
    );
    await refreshAverage([]);

    expect(await refreshAverage([FIRST_SAMPLE])).toBe(100);
  },
);

test('readings are read again after a snapshot restore', async () => {
  const {device, persistence, refreshAverage} = await launchWithPractice();
  setDaysSincePractice(30);
  await refreshAverage([FIRST_SAMPLE]);
  await persistence.saveSnapshot();

  device.services.keyValueStore = createMemoryKeyValueStore();
  const {store} = await device.launchApp();

  expect(await refreshAverage([SECOND_SAMPLE], store)).toBe(160);
});

test('one refresh reads at most 200 practices', async () => {
  const {health, saveActions, refreshAverage} = await launchWithPractice();
  await saveActions(...times(200, () => savePractice(buildPractice())));

  await refreshAverage([]);

  expect(health.readSamples).toHaveBeenCalledTimes(200);
});

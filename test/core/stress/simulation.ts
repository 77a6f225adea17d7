import fc from 'fast-check';
import {FREE_SPACE_MARGIN_BYTES} from '../../../src/core/persistence/storageFull';
import {launchCaptureApp} from '../move/app';
import {flushPromises} from '../persistence/device';

const MAX_LATENCY_MS = 30;
const DEFAULT_FREE_BYTES = 1024 ** 3;

function createRandom(seed) {
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), {
    seed,
    numRuns: 1,
  });
  const getIntegerBelow = limit => numbers.next().value % limit;
  return {
    getIntegerBelow,
    /** Undefined when `collection` is empty. */
    pickItem(collection) {
      const items = Object.values(collection);
      return items[getIntegerBelow(items.length)];
    },
    waitUpTo: maxDelayMs =>
      new Promise(resolve => setTimeout(resolve, getIntegerBelow(maxDelayMs))),
  };
}

/** Runs Jest's fake timers until `task` and the writes that follow it end. */
export async function runUntilIdle(task) {
  const settlement = Promise.allSettled([task]);
  await flushPromises();
  while (jest.getTimerCount() > 0) {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
  await settlement;
  return task;
}

/** A phone whose storage operations take a random time, so that they interleave. */
export async function createSimulation(seed) {
  const random = createRandom(seed);
  const device = await runUntilIdle(launchCaptureApp());
  const {faults, files, keyValueStore, mediaPicker} = device;
  const {createPickedFile, pickDocument, pickPhoto} = mediaPicker;
  pickPhoto.mockResolvedValue(createPickedFile('photo.jpg'));
  pickDocument.mockResolvedValue(createPickedFile('music-short.wav'));

  for (const injector of [faults.reads, faults.writes]) {
    const {beginOperation} = injector;
    injector.beginOperation = () =>
      random.waitUpTo(MAX_LATENCY_MS).then(beginOperation);
  }
  const {setMany} = keyValueStore;
  keyValueStore.setMany = async entries => {
    if ((await files.getFreeBytes()) === 0) {
      throw new Error('SQLITE_FULL');
    }
    return setMany(entries);
  };

  const faultSetups = {
    none() {},
    oneFailedWrite: () => faults.writes.failNth(1 + random.getIntegerBelow(6)),
    failingWrites: () => faults.writes.failFrom(1 + random.getIntegerBelow(8)),
    nearlyFullDisk: () =>
      files.setFreeBytes(
        FREE_SPACE_MARGIN_BYTES + random.getIntegerBelow(200_000),
      ),
    fullDisk: () => files.setFreeBytes(0),
  };

  const simulation = {
    device,
    random,
    app: undefined,
    setFault(faultName) {
      faults.writes.clearFaults();
      files.setFreeBytes(DEFAULT_FREE_BYTES);
      faultSetups[faultName]();
    },
    /** After `failingWrites`, this is a crash at the first write that failed. */
    async restartApp() {
      simulation.setFault('none');
      simulation.app = await runUntilIdle(device.launchApp());
    },
  };
  await simulation.restartApp();
  return simulation;
}

import difference from 'lodash/difference';
import range from 'lodash/range';
import times from 'lodash/times';
import {findOrphanedVideos} from '../../../src/core/media';
import {readStoredState} from '../../support/storedState';
import {createExpectations} from './expectations';
import {LIBRARY_EDITS} from './libraryEdits';
import {MOVE_EDITS} from './moveEdits';
import {createSimulation, runUntilIdle} from './simulation';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

const SEEDS = range(Number(process.env.STRESS_SEED_COUNT ?? 2));
const ROUND_COUNT = 250;
const EDITS_PER_ROUND = 4;
const ROUNDS_PER_RESTART = 4;
const EDITS = [...MOVE_EDITS, ...LIBRARY_EDITS];
const WRITE_FAULTS = ['oneFailedWrite', 'failingWrites'];
const FAULTS = ['none', 'none', 'nearlyFullDisk', 'fullDisk', ...WRITE_FAULTS];
/** ENOENT is a frame request for a video that another edit has deleted. */
const EXPECTED_ERROR =
  /Injected failure|StorageFullError|MoveLimitError|ENOENT/;

/** Scans the JSON, so that it does not share a mistake with `findReferencedPaths`. */
function listReferencedPaths(state) {
  const json = JSON.stringify(state).replaceAll('data-media=\\"', 'media/');
  return json.match(/(media|recordings)\/[\w.-]+/g) ?? [];
}

function listPaths({device}, pattern) {
  return device.files.listAllPaths().filter(path => pattern.test(path));
}

/** The edits of one round overlap, and share a move so that they conflict. */
function runRound({app, device, random}, expectations) {
  const {moves, moveDrafts} = app.store.getState();
  const moveId = random.pickItem({...moves, ...moveDrafts})?.id;

  async function runEdit() {
    await random.waitUpTo(100);
    const state = app.store.getState();
    try {
      await random.pickItem(EDITS)({
        ...app,
        device,
        random,
        expectations,
        moveId,
        move: state.moves[moveId],
        draft: state.moveDrafts[moveId],
      });
    } catch (error) {
      if (!EXPECTED_ERROR.test(String(error))) {
        throw error;
      }
    }
  }
  return runUntilIdle(Promise.all(times(EDITS_PER_ROUND, runEdit)));
}

async function expectNothingLost({app, device}, expectations) {
  const storedState = await runUntilIdle(readStoredState(device));
  const paths = device.files.listAllPaths();
  const referencedPaths = listReferencedPaths([
    storedState,
    app.store.getState(),
  ]);

  expect({
    lostEdits: expectations.findLostEdits(storedState),
    lostDeletions: expectations.findLostDeletions(storedState),
    lostVideos: difference([...expectations.videoPaths], paths),
    missingFiles: difference(referencedPaths, paths),
  }).toEqual({
    lostEdits: [],
    lostDeletions: [],
    lostVideos: [],
    missingFiles: [],
  });
}

async function expectCleanRestart(simulation) {
  const {keyValueStore} = simulation.device;
  const storedState = await runUntilIdle(readStoredState({keyValueStore}));

  await simulation.restartApp();

  const {store} = simulation.app;
  const offeredVideos = await runUntilIdle(
    store.dispatch(findOrphanedVideos()),
  );
  expect(store.getState()).toMatchObject(storedState);
  expect(listPaths(simulation, /^staging/)).toEqual([]);
  expect(offeredVideos.map(({path}) => path).sort()).toEqual(
    difference(
      listPaths(simulation, /\.mp4$/),
      listReferencedPaths(storedState),
    ),
  );
}

/** iOS restores the files from a backup, but not the database. */
async function restoreFromBackup(simulation) {
  await simulation.restartApp();
  await runUntilIdle(simulation.app.persistence.saveSnapshot());
  simulation.device.keyValueStore.entries.clear();
  await simulation.restartApp();
}

test.each(SEEDS)(
  '1,000 random edits survive failed writes, a full disk and restarts (seed %i)',
  async seed => {
    const simulation = await createSimulation(seed);
    const expectations = createExpectations();
    const {random} = simulation;

    for (let round = 0; round < ROUND_COUNT; round++) {
      const fault = random.pickItem(FAULTS);
      const stagedPaths = listPaths(simulation, /^staging/);
      simulation.setFault(fault);

      await runRound(simulation, expectations);

      await expectNothingLost(simulation, expectations);
      // A write fault can also fail the cleanup, which the next launch repeats.
      if (!WRITE_FAULTS.includes(fault)) {
        expect(listPaths(simulation, /^staging/)).toEqual(stagedPaths);
      }
      if (random.getIntegerBelow(ROUNDS_PER_RESTART) === 0) {
        await expectCleanRestart(simulation);
      }
    }
    await restoreFromBackup(simulation);
    await expectNothingLost(simulation, expectations);
  },
);

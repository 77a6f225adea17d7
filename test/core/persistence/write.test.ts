import {addRecords, deleteMove} from '../../../src/core/actions';
import {
  commitAction,
  confirmSaved,
  StorageFullError,
} from '../../../src/core/persistence/confirmSaved';
import {saveMoveDraft} from '../../../src/core/slices/moveDrafts.slice';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {saveSet} from '../../../src/core/slices/sets.slice';
import {updateSettings} from '../../../src/core/slices/settings.slice';
import {saveWorkbook} from '../../../src/core/slices/workbooks.slice';
import {buildMove, buildSet} from '../../support/records';
import {readStoredState} from '../../support/storedState';
import {createDevice, flushPromises} from './device';

jest.useFakeTimers();

const move = buildMove();
const moveKey = `moves/${move.id}`;
const buildWorkbook = html => ({
  id: 'routine',
  html,
  updatedAt: move.updatedAt,
});

let device;
let app;

beforeEach(async () => {
  device = createDevice();
  app = await device.launchApp();
});

describe('a write', () => {
  test('happens without being requested', async () => {
    app.store.dispatch(saveMove(move));
    await jest.advanceTimersByTimeAsync(100);

    const stored = await readStoredState(device);
    expect(stored.moves).toEqual({[move.id]: move});
  });

  test('holds only the edited record and the header', async () => {
    const moves = [move, ...Array.from({length: 50}, () => buildMove())];
    await app.saveActions(
      addRecords({moves, sets: [], routines: [], workbooks: []}),
    );
    await app.saveActions(saveMove({...move, name: 'Jack'}));

    const batch = device.keyValueStore.batches.at(-1);
    expect(Object.keys(batch)).toEqual(['header', moveKey]);
  });

  test('holds a deletion and its cascade in one batch', async () => {
    const set = buildSet({items: [{id: 'item', moveId: move.id}]});
    await app.saveActions(saveMove(move), saveSet(set));
    await app.saveActions(deleteMove(move.id));

    expect(device.keyValueStore.batches.at(-1)).toMatchObject({
      [moveKey]: 'deleted',
      [`sets/${set.id}`]: JSON.stringify({...set, items: []}),
    });
  });

  test('does not follow a launch without edits', async () => {
    await app.saveActions(saveMove(move));
    const writeCount = device.keyValueStore.writes.getCount();
    await device.launchApp();
    await jest.advanceTimersByTimeAsync(100);

    expect(device.keyValueStore.writes.getCount()).toBe(writeCount);
  });

  test('leaves a tombstone that the next launch removes', async () => {
    await app.saveActions(saveMove(move));
    await app.saveActions(deleteMove(move.id));

    expect((await device.loadState()).moves).toEqual({});
    expect(device.keyValueStore.entries.has(moveKey)).toBe(false);
  });
});

describe('a large record', () => {
  test('is stored in values under 1 MB', async () => {
    await app.saveActions(saveWorkbook(buildWorkbook('踊'.repeat(1_000_000))));

    const values = [...device.keyValueStore.entries.values()];
    const sizes = values.map(value => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });

  test.each(['', 'x'])(
    'keeps emoji through UTF-8 with prefix "%s"',
    async prefix => {
      const html = prefix + '💃'.repeat(300_000);
      await app.saveActions(saveWorkbook(buildWorkbook(html)));
      const {entries} = device.keyValueStore;
      entries.forEach((value, key) =>
        entries.set(key, Buffer.from(value).toString()),
      );

      expect((await device.loadState()).workbooks.routine.html).toBe(html);
    },
  );

  test('leaves no chunks after it shrinks in a later launch', async () => {
    await app.saveActions(saveWorkbook(buildWorkbook('x'.repeat(600_000))));
    const relaunched = await device.launchApp();
    await relaunched.saveActions(saveWorkbook(buildWorkbook('short')));
    await device.launchApp();

    expect(await device.keyValueStore.getAllKeys()).toEqual([
      'header',
      'settings',
      'workbooks/routine',
    ]);
  });
});

describe('a failed write', () => {
  beforeEach(() => {
    device.keyValueStore.writes.failAll();
    app.store.dispatch(saveMove(move));
  });

  test('rejects confirmSaved', async () => {
    await expect(app.store.dispatch(confirmSaved())).rejects.toThrow(
      'Injected',
    );
  });

  test('is a StorageFullError on a full disk', async () => {
    device.files.setFreeBytes(0);

    await expect(app.store.dispatch(confirmSaved())).rejects.toThrow(
      StorageFullError,
    );
  });

  test('is reported until a retry succeeds', async () => {
    const reportedErrors = [];
    app.persistence.subscribeToWriteError(() =>
      reportedErrors.push(app.persistence.getWriteError()),
    );
    await jest.advanceTimersByTimeAsync(100);
    device.keyValueStore.writes.clearFaults();
    await app.persistence.confirmSaved();

    expect(reportedErrors).toEqual([expect.any(Error), null]);
  });

  test('is included in the next write', async () => {
    await jest.advanceTimersByTimeAsync(100);
    device.keyValueStore.writes.clearFaults();
    await app.saveActions(updateSettings({clickEnabled: true}));

    expect((await device.loadState()).moves).toEqual({[move.id]: move});
  });
});

describe('commitAction', () => {
  beforeEach(() => app.saveActions(saveMoveDraft(move)));

  test('resolves with the action applied and stored', async () => {
    await app.store.dispatch(commitAction(saveMove(move)));

    expect(app.store.getState().moves).toEqual({[move.id]: move});
    expect((await device.loadState()).moves).toEqual({[move.id]: move});
  });

  test('leaves the state unchanged when the write fails', async () => {
    const stateBefore = app.store.getState();
    device.keyValueStore.writes.failAll();

    await expect(
      app.store.dispatch(commitAction(saveMove(move))),
    ).rejects.toThrow();
    expect(app.store.getState()).toBe(stateBefore);
  });

  test('keeps an edit made during a write that fails', async () => {
    const resumeWrites = device.keyValueStore.writes.pauseAll();
    device.keyValueStore.writes.failNth(1);
    const commit = app.store.dispatch(commitAction(saveMove(move)));
    await flushPromises();
    app.store.dispatch(updateSettings({clickEnabled: true}));
    resumeWrites();

    await expect(commit).rejects.toThrow();
    expect(app.store.getState().settings.clickEnabled).toBe(true);
  });

  test('is not reverted by the write of a concurrent edit', async () => {
    const resumeWrites = device.keyValueStore.writes.pauseAll();
    app.store.dispatch(commitAction(saveMove(move)));
    await flushPromises();
    app.store.dispatch(updateSettings({clickEnabled: true}));
    await jest.advanceTimersByTimeAsync(100);
    resumeWrites();
    await flushPromises();

    expect(await readStoredState(device)).toMatchObject({
      moves: {[move.id]: move},
      settings: {clickEnabled: true},
    });
  });
});

import {deleteMove} from '../../../src/core/actions';
import {findOrphanedVideos} from '../../../src/core/media';
import {
  recoverLibrary,
  RECOVERY_READ_TIMEOUT_MS,
} from '../../../src/core/persistence/recoverLibrary';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {saveSet} from '../../../src/core/slices/sets.slice';
import {buildMove, buildSet} from '../../support/records';
import {createDevice} from './device';

jest.useFakeTimers();

const firstMove = buildMove();
const secondMove = buildMove();
const set = buildSet({items: [{id: 'item', moveId: firstMove.id}]});
const snapshotMoves = {[firstMove.id]: firstMove, [secondMove.id]: secondMove};

let device;
let app;

function damageFirstMove() {
  device.keyValueStore.entries.set(`moves/${firstMove.id}`, '{"id":');
}

async function recoverState(options) {
  await recoverLibrary(device.services, options);
  return device.loadState();
}

async function readArchives() {
  const entries = await device.files.listFiles('damaged');
  return entries.map(({path}) => device.files.readBytes(path).toString());
}

beforeEach(async () => {
  device = createDevice();
  app = await device.launchApp();
  await app.saveActions(
    saveMove(firstMove),
    saveMove(secondMove),
    saveSet(set),
  );
  await app.persistence.saveSnapshot();
});

describe('a damaged library', () => {
  test('gets the damaged record from the snapshot', async () => {
    damageFirstMove();

    expect((await recoverState()).moves).toEqual(snapshotMoves);
  });

  test('keeps an edit made after the snapshot', async () => {
    await app.saveActions(saveMove({...secondMove, name: 'Renamed'}));
    damageFirstMove();

    expect((await recoverState()).moves[secondMove.id].name).toBe('Renamed');
  });

  test('keeps a deletion made after the snapshot', async () => {
    await app.saveActions(deleteMove(secondMove.id));
    await device.launchApp();
    damageFirstMove();

    expect((await recoverState()).moves).toEqual({[firstMove.id]: firstMove});
  });

  test('is archived as it was found', async () => {
    damageFirstMove();
    const entries = Object.fromEntries(device.keyValueStore.entries);
    await recoverState();

    expect(await readArchives()).toEqual([JSON.stringify(entries)]);
  });

  test('is unchanged when it cannot be archived', async () => {
    damageFirstMove();
    const entries = new Map(device.keyValueStore.entries);
    device.files.setFreeBytes(0);

    await expect(recoverLibrary(device.services)).rejects.toThrow('ENOSPC');
    expect(device.keyValueStore.entries).toEqual(entries);
  });
});

describe('a damaged library without a snapshot', () => {
  beforeEach(async () => {
    damageFirstMove();
    await device.files.deletePath('snapshots');
  });

  test('keeps every readable record', async () => {
    const {moves} = await recoverState({isSnapshotOptional: true});

    expect(moves).toEqual({[secondMove.id]: secondMove});
  });

  test('drops references to the lost record', async () => {
    const {sets} = await recoverState({isSnapshotOptional: true});

    expect(sets[set.id].items).toEqual([]);
  });

  test('is not recovered when a snapshot was expected', async () => {
    await expect(recoverLibrary(device.services)).rejects.toThrow('snapshot');
  });
});

describe('an empty store beside a damaged snapshot', () => {
  beforeEach(() => {
    device.files.writeBytes('snapshots/9.json', '{"vers');
    device.keyValueStore.entries.clear();
  });

  test('is restored from the previous snapshot', async () => {
    expect((await recoverState()).moves).toEqual(snapshotMoves);
  });

  test('has that snapshot archived', async () => {
    await recoverState();

    expect(await readArchives()).toContain('{"vers');
  });
});

describe('an unreadable database', () => {
  test('is restored from the snapshot', async () => {
    device.keyValueStore.reads.failAll();

    expect((await recoverState()).moves).toEqual(snapshotMoves);
  });

  test('is replaced, not overwritten, when its read times out', async () => {
    const entries = new Map(device.keyValueStore.entries);
    device.keyValueStore.reads.pauseAll();
    const recovery = recoverLibrary(device.services);
    await jest.advanceTimersByTimeAsync(RECOVERY_READ_TIMEOUT_MS);
    await recovery;

    expect(device.keyValueStore.replacedDatabases).toEqual([entries]);
  });

  test('offers its videos back after starting empty', async () => {
    await device.files.deletePath('snapshots');
    device.files.writeBytes('media/clip.mp4', 'bytes');
    device.keyValueStore.reads.failAll();

    await recoverLibrary(device.services, {isSnapshotOptional: true});

    const {store} = await device.launchApp();
    expect(await store.dispatch(findOrphanedVideos())).toMatchObject([
      {path: 'media/clip.mp4'},
    ]);
  });

  test('is not replaced when an expected snapshot is missing', async () => {
    await device.files.deletePath('snapshots');
    device.keyValueStore.reads.failAll();

    await expect(recoverLibrary(device.services)).rejects.toThrow('snapshot');
    expect(device.keyValueStore.replacedDatabases).toEqual([]);
  });
});

test('a library from a newer version is restored from the snapshot', async () => {
  device.keyValueStore.entries.set('header', '{"version":999}');

  expect((await recoverState()).moves).toEqual(snapshotMoves);
});

test('a library that reads correctly again is left as it is', async () => {
  const writeCount = device.keyValueStore.writes.getCount();
  await recoverLibrary(device.services);

  expect(device.keyValueStore.writes.getCount()).toBe(writeCount);
});

import {deleteMove} from '../../../src/core/actions';
import {openLibrary} from '../../../src/core/persistence/openLibrary';
import {cacheEntitlement} from '../../../src/core/slices/entitlement.slice';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {savePractice} from '../../../src/core/slices/practices.slice';
import {saveRoutine} from '../../../src/core/slices/routines.slice';
import {buildMove, buildPractice, buildRoutine} from '../../support/records';
import {readStoredState} from '../../support/storedState';
import {createDevice} from './device';

const move = buildMove();
const entitlement = {
  isPro: true,
  plan: 'annual',
  expiresAt: '2099-01-01',
} as const;

let device;
let app;

const readSnapshotFile = revision =>
  JSON.parse(device.files.readBytes(`snapshots/${revision}.json`));

beforeEach(async () => {
  device = createDevice();
  app = await device.launchApp();
  app.store.dispatch(saveMove(move));
  await app.persistence.saveSnapshot();
});

describe('saveSnapshot', () => {
  test('keeps the last three', async () => {
    for (let index = 0; index < 10; index++) {
      app.store.dispatch(saveMove(buildMove()));
      await app.persistence.saveSnapshot();
    }

    expect(device.files.listAllPaths()).toEqual([
      'snapshots/10.json',
      'snapshots/11.json',
      'snapshots/9.json',
    ]);
  });

  test('writes nothing when only the entitlement changed', async () => {
    app.store.dispatch(cacheEntitlement(entitlement));
    await app.persistence.saveSnapshot();

    expect(device.files.listAllPaths()).toEqual(['snapshots/1.json']);
  });

  test('includes a change from a launch that crashed', async () => {
    await app.saveActions(deleteMove(move.id));
    await (await device.launchApp()).persistence.saveSnapshot();

    expect(readSnapshotFile(2).state.moves).toEqual({});
  });

  test('omits health readings', async () => {
    const practice = buildPractice();
    app.store.dispatch(savePractice({...practice, health: {avgHr: 140}}));
    await app.persistence.saveSnapshot();

    expect(readSnapshotFile(2).state.practices).toEqual({
      [practice.id]: practice,
    });
  });

  test('leaves no partial file on a full disk', async () => {
    app.store.dispatch(saveMove(buildMove()));
    device.files.setFreeBytes(10);

    await expect(app.persistence.saveSnapshot()).rejects.toThrow('ENOSPC');
    expect(device.files.listAllPaths()).toEqual(['snapshots/1.json']);
  });
});

describe('an empty store beside a snapshot', () => {
  async function restoreBackup() {
    await app.persistence.saveSnapshot();
    device.keyValueStore.entries.clear();
    return device.loadState();
  }

  test('is restored and stored again', async () => {
    await restoreBackup();

    expect((await readStoredState(device)).moves).toEqual({
      [move.id]: move,
    });
  });

  test('ignores an entitlement that was added to the file', async () => {
    const snapshot = readSnapshotFile(1);
    snapshot.state.entitlement = entitlement;
    device.files.writeBytes('snapshots/1.json', JSON.stringify(snapshot));

    expect((await restoreBackup()).entitlement.isPro).toBe(false);
  });

  test('keeps a move whose media is gone, without its cover', async () => {
    const filmedMove = buildMove({videoPath: 'media/gone.mp4'});
    app.store.dispatch(saveMove({...filmedMove, coverPath: 'media/gone.jpg'}));

    expect((await restoreBackup()).moves[filmedMove.id]).toEqual(filmedMove);
  });

  test('makes a routine silent when its music is gone', async () => {
    const routine = buildRoutine();
    app.store.dispatch(
      saveRoutine({...routine, musicPath: 'media/gone.m4a', musicName: 'Mix'}),
    );

    expect((await restoreBackup()).routines[routine.id]).toEqual(routine);
  });

  test.each([
    ['damaged', '{"version":1,"sta'],
    ['newerVersion', '{"version":999}'],
  ])(
    'fails with reason %s for such a newest snapshot',
    async (reason, json) => {
      device.files.writeBytes('snapshots/2.json', json);
      device.keyValueStore.entries.clear();

      expect(await openLibrary(device.services)).toMatchObject({reason});
    },
  );

  test('fails with reason unwritable when it cannot be stored', async () => {
    device.keyValueStore.entries.clear();
    device.keyValueStore.writes.failAll();

    expect(await openLibrary(device.services)).toMatchObject({
      reason: 'unwritable',
    });
  });
});

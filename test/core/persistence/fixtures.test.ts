import entries from '../../fixtures/storedLibrary/version1.entries.json';
import snapshot from '../../fixtures/storedLibrary/version1.snapshot.json';
import {findReferencedPaths} from '../../../src/core/media/references';
import {INITIAL_STATE} from '../../../src/core/persistence/format';
import {createDevice} from './device';

describe('format version 1', () => {
  test('opens whole from the key-value store', async () => {
    const device = createDevice();
    await device.keyValueStore.setMany(entries);

    expect(await device.loadState()).toMatchObject({
      ...snapshot.state,
      entitlement: {isPro: true, plan: 'annual'},
    });
  });

  test('opens whole from a snapshot', async () => {
    const device = createDevice();
    device.files.writeBytes('snapshots/42.json', JSON.stringify(snapshot));
    for (const path of findReferencedPaths({
      ...INITIAL_STATE,
      ...snapshot.state,
    })) {
      device.files.writeBytes(path, 'media');
    }

    expect(await device.loadState()).toMatchObject(snapshot.state);
  });
});

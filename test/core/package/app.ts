import {addRecords} from '../../../src/core/actions';
import {exportPackage} from '../../../src/core/package/exportPackage';
import {importPackage} from '../../../src/core/package/importPackage';
import {closePackage, openPackage} from '../../../src/core/package/openPackage';
import {collectItems} from '../../../src/domain/package/collectItems';
import {readMediaFixture, writeSharedFiles} from '../../support/packageFiles';
import {createFakeArchive} from '../../support/services/archive';
import {createFaults} from '../../support/services/faults';
import {createFakeVideoInspector} from '../../support/services/videoInspector';
import {createFakeVideoTrimmer} from '../../support/services/videoTrimmer';
import {SHARED_ITEMS} from '../../support/sharedRoutine';
import {createDevice} from '../persistence/device';

export async function launchRecipient() {
  const faults = createFaults();
  const device = createDevice(faults);
  const {files} = device;
  const services = Object.assign(device.services, {
    archive: createFakeArchive(files),
    videoInspector: createFakeVideoInspector(files),
    videoTrimmer: createFakeVideoTrimmer(files),
  });
  services.videoInspector.extractFrame.mockImplementation(
    async (_request, path) =>
      files.writeBytes(path, readMediaFixture('photo.jpg')),
  );
  const {store, saveActions} = await device.launchApp();

  function exportItem(type, id, options) {
    const items = collectItems(store.getState(), type, id);
    return store.dispatch(exportPackage({type, items}, options));
  }

  async function exportBytes(type, id) {
    return files.readBytes((await exportItem(type, id)).path);
  }

  function openBytes(bytes) {
    return store.dispatch(openPackage(files.addExternalFile('shared', bytes)));
  }

  async function importBytes(bytes, options) {
    const openedPackage = await openBytes(bytes);
    return store
      .dispatch(importPackage(openedPackage, options))
      .finally(() => store.dispatch(closePackage(openedPackage)));
  }

  return {
    ...services,
    ...device,
    ...store,
    faults,
    saveActions,
    exportItem,
    exportBytes,
    openBytes,
    importBytes,
  };
}

export async function launchSender(itemOverrides = {}) {
  const app = await launchRecipient();
  writeSharedFiles(app.files);
  await app.saveActions(addRecords({...SHARED_ITEMS, ...itemOverrides}));
  return app;
}

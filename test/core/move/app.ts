import {importClips} from '../../../src/core/move/importClips';
import {createFakeCamera} from '../../support/services/camera';
import {createFaults} from '../../support/services/faults';
import {createFakeMediaPicker} from '../../support/services/mediaPicker';
import {createFakeVideoInspector} from '../../support/services/videoInspector';
import {createDevice} from '../persistence/device';

/** A launched app on a device with a camera, pickers and a decoder. */
export async function launchCaptureApp() {
  const faults = createFaults();
  const device = createDevice(faults);
  const services = Object.assign(device.services, {
    camera: createFakeCamera(device.files),
    mediaPicker: createFakeMediaPicker(device.files),
    videoInspector: createFakeVideoInspector(device.files),
  });
  const {store, saveActions} = await device.launchApp();

  /** Resolves to the final state of each clip. */
  async function importVideos(videos, options = {}) {
    const states = [];
    await store.dispatch(
      importClips(videos, {
        maxCount: Infinity,
        onStateChange: (index, state) => {
          states[index] = state;
        },
        ...options,
      }),
    );
    return states;
  }

  async function importFixture(fixtureName = 'clip-120bpm.mp4') {
    const [state] = await importVideos([
      services.mediaPicker.createPickedFile(fixtureName),
    ]);
    await saveActions();
    return store.getState().moveDrafts[state.draftId];
  }

  return {
    ...services,
    ...device,
    ...store,
    faults,
    saveActions,
    importVideos,
    importFixture,
  };
}

import {readFileSync} from 'node:fs';
import {getDetectionStatus} from '../../../src/core/beat';
import {openLibrary} from '../../../src/core/persistence/openLibrary';
import {saveMoveDraft} from '../../../src/core/slices/moveDrafts.slice';
import {ANALYSIS_SAMPLE_RATE} from '../../../src/domain/beat/constants';
import {getMediaFixturePath} from '../../e2e/support/fixturePaths';
import {buildMove, createTestId} from '../../support/records';
import {createTestServices} from '../../support/services';

/** A decaying low tone on each beat, at 120 BPM. */
export function createDrumTrack(durationSeconds = 8) {
  return Float32Array.from(
    {length: durationSeconds * ANALYSIS_SAMPLE_RATE},
    (_value, index) => {
      const seconds = (index / ANALYSIS_SAMPLE_RATE) % 0.5;
      return Math.cos(2 * Math.PI * 90 * seconds) * Math.exp(-30 * seconds);
    },
  );
}

export async function openTestLibrary() {
  const services = createTestServices();
  const {decodeChannels} = services.audioDecoder;
  decodeChannels.mockImplementation(async () => [createDrumTrack()]);
  const {store} = await openLibrary(services);

  async function storeMedia(
    bytes = readFileSync(getMediaFixturePath('clip.m4v')),
  ) {
    const path = `media/${createTestId()}.mp4`;
    await services.files.writeFile(path, bytes.toString('base64'), 'base64');
    return path;
  }

  async function addDraft(fields = {}) {
    const draft = buildMove({
      videoPath: await storeMedia(),
      countSource: 'default',
      ...fields,
    });
    store.dispatch(saveMoveDraft(draft));
    return {draft, owner: {ownerType: 'moveDraft', ownerId: draft.id}};
  }

  return {
    store,
    files: services.files,
    decodeChannels,
    storeMedia,
    addDraft,
    getStatus: owner => store.dispatch(getDetectionStatus(owner)),
    waitForJobs: () =>
      store.dispatch((_dispatch, _getState, {soundJobs}) =>
        soundJobs.enqueueTask(async () => {}),
      ),
    /** Dispatches `action` while the next file is being decoded. */
    dispatchDuringDecode: action =>
      decodeChannels.mockImplementationOnce(async () => {
        store.dispatch(action);
        return [createDrumTrack()];
      }),
  };
}

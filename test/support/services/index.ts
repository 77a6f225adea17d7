import {createTestId} from '../records';
import {createFakeAudio} from './audio';
import {createFakeAudioDecoder} from './audioDecoder';
import {createLocalBilling} from './billing';
import {createFakeCamera} from './camera';
import {createFakeClipboard} from './clipboard';
import {createFakeDragList} from './dragList';
import {createFakeExternalLinks} from './externalLinks';
import {createMemoryFiles} from './files';
import {createFakeHtmlView} from './htmlView';
import {createMemoryKeyValueStore} from './keyValueStore';
import {createFakeMediaPicker} from './mediaPicker';
import {createFakeNetwork} from './network';
import {createFakePdf} from './pdf';
import {createFakePermissions} from './permissions';
import {createFakeShare} from './share';
import {createFakeVideoInspector} from './videoInspector';

/** In-memory services. They import no React Native, so Node tests can use them. */
export function createTestServices() {
  const files = createMemoryFiles();
  return {
    audio: createFakeAudio(),
    audioDecoder: createFakeAudioDecoder(),
    billing: createLocalBilling(),
    camera: createFakeCamera(files),
    clipboard: createFakeClipboard(),
    createId: createTestId,
    dragList: createFakeDragList(),
    externalLinks: createFakeExternalLinks(),
    files,
    Gradient: 'Gradient',
    htmlView: createFakeHtmlView(),
    keyValueStore: createMemoryKeyValueStore(),
    mediaPicker: createFakeMediaPicker(files),
    network: createFakeNetwork(),
    pdf: createFakePdf(files),
    permissions: createFakePermissions(),
    share: createFakeShare(files),
    videoInspector: createFakeVideoInspector(files),
    wakeLock: {acquireWakeLock: jest.fn(() => jest.fn())},
  };
}

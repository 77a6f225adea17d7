import {createTestId} from '../records';
import {createFakeArchive} from './archive';
import {createFakeAudio} from './audio';
import {createFakeAudioDecoder} from './audioDecoder';
import {createLocalBilling} from './billing';
import {createFakeCamera} from './camera';
import {createFakeClipboard} from './clipboard';
import {createFakeDatePicker} from './datePicker';
import {createFakeDragList} from './dragList';
import {createFakeExternalDisplay} from './externalDisplay';
import {createFakeExternalLinks} from './externalLinks';
import {createMemoryFiles} from './files';
import {createFakeHandTracking} from './handTracking';
import {createFakeHealth} from './health';
import {createFakeHtmlView} from './htmlView';
import {createFakeIncomingFiles} from './incomingFiles';
import {createMemoryKeyValueStore} from './keyValueStore';
import {createFakeMediaPicker} from './mediaPicker';
import {createFakeNetwork} from './network';
import {createFakePdf} from './pdf';
import {createFakePermissions} from './permissions';
import {createFakeShare} from './share';
import {createFakeVideoInspector} from './videoInspector';
import {createFakeVideoTrimmer} from './videoTrimmer';
import {createFakeViewCapture} from './viewCapture';
import {createFakeVoice} from './voice';

/** In-memory services. They import no React Native, so Node tests can use them. */
export function createTestServices() {
  const files = createMemoryFiles();
  return {
    archive: createFakeArchive(files),
    audio: createFakeAudio(),
    audioDecoder: createFakeAudioDecoder(),
    billing: createLocalBilling(),
    camera: createFakeCamera(files),
    clipboard: createFakeClipboard(),
    createId: createTestId,
    datePicker: createFakeDatePicker(),
    dragList: createFakeDragList(),
    externalDisplay: createFakeExternalDisplay(),
    externalLinks: createFakeExternalLinks(),
    files,
    Gradient: 'Gradient',
    handTracking: createFakeHandTracking(),
    health: createFakeHealth(),
    htmlView: createFakeHtmlView(),
    incomingFiles: createFakeIncomingFiles(),
    keyValueStore: createMemoryKeyValueStore(),
    mediaPicker: createFakeMediaPicker(files),
    network: createFakeNetwork(),
    pdf: createFakePdf(files),
    permissions: createFakePermissions(),
    share: createFakeShare(files),
    videoInspector: createFakeVideoInspector(files),
    videoTrimmer: createFakeVideoTrimmer(files),
    viewCapture: createFakeViewCapture(files),
    voice: createFakeVoice(),
    wakeLock: {acquireWakeLock: jest.fn(() => jest.fn())},
  };
}

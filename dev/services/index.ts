import type {Services} from '../../src/services';
import {getConditions} from '../deviceConditions';
import {INSTALL_NAME} from '../install';
import {createBrowserArchive} from './archive';
import {createBrowserAudio} from './audio';
import {createBrowserAudioDecoder} from './audioDecoder';
import {browserBilling} from './billing';
import {createBrowserCamera} from './camera';
import {createBrowserClipboard} from './clipboard';
import {createBrowserDatePicker} from './datePicker';
import {createBrowserDragList} from './dragList';
import {createBrowserExternalDisplay} from './externalDisplay';
import {createBrowserExternalLinks} from './externalLinks';
import {createBrowserFiles} from './files';
import {BrowserGradient} from './gradient';
import {createBrowserHandTracking} from './handTracking';
import {createBrowserHealth} from './health';
import {createBrowserHtmlView} from './htmlView';
import {createBrowserIncomingFiles} from './incomingFiles';
import {createBrowserKeyValueStore} from './keyValueStore';
import {browserMediaPicker} from './mediaPicker';
import {browserNetwork} from './network';
import {createBrowserPdf} from './pdf';
import {browserPermissions} from './permissions';
import {createBrowserShare} from './share';
import {createBrowserVideoInspector} from './videoInspector';
import {createBrowserVideoTrimmer} from './videoTrimmer';
import {createBrowserViewCapture} from './viewCapture';
import {createBrowserVoice} from './voice';
import {browserWakeLock} from './wakeLock';

const STORAGE_OPTIONS = {
  installName: INSTALL_NAME,
  isDiskFull: () => getConditions().isDiskFull,
  areWritesFailing: () => getConditions().areWritesFailing,
};

export async function createBrowserServices(): Promise<Services> {
  const files = await createBrowserFiles(STORAGE_OPTIONS);
  return {
    archive: createBrowserArchive(files),
    audio: createBrowserAudio(),
    audioDecoder: createBrowserAudioDecoder(files),
    billing: browserBilling,
    camera: createBrowserCamera(files),
    clipboard: createBrowserClipboard(),
    createId: () => crypto.randomUUID(),
    datePicker: createBrowserDatePicker(),
    dragList: createBrowserDragList(),
    externalDisplay: createBrowserExternalDisplay(),
    externalLinks: createBrowserExternalLinks(),
    files,
    Gradient: BrowserGradient,
    handTracking: createBrowserHandTracking(),
    health: createBrowserHealth(),
    htmlView: createBrowserHtmlView(),
    incomingFiles: createBrowserIncomingFiles(),
    keyValueStore: createBrowserKeyValueStore(STORAGE_OPTIONS),
    mediaPicker: browserMediaPicker,
    network: browserNetwork,
    pdf: createBrowserPdf(files),
    permissions: browserPermissions,
    share: createBrowserShare(files),
    videoInspector: createBrowserVideoInspector(files),
    videoTrimmer: createBrowserVideoTrimmer(files),
    viewCapture: createBrowserViewCapture(files),
    voice: createBrowserVoice(),
    wakeLock: browserWakeLock,
  };
}

import type {Services} from '../../src/services';
import {getConditions} from '../deviceConditions';
import {INSTALL_NAME} from '../install';
import {createBrowserAudio} from './audio';
import {createBrowserAudioDecoder} from './audioDecoder';
import {browserBilling} from './billing';
import {createBrowserCamera} from './camera';
import {createBrowserClipboard} from './clipboard';
import {createBrowserDragList} from './dragList';
import {createBrowserExternalLinks} from './externalLinks';
import {createBrowserFiles} from './files';
import {BrowserGradient} from './gradient';
import {createBrowserHtmlView} from './htmlView';
import {createBrowserKeyValueStore} from './keyValueStore';
import {createBrowserMediaPicker} from './mediaPicker';
import {browserNetwork} from './network';
import {createBrowserPdf} from './pdf';
import {browserPermissions} from './permissions';
import {createBrowserShare} from './share';
import {createBrowserVideoInspector} from './videoInspector';
import {browserWakeLock} from './wakeLock';

const STORAGE_OPTIONS = {
  installName: INSTALL_NAME,
  isDiskFull: () => getConditions().isDiskFull,
  areWritesFailing: () => getConditions().areWritesFailing,
};

export async function createBrowserServices(): Promise<Services> {
  const files = await createBrowserFiles(STORAGE_OPTIONS);
  return {
    audio: createBrowserAudio(),
    audioDecoder: createBrowserAudioDecoder(files),
    billing: browserBilling,
    camera: createBrowserCamera(files),
    clipboard: createBrowserClipboard(),
    createId: () => crypto.randomUUID(),
    dragList: createBrowserDragList(),
    externalLinks: createBrowserExternalLinks(),
    files,
    Gradient: BrowserGradient,
    htmlView: createBrowserHtmlView(),
    keyValueStore: createBrowserKeyValueStore(STORAGE_OPTIONS),
    mediaPicker: createBrowserMediaPicker(files),
    network: browserNetwork,
    pdf: createBrowserPdf(files),
    permissions: browserPermissions,
    share: createBrowserShare(files),
    videoInspector: createBrowserVideoInspector(files),
    wakeLock: browserWakeLock,
  };
}

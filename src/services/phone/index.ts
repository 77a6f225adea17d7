import {randomUUID} from 'expo-crypto';
import type {Services} from '..';
import {phoneAudio} from './audio';
import {phoneAudioDecoder} from './audioDecoder';
import {phoneBilling} from './billing';
import {phoneCamera} from './camera';
import {phoneClipboard} from './clipboard';
import {phoneDragList} from './dragList';
import {phoneExternalLinks} from './externalLinks';
import {phoneFiles} from './files';
import {PhoneGradient} from './gradient';
import {phoneHtmlView} from './htmlView';
import {phoneKeyValueStore} from './keyValueStore';
import {phoneMediaPicker} from './mediaPicker';
import {phoneNetwork} from './network';
import {phonePdf} from './pdf';
import {phonePermissions} from './permissions';
import {phoneShare} from './share';
import {phoneVideoInspector} from './videoInspector';
import {phoneWakeLock} from './wakeLock';

export const phoneServices: Services = {
  audio: phoneAudio,
  audioDecoder: phoneAudioDecoder,
  billing: phoneBilling,
  camera: phoneCamera,
  clipboard: phoneClipboard,
  createId: randomUUID,
  dragList: phoneDragList,
  externalLinks: phoneExternalLinks,
  files: phoneFiles,
  Gradient: PhoneGradient,
  htmlView: phoneHtmlView,
  keyValueStore: phoneKeyValueStore,
  mediaPicker: phoneMediaPicker,
  network: phoneNetwork,
  pdf: phonePdf,
  permissions: phonePermissions,
  share: phoneShare,
  videoInspector: phoneVideoInspector,
  wakeLock: phoneWakeLock,
};

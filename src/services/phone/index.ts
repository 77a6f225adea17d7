import {randomUUID} from 'expo-crypto';
import type {Services} from '..';
import {phoneArchive} from './archive';
import {phoneAudio} from './audio';
import {phoneAudioDecoder} from './audioDecoder';
import {phoneBilling} from './billing';
import {phoneCamera} from './camera';
import {phoneClipboard} from './clipboard';
import {phoneDatePicker} from './datePicker';
import {phoneDragList} from './dragList';
import {phoneExternalDisplay} from './externalDisplay';
import {phoneExternalLinks} from './externalLinks';
import {phoneFiles} from './files';
import {PhoneGradient} from './gradient';
import {phoneHandTracking} from './handTracking';
import {phoneHealth} from './health';
import {phoneHtmlView} from './htmlView';
import {phoneIncomingFiles} from './incomingFiles';
import {phoneKeyValueStore} from './keyValueStore';
import {phoneMediaPicker} from './mediaPicker';
import {phoneNetwork} from './network';
import {phonePdf} from './pdf';
import {phonePermissions} from './permissions';
import {phoneShare} from './share';
import {phoneVideoInspector} from './videoInspector';
import {phoneVideoTrimmer} from './videoTrimmer';
import {phoneViewCapture} from './viewCapture';
import {phoneVoice} from './voice';
import {phoneWakeLock} from './wakeLock';

export const phoneServices: Services = {
  archive: phoneArchive,
  audio: phoneAudio,
  audioDecoder: phoneAudioDecoder,
  billing: phoneBilling,
  camera: phoneCamera,
  clipboard: phoneClipboard,
  createId: randomUUID,
  datePicker: phoneDatePicker,
  dragList: phoneDragList,
  externalDisplay: phoneExternalDisplay,
  externalLinks: phoneExternalLinks,
  files: phoneFiles,
  Gradient: PhoneGradient,
  handTracking: phoneHandTracking,
  health: phoneHealth,
  htmlView: phoneHtmlView,
  incomingFiles: phoneIncomingFiles,
  keyValueStore: phoneKeyValueStore,
  mediaPicker: phoneMediaPicker,
  network: phoneNetwork,
  pdf: phonePdf,
  permissions: phonePermissions,
  share: phoneShare,
  videoInspector: phoneVideoInspector,
  videoTrimmer: phoneVideoTrimmer,
  viewCapture: phoneViewCapture,
  voice: phoneVoice,
  wakeLock: phoneWakeLock,
};

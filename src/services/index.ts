import type {ComponentType} from 'react';
import type {AudioService} from './audio';
import type {AudioDecoderService} from './audioDecoder';
import type {BillingService} from './billing';
import type {CameraService} from './camera';
import type {ClipboardService} from './clipboard';
import type {DragListService} from './dragList';
import type {ExternalLinksService} from './externalLinks';
import type {FileService} from './files';
import type {GradientProps} from './gradient';
import type {HtmlViewService} from './htmlView';
import type {KeyValueStore} from './keyValueStore';
import type {MediaPickerService} from './mediaPicker';
import type {NetworkService} from './network';
import type {PdfService} from './pdf';
import type {PermissionService} from './permissions';
import type {ShareService} from './share';
import type {VideoInspectorService} from './videoInspector';
import type {WakeLockService} from './wakeLock';

/** Every device ability. An entry point builds these and passes them to `App`. */
export interface Services {
  audio: AudioService;
  audioDecoder: AudioDecoderService;
  billing: BillingService;
  camera: CameraService;
  clipboard: ClipboardService;
  /** Returns a random UUID. */
  createId(): string;
  dragList: DragListService;
  externalLinks: ExternalLinksService;
  files: FileService;
  Gradient: ComponentType<GradientProps>;
  htmlView: HtmlViewService;
  keyValueStore: KeyValueStore;
  mediaPicker: MediaPickerService;
  network: NetworkService;
  pdf: PdfService;
  permissions: PermissionService;
  share: ShareService;
  videoInspector: VideoInspectorService;
  wakeLock: WakeLockService;
}

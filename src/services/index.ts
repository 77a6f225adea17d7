import type {ComponentType} from 'react';
import type {BillingService} from './billing';
import type {FileService} from './files';
import type {GradientProps} from './gradient';
import type {KeyValueStore} from './keyValueStore';
import type {NetworkService} from './network';
import type {PermissionService} from './permissions';
import type {WakeLockService} from './wakeLock';

/** Every device ability. An entry point builds these and passes them to `App`. */
export interface Services {
  billing: BillingService;
  /** Returns a random UUID. */
  createId(): string;
  files: FileService;
  Gradient: ComponentType<GradientProps>;
  keyValueStore: KeyValueStore;
  network: NetworkService;
  permissions: PermissionService;
  wakeLock: WakeLockService;
}

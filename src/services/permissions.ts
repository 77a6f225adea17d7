export type PermissionName = 'camera' | 'microphone';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts when the system still allows a prompt. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type {PermissionName, PermissionService} from '../permissions';

const NATIVE_PERMISSIONS: Record<PermissionName, Permission> =
  Platform.OS === 'ios'
    ? {camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE}
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
      };

export const phonePermissions: PermissionService = {
  async checkPermission(name) {
    const result = await check(NATIVE_PERMISSIONS[name]);
    if (result === RESULTS.GRANTED) {
      return 'granted';
    }
    // In this library DENIED means that the system may still prompt.
    return result === RESULTS.DENIED ? 'undetermined' : 'denied';
  },
  async requestPermission(name) {
    const result = await request(NATIVE_PERMISSIONS[name]);
    return result === RESULTS.GRANTED ? 'granted' : 'denied';
  },
  openSettings: () => openSettings('application'),
};

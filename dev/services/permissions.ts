import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../src/services/permissions';
import {showToast} from '../../src/utils/toast';
import {getConditions} from '../deviceConditions';

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  const {isCameraDenied, isMicrophoneDenied} = getConditions();
  const isDeniedInPanel =
    name === 'camera' ? isCameraDenied : isMicrophoneDenied;
  // The browser shows its own prompt when a stream is first opened.
  const {state} = await navigator.permissions.query({name});
  return isDeniedInPanel || state === 'denied' ? 'denied' : 'granted';
}

export const browserPermissions: PermissionService = {
  checkPermission: getStatus,
  requestPermission: getStatus,
  openSettings: async () =>
    showToast(
      'info',
      'A phone opens its Settings here. Use the preview panel instead.',
    ),
};

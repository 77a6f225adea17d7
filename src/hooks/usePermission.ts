import {useEffect, useState} from 'react';
import useAppState from 'react-native-appstate-hook';
import type {PermissionName, PermissionStatus} from '../services/permissions';
import {useServices} from '../services/ServicesContext';

/**
 * Requests the permission once `isNeeded`, and checks it again on each return
 * to the foreground. Android shows one prompt at a time, so chain requests.
 */
export function usePermission(
  name: PermissionName,
  isNeeded: boolean = true,
): PermissionStatus {
  const {permissions} = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    if (isNeeded) {
      permissions.requestPermission(name).then(setStatus);
    }
  }, [isNeeded, name, permissions]);

  useAppState({
    onForeground: async () => {
      if (status !== 'undetermined') {
        const currentStatus = await permissions.checkPermission(name);
        // Android's check cannot distinguish a refusal from never having asked.
        setStatus(currentStatus === 'granted' ? 'granted' : 'denied');
      }
    },
  });

  return status;
}

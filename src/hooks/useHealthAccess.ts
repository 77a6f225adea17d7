import {useCallback, useEffect, useState} from 'react';
import useAppState from 'react-native-appstate-hook';
import {refreshHealthReadings} from '../core/progress/refreshHealthReadings';
import {updateSettings} from '../core/slices/settings.slice';
import type {HealthAccessStatus} from '../services/health';
import {useServices} from '../services/ServicesContext';
import {useAppDispatch, useAppSelector} from './useStore';

interface HealthAccess {
  /** The setting is on, and the system has not withdrawn access. */
  isEnabled: boolean;
  /** Why access is off although the dancer asked for it. */
  failure: Exclude<HealthAccessStatus, 'granted'> | undefined;
  /** Turning it on shows the system's prompt. Never rejects. */
  setEnabled(isEnabled: boolean): Promise<void>;
  openSettings(): Promise<void>;
}

export function useHealthAccess(): HealthAccess {
  const {health} = useServices();
  const dispatch = useAppDispatch();
  const isSettingOn = useAppSelector(state => state.settings.healthEnabled);
  const [status, setStatus] = useState<HealthAccessStatus>('granted');

  const checkAccess = useCallback(() => {
    health.checkAccess().then(setStatus, () => setStatus('unavailable'));
  }, [health]);
  useEffect(checkAccess, [checkAccess]);
  useAppState({onForeground: checkAccess});

  async function setEnabled(healthEnabled: boolean): Promise<void> {
    if (healthEnabled) {
      await health
        .requestAccess()
        .then(setStatus, () => setStatus('unavailable'));
    }
    // The setting survives a refusal, so a later grant in the system app applies.
    dispatch(updateSettings({healthEnabled}));
    dispatch(refreshHealthReadings());
  }

  return {
    isEnabled: isSettingOn && status === 'granted',
    failure: isSettingOn && status !== 'granted' ? status : undefined,
    setEnabled,
    openSettings: health.openSettings,
  };
}

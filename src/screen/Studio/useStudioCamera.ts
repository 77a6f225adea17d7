import {useState} from 'react';
import {updateSettings} from '../../core/slices/settings.slice';
import {usePermission} from '../../hooks/usePermission';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

export interface StudioCamera {
  status: 'off' | 'requesting' | 'denied' | 'failed' | 'on';
  /** Enabling also retries a camera that has failed. */
  setEnabled(isEnabled: boolean): void;
  reportFailure(): void;
}

export function useStudioCamera(): StudioCamera {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(state => state.settings.studioCameraEnabled);
  const permission = usePermission('camera', isEnabled);
  const [hasFailed, setHasFailed] = useState(false);

  function getStatus(): StudioCamera['status'] {
    if (!isEnabled) {
      return 'off';
    }
    if (permission === 'granted') {
      return hasFailed ? 'failed' : 'on';
    }
    return permission === 'undetermined' ? 'requesting' : 'denied';
  }

  return {
    status: getStatus(),
    setEnabled(studioCameraEnabled) {
      setHasFailed(false);
      dispatch(updateSettings({studioCameraEnabled}));
    },
    reportFailure: () => setHasFailed(true),
  };
}

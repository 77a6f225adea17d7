import type {PlanId} from '../src/domain/plan/entitlement';
import type {LocalAppStore} from '../test/support/services/billing';
import {getInstallKey} from './install';

/** The simulated phone's state, shared with the panel through localStorage. */
export interface DeviceConditions {
  isOffline: boolean;
  isDiskFull: boolean;
  areWritesFailing: boolean;
  isInBackground: boolean;
  isDisplayConnected: boolean;
  isCameraDenied: boolean;
  isMicrophoneDenied: boolean;
  isSpeechDenied: boolean;
  isHealthDenied: boolean;
  isWatchUnsynced: boolean;
  isRecognizerMissing: boolean;
  /** The content of the gesture zone. `camera` tracks the real picture. */
  hand: 'camera' | 'none' | 'openPalm' | 'fist';
  plan: PlanId | 'none';
  purchaseOutcome: LocalAppStore['purchaseOutcome'];
}

const DEFAULT_CONDITIONS: DeviceConditions = {
  isOffline: false,
  isDiskFull: false,
  areWritesFailing: false,
  isInBackground: false,
  isDisplayConnected: false,
  isCameraDenied: false,
  isMicrophoneDenied: false,
  isSpeechDenied: false,
  isHealthDenied: false,
  isWatchUnsynced: false,
  isRecognizerMissing: false,
  hand: 'camera',
  plan: 'none',
  purchaseOutcome: 'accepted',
};

const STORAGE_KEY = getInstallKey('conditions');

export function getConditions(): DeviceConditions {
  return {
    ...DEFAULT_CONDITIONS,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

export function updateConditions(changes: Partial<DeviceConditions>): void {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({...getConditions(), ...changes}),
  );
  // Browsers send this event only to the other frames.
  window.dispatchEvent(new StorageEvent('storage', {key: STORAGE_KEY}));
}

export function resetConditions(): void {
  updateConditions(DEFAULT_CONDITIONS);
}

export function subscribeToCondition<Name extends keyof DeviceConditions>(
  name: Name,
  listener: (value: DeviceConditions[Name]) => void,
): () => void {
  let previousValue = getConditions()[name];
  function handleStorage(): void {
    const value = getConditions()[name];
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}

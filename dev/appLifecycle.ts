import {getConditions, subscribeToCondition} from './deviceConditions';

// On a phone, these change only while the dancer is in Settings or the store.
const EXTERNAL_CONDITIONS = [
  'isCameraDenied',
  'isMicrophoneDenied',
  'isSpeechDenied',
  'isHealthDenied',
  'isWatchUnsynced',
  'plan',
] as const;

// react-native-web derives AppState from the document's visibility.
function setInBackground(isInBackground: boolean): void {
  if (isInBackground) {
    Object.defineProperty(document, 'visibilityState', {
      configurable: true,
      value: 'hidden',
    });
  } else {
    Reflect.deleteProperty(document, 'visibilityState');
  }
  document.dispatchEvent(new Event('visibilitychange'));
}

export function simulateAppLifecycle(): void {
  subscribeToCondition('isInBackground', setInBackground);
  for (const name of EXTERNAL_CONDITIONS) {
    subscribeToCondition(name, () => {
      setInBackground(true);
      setTimeout(() => setInBackground(getConditions().isInBackground), 200);
    });
  }
}

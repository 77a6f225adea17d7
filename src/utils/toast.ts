import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

export function showToast(type: ToastType, message: string): void {
  // Deferred, so that a sheet closing in the same update does not take the toast with it.
  setTimeout(() =>
    Toast.show({
      type,
      text1: message,
      visibilityTime: type === 'success' ? 2500 : 5000,
    }),
  );
}

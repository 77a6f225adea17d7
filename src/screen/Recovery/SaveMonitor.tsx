import noop from 'lodash/noop';
import {
  useEffect,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useAppState from 'react-native-appstate-hook';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Banner, StageTheme} from '../../components';
import {StorageFullError} from '../../core/persistence/storageFull';
import type {Persistence} from '../../core/persistence/types';
import {useAppStore} from '../../hooks/useStore';
import {SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';

export const WRITE_RETRY_INTERVAL_MS = 3000;

function useBackgroundSave(persistence: Persistence): void {
  const store = useAppStore();
  const {appState} = useAppState();
  // iOS reports `inactive` in the app switcher, where the app can be closed.
  const isInBackground = appState === 'background' || appState === 'inactive';

  useEffect(() => {
    if (!isInBackground) {
      return;
    }
    // A failed snapshot is attempted again at the next transition.
    persistence.saveSnapshot().catch(noop);
    // Android suspends timers in the background, including redux-persist's.
    return store.subscribe(() => persistence.confirmSaved().catch(noop));
  }, [isInBackground, persistence, store]);
}

/** Retries a failed write, and returns its error until a retry succeeds. */
function useWriteRetry(persistence: Persistence): Error | null {
  const writeError = useSyncExternalStore(
    persistence.subscribeToWriteError,
    persistence.getWriteError,
  );
  useEffect(() => {
    if (!writeError) {
      return;
    }
    const timer = setInterval(
      () => persistence.confirmSaved().catch(noop),
      WRITE_RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [persistence, writeError]);
  return writeError;
}

/** Saves on going to the background, and shows a failed write above the app. */
export function SaveMonitor({
  persistence,
  children,
}: PropsWithChildren<{persistence: Persistence}>): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const writeError = useWriteRetry(persistence);
  useBackgroundSave(persistence);
  const safeArea = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  return (
    <View style={styles.container}>
      {writeError && (
        <StageTheme>
          <View style={[styles.notice, safeArea]}>
            <Banner
              type="error"
              title={t('recovery.writeFailed.title')}
              message={t(
                writeError instanceof StorageFullError
                  ? 'recovery.writeFailed.storageFull'
                  : 'recovery.writeFailed.message',
              )}
            />
          </View>
        </StageTheme>
      )}
      <SafeAreaInsetsContext value={writeError ? {...insets, top: 0} : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, backgroundColor: FIXED_COLORS.header},
  notice: {padding: SPACING.sm, paddingBottom: 0},
});

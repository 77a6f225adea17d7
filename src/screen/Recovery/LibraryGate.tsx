import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Provider} from 'react-redux';
import {ConfirmProvider, Spinner, StageTheme} from '../../components';
import {FIXED_COLORS} from '../../utils/themes';
import {RecoveryScreen} from './RecoveryScreen';
import {SaveMonitor} from './SaveMonitor';
import {useLibrary} from './useLibrary';

/** Renders its children, under the store, only once the library has loaded. */
export function LibraryGate({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const {library, retryLoad, recoverAndLoad} = useLibrary();

  switch (library.status) {
    case 'loading':
      return (
        <StageTheme>
          <View style={styles.loading}>
            <Spinner label={t('recovery.loading')} />
          </View>
        </StageTheme>
      );
    case 'blocked':
      return (
        <ConfirmProvider>
          <RecoveryScreen
            problem={library.problem}
            onRetry={retryLoad}
            onRecover={recoverAndLoad}
          />
        </ConfirmProvider>
      );
    case 'ready':
      return (
        <Provider store={library.store}>
          <SaveMonitor persistence={library.persistence}>
            {children}
          </SaveMonitor>
        </Provider>
      );
  }
}

const styles = StyleSheet.create({
  loading: {flex: 1, backgroundColor: FIXED_COLORS.header},
});

import type {ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {
  ConfirmProvider,
  ErrorBoundary,
  ThemeProvider,
  ToastHost,
} from './src/components';
import {IncomingFileProvider} from './src/navigation/IncomingFileProvider';
import {RootNavigator} from './src/navigation/RootNavigator';
import {LibraryGate} from './src/screen/Recovery/LibraryGate';
import type {Services} from './src/services';
import {ServicesContext} from './src/services/ServicesContext';
import {i18n} from './src/utils/i18n';

export function App({services}: {services: Services}): ReactElement {
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <IncomingFileProvider>
              <LibraryGate>
                <ThemeProvider>
                  <ErrorBoundary>
                    <ConfirmProvider>
                      <RootNavigator />
                    </ConfirmProvider>
                  </ErrorBoundary>
                  <ToastHost />
                </ThemeProvider>
              </LibraryGate>
            </IncomingFileProvider>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

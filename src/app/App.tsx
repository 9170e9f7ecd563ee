import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { i18n } from '../features/localization/i18n';
import { ServicesContext } from '../shared/services/ServicesContext';
import { ThemeProvider } from '../shared/theme/ThemeProvider';
import { AppContent } from './AppContent';
import type { AppRuntime } from './createAppRuntime';
import { ErrorBoundary } from './ErrorBoundary';

export function App({ runtime }: { runtime: AppRuntime }) {
  const { services, store, refresh } = runtime;
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider>
              <ThemeProvider>
                <ErrorBoundary logger={services.logger}>
                  <AppContent onRetry={refresh} />
                </ErrorBoundary>
              </ThemeProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

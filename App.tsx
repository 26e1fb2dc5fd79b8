import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {KeyboardAvoidingView, StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {
  BackButtonContext,
  DialogProvider,
  ErrorBoundary,
  OverlayHost,
  ToastProvider,
} from './src/components/controls';
import {EngineHost} from './src/components/engine/EngineHost';
import {BackgroundErrorToast} from './src/components/layout/BackgroundErrorToast';
import {PythonHost} from './src/components/scripts/PythonHost';
import {i18n} from './src/i18n';
import {AppNavigator} from './src/navigation/AppNavigator';
import type {AppServices} from './src/services/AppServices';
import type {AppContext} from './src/stores/context';
import {createAppContext} from './src/stores/context/createAppContext';
import {AppContextProvider} from './src/stores/context/useStore';
import {settingsStore} from './src/stores/shell/settingsStore';
import {theme} from './src/theme';

interface AppProps {
  services: AppServices;
  /** Receives the stores' context once the settings have been read. */
  onContextCreated?(context: AppContext): void;
}

/**
 * Android recreates its activity, and so this component, in a running process. The stores must
 * outlive it, since they hold open databases, which cannot be opened a second time.
 */
const contextsByServices = new WeakMap<AppServices, AppContext>();

function getAppContext(services: AppServices): AppContext {
  const context = contextsByServices.get(services) ?? createAppContext(services);
  contextsByServices.set(services, context);
  return context;
}

export default function App({services, onContextCreated}: AppProps) {
  const context = getAppContext(services);
  const [subscribeToBack] = useState(
    () => (handler: () => boolean) => services.backButton.subscribe(handler),
  );
  const [areSettingsLoaded, setSettingsLoaded] = useState(false);

  // The first screen waits for the settings, so that it never shows in the wrong language.
  useEffect(() => {
    context
      .getState(settingsStore)
      .load()
      .catch(context.reportError)
      .finally(() => setSettingsLoaded(true));
  }, [context]);
  useEffect(() => {
    if (areSettingsLoaded) {
      onContextCreated?.(context);
    }
  }, [areSettingsLoaded, context, onContextCreated]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <AppContextProvider value={context}>
          <EngineHost />
          <PythonHost />
          <I18nextProvider i18n={i18n}>
            <BackButtonContext value={subscribeToBack}>
              <KeyboardAvoidingView behavior="padding" style={styles.root}>
                <OverlayHost>
                  <ToastProvider>
                    <DialogProvider>
                      <BackgroundErrorToast />
                      <ErrorBoundary>{areSettingsLoaded && <AppNavigator />}</ErrorBoundary>
                    </DialogProvider>
                  </ToastProvider>
                </OverlayHost>
              </KeyboardAvoidingView>
            </BackButtonContext>
          </I18nextProvider>
        </AppContextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1, backgroundColor: theme.colors.background}});

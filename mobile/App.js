import NetInfo from '@react-native-community/netinfo';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary, Toast } from './src/components/common';
import { DialogProvider } from './src/context/DialogContext';
import { ServicesContext } from './src/context/ServicesContext';
import useInterfaceFonts from './src/hooks/useInterfaceFonts';
import AppNavigator from './src/navigation/AppNavigator';
import { createAppStore } from './src/store';

SplashScreen.preventAutoHideAsync();
// By default NetInfo polls a third-party URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** See `createServices` for `device` and `serverConfig`. */
export default function App({ device, serverConfig }) {
  const [{ store, services }] = useState(() => createAppStore({ device, serverConfig }));
  const isReady = useInterfaceFonts();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider store={store}>
            <ServicesContext value={services}>
              <StatusBar style="auto" />
              <ErrorBoundary>
                <DialogProvider>
                  <AppNavigator />
                </DialogProvider>
              </ErrorBoundary>
              <Toast />
            </ServicesContext>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

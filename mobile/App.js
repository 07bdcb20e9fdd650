import NetInfo from '@react-native-community/netinfo';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import AppProviders from './src/context/AppProviders';
import useAppLifecycle from './src/hooks/useAppLifecycle';
import useInterfaceFonts from './src/hooks/useInterfaceFonts';
import AppNavigator from './src/navigation/AppNavigator';
import { createAppStore } from './src/store';

SplashScreen.preventAutoHideAsync();
// By default NetInfo polls a third-party URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The app, for a result of `createAppStore`. */
export function AppRoot({ store, services }) {
  const areFontsLoaded = useInterfaceFonts();
  const areSettingsRestored = useAppLifecycle(store, services.device);
  const isReady = areFontsLoaded && areSettingsRestored;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders store={store} services={services}>
      <StatusBar style="auto" />
      <AppNavigator />
    </AppProviders>
  );
}

/** See `createServices` for `device` and `serverConfig`. */
export default function App({ device, serverConfig }) {
  const [{ store, services }] = useState(() => createAppStore({ device, serverConfig }));
  return <AppRoot store={store} services={services} />;
}

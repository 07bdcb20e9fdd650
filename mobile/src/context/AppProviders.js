import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary, Toast } from '../components/common';
import { DialogProvider } from './DialogContext';
import { ServicesContext } from './ServicesContext';

export default function AppProviders({ store, services, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider store={store}>
            <ServicesContext value={services}>
              <ErrorBoundary>
                <DialogProvider>{children}</DialogProvider>
              </ErrorBoundary>
              <Toast />
            </ServicesContext>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

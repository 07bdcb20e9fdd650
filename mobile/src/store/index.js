import { combineSlices, configureStore } from '@reduxjs/toolkit';

import clipboardSlice from './clipboardSlice';
import editorSlice from './editorSlice';
import { editValidationMiddleware } from './editValidationMiddleware';
import librarySlice from './librarySlice';
import { createPersistenceMiddleware } from './persistenceMiddleware';
import saveFailureSlice from './saveFailureSlice';
import { createServices } from './services';
import settingsSlice, { selectSettings } from './settingsSlice';
import toastSlice from './toastSlice';

/** Returns `{ store, services }`. Thunks get `services` as their extra argument. */
export function createAppStore({ device, serverConfig }) {
  const getServerUrl = () =>
    selectSettings(store.getState()).customServerUrl ?? serverConfig.defaultUrl;
  const services = createServices({ device, serverConfig, getServerUrl });
  const store = configureStore({
    reducer: combineSlices(
      clipboardSlice,
      editorSlice,
      librarySlice,
      saveFailureSlice,
      settingsSlice,
      toastSlice,
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state, with every stroke point, on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(editValidationMiddleware, createPersistenceMiddleware(services)),
  });
  return { store, services };
}

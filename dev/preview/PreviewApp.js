import { AppRoot } from '../../mobile/App';
import * as factories from '../../mobile/src/document/factories';
import * as rendering from '../../mobile/src/rendering';
import { createAppStore } from '../../mobile/src/store';
import editorSlice from '../../mobile/src/store/editorSlice';
import * as editThunks from '../../mobile/src/store/editThunks';
import * as libraryThunks from '../../mobile/src/store/libraryThunks';
import * as openProjectThunks from '../../mobile/src/store/openProjectThunks';
import * as projectThunks from '../../mobile/src/store/projectThunks';
import settingsSlice from '../../mobile/src/store/settingsSlice';
import { createBrowserDevice } from './device';

const serverConfig = {
  defaultUrl: globalThis.SNIPFOLD_API_URL ?? `http://${location.hostname}:8000`,
  allowsHttp: true,
};

const actions = {
  ...editorSlice.actions,
  ...settingsSlice.actions,
  ...editThunks,
  ...libraryThunks,
  ...openProjectThunks,
  ...projectThunks,
};

/** Resolves to the root component, and sets `globalThis.snipfold` for tests and benchmarks. */
export async function createPreviewApp() {
  const device = await createBrowserDevice();
  performance.mark('app-start');
  const { store, services } = createAppStore({ device, serverConfig });
  globalThis.snipfold = { actions, device, factories, rendering, services, store };

  return function PreviewApp() {
    return <AppRoot store={store} services={services} />;
  };
}

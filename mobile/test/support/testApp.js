import { clearAllListeners } from '@reduxjs/toolkit';

import { createPage } from '../../src/document/factories';
import { createAppStore } from '../../src/store';
import { openProject } from '../../src/store/openProjectThunks';
import { addProject } from '../../src/store/projectThunks';
import { restoreLibrary, restoreSettings } from '../../src/store/startupThunks';
import { createTestProject } from './builders';
import { createMemoryDevice } from './memoryDevice';

const runningStores = new Set();

// Cancels a pending autosave, as ending the process would.
function stopStore(store) {
  store.dispatch(clearAllListeners());
  runningStores.delete(store);
}

afterEach(() => runningStores.forEach(stopStore));

/** Launches the app without its screens. `restart` ends it, unsaved, and resolves to a new one. */
export async function createTestApp({
  device = createMemoryDevice(),
  serverUrl = 'https://snipfold.test',
} = {}) {
  const serverConfig = { defaultUrl: serverUrl, allowsHttp: true };
  const { store, services } = createAppStore({ device, serverConfig });
  runningStores.add(store);
  await store.dispatch(restoreSettings());
  await store.dispatch(restoreLibrary());

  function restart() {
    stopStore(store);
    return createTestApp({ device, serverUrl });
  }
  return { store, services, device, restart };
}

/** Resolves to the summary. `project` holds the fields that differ from `createTestProject`'s. */
export function addTestProject({ store }, { project, pages = [createPage()] } = {}) {
  return store.dispatch(addProject({ project: createTestProject(project), pages }));
}

export async function openTestProject(app, content) {
  const summary = await addTestProject(app, content);
  await app.store.dispatch(openProject(summary.id));
  return summary;
}

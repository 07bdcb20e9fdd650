/** Steps that most specs of the app need. They use the preview's `globalThis.snipfold`. */
const { getButton } = require('./controls');

const LAUNCH_TIMEOUT_MS = 90_000;

function waitForLaunch(page) {
  return page.waitForFunction(() => globalThis.snipfold?.store.getState().library.isLoaded, null, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

/** Launches the app. `link` is the URL that launches it, as in a cold start from a deep link. */
async function openApp(page, { link } = {}) {
  const url = link ? `/?link=${encodeURIComponent(link)}` : '/';
  await page.goto(url, { timeout: LAUNCH_TIMEOUT_MS });
  await waitForLaunch(page);
}

/** Moves the app to the background, which saves, and launches it again. */
async function restartApp(page) {
  await page.evaluate(() => globalThis.snipfold.device.appState.moveToBackground());
  await openApp(page);
}

function setDiskCapacity(page, capacityBytes) {
  return page.evaluate((value) => {
    globalThis.snipfold.device.disk.capacityBytes = value;
  }, capacityBytes);
}

function readState(page) {
  return page.evaluate(() => JSON.parse(JSON.stringify(globalThis.snipfold.store.getState())));
}

function readCurrentPage(page) {
  return page.evaluate(() => {
    const { pagesById, currentPageId } = globalThis.snipfold.store.getState().editor;
    return pagesById[currentPageId];
  });
}

async function waitForOpenProject(page) {
  await page.waitForFunction(() => globalThis.snipfold.store.getState().editor.project);
}

/** Creates and opens a project from Home. `type` and `preset` are the labels on the screen. */
async function createProject(page, { type = 'Poster', preset = 'Portrait', title } = {}) {
  await getButton(page, 'New project').click();
  await page.getByRole('radio', { name: type, exact: true }).click();
  await page.getByRole('radio', { name: preset, exact: true }).click();
  if (title) await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getButton(page, 'Create').click();
  await waitForOpenProject(page);
}

/** Opens a project from its card on Home. */
async function openProject(page, title) {
  await getButton(page, title).first().click();
  await waitForOpenProject(page);
}

/**
 * Stores a project without the interface, and resolves to its summary.
 *
 * @param {{ project?: object, pages?: object[] }} content Each layer is `{ kind, props, ...fields }`.
 *   An image layer can have a `photo` from `createTestPhoto` in place of its paths and sizes.
 */
function seedProject(page, { project = {}, pages = [{}] } = {}) {
  const encodePhoto = ({ photo, ...layer }) => ({
    ...layer,
    photoBase64: photo?.buffer.toString('base64'),
  });
  const content = {
    project: { type: 'poster', title: 'Seeded', width: 1080, height: 1350, ...project },
    pages: pages.map(({ layers = [], ...fields }) => ({
      ...fields,
      layers: layers.map(encodePhoto),
    })),
  };
  return page.evaluate(storeProjectInPage, content);
}

function storeProjectInPage({ project, pages }) {
  const { actions, device, factories, services, store } = globalThis.snipfold;

  async function importPhoto(projectId, photoBase64) {
    const uri = await services.temporaryFiles.createUri('photo');
    const response = await fetch(`data:;base64,${photoBase64}`);
    await device.fileSystem.writeFile(uri, new Uint8Array(await response.arrayBuffer()));
    const { path, width, height } = await services.assets.importPhoto(projectId, uri);
    const sizes = { sourceWidth: width, sourceHeight: height, w: width, h: height };
    return { originalPath: path, currentPath: path, ...sizes };
  }

  async function buildLayer(projectId, { kind, props, photoBase64, ...fields }) {
    const photoProps = photoBase64 && (await importPhoto(projectId, photoBase64));
    return factories.createLayer(kind, { ...photoProps, ...props }, fields);
  }

  async function buildPage(projectId, { layers, ...fields }, pageIndex) {
    return factories.createPage({
      ...(project.type === 'book' && pageIndex === 0 && factories.DEFAULT_COVER),
      ...fields,
      layers: await Promise.all(layers.map((layer) => buildLayer(projectId, layer))),
    });
  }

  return store.dispatch(
    actions.buildProject(async (projectId) => ({
      project,
      pages: await Promise.all(pages.map((page, index) => buildPage(projectId, page, index))),
    })),
  );
}

function overrideOnlineStatus() {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem('isOffline') !== 'true',
  });
}

/** Airplane mode. Unlike Playwright's offline mode, it lets the app's own bundle load again. */
async function setOffline(page, isOffline) {
  const previewOrigin = new URL(page.url()).origin;
  const serverPattern = new RegExp(`^(?!${previewOrigin}/)https?:`);
  if (isOffline) await page.route(serverPattern, (route) => route.abort('internetdisconnected'));
  else await page.unroute(serverPattern);

  await page.addInitScript(overrideOnlineStatus);
  await page.evaluate(overrideOnlineStatus);
  await page.evaluate((value) => {
    sessionStorage.setItem('isOffline', value);
    navigator.connection.dispatchEvent(new Event('change'));
  }, String(isOffline));
}

module.exports = {
  createProject,
  openApp,
  openProject,
  readCurrentPage,
  readState,
  restartApp,
  seedProject,
  setDiskCapacity,
  setOffline,
};

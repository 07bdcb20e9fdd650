/** Steps that open a photo, edit it in the Image editor, and export it. */
const { seedProject } = require('./app');
const { tapCanvas } = require('./canvas');
const { readVisibleBox, tapButton } = require('./controls');
const { openEditor, readLayers, tapLayerAction } = require('./editor');
const { exportFile, getExportSheet } = require('./export');
const { decodePixels } = require('./pixels');
const { createQuadrantPhoto } = require('./testPhotos');

const PAGE_CENTER = { x: 500, y: 500 };

/** Opens a 1000×1000 poster with `photo` centered at its own size, and selects it. */
async function openPhoto(page, { photo, props, project } = {}) {
  await openEditor(page, {
    project: { width: 1000, height: 1000, ...project },
    layers: [
      { kind: 'image', photo: photo ?? (await createQuadrantPhoto()), props, ...PAGE_CENTER },
    ],
  });
  await tapCanvas(page, PAGE_CENTER);
}

function getStage(page) {
  return page.getByRole('group', { name: 'Photo', exact: true });
}

function tapPhotoTool(page, name) {
  return tapButton(page.getByRole('toolbar', { name: 'Photo tools' }), name);
}

async function openImageEditor(page, options) {
  await openPhoto(page, options);
  await tapLayerAction(page, 'Edit');
}

async function closeImageEditor(page) {
  await tapButton(page, 'Done');
  await page.getByLabel('Photo tools').waitFor({ state: 'detached' });
}

/** Returns a function from fractions of the content that the stage fits to viewport points. */
async function measureStage(page, { aspectRatio = 4 / 3, margin }) {
  const box = await readVisibleBox(getStage(page));
  const height = Math.min(box.height - 2 * margin, (box.width - 2 * margin) / aspectRatio);
  return (x, y) => ({
    x: box.x + box.width / 2 + (x - 0.5) * height * aspectRatio,
    y: box.y + box.height / 2 + (y - 0.5) * height,
  });
}

async function readPhotoProps(page) {
  return (await readLayers(page))[0].props;
}

async function exportPixels(page, { isTransparent = false } = {}) {
  await tapButton(page, 'Export');
  if (isTransparent) await getExportSheet(page).getByRole('switch').check();
  return decodePixels((await exportFile(page)).buffer);
}

async function encodeProjectInPage(projectId) {
  const { actions, rendering, services, store } = globalThis.snipfold;
  const { project, pageIds, readPage } = await store.dispatch(actions.readProject(projectId));
  const resources = services.renderer.getResources(project);
  const options = { width: project.width, format: 'png', isExport: true, isTransparent: true };
  return rendering.encodePage(await readPage(pageIds[0]), resources, options);
}

/**
 * Imports `photo` onto the center of a new poster of `size`, at one pixel per pixel, and resolves to
 * the pixels of its transparent PNG export. It skips the screens, so that many photos run quickly.
 */
async function importAndExportPhoto(page, photo, { width, height }, props) {
  const layer = { kind: 'image', photo, props, x: width / 2, y: height / 2 };
  const { id } = await seedProject(page, {
    project: { width, height },
    pages: [{ layers: [layer] }],
  });
  return decodePixels(await page.evaluate(encodeProjectInPage, id));
}

module.exports = {
  closeImageEditor,
  exportPixels,
  importAndExportPhoto,
  measureStage,
  openImageEditor,
  openPhoto,
  PAGE_CENTER,
  readPhotoProps,
  tapPhotoTool,
};

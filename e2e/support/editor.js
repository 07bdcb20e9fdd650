/** Steps in the Editor's bars and sheets. Those on its canvas are in canvas.js. */
const { openApp, openProject, readCurrentPage, seedProject } = require('./app');
const { chooseFiles, getButton, selectTab, tapButton } = require('./controls');

/** Launches the app and opens a seeded poster. `layers` are those of `seedProject`. */
async function openEditor(page, { project, layers = [] } = {}) {
  await openApp(page);
  const { title } = await seedProject(page, { project, pages: [{ layers }] });
  await openProject(page, title);
  await page.getByRole('toolbar', { name: 'Tools' }).waitFor();
}

async function readLayers(page) {
  return (await readCurrentPage(page)).layers;
}

function tapTool(page, name) {
  return tapButton(page.getByRole('toolbar', { name: 'Tools' }), name);
}

function tapLayerAction(page, name) {
  return tapButton(page.getByRole('toolbar', { name: 'Layer actions' }), name);
}

function closeSheet(page) {
  return tapButton(page.getByRole('dialog'), 'Done');
}

/** Types into the hex field of the color picker in `scope`, whose custom section is showing. */
async function enterHexColor(scope, text) {
  const field = scope.getByRole('textbox', { name: 'Hex code' });
  await field.fill(text);
  await field.blur();
}

/** Chooses a font in the open Text sheet. */
async function chooseFont(page, family) {
  await selectTab(page, 'Font');
  await tapButton(page, 'Search fonts');
  await page.getByRole('textbox', { name: 'Search fonts' }).fill(family);
  await tapButton(page, family);
}

async function addText(page, text, { fontFamily } = {}) {
  await tapTool(page, 'Text');
  await page.getByRole('textbox', { name: 'Your text' }).fill(text);
  if (fontFamily) await chooseFont(page, fontFamily);
  await closeSheet(page);
}

/** `shapeName` is the label of a button, such as "Ellipse". */
async function addShape(page, shapeName) {
  await tapTool(page, 'Shape');
  await tapButton(page, shapeName);
  await closeSheet(page);
}

/** `photos` come from `createTestPhoto`. */
async function addPhotos(page, photos) {
  await tapTool(page, 'Image');
  await chooseFiles(page, getButton(page, 'Photo library'), photos);
  await page.getByRole('toolbar', { name: 'Layer actions' }).waitFor();
}

module.exports = {
  addPhotos,
  addShape,
  addText,
  chooseFont,
  closeSheet,
  enterHexColor,
  openEditor,
  readLayers,
  tapLayerAction,
  tapTool,
};

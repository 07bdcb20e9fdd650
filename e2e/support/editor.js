/** Steps in the Editor's bars and sheets. Those on its canvas are in canvas.js. */
const {
  getButton,
  openApp,
  openProject,
  readCurrentPage,
  seedProject,
  chooseFiles,
} = require('./app');

const DRAG_STEP_COUNT = 8;
const LONG_PRESS_MS = 600;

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

function tapButton(scope, name) {
  return getButton(scope, name).click();
}

function tapTool(page, name) {
  return tapButton(page.getByRole('toolbar', { name: 'Tools' }), name);
}

function tapLayerAction(page, name) {
  return tapButton(page.getByRole('toolbar', { name: 'Layer actions' }), name);
}

function selectTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

function closeSheet(page) {
  return tapButton(page.getByRole('dialog'), 'Done');
}

/** Resolves to the locator's bounding box once a sheet has finished sliding it in. */
async function readSettledBox(locator) {
  await locator.hover();
  return locator.boundingBox();
}

/** A timer in the page fires after the app's shorter long-press timer, however slow the page is. */
function waitForLongPress(page) {
  return page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    LONG_PRESS_MS,
  );
}

/**
 * Drags inside a scrolling view, where the browser would take a touch drag for a scroll.
 *
 * @param {{ isLongPress?: boolean, beforeRelease?: Function }} [options]
 */
async function dragWithMouse(page, start, end, { isLongPress = false, beforeRelease } = {}) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  if (isLongPress) await waitForLongPress(page);
  await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
  await beforeRelease?.();
  await page.mouse.up();
}

/** Drags from the middle of a slider to `fraction` of its length. */
async function dragSlider(page, name, fraction) {
  const box = await readSettledBox(page.getByRole('slider', { name, exact: true }));
  const getPoint = (position) => ({ x: box.x + box.width * position, y: box.y + box.height / 2 });
  await dragWithMouse(page, getPoint(0.5), getPoint(fraction));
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
  dragSlider,
  dragWithMouse,
  enterHexColor,
  openEditor,
  readLayers,
  readSettledBox,
  selectTab,
  tapButton,
  tapLayerAction,
  tapTool,
};

/** Buttons, tabs, dialogs, pickers and sliders, on any screen. */

const DRAG_STEP_COUNT = 8;
// Playwright takes two equal frames as stable, but a sheet pauses for longer before it slides in.
const SETTLED_FRAME_COUNT = 10;
const LONG_PRESS_MS = 600;

/** Returns the visible button with exactly this name. Screens under the top one are hidden. */
function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

function tapButton(scope, name) {
  return getButton(scope, name).click();
}

function selectTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Taps a button of the top dialog, after typing `text` into its field. */
async function answerDialog(page, buttonName, text) {
  const dialog = page.getByRole('alertdialog');
  if (text) await dialog.locator('input').fill(text);
  await getButton(dialog, buttonName).click();
}

/** Taps the control that opens a picker, and picks `files`. */
async function chooseFiles(page, locator, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), locator.click()]);
  await fileChooser.setFiles(files);
}

/** Runs in the page. Resolves when `element` and every sheet have kept their boxes for `frameCount` frames. */
async function waitForStableBoxes(element, frameCount) {
  const readBoxes = () =>
    JSON.stringify(
      [element, ...document.querySelectorAll('[role=dialog]')].map((node) =>
        node.getBoundingClientRect(),
      ),
    );
  let stableFrameCount = 0;
  while (stableFrameCount < frameCount) {
    const previousBoxes = readBoxes();
    await new Promise(requestAnimationFrame);
    stableFrameCount = readBoxes() === previousBoxes ? stableFrameCount + 1 : 0;
  }
}

/** Resolves to the locator's bounding box once it and any sheet have stopped moving. */
async function readSettledBox(locator) {
  await locator.evaluate(waitForStableBoxes, SETTLED_FRAME_COUNT);
  return locator.boundingBox();
}

/** Scrolls the locator into view, and resolves to its `readSettledBox`. */
async function readVisibleBox(locator) {
  await locator.hover();
  return readSettledBox(locator);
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
  const box = await readVisibleBox(page.getByRole('slider', { name, exact: true }));
  const getPoint = (position) => ({ x: box.x + box.width * position, y: box.y + box.height / 2 });
  await dragWithMouse(page, getPoint(0.5), getPoint(fraction));
}

module.exports = {
  answerDialog,
  chooseFiles,
  dragSlider,
  dragWithMouse,
  getButton,
  readSettledBox,
  readVisibleBox,
  selectTab,
  tapButton,
};

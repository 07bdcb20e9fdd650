/** Buttons, tabs, dialogs, pickers and sliders, on any screen. */
const { isDeepStrictEqual } = require('node:util');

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

function waitForFrames(page, frameCount) {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index += 1) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Resolves to the locator's bounding box once a sheet has finished sliding it in. */
async function readSettledBox(locator) {
  await locator.hover();
  const box = await locator.boundingBox();
  await waitForFrames(locator.page(), SETTLED_FRAME_COUNT);
  return isDeepStrictEqual(box, await locator.boundingBox()) ? box : readSettledBox(locator);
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

module.exports = {
  answerDialog,
  chooseFiles,
  dragSlider,
  dragWithMouse,
  getButton,
  readSettledBox,
  selectTab,
  tapButton,
};

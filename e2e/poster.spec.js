const sharp = require('sharp');

const {
  createProject,
  openApp,
  openProject,
  readState,
  restartApp,
  seedProject,
  setDiskCapacity,
  setOffline,
} = require('./support/app');
const {
  dragOnCanvas,
  expectCanvasColor,
  pinchOnCanvas,
  readPagePlacement,
  tapCanvas,
} = require('./support/canvas');
const { getButton, tapButton } = require('./support/controls');
const { addPhotos, addShape, addText, openEditor, readLayers } = require('./support/editor');
const { exportFile } = require('./support/export');
const { expect, test } = require('./support/fixtures');
const { createTestPhoto } = require('./support/testPhotos');

const PAGE_SIZE = { width: 1080, height: 1350 };
const PAGE_CENTER = { x: 540, y: 675 };
const RED = '#E63946';
const RED_SQUARE = {
  kind: 'shape',
  props: { shape: 'rectangle', w: 240, h: 240, fill: RED },
  x: 250,
  y: 300,
};

// This text is about 5 font sizes wide in the monospaced web font, and 2.5 in the default font.
const NARROW_TEXT = 'iiiiiiiii';
const WEB_FONT = 'Space Mono';
const MIN_WEB_FONT_WIDTH = 4.5;

/** Returns the width of the text in the middle of the white page, in multiples of the font size. */
async function measureTextWidth(page) {
  const [{ props }] = await readLayers(page);
  const { x, y, scale } = await readPagePlacement(page);
  const inset = 4;
  // The lower half of the line, because the "Font unavailable" badge is above it.
  const clip = {
    x: x + inset,
    y: y + PAGE_CENTER.y * scale,
    width: PAGE_SIZE.width * scale - 2 * inset,
    height: props.size * scale,
  };
  const screenshot = await page.screenshot({ clip, scale: 'css' });
  const { info } = await sharp(screenshot).trim().toBuffer({ resolveWithObject: true });
  // `trim` leaves a blank image whole.
  const isBlank = info.width >= Math.floor(clip.width);
  return isBlank ? 0 : info.width / scale / props.size;
}

const expectWebFont = (page) =>
  expect.poll(() => measureTextWidth(page)).toBeGreaterThan(MIN_WEB_FONT_WIDTH);

test('a fresh install shows the empty state', async ({ page }) => {
  await openApp(page);

  await expect(page.getByRole('heading', { name: 'Create your first design' })).toBeVisible();
  expect((await readState(page)).library.summariesById).toEqual({});
});

test('a Portrait poster opens at 1080×1350 and then appears in Recent', async ({ page }) => {
  await openApp(page);

  await createProject(page, { type: 'Poster', preset: 'Portrait' });
  await expect(page.getByRole('img', { name: 'Page, 1080 by 1350 pixels' })).toBeVisible();
  await tapButton(page, 'Back');

  await expect(getButton(page.getByRole('region', { name: 'Recent' }), 'Untitled 1')).toBeVisible();
});

test('a custom size of 50×500 shows an inline error and disables Create', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'New project');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox', { name: 'Width' }).fill('50');
  await page.getByRole('textbox', { name: 'Height' }).fill('500');

  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 100 to 4000.');
  await expect(getButton(page, 'Create')).toBeDisabled();
});

test('text keeps its web font after an offline restart', async ({ page }) => {
  await openEditor(page, { project: { title: 'Fonts' } });
  await addText(page, NARROW_TEXT, { fontFamily: WEB_FONT });
  await tapCanvas(page, { x: 60, y: 60 });
  await expectWebFont(page);

  await setOffline(page, true);
  await restartApp(page);
  await openProject(page, 'Fonts');

  await expectWebFont(page);
  await expect(page.getByText('Font unavailable')).toBeHidden();
});

test('a missing font shows "Font unavailable" until it downloads', async ({ page }) => {
  const layer = {
    kind: 'text',
    props: { text: NARROW_TEXT, fontFamily: WEB_FONT },
    ...PAGE_CENTER,
  };
  await openApp(page);
  await setOffline(page, true);
  const { title } = await seedProject(page, { pages: [{ layers: [layer] }] });
  await openProject(page, title);
  await expect(page.getByText('Font unavailable')).toBeVisible();
  expect(await measureTextWidth(page)).toBeLessThan(MIN_WEB_FONT_WIDTH);

  await setOffline(page, false);

  await expect(page.getByText('Font unavailable')).toBeHidden();
  await expectWebFont(page);
});

test('Undo and Redo move a shape back and forth', async ({ page }) => {
  const target = { x: 800, y: 1000 };
  await openEditor(page, { layers: [RED_SQUARE] });
  await tapCanvas(page, RED_SQUARE);
  await dragOnCanvas(page, RED_SQUARE, target);
  await expectCanvasColor(page, target, RED);

  await tapButton(page, 'Undo');
  await expectCanvasColor(page, RED_SQUARE, RED);
  expect(await readLayers(page)).toMatchObject([RED_SQUARE]);

  await tapButton(page, 'Redo');
  await expectCanvasColor(page, target, RED);
});

test('a photo keeps scale 2 and rotation 45 after a reopen', async ({ page }) => {
  const photo = await createTestPhoto({ width: 400, height: 300 });
  const expectedLayers = [{ scale: expect.closeTo(2, 2), rotation: 45 }];
  await openEditor(page, {
    project: { title: 'Photo' },
    layers: [{ kind: 'image', photo, ...PAGE_CENTER }],
  });
  await tapCanvas(page, PAGE_CENTER);

  await pinchOnCanvas(page, PAGE_CENTER, { scale: 2, degrees: 45, radius: 25 });
  await expect.poll(() => readLayers(page)).toMatchObject(expectedLayers);
  await restartApp(page);
  await openProject(page, 'Photo');

  expect(await readLayers(page)).toMatchObject(expectedLayers);
});

test('a poster with a photo, a shape and text survives a restart and exports', async ({ page }) => {
  await openApp(page);
  await createProject(page, { title: 'Party' });
  await addPhotos(page, [await createTestPhoto()]);
  await addShape(page, 'Star');
  await addText(page, 'Saturday', { fontFamily: WEB_FONT });
  const layers = await readLayers(page);

  await restartApp(page);
  await openProject(page, 'Party');
  await tapButton(page, 'Export');
  const file = await exportFile(page, { format: 'PNG' });

  expect(layers.map(({ kind }) => kind)).toEqual(['image', 'shape', 'text']);
  expect(await readLayers(page)).toEqual(layers);
  expect(await sharp(file.buffer).metadata()).toMatchObject({ format: 'png', ...PAGE_SIZE });
});

test('edits made on a full disk are saved once there is space', async ({ page }) => {
  await openEditor(page, { project: { title: 'Full' } });
  await setDiskCapacity(page, 0);
  await addShape(page, 'Star');
  await tapButton(page, 'Back');
  await expect(page.getByRole('alert').first()).toContainText('Not enough space');

  await setDiskCapacity(page, Infinity);
  await restartApp(page);
  await openProject(page, 'Full');

  expect(await readLayers(page)).toHaveLength(1);
});

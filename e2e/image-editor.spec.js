const { openApp, openProject, restartApp, setOffline } = require('./support/app');
const { doubleTapCanvas } = require('./support/canvas');
const { dragSlider, getButton, tapButton } = require('./support/controls');
const { openEditor } = require('./support/editor');
const { expect, test } = require('./support/fixtures');
const {
  closeImageEditor,
  exportPixels,
  importAndExportPhoto,
  measureStage,
  openImageEditor,
  PAGE_CENTER,
  readPhotoProps,
  tapPhotoTool,
} = require('./support/photos');
const { expectColor, expectScreenColor } = require('./support/pixels');
const { createQuadrantPhoto, createTestPhoto, QUADRANTS } = require('./support/testPhotos');
const { performDrag, performPinch } = require('./support/touch');

const CROP_STAGE = { margin: 28 };
const PREVIEW_STAGE = { margin: 16 };
const WHITE = '#FFFFFF';

test('a double tap on a photo opens the Image editor', async ({ page }) => {
  await openEditor(page, {
    layers: [{ kind: 'image', photo: await createTestPhoto(), ...PAGE_CENTER }],
  });

  await doubleTapCanvas(page, PAGE_CENTER);

  await expect(page.getByRole('toolbar', { name: 'Photo tools' })).toBeVisible();
});

test('a free crop keeps what lies inside the dragged corner, after a restart too', async ({
  page,
}) => {
  await openImageEditor(page);
  const getPoint = await measureStage(page, CROP_STAGE);

  await performDrag(page, getPoint(0, 0), getPoint(0.55, 0.55));
  await expect.poll(async () => (await readPhotoProps(page)).crop.x).toBeCloseTo(0.55, 1);
  await restartApp(page);
  await openProject(page, 'Seeded');

  const pixels = await exportPixels(page);
  expectColor(pixels, { x: 330, y: 375 }, QUADRANTS.yellow);
  expectColor(pixels, { x: 310, y: 355 }, WHITE);
});

test('in landscape, the whole photo shows beside the controls', async ({ page }) => {
  await openImageEditor(page);

  await page.setViewportSize({ width: 844, height: 390 });

  await expectScreenColor(page, { x: 80, y: 110 }, QUADRANTS.red);
  await expectScreenColor(page, { x: 380, y: 340 }, QUADRANTS.yellow);
});

test('each ratio gives the photo its proportions', async ({ page }) => {
  await openImageEditor(page);

  for (const [label, w, h] of [
    ['1:1', 600, 600],
    ['4:5', 480, 600],
    ['16:9', 800, 450],
  ]) {
    await tapButton(page, label);
    expect(await readPhotoProps(page)).toMatchObject({ w, h });
  }
});

test('EXIF orientations 1 to 8 give the same crop at the edge', async ({ page }) => {
  await openApp(page);
  const props = { crop: { x: 0.25, y: 0.25, w: 0.75, h: 0.75 }, w: 600, h: 450 };

  for (let orientation = 1; orientation <= 8; orientation += 1) {
    const photo = await createQuadrantPhoto({ orientation });
    const pixels = await importAndExportPhoto(page, photo, { width: 600, height: 450 }, props);

    expectColor(pixels, { x: 190, y: 140 }, QUADRANTS.red);
    expectColor(pixels, { x: 210, y: 140 }, QUADRANTS.green);
    expectColor(pixels, { x: 190, y: 160 }, QUADRANTS.blue);
    expectColor(pixels, { x: 599, y: 449 }, `${QUADRANTS.yellow}FF`);
  }
});

test('Flip and then Rotate change the photo as it is shown', async ({ page }) => {
  await openImageEditor(page);

  await tapButton(page, 'Flip');
  await tapButton(page, 'Rotate');
  await closeImageEditor(page);

  const pixels = await exportPixels(page);
  expectColor(pixels, { x: 210, y: 110 }, QUADRANTS.yellow);
  expectColor(pixels, { x: 790, y: 110 }, QUADRANTS.green);
});

test('a filter shows at once, and fades out with its strength', async ({ page }) => {
  await openImageEditor(page);
  await tapPhotoTool(page, 'Filters');
  const redPoint = (await measureStage(page, PREVIEW_STAGE))(0.25, 0.25);

  await tapButton(page, 'Mono');
  await expectScreenColor(page, redPoint, '#505050');
  await dragSlider(page, 'Strength', 0);

  await expectScreenColor(page, redPoint, QUADRANTS.red);
});

test('brightness, contrast and saturation reach the export', async ({ page }) => {
  await openImageEditor(page);
  await tapPhotoTool(page, 'Adjust');

  for (const label of ['Brightness', 'Contrast', 'Saturation']) await dragSlider(page, label, 0);
  await closeImageEditor(page);

  // Yellow has a luma of 0.79: times 0.4, then halfway to 0.5.
  expectColor(await exportPixels(page), { x: 700, y: 650 }, '#686868');
});

test('Cancel and Discard take back every change', async ({ page }) => {
  await openImageEditor(page);
  const initialProps = await readPhotoProps(page);
  await tapButton(page, '1:1');
  await tapButton(page, 'Flip');

  await tapButton(page, 'Cancel');
  await tapButton(page, 'Discard');

  await expect(page.getByRole('toolbar', { name: 'Layer actions' })).toBeVisible();
  expect(await readPhotoProps(page)).toEqual(initialProps);
});

test('offline, Restore brings back a part of what Erase removed', async ({ page }) => {
  await openImageEditor(page);
  await setOffline(page, true);
  await tapPhotoTool(page, 'Erase');
  const getPoint = await measureStage(page, PREVIEW_STAGE);

  await performDrag(page, getPoint(0.1, 0.25), getPoint(0.9, 0.25));
  await page.getByRole('radio', { name: 'Restore' }).click();
  await performDrag(page, getPoint(0.75, 0.1), getPoint(0.75, 0.4));
  await closeImageEditor(page);

  const pixels = await exportPixels(page);
  expectColor(pixels, { x: 300, y: 350 }, WHITE);
  expectColor(pixels, { x: 700, y: 350 }, QUADRANTS.green);
});

test('after a pinch, the brush is finer and still erases under the finger', async ({ page }) => {
  await openImageEditor(page);
  await tapPhotoTool(page, 'Erase');
  const getPoint = await measureStage(page, PREVIEW_STAGE);

  await performPinch(page, getPoint(0.5, 0.5), { scale: 3 });
  await expect(getButton(page, 'Fit to screen')).toBeVisible();
  await performDrag(page, getPoint(0.2, 0.2), getPoint(0.4, 0.2));
  await closeImageEditor(page);

  const pixels = await exportPixels(page);
  expectColor(pixels, { x: 440, y: 440 }, WHITE);
  expectColor(pixels, { x: 440, y: 420 }, QUADRANTS.red);
});

const { tapCanvas } = require('./support/canvas');
const { chooseFiles, getButton, selectTab, tapButton } = require('./support/controls');
const { closeSheet, openEditor, tapLayerAction, tapTool } = require('./support/editor');
const { expect, test } = require('./support/fixtures');
const {
  closeImageEditor,
  exportPixels,
  measureStage,
  openPhoto,
  PAGE_CENTER,
  readPhotoProps,
} = require('./support/photos');
const { expectColor } = require('./support/pixels');
const { createTestPhoto, QUADRANTS } = require('./support/testPhotos');
const { performDrag, performPinch } = require('./support/touch');

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const SQUARE_PROJECT = { width: 1000, height: 1000 };
const CIRCLE_FRAME = { mask: 'circle', w: 600, h: 600 };

async function tapFrameAndChoose(page, point, colors) {
  const photos = await Promise.all(colors.map((color) => createTestPhoto({ color })));
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapCanvas(page, point),
  ]);
  await fileChooser.setFiles(photos);
  await getButton(page, 'Replace').waitFor();
}

test('a circle with a plain border is exported round', async ({ page }) => {
  await openPhoto(page, { project: { background: BLACK } });
  await tapLayerAction(page, 'Frame');

  await tapButton(page, 'Circle');
  await selectTab(page, 'Border');
  await tapButton(page, 'Plain');
  await closeSheet(page);

  const pixels = await exportPixels(page);
  expectColor(pixels, { x: 220, y: 490 }, QUADRANTS.red);
  expectColor(pixels, { x: 190, y: 500 }, WHITE);
  expectColor(pixels, { x: 220, y: 220 }, BLACK);
});

test('trying a circle and then a rectangle restores the size of the photo', async ({ page }) => {
  await openPhoto(page);
  await tapLayerAction(page, 'Frame');

  await tapButton(page, 'Circle');
  await tapButton(page, 'Rectangle');

  expect(await readPhotoProps(page)).toMatchObject({ mask: 'none', w: 800, h: 600 });
});

test('a pinch and a drag move the photo inside an unchanged frame', async ({ page }) => {
  await openPhoto(page, { props: CIRCLE_FRAME });
  await tapLayerAction(page, 'Frame');
  await selectTab(page, 'Photo');
  await tapButton(page, 'Move and zoom');
  const getPoint = await measureStage(page, { aspectRatio: 1, margin: 28 });

  await performPinch(page, getPoint(0.5, 0.5), { scale: 2.5 });
  await performDrag(page, getPoint(0.1, 0.1), getPoint(0.9, 0.9));
  await closeImageEditor(page);

  expect(await readPhotoProps(page)).toMatchObject(CIRCLE_FRAME);
  expectColor(await exportPixels(page), { x: 690, y: 690 }, QUADRANTS.red);
});

test('Replace keeps the frame', async ({ page }) => {
  await openPhoto(page, { props: CIRCLE_FRAME });
  const photo = await createTestPhoto({ width: 300, height: 900, color: '#8040C0' });

  await chooseFiles(page, getButton(page, 'Replace'), [photo]);
  await expect.poll(async () => (await readPhotoProps(page)).sourceWidth).toBe(300);

  const pixels = await exportPixels(page);
  expectColor(pixels, { x: 210, y: 500 }, '#8040C0');
  expectColor(pixels, { x: 220, y: 220 }, WHITE);
});

test('a tap fills a frame that was added empty', async ({ page }) => {
  await openEditor(page, { project: SQUARE_PROJECT });
  await tapTool(page, 'Image');
  await tapButton(page, 'Heart');

  await tapFrameAndChoose(page, PAGE_CENTER, [QUADRANTS.blue]);

  const pixels = await exportPixels(page);
  expectColor(pixels, PAGE_CENTER, QUADRANTS.blue);
  expectColor(pixels, { x: 270, y: 730 }, WHITE);
});

test('several photos fill the tapped frame first, then the others', async ({ page }) => {
  const props = { originalPath: null, currentPath: null, w: 300, h: 300 };
  const points = [
    { x: 250, y: 500 },
    { x: 750, y: 500 },
  ];
  const layers = points.map((point) => ({ kind: 'image', props, ...point }));
  await openEditor(page, { project: SQUARE_PROJECT, layers });

  await tapFrameAndChoose(page, points[1], [QUADRANTS.red, QUADRANTS.blue]);

  const pixels = await exportPixels(page);
  expectColor(pixels, points[1], QUADRANTS.red);
  expectColor(pixels, points[0], QUADRANTS.blue);
});

const { readCurrentPage } = require('./support/app');
const {
  convertToViewportPoint,
  doubleTapCanvas,
  dragOnCanvas,
  expectCanvasColor,
  pinchOnCanvas,
  readPagePlacement,
  tapCanvas,
} = require('./support/canvas');
const { getButton } = require('./support/controls');
const { openEditor } = require('./support/editor');
const { expect, test } = require('./support/fixtures');
const { createTestPhoto } = require('./support/testPhotos');

const RED = '#D62828';
const TEAL = '#2A9D8F';
const WHITE = '#FFFFFF';
const PAGE_CENTER = { x: 540, y: 675 };
const SQUARE = {
  kind: 'shape',
  x: 400,
  y: 400,
  props: { shape: 'rectangle', w: 300, h: 300, fill: RED },
};

function expectTopLayer(page, expected) {
  return expect
    .poll(async () => (await readCurrentPage(page)).layers.at(-1))
    .toMatchObject(expected);
}

test('a drag moves a layer and snaps it to the page center', async ({ page }) => {
  await openEditor(page, { layers: [SQUARE] });

  await dragOnCanvas(page, SQUARE, { x: 548, y: 668 });

  await expectTopLayer(page, PAGE_CENTER);
  await expectCanvasColor(page, PAGE_CENTER, RED);
  await expectCanvasColor(page, SQUARE, WHITE);
});

test('two fingers scale and rotate a layer, and both values show beside them', async ({ page }) => {
  await openEditor(page, { layers: [SQUARE] });
  await tapCanvas(page, SQUARE);
  const label = page.getByRole('group', { name: 'Canvas' }).locator('input');

  await pinchOnCanvas(page, SQUARE, {
    scale: 2,
    degrees: 43,
    beforeRelease: () => expect(label).toHaveValue(/200%.*45°/),
  });

  await expectTopLayer(page, { scale: expect.closeTo(2), rotation: 45 });
});

test('a side handle sets the wrap width of a text', async ({ page }) => {
  const props = { text: 'Summer fair in the park', size: 96, boxWidth: 800 };
  await openEditor(page, { layers: [{ kind: 'text', ...PAGE_CENTER, props }] });
  await tapCanvas(page, PAGE_CENTER);

  await dragOnCanvas(page, { x: 940, y: 675 }, { x: 640, y: 675 });

  await expectTopLayer(page, { x: 390, scale: 1, props: { boxWidth: 500 } });
});

test('a double tap opens a text at the bottom of the page above its sheet', async ({ page }) => {
  const text = { kind: 'text', x: 540, y: 1280, props: { text: 'Free entry' } };
  await openEditor(page, { layers: [text] });

  await doubleTapCanvas(page, text);

  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeInViewport({ ratio: 0.99 });
  const { y } = await convertToViewportPoint(page, text);
  expect(y).toBeLessThan((await sheet.boundingBox()).y);
});

test('a pinch zooms the page, and "Fit to screen" returns to the whole page', async ({ page }) => {
  await openEditor(page, { layers: [SQUARE] });
  const { scale: fitScale } = await readPagePlacement(page);
  const readZoom = async () => (await readPagePlacement(page)).scale / fitScale;

  await pinchOnCanvas(page, PAGE_CENTER, { scale: 3 });
  await expect.poll(readZoom).toBeCloseTo(3, 1);

  await getButton(page, 'Fit to screen').click();
  await expect.poll(readZoom).toBeCloseTo(1);
});

test('at zoom 3 the eraser removes ink and leaves the photo under it', async ({ page }) => {
  const photo = await createTestPhoto({ color: TEAL });
  await openEditor(page, { layers: [{ kind: 'image', ...PAGE_CENTER, photo }] });
  await getButton(page, 'Draw').click();
  await pinchOnCanvas(page, PAGE_CENTER, { scale: 3 });
  await dragOnCanvas(page, { x: 420, y: 675 }, { x: 660, y: 675 });

  await page.getByLabel('Eraser', { exact: true }).click();
  await dragOnCanvas(page, { x: 600, y: 620 }, { x: 600, y: 730 });

  const { layers } = await readCurrentPage(page);
  await expectCanvasColor(page, { x: 460, y: 675 }, layers[1].props.strokes[0].color);
  await expectCanvasColor(page, { x: 600, y: 675 }, TEAL);
});

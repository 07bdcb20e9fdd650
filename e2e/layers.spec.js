const { expectCanvasColor } = require('./support/canvas');
const { dragWithMouse, getButton, readVisibleBox, tapButton } = require('./support/controls');
const { openEditor, readLayers } = require('./support/editor');
const { expect, test } = require('./support/fixtures');
const { performDrag } = require('./support/touch');

const CENTER = { x: 540, y: 675 };
const HANDLE_X = 365;

/** Opens the panel on a page whose layers are named "Layer 1" and so on, from the bottom. */
async function openLayersPanel(page, layerCount) {
  const layers = Array.from({ length: layerCount }, (_, index) => ({
    kind: 'shape',
    name: `Layer ${index + 1}`,
    ...CENTER,
    props: { shape: 'rectangle', w: 300, h: 300, fill: index === 0 ? '#FF0000' : '#0000FF' },
  }));
  await openEditor(page, { layers });
  await tapButton(page, 'Layers');
}

async function getRowCenter(page, name) {
  const { x, y, width, height } = await readVisibleBox(getButton(page, name));
  return { x: x + width / 2, y: y + height / 2 };
}

async function readNames(page) {
  return (await readLayers(page)).map((layer) => layer.name);
}

test('dragging a handle reorders the layers', async ({ page }) => {
  await openLayersPanel(page, 3);
  const start = await getRowCenter(page, 'Layer 1');
  const end = await getRowCenter(page, 'Layer 3');

  await dragWithMouse(page, { ...start, x: HANDLE_X }, { ...end, x: HANDLE_X });

  await expect.poll(() => readNames(page)).toEqual(['Layer 2', 'Layer 3', 'Layer 1']);
});

test('a row held at the bottom edge scrolls a list of 100 layers', async ({ page }) => {
  await openLayersPanel(page, 100);
  const start = await getRowCenter(page, 'Layer 100');
  const end = { ...start, y: page.viewportSize().height - 2 };

  await dragWithMouse(page, start, end, {
    isLongPress: true,
    beforeRelease: () => expect(getButton(page, 'Layer 98')).toBeHidden(),
  });

  await expect.poll(async () => (await readNames(page)).indexOf('Layer 100')).toBeLessThan(92);
});

test('swiping a row to the left deletes its layer', async ({ page }) => {
  await openLayersPanel(page, 3);
  const { y } = await getRowCenter(page, 'Layer 2');

  await performDrag(page, { x: 230, y }, { x: 10, y });

  await expect.poll(() => readNames(page)).toEqual(['Layer 1', 'Layer 3']);
});

test('hiding a layer shows the one below it', async ({ page }) => {
  await openLayersPanel(page, 2);

  await tapButton(page, 'Hide Layer 2');

  await expectCanvasColor(page, CENTER, '#FF0000');
});

test('buttons rename, move and lock the selected layer', async ({ page }) => {
  await openLayersPanel(page, 2);
  await tapButton(page, 'Layer 1');

  await tapButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Layer name' }).fill(' Banner ');
  await tapButton(page, 'Save');
  await tapButton(page, 'Move up');
  await tapButton(page, 'Lock Banner');

  expect((await readLayers(page))[1]).toMatchObject({ name: 'Banner', locked: true });
});

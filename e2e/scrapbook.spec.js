const {
  createProject,
  openApp,
  openProject,
  readCurrentPage,
  readState,
  restartApp,
} = require('./support/app');
const { openBook } = require('./support/book');
const { dragOnCanvas, expectCanvasColor, tapCanvas } = require('./support/canvas');
const { chooseFiles, dragSlider, getButton, selectTab, tapButton } = require('./support/controls');
const { closeSheet, openEditor, readLayers, tapLayerAction, tapTool } = require('./support/editor');
const { expect, test } = require('./support/fixtures');
const { exportPixels } = require('./support/photos');
const { createTestPhoto } = require('./support/testPhotos');

const CENTER = { x: 540, y: 675 };
const [RED, GREEN, BLUE] = ['#FF0000', '#00FF00', '#0000FF'];
const PHOTOS = [
  { color: RED, width: 400, height: 300 },
  { color: GREEN, width: 300, height: 400 },
  { color: BLUE, width: 300, height: 300 },
];

/** Leaves the Collage sheet open, and resolves to the red, green and blue layers. */
async function createCollage(page) {
  await openEditor(page);
  await tapTool(page, 'Collage');
  const files = await Promise.all(
    PHOTOS.map((photo) => createTestPhoto({ ...photo, format: 'png' })),
  );
  await chooseFiles(page, getButton(page, 'Choose photos'), files);
  await getButton(page, 'Shuffle').waitFor();
  return readLayers(page);
}

test('a new scrapbook opens with paper and the scrapbook tools first', async ({ page }) => {
  await openApp(page);

  await createProject(page, { type: 'Scrapbook' });

  const tools = page.getByRole('toolbar', { name: 'Tools' }).getByRole('button');
  await expect(tools.nth(0)).toHaveAccessibleName('Paper');
  await expect(tools.nth(1)).toHaveAccessibleName('Decorate');
  expect((await readCurrentPage(page)).background).toMatchObject({ paperId: 'kraft' });
});

test('a recolored paper and decoration are exported', async ({ page }) => {
  await openEditor(page, { project: { type: 'scrapbook' } });
  await tapTool(page, 'Paper');
  await tapButton(page, 'Dots');
  await tapButton(page, 'Green');
  await closeSheet(page);
  await tapTool(page, 'Decorate');
  await tapButton(page, 'Notes');
  await tapButton(page, 'Torn note');
  await tapLayerAction(page, 'Color');
  await tapButton(page, 'Red');
  await closeSheet(page);

  const pixels = await exportPixels(page);

  function getStrongestChannel({ x, y }) {
    const channels = pixels.getChannels(x, y).slice(0, 3);
    return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
  }
  expect([{ x: 5, y: 5 }, CENTER].map(getStrongestChannel)).toEqual(['green', 'red']);
});

test('the gap slider closes the margin, and one Undo restores it', async ({ page }) => {
  const layers = await createCollage(page);

  await dragSlider(page, 'Gap', 0);

  const leftEdges = (await readLayers(page)).map(({ x, props }) => x - props.w / 2);
  expect(Math.min(...leftEdges)).toBeCloseTo(0);
  await tapButton(page, 'Undo');
  expect(await readLayers(page)).toEqual(layers);
});

test('a shuffled collage with round corners survives a restart', async ({ page }) => {
  await createCollage(page);
  await tapButton(page, 'Shuffle');
  await dragSlider(page, 'Corners', 1);
  const editedPage = await readCurrentPage(page);

  await restartApp(page);
  await openProject(page, 'Seeded');

  expect(editedPage.collage).toMatchObject({ layoutIndex: 1, cornerRadius: 162 });
  expect(await readCurrentPage(page)).toEqual(editedPage);
});

test('dragging a photo onto another swaps them', async ({ page }) => {
  const [red, green] = await createCollage(page);
  await closeSheet(page);

  await dragOnCanvas(page, red, green);

  await expectCanvasColor(page, red, GREEN);
  await expectCanvasColor(page, green, RED);
});

test('the Swap button swaps two photos', async ({ page }) => {
  const [red, , blue] = await createCollage(page);
  await closeSheet(page);

  await tapCanvas(page, red);
  await tapLayerAction(page, 'Swap');
  await tapButton(page, 'Photo 2');

  await expectCanvasColor(page, red, BLUE);
  await expectCanvasColor(page, blue, RED);
});

test('deleting a photo lays out the others', async ({ page }) => {
  const [red, green, blue] = await createCollage(page);
  await closeSheet(page);

  await tapCanvas(page, green);
  await tapLayerAction(page, 'Delete');

  expect((await readCurrentPage(page)).collage.layerIds).toEqual([red.id, blue.id]);
});

test('a dark palette turns dark text light', async ({ page }) => {
  await openEditor(page, { layers: [{ kind: 'text', props: { text: 'Hello' }, ...CENTER }] });

  await tapTool(page, 'Palettes');
  await tapButton(page, 'Midnight');
  await closeSheet(page);

  await expectCanvasColor(page, { x: 100, y: 100 }, '#14213D');
  expect(await readLayers(page)).toMatchObject([{ props: { color: '#F7F3E9' } }]);
});

test('a palette from a photo tints the page', async ({ page }) => {
  const photo = await createTestPhoto({ color: RED, format: 'png' });
  await openEditor(page, { layers: [{ kind: 'image', photo, ...CENTER }] });

  await tapTool(page, 'Palettes');
  await selectTab(page, 'From your photos');
  await tapButton(page, 'Photo 1');
  await closeSheet(page);

  await expectCanvasColor(page, { x: 40, y: 40 }, '#F7E3E3');
});

test('Resize opens a copy and keeps the original', async ({ page }) => {
  await openEditor(page, { layers: [{ kind: 'text', props: { text: 'Hello' }, ...CENTER }] });

  await tapTool(page, 'Resize');
  await tapButton(page, 'Story');
  await tapButton(page, 'Create copy');

  await expect.poll(async () => (await readState(page)).editor.project?.height).toBe(1920);
  expect(await readLayers(page)).toMatchObject([{ x: 540, y: expect.closeTo(960) }]);
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Seeded (Story)').first()).toBeVisible();
  await expect(getButton(page, 'Seeded').first()).toBeVisible();
});

test('Resize copies every page of a book', async ({ page }) => {
  await openBook(page, { project: { title: 'Seeded' }, pages: [{}, {}, {}] });

  await tapButton(page, 'Book settings');
  await tapButton(page, 'Resize');
  await tapButton(page, 'Create copy');

  await expect(page.getByRole('heading', { name: 'Seeded (Square)' })).toBeVisible();
  await expect(getButton(page, 'Page 2').last()).toBeVisible();
});

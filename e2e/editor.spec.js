const { openProject, seedProject, setOffline } = require('./support/app');
const { doubleTapCanvas, dragOnCanvas, expectCanvasColor, tapCanvas } = require('./support/canvas');
const { chooseFiles, dragSlider, getButton, selectTab, tapButton } = require('./support/controls');
const {
  addPhotos,
  addText,
  chooseFont,
  enterHexColor,
  openEditor,
  readLayers,
  tapLayerAction,
  tapTool,
} = require('./support/editor');
const { expect, test } = require('./support/fixtures');
const { createTestPhoto } = require('./support/testPhotos');

const CENTER = { x: 540, y: 675 };
const RED_SQUARE = {
  kind: 'shape',
  x: 300,
  y: 300,
  props: { shape: 'rectangle', w: 300, h: 300, fill: '#FF0000' },
};
const BLUE_SQUARE = {
  ...RED_SQUARE,
  x: 750,
  y: 750,
  props: { ...RED_SQUARE.props, fill: '#0000FF' },
};
const TITLE = { kind: 'text', ...CENTER, props: { text: 'Bake sale', size: 140 } };

const expectLayers = (page, expected) =>
  expect.poll(() => readLayers(page)).toMatchObject(expected);

test('one undo restores the erased half of a red stroke', async ({ page }) => {
  const keptPoint = { x: 300, y: 400 };
  const erasedPoint = { x: 750, y: 400 };
  await openEditor(page);
  await tapTool(page, 'Draw');
  await tapButton(page, 'Red');
  await dragOnCanvas(page, { x: 200, y: 400 }, { x: 880, y: 400 });
  await expectCanvasColor(page, erasedPoint, '#E63946');

  await tapButton(page, 'Eraser');
  await dragOnCanvas(page, { x: 540, y: 400 }, { x: 920, y: 400 });
  await expectCanvasColor(page, erasedPoint, '#FFFFFF');
  await expectCanvasColor(page, keptPoint, '#E63946');

  await tapButton(page, 'Undo');
  await expectCanvasColor(page, erasedPoint, '#E63946');
});

test.describe('Text', () => {
  test('adds the typed words in a font found by search', async ({ page }) => {
    await openEditor(page);

    await addText(page, 'Summer fair', { fontFamily: 'Lobster' });

    await expectLayers(page, [
      { props: { text: 'Summer fair', fontFamily: 'Lobster', fontVariant: 'regular' } },
    ]);
  });

  test('a double tap opens the styles, format and effects of the text', async ({ page }) => {
    await openEditor(page, { layers: [TITLE] });

    await doubleTapCanvas(page, CENTER);
    await selectTab(page, 'Styles');
    await tapButton(page, 'Marker');
    await selectTab(page, 'Format');
    await tapButton(page, 'Italic');
    await selectTab(page, 'Effects');
    await tapButton(page, 'Red');

    await expectLayers(page, [
      { props: { highlightColor: '#FFE14D', fontVariant: 'bold-italic', outlineColor: '#E63946' } },
    ]);
  });

  test('a font that fails to download is reported, and loads on a second tap', async ({ page }) => {
    await openEditor(page, { layers: [TITLE] });
    await page.route('**/fonts/Lobster/*', (route) => route.abort());
    await tapCanvas(page, CENTER);
    await tapLayerAction(page, 'Font');

    await chooseFont(page, 'Lobster');
    await expect(page.getByText('Lobster couldn’t be downloaded')).toBeVisible();
    await expect(page.getByText('Font unavailable')).toBeVisible();

    await page.unrouteAll();
    await tapButton(page, 'Lobster');
    await expect(page.getByText('Font unavailable')).toBeHidden();
  });

  test('offline, the font picker lists only fonts on the device', async ({ page }) => {
    await openEditor(page, { layers: [TITLE] });
    await setOffline(page, true);

    await tapCanvas(page, CENTER);
    await tapLayerAction(page, 'Font');

    await expect(getButton(page, 'Pacifico')).toBeVisible();
    await expect(getButton(page, 'Inter')).toBeHidden();
  });
});

test('Image adds several photos from the library side by side', async ({ page }) => {
  const colors = ['#2A9D8F', '#E76F51'];
  const photos = await Promise.all(colors.map((color) => createTestPhoto({ color })));
  await openEditor(page);

  await addPhotos(page, photos);

  const layers = await readLayers(page);
  await expectCanvasColor(page, layers[0], colors[0]);
  await expectCanvasColor(page, layers[1], colors[1]);
});

test('Shape adds a shape with a typed fill and an outline', async ({ page }) => {
  await openEditor(page);

  await tapTool(page, 'Shape');
  await tapButton(page, 'Ellipse');
  await tapButton(page, 'Custom color');
  await enterHexColor(page, ' 0f0 ');
  await selectTab(page, 'Outline');
  await dragSlider(page, 'Outline width', 0.9);

  await expectCanvasColor(page, CENTER, '#00FF00');
  await expectCanvasColor(page, { x: CENTER.x + 135, y: CENTER.y + 135 }, '#1B1F24');
});

test('Sticker adds a search result and lists it under Recent', async ({ page }) => {
  await openEditor(page);

  await tapTool(page, 'Sticker');
  await tapButton(page, 'Search stickers');
  await page.getByRole('textbox', { name: 'Search stickers' }).fill('pizza');
  await tapButton(page, 'Pizza');
  await tapTool(page, 'Sticker');
  await tapButton(page, 'Recent');

  await expectLayers(page, [{ props: { stickerId: 'food/pizza' } }]);
  await expect(getButton(page, 'Pizza')).toBeVisible();
});

test('Background sets a color, a gradient and a photo in turn', async ({ page }) => {
  await openEditor(page);
  await tapTool(page, 'Background');

  await tapButton(page, 'Green');
  await expectCanvasColor(page, CENTER, '#2E9E5B');

  await selectTab(page, 'Gradient');
  await tapButton(page, 'Sunset');
  await expectCanvasColor(page, { x: 540, y: 15 }, '#FFB703');
  await expectCanvasColor(page, { x: 540, y: 1335 }, '#F0436E');

  await selectTab(page, 'Photo');
  const photo = await createTestPhoto({ color: '#264653' });
  await chooseFiles(page, getButton(page, 'Camera'), photo);
  await expectCanvasColor(page, CENTER, '#264653');
});

test('the eyedropper gives the selected shape a color from the page', async ({ page }) => {
  await openEditor(page, { layers: [RED_SQUARE, BLUE_SQUARE] });
  await tapCanvas(page, BLUE_SQUARE);
  await tapLayerAction(page, 'Edit');

  await tapButton(page, 'Eyedropper');
  await dragOnCanvas(page, CENTER, RED_SQUARE);

  await expectCanvasColor(page, BLUE_SQUARE, '#FF0000');
});

test('a drag across the spectrum is one undo step', async ({ page }) => {
  await openEditor(page, { layers: [RED_SQUARE] });
  await tapCanvas(page, RED_SQUARE);
  await tapLayerAction(page, 'Edit');
  await tapButton(page, 'Custom color');

  await dragSlider(page, 'Hue', 0.7);
  await expectLayers(page, [{ props: { fill: expect.stringMatching(/00FF$/) } }]);

  await tapButton(page, 'Undo');
  await expectLayers(page, [RED_SQUARE]);
});

test('Opacity fades the selected layer', async ({ page }) => {
  await openEditor(page, { layers: [RED_SQUARE] });
  await tapCanvas(page, RED_SQUARE);

  await tapLayerAction(page, 'Opacity');
  await dragSlider(page, 'Opacity', 0.4);

  await expectCanvasColor(page, RED_SQUARE, '#FF9999');
});

test('Position takes an exact scale and angle, aligns and nudges', async ({ page }) => {
  await openEditor(page, { layers: [BLUE_SQUARE] });
  await tapCanvas(page, BLUE_SQUARE);

  await tapLayerAction(page, 'Position');
  await page.getByRole('textbox', { name: 'Scale (%)' }).fill('200');
  await page.getByRole('textbox', { name: 'Angle (°)' }).fill('90');
  await tapButton(page, 'Align left');
  await tapButton(page, 'Nudge down');

  await expectLayers(page, [{ scale: 2, rotation: 90, x: expect.closeTo(300), y: 755 }]);
});

test('several selected layers are duplicated and deleted together', async ({ page }) => {
  await openEditor(page, { layers: [RED_SQUARE, BLUE_SQUARE] });
  await tapCanvas(page, RED_SQUARE);
  await tapLayerAction(page, 'Select several');
  await tapCanvas(page, BLUE_SQUARE);
  await expect(page.getByText('2 selected')).toBeVisible();

  await tapLayerAction(page, 'Duplicate');
  expect(await readLayers(page)).toHaveLength(4);

  await tapLayerAction(page, 'Delete');
  await expectLayers(page, [RED_SQUARE, BLUE_SQUARE]);
});

test('a copied and deleted photo is pasted in another project', async ({ page }) => {
  const photo = await createTestPhoto({ color: '#2A9D8F' });
  await openEditor(page, { layers: [{ kind: 'image', photo, ...CENTER }] });
  await seedProject(page, { project: { title: 'Target' } });
  await tapCanvas(page, CENTER);
  await tapLayerAction(page, 'Copy');
  await tapLayerAction(page, 'Delete');
  await tapButton(page, 'Back');

  await openProject(page, 'Target');
  await tapButton(page, 'Paste');

  await expectCanvasColor(page, CENTER, '#2A9D8F');
});

import { createTestApp, openTestProject } from '../../test/support/testApp';
import { updateLayerProps } from '../document/layerOperations';
import { getLayerBounds, loadFonts } from '../rendering';
import { buildLayer } from '../templates/buildTemplate';
import { selectCurrentPage } from './editorSlice';
import { editPage, insertLayers } from './editThunks';
import { previewText } from './textThunks';

const LONG_TEXT = 'Riverside Elementary spring fundraiser';

let app;
let resources;

beforeEach(async () => {
  app = await createTestApp();
  resources = app.services.renderer.getResources(await openTestProject(app));
});

async function insertHeadline(props) {
  const layer = buildLayer({ text: 'Fair', box: [0, 0, 300, 120], size: 90, ...props });
  await loadFonts([layer], resources);
  app.store.dispatch(insertLayers([layer]));
  return layer.id;
}

function typeText(layerId, text) {
  app.store.dispatch(previewText(layerId, text));
  return selectCurrentPage(app.store.getState()).layers[0];
}

test.each([0, 0.2])('longer template text with curve %d stays in its box', async (curve) => {
  const layerId = await insertHeadline({ curve });

  const { width, height } = getLayerBounds(typeText(layerId, LONG_TEXT), resources);

  expect(width).toBeLessThanOrEqual(300);
  expect(height).toBeLessThanOrEqual(120);
});

test('shortened text returns to the template’s size', async () => {
  const layerId = await insertHeadline();
  typeText(layerId, LONG_TEXT);

  expect(typeText(layerId, 'Hi').props.size).toBe(90);
});

test('typing keeps a size that the user chose', async () => {
  const layerId = await insertHeadline();
  app.store.dispatch(editPage((page) => updateLayerProps(page, layerId, { size: 70 })));

  expect(typeText(layerId, LONG_TEXT).props.size).toBe(70);
});

test('a long word in a very large headline stays on one line', async () => {
  const layerId = await insertHeadline({ box: [0, 0, 300, 300], size: 200, lineHeight: 1 });

  const layer = typeText(layerId, 'Extravaganza');

  expect(getLayerBounds(layer, resources).height).toBeLessThan(1.5 * layer.props.size);
});

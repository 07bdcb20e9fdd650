import { createShapeLayer } from '../../test/support/builders';
import { createTestApp, openTestProject } from '../../test/support/testApp';
import { addStroke } from '../document/drawing';
import { createPage } from '../document/factories';
import { updateLayer } from '../document/layerOperations';
import { selectCurrentPage } from './editorSlice';
import { editPage, previewPage } from './editThunks';
import { selectToast } from './toastSlice';

const INVALID_STROKE = { tool: 'brush', size: 0, points: [0, 0] };

let store;

beforeEach(async () => {
  const app = await createTestApp();
  const layers = [createShapeLayer({}, { id: 'shape' })];
  await openTestProject(app, { pages: [createPage({ layers })] });
  ({ store } = app);
});

const moveOutOfRange = (page) => updateLayer(page, 'shape', { x: 2e6 });

test.each([
  ['an edit of a layer', editPage(moveOutOfRange)],
  ['a preview', previewPage((page) => updateLayer(page, 'shape', { opacity: NaN }))],
  ['a background', editPage((page) => ({ ...page, background: { type: 'solid', color: 'red' } }))],
  ['a stroke', editPage((page) => addStroke(page, [], INVALID_STROKE).page)],
])('%s that could not be saved leaves the page unchanged', (name, action) => {
  const page = selectCurrentPage(store.getState());

  store.dispatch(action);

  expect(selectCurrentPage(store.getState())).toBe(page);
});

test('a refused edit shows a message', () => {
  store.dispatch(editPage(moveOutOfRange));

  expect(selectToast(store.getState()).title).toBe('That change can’t be made');
});

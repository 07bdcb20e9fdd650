import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  createImageLayer,
  createShapeLayer,
  createTextLayer,
} from '../../../test/support/builders';
import { renderWithApp } from '../../../test/support/renderWithApp';
import { createTestApp, openTestProject } from '../../../test/support/testApp';
import { createPage } from '../../document/factories';
import { commitStroke } from '../../store/canvasThunks';
import { layersSelected, selectCurrentPage } from '../../store/editorSlice';
import { selectRecentItems } from '../../store/settingsSlice';
import Editor from './Editor';

const STROKE = { tool: 'brush', color: '#000000', size: 10, opacity: 1, points: [0, 0, 50, 50] };

let app;

/** Renders the Editor with the top layer selected. */
async function renderEditor(layers = []) {
  app = await createTestApp();
  await openTestProject(app, { pages: [createPage({ id: 'page', layers })] });
  app.store.dispatch(layersSelected(layers.slice(-1).map((layer) => layer.id)));
  renderWithApp(<Editor />, app);
  await screen.findByLabelText('Tools');
}

const getLayers = () => selectCurrentPage(app.store.getState()).layers;
const getUndoStack = () => app.store.getState().editor.histories.page.undoStack;

async function pressButtons(...labels) {
  for (const label of labels) {
    await act(async () => {
      fireEvent.press(screen.getByLabelText(label));
    });
  }
}

function typeText(label, text) {
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length));
  }
  fireEvent(screen.getByLabelText(label), 'blur', { nativeEvent: {} });
}

describe('history', () => {
  test('60 opacity values in one slider drag are one entry', async () => {
    await renderEditor([createShapeLayer()]);
    await pressButtons('Opacity');
    const slider = screen.getAllByLabelText('Opacity').at(-1);

    for (let value = 99; value >= 40; value--) fireEvent(slider, 'valueChange', value);
    fireEvent(slider, 'slidingComplete', 40);

    expect(getUndoStack()).toMatchObject([{ after: { layers: [{ opacity: 0.4 }] } }]);
  });

  test('a new brush color after an undone stroke leaves the shape unchanged', async () => {
    await renderEditor([createShapeLayer()]);
    const initialLayers = getLayers();
    await pressButtons('Draw');
    await act(async () => app.store.dispatch(commitStroke(STROKE)));

    await pressButtons('Undo', 'Blue');

    expect(getLayers()).toBe(initialLayers);
  });

  test('typing a sentence is one entry', async () => {
    await renderEditor([createTextLayer()]);
    await pressButtons('Edit');

    typeText('Your text', 'Bake sale');
    await pressButtons('Done');

    expect(getUndoStack()).toHaveLength(1);
  });

  test('undoing a new layer closes its sheet', async () => {
    await renderEditor();

    await pressButtons('Text', 'Undo');

    expect(screen.queryByLabelText('Done')).toBeNull();
  });
});

describe('text', () => {
  async function clearText() {
    await renderEditor([createTextLayer({ text: 'Hello' })]);
    await pressButtons('Edit');
    typeText('Your text', ' ');
    await pressButtons('Done');
  }

  test('a layer that is left blank is removed', async () => {
    await clearText();

    expect(getLayers()).toEqual([]);
  });

  test('one undo restores a layer that was left blank', async () => {
    await clearText();

    await pressButtons('Undo');

    expect(getLayers()[0].props.text).toBe('Hello');
  });

  test('a typed size is applied exactly', async () => {
    await renderEditor([createTextLayer()]);
    await pressButtons('Edit', 'Format');

    typeText('Exact size', '123');

    expect(getLayers()[0].props.size).toBe(123);
  });

  test('Bold is disabled for a font with no bold variant', async () => {
    await renderEditor([createTextLayer({ fontFamily: 'Pacifico' })]);

    await pressButtons('Edit', 'Format');

    expect(screen.getByLabelText('Bold')).toBeDisabled();
  });
});

describe('color picker', () => {
  beforeEach(async () => {
    await renderEditor([
      createShapeLayer({ fill: '#123456' }),
      createShapeLayer({ fill: '#00FF00' }),
    ]);
    await pressButtons('Edit');
  });

  test('offers the colors of other layers', () => {
    fireEvent.press(within(screen.getByLabelText('On this page')).getByLabelText('#123456'));

    expect(getLayers()[1].props.fill).toBe('#123456');
  });

  test('an invalid hex code shows an error and keeps the color', async () => {
    await pressButtons('Custom color');

    typeText('Hex code', 'ff00zz');

    expect(screen.getByText(/Use 3 or 6 characters/)).toBeOnTheScreen();
    expect(getLayers()[1].props.fill).toBe('#00FF00');
  });

  test('only the last color that was tried becomes a recent color', async () => {
    await pressButtons('Red', 'Green', 'White', 'Done');

    expect(selectRecentItems(app.store.getState(), 'colors')).toEqual(['#FFFFFF']);
  });
});

test('a scale above the limit shows an error and keeps the scale', async () => {
  await renderEditor([createShapeLayer()]);
  await pressButtons('Position');

  typeText('Scale (%)', '5000');

  expect(screen.getByText('Enter a number from 5 to 2000.')).toBeOnTheScreen();
  expect(getLayers()[0].scale).toBe(1);
});

test('Fill page scales a photo to cover the page', async () => {
  await renderEditor([createImageLayer({ path: null, w: 200, h: 100 }, { rotation: 30 })]);

  await pressButtons('Position', 'Fill page');

  expect(getLayers()[0]).toMatchObject({ x: 200, y: 200, scale: 4, rotation: 0 });
});

test('Next page opens the following page of a book', async () => {
  app = await createTestApp();
  const pages = [createPage(), createPage({ id: 'second' })];
  await openTestProject(app, { project: { type: 'book' }, pages });
  renderWithApp(<Editor />, app);

  await pressButtons('Next page');

  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
  expect(selectCurrentPage(app.store.getState()).id).toBe('second');
});

test('Add page opens a new page after the last one of a book', async () => {
  app = await createTestApp();
  await openTestProject(app, { project: { type: 'book' }, pages: [createPage(), createPage()] });
  renderWithApp(<Editor />, app);

  await pressButtons('Next page', 'Add page');

  expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
});

test('a tap on the title renames the project', async () => {
  await renderEditor();
  await pressButtons(/^Rename /);

  typeText('Title', 'Summer fair');
  await pressButtons('Save');

  expect(await screen.findByText('Summer fair')).toBeOnTheScreen();
});

test('the 101st layer is refused with a message', async () => {
  await renderEditor(Array.from({ length: 100 }, () => createShapeLayer()));

  await pressButtons('Text');

  expect(screen.getByText('This page is full')).toBeOnTheScreen();
  expect(getLayers()).toHaveLength(100);
});

test.each([
  ['text', createTextLayer()],
  ['shape', createShapeLayer()],
  ['photo', createImageLayer()],
])("a %s's first actions are Edit, Duplicate and Delete", async (description, layer) => {
  await renderEditor([layer]);

  const buttons = within(screen.getByLabelText('Layer actions')).getAllByRole('button');

  const labels = buttons.slice(0, 3).map((button) => button.props.accessibilityLabel);
  expect(labels).toEqual(['Edit', 'Duplicate', 'Delete']);
});

test('a locked layer has no context bar', async () => {
  await renderEditor([createShapeLayer()]);

  await pressButtons('Lock');

  expect(screen.queryByLabelText('Layer actions')).toBeNull();
});

test("Android's back button closes the open sheet", async () => {
  await renderEditor();
  await pressButtons('Background');

  await act(async () => app.device.backButton.press());

  expect(screen.queryByLabelText('Done')).toBeNull();
});

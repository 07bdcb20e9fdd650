import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceFrames } from '../../../test/support/canvas';
import { writeTestPhoto } from '../../../test/support/memoryDevice';
import { renderWithApp } from '../../../test/support/renderWithApp';
import { createTestApp, openTestProject } from '../../../test/support/testApp';
import { createNewPhotos } from '../../document/newLayers';
import ImageEditorScreen from '../../screens/imageeditor/ImageEditorScreen';
import { layersSelected, selectCurrentPage } from '../../store/editorSlice';
import { insertNewLayers } from '../../store/layerThunks';
import { openProject, saveOpenProject } from '../../store/openProjectThunks';

// At this size the 800×600 photo is cropped at half scale, with its top left at 28,28.
const STAGE_AREA = { width: 456, height: 356 };
const SMALL_STAGE_AREA = { width: 320, height: 230 };
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };

let app;
let projectId;

const getLayer = () => selectCurrentPage(app.store.getState()).layers[0];

async function renderImageEditor(layout = STAGE_AREA) {
  app.store.dispatch(layersSelected([getLayer().id]));
  renderWithApp(<ImageEditorScreen route={{}} />, app);
  fireEvent(screen.getByLabelText('Photo'), 'layout', { nativeEvent: { layout } });
  await advanceFrames();
}

async function pressButtons(...labels) {
  for (const label of labels) await act(async () => fireEvent.press(screen.getByLabelText(label)));
  await advanceFrames();
}

async function fireTouch(type, x, y) {
  const touches = [{ id: 0, x, y }];
  fireGestureHandler(getByGestureTestId('crop'), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { eventType: TOUCH_EVENT_TYPES[type], allTouches: touches, changedTouches: touches },
    { state: State.END },
  ]);
  await advanceFrames();
}

async function saveAndReopen() {
  screen.unmount();
  await app.store.dispatch(saveOpenProject());
  app = await app.restart();
  await app.store.dispatch(openProject(projectId));
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createTestApp();
  ({ id: projectId } = await openTestProject(app));
  const uri = await writeTestPhoto(app.device, { width: 800, height: 600 });
  const photo = await app.services.assets.importPhoto(projectId, uri);
  app.store.dispatch(insertNewLayers((page, project) => createNewPhotos(page, project, [photo])));
});

afterEach(() => jest.useRealTimers());

test('a handle drag reaches the store only when the finger lifts', async () => {
  await renderImageEditor();

  await fireTouch('down', 28, 28);
  await fireTouch('move', 128, 178);
  expect(getLayer().props.crop).toEqual({ x: 0, y: 0, w: 1, h: 1 });
  await fireTouch('up', 128, 178);

  expect(getLayer().props.crop).toEqual({ x: 0.25, y: 0.5, w: 0.75, h: 0.5 });
});

test('a drag that cannot move the crop is not an edit', async () => {
  await renderImageEditor();

  await fireTouch('down', 200, 150);
  await fireTouch('move', 260, 190);
  await fireTouch('up', 260, 190);

  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('Undo stops at the state in which the screen opened', async () => {
  await renderImageEditor();

  await pressButtons('Flip', 'Undo');

  expect(getLayer().props.flipped).toBe(false);
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('one Undo reverts a whole slider drag', async () => {
  await renderImageEditor();
  await pressButtons('Adjust');
  for (let value = 1; value <= 20; value += 1) {
    fireEvent(screen.getByLabelText('Contrast'), 'valueChange', value);
  }
  fireEvent(screen.getByLabelText('Contrast'), 'slidingComplete', 20);
  expect(getLayer().props.contrast).toBe(0.2);

  await pressButtons('Undo');

  expect(getLayer().props.contrast).toBe(0);
});

test('a ratio is no longer selected once Rotate has changed the box', async () => {
  await renderImageEditor();

  await pressButtons('16:9', 'Rotate');

  expect(screen.getByLabelText('Free')).toBeSelected();
});

test('the back button asks first, and Keep editing keeps the changes', async () => {
  await renderImageEditor();
  await pressButtons('Flip');

  act(() => {
    app.device.backButton.press();
  });
  await pressButtons('Keep editing');

  expect(getLayer().props.flipped).toBe(true);
});

test('ten rounds of editing and reopening on two screen sizes change no value and no source byte', async () => {
  const readSource = () =>
    app.services.assets.readOriginal(projectId, getLayer().props.currentPath);
  const sourceBytes = await readSource();
  await renderImageEditor();
  await pressButtons('Rotate', '4:5', 'Move up', 'Filters', 'Sepia');
  const expectedLayer = getLayer();

  for (let round = 0; round < 10; round += 1) {
    await saveAndReopen();
    await renderImageEditor(round % 2 === 0 ? SMALL_STAGE_AREA : STAGE_AREA);
    await pressButtons('4:5', 'Rotate', 'Rotate', 'Rotate', 'Rotate', 'Filters', 'Sepia');
  }

  expect(getLayer()).toEqual(expectedLayer);
  expect(await readSource()).toEqual(sourceBytes);
});

import { Picture } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import EditorCanvas from '../../src/components/canvas/EditorCanvas';
import { createPage } from '../../src/document/factories';
import { renderImage } from '../../src/rendering';
import {
  layersSelected,
  selectCurrentPage,
  selectSelectedLayerIds,
} from '../../src/store/editorSlice';
import { convertToRadians } from '../../src/utils/math';
import { readPixels } from './rendering';
import { renderWithApp } from './renderWithApp';
import { createTestApp, openTestProject } from './testApp';

// The 400×400 test page fits this area at one point per page pixel.
const CANVAS_AREA = { width: 432, height: 432 };
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };
const FRAME_MS = 17;
const PINCH_RADIUS = 20;

/** Runs both threads' queued work. The test file must use fake timers. */
export async function advanceFrames(frameCount = 4) {
  for (let index = 0; index < frameCount; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

export const finishAnimations = () => advanceFrames(20);

/** Returns the position and scale at which the page is shown. */
export function readViewport() {
  const { transform } = getAnimatedStyle(screen.getByLabelText(/^Page, /));
  const { translateX, translateY, scale } = Object.assign({}, ...transform);
  return { x: translateX, y: translateY, scale };
}

function convertToScreenPoint([pageX, pageY], { x, y, scale } = readViewport()) {
  return { x: x + pageX * scale, y: y + pageY * scale };
}

/**
 * Returns the fingers of one gesture. A point is `[x, y]` on the page as it is shown now, and each
 * method takes one point per finger.
 */
export function createFingers() {
  const viewport = readViewport();
  let touches = [];

  function fireTouchEvent(type, changedTouches) {
    fireGestureHandler(getByGestureTestId('canvas'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { eventType: TOUCH_EVENT_TYPES[type], allTouches: touches, changedTouches },
      { state: State.END },
    ]);
  }

  const createTouches = (points, firstId = 0) =>
    points.map((point, index) => ({
      id: firstId + index,
      ...convertToScreenPoint(point, viewport),
    }));

  return {
    pressAt(...points) {
      const newTouches = createTouches(points, touches.length);
      touches = [...touches, ...newTouches];
      fireTouchEvent('down', newTouches);
    },
    moveTo(...points) {
      touches = createTouches(points);
      fireTouchEvent('move', touches);
    },
    liftAll: () => fireTouchEvent('up', touches),
    cancelAll: () => fireTouchEvent('cancel', touches),
  };
}

/** Presses at the first point and moves through the others. Resolves to the unlifted fingers. */
export async function startDrag(start, ...points) {
  const fingers = createFingers();
  fingers.pressAt(start);
  for (const point of points) {
    fingers.moveTo(point);
    await advanceFrames();
  }
  return fingers;
}

export async function performDrag(...points) {
  (await startDrag(...points)).liftAll();
  await advanceFrames();
}

export const performTap = (point) => performDrag(point);

/** Two fingers spread by `scale` and turn clockwise by `degrees` around `center`. */
export async function performPinch({ center: [x, y], scale, degrees = 0 }) {
  const getPoints = (radius, angle) =>
    [-radius, radius].map((offset) => [x + offset * Math.cos(angle), y + offset * Math.sin(angle)]);
  const fingers = createFingers();
  fingers.pressAt(...getPoints(PINCH_RADIUS, 0));
  fingers.moveTo(...getPoints(PINCH_RADIUS * scale, convertToRadians(degrees)));
  fingers.liftAll();
  await advanceFrames();
}

/** Returns the color that the current frame shows at a page point. */
export function readFrameColor(point) {
  const picture = screen.UNSAFE_getByType(Picture).props.picture.get();
  const pixels = readPixels(renderImage(CANVAS_AREA, (canvas) => canvas.drawPicture(picture)));
  const { x, y } = convertToScreenPoint(point);
  return pixels.getColor(x, y);
}

/** Opens a 400×400 page of `layers` in an `EditorCanvas`, which takes the remaining `props`. */
export async function renderCanvas({
  app,
  layers = [],
  selectedLayerIds = [],
  collage,
  ...props
} = {}) {
  app ??= await createTestApp();
  const { store } = app;
  await openTestProject(app, { pages: [createPage({ layers, collage })] });
  store.dispatch(layersSelected(selectedLayerIds));

  const callbacks = {
    onLayerDoubleTap: jest.fn(),
    onEmptyFrameTap: jest.fn(),
    onColorPicked: jest.fn(),
  };
  const onReactCommit = jest.fn();
  const createElement = (changedProps) => (
    <Profiler id="canvas" onRender={onReactCommit}>
      <EditorCanvas mode="select" {...callbacks} {...props} {...changedProps} />
    </Profiler>
  );
  renderWithApp(createElement(), app);
  fireEvent(screen.getByLabelText('Canvas'), 'layout', { nativeEvent: { layout: CANVAS_AREA } });
  await advanceFrames();

  return {
    ...app,
    ...callbacks,
    onReactCommit,
    getLayers: () => selectCurrentPage(store.getState()).layers,
    getSelectedLayerIds: () => selectSelectedLayerIds(store.getState()),
    async changeProps(changedProps) {
      screen.rerender(createElement(changedProps));
      await finishAnimations();
    },
    async dispatchAction(action) {
      await act(async () => store.dispatch(action));
      await advanceFrames();
    },
  };
}

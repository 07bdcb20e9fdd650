import { Picture } from '@shopify/react-native-skia';
import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import BookCanvas from '../../src/components/preview/BookCanvas';
import BookPreview from '../../src/components/preview/BookPreview';
import PreviewFrame from '../../src/components/preview/PreviewFrame';
import { renderImage } from '../../src/rendering';
import { openTestBook } from './book';
import { readPixels } from './rendering';
import { renderWithApp } from './renderWithApp';

// With a soft cover, a page is 250 points wide and tall in both areas. It starts at 18,175 in the
// first, and the spine is at 262,25 in the second.
export const PORTRAIT_AREA = { x: 0, y: 0, width: 280, height: 600 };
export const LANDSCAPE_AREA = { x: 0, y: 0, width: 524, height: 300 };
export const PAGE_CENTER = { x: 143, y: 300 };

// Each test renders real page textures and plays whole animations.
jest.setTimeout(30_000);

const SETTLE_STEP_MS = 250;
const SETTLE_STEP_COUNT = 5;

/** The test file must use fake timers. */
export const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lets a turn end, and React and the texture cache catch up. */
export async function waitForRest() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(SETTLE_STEP_MS);
}

export async function setPreviewArea(area) {
  act(() => screen.UNSAFE_getByType(PreviewFrame).props.onAreaChange(area));
  await waitForRest();
}

/** Shows a soft-cover book. `content` is the argument of `openTestBook`. */
export async function renderPreview({ area = PORTRAIT_AREA, props, cover, ...content } = {}) {
  const app = await openTestBook({ ...content, cover: { coverStyle: 'soft', ...cover } });
  const onReactCommit = jest.fn();
  renderWithApp(
    <Profiler id="preview" onRender={onReactCommit}>
      <BookPreview {...props} />
    </Profiler>,
    app,
  );
  await setPreviewArea(area);
  return { ...app, onReactCommit };
}

// `fireGestureHandler` always ends its gesture, so a finger that stays down calls the handlers.
const getHandlers = (testId) => getByGestureTestId(testId).handlers;

/** Moves one finger by `x` and `y` from a height of `startY`, and returns its ways to end. */
export function startDrag({ x, y = 0, startY = PAGE_CENTER.y }) {
  const event = { y: startY + y, translationX: x, translationY: y, changeX: x, changeY: y };
  getHandlers('book-pan').onChange(event);
  return {
    release: (velocityX = 0) => getHandlers('book-pan').onEnd({ ...event, velocityX }, true),
    cancel: () => getHandlers('book-pan').onEnd({ ...event, velocityX: 0 }, false),
  };
}

export async function performSwipe(x, velocityX) {
  startDrag({ x }).release(velocityX);
  await waitForRest();
}

export async function performTap(point) {
  getHandlers('book-tap').onEnd(point, true);
  await waitForRest();
}

export async function performPinch({ x: focalX, y: focalY }, scale) {
  const { onStart, onUpdate, onEnd } = getHandlers('book-pinch');
  onStart({ focalX, focalY, scale: 1 });
  onUpdate({ focalX, focalY, scale, numberOfPointers: 2 });
  onEnd();
  await waitForRest();
}

export const readPositionLabel = () => screen.getByRole('status').props.children;

/** Returns the values that the current frame is drawn from. */
export function readStage() {
  const { turn, progress, dragY, zoom, textures } = screen.UNSAFE_getByType(BookCanvas.type).props;
  return {
    turn: turn.get(),
    progress: progress.get(),
    dragY: dragY.get(),
    zoom: zoom.get(),
    textures: textures.get(),
  };
}

export function readFrameColor({ x, y }) {
  const picture = screen.UNSAFE_getByType(Picture).props.picture.get();
  const image = renderImage({ width: 1, height: 1 }, (canvas) => {
    canvas.translate(-x, -y);
    canvas.drawPicture(picture);
  });
  return readPixels(image).getColor(0, 0);
}

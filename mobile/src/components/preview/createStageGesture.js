import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { convertToUnzoomedPoint } from './bookZoom';

// In points: a finger that moves farther drags, and one that moves less taps.
const DRAG_THRESHOLD = 8;

/**
 * One finger turns pages, or pans the book while it is zoomed. Two fingers zoom.
 *
 * @param {object} options
 * @param {object} options.turnControls A result of `usePageTurner`.
 * @param {object} options.zoomControls A result of `useBookZoom`.
 * @param {(point: { x: number, y: number }) => void} options.onTap Receives an unzoomed point.
 */
export default function createStageGesture({ layout, turnControls, zoomControls, onTap }) {
  const { updateDrag, finishDrag, cancelDrag } = turnControls;
  const { zoom, panZoom, startPinch, updatePinch, finishPinch } = zoomControls;
  const isZoomed = zoomControls.restingScale > 1;

  const pan = Gesture.Pan()
    .withTestId('book-pan')
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onChange((event) => {
      'worklet';
      if (isZoomed) panZoom(event);
      else updateDrag(event);
    })
    .onEnd((event, isReleased) => {
      'worklet';
      if (isReleased && !isZoomed) finishDrag(event);
      else cancelDrag();
    });

  const pinch = Gesture.Pinch()
    .withTestId('book-pinch')
    .onStart(startPinch)
    .onUpdate(updatePinch)
    .onEnd(finishPinch);

  const tap = Gesture.Tap()
    .withTestId('book-tap')
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x, y }, isReleased) => {
      'worklet';
      if (isReleased) scheduleOnRN(onTap, convertToUnzoomedPoint({ x, y }, zoom.get(), layout));
    });

  return Gesture.Race(pinch, pan, tap);
}

import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { resizeCropRect, transformCropRect } from '../../document/cropRect';
import {
  getCentroid,
  measurePinch,
  removeTouches,
  updateTouches,
} from '../canvas/gestures/touches';
import { convertToPagePoint, convertToScreenBox } from '../canvas/viewport';
import { findCropHandle } from './cropHandles';
import { getCropViewport } from './stageViewport';

function dragHandle({ startRect, startTouch, direction }, [touch], viewport, scene) {
  'worklet';
  const { keepsAspectRatio, photoSize } = scene;
  const offset = {
    x: (touch.x - startTouch.x) / viewport.scale,
    y: (touch.y - startTouch.y) / viewport.scale,
  };
  return resizeCropRect(startRect, { direction, offset, keepsAspectRatio }, photoSize);
}

/** The fingers hold the rectangle, or with `keepsFrame` the photo, which has the inverse effect. */
function dragContent(drag, touches, viewport, { keepsFrame, photoSize }) {
  'worklet';
  const start = convertToPagePoint(getCentroid(drag.touches), viewport);
  const end = convertToPagePoint(getCentroid(touches), viewport);
  const { scale } = measurePinch(drag.touches, touches);
  const step = keepsFrame
    ? { pivot: end, target: start, scale: 1 / scale }
    : { pivot: start, target: end, scale };
  return transformCropRect(drag.rect, step, photoSize);
}

/** Changes the shared value `cropRect` on the UI thread, and calls `onCommit(rect)` at the end. */
export default function useCropGesture({ scene, cropRect, area, onCommit }) {
  // `{ touches, rect, hasMoved, startTouch, startRect, direction }`, or null with no finger down.
  const drag = useSharedValue(null);

  return useMemo(() => {
    function handleTouchesDown({ changedTouches }) {
      'worklet';
      if (!scene.get()) return;
      const rect = cropRect.get();
      const touches = [...(drag.get()?.touches ?? []), ...changedTouches];
      const frameRect = convertToScreenBox(rect, getCropViewport(rect, scene.get(), area));
      const canResize = touches.length === 1 && !scene.get().keepsFrame;
      const direction = canResize ? findCropHandle(touches[0], frameRect) : null;
      drag.set({
        ...drag.get(),
        touches,
        rect,
        startTouch: touches[0],
        startRect: rect,
        direction,
      });
    }

    function handleTouchesMove({ allTouches }) {
      'worklet';
      const current = drag.get();
      if (!current || !scene.get()) return;
      const touches = updateTouches(current.touches, allTouches);
      const viewport = getCropViewport(current.rect, scene.get(), area);
      const rect = current.direction
        ? dragHandle(current, touches, viewport, scene.get())
        : dragContent(current, touches, viewport, scene.get());
      drag.set({ ...current, touches, rect, hasMoved: true });
      cropRect.set(rect);
    }

    function endDrag() {
      'worklet';
      if (drag.get()?.hasMoved) scheduleOnRN(onCommit, drag.get().rect);
      drag.set(null);
    }

    function handleTouchesUp({ changedTouches }) {
      'worklet';
      const current = drag.get();
      if (!current) return;
      const touches = removeTouches(current.touches, changedTouches);
      if (touches.length > 0) drag.set({ ...current, touches });
      else endDrag();
    }

    // The pan only claims the touches. Its own events would drop the movement before activation.
    return Gesture.Pan()
      .withTestId('crop')
      .onTouchesDown(handleTouchesDown)
      .onTouchesMove(handleTouchesMove)
      .onTouchesUp(handleTouchesUp)
      .onTouchesCancelled(endDrag);
  }, [area, cropRect, drag, onCommit, scene]);
}

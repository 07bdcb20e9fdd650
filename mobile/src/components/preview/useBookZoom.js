import { useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { convertToUnzoomedPoint, createAnchoredZoom, clampZoom, NO_ZOOM } from './bookZoom';

const BUTTON_ZOOM = { scale: 2, x: 0, y: 0 };
// A smaller zoom would be hard to notice, yet would stop swipes from turning pages.
const MIN_RESTING_SCALE = 1.15;
const ZOOM_TIMING = { duration: 200 };

/**
 * `zoom` is a shared value, and `restingScale` its scale after the last gesture or button press.
 * The returned functions are worklets.
 */
export default function useBookZoom(layout) {
  const zoom = useSharedValue(NO_ZOOM);
  const pinchStart = useSharedValue(null);
  const [restingScale, setRestingScale] = useState(1);

  function animateZoom(targetZoom) {
    'worklet';
    zoom.set(withTiming(targetZoom, ZOOM_TIMING));
    scheduleOnRN(setRestingScale, targetZoom.scale);
  }

  function resetZoom() {
    'worklet';
    if (zoom.get().scale > 1) animateZoom(NO_ZOOM);
  }

  function toggleZoom() {
    'worklet';
    animateZoom(restingScale > 1 ? NO_ZOOM : BUTTON_ZOOM);
  }

  function startPinch({ focalX, focalY }) {
    'worklet';
    const anchor = convertToUnzoomedPoint({ x: focalX, y: focalY }, zoom.get(), layout);
    pinchStart.set({ anchor, scale: zoom.get().scale });
  }

  function updatePinch({ scale, focalX, focalY, numberOfPointers }) {
    'worklet';
    // When one finger lifts, the focal point jumps to the other.
    if (numberOfPointers < 2) return;
    const { anchor, scale: startScale } = pinchStart.get();
    zoom.set(createAnchoredZoom(startScale * scale, anchor, { x: focalX, y: focalY }, layout));
  }

  function finishPinch() {
    'worklet';
    if (zoom.get().scale < MIN_RESTING_SCALE) animateZoom(NO_ZOOM);
    else scheduleOnRN(setRestingScale, zoom.get().scale);
  }

  function panZoom({ changeX, changeY }) {
    'worklet';
    const { scale, x, y } = zoom.get();
    zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, layout));
  }

  return {
    zoom,
    restingScale,
    resetZoom,
    toggleZoom,
    startPinch,
    updatePinch,
    finishPinch,
    panZoom,
  };
}

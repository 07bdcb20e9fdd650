import { useMemo, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getRectCenter } from '../../document/geometry';
import { getBoxBounds } from '../../document/transform';
import { clampViewport, createViewport, getFitViewport, revealRect } from './viewport';

const ANIMATION_DURATION_MS = 180;
const BUTTON_ZOOM = 2;
// A zoom in this range returns to the fitted page when the fingers lift.
const FIT_ZOOM_RANGE = { min: 0.8, max: 1.02 };

/**
 * Holds the zoom and pan, and keeps the selection in `visibleArea` while a sheet is open.
 * `zoomedViewport` is React state: the viewport at rest, or null for the fitted page.
 * The functions in `controls` are worklets.
 */
export default function useViewport({ pageSize, canvasArea, visibleArea, scene }) {
  const viewport = useSharedValue(getFitViewport(pageSize, canvasArea));
  // The user's own zoom, or null for the fitted page. It returns when a sheet closes.
  const preferredViewport = useSharedValue(null);
  const [zoomedViewport, setZoomedViewport] = useState(null);

  const focusRect = useDerivedValue(() => {
    const selection = scene.get()?.selection;
    return selection ? getBoxBounds(selection.box) : { x: 0, y: 0, ...pageSize };
  });

  const controls = useMemo(() => {
    const fitViewport = getFitViewport(pageSize, canvasArea);

    function getZoomedViewport() {
      'worklet';
      const { scale } = viewport.get();
      const isZoomedIn = scale > fitViewport.scale * FIT_ZOOM_RANGE.max;
      const isZoomedOut =
        scale < getFitViewport(pageSize, visibleArea.get()).scale * FIT_ZOOM_RANGE.min;
      return isZoomedIn || isZoomedOut ? { ...viewport.get() } : null;
    }

    function animateViewport(target) {
      'worklet';
      const config = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
      viewport.set(
        withTiming(target, config, (hasFinished) => {
          if (hasFinished) scheduleOnRN(setZoomedViewport, getZoomedViewport());
        }),
      );
    }

    function isCovered() {
      'worklet';
      return visibleArea.get().height < canvasArea.height;
    }

    function revealFocus() {
      'worklet';
      const area = visibleArea.get();
      const preferred = preferredViewport.get();
      const base = preferred ? clampViewport(preferred, pageSize, area) : fitViewport;
      animateViewport(isCovered() ? revealRect(base, focusRect.get(), pageSize, area) : base);
    }

    function finishNavigation() {
      'worklet';
      const zoomed = getZoomedViewport();
      preferredViewport.set(zoomed);
      scheduleOnRN(setZoomedViewport, zoomed);
      if (!zoomed && !isCovered()) animateViewport(fitViewport);
    }

    function toggleZoom() {
      'worklet';
      if (getZoomedViewport()) {
        preferredViewport.set(null);
        revealFocus();
        return;
      }
      const area = visibleArea.get();
      const centered = createViewport(
        getRectCenter(focusRect.get()),
        { x: area.width / 2, y: area.height / 2 },
        fitViewport.scale * BUTTON_ZOOM,
      );
      preferredViewport.set(centered);
      animateViewport(clampViewport(centered, pageSize, area));
    }

    return { finishNavigation, isCovered, revealFocus, toggleZoom };
  }, [canvasArea, focusRect, pageSize, preferredViewport, viewport, visibleArea]);

  const { isCovered, revealFocus } = controls;
  useAnimatedReaction(
    () => JSON.stringify([pageSize, visibleArea.get(), isCovered() && focusRect.get()]),
    (layout, previousLayout) => {
      if (previousLayout !== null && layout !== previousLayout) revealFocus();
    },
  );

  return { viewport, zoomedViewport, controls };
}

import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDevice } from '../context/ServicesContext';
import { clampToRange } from '../utils/math';
import { getCellIndex, getCellOrigin, getEdgeScrollSpeed } from '../utils/reorderGrid';

const LONG_PRESS_MS = 300;
// Below the scroll view's own threshold, so that a drag on a handle starts before a scroll.
const HANDLE_ACTIVATION_OFFSET = 2;

/**
 * Drag reordering for a FlashList whose cells all have one size. The gesture belongs on a view
 * around the list, not on the cells, which are recycled while the list scrolls under the finger.
 *
 * @param {object} options
 * @param {object} options.grid See `utils/reorderGrid`.
 * @param {number} options.headerHeight The height of the content above the first cell.
 * @param {number} options.handleWidth A strip at the right edge that drags with no long press.
 * @param {(fromIndex: number, toIndex: number) => void} options.onReorder
 * @returns {{ gesture, drag, draggedIndex, listProps }} `drag` is a shared value that holds null or
 *   `{ fromIndex, toIndex, x, y }`, with the dragged cell's top left in the viewport.
 */
export default function useDragReorder({
  listRef,
  grid,
  viewportHeight,
  headerHeight,
  handleWidth,
  onReorder,
}) {
  const { haptics } = useDevice();
  const [draggedIndex, setDraggedIndex] = useState(null);
  const [dropCount, setDropCount] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const scrollOffset = useSharedValue(0);
  // `{ fromIndex, grabOffset, x, y }`, where `x` and `y` are the finger's position in the viewport.
  const pointer = useSharedValue(null);
  const isDragging = draggedIndex !== null;

  function getDrag() {
    'worklet';
    if (!pointer.get()) return null;
    const { fromIndex, grabOffset } = pointer.get();
    const x = grid.columnCount > 1 ? pointer.get().x - grabOffset.x : 0;
    const y = pointer.get().y - grabOffset.y;
    const center = {
      x: x + grid.cellWidth / 2,
      y: y + grid.cellHeight / 2 + scrollOffset.get() - headerHeight,
    };
    const toIndex = clampToRange(getCellIndex(center, grid), { min: 0, max: grid.itemCount - 1 });
    return { fromIndex, toIndex, x, y };
  }
  const drag = useDerivedValue(getDrag);

  function startDrag(index) {
    haptics.triggerLightImpact();
    setDraggedIndex(index);
  }

  function finishDrag(fromIndex, toIndex) {
    setDraggedIndex(null);
    setDropCount((count) => count + 1);
    if (fromIndex === toIndex) return;
    haptics.triggerLightImpact();
    onReorder(fromIndex, toIndex);
  }

  function createPanGesture() {
    return Gesture.Pan()
      .maxPointers(1)
      .shouldCancelWhenOutside(false)
      .onStart(({ x, y, translationX, translationY }) => {
        'worklet';
        const point = {
          x: x - translationX,
          y: y - translationY + scrollOffset.get() - headerHeight,
        };
        const fromIndex = getCellIndex(point, grid);
        if (fromIndex < 0 || fromIndex >= grid.itemCount) return;
        const origin = getCellOrigin(fromIndex, grid);
        const grabOffset = { x: point.x - origin.x, y: point.y - origin.y };
        pointer.set({ fromIndex, grabOffset, x, y });
        scheduleOnRN(startDrag, fromIndex);
      })
      .onUpdate(({ x, y }) => {
        'worklet';
        if (pointer.get()) pointer.set({ ...pointer.get(), x, y });
      })
      .onEnd((event, isCompleted) => {
        'worklet';
        if (!pointer.get()) return;
        const { fromIndex, toIndex } = getDrag();
        scheduleOnRN(finishDrag, fromIndex, isCompleted ? toIndex : fromIndex);
      });
  }

  const longPressGesture = createPanGesture()
    .activateAfterLongPress(LONG_PRESS_MS)
    .withTestId('reorder');
  const handleGesture = createPanGesture()
    .enabled(handleWidth > 0)
    .hitSlop({ right: 0, width: handleWidth })
    .activeOffsetY([-HANDLE_ACTIVATION_OFFSET, HANDLE_ACTIVATION_OFFSET]);

  // After a drop, the cells stay shifted until React has rendered the new order.
  useLayoutEffect(() => {
    pointer.set(null);
  }, [dropCount, pointer]);

  const scrollAtEdge = useEffectEvent((elapsedMs) => {
    const speed = pointer.get() ? getEdgeScrollSpeed(pointer.get().y, viewportHeight) : 0;
    if (speed === 0) return;
    const offsetRange = { min: 0, max: Math.max(0, contentHeight - viewportHeight) };
    const offset = clampToRange(scrollOffset.get() + speed * elapsedMs, offsetRange);
    scrollOffset.set(offset);
    listRef.current.scrollToOffset({ offset, animated: false });
  });

  useEffect(() => {
    if (!isDragging) return undefined;
    let previousTime;
    let frameId = requestAnimationFrame(function handleFrame(time) {
      scrollAtEdge(time - (previousTime ?? time));
      previousTime = time;
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  return {
    gesture: Gesture.Race(handleGesture, longPressGesture),
    drag,
    draggedIndex,
    listProps: {
      scrollEnabled: !isDragging,
      scrollEventThrottle: 16,
      // FlashList would otherwise scroll after a moved item.
      maintainVisibleContentPosition: { disabled: true },
      onContentSizeChange: (width, height) => setContentHeight(height),
      onScroll({ nativeEvent }) {
        if (!isDragging) scrollOffset.set(nativeEvent.contentOffset.y);
      },
    },
  };
}

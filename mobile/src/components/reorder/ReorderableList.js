import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import useDragReorder from '../../hooks/useDragReorder';
import ReorderableCell from './ReorderableCell';

const DRAGGED_SCALE = 1.03;

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  draggedCell: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});

/**
 * A virtualized list or grid of equal cells that a long press picks up. It fills its parent.
 *
 * @param {object} props
 * @param {number} [props.handleWidth] A strip at the right edge that drags with no long press.
 * @param {(fromIndex: number, toIndex: number) => void} props.onReorder
 */
export default function ReorderableList({
  ref,
  data,
  renderItem,
  cellHeight,
  columnCount = 1,
  handleWidth = 0,
  header,
  footer,
  onReorder,
  ...flashListProps
}) {
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [headerHeight, setHeaderHeight] = useState(0);
  const cellWidth = viewport.width / columnCount;
  const grid = useMemo(
    () => ({ itemCount: data.length, columnCount, cellWidth, cellHeight }),
    [data.length, columnCount, cellWidth, cellHeight],
  );
  const { gesture, drag, draggedIndex, listProps } = useDragReorder({
    listRef,
    grid,
    viewportHeight: viewport.height,
    headerHeight,
    handleWidth,
    onReorder,
  });
  const draggedItem = draggedIndex === null ? undefined : data[draggedIndex];

  const draggedStyle = useAnimatedStyle(() => ({
    opacity: drag.get() ? 1 : 0,
    transform: [
      { translateX: drag.get()?.x ?? 0 },
      { translateY: drag.get()?.y ?? 0 },
      { scale: DRAGGED_SCALE },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="reorder-viewport"
        collapsable={false}
        style={styles.viewport}
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
      >
        <FlashList
          ref={listRef}
          data={data}
          numColumns={columnCount}
          // The default mounts several times as many cells as are visible, which slows opening.
          drawDistance={cellHeight}
          ListHeaderComponent={
            <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
              {header}
            </View>
          }
          ListFooterComponent={footer}
          renderItem={({ item, index }) => (
            <ReorderableCell index={index} grid={grid} drag={drag}>
              {renderItem({ item, index, isDragged: false })}
            </ReorderableCell>
          )}
          {...flashListProps}
          {...listProps}
        />
        <Animated.View
          aria-hidden
          style={[styles.draggedCell, { width: cellWidth, height: cellHeight }, draggedStyle]}
        >
          {draggedItem !== undefined &&
            renderItem({ item: draggedItem, index: draggedIndex, isDragged: true })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import CanvasStage from './CanvasStage';
import { MIN_AREA_SIDE } from './viewport';

/**
 * Shows the current page, and edits it and the selection by touch.
 *
 * @param {object} props
 * @param {'select' | 'multiSelect' | 'draw' | 'eyedropper'} props.mode
 * @param {{ tool, color, size, opacity }} [props.brush] `size` is in page pixels.
 * @param {boolean} [props.isSheetOpen]
 * @param {object} [props.sheetTop] A shared value with the window y of the open sheet's top edge.
 * @param {(layer: object) => void} props.onLayerDoubleTap
 * @param {(layer: object) => void} props.onEmptyFrameTap
 * @param {(color: string) => void} props.onColorPicked
 */
export default function EditorCanvas(props) {
  const containerRef = useRef(null);
  const [canvasArea, setCanvasArea] = useState(null);
  const [windowY, setWindowY] = useState(0);

  // Measured when a sheet opens, because the screen is still in its transition at the first layout.
  useEffect(() => {
    if (props.isSheetOpen) containerRef.current.measureInWindow((x, y) => setWindowY(y));
  }, [props.isSheetOpen, canvasArea]);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can be laid out with no size.
    if (Math.min(width, height) >= MIN_AREA_SIDE) setCanvasArea({ width, height });
  }

  return (
    <View
      ref={containerRef}
      role="group"
      aria-label="Canvas"
      className="flex-1 overflow-hidden bg-canvasBackdrop"
      onLayout={handleLayout}
    >
      {canvasArea && <CanvasStage canvasArea={canvasArea} windowY={windowY} {...props} />}
    </View>
  );
}

import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useDispatch } from 'react-redux';

import { getCropRect } from '../../document/crop';
import { addMaskStroke } from '../../document/cutout';
import { editPage } from '../../store/editThunks';
import useCanvasGesture from '../canvas/gestures/useCanvasGesture';
import useViewport from '../canvas/useViewport';
import { getFitViewport } from '../canvas/viewport';
import ZoomButton from '../canvas/ZoomButton';
import { drawBrushFrame } from './drawBrushFrame';
import StageCanvas from './StageCanvas';
import { createUncroppedLayer } from './stageLayers';
import useStageScene from './useStageScene';

function listBrushLayers(layer) {
  const originalProps = { currentPath: layer.props.originalPath, maskStrokes: [] };
  return [createUncroppedLayer(layer), createUncroppedLayer(layer, originalProps)];
}

function BrushSizePreview({ size }) {
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{ pointerEvents: 'none' }}
    >
      <View
        className="rounded-full border-2 border-onStage bg-scrim"
        style={{ width: size, height: size }}
      />
    </View>
  );
}

/** The Editor's draw mode and zoom, with the cropped photo in the role of the page. */
export default function BrushStage({ layer, area, settings }) {
  const { brushTool, brushSize, isSizingBrush } = settings;
  const dispatch = useDispatch();
  const [committedInteractionId, setCommittedInteractionId] = useState(0);

  const cropRect = useMemo(() => getCropRect(layer.props), [layer]);
  const layers = useMemo(() => listBrushLayers(layer), [layer]);
  const fields = useMemo(
    () => ({ cropRect, committedInteractionId, showsRemovedArea: brushTool === 'restore' }),
    [brushTool, committedInteractionId, cropRect],
  );
  const scene = useStageScene(layers, fields);

  const { width, height } = cropRect;
  const pageSize = useMemo(() => ({ width, height }), [width, height]);
  const visibleArea = useDerivedValue(() => area);
  const layout = { pageSize, canvasArea: area, visibleArea, scene };
  const { viewport, zoomedViewport, controls } = useViewport(layout);

  const { scale } = zoomedViewport ?? getFitViewport(pageSize, area);
  const brush = useMemo(
    () => ({ tool: brushTool, size: brushSize / scale }),
    [brushSize, brushTool, scale],
  );
  const layerId = layer.id;
  const controller = useMemo(
    () => ({
      commitInteraction({ id, kind, stroke }) {
        if (kind === 'stroke') dispatch(editPage((page) => addMaskStroke(page, layerId, stroke)));
        setCommittedInteractionId(id);
      },
    }),
    [dispatch, layerId],
  );
  const { gesture, liveInteractions } = useCanvasGesture({
    ...layout,
    mode: 'draw',
    brush,
    controller,
    viewport,
    finishNavigation: controls.finishNavigation,
  });

  const frame = useDerivedValue(() => ({
    scene: scene.get(),
    viewport: viewport.get(),
    strokes: liveInteractions
      .get()
      .filter(({ kind }) => kind === 'stroke')
      .map(({ stroke }) => stroke),
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View className="flex-1" collapsable={false}>
          <StageCanvas area={area} frame={frame} drawFrame={drawBrushFrame} />
        </View>
      </GestureDetector>
      {isSizingBrush && <BrushSizePreview size={brushSize} />}
      <ZoomButton
        isZoomed={zoomedViewport !== null}
        onPress={() => scheduleOnUI(controls.toggleZoom)}
      />
    </>
  );
}

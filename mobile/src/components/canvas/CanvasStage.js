import { useMemo } from 'react';
import { PixelRatio, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useSelector } from 'react-redux';

import { getEnclosingBox } from '../../document/transform';
import useRenderResources from '../../hooks/useRenderResources';
import { getLayerBounds, listMissingFonts } from '../../rendering';
import { selectCurrentPage, selectOpenProject } from '../../store/editorSlice';
import { clampToRange } from '../../utils/math';
import useCanvasGesture from './gestures/useCanvasGesture';
import MissingFontBadge from './MissingFontBadge';
import PageShadow from './PageShadow';
import { getRegionPageRect, listRegions } from './scene/regions';
import SceneView from './SceneView';
import TransformLabel from './TransformLabel';
import useSceneController from './useSceneController';
import useViewport from './useViewport';
import { getFitViewport, MIN_AREA_SIDE } from './viewport';
import ZoomButton from './ZoomButton';

/** The content of `EditorCanvas`, once its size `canvasArea` and its window y are measured. */
export default function CanvasStage({
  canvasArea,
  windowY,
  mode,
  brush,
  sheetTop,
  isSheetOpen,
  ...callbacks
}) {
  const project = useSelector(selectOpenProject);
  const page = useSelector(selectCurrentPage);
  const { width, height } = project;
  const pageSize = useMemo(() => ({ width, height }), [width, height]);

  const scene = useSharedValue(null);
  const visibleArea = useDerivedValue(() => {
    if (!isSheetOpen) return canvasArea;
    const heightRange = { min: MIN_AREA_SIDE, max: canvasArea.height };
    return { ...canvasArea, height: clampToRange(sheetTop.get() - windowY, heightRange) };
  });
  const layout = { pageSize, canvasArea, visibleArea };
  const { viewport, zoomedViewport, controls } = useViewport({ ...layout, scene });

  const regions = useMemo(
    () => listRegions({ pageSize, canvasArea, zoomedViewport, pixelRatio: PixelRatio.get() }),
    [pageSize, canvasArea, zoomedViewport],
  );
  const visibleRegion = regions.at(-1);
  const resources = useRenderResources(project, page, {
    pixelScale: visibleRegion.scale,
    visibleRect: getRegionPageRect(visibleRegion),
  });
  const sceneOptions = { mode, tool: brush?.tool, resources, regions };
  const controller = useSceneController(scene, sceneOptions, callbacks);

  const { gesture, interaction, liveInteractions } = useCanvasGesture({
    ...layout,
    mode,
    brush,
    scene,
    controller,
    viewport,
    finishNavigation: controls.finishNavigation,
  });
  const frameValues = { scene, viewport, interactions: liveInteractions };
  const missingFontLayers = page.layers.filter(
    (layer) => layer.visible && listMissingFonts([layer], resources).length > 0,
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View className="flex-1" collapsable={false}>
          <View className="flex-1" style={{ pointerEvents: 'none' }}>
            <PageShadow
              pageSize={pageSize}
              fitScale={getFitViewport(pageSize, canvasArea).scale}
              viewport={viewport}
            />
            <SceneView {...frameValues} visibleArea={visibleArea} />
            {missingFontLayers.map((layer) => (
              <MissingFontBadge
                key={layer.id}
                layerId={layer.id}
                box={getEnclosingBox([layer], () => getLayerBounds(layer, resources))}
                {...frameValues}
              />
            ))}
            <TransformLabel scene={scene} interaction={interaction} canvasArea={canvasArea} />
          </View>
        </View>
      </GestureDetector>
      <ZoomButton
        isZoomed={zoomedViewport !== null}
        onPress={() => scheduleOnUI(controls.toggleZoom)}
      />
    </>
  );
}

import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { applyTransform, getLayerPaintBounds } from '../../rendering';
import { drawRect } from '../../rendering/skiaObjects';
import { convertToScreenBox } from '../canvas/viewport';
import StageCanvas from './StageCanvas';
import { createUprightLayer } from './stageLayers';
import { getStageViewport } from './stageViewport';
import useStageScene from './useStageScene';

const MARGIN = 16;

function drawPreviewFrame(canvas, { scene, area }) {
  'worklet';
  const viewport = getStageViewport(scene.bounds, area, MARGIN);
  drawRect(canvas, convertToScreenBox(scene.bounds, viewport), { shader: scene.checkerboard });
  applyTransform(canvas, { ...viewport, rotation: 0 });
  canvas.drawPicture(scene.pictures[0]);
}

/** The photo as the page shows it, with its frame. */
export default function PreviewStage({ layer, area }) {
  const layers = useMemo(() => [createUprightLayer(layer)], [layer]);
  const fields = useMemo(() => ({ bounds: getLayerPaintBounds(layer) }), [layer]);
  const scene = useStageScene(layers, fields);
  const frame = useDerivedValue(() => ({ scene: scene.get() }));
  return <StageCanvas area={area} frame={frame} drawFrame={drawPreviewFrame} />;
}

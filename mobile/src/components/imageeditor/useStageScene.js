import { useLayoutEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useSelector } from 'react-redux';

import { getPageBounds } from '../../document/geometry';
import useRenderResources from '../../hooks/useRenderResources';
import { drawLayer, getLayerPaintBounds } from '../../rendering';
import { disposeObjects, recordPicture } from '../../rendering/skiaObjects';
import { selectOpenProject } from '../../store/editorSlice';
import { createCheckerboardShader } from './checkerboard';

function recordLayer(layer, resources) {
  const bounds = getPageBounds(getLayerPaintBounds(layer, resources), layer);
  return recordPicture(bounds, (canvas) => drawLayer(canvas, layer, resources));
}

/**
 * Returns a shared value with what the UI thread needs to draw a stage: `pictures`, one for each of
 * `layers`, a `checkerboard` shader, and the plain data of `fields`. Memoize both arguments.
 */
export default function useStageScene(layers, fields) {
  const project = useSelector(selectOpenProject);
  const resources = useRenderResources(project, { layers }, { pixelScale: Infinity });
  const scene = useSharedValue(null);

  useLayoutEffect(() => {
    const checkerboard = createCheckerboardShader();
    const pictures = layers.map((layer) => recordLayer(layer, resources));
    scene.set({ ...fields, checkerboard, pictures });
    return () => {
      // Both calls join the UI thread's queue, so the objects are out of use when they are disposed.
      scene.set(null);
      scheduleOnUI(disposeObjects, [checkerboard, ...pictures]);
    };
  }, [fields, layers, resources, scene]);

  return scene;
}

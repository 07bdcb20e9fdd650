import { useLayoutEffect, useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { scheduleOnUI } from 'react-native-worklets';

import { disposeObjects } from '../../rendering/skiaObjects';
import {
  selectCurrentPage,
  selectCurrentPageIndex,
  selectSelectedLayerIds,
} from '../../store/editorSlice';
import { createCanvasController } from './canvasController';

/** Keeps the shared value `scene` in step with the store, and returns the canvas controller. */
export default function useSceneController(scene, { mode, tool, resources, regions }, callbacks) {
  const store = useStore();
  const page = useSelector(selectCurrentPage);
  const pageIndex = useSelector(selectCurrentPageIndex);
  const selectedLayerIds = useSelector(selectSelectedLayerIds);

  const controller = useMemo(
    () =>
      createCanvasController(store, (nextScene, unusedObjects) => {
        // Both calls join the UI thread's queue, so the old scene is out of use when it is disposed.
        scene.set(nextScene);
        scheduleOnUI(disposeObjects, unusedObjects);
      }),
    [scene, store],
  );

  useLayoutEffect(() => controller.setCallbacks(callbacks));
  useLayoutEffect(
    () => controller.showCurrentPage({ mode, tool, resources, regions }),
    [controller, mode, tool, resources, regions, page, pageIndex, selectedLayerIds],
  );
  useLayoutEffect(() => controller.releaseScene, [controller]);

  return controller;
}

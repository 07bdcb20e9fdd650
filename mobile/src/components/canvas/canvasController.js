import { isEmptyFrame } from '../../document/photoFrames';
import { resizeLayerSide } from '../../document/transformSides';
import { findLayerAtPoint, getLayerBounds } from '../../rendering';
import {
  commitStroke,
  commitTransform,
  dropCollagePhoto,
  toggleLayerSelection,
} from '../../store/canvasThunks';
import {
  layersSelected,
  selectCurrentPage,
  selectCurrentPageIndex,
  selectOpenProject,
  selectSelectedLayerIds,
} from '../../store/editorSlice';
import { editPage } from '../../store/editThunks';
import { reportError } from '../../store/toastSlice';
import { readSceneColor } from './frame/eyedropper';
import { isTransform } from './gestures/interactions';
import { buildScene } from './scene/buildScene';
import { createSceneCache } from './scene/sceneCache';
import { findSwapTarget } from './scene/selection';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * The canvas's JS-thread half: it builds scenes from the store, and turns each ended interaction
 * into one action. It is outside React, so that a gesture can change the scene without a render.
 *
 * @param {object} store
 * @param {(scene: object | null, unusedObjects: object[]) => void} onSceneChange Takes ownership
 *   of the Skia objects that the new scene no longer uses.
 */
export function createCanvasController(store, onSceneChange) {
  const cache = createSceneCache();
  let options = null;
  let callbacks = {};
  let scene = null;
  let committedInteractionId = 0;
  let lastTap = null;
  // The gesture in progress, which reaches the store only when it ends.
  let grabbedLayerIds = null;
  let pendingSideDrag = null;
  let frameRequestId = null;

  function applySideDrag(page, sideDrag) {
    if (!scene.selection?.resizableSides.length) return page;
    const getBounds = (layer) => getLayerBounds(layer, options.resources);
    return resizeLayerSide(page, scene.selection.layerIds[0], sideDrag, getBounds);
  }

  function findPressedLayer({ startPoint, hitTolerance }) {
    const { layers } = selectCurrentPage(store.getState());
    return findLayerAtPoint(startPoint, layers, options.resources, hitTolerance);
  }

  function cancelSideDragPreview() {
    if (frameRequestId !== null) cancelAnimationFrame(frameRequestId);
    frameRequestId = null;
  }

  function updateScene(page = selectCurrentPage(store.getState())) {
    const state = store.getState();
    const context = {
      ...options,
      cache,
      page,
      project: selectOpenProject(state),
      pageIndex: selectCurrentPageIndex(state),
      selectedLayerIds: grabbedLayerIds ?? selectSelectedLayerIds(state),
    };
    scene = { ...buildScene(context), committedInteractionId };
    onSceneChange(scene, cache.takeUnusedObjects());
  }

  function handleTap(press) {
    const layer = findPressedLayer(press);
    if (options.mode === 'multiSelect') {
      if (layer) store.dispatch(toggleLayerSelection(layer.id));
      return;
    }
    if (press.dragTarget.kind === 'rotate') return;

    store.dispatch(layersSelected(layer ? [layer.id] : []));
    if (!layer) return;
    const isDoubleTap =
      lastTap?.layerId === layer.id && press.startTime - lastTap.time < DOUBLE_TAP_TIMEOUT_MS;
    lastTap = isDoubleTap ? null : { layerId: layer.id, time: press.startTime };
    if (isEmptyFrame(layer) && !isDoubleTap) callbacks.onEmptyFrameTap(layer);
    if (!isEmptyFrame(layer) && isDoubleTap) callbacks.onLayerDoubleTap(layer);
  }

  function handleTransform(interaction) {
    const { selection } = scene;
    if (!selection) return;
    const { layerIds } = selection;
    const { delta } = interaction;
    const target = findSwapTarget(selection, interaction);
    store.dispatch(
      target ? dropCollagePhoto(layerIds[0], target.layerId) : commitTransform(layerIds, delta),
    );
  }

  function applyInteraction(interaction) {
    const { kind, point, sideDrag, stroke } = interaction;
    if (kind === 'press') handleTap(interaction);
    if (kind === 'stroke') store.dispatch(commitStroke(stroke));
    if (kind === 'pick') callbacks.onColorPicked(readSceneColor(scene, point));
    if (kind === 'resize') store.dispatch(editPage((page) => applySideDrag(page, sideDrag)));
    if (isTransform(interaction)) handleTransform(interaction);
    // A quick drag can end before the UI thread learns that it is on a layer.
    if (kind === 'grab' && grabbedLayerIds) handleTransform({ ...interaction, kind: 'move' });
  }

  return {
    /** @param {{ onLayerDoubleTap, onEmptyFrameTap, onColorPicked }} newCallbacks */
    setCallbacks(newCallbacks) {
      callbacks = newCallbacks;
    },

    /** @param {{ mode, tool, resources, regions }} newOptions */
    showCurrentPage(newOptions) {
      options = newOptions;
      updateScene();
    },

    /** Shows the layer under a starting drag as selected. Returns whether there is one. */
    grabLayer(interaction) {
      const layer = scene && findPressedLayer(interaction);
      if (!layer) return false;
      const keptIds =
        options.mode === 'multiSelect' ? selectSelectedLayerIds(store.getState()) : [];
      grabbedLayerIds = [...keptIds, layer.id];
      updateScene();
      return true;
    },

    /** Text is laid out on this thread, so a side drag is previewed here, at most once a frame. */
    previewSideDrag(sideDrag) {
      if (!scene) return;
      pendingSideDrag = sideDrag;
      frameRequestId ??= requestAnimationFrame(() => {
        frameRequestId = null;
        updateScene(applySideDrag(selectCurrentPage(store.getState()), pendingSideDrag));
      });
    },

    commitInteraction(interaction) {
      // The UI thread's message can arrive after the canvas has unmounted.
      if (!scene) return;
      cancelSideDragPreview();
      try {
        applyInteraction(interaction);
      } catch (error) {
        store.dispatch(reportError(error));
      }
      committedInteractionId = interaction.id;
      grabbedLayerIds = null;
      updateScene();
    },

    releaseScene() {
      cancelSideDragPreview();
      scene = null;
      onSceneChange(null, cache.takeUnusedObjects());
    },
  };
}

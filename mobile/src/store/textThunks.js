import { findLayer, mergeLayerProps, updateLayerProps } from '../document/layerOperations';
import { findFittingFontSize } from '../rendering/text/fitText';
import { selectOpenProject } from './editorSlice';
import { previewPage } from './editThunks';

function getTextChanges(layer, text, resources) {
  const { autoFit, size } = layer.props;
  // A size other than `fittedSize` is the user's choice.
  if (autoFit?.fittedSize !== size) return { text };
  const fullSizeLayer = mergeLayerProps(layer, { text, size: autoFit.maxSize });
  const fittedSize = findFittingFontSize(fullSizeLayer, autoFit.maxHeight, resources);
  return { text, size: fittedSize, autoFit: { ...autoFit, fittedSize } };
}

/** Sets a layer's text for one step of typing. With `autoFit`, the text is resized to fit its box. */
export const previewText =
  (layerId, text) =>
  (dispatch, getState, { renderer }) => {
    const resources = renderer.getResources(selectOpenProject(getState()));
    dispatch(
      previewPage((page) =>
        updateLayerProps(page, layerId, getTextChanges(findLayer(page, layerId), text, resources)),
      ),
    );
  };

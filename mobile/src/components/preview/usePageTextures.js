import { useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useDispatch } from 'react-redux';

import { renderPageImage } from '../../rendering';
import { createTextureCache } from '../../rendering/pagecurl/textureCache';
import { disposeObjects } from '../../rendering/skiaObjects';
import { selectOpenProject, selectPage, selectPageIds } from '../../store/editorSlice';
import { loadPages } from '../../store/openProjectThunks';
import { reportError } from '../../store/toastSlice';
import { throwIfCancelled } from '../../utils/errors';

const renderTexture =
  (request, signal) =>
  async (dispatch, getState, { renderer }) => {
    const pageId = selectPageIds(getState())[request.pageIndex];
    await dispatch(loadPages([pageId]));
    throwIfCancelled(signal);
    const resources = renderer.getResources(selectOpenProject(getState()));
    const options = { ...request, showsEmptyFrames: false, signal };
    return renderPageImage(selectPage(getState(), pageId), resources, options);
  };

/** Returns a texture cache of the open book, and a shared value with its SkImages by page index. */
export default function usePageTextures() {
  const dispatch = useDispatch();
  const textures = useSharedValue({});

  const textureCache = useMemo(
    () =>
      createTextureCache({
        renderTexture: (request, signal) => dispatch(renderTexture(request, signal)),
        onChange(nextTextures, unusedImages) {
          // The UI thread runs these in order, so no frame draws a disposed image.
          textures.set(nextTextures);
          scheduleOnUI(disposeObjects, unusedImages);
        },
        onError: (error) => dispatch(reportError(error)),
      }),
    [dispatch, textures],
  );
  useEffect(() => textureCache.releaseTextures, [textureCache]);

  return { textures, textureCache };
}

// Each function takes the argument of a command's `run`. See `Command` in editor/commands.js.
import { fillFrames, isEmptyFrame, listFillableLayerIds } from '../../document/photoFrames';
import { editPage } from '../../store/editThunks';

/** For an empty frame, further photos go into the page's other empty frames. */
export async function pickFramePhotos({ dispatch, pickPhotos, page, layers: [layer] }, source) {
  const layerIds = isEmptyFrame(layer) ? listFillableLayerIds(page, layer.id) : [layer.id];
  const maxCount = layerIds.length;
  const photos = await pickPhotos({ source, allowsMultiple: maxCount > 1, maxCount });
  if (photos.length > 0) dispatch(editPage((current) => fillFrames(current, layerIds, photos)));
}

/** @param {{ toolId?: string, keepsFrame?: boolean }} [params] */
export function openImageEditor({ navigation }, params) {
  navigation.navigate('ImageEditor', params);
}

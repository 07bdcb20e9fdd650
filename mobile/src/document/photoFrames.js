// An image layer is a frame (box, mask, border, outline, shadow, colors) and the photo in it.
import { createLayer } from './factories';
import { getDefaultFrameLengths } from './frameFormatting';
import { getShortSide } from './geometry';
import { updateLayers } from './layerOperations';
import { FULL_CROP } from './layerSchema';
import { findCascadePoint } from './placement';

// A fraction of the page's short side.
const NEW_FRAME_SIDE = 0.5;

export function isEmptyFrame({ kind, props }) {
  return kind === 'image' && !props.currentPath;
}

export function hasPhoto({ kind, props }) {
  return kind === 'image' && Boolean(props.currentPath);
}

/** @param {object} props At least `w` and `h`. */
export function createEmptyFrame(props, fields) {
  return createLayer('image', { originalPath: null, currentPath: null, ...props }, fields);
}

/**
 * Returns the layer with `photo` centered in its frame. What applied to the previous photo's pixels
 * is reset; the frame and the filter stay.
 *
 * @param {{ path: string, width: number, height: number }} photo
 */
export function fillFrame(layer, photo) {
  return {
    ...layer,
    props: {
      ...layer.props,
      originalPath: photo.path,
      currentPath: photo.path,
      sourceWidth: photo.width,
      sourceHeight: photo.height,
      crop: FULL_CROP,
      rotation90: 0,
      flipped: false,
      bgRemoved: false,
      maskStrokes: [],
      description: '',
    },
  };
}

export function createNewFrame(page, project, frameProps) {
  const side = Math.round(getShortSide(project) * NEW_FRAME_SIDE);
  const props = { w: side, h: side, ...getDefaultFrameLengths(side), ...frameProps };
  return createEmptyFrame(props, findCascadePoint(page.layers, project));
}

/** Returns `firstLayerId`, then the ids of the other empty frames that the user can tap. */
export function listFillableLayerIds(page, firstLayerId) {
  const otherFrames = page.layers.filter(
    (layer) => layer.id !== firstLayerId && isEmptyFrame(layer) && layer.visible && !layer.locked,
  );
  return [firstLayerId, ...otherFrames.map((layer) => layer.id)];
}

/** Puts `photos` into the frames of `layerIds`, in order. Frames past the last photo stay. */
export function fillFrames(page, layerIds, photos) {
  return updateLayers(page, layerIds.slice(0, photos.length), (layer) =>
    fillFrame(layer, photos[layerIds.indexOf(layer.id)]),
  );
}
